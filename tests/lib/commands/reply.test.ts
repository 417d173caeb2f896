import { explainReply } from "@/lib/commands/reply"
import { english, hex } from "@/tests/lib/commands/helpers"

test.each([
  ["10 04 01", "16", ["Ready", "Drawer signal is high"]],
  ["10 04 01", "1A", ["Not ready", "Drawer signal is low"]],
  ["10 04 02", "12", ["No problem reported"]],
  ["10 04 02", "36", ["The cover is open", "Out of paper"]],
  ["10 04 03", "1A", ["The cutter is stuck"]],
  ["10 04 04", "12", ["Paper is loaded"]],
  ["10 04 04", "1E", ["Paper is low"]],
  ["10 04 04", "16", ["Paper is loaded"]],
  ["10 14 07 01", "10 00 0C 00", ["Out of paper"]],
  ["10 04 04", "7E", ["Out of paper"]],
  ["1D 72 31", "0C", ["Out of paper"]],
  ["1D 72 02", "01", ["Drawer signal is high"]],
  ["1B 76", "03", ["Paper is low"]],
  [
    "1D 61 FF",
    "38 00 00 00",
    ["Not ready", "The cover is open", "Paper is loaded"],
  ],
  ["1D 49 43", "5F 54 4D 00", ["The printer says: TM"]],
  ["1B 40 10 04 02 10 04 04", "16 1E", ["The cover is open", "Paper is low"]],
  ["10 04 04", "12 41", ["Paper is loaded", "Unknown reply: 41"]],
  ["10 04 04", "FF", ["Unknown reply: FF"]],
  ["1D 49 43", "5F 54", ["Unknown reply: 5F 54"]],
  ["1B 40", "12", ["Unknown reply: 12"]],
  ["10 04 04", "", []],
])("%s answered by %j", (sent, reply, expected) => {
  expect(explainReply(hex(sent), hex(reply)).map(english)).toEqual(expected)
})
