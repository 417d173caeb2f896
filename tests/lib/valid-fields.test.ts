import { defaultSettings, settingsSchema } from "@/lib/settings"
import { withValidFields } from "@/lib/valid-fields"

const DEFAULTS = defaultSettings(false)
const LOOK = {
  size: "L",
  align: "center",
  bold: true,
  largeFirstLine: true,
  divider: true,
  pictureSize: "full",
}
const STORED = {
  ...DEFAULTS,
  paperWidthDots: 576,
  codePage: 866,
  codeTable: 7,
  feedLines: 0,
  defaultText: "Corner Store",
  defaultTextLook: LOOK,
  nextSlipNumber: 812,
  dateFormat: "MMM dd yyyy",
  copies: 3,
  strictMode: true,
  language: "ta",
}

const read = (stored) => withValidFields(settingsSchema, stored, DEFAULTS)

test("sound settings come back whole, without fields of other versions", () => {
  expect(read({ ...STORED, theme: "dark" })).toEqual(STORED)
})

test.each([
  ["paperWidthDots", 500],
  ["codePage", "866"],
  ["codeTable", 256],
  ["feedLines", 11],
  ["defaultText", "x".repeat(1001)],
  ["defaultTextLook", "bold"],
  ["nextSlipNumber", -1],
  ["dateFormat", "yyyy"],
  ["copies", 1.5],
  ["strictMode", null],
  ["language", undefined],
])("a bad %s loses only itself", (key, value) => {
  expect(read({ ...STORED, [key]: value })).toEqual({
    ...STORED,
    [key]: DEFAULTS[key],
  })
})

test("a bad part of a look loses only itself", () => {
  const { defaultTextLook } = read({ defaultTextLook: { ...LOOK, size: "XL" } })
  expect(defaultTextLook).toEqual({ ...LOOK, size: "S" })
})

test("copies are clamped to 1-10", () => {
  expect([0, 11].map((copies) => read({ copies }).copies)).toEqual([1, 10])
})

test.each([[null], [undefined], [7], ["text"], [[]]])(
  "%j gives the defaults",
  (stored) => {
    expect(read(stored)).toEqual(DEFAULTS)
  },
)
