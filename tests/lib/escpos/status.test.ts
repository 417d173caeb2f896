import { faultsInStatus } from "@/lib/escpos/status"

test.each([
  ["nothing wrong", [0x12, 0x12, 0x12], []],
  ["paper low", [0x12, 0x1e, 0x12], []],
  ["paper low, also given as the reason for a stop", [0x32, 0x1e], []],
  ["the same, shifted by a lost byte", [0x12, 0x32, 0x1e], []],
  ["0x04 set in every answer", [0x16, 0x16, 0x16], []],
  ["cover open", [0x16, 0x12], ["coverOpen"]],
  ["cover open with paper low", [0x16, 0x1e, 0x12], ["coverOpen"]],
  [
    "cover open, lifting the sensor",
    [0x36, 0x7e, 0x12],
    ["coverOpen", "paperOut"],
  ],
  ["paper out", [0x32, 0x7e], ["paperOut"]],
  ["paper out, by the stop alone", [0x32, 0x12], ["paperOut"]],
  ["paper out, by the sensor alone", [0x12, 0x72], ["paperOut"]],
  ["paper out, with 0x04 always set", [0x36, 0x7e, 0x16], ["paperOut"]],
  ["a hot head", [0x12, 0x12, 0x52], ["tooHot", "printerError"]],
  ["a jam", [0x52, 0x12, 0x1a], ["printerError"]],
])("%s", (_name, answers, faults) => {
  expect(faultsInStatus(answers)).toEqual(faults)
})
