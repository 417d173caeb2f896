import { duplicateName } from "@/lib/duplicate-name"

const asCopy = (name) => `${name} (copy)`

test.each([
  ["Menu", ["Menu"], "Menu (copy)"],
  ["Menu", ["Menu", "Menu (copy)"], "Menu (copy) 2"],
  ["Price list 12", ["Price list 12"], "Price (copy)"],
  ["Prices (copy)", ["Prices (copy)"], "Pric (copy) 2"],
  ["Tea 👨‍👩‍👧 at 4", [], "Tea (copy)"],
])("a duplicate of %s beside %j is %s", (name, taken, copy) => {
  expect(duplicateName(name, asCopy, 13, taken)).toBe(copy)
})
