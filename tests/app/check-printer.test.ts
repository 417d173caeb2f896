import { load } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  expectText,
  happen,
  historyRows,
  launch,
  launchConnected,
  linesOf,
  paperOf,
  tap,
  texts,
  type,
  views,
  wait,
} from "@/tests/support/phone-app"

const OFFER = "Did that print come out right?"
const SOUND_TEXT = ["Small and large letters", /^32/, "Line 1"]

const settings = () => load("@/store/settings").useSettings.getState()

const picturesOn = (printer) =>
  paperOf(printer).elements.filter(({ kind }) => kind === "raster")

async function print(button: string, ms = 3000) {
  await tap(button)
  await wait(ms)
}

async function printSlipOn(traits) {
  const printer = bluetooth.addPrinter(traits)
  await launch()
  await tap("Settings", /^Check the printer/, "Print the slip")
  await print(`${printer.name}, ${printer.address}`)
  return printer
}

test("a printer that knows only ESC * prints a drawn line after the check", async () => {
  const printer = await printSlipOn({
    name: "Old",
    differences: { knowsRaster: false },
  })
  expect(linesOf(printer).join()).toContain("~~~~")
  expect(picturesOn(printer)).toHaveLength(1)

  await tap(...SOUND_TEXT, "Only flat bars", "Skip this", "Done", "Print")
  printer.tearOff()
  await type("Text to print", "Rice ₹450\nThanks")
  await print("Print 1 copy", 1000)
  expect(linesOf(printer)).toEqual(["Thanks"])
  expect(picturesOn(printer)).not.toEqual([])
  expect(historyRows()).toHaveLength(1)
  expect(texts(OFFER)).toEqual([])
})

test.each([
  ["brisk", true],
  ["cheap", false],
])(
  "the dark picture shows whether the %s model has flow control",
  async (model, hasFlowControl) => {
    const printer = await printSlipOn({ name: "MTP-II", model })
    await tap("Small and large letters")
    expect(controls(/Likely/)).toEqual(["32, Likely for this printer"])
    await tap(...SOUND_TEXT.slice(1), /^Upright bars/)
    printer.tearOff()
    await print("Print the dark picture", 8000)
    const rows = picturesOn(printer).reduce((sum, band) => sum + band.rows, 0)
    expect(rows === 384).toBe(hasFlowControl)

    await tap(hasFlowControl ? /^Whole/ : /^Broken/, "Done", "Print")
    expect(settings().pace).toBe(hasFlowControl ? "fast" : "normal")
    printer.tearOff()
    await type("Text to print", "NEXT")
    await print("Print 1 copy")
    expect(linesOf(printer)).toEqual(["NEXT"])
  },
)

test("a wrong answer can be taken back, and a printer without sizes has its text drawn", async () => {
  const printer = await printSlipOn({ name: "Plain" })
  await tap("Small and large letters", "Previous question")
  await tap("Two lines of one size", "32", "Line 1", /^Upright/, "Skip this")
  expectText(/^All text is drawn/)

  await tap("Done", "Print")
  printer.tearOff()
  await type("Text to print", "Tea")
  await print("Print 1 copy", 1000)
  expect(linesOf(printer)).toEqual([])
  expect(picturesOn(printer)).not.toEqual([])
})

test("attached commands stay out of the check's slip", async () => {
  const printer = await launchConnected()
  const fontB = { name: "B", value: "1B 4D 01", attachment: "beforeCopy" }
  await happen(() =>
    load("@/store/commands").saveCommand({ ...fontB, pinned: false }),
  )
  await tap("Settings", /^Check the printer/)
  await print("Print the slip")
  expect(linesOf(printer)).toContain(`${"-".repeat(30)}32`)
})

test("it is offered after a printer's first print alone, and holds up no print", async () => {
  const printer = await launchConnected()
  await type("Text to print", "One")
  await print("Print 1 copy", 1000)
  expectText(OFFER)
  expect(views("Modal")).toEqual([])

  await type("Text to print", "Two")
  await print("Print 1 copy", 1000)
  expect([linesOf(printer), texts(OFFER)]).toEqual([["One", "Two"], []])
  await launch()
  await print("Print 1 copy", 1000)
  expect(texts(OFFER)).toEqual([])
})

test.each([
  ["silent", /^Nothing\. Look at the paper/],
  ["basic", "When the paper runs out or the cover is open"],
  ["cheap", /or a slip is done$/],
])("the card says what the %s model can report", async (model, words) => {
  bluetooth.addPrinter({ name: "Counter", model })
  await launch()
  await type("Text to print", "Line\n".repeat(20))
  await tap("Print 1 copy", /^Counter,/)
  await wait(3000)
  await tap("Settings")
  expectText(words)
})
