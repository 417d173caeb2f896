import jsQR from "jsqr"
import { toBuffer } from "qrcode"

import { createTranslator } from "@/lib/locales/translator"
import { PIX, pixFor, UPI } from "@/tests/support/payment-codes"

import { isInked, png } from "./pictures"
import { expect, test } from "./shop"

const CODE_FIELD = "Or a UPI ID, PIX code or link"
const DIVIDER = "-".repeat(32)

const openEditor = (shop) => shop.option("Edit the default text")

async function insert(shop, name) {
  await shop.tap("Insert")
  await shop.tap(name)
}

async function pickFile(shop, button, buffer) {
  const chooser = shop.page.waitForEvent("filechooser")
  await shop.tap(button)
  await (
    await chooser
  ).setFiles({ name: "a.png", mimeType: "image/png", buffer })
}

async function reprint(shop, name) {
  await shop.tap("History", "tab")
  await shop.tap(new RegExp(`^${name}`))
  await shop.tap(/^Reprint/)
  await shop.sees(/^Printed 1 copy/)
  await shop.tap("Print", "tab")
}

const samplePaper = (shop) =>
  shop.control(/^The slip as it will print/, "group")

/** A dark blue ring or disc on a transparent ground. */
const logo = (hole) =>
  png(300, 160, (x, y) => {
    const radius = Math.hypot(x - 150, y - 80)
    return [20, 30, 90, radius < 76 && radius >= hole ? 255 : 0]
  })

async function pickLogo(shop, buffer) {
  await pickFile(shop, "Gallery", buffer)
  await expect(shop.control("Remove image")).toBeEnabled()
}

function codeOn({ rows, elements }) {
  const paper = {
    rows,
    elements: elements.filter(({ kind }) => kind === "raster"),
  }
  const pixels = new Uint32Array(384 * paper.rows).map((_, at) =>
    isInked(paper, at % 384, Math.floor(at / 384)) ? 0xff000000 : 0xffffffff,
  )
  return jsQR(new Uint8ClampedArray(pixels.buffer), 384, paper.rows)?.data
}

/** Dithering leaves single white dots in a dark colour. */
const isDark = (paper, x, y) =>
  [-2, -1, 0, 1, 2].filter((step) => isInked(paper, x + step, y)).length >= 3

/** The ink at the rim and the middle of a medium logo in the centre. */
const logoOn = (paper) => ({
  rim: isDark(paper, 136, 66),
  middle: isDark(paper, 192, 66),
})

test("edits survive a kill, and can be taken back to how the editor found them", async ({
  shop,
}) => {
  const field = shop.control("Text at the top", "textbox")
  await openEditor(shop)
  await field.pressSequentially("Corner Store")
  await shop.launch()
  await shop.tap("Settings", "tab")
  await shop.tap("Default text, Corner Store")
  await field.fill("Oops")
  await expect(samplePaper(shop)).toHaveAccessibleName(/Oops -+ Tea/)
  await shop.tap("Undo text changes")
  await expect(field).toHaveValue("Corner Store")
  await shop.launch()
  await openEditor(shop)
  await expect(field).toHaveValue("Corner Store")
})

test("1,001 characters are kept on screen but not stored", async ({ shop }) => {
  await openEditor(shop)
  await shop.fill("Text at the top", "a".repeat(1000))
  await shop.sees("1000/1000")
  await shop.fill("Text at the top", "b".repeat(1001))
  await shop.sees("Too long: the limit is 1000 characters")
  await expect(shop.control("Test print")).toBeDisabled()
  await shop.tap("Back")
  await shop.tap("Discard changes")
  await openEditor(shop)
  await expect(shop.control("Text at the top", "textbox")).toHaveValue(
    "a".repeat(1000),
  )
})

