import { load, phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  happen,
  launch,
  launchConnected,
  linesOf,
  tap,
  type,
  wait,
} from "@/tests/support/phone-app"

const TEXT = "Text to print"
const WRONG = "Rice 120.00\nOil 160.00\nTotal 120.00"
const BOTH_FIGURES = /total says 120.00, but the bill adds up to 280.00/

const draft = () => control(TEXT).props.value
const wordsOn = (printer) =>
  linesOf(printer).map((line) => line.replace(/ +/g, " "))

test("Add up completes each slip by itself, with Undo, or names the line in its way", async () => {
  await launch()
  await type(TEXT, "Rice 2 x 60\nDal 80")
  await wait(300)
  expect(controls(/^Sum /)).toEqual(["Sum 200"])
  await tap("Add up")
  expect(draft()).toBe("Rice 2 x 60 120\nDal 80\nTotal 200")
  await tap("Undo")
  expect(draft()).toBe("Rice 2 x 60\nDal 80")

  await type(
    TEXT,
    "Tea 15\nBun 20\n--cut--\nThank you\n--cut--\nSoap 25\nMilk 32",
  )
  await tap("Add up")
  expect(draft()).toBe(
    "Tea 15\nBun 20\nTotal 35\n--cut--\nThank you\n--cut--\nSoap 25\nMilk 32\nTotal 57",
  )

  const mixed = "Tea 15\nBun 20\n--cut--\nTea $2.00\nBun €1.50"
  await type(TEXT, mixed)
  await tap("Add up")
  expectText(/another currency: “Bun €1.50”/)
  expect(draft()).toBe(mixed)
})

test("a disputed total shows both figures, and Print asks once", async () => {
  const printer = await launchConnected()
  await type(TEXT, WRONG)
  await wait(300)
  expectText(BOTH_FIGURES)
  await tap("Print 1 copy", "Close")
  expect(wordsOn(printer)).toEqual([])
  await tap("Print 1 copy", "Print as typed")
  await wait()
  await tap("Print 1 copy")
  await wait()
  expect(wordsOn(printer)).toEqual(`${WRONG}\n${WRONG}`.split("\n"))

  printer.tearOff()
  await type(TEXT, `Tea 15\nBun 20\n--cut--\n${WRONG}`)
  await wait(300)
  expectText(/^Slip 2: /)
  await tap("Print 2 slips", "Correct it and print")
  await wait(3000)
  expect(wordsOn(printer).join("/")).toBe(
    "Tea 15/Bun 20/Rice 120.00/Oil 160.00/Total 280.00",
  )
})

test("the button names the numbers that a print would take", async () => {
  const label = () => controls(/^Print \d/)[0].replace(/\p{Cf}/gu, "")
  await launchConnected()
  await happen(() =>
    load("@/store/settings").changeSettings({
      defaultText: "Bill {no}",
      nextSlipNumber: 41,
      numberEachCopy: true,
    }),
  )
  await type(TEXT, "Token\n".repeat(40))
  expect(label()).toBe("Print 1 copy")
  await tap("Increase: Copies")
  expect(label()).toBe("Print 2 copies, No. 41–42")
  await tap(/^Print 2/)
  expect(label()).toBe("Print 2 copies, Next: No. 43–44")
})

test("Split shows the count and the first slip, and the preview steps through the slips", async () => {
  const rows = "Code\tDays\nAB12\t7\nCD34\t30\nEF56\t1"
  const preview = () => controls(/^The slip as it will print/)[0]
  await launch()
  phone.system.clipboard = rows
  await tap("Paste", "Split")
  await tap(/under the heading, First slip:\s+Code.*AB12\s+Days.*7, 3 slips$/)
  expectText("Print 3 slips")
  expect(preview()).toContain("AB12")
  await tap("Previous slip")
  expectText("3/3")
  expect(preview()).toContain("EF56")
  await tap("Undo")
  expect(draft()).toBe(rows)

  const tooMany = "Code\n".repeat(201)
  await type(TEXT, tooMany)
  await tap("Split", /^One slip for each line, .*200.*201 slips$/)
  expect(draft()).toBe(tooMany)
})
