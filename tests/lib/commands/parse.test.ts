import * as fc from "fast-check"
import { describeParseError, parseCommand, toHex } from "@/lib/commands/parse"
import { english, hex } from "@/tests/lib/commands/helpers"

const errorText = (value) =>
  english(describeParseError(parseCommand(value).error))

test.each([
  ["1B 40", "1B 40"],
  ["\\x1b\\X40", "1B 40"],
  ["\\\\x1B\\\\x40\\\\n", "1B 40 0A"],
  ["\\t\\n", "09 0A"],
  [" 1b\u00a0\\x61\r\n01\\n\t", "1B 61 01 0A"],
])("%j parses", (value, expected) => {
  expect(parseCommand(value)).toEqual({ ok: true, bytes: hex(expected) })
})

test.each([
  ["\\x1B\\xZZ", 2, "\\xZZ"],
  ["\\x1B\\x4\\x40", 2, "\\x4"],
  ["\\x1B@", 2, "@"],
  ["\\x1Ba1", 2, "a1"],
  ["\\x1B\\r", 2, "\\r"],
  ["1B \\", 2, "\\"],
  ["1B \\\\\\x40", 2, "\\\\\\x40"],
  ["1b40", 1, "1b40"],
  ["0x1B,0x40", 1, "0x1B,0x40"],
  ["1B 40 0", 3, "0"],
  ["1B 🧾 40", 2, "🧾"],
])("%j is invalid at byte %i", (value, position, piece) => {
  const { error } = parseCommand(value)
  expect(value.slice(error.start, error.end)).toBe(piece)
  expect(errorText(value)).toBe(`Invalid byte at position ${position}`)
})

test("empty and too long have their own messages", () => {
  expect(errorText(" \n")).toBe("Enter at least one byte")
  expect(parseCommand("\\\\x00 ".repeat(1024)).bytes).toHaveLength(1024)
  expect(errorText("00 ".repeat(1025))).toBe(
    "Too long: a command holds up to 1024 bytes",
  )
  expect(parseCommand("z".repeat(1 << 20)).error).toEqual({ code: "tooLong" })
})

const spelledBytes = (minLength, maxLength) =>
  fc
    .array(
      fc.tuple(
        fc.nat(255),
        fc.constantFrom(" ", "\n", "\u00a0", "\\x", "\\\\x", " \\x"),
        fc.boolean(),
      ),
      { minLength, maxLength, size: "max" },
    )
    .map((items) => ({
      bytes: Uint8Array.from(items, ([byte]) => byte),
      value: items
        .map(
          ([byte, lead, lower]) =>
            lead + (lower ? toHex([byte]).toLowerCase() : toHex([byte])),
        )
        .join(""),
    }))

test("any bytes round-trip in any mix of the notations", () => {
  fc.assert(
    fc.property(spelledBytes(1, 1024), ({ bytes, value }) => {
      expect(parseCommand(value)).toEqual({ ok: true, bytes })
    }),
    { seed: 5, numRuns: 30 },
  )
})

test("the position is the first bad byte", () => {
  const bad = fc.constantFrom("ZZ", "\\xG1", "123", "7", "\\q", "é", "0x1B")
  fc.assert(
    fc.property(spelledBytes(0, 40), bad, fc.string(), (good, piece, rest) => {
      expect(parseCommand(`${good.value} ${piece} ${rest}`).error).toEqual({
        code: "invalidByte",
        position: good.bytes.length + 1,
        start: good.value.length + 1,
        end: good.value.length + 1 + piece.length,
      })
    }),
    { seed: 5 },
  )
})
