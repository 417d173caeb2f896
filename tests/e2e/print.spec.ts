import jsQR from "jsqr"

import { gradient, isInked, png } from "./pictures"
import { expect, test } from "./shop"

test("the input and Print are both in reach, and Print needs content", async ({
  shop,
}) => {
  await expect(shop.control("Text to print", "textbox")).toBeInViewport({
    ratio: 1,
  })
  await expect(shop.control("Print 1 copy")).toBeInViewport({ ratio: 1 })
  await expect(shop.control("Print 1 copy")).toBeDisabled()
  await shop.fill("Text to print", " \n\t")
  await expect(shop.control("Print 1 copy")).toBeDisabled()
  await shop.fill("Text to print", "x".repeat(5000))
  await expect(shop.control("Print 1 copy")).toBeEnabled()
})

test("text over the limit is kept but cannot be printed, and a flood is refused", async ({
  shop,
}) => {
  const input = shop.control("Text to print", "textbox")
  await input.fill("x".repeat(5001))
  await shop.sees("Too long: the limit is 5000 characters")
  await expect(shop.control("Print 1 copy")).toBeDisabled()
  await input.fill("y".repeat(200_000))
  await shop.sees("That was far too long to paste. Nothing was changed.")
  await expect(input).toHaveValue("x".repeat(5001))
})

test("Paste lands at the caret, Clear can be undone, and the draft survives a restart", async ({
  shop,
}) => {
  const input = shop.control("Text to print", "textbox")
  await input.fill("Total")
  await input.press("Home")
  await shop.paste("Dal 120\n")
  await expect(input).toHaveValue("Dal 120\nTotal")
  await shop.tap("Clear")
  await expect(input).toHaveValue("")
  await shop.tap("Undo")
  await expect(input).toHaveValue("Dal 120\nTotal")
  await shop.launch()
  await expect(input).toHaveValue("Dal 120\nTotal")
})

test("a pasted bill reaches paper in two taps, each on a slip of its own", async ({
  shop,
}) => {
  await shop.connect()
  await shop.paste("\u200eRice\u00a0450\n")
  await shop.print()
  await shop.preview().click()
  await shop.paste("Dal 120")
  await shop.print()
  expect(await shop.printedLines()).toEqual(["Rice 450", "Dal 120"])
})

test("40 vouchers go from the clipboard to paper in four taps", async ({
  shop,
}) => {
  const codes = Array.from({ length: 40 }, (_, at) => `WIFI-${7300 + at}-K`)
  await shop.launchWith({ feedLines: 1 })
  await shop.connect(80)
  await shop.paste(codes.join("\r\n"))
  await shop.tap("Split")
  await shop.tap(/^One slip for each line, First slip: WIFI-7300-K, 40 slips/)
  await shop.tap("Print 40 slips")
  await expect(shop.text("Printed 40 slips")).toBeVisible({ timeout: 60_000 })
  expect((await shop.paper(576)).lines).toEqual(
    codes.flatMap((code) => [code, ""]),
  )
})

test("the preview shows the wraps, the length and the blade that then print", async ({
  shop,
}) => {
  await shop.launchWith({
    cutAtEnd: true,
    feedLines: 2,
    defaultText: "Corner Store",
  })
  await shop.connect()
  await shop.tap("S Size")
  await shop.tap("M Size")
  await shop.write("1234 5678 9012 3456 7890")
  await expect(shop.preview()).toHaveAccessibleName(
    /Corner Store 1234 5678 9012 3456 7890$/,
  )
  await shop.sees("23 mm")
  await shop.sees(/^The blade falls inside the slip/)
  await shop.print()
  const paper = await shop.paper()
  expect(paper.lines).toEqual([
    "Corner Store",
    "1234 5678 9012",
    "3456 7890",
    "",
    "",
  ])
  expect([paper.rows, paper.cuts]).toEqual([186, [66]])
})

test("a long slip opens in full", async ({ shop, page }) => {
  await shop.write("line\n".repeat(100))
  await shop.tap(/^Show the whole slip/)
  await expect(
    page
      .getByRole("group", { name: "The slip as it will print" })
      .locator("img")
      .nth(4),
  ).toBeAttached()
})

