import * as fc from "fast-check"

import { slipTexts } from "@/lib/slip/cut-lines"
import { SPLIT_WAYS, splitsOf, splitText } from "@/lib/slip/split"

const sheet = (...rows: string[]) =>
  rows.map((row) => row.replaceAll("|", "\t")).join("\r\n") + "\r\n"
const offers = (text: string) =>
  splitsOf(text).map(({ way, count }) => `${way} ${count}`)

test("lines and paragraphs become slips", () => {
  const text = "Ravi\n  12 Main Road\n\n \nMeena\n4 Hill Street\n"
  expect(offers(text)).toEqual(["paragraph 2", "line 4"])
  expect(splitText(text, "paragraph")).toMatchObject({
    text: "Ravi\n  12 Main Road\n--cut--\nMeena\n4 Hill Street",
    first: "Ravi\n  12 Main Road",
    refusal: null,
  })
})

test("a row's cells become lines, labelled by the heading row", () => {
  const text = sheet(
    "Code|Valid for:|Note",
    'K7Q2-91|1 day|"Room 4\nUpstairs"',
    "M3X8-22|7 days|",
  )
  expect(offers(text)[0]).toBe("row 2")
  expect(slipTexts(splitsOf(text)[0].text)).toEqual([
    "Code: K7Q2-91\nValid for: 1 day\nNote: Room 4\nUpstairs",
    "Code: M3X8-22\nValid for: 7 days",
  ])
  expect(splitText(text, "row", false)).toMatchObject({
    count: 3,
    first: "Code\nValid for:\nNote",
  })
})

test.each([
  [
    "router users",
    sheet("Username|Password", "vc8k2|4471", "pa9x1|9012", "qq7e3|3318"),
  ],
  [
    "recharge PINs",
    sheet(
      "No|Serial|PIN|Nominal",
      "1|0091|1234 5678 9012|10.000",
      "2|0092|9981 2210 4471|10.000",
    ),
  ],
  ["one column", sheet("Voucher code", "XKCDQ", "PLMWE", "RTYUA", "ZZQPL")],
  ["one column of numbers", sheet("PIN", "482", "911", "305", "772")],
  [
    "Russian",
    sheet("№|Имя|Телефон", "1|Ольга|+7 900 111", "2|Иван|+7 900 222"),
  ],
  ["Japanese", sheet("名前|金額", "田中|500", "鈴木|1200")],
  ["an empty corner", sheet("|Price", "Tea|10", "Bun|15")],
  [
    "Markdown",
    "| Name | City |\n|---|---|\n| Ravi | Salem |\n| Meena | Erode |",
  ],
])("a heading is found in %s", (_, text) => {
  expect(splitsOf(text)[0]).toMatchObject({ way: "row", hasHeading: true })
})

test.each([
  ["codes and prices", sheet("AB12CD|50", "EF34GH|50", "IJ56KL|100")],
  [
    "a first code with no digit",
    sheet("QWERTY", "A1B2C3", "D4E5F6", "G7H8J9", "K2L3M4"),
  ],
  [
    "a first code with no digit, beside a plan",
    sheet("qwerty|Daily", "a1b2c3|Daily", "d4e5f6|Daily", "g7h8j9|Weekly"),
  ],
  ["names", sheet("Ravi|Salem", "Meena|Erode", "Abdul Rahman|Chennai")],
  ["short names", sheet("Meena", "Ravi", "Anil", "Siva", "Devi")],
  ["a list with a title's look", sheet("Rice", "Dal 2 kg")],
  ["one free item", sheet("Water|0", "Tea|10", "Bun|15")],
])("no row is lost as a heading in %s", (_, text) => {
  expect(splitsOf(text)[0].count).toBe(text.trim().split("\n").length)
})

test.each(["", "One line", "A\n--cut--\nB"])(
  "%j has nothing to split",
  (text) => {
    expect(splitsOf(text)).toEqual([])
  },
)

test.each([
  [200, 10, null],
  [201, 10, "tooManySlips"],
  [200, 20, "textTooLong"],
])("%i lines of %i characters are refused as %s", (count, length, refusal) => {
  const text = Array.from({ length: count }, (_, at) =>
    `${at}`.padStart(length, "7"),
  ).join("\n")
  expect(splitsOf(text)).toMatchObject([{ way: "line", count, refusal }])
})

test("with no heading, no letter or digit is lost or moved", () => {
  const piece = fc.constantFrom(
    "A1",
    "bc",
    "é",
    "7",
    " ",
    "\t",
    "\n",
    "\r\n",
    "\n\n",
    ",",
    "*",
  )
  const letters = (text: string) => text.replace(/[^\p{L}\d]/gu, "")
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 40 }),
      fc.constantFrom(...SPLIT_WAYS),
      (pieces, way) => {
        const split = splitText(pieces.join(""), way, false)
        expect(letters(slipTexts(split.text).join(""))).toBe(
          letters(pieces.join("")),
        )
      },
    ),
    { seed: 22, numRuns: 300 },
  )
})
