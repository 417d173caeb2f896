import { firstWords } from "@/lib/markup/first-words"

test.each([
  ["\n------\n^*Bill*^\nTea 15", "Bill"],
  ["==== TAX INVOICE ====", "TAX INVOICE"],
  ["Tea.......15\nBun", "Tea 15"],
  ["| Item | Amt |\n|---|---|", "Item Amt"],
  ["Password: *Tea4two*", "Password: *Tea4two*"],
  ["\u200fسكر\t12", "سكر 12"],
  ["x".repeat(61), `${"x".repeat(59)}…`],
  ["***\n \n", ""],
])("%j is named %j", (text, words) => {
  expect(firstWords(text)).toBe(words)
})