test("leaving the picker drops the job, keeps the draft and writes no entry", async ({
  shop,
}) => {
  await shop.fill("Text to print", "Not now")
  await shop.tap("Print 1 copy")
  await shop.tap("Back")
  await expect(shop.control("Text to print", "textbox")).toHaveValue("Not now")
  await shop.connect()
  expect(await shop.printedLines()).toEqual([])
  await shop.tap("History", "tab")
  await shop.sees("Nothing printed yet.")
})

test("a double tap prints once", async ({ shop }) => {
  await shop.connect()
  await shop.fill("Text to print", "Voucher")
  await shop.control("Print 1 copy").dblclick()
  await shop.sees("Printed 1 copy")
  expect(await shop.printedLines()).toEqual(["Voucher"])
})

test("a QR code on the paper reads back", async ({ shop }) => {
  await shop.connect()
  await shop.tap("QR", "radio")
  await shop.fill("QR content", "upi://pay?pn=முருகன்&am=450")
  await expect(shop.preview()).toBeVisible()
  await shop.print()
  const paper = await shop.paper()
  const pixels = new Uint8ClampedArray(384 * paper.rows * 4).map((_, at) =>
    isInked(paper, (at >> 2) % 384, Math.floor((at >> 2) / 384)) ? 0 : 255,
  )
  expect(jsQR(pixels, 384, paper.rows).data).toBe("upi://pay?pn=முருகன்&am=450")
})

test("a ring on a transparent picture prints on white, and reprints after a restart", async ({
  shop,
}) => {
  const ring = png(1200, 1200, (x, y) => [
    0,
    0,
    0,
    Math.abs(Math.hypot(x - 600, y - 600) - 400) < 60 ? 255 : 0,
  ])
  await shop.connect()
  await shop.pickImage(ring)
  await expect(shop.preview()).toBeVisible()
  await shop.print()
  const paper = await shop.paper()
  expect(paper.rows).toBe(384 + 120)
  expect([4, 64, 192].map((x) => isInked(paper, x, 192))).toEqual([
    false,
    true,
    false,
  ])

  await shop.tap("Remove image")
  await shop.launch()
  await shop.tap("History", "tab")
  await expect(shop.control(/^Image, /).locator("img")).toBeAttached()
  await shop.tap(/^Image, /)
  await shop.tap(/^Reprint/)
  await shop.sees("Printed 1 copy: Image")
  await shop.tap("Print", "tab")
  expect((await shop.paper()).elements).toEqual(paper.elements)
})

test("a picture that is too long or damaged is refused as it is picked", async ({
  shop,
}) => {
  await shop.pickImage(gradient(384, 4001))
  await shop.sees("Image too long to print")
  await shop.pickImage(Buffer.from("not a picture"))
  await shop.sees("This file is damaged or is not an image")
  await expect(shop.control("Print 1 copy")).toBeDisabled()
})

test("each printer keeps its own paper and cut", async ({ shop }) => {
  await shop.connect(80)
  await shop.tap("Settings", "tab")
  await shop.tap(/^Cut at end/, "switch")
  for (const [paper, dots, checked] of [
    [58, 384, false],
    [80, 576, true],
  ]) {
    await shop.tap(/Each printer remembers/)
    await shop.pick(paper)
    await shop.sees(`${paper} mm (${dots} dots)`)
    await expect(shop.control(/^Cut at end/, "switch")).toBeChecked({ checked })
  }
})

test("the chosen ESC t number is used", async ({ shop }) => {
  await shop.connect()
  await shop.tap("Settings", "tab")
  await shop.tap("Code page, 437")
  await shop.tap(/^866/, "radio")
  await shop.tap("Advanced")
  await shop.tap(/^Code page number/)
  await shop.tap("ESC t 7", "radio")
  await shop.tap("Print", "tab")
  await shop.printText("Да")
  expect((await shop.received()).toString("hex")).toMatch(
    /1b401c2e1b7407.*84a00a/,
  )
})
