import {
  firstLine,
  FLOOD_LENGTH,
  insertAt,
  isFilledWithin,
  isFlood,
} from "@/lib/text"

test.each([
  ["\r\n  \n Rice \t 450\r\nDal", "Rice 450"],
  [" \n", ""],
  ["x".repeat(60), "x".repeat(60)],
  ["x".repeat(61), `${"x".repeat(59)}…`],
  [`${"x".repeat(58)}🙂🙂🙂`, `${"x".repeat(58)}…`],
])("the first line of %j", (text, line) => {
  expect(firstLine(text)).toBe(line)
})

test.each([
  ["🙂🙂🙂", true],
  ["abcd", false],
  ["", false],
  [" \u200b\n", false],
])("%j fills a field of three: %s", (text, fills) => {
  expect(isFilledWithin(text, 3)).toBe(fills)
})

test.each([
  [null, "abcdXY", 6],
  [{ start: 1, end: 1 }, "aXYbcd", 3],
  [{ start: 3, end: 1 }, "aXYd", 3],
  [{ start: 9, end: 9 }, "abcdXY", 6],
])("inserting at %j", (selection, text, caret) => {
  expect(insertAt("abcd", selection, "XY")).toEqual({ text, caret })
})

test("a paste that was cut just short of the limit is a flood", () => {
  expect(isFlood("x".repeat(FLOOD_LENGTH - 1))).toBe(true)
  expect(isFlood("x".repeat(FLOOD_LENGTH - 2))).toBe(false)
})
