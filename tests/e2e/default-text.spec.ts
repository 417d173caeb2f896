import { expect, test } from "./shop"

test("edits survive a kill, and can be taken back to how the editor found them", async ({
  shop,
}) => {
  const field = shop.control("Text at the top", "textbox")
  await shop.sees("Add your shop's name or a thank-you")
  await shop.tap("Edit the default text")
  await field.pressSequentially("Corner Store")
  await shop.launch()
  await shop.tap("Settings", "tab")
  await shop.tap("Default text, Corner Store")
  await field.fill("Oops")
  await expect(shop.preview()).toHaveAccessibleName(
    /Oops Your text prints here$/,
  )
  await shop.tap("Undo text changes")
  await expect(field).toHaveValue("Corner Store")
  await shop.launch()
  await shop.sees("Corner Store")
})

test("1,001 characters are kept on screen but not stored", async ({ shop }) => {
  await shop.tap("Edit the default text")
  await shop.fill("Text at the top", "a".repeat(1000))
  await shop.sees("1000/1000")
  await shop.fill("Text at the top", "b".repeat(1001))
  await shop.sees("Too long: the limit is 1000 characters")
  await expect(shop.control("Test print")).toBeDisabled()
  await shop.tap("Back")
  await shop.tap("Discard changes")
  await expect(shop.control(/^Default text, aaa/, "switch")).toBeVisible()
})

test("a heading, a thank-you and a running number print, and Reprint keeps them", async ({
  shop,
}) => {
  await shop.connect()
  await shop.tap("Edit the default text")
  await shop.fill("Text at the top", "Corner Store\nBill ")
  await shop.tap("Insert: Slip number")
  await shop.fill("Next slip number", "41")
  await shop.tap("Larger first line", "switch")
  await shop.tap("Divider line", "switch")
  await shop.tap("Add a text at the bottom too")
  await shop.fill("Text at the bottom", "Thanks {friend}")
  await shop.tap("Test print")
  await shop.sees("Test printed")
  await shop.tap("Back")

  const slip = (number, body) => [
    "Corner Store",
    `Bill ${number}`,
    "-".repeat(32),
    body,
    "Thanks {friend}",
  ]
  const sample = await shop.paper()
  expect(sample.lines.filter(Boolean)).toEqual(
    slip(41, "Your text prints here"),
  )
  expect(sample.marks.map((mark) => mark.scaleY)).toEqual([2, 1, 1, 1, 1])

  await shop.printText("First {no}")
  await shop.printText("Second")
  expect(await shop.printedLines()).toEqual([
    ...slip(41, "First {no}"),
    ...slip(42, "Second"),
  ])

  await shop.tap("Edit the default text")
  await shop.fill("Text at the top", "New owner")
  await shop.tap("Back")
  await shop.tap("History", "tab")
  await shop.tap(/^First/)
  await shop.tap(/^Reprint/)
  await expect(
    shop.page.getByRole("button", { name: /^First.*Sent$/ }),
  ).toHaveCount(2)
  await shop.tap("Print", "tab")
  expect(await shop.printedLines()).toEqual(slip(41, "First {no}"))
})

test("a Tamil heading raises the Strict hint, and the bill stays printer text", async ({
  shop,
}) => {
  await shop.launchWith({ defaultText: "முருகன் ஸ்டோர்" })
  await shop.connect()
  await shop.fill("Text to print", "Rice 450")
  await shop.sees("Turn on Strict mode for this language")
  await shop.print()
  const paper = await shop.paper()
  expect(paper.marks[0].kind).toBe("raster")
  expect(paper.lines.filter(Boolean)).toEqual(["Rice 450"])
})
