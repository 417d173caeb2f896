import { PNG } from "pngjs"

import { gradient } from "./pictures"
import { expect, test } from "./shop"

const TEXT = "Text to print"
const LONG_BILL = "Sunflower oil 1L 162.50\n".repeat(60)
const LONG_NAME = "Open the cash drawer under the left till"

const boxOf = (shop, name, role = "button") =>
  shop.control(name, role).boundingBox()

/** Whether a finger on any corner of the control would land on it. */
const isUncovered = (control) =>
  control.evaluate((element) => {
    const { left, right, top, bottom } = element.getBoundingClientRect()
    return [left + 8, right - 8].every((x) =>
      [top + 8, bottom - 8].every((y) =>
        element.contains(document.elementFromPoint(x, y)),
      ),
    )
  })

const expectInReach = (control) =>
  expect.poll(() => isUncovered(control)).toBe(true)

const FIXED = ["Paste", "Add up", "Split", "Save", "More options", /^Print \d/]

const placesOf = (shop, names) =>
  Promise.all(names.map((name) => boxOf(shop, name)))

/** The part of the card that the slip scrolls in. */
const slipWindow = (shop) => shop.preview().locator("xpath=../..")

test("one screen holds the slip at a readable size, the options in one row, and Print", async ({
  shop,
}) => {
  await shop.paste(LONG_BILL)
  await expect(shop.preview().locator("img").first()).toBeAttached()
  const strip = await shop.preview().locator("img").first().boundingBox()
  expect(strip.width).toBeGreaterThanOrEqual(288)
  const lineHeight = (30 * strip.width) / 384
  const { height } = await slipWindow(shop).boundingBox()
  expect(height / lineHeight).toBeGreaterThan(10)

  const options = [
    shop.control("S Size"),
    shop.control("Align: Left"),
    shop.control("Date and time", "switch"),
    shop.control("Edit the default text"),
    shop.control("Strict mode", "switch"),
  ]
  const tops = await Promise.all(
    options.map(async (option) => (await option.boundingBox()).y),
  )
  expect(new Set(tops).size).toBe(1)
  for (const control of [...options, ...FIXED.map((n) => shop.control(n))])
    await expectInReach(control)
  await expect(shop.control(/Upgrade to remove ads/)).toBeInViewport()
})

test("the hint, toasts and progress move no control, and cover neither slip nor field", async ({
  shop,
}) => {
  await shop.connect()
  const before = await placesOf(shop, FIXED)
  const expectClear = async (content, below) => {
    const { y: top } = await below.boundingBox()
    const { y, height } = await content.boundingBox()
    expect(y + height).toBeLessThanOrEqual(top)
    expect(await placesOf(shop, FIXED)).toEqual(before)
  }
  await shop.fill(TEXT, `Rice ₹450\n${LONG_BILL.repeat(3)}`)
  await expectClear(shop.control(TEXT, "textbox"), shop.control("Turn on"))
  await shop.tap("Print 1 copy")
  await expectClear(slipWindow(shop), shop.control("Cancel"))
  await shop.paste("Tea 15")
  await shop.paste("Bun 20")
  await expectClear(slipWindow(shop), shop.control("Add below instead"))
})

test("a toast leaves a list's last row in reach", async ({ shop, page }) => {
  await shop.write("Voucher")
  await shop.tap("Save")
  await shop.tap("Save")
  await shop.tap("Saved", "tab")
  for (let copies = 0; copies < 7; copies++) {
    await shop.tap("Actions for Voucher")
    await shop.tap("Duplicate")
  }
  const tab = await boxOf(shop, "Print", "tab")
  await shop.tap("Actions for Voucher")
  await shop.tap("Delete")
  await page.waitForTimeout(600)
  await page.mouse.move(180, 300)
  await page.mouse.wheel(0, 2000)
  await expectInReach(shop.control(/^Voucher/))
  await expectInReach(shop.control("Undo"))
  expect(await boxOf(shop, "Print", "tab")).toEqual(tab)
})

test("options that cannot change the slip are dimmed", async ({ shop }) => {
  const enabled = async () => {
    const states = await Promise.all([
      shop.control("S Size").isEnabled(),
      shop.control(/^Align/).isEnabled(),
      shop.control("Strict mode", "switch").isEnabled(),
    ])
    return ["size", "align", "strict"].filter((_, at) => states[at])
  }
  await expect.poll(enabled).toEqual(["size", "align", "strict"])
  for (const mode of ["Image", "QR"]) {
    await shop.tap(mode, "radio")
    await expect.poll(enabled).toEqual([])
  }
  await shop.tap("Date and time", "switch")
  await expect.poll(enabled).toEqual(["align", "strict"])
  await shop.launchWith({
    defaultText: "Corner Store",
    defaultTextLook: { align: "center" },
  })
  await expect.poll(enabled).toEqual(["strict"])
})

