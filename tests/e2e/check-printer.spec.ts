import { layPaper } from "@/lib/emulator/paper"
import { decode } from "@/lib/escpos/decoder"
import { expect, test } from "@/tests/e2e/shop"

/** A tap on what has only just appeared is taken for a double tap. */
async function answer(shop, ...names) {
  for (const name of names) {
    await shop.control(name).waitFor()
    await shop.page.waitForTimeout(550)
    await shop.tap(name)
  }
}

const picturesOn = (paper) =>
  paper.elements.filter(({ kind }) => kind === "raster")

test("a printer that knows only ESC * prints pictures and drawn lines after the check", async ({
  shop,
}) => {
  await shop.tap("QR", "radio")
  await shop.fill("QR content", "https://example.com")
  await answer(shop, "Print 1 copy", /^Virtual ESC \* printer/)
  await shop.sees("Did that print come out right?")

  await answer(
    shop,
    "Check",
    "Print the slip",
    "Small and large letters",
    "32",
    "Line 1",
    "Only flat bars",
    "Print the dark picture",
    "Broken, cut short or with nonsense",
  )
  await shop.sees("Prints go at a safe speed")
  await answer(shop, "Done")
  await shop.launch()
  await shop.sees("Connected: Virtual ESC * printer")

  await shop.print()
  await shop.tap("Text", "radio")
  await shop.printText("Dal ₹120")
  await shop.seesNo("Did that print come out right?")
  const sent = await shop.received()
  const commands = decode(sent).map(({ id }) => id)
  expect(commands).not.toContain("raster")
  const paper = layPaper(sent, { widthDots: 384 })
  expect(picturesOn(paper).length).toBeGreaterThan(10)
  expect(paper.leftover).toBe(0)
})

test("a real printer is chosen through Web Serial, and prints", async ({
  shop,
  page,
}) => {
  await page.addInitScript(() => {
    const received = (globalThis.received = [])
    const port = {
      async open() {
        port.readable = new ReadableStream()
        port.writable = new WritableStream({
          write: (bytes) => void received.push(...bytes),
        })
      },
    }
    Object.assign(navigator.serial, { requestPort: async () => port })
  })
  await shop.launch()
  await shop.fill("Text to print", "Hello")
  await answer(shop, "Print 1 copy", /^Use a real printer/)
  await shop.sees("Printed 1 copy")
  await shop.sees("Connected: Web Serial 1")
  const received = await page.evaluate(() => globalThis.received)
  expect(Buffer.from(received).toString("latin1")).toContain("Hello\n")
})

test("a pasted bill takes two taps, also after the printer was off", async ({
  shop,
  page,
}) => {
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"])
  await page.evaluate(() => navigator.clipboard.writeText("Tea 20"))
  await answer(shop, "Disconnected", /^Virtual 58 mm/)
  await shop.sees("Connected: Virtual 58 mm")
  await shop.atPrinter(async () => {
    await shop.tap("Power off", "switch")
    await shop.tap("Power off", "switch")
  })
  await shop.sees("Disconnected")

  await answer(shop, "Paste", "Print 1 copy")
  await shop.sees("Printed 1 copy")
  expect(await shop.printedLines()).toEqual(["Tea 20"])
})
