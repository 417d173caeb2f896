import * as fc from "fast-check"

import { BOLD, styled } from "@/lib/markup/line"
import { escapeMarkers, findPairs, readMarkers } from "@/lib/markup/markers"
import { sizeAt, stepSize, toggleBold } from "@/lib/markup/toggle-marker"

/** `[` and `]` stand for the selection, and `|` for a caret. */
function tapped(button, shown) {
  const typed = shown.replace("|", "[]")
  const selection = { start: typed.indexOf("["), end: typed.indexOf("]") - 1 }
  const { text, selection: moved } = button(
    typed.replace(/[[\]]/g, ""),
    selection,
  )
  const { start, end } = moved
  return `${text.slice(0, start)}[${text.slice(start, end)}]${text.slice(end)}`.replace(
    "[]",
    "|",
  )
}

test.each([
  ["Tea 15\nTotal 35|", "Tea 15\n*Total 35*|"],
  ["  To|tal\t35 \nBye", "  *To|tal\t35* \nBye"],
  ["Pay [by Friday ]please", "Pay [*by Friday* ]please"],
  ["Gr[and tot]al 35", "*Gr[and tot]al* 35"],
  ["[Tea 15\n\n---\nBun 20\n]End", "[*Tea 15*\n\n---\n*Bun 20*\n]End"],
  ["^Tok|en 12^", "*^Tok|en 12^*"],
  ["மொத்தம் ₹595|", "*மொத்தம் ₹595*|"],
  ["Password: [Tea4two]", "Password: [**Tea4two**]"],
  ["A 5* hotel|", "**A 5* hotel**|"],
  ["Grand *total* 35|", "*Grand total 35*|"],
  ["[*Tea*\nBun]", "[*Tea*\n*Bun*]"],
  ["*Pay [by] Friday*", "Pay [by] Friday"],
  ["Thanks, **R[av]i**!", "Thanks, R[av]i!"],
  ["Tea\n|\nBun", "Tea\n|\nBun"],
])("Bold turns %j into %j, and a second tap turns it back", (before, after) => {
  expect(tapped(toggleBold, before)).toBe(after)
  expect(tapped(toggleBold, after)).toBe(before)
})

test.each([
  ["Token [12]\nWait", "^Token [12^]\nWait", "^^Token [12^^]\nWait"],
  ["*Total| 35*", "^*Total| 35*^", "^^*Total| 35*^^"],
  ["[A1\r\nB2]", "[^A1^\r\n^B2^]", "[^^A1^^\r\n^^B2^^]"],
])("Large steps %j through %j and %j, and back", (normal, large, huge) => {
  expect([normal, large, huge].map((shown) => tapped(stepSize, shown))).toEqual(
    [large, huge, normal],
  )
  expect(sizeAt(huge.replace(/[[\]|]/g, ""), { start: 3, end: 3 })).toBe("huge")
})

const WORDS = [
  "Tea",
  "35",
  "Tea4two",
  "*Tea4two*",
  "*123#",
  "a_b@c.in",
  "5*",
  "****",
  "2^3",
  "^_^",
  "_note_",
  "(x)",
  "சா",
]
const lines = fc
  .array(fc.constantFrom(...WORDS), { minLength: 1, maxLength: 4 })
  .map((words) => words.join(" "))
  .filter(
    (line) =>
      /[\p{L}\p{N}]/u.test(line) &&
      !findPairs(line).some(({ marker }) => marker !== "_"),
  )
const printed = (text) => styled(readMarkers(text).line)

test("both buttons work on any line and lose no character of it", () =>
  fc.assert(
    fc.property(lines, (text) => {
      const all = { start: 0, end: text.length }
      const bold = toggleBold(text, all)
      expect(printed(bold.text).text).toBe(printed(text).text)
      expect(printed(bold.text).emphasis.every((bits) => bits & BOLD)).toBe(
        true,
      )
      expect(toggleBold(bold.text, bold.selection).text).toBe(text)

      let edited = { text, selection: all }
      for (const size of ["large", "huge", "normal"]) {
        edited = stepSize(edited.text, edited.selection)
        expect(readMarkers(edited.text).size).toBe(size)
        expect(printed(edited.text).text).toBe(printed(text).text)
      }
      expect(edited.text).toBe(text)
    }),
    { numRuns: 300, seed: 58 },
  ))

test("escaped markers print, and those around them still work", () => {
  const line = printed(`*${escapeMarkers("a_b_ *x* ~y~")}*`)
  expect(line.text).toBe("a_b_ *x* ~y~")
  expect(new Set(line.emphasis)).toEqual(new Set([BOLD]))
})
