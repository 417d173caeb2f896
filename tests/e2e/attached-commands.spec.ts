import { saveAndReturn, startCommand } from "./command-steps"
import { expect, test } from "./shop"

const DARKER = "12234f"

async function attach(shop, name, value, place) {
  await startCommand(shop, name, value)
  await shop.tap(place, "radio")
}

test("a maker's command goes to its own virtual printer only, after a restart too", async ({
  shop,
}) => {
  await shop.connect(58)
  await attach(shop, "Darker", "12 23 4F", /^Before each copy/)
  await shop.tap("Show as a button on Print", "switch")
  await expect(shop.control("Only Virtual 58 mm", "radio")).toBeChecked()
  await saveAndReturn(shop)
  await attach(shop, "Welcome", "48 69 0A", /^Before each copy/)
  await expect(shop.control(/^All printers/, "radio")).toBeChecked()
  await saveAndReturn(shop)

  await shop.connect(80)
  await shop.launch()
  await expect(shop.control("Connected: Virtual 80 mm")).toBeVisible()
  await expect(shop.control("Run now: Darker")).toHaveCount(0)
  await shop.printText("Tea")
  const wide = await shop.received()
  expect(wide.toString("hex")).not.toContain(DARKER)
  expect(wide.toString()).toContain("Hi\n")

  await shop.option(/^Commands/)
  await expect(shop.control("For other printers", "group")).toContainText(
    "Only Virtual 58 mm",
  )
  await shop.tap("Run now: Darker")
  await shop.sees("“Darker” is for another printer")
  await shop.tap("Cancel")
  await shop.tap("Back")
  expect(await shop.received()).toHaveLength(0)

  await shop.connect(58)
  await expect(shop.control("Run now: Darker")).toBeVisible()
  await shop.printText("Tea")
  expect((await shop.received()).toString("hex")).toContain(`${DARKER}48690a`)
})

test("what would print after a cut is pointed out, and can be moved before it", async ({
  shop,
}) => {
  const notice = /^“Thanks” prints after a cut/
  await shop.connect()
  await attach(shop, "Cut", "1B 64 04 1D 56 01", /^At the end of each copy/)
  await saveAndReturn(shop)
  await attach(shop, "Thanks", "42 79 65 0A", /^At the end of each copy/)
  await shop.tap("Save")
  await expect(shop.text(notice)).toBeInViewport()
  await shop.tap("Move before the cut")
  await shop.seesNo(notice)

  await shop.control("Move up: Cut").dblclick({ delay: 80 })
  await shop.page.waitForTimeout(600)
  await shop.sees(notice)
  await shop.tap("Move down: Cut")
  await shop.seesNo(notice)

  await shop.tap("Back")
  await shop.printText("Tea")
  const { elements, cuts } = await shop.paper()
  expect(elements.map(({ text }) => text)).toEqual(["Tea", "Bye"])
  expect(cuts).toEqual([60])
})

test("after a slip with a margin, a pinned barcode prints as in the editor", async ({
  shop,
}) => {
  await shop.connect()
  await attach(shop, "Margin", "1D 4C 80 00", /^Before each copy/)
  await saveAndReturn(shop)
  await shop.option(/^Commands/)
  await shop.tap("Start from a preset")
  await shop.tap(/^Barcode \(EAN-13\)/)
  await shop.fill("Barcode content", "400638133393")
  await shop.tap("Show as a button on Print", "switch")
  await saveAndReturn(shop)

  await shop.printText("Tea")
  await shop.tap("Run now: Barcode (EAN-13)")
  await shop.sees("Sent 33 bytes")
  expect((await shop.paper()).elements).toMatchObject([
    { text: "Tea", x: 128 },
    { kind: "raster", x: 49 },
    { text: "4006381333931" },
  ])
})
