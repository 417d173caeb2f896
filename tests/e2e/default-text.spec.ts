import jsQR from "jsqr"

import { isInked, png } from "./pictures"
import { expect, test } from "./shop"

const samplePaper = (shop) =>
  shop.control(/^The slip as it will print/, "group")

/** A dark blue ring or disc on a transparent ground. */
const logo = (hole) =>
  png(300, 160, (x, y) => {
    const radius = Math.hypot(x - 150, y - 80)
    return [20, 30, 90, radius < 76 && radius >= hole ? 255 : 0]
  })

async function pickLogo(shop, button, buffer) {
  await shop.tap(button)
  const chooser = shop.page.waitForEvent("filechooser")
  await shop.tap("Gallery")
  await (
    await chooser
  ).setFiles({ name: "logo.png", mimeType: "image/png", buffer })
  await expect(shop.control("Remove image")).toBeEnabled()
}

function codeOn({ rows, marks }) {
  const paper = { rows, marks: marks.filter(({ kind }) => kind === "raster") }
  const pixels = new Uint32Array(384 * paper.rows).map((_, at) =>
    isInked(paper, at % 384, Math.floor(at / 384)) ? 0xff000000 : 0xffffffff,
  )
  return jsQR(new Uint8ClampedArray(pixels.buffer), 384, paper.rows)?.data
}

/** The ink at the rim and the middle of a medium logo on the left. */
const logoOn = (paper) => ({
  rim: isInked(paper, 72, 66),
  middle: isInked(paper, 128, 66),
})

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
  await expect(samplePaper(shop)).toHaveAccessibleName(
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
  await shop.tap("Set number")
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
  expect(sample.lines.filter(Boolean)).toEqual([
    "*** TEST ***",
    ...slip(41, "Your text prints here"),
    "*** TEST ***",
  ])
  expect(sample.elements.map((element) => element.scaleY)).toEqual([
    1, 2, 1, 1, 1, 1, 1,
  ])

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
  expect(paper.elements[0].kind).toBe("raster")
  expect(paper.lines.filter(Boolean)).toEqual(["Rice 450"])
})

test("a new user gets logo, heading, bill and payment code, also after a restart", async ({
  shop,
}) => {
  await shop.connect()
  await shop.tap("Edit the default text")
  await pickLogo(shop, "Logo or image", logo(50))
  await shop.fill("Text at the top", "Corner Store")
  await shop.tap("Add a text at the bottom too")
  await shop.tap("QR code")
  await shop.fill("QR code at the bottom", "upi://pay?pa=corner@bank&tn=")
  await shop.tap("Insert: Slip number")
  await shop.tap("Back")

  const expectSlip = async (body, number) => {
    const paper = await shop.paper()
    expect(paper.lines.filter(Boolean)).toEqual(["Corner Store", body])
    expect(logoOn(paper)).toEqual({ rim: true, middle: false })
    expect(codeOn(paper)).toBe(`upi://pay?pa=corner@bank&tn=${number}`)
  }
  await shop.printText("Tea")
  await expectSlip("Tea", 1)
  await shop.launch()
  await expect(shop.control("Connected: Virtual 58 mm")).toBeVisible()
  await shop.printText("Coffee")
  await expectSlip("Coffee", 2)

  await shop.tap("Edit the default text")
  await pickLogo(shop, "Replace image", logo(0))
  await shop.launch()
  await expect(shop.control("Connected: Virtual 58 mm")).toBeVisible()
  await shop.printText("Milk")
  expect(logoOn(await shop.paper())).toEqual({ rim: true, middle: true })
  await shop.tap("History", "tab")
  await shop.tap(/^Tea/)
  await shop.tap(/^Reprint/)
  await expect(
    shop.page.getByRole("button", { name: /^Tea.*Sent$/ }),
  ).toHaveCount(2)
  await shop.tap("Print", "tab")
  await expectSlip("Tea", 1)
})

