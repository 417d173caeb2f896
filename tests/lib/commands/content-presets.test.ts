import * as fc from "fast-check"
import { findTooWide } from "@/lib/commands/attached"
import { fillPreset, presetOfValue } from "@/lib/commands/content-presets"
import { reviewCommand } from "@/lib/commands/review"
import { english, hex } from "@/tests/lib/commands/helpers"
import { inkOf, latin, print } from "@/tests/support/slips"

const fill = (id, content, width = 384) => fillPreset({ id, content }, width)

test("a code that narrower paper or an attached margin leaves no room for is found", () => {
  const long = {
    value: fill("code128", "ORDER-FOR-TABLE-NINE", 576).value,
    attachment: "none",
  }
  const ean = {
    value: fill("ean13", "400638133393").value,
    attachment: "afterCopy",
  }
  const margin = { value: "1D 4C 80 00", attachment: "beforeCopy" }
  expect(findTooWide([long, ean], 576)).toEqual([])
  expect(findTooWide([long, ean], 384)).toEqual([long])
  expect(
    findTooWide([ean, { ...ean, attachment: "none" }, margin], 384),
  ).toEqual([ean])
})

test("a barcode's bytes carry its length and check digit", () => {
  expect(fill("ean13", "400638133393").value).toBe(
    "1B 61 01 1D 68 50 1D 77 03 1D 48 02 1D 6B 43 0D " +
      "34 30 30 36 33 38 31 33 33 33 39 33 31 0A 1B 61 00",
  )
})

test("a stored logo is a labelled box in the middle", async () => {
  const { value } = fill("logo", "2")
  expect(value).toBe("1B 61 01 1C 70 02 00 1B 61 00")
  const { paper, dots } = await print("Hi", {}, [
    { attachment: "beforeCopy", value },
  ])
  expect(paper.elements[1]).toMatchObject({ text: "LOGO 2" })
  expect(inkOf(dots(), { bottom: 96 })).toMatchObject({ left: 96, right: 288 })
})

test.each([
  ["ean13", "12345", /^EAN-13 holds 12 or 13 digits/],
  ["ean13", "40063813339A", /^EAN-13 holds 12 or 13 digits/],
  ["ean13", "4006381333932", /^The last digit should be 1\./],
  ["code128", "Café", /^Code 128 holds only/],
  ["code128", "ORDER-FOR-TABLE-NINE", /^Too wide/],
  ["qr", "x".repeat(501), /^Too long/],
  ["qr", "அ".repeat(400), /^Too long/],
  ["logo", "0", /from 1 to 255/],
  ["logo", "1.5", /from 1 to 255/],
])(
  "%s of %j says what is wrong, and gives no bytes",
  (id, content, message) => {
    const { value, error } = fill(id, content)
    expect(value).toBe("")
    expect(english(error)).toMatch(message)
  },
)

test("any content is refused, or prints whole, holds no real-time command and can be edited again", () => {
  const piece = fc.constantFrom(
    ..."16 04 20 7 001 { B C é \x10\x14 \n".split(" "),
  )
  fc.assert(
    fc.property(
      fc.constantFrom("ean13", "code128", "qr"),
      fc.string({ unit: piece, maxLength: 16, size: "max" }),
      (id, content) => {
        const { value } = fill(id, content)
        if (!value) return
        expect(reviewCommand(value).warnings).toEqual([])
        expect(latin(hex(value))).not.toMatch(/\x10[\x04\x05\x14][\0-\x08]/)
        expect(fillPreset(presetOfValue(value), 384).value).toBe(value)
      },
    ),
    { seed: 5, numRuns: 300 },
  )
})

test("bytes that no preset wrote are not taken for one", () => {
  const { value } = fill("ean13", "400638133393")
  expect(presetOfValue(value)).toEqual({
    id: "ean13",
    content: "4006381333931",
  })
  expect(presetOfValue(`${value} 0A`)).toBeUndefined()
})
