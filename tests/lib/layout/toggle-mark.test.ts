import { toggleMark } from "@/lib/layout/toggle-mark"

/** `[` and `]` stand for the selection, and `|` for a caret. */
function toggled(shown, name) {
  const typed = shown.replace("|", "[]")
  const selection = { start: typed.indexOf("["), end: typed.indexOf("]") - 1 }
  const result = toggleMark(typed.replace(/[[\]]/g, ""), selection, name)
  const { start, end } = result.selection
  const { text } = result
  return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`.replace(
    "[]",
    "|",
  )
}

test.each([
  ["bold", "Tea 15\nTotal 35|", "Tea 15\n*Total 35*|"],
  ["bold", "  To|tal\t35 \nBye", "  *To|tal\t35* \nBye"],
  ["bold", "Pay [by Friday ]please", "Pay [*by Friday* ]please"],
  ["bold", "Gr[and tot]al 35", "*Gr[and tot]al* 35"],
  ["bold", "[Tea 15\n\n---\nBun 20\n]End", "[*Tea 15*\n\n---\n*Bun 20*\n]End"],
  ["bold", "^Tok|en 12^", "*^Tok|en 12^*"],
  ["bold", "மொத்தம் ₹595|", "*மொத்தம் ₹595*|"],
  ["large", "Token [12]\nWait", "^Token [12^]\nWait"],
  ["large", "*Total| 35*", "^*Total| 35*^"],
  ["large", "[A1\r\nB2]", "[^A1^\r\n^B2^]"],
])("%s turns %j into %j, and back", (name, before, after) => {
  expect(toggled(before, name)).toBe(after)
  expect(toggled(after, name)).toBe(before)
})

test.each([
  ["Grand *total* 35|", "*Grand total 35*|"],
  ["[*Tea*\nBun]", "[*Tea*\n*Bun*]"],
  ["*Pay [by] Friday*", "Pay [by] Friday"],
  ["Thanks, *R[av]i*!", "Thanks, R[av]i!"],
  ["A 5* hotel|", "*A* 5* *hotel*|"],
  ["Tea\n|\nBun", "Tea\n|\nBun"],
  ["|", "|"],
])("bold turns %j into %j", (before, after) => {
  expect(toggled(before, "bold")).toBe(after)
})
