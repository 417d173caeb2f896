import { faultsInAutomaticStatus, faultsInStatus } from "@/lib/escpos/status"

test.each([
  ["nothing wrong", [0x12, 0x12], []],
  ["paper low", [0x12, 0x1e], []],
  ["0x04 set in every answer", [0x16, 0x16], []],
  ["cover open", [0x16, 0x12], ["coverOpen"]],
  ["cover open, from a printer that answers once", [0x16], ["coverOpen"]],
  ["cover open, lifting the sensor", [0x16, 0x7e], ["coverOpen", "paperOut"]],
  ["paper out", [0x32, 0x7e], ["paperOut"]],
  ["paper out, by the sensor alone", [0x12, 0x72], ["paperOut"]],
  ["paper out, with 0x04 always set", [0x36, 0x7e], ["paperOut"]],
  ["a jam", [0x52, 0x12], ["printerError"]],
])("status: %s", (_name, answers, faults) => {
  expect(faultsInStatus(answers)).toEqual(faults)
  expect(faultsInStatus([...answers].reverse())).toEqual(faults)
})

test.each([
  [[0x14, 0, 0x03, 0], []],
  [[0x38, 0, 0, 0], ["coverOpen"]],
  [[0x18, 0, 0x0f, 0], ["paperOut"]],
  [[0x18, 0x08, 0, 0], ["printerError"]],
])("automatic status %j", (bytes, faults) => {
  expect(faultsInAutomaticStatus(bytes)).toEqual(faults)
})