test("a removed picture comes back with Undo", async ({ shop }) => {
  await shop.connect()
  await shop.tap("Edit the default text")
  await pickLogo(shop, "Logo or image", logo(50))
  await shop.tap("Remove image")
  await shop.tap("Undo")
  await expect(shop.control("Remove image")).toBeVisible()
  await shop.launch()
  await shop.printText("Tea")
  expect(logoOn(await shop.paper())).toEqual({ rim: true, middle: false })
})

test("the counter moves only on a confirmed edit, and back only after a question", async ({
  shop,
}) => {
  const field = shop.control("Next slip number", "textbox")
  const reopen = async () => {
    await shop.launch()
    await shop.tap("Edit the default text")
  }
  await shop.launchWith({ defaultText: "No. {no}", nextSlipNumber: 1258 })
  await shop.tap("Edit the default text")
  await field.press("End")
  for (let count = 0; count < 3; count++) await field.press("Backspace")
  await expect(field).toHaveValue("1")
  await reopen()
  await expect(field).toHaveValue("1258")

  await field.fill("12,5")
  await shop.sees("Enter a whole number of up to 9 digits")
  await expect(shop.control("Set number")).toBeDisabled()
  await field.fill("२,०००")
  await field.press("Enter")
  await expect(field).toHaveValue("2000")

  await field.fill("0042")
  await shop.tap("Set number")
  await shop.sees("Go back to number 0042?")
  await shop.tap("Close")
  await expect(field).toHaveValue("2000")
  await field.fill("0042")
  await shop.tap("Set number")
  await shop.tap("Use the lower number")
  await shop.sees("The next slip is number 0042")
  await reopen()
  await shop.tap(/^Number each copy/, "switch")
  await shop.tap("Back")

  await shop.connect()
  await shop.tap("Increase: Copies")
  await shop.printText("Ticket")
  expect(await shop.printedLines()).toEqual([
    "No. 0042",
    "Ticket",
    "No. 0043",
    "Ticket",
  ])
  await shop.tap("History", "tab")
  await shop.sees(/0042–0043/)
})

test("damaged settings are reported until the message is closed", async ({
  shop,
}) => {
  await shop.launchWith({ defaultText: "No. {no}", nextSlipNumber: 1258 })
  await shop.connect()
  await shop.printText("Tea")
  await shop.page.evaluate(() => localStorage.setItem("settings", '{"nextSl'))
  for (let launches = 0; launches < 2; launches++) {
    await shop.page.reload()
    await shop.sees(/The next slip number is 1259\.$/)
  }
  await shop.tap("Close")
  await shop.seesNo("Some settings were damaged")
  await shop.launch()
  await shop.tap("Edit the default text")
  await shop.fill("Text at the top", "{no}")
  await expect(shop.control("Next slip number", "textbox")).toHaveValue("1259")
})

test("the text is previewed and test-printed while prints leave it out", async ({
  shop,
}) => {
  await shop.launchWith({ defaultTextEnabled: false })
  await shop.connect()
  await shop.tap("Edit the default text")
  await shop.fill("Text at the top", "Corner Store")
  await expect(samplePaper(shop)).toHaveAccessibleName(/Corner Store/)
  await shop.tap("Test print")
  await shop.sees("Test printed")
  await shop.tap("Back")
  expect(await shop.printedLines()).toContain("Corner Store")
})

test("the preview stays in sight, and the fields take one row", async ({
  shop,
}) => {
  await shop.launchWith({ language: "ta", secondText: "நன்றி" })
  await shop.tap(/^நிலையான உரை.*திருத்து/)
  const paper = shop.page.getByRole("group").filter({ visible: true }).last()
  for (const field of await shop.page
    .getByRole("textbox")
    .filter({ visible: true })
    .all()) {
    await field.pressSequentially("ok")
    await expect(field).toBeInViewport()
    await expect(paper).toBeInViewport({ ratio: 1 })
  }
  const buttons = shop.page.getByRole("button").filter({ hasText: /^\+ / })
  const tops = await buttons.evaluateAll((all) =>
    all.map((each) => each.getBoundingClientRect().top),
  )
  expect([tops.length, new Set(tops).size]).toEqual([10, 2])
})
