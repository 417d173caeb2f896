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
  await shop.sees(
    "Copies sent: 2 of 5. One copy may be partial: check the paper.",
  )
  await shop.tap("Print the remaining 3 copies")
  await shop.tap("Close")
  await shop.pick()
  for (const copy of [1, 2]) {
    await shop.sees(`Tear off copy ${copy} of 3`)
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

test("a restart in the middle of a job leaves a failed entry and a spent number", async ({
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
  await expect(shop.preview()).toHaveAccessibleName(/No 2 copy 1\/5/)
  await shop.tap("History", "tab")
  await shop.tap(/5 copies, Failed, The app was closed while printing/)
  await expect(shop.control("Print the remaining 4 copies")).toBeVisible()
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

test("a printer that is off says so in the picker", async ({ shop }) => {
  await shop.connect()
  await shop.atPrinter(() => shop.tap("Power off", "switch"))
  await shop.tap("Disconnected")
  await shop.pick()
  await shop.sees("Could not connect. Check that the printer is on and nearby.")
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
