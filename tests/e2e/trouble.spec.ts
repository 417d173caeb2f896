import { gradient } from "./pictures"
import { expect, test } from "./shop"

const NUMBERED = {
  copies: 5,
  defaultText: "No {no} copy {copy}/{copies}",
  waitBetweenCopies: true,
}

test("after a drop, the rest prints with the same number, and only once", async ({
  shop,
}) => {
  await shop.launchWith(NUMBERED)
  await shop.connect()
  await shop.fill("Text to print", "Voucher")
  await shop.tap("Print 5 copies")
  await shop.tap("Print next")
  await shop.sees("Tear off copy 2 of 5")
  await shop.tap("Virtual printer")
  await shop.tap("Drop the link")
  await shop.sees("Printer disconnected")
  await shop.sees(/^Voucher\sCopies sent: 2 of 5\.$/)
  await shop.tap("Print the remaining 3 copies")
  await shop.tap("Close")
  for (const copy of [3, 4]) {
    await shop.sees(`Tear off copy ${copy} of 5`)
    await shop.tap("Print next")
  }
  await shop.sees("Printed 3 copies")
  expect(await shop.printedLines()).toEqual(
    [1, 2, 3, 4, 5].flatMap((copy) => [`No 1 copy ${copy}/5`, "Voucher"]),
  )

  await shop.tap("History", "tab")
  await shop.tap(/5 copies, Failed, Printer disconnected/)
  await expect(shop.control(/^Reprint/)).toBeVisible()
  await shop.seesNo(/^Print the remaining/)
})

test("a restart in the middle of a job is asked about, and leaves a failed entry", async ({
  shop,
}) => {
  await shop.launchWith(NUMBERED)
  await shop.connect()
  await shop.fill("Text to print", "Voucher")
  await shop.tap("Print 5 copies")
  await shop.sees("Tear off copy 1 of 5")
  await shop.tap("History", "tab")
  await expect(shop.control(/5 copies, Printing$/)).toBeVisible()
  await shop.launch()
  await shop.sees("The app was closed while printing")
  await shop.tap("Close")
  await expect(shop.preview()).toHaveAccessibleName(/No 1 copy 1\/5/)
  await shop.tap("History", "tab")
  await shop.tap(/5 copies, Failed, The app was closed while printing/)
  await expect(shop.control("Print the remaining 4 copies")).toBeVisible()
})

test("vouchers go from the clipboard to paper in four taps, and one prints again alone", async ({
  shop,
}) => {
  const codes = ["K7Q2", "M3X8", "P9D4"]
  await shop.connect()
  await shop.paste(
    ["Code\tValid", ...codes.map((code) => `${code}\t1 day`)].join("\r\n"),
  )
  await shop.tap("Split")
  await shop.tap(/^One slip for each row under the heading/)
  await shop.tap("Print 3 slips")
  await shop.sees("Printed 3 slips")
  expect(await shop.printedLines()).toEqual(
    codes.flatMap((code) => [`Code: ${code}`, "Valid: 1 day"]),
  )

  await shop.tap("History", "tab")
  await shop.tap(/^Code: K7Q2,.*3 slips/)
  await shop.tap("Next slip")
  await expect(shop.preview()).toHaveAccessibleName(/M3X8/)
  await shop.tap(/^Print only this one/)
  await shop.sees("Printed 1 slip")
  await shop.tap("Print", "tab")
  expect(await shop.printedLines()).toEqual(["Code: M3X8", "Valid: 1 day"])
})

test("Cancel stops a long picture and leaves the printer ready", async ({
  shop,
}) => {
  await shop.launchWith({ pace: "careful" })
  await shop.connect()
  await shop.pickImage(gradient(384, 4000))
  await shop.tap("Print 1 copy")
  await shop.sees(/^Printing copy 1 of 1 · [1-9]/)
  await shop.tap("Cancel")
  await shop.sees("Printing cancelled")
  await shop.sees(/The slip is incomplete/)
  await shop.tap("Close")
  await shop.tap("Text", "radio")
  await shop.printText("NEXT")
  const paper = await shop.paper()
  expect(paper.lines.filter(Boolean)).toEqual(["NEXT"])
  expect(paper.rows).toBeLessThan(4000)
})

test("paper out is reported before anything prints", async ({ shop }) => {
  await shop.connect()
  const toggle = () => shop.atPrinter(() => shop.tap("Paper out", "switch"))
  await toggle()
  await shop.fill("Text to print", "Bill")
  await shop.tap("Print 1 copy")
  await shop.sees("The printer is out of paper")
  await shop.tap("Close")
  await toggle()
  await shop.print()
  expect(await shop.printedLines()).toEqual(["Bill"])
})

const LONG_BILL = Array.from({ length: 60 }, (_, at) => `Item ${at + 1}`)

for (const [fault, message] of [
  ["Paper out", "The printer is out of paper"],
  ["Cover open", "The printer's cover is open"],
]) {
  test(`${fault} within the only copy is never Printed`, async ({ shop }) => {
    await shop.connect()
    await shop.fill("Text to print", LONG_BILL.join("\n"))
    await shop.tap("Print 1 copy")
    await shop.sees(/^Printing copy 1 of 1 · [1-9]/)
    await shop.tap("Virtual printer")
    await shop.tap(fault, "switch")
    await shop.sees(message)
    await shop.sees(/The slip (is|may be) incomplete/)
    await shop.tap("Close")
    await shop.tap(fault, "switch")
    await shop.tap("Close")
    await shop.printText("NEXT")
    // The printer held the whole bill, and finished it once it was put right.
    expect(await shop.printedLines()).toEqual([...LONG_BILL, "NEXT"])
    await shop.tap("History", "tab")
    await expect(shop.control(/^Item 1,/)).toHaveAccessibleName(
      new RegExp(`Failed, ${message}$`),
    )
  })
}

for (const gapMs of [100, 250, 400]) {
  test(`a double tap on Print next, ${gapMs} ms apart, prints one copy and cancels nothing`, async ({
    shop,
    page,
  }) => {
    await shop.launchWith({ copies: 3, waitBetweenCopies: true })
    await shop.connect(80)
    await shop.fill("Text to print", "Token")
    await shop.tap("Print 3 copies")
    const next = await shop.control("Print next").boundingBox()
    const [x, y] = [next.x + next.width - 20, next.y + next.height / 2]
    await page.waitForTimeout(550)
    await page.mouse.click(x, y)
    await page.waitForTimeout(gapMs)
    await page.mouse.click(x, y)
    await page.waitForTimeout(1000)
    await shop.sees("Tear off copy 2 of 3")
  })
}

test("a printer that is off says so in the picker", async ({ shop }) => {
  await shop.connect()
  await shop.atPrinter(() => shop.tap("Power off", "switch"))
  await shop.tap("Disconnected")
  await shop.pick()
  await shop.sees("Could not connect. Check that the printer is on and nearby.")
})

test("picking a printer that is off goes back to the one that worked", async ({
  shop,
}) => {
  await shop.connect(80)
  await shop.atPrinter(() => shop.tap("Power off", "switch"))
  await shop.connect(58)
  await shop.tap("Connected: Virtual 58 mm")
  await shop.pick(80)
  await shop.sees("Could not connect. Check that the printer is on and nearby.")
  await expect(shop.control(/^Virtual 58 mm.*Connected/)).toBeVisible()
})

test("a failed write shows an error, and the setting stays", async ({
  shop,
  page,
}) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("full")
    }
  })
  await shop.tap("Increase: Copies")
  await shop.sees("Could not use the phone's storage. It may be full.")
  await shop.sees("Print 1 copy")
})
