import * as fc from "fast-check"
import { COMMANDS } from "@/lib/escpos/command-table"
import { decode, readToken } from "@/lib/escpos/decoder"
import { hex } from "@/tests/lib/commands/helpers"
import { commandBytes } from "@/tests/support/command-bytes"

const names = (bytes) => decode(bytes).map((token) => token.id ?? token.kind)

test("a slip splits into commands and text", () => {
  expect(decode(hex("1B 40 48 69 0A 1D 56 01"))).toEqual([
    { kind: "command", id: "initialize", args: hex(""), start: 0, end: 2 },
    { kind: "text", start: 2, end: 4 },
    { kind: "command", id: "lineFeed", args: hex(""), start: 4, end: 5 },
    { kind: "command", id: "cut", args: hex("01"), start: 5, end: 8 },
  ])
})

test("arguments are a view of the bytes", () => {
  const bytes = hex("41 1B 74 02")
  expect(readToken(bytes, 1).args.buffer).toBe(bytes.buffer)
})

test("a run of zeros is one token", () => {
  expect(names(new Uint8Array(1700))).toEqual(["padding"])
})

test("no two commands share a prefix", () => {
  const prefixes = Object.values(COMMANDS).map(({ prefix }) => prefix.join())
  expect(new Set(prefixes).size).toBe(prefixes.length)
})

describe.each([
  ["raster", "1D 76 30 00 02 00 02 00 1B 40 0A 10"],
  ["columnPicture", "1B 2A 00 02 00 0A 0A"],
  ["columnPicture", "1B 2A 21 01 00 0A 0A 0A"],
  ["graphics", "1D 28 4C 02 00 30 32"],
  ["largeGraphics", "1D 38 4C 02 00 00 00 30 32"],
  ["downloadPicture", "1D 2A 01 01 00 01 02 03 04 05 06 07"],
  ["storeLogos", `1C 71 02 ${"01 00 01 00 0A 0A 0A 0A 0A 0A 0A 0A".repeat(2)}`],
  ["defineCharacters", "1B 26 03 41 42 01 0A 0A 0A 00"],
  ["barcode", "1D 6B 04 41 42 00"],
  ["barcode", "1D 6B 49 03 7B 42 00"],
  ["barcode", "1D 6B 61 00 01 02 00 41 42"],
  ["barcode", "1D 6B 20 00 01 41 00"],
  ["symbol", "1D 28 6B 04 00 31 50 30 0A"],
  ["tabStops", "1B 44 08 0A 00"],
  ["tabStops", "1B 44 08 10 10"],
  [
    "tabStops",
    `1B 44 ${Buffer.from(Array.from({ length: 32 }, (_, at) => at + 1)).toString("hex")}`,
  ],
  ["cut", "1D 56 31"],
  ["cut", "1D 56 62 0A"],
  ["cut", "1D 56 42 0A"],
  ["status", "10 04 04"],
  ["status", "10 04 07 01"],
  ["drawerNow", "10 14 01 00 01"],
  ["otherGsFunction", "1D 28 7A 02 00 0A 0A"],
])("%s as %s", (id, text) => {
  test("ends where it should", () => {
    expect(names(hex(`${text} 41`))).toEqual([id, "text"])
  })

  test("is incomplete when cut short, and never asks for too much", () => {
    const whole = hex(text)
    for (let length = 1; length < whole.length; length++) {
      const [token, ...others] = decode(whole.subarray(0, length))
      expect([token.kind, others]).toEqual(["incomplete", []])
      expect(token.missing).toBeGreaterThan(0)
      expect(token.missing).toBeLessThanOrEqual(whole.length - length)
    }
  })
})

test.each([
  ["1B 70 00", "drawer", 2],
  ["1B", null, 1],
  ["1D 28", null, 1],
  ["1D 76 30 00 30 00 18 00 FF", "raster", 1151],
  ["1D 38 4C FF FF FF FF", "largeGraphics", 0xffffffff],
])("%s is an incomplete %s, %i short", (text, id, missing) => {
  expect(decode(hex(text))).toMatchObject([{ kind: "incomplete", id, missing }])
})

test("reading goes on after unknown bytes", () => {
  expect(decode(hex("1B 7E 01 10 41"))).toEqual([
    { kind: "unknown", start: 0, end: 2 },
    { kind: "unknown", start: 2, end: 3 },
    { kind: "unknown", start: 3, end: 4 },
    { kind: "text", start: 4, end: 5 },
  ])
})

test("every byte of any input is in exactly one token", () => {
  fc.assert(
    fc.property(fc.oneof(commandBytes, fc.uint8Array()), (bytes) => {
      let at = 0
      for (const { start, end } of decode(bytes)) {
        expect(start).toBe(at)
        expect(end).toBeGreaterThan(start)
        at = end
      }
      expect(at).toBe(bytes.length)
    }),
    { seed: 5, numRuns: 300 },
  )
})
