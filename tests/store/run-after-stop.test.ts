import { layPaper } from "@/lib/emulator/paper"
import { load } from "@/tests/support/phone"
import { openShop } from "@/tests/support/shop"

const LONG_SLIP = Array.from(
  { length: 140 },
  (_, index) => `*Line ${index} of a very long slip*`,
).join("\n")

/** A margin, Font B and tight lines. */
const STYLE = "1D 4C 10 00 1B 4D 01 1B 33 18"

const STOPS = {
  "the end of the job": async () => {},
  Cancel: async (shop) => shop.cancel(),
  "a dropped link": async (shop) => shop.printer.drop(),
  "the end of the paper": async (shop) => shop.printer.setPaperOut(true),
}

/** Run now, and where its two lines of text land. */
async function runTwoLines(shop) {
  await shop.connect()
  await shop.run(load("@/store/printing").sendCommand(Buffer.from("A\nB\n")))
  await shop.wait(1000)
  const { elements } = layPaper(shop.printer.printed(), { widthDots: 384 })
  const [first, second] = elements.slice(-2)
  return { ...first, y: second.y - first.y }
}

const PLAIN = { text: "A", x: 0, y: 30, scaleY: 1, pitch: 12, bold: false }

describe.each([
  ["nothing", null],
  ["a margin, a font and spacing", STYLE],
])("with %s attached, Run now prints plainly after", (_, value) => {
  async function startLongSlip() {
    const shop = await openShop({ settings: { align: "right", fontSize: "M" } })
    if (value) {
      const fields = { name: "Style", pinned: false, attachment: "beforeCopy" }
      await shop.run(load("@/store/commands").saveCommand({ ...fields, value }))
    }
    const printing = shop.tapPrint(LONG_SLIP)
    await shop.until(() => shop.printer.printedCount() > 200)
    return { shop, printing }
  }

  test.each(Object.keys(STOPS))("%s", async (stop) => {
    const { shop, printing } = await startLongSlip()
    await STOPS[stop](shop)
    await shop.settle(printing)
    const [{ status }] = await shop.entries()
    expect(status).toBe(stop === "the end of the job" ? "sent" : "failed")
    shop.printer.setPaperOut(false)
    expect(await runTwoLines(shop)).toMatchObject(PLAIN)
  })

  test("a killed app", async () => {
    const { shop } = await startLongSlip()
    await shop.restart()
    expect(await runTwoLines(shop)).toMatchObject(PLAIN)
  })
})
