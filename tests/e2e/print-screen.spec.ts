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

async function scrollToEnd({ page }) {
  await page.mouse.move(180, 100)
  await page.mouse.wheel(0, 2000)
  await page.waitForTimeout(400)
}

test("a long bill leaves the preview, size and alignment in sight and in place", async ({
  shop,
}) => {
  const before = await boxOf(shop, "Medium", "radio")
  await shop.fill(TEXT, LONG_BILL)
  let length = await shop.text(/^\d+ mm$/).textContent()
  for (const size of ["Medium", "Large"]) {
    await shop.tap(size, "radio")
    await expect(shop.text(/^\d+ mm$/)).not.toHaveText(length)
    length = await shop.text(/^\d+ mm$/).textContent()
    expect(await boxOf(shop, "Medium", "radio")).toEqual(before)
  }
  await expect(shop.preview()).toBeInViewport({ ratio: 0.5 })
  await expectInReach(shop.control("Center", "radio"))
})

test("no switch moves when it is tapped, though rows and the hint come and go", async ({
  shop,
  page,
}) => {
  await shop.launchWith({ defaultText: "முருகன் கடை" })
  await shop.fill(TEXT, LONG_BILL)
  await shop.tap("QR", "radio")
  await shop.fill("QR content", "upi://pay")
  for (const mode of ["Text", "QR"]) {
    await shop.tap(mode, "radio")
    for (const name of [/^Strict/, /^Tidy/, /^Default text/, /^Date and/]) {
      for (let taps = 0; taps < 2; taps++) {
        if (name.test("Strict")) await scrollToEnd(shop)
        await shop.control(name, "switch").click({ trial: true })
        const before = await boxOf(shop, name, "switch")
        await shop.tap(name, "switch")
        await page.waitForTimeout(600)
        expect(await boxOf(shop, name, "switch")).toEqual(before)
      }
    }
  }
})

test("options that cannot change the slip are hidden", async ({
  shop,
  page,
}) => {
  const shown = async () => {
    const counts = await Promise.all(
      [
        page.getByRole("radiogroup", { name: "Font size" }),
        page.getByRole("radiogroup", { name: "Alignment" }),
        page.getByRole("switch", { name: /^Tidy/ }),
        page.getByRole("switch", { name: /^Strict/ }),
      ].map((option) => option.count()),
    )
    return ["size", "align", "tidy", "strict"].filter((_, at) => counts[at])
  }
  await expect.poll(shown).toEqual(["size", "align", "tidy", "strict"])
  for (const mode of ["Image", "QR"]) {
    await shop.tap(mode, "radio")
    await expect.poll(shown).toEqual([])
  }
  await shop.tap(/^Date and time/, "switch")
  await expect.poll(shown).toEqual(["align", "strict"])
  await shop.launchWith({
    defaultText: "Corner Store",
    defaultTextLook: { align: "center" },
  })
  await expect.poll(shown).toEqual(["tidy", "strict"])
})

test("the preview of a picture and of a QR code is in sight", async ({
  shop,
}) => {
  await shop.pickImage(gradient(384, 2000))
  await expect(shop.preview()).toBeInViewport({ ratio: 1 })
  await expectInReach(shop.control("Document", "radio"))
  await shop.tap("QR", "radio")
  await shop.fill("QR content", "upi://pay?pa=corner@bank")
  await expect(shop.preview()).toBeInViewport({ ratio: 0.8 })
})

test("a tall heading leaves the draft in the preview's window", async ({
  shop,
}) => {
  await shop.launchWith({ defaultText: "Shop\n".repeat(30) })
  await shop.pickImage(gradient(384, 2000))
  const darkShare = async () => {
    const { data } = PNG.sync.read(await shop.preview().screenshot())
    return data.filter((level) => level < 128).length / data.length
  }
  await expect.poll(darkShare).toBeGreaterThan(0.05)
})

test("a text that is loaded comes into sight, wherever the screen was scrolled", async ({
  shop,
}) => {
  await shop.fill(TEXT, "One free tea")
  await shop.tap("Save")
  await shop.tap("Save")
  await shop.tap("Print", "tab")
  await scrollToEnd(shop)
  await expect(shop.control(TEXT, "textbox")).not.toBeInViewport()
  await shop.tap("Saved", "tab")
  await shop.tap(/^One free tea/)
  await expect(shop.control(TEXT, "textbox")).toBeInViewport({ ratio: 1 })
})

test("pinned commands need no scrolling, and no toast covers Paste, Clear or Print", async ({
  shop,
  page,
}) => {
  await shop.connect()
  await shop.tap(/^Commands/)
  for (const name of [LONG_NAME, "Beep", "Feed"]) {
    await shop.tap("Add command")
    await shop.fill("Name", name)
    await shop.fill("Bytes", name === "Feed" ? "0A 0A 0A" : "1B 70 00 19 FA")
    await shop.tap(/^Show as a button on Print/, "switch")
    await shop.tap("Save")
  }
  await expect(shop.control("Run now: Feed")).toBeVisible()
  await shop.launch()
  await shop.fill(TEXT, LONG_BILL.repeat(3))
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
  await shop.sees("Cleared")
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
  await shop.fill(TEXT, "மொத்தம் 450")
  await expect(shop.preview()).toBeVisible()
  await shop.seesNo(hint)
  await expect(shop.control(/^Strict mode/, "switch")).not.toBeChecked()
})

test("a toast stands above the Strict hint", async ({ shop }) => {
  await shop.connect()
  await shop.printText("Rice ₹450")
  const toastBottom = async () => {
    const { y, height } = await shop.text("Printed 1 copy").boundingBox()
    return y + height
  }
  await expect.poll(toastBottom).toBeLessThan((await boxOf(shop, "Turn on")).y)
})

test("the field wraps where the paper does", async ({ shop }) => {
  const field = shop.control(TEXT, "textbox")
  const overflows = async (columns) => {
    await field.fill(Array(5).fill("0".repeat(columns)).join("\n"))
    return field.evaluate((area) => area.scrollHeight > area.clientHeight)
  }
  expect([await overflows(32), await overflows(33)]).toEqual([false, true])
  await shop.tap("Large", "radio")
  await expect(shop.control("Large", "radio")).toBeChecked()
  expect([await overflows(16), await overflows(17)]).toEqual([false, true])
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

  await shop.tap(/^Tidy layout/, "switch")
  await expect(shop.control("Bold")).toHaveCount(0)
  await shop.print()
  expect(await shop.printedLines()).toEqual([
    "Rice 2kg 120.00",
    "Dal 45.00",
    "*Total 165.00*",
  ])
})
