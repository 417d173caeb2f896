import * as fc from "fast-check"
import { code128Data } from "@/lib/commands/code-128"
import { presetOfValue } from "@/lib/commands/content-presets"
import { encodeBarcode } from "@/lib/emulator/symbols/barcode"
import { english } from "@/tests/lib/commands/helpers"

const digits = (count) => "1234567890".repeat(5).slice(0, count)

test.each([
  ["INV-2041", "{BINV-2041"],
  [" \u200eINV\u00a0٢٠٤١\n", "{BINV 2041"],
  [digits(14), `{B${digits(14)}`],
  [digits(16), "{C\x0c\x22\x38\x4e\x5a\x0c\x22\x38"],
  ["A123456789012345", "{BA1{C\x17\x2d\x43\x59\x01\x17\x2d"],
])("%j is sent as %j", (content, data) => {
  expect(code128Data(content, 384)).toBe(data)
})

test.each([
  [digits(28), 384],
  ["1234567890160456789012345678", 384],
  ["1234567890123456789012341620", 384],
  [digits(25), 384],
  ["1234CD1234567890", 384],
  [digits(46), 576],
  ["ORDER-FOR-TABLE-NINETY9", 576],
])("%s fits %i dots", (content, width) => {
  const { modules, text } = encodeBarcode(
    "Code 128",
    code128Data(content, width),
  )
  expect(text).toBe(content)
  expect(2 * modules.length).toBeLessThanOrEqual(width)
})

test.each([
  [digits(27), /so 27 are too wide for this paper though 28 fit/],
  [digits(29), /the first 28 of these 29 characters fit/],
  ["ORDER-FOR-TABLE-NINE", /the first 14 of these 20 characters fit/],
  ["x".repeat(60), /the first 14 of these 60/],
  ["1234567890160401789012345678", /would spell a printer command/],
  ["Café", /^Code 128 holds only/],
  ["\u200e", /^Code 128 holds only/],
])("%s is refused with the reason", (content, reason) => {
  expect(english(code128Data(content, 384))).toMatch(reason)
})

test("the start of a real-time command is avoided where there is room", () => {
  expect(code128Data("1234160456789012", 384)).not.toMatch(/\x10\x04/)
})

/** Tries every way to write each character alone or each two digits as one. */
function fewestSymbols(text, set = "") {
  if (!text) return 0
  const step = (next, length) =>
    (next === set ? 1 : 2) + fewestSymbols(text.slice(length), next)
  return /^\d\d/.test(text)
    ? Math.min(step("B", 1), step("C", 2))
    : step("B", 1)
}

test("content is refused as too wide only if no choice of code sets fits", () => {
  const unit = fc.constantFrom("7", "12", "345", "8899", "A", "-", "{")
  fc.assert(
    fc.property(
      fc
        .string({ unit, minLength: 5, maxLength: 11 })
        .map((all) => all.slice(0, 22)),
      (content) => {
        const data = code128Data(content, 384)
        const fits = 2 * (11 * (fewestSymbols(content) + 1) + 13) <= 384
        expect(typeof data === "string").toBe(fits)
        if (fits) expect(encodeBarcode("Code 128", data).text).toBe(content)
      },
    ),
    { seed: 5, numRuns: 200 },
  )
})

test("a saved barcode is edited as its content, however its digits were packed", () => {
  const value =
    "1B 61 01 1D 68 50 1D 77 02 1D 48 02 1D 6B 49 0F " +
    "7B 42 41 7B 43 0C 22 38 4E 5A 0C 22 7B 42 35 0A 1B 61 00"
  expect(presetOfValue(value)).toEqual({
    id: "code128",
    content: "A123456789012345",
  })
})