test("a heading, a thank-you and a running number print, and Reprint keeps them", async ({
  shop,
}) => {
  await shop.connect()
  await openEditor(shop)
  await shop.fill("Text at the top", "Corner Store\nBill ")
  await expect(shop.control("Next slip number", "textbox")).toHaveCount(0)
  await insert(shop, "Slip number")
  await shop.fill("Next slip number", "41")
  await shop.tap("Set number")
  await shop.tap("Big title", "switch")
  await shop.tap("Bottom", "tab")
  await shop.tap("Divider", "switch")
  await shop.fill("Text at the bottom", "Thanks {friend}")
  await shop.tap("Test print")
  await shop.sees("Test printed")
  await shop.tap("Back")

  const slip = (number, ...body) => [
    "Corner Store",
    `Bill ${number}`,
    DIVIDER,
    ...body,
    "Thanks {friend}",
  ]
  const sample = await shop.paper()
  expect(sample.lines.filter(Boolean)).toEqual([
    "*** TEST ***",
    ...slip(41, ...[/^Tea/, /^Bun/, /^Total/].map(expect.stringMatching)),
    "*** TEST ***",
  ])
  expect(sample.elements[1]).toMatchObject({ x: 120, scaleY: 2 })

  await shop.printText("First {no}")
  await shop.printText("Second")
  expect(await shop.printedLines()).toEqual([
    ...slip(41, "First {no}"),
    ...slip(42, "Second"),
  ])

  await openEditor(shop)
  await shop.fill("Text at the top", "New owner")
  await shop.tap("Back")
  await reprint(shop, "First")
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

test("a new shop sets a name, logo, number and payment code, and each customer's code has their amount", async ({
  shop,
}) => {
  test.slow()
  await shop.connect()
  await openEditor(shop)
  await shop.fill("Text at the top", "Corner Store")
  await insert(shop, "Slip number")
  await insert(shop, "Logo or image")
  await pickLogo(shop, logo(50))
  await insert(shop, /^Payment code/)
  await shop.fill(CODE_FIELD, "corner@okbank")
  await shop.sees("Pays Corner Store")
  await shop.tap("Use this code")
  await expect(samplePaper(shop)).toHaveAccessibleName(/-+ 35\.00$/)
  await shop.tap("Back")

  const serve = (item, price) =>
    shop.printText(`${item} ${price}\nTotal ${price}`)
  const expectSlip = async (number, price, hasHole = true) => {
    const paper = await shop.paper()
    const lines = paper.lines.filter(Boolean)
    expect(lines.slice(0, 3)).toEqual([
      "Corner Store",
      `No. ${number}`,
      DIVIDER,
    ])
    expect(lines.slice(-2)).toEqual([DIVIDER, price])
    expect(logoOn(paper)).toEqual({ rim: true, middle: !hasHole })
    expect(codeOn(paper)).toBe(`${UPI}&am=${price.replace(",", "")}&cu=INR`)
  }
  await serve("Tea", "15.00")
  await expectSlip(1, "15.00")
  await serve("Rice", "1,599.50")
  await expectSlip(2, "1,599.50")
  await shop.launch()
  await expect(shop.control("Connected: Virtual 58 mm")).toBeVisible()
  await openEditor(shop)
  await shop.tap("Replace image")
  await pickLogo(shop, logo(0))
  await shop.tap("Back")
  await serve("Milk", "28.00")
  await expectSlip(3, "28.00", false)

  await reprint(shop, "Tea")
  await expectSlip(1, "15.00")
})

test("a screenshot's code is read and drawn again, and a picture with none says so", async ({
  shop,
}) => {
  await shop.connect()
  await openEditor(shop)
  await insert(shop, /^Payment code/)
  await pickFile(shop, "Pick a screenshot", logo(50))
  await shop.sees(/^No QR code could be read/)
  await expect(shop.control("Use this code")).toBeDisabled()
  await pickFile(shop, "Pick a screenshot", await toBuffer(PIX, { scale: 9 }))
  await shop.sees("Pays Fulano de Tal")
  await shop.tap("Use this code")
  await shop.sees("Show the amount due")
  await shop.tap("Back")
  await shop.printText("Bolo R$ 12,50\nTotal R$ 12,50")
  expect(codeOn(await shop.paper())).toBe(pixFor("12.50"))
})

test("a code that pays nobody is refused, and is not lost by Back", async ({
  shop,
}) => {
  await openEditor(shop)
  await insert(shop, /^Payment code/)
  await shop.fill(CODE_FIELD, "corner@gmail.com")
  await shop.tap("Use this code")
  await shop.sees(/^A phone number, e-mail address or PIX key is not enough/)
  await shop.paste(PIX.slice(0, -9))
  await shop.sees(/^Part of this code is missing/)
  await shop.tap("Back")
  await shop.sees("Leave without saving?")
})

test("an amount left in a link is pointed out, and one tap takes it out", async ({
  shop,
}) => {
  await shop.launchWith({ defaultTextQr: `${UPI}&am=250` })
  await shop.connect()
  await openEditor(shop)
  await shop.sees("This code asks for 250, whatever the bill says.")
  await shop.tap("Use each bill's amount")
  await shop.tap("Remove the code")
  await shop.tap("Undo")
  await shop.tap("Back")
  await shop.printText("Tea 15\nTotal 15")
  expect(codeOn(await shop.paper())).toBe(`${UPI}&am=15.00&cu=INR`)
})

test("a new code with an amount of its own is asked about", async ({
  shop,
}) => {
  await openEditor(shop)
  await insert(shop, /^Payment code/)
  await shop.fill(CODE_FIELD, pixFor("9.90"))
  await shop.tap("Use this code")
  await shop.tap("Use each bill's amount")
  await shop.tap("Change the code")
  await expect(shop.control(CODE_FIELD, "textbox")).toHaveValue(PIX)
})

test("copies are named, and a stored heading keeps its look at either end", async ({
  shop,
}) => {
  await shop.launchWith({ defaultText: "Corner Store", copies: 3 })
  await shop.connect()
  await openEditor(shop)
  await insert(shop, "Copy name")
  const names = shop.control("Copy names", "textbox")
  await expect(names).toHaveValue("Customer copy\nShop copy")
  await names.fill("Guest\nKitchen")
  await shop.tap("Position, Move this to the bottom")
  await expect(shop.control("Text at the bottom", "textbox")).toHaveValue(
    /^Corner/,
  )
  await shop.tap("Back")
  await shop.printText("Tea")
  const paper = await shop.paper()
  expect(paper.lines.filter(Boolean).join()).toBe(
    "Tea,Corner Store,Guest,Tea,Corner Store,Kitchen,Tea,Corner Store",
  )
  expect(paper.elements.every(({ x }) => x === 0)).toBe(true)
})

test("a removed picture comes back with Undo", async ({ shop }) => {
  await shop.connect()
  await openEditor(shop)
  await insert(shop, "Logo or image")
  await pickLogo(shop, logo(50))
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
    await openEditor(shop)
  }
  await shop.launchWith({ defaultText: "No. {no}", nextSlipNumber: 1258 })
  await openEditor(shop)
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
  await openEditor(shop)
  await shop.fill("Text at the top", "{no}")
  await expect(shop.control("Next slip number", "textbox")).toHaveValue("1259")
})

test("the text is previewed and test-printed while prints leave it out", async ({
  shop,
}) => {
  await shop.launchWith({ defaultTextEnabled: false })
  await shop.connect()
  await openEditor(shop)
  await shop.fill("Text at the top", "Corner Store")
  await expect(samplePaper(shop)).toHaveAccessibleName(/Corner Store/)
  await shop.tap("Test print")
  await shop.sees("Test printed")
  await shop.tap("Back")
  expect(await shop.printedLines()).toContain("Corner Store")
})

test("the paper and the text stay in sight together in Tamil", async ({
  shop,
}) => {
  await shop.launchWith({ language: "ta", secondText: "நன்றி" })
  const t = createTranslator().getFixedT("ta")
  await shop.tap(t("tabs.settings"), "tab")
  await shop.tap(new RegExp(`^${t("defaultText.title")}`))
  const paper = shop.page.getByRole("group").filter({ visible: true }).last()
  for (const tab of [t("defaultText.top"), t("defaultText.bottom")]) {
    await shop.tap(tab, "tab")
    const field = shop.page
      .getByRole("textbox")
      .filter({ visible: true })
      .last()
    await field.pressSequentially("ok")
    await expect(field).toBeInViewport({ ratio: 1 })
    await expect(paper).toBeInViewport({ ratio: 1 })
  }
})