test("the preview of a picture and of a QR code is in sight", async ({
  shop,
}) => {
  await shop.pickImage(gradient(384, 2000))
  await expect(slipWindow(shop)).toBeInViewport({ ratio: 1 })
  await expectInReach(shop.control("Document", "radio"))
  await shop.tap("QR", "radio")
  await shop.fill("QR content", "upi://pay?pa=corner@bank")
  await expect(slipWindow(shop)).toBeInViewport({ ratio: 1 })
})

test("a tall heading leaves the draft in the preview's window", async ({
  shop,
}) => {
  await shop.launchWith({ defaultText: "Shop\n".repeat(30) })
  await shop.pickImage(gradient(384, 2000))
  const darkShare = async () => {
    const { data } = PNG.sync.read(await slipWindow(shop).screenshot())
    return data.filter((level) => level < 128).length / data.length
  }
  await expect.poll(darkShare).toBeGreaterThan(0.05)
})

test("pinned commands need no scrolling, and no toast covers Paste, Clear or Print", async ({
  shop,
  page,
}) => {
  await shop.connect()
  await shop.option(/^Commands/)
  for (const name of [LONG_NAME, "Beep", "Feed"]) {
    await shop.tap("Add command")
    await shop.fill("Name", name)
    await shop.fill("Bytes", name === "Feed" ? "0A 0A 0A" : "1B 70 00 19 FA")
    await shop.tap(/^Show as a button on Print/, "switch")
    await shop.tap("Save")
  }
  await expect(shop.control("Run now: Feed")).toBeVisible()
  await shop.launch()
  await shop.write(LONG_BILL.repeat(3))
  const pinned = page.getByRole("button", { name: /^Run now: / })
  await expect(pinned).toHaveCount(2)
  for (const button of await pinned.all()) {
    await expect(button).toBeInViewport({ ratio: 1 })
    await expectInReach(button)
  }
  await expect(shop.preview()).toBeInViewport()
  await shop.tap("All pinned commands")
  await expect(shop.control(LONG_NAME)).toBeInViewport({ ratio: 1 })
  await shop.tap("Feed")
  await shop.sees(/^Sent 3 bytes/)

  await shop.tap("Print 1 copy")
  await shop.sees(/^Printing copy/)
  await shop.tap("Clear")
  await shop.fill(TEXT, "The next bill")
  for (const name of ["Paste", "Clear", "Undo", "Cancel"])
    await expectInReach(shop.control(name))
  const toast = await boxOf(shop, "Cancel")
  expect(toast.y + toast.height).toBeLessThan(
    (await pinned.first().boundingBox()).y,
  )
})

test("the Strict hint turns Strict mode on, or is dismissed for good", async ({
  shop,
}) => {
  const hint = "Turn on Strict mode for this language"
  await shop.fill(TEXT, "Rice ₹450")
  await expect(shop.text(hint)).toBeInViewport({ ratio: 1 })
  await shop.tap("Turn on")
  await expect(shop.control(/^Strict mode/, "switch")).toBeChecked()
  await shop.seesNo(hint)

  await shop.tap(/^Strict mode/, "switch")
  await shop.tap("Don't show this again")
  await shop.seesNo(hint)
  await shop.launch()
  await shop.write("மொத்தம் 450")
  await expect(shop.preview()).toBeVisible()
  await shop.seesNo(hint)
  await expect(shop.control(/^Strict mode/, "switch")).not.toBeChecked()
})

test("a long slip scrolls to its end, and a tap on it opens the field at the end", async ({
  shop,
  page,
}) => {
  await shop.paste(LONG_BILL)
  const strips = shop.preview().locator("img")
  await expect(strips.first()).toBeAttached()
  await page.mouse.move(180, 300)
  await page.mouse.wheel(0, 5000)
  await expect(strips.last()).toBeInViewport()
  expect(await strips.count()).toBeLessThan(5)
  await page.mouse.click(180, 300)
  await page.keyboard.type("Tea")
  await expect(shop.control(TEXT, "textbox")).toHaveValue(`${LONG_BILL}Tea`)
})

test("Tidy layout sets a typed bill and its markers, and off prints it as typed", async ({
  shop,
}) => {
  await shop.connect()
  await shop.fill(TEXT, "Rice 2kg 120.00\nDal 45.00\nTotal 165.00")
  await shop.tap("Bold")
  await shop.print()
  expect(await shop.printedLines()).toEqual([
    "Rice 2kg                  120.00",
    "Dal                        45.00",
    "Total                     165.00",
  ])

  await shop.option(/^Tidy layout/, "switch")
  await shop.tap("Edit")
  await expect(shop.control("Bold")).toHaveCount(0)
  await shop.print()
  expect(await shop.printedLines()).toEqual([
    "Rice 2kg 120.00",
    "Dal 45.00",
    "*Total 165.00*",
  ])
})
