import { createTranslator } from "@/lib/locales/translator"
import { fieldInsertion } from "@/lib/slip/field-insertion"

const { t } = createTranslator()

test.each([
  ["|", "no", "No. {no}"],
  ["Corner Store|", "no", "Corner Store\nNo. {no}"],
  ["Corner Store|\nMarket Road", "date", "Corner Store\n{date}\nMarket Road"],
  ["Thanks\n|", "amount", "Thanks\nTo pay: {amount}"],
  ["Bill |", "no", "Bill {no}"],
  ["Bill #|", "no", "Bill #{no}"],
  ["Bill no.|", "no", "Bill no. {no}"],
  ["^^|^^", "no", "^^{no}^^"],
  ["A|B", "copy", "A{copy}B"],
  ["{date}|", "time", "{date} {time}"],
  ["{copy}|", "copies", "{copy}/{copies}"],
])("at the caret of %j, %s gives %j", (typed, field, expected) => {
  const [before, after] = typed.split("|")
  expect(before + fieldInsertion(field, before, after, t) + after).toBe(
    expected,
  )
})
