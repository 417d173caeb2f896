import { defaultSettings } from "@/lib/settings"
import {
  inkOf,
  isInked,
  latin,
  linesOf,
  elementsOf,
  print,
} from "@/tests/support/slips"

const HEBREW = { codePage: 862 }

/** How many stretches of inked columns there are. */
function blots(dots) {
  const columns = Array.from({ length: 384 }, (_, x) =>
    Array.from({ length: dots.rows }).some((_, y) => isInked(dots, x, y)),
  )
  return columns.filter((inked, x) => inked && !columns[x - 1]).length
}

test("Hebrew letters are reversed and the price is not", async () => {
  const { bytes } = await print("שלום 125.50", HEBREW)
  expect(latin(bytes)).toContain("125.50 \x8d\x85\x8c\x99\n")
})

test("Arabic joins, and its code, brackets and price are intact", async () => {
  const line = "سكر AB-120 (5kg) 12.50"
  expect(await linesOf(line)).toEqual([["AB-120", "(5kg)", "12.50", "سكر"]])

  const { dots } = await print(line, { align: "right" })
  const word = (await print("سكر", { align: "right" })).dots()
  expect(blots(word)).toBe(1)
  expect(blots((await print("س\u200cك\u200cر")).dots())).toBeGreaterThan(1)
  expect(inkOf(dots()).right).toBe(inkOf(word).right)
})

test("English and the date on an Arabic device stand right, unreversed", async () => {
  const { paper } = await print("Total 12.50", {
    align: defaultSettings(true).align,
    dateEnabled: true,
  })
  expect(elementsOf(paper, "text").map(({ text, x }) => [text, x])).toEqual([
    ["03/03/2025 14:05", 384 - 16 * 12],
    ["Total 12.50", 384 - 11 * 12],
  ])
})

test.each([
  ["אב גד", "דג בא"],
  ["אב (גד)", "(דג) בא"],
  ["Tea אב גד 5", "Tea 5 דג בא"],
  ["אב 03-03-2025", "03-03-2025 בא"],
  ["אב Cola  2  9.00", "9.00  2  Cola בא"],
  ["אב\t9.00", "9.00      בא"],
])("%j is sent as %j", async (typed, sent) => {
  expect(await linesOf(typed, { ...HEBREW, tidyLayout: false })).toEqual([sent])
})

test("a line wraps first, so its first words print first", async () => {
  expect(
    await linesOf("אאאאאב גגגגגד הההההו", { ...HEBREW, fontSize: "L" }),
  ).toEqual(["דגגגגג באאאאא", "וההההה"])
})

test.each([
  ["هاتف 050-123-4567", ["050-123-4567", "هاتف"]],
  ["شاي ١٢٫٥٠", ["١٢", "٫", "٥٠", "شاي"]],
  ["שלום עולם!", ["!", "עולם", "שלום"]],
  ["𞤀𞤁 𞤂𞤃", ["𞤂𞤃", "𞤀𞤁"]],
])("%j is drawn from the left as %j", async (typed, runs) => {
  expect(await linesOf(typed)).toEqual([runs])
})
