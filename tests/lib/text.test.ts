import {
  endOfChange,
  FLOOD_LENGTH,
  insertAt,
  isFilledWithin,
  isFlood,
} from "@/lib/text"

test.each([
  ["", "Shop", 4],
  ["Tea 15", "Tea hot 15", 7],
  ["Tea 15", "T 15", 1],
  ["Tea 15", "", 0],
])("the edit from %j to %j ends at %i", (before, after, end) => {
  expect(endOfChange(before, after)).toBe(end)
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
