import { execFileSync } from "node:child_process"

import { saveAndReturn, startCommand } from "./command-steps"
import { expect, test } from "./shop"

const DRAWER = "1b700019fa"

test("a pasted C array is rewritten, saved and run as exactly its five bytes", async ({
  shop,
}) => {
  await shop.connect()
  await startCommand(shop, "Drawer", "0x1B,0x70,0x00,0x19,0xFA")
  await shop.seesNo(/^Invalid byte/)
  await shop.sees("Open drawer, pin 2, 50 ms")
  await shop.tap(/^Use this/)
  await expect(shop.control("Bytes", "textbox")).toHaveValue("1B 70 00 19 FA")
  await shop.tap("Save")
  await shop.tap("Run now: Drawer")
  await shop.sees("Sent 5 bytes")
  await shop.tap("Back")
  expect((await shop.received()).toString("hex")).toBe(DRAWER)
  await shop.tap("History", "tab")
  await shop.sees("Nothing printed yet.")
})

test("Run now in the editor opens the picker, resumes and explains the reply", async ({
  shop,
}) => {
  await startCommand(shop, "", "10 04 04")
  await shop.tap("Run now")
  await shop.pick()
  await shop.sees("Sent 3 bytes")
  await shop.sees(/The printer replied: 12\s+\S/)
})

test("missing bytes warn, and such a command cannot be attached", async ({
  shop,
}) => {
  await startCommand(shop, "Short", "1B 70 00")
  await shop.sees(/^2 bytes are missing/)
  await shop.tap(/^Once after the job/, "radio")
  await shop.control("Bytes", "textbox").scrollIntoViewIfNeeded()
  const error = shop.text("An unfinished command cannot be attached to prints.")
  await expect(error).not.toBeInViewport()
  await shop.tap("Save")
  await expect(error).toBeInViewport({ ratio: 1 })
  await shop.tap("Never", "radio")
  await shop.tap("Save")
  await expect(shop.control("Run now: Short")).toBeVisible()
})

test("hex that reads better as decimal gets the offer", async ({ shop }) => {
  await startCommand(shop, "Reset", "27 64")
  await shop.sees("Text “'d”")
  await shop.tap("Use this: Read as decimal")
  await expect(shop.control("Bytes", "textbox")).toHaveValue("1B 40")
  await shop.sees("Initialise")
})

test("a placeholder, an empty value, a long one and a flood each have their message", async ({
  shop,
}) => {
  await startCommand(shop, "Manual", "ESC p m 25 250")
  await shop.sees("The manual's m is a placeholder. Put a number in its place.")
  await shop.fill("Bytes", "")
  await shop.tap("Save")
  await shop.sees("Enter at least one byte")
  await shop.fill("Bytes", "0A ".repeat(1025))
  await shop.sees("Too long: a command holds up to 1024 bytes")
  await shop.fill("Bytes", "0A ".repeat(350_000))
  await shop.sees("That was far too long to paste. Nothing was changed.")
})

test("writing permanent memory asks first, and Cancel sends nothing", async ({
  shop,
}) => {
  await shop.connect()
  await startCommand(
    shop,
    "Logo",
    "1C 71 01 01 00 01 00 FF FF FF FF FF FF FF FF",
  )
  await shop.tap("Run now")
  await shop.sees("Change the printer's memory?")
  await shop.tap("Cancel")
  await saveAndReturn(shop)
  expect(await shop.received()).toHaveLength(0)
})

test("attached commands go with each print, and Reprint leaves the drawer shut", async ({
  shop,
}) => {
  await shop.launchWith({ copies: 2 })
  await shop.connect()
  await startCommand(shop, "Wide lines", "1B 33 50")
  await shop.tap("Attach it")
  await saveAndReturn(shop)
  await shop.option(/^Commands/)
  await shop.tap("Start from a preset")
  await shop.tap(/^Open cash drawer/)
  await shop.tap(/^Once after the job/, "radio")
  await shop.tap("Show as a button on Print", "switch")
  await saveAndReturn(shop)

  await shop.write("Bill")
  await shop.sees(/^25 mm/)
  await shop.print()
  const printed = (await shop.received()).toString("hex")
  expect(printed.match(/1b401b74001b3350/g)).toHaveLength(2)
  expect(printed.indexOf(DRAWER)).toBe(printed.length - DRAWER.length)

  await shop.tap("History", "tab")
  await shop.tap(/^Bill/)
  await shop.tap(/^Reprint/)
  await expect(
    shop.page.getByRole("button", { name: /^Bill.*Sent$/ }),
  ).toHaveCount(2)
  await shop.tap("Print", "tab")
  expect((await shop.received()).toString("hex") + DRAWER).toBe(printed)

  await shop.tap("Run now: Open cash drawer")
  await shop.sees("Sent 5 bytes")
  expect((await shop.received()).toString("hex")).toBe(DRAWER)
})

test("a command is duplicated, deleted and brought back", async ({ shop }) => {
  await startCommand(shop, "Reset", "\\x1b\\x40")
  await shop.tap("Save")
  await shop.tap("Actions for Reset")
  await shop.tap("Duplicate")
  await expect(shop.control(/^Reset \(copy\), .*Initialise/)).toContainText(
    "\\x1b\\x40",
  )
  await shop.tap("Actions for Reset")
  await shop.tap("Delete")
  await expect(shop.control(/^Reset, /)).toHaveCount(0)
  await shop.tap("Undo")
  await expect(shop.control(/^Reset, /)).toBeVisible()
})

test("a name follows the meaning until it is typed", async ({ shop }) => {
  const name = shop.control("Name", "textbox")
  await shop.option(/^Commands/)
  await shop.tap("Add command")
  await shop.fill("Bytes", "1B 40")
  await expect(name).toHaveValue("Initialise")
  await shop.fill("Name", "Till")
  await shop.fill("Bytes", "1B 70 00 19 FA")
  await expect(name).toHaveValue("Till")
  await shop.fill("Name", " ")
  await shop.tap("Save")
  await expect(shop.control("Run now: Open the drawer")).toBeVisible()
})

test("Save scrolls to a value or a name that is wrong", async ({ shop }) => {
  await startCommand(shop, "", "1B ZZ")
  await shop.tap("Show as a button on Print", "switch")
  await expect(shop.text(/^Invalid byte/)).not.toBeInViewport()
  await shop.tap("Save")
  await expect(shop.text(/^Invalid byte/)).toBeInViewport({ ratio: 1 })
  await shop.fill("Bytes", "1F 11 02 04")
  await shop.tap("Show as a button on Print", "switch")
  await shop.tap("Save")
  await expect(shop.text("This cannot be empty")).toBeInViewport({ ratio: 1 })
})

test("accented text gets its code page in one tap", async ({ shop }) => {
  await shop.launchWith({ codePage: 850 })
  await startCommand(shop, "Thanks", "1B 40 6E C6 6F 0A")
  await shop.tap("Add the code page")
  await expect(shop.control("Bytes", "textbox")).toHaveValue(
    "1B 40 1C 2E 1B 74 02 6E C6 6F 0A",
  )
  await expect(shop.control(/^On paper\snão/, "img")).toBeVisible()
})

test("leaving with unsaved changes asks first", async ({ shop }) => {
  await startCommand(shop, "Half", "1B")
  await shop.tap("Back")
  await shop.tap("Cancel")
  await expect(shop.control("Name", "textbox")).toHaveValue("Half")
  await shop.tap("Back")
  await shop.tap("Discard changes")
  await shop.sees(/^No commands yet/)
})

test("a sure rewrite is in sight at once, and the error still blocks Save", async ({
  shop,
}) => {
  await startCommand(shop, "Cut", "GS V 1 (1D 56 01)")
  await expect(shop.control(/^Use this/)).toBeInViewport()
  await shop.tap("Save")
  await shop.sees("Invalid byte at position 1")
  await shop.tap(/^Use this/)
  await expect(shop.control("Bytes", "textbox")).toHaveValue("1D 56 01")
  await shop.tap(/^At the end of each copy/, "radio")
  await expect(shop.text(/^Before the feed, the blade/)).toBeInViewport()
})

test("a setting that slips override points to its option, and is not offered for attaching", async ({
  shop,
}) => {
  await startCommand(shop, "Bold", "1B 45 01")
  await shop.tap(/^Once after the job/, "radio")
  await shop.sees(/^The next print resets this setting/)
  await shop.fill("Bytes", "1B 61 01")
  await shop.sees(/^Every slip sets its own alignment/)
  await expect(shop.control("Attach it")).toHaveCount(0)
  await shop.tap("Go to Print")
  await shop.tap("Discard changes")
  await expect(shop.control("Text to print", "textbox")).toBeVisible()
})

test.describe("on a sharp screen", () => {
  // Tall enough for the virtual printer to show a whole QR code.
  test.use({ deviceScaleFactor: 3, viewport: { width: 390, height: 844 } })

  async function scan(locator) {
    const path = test.info().outputPath("paper.png")
    await locator.screenshot({ path })
    try {
      return execFileSync("zbarimg", ["-q", "--nodbus", path], {
        encoding: "utf8",
      }).trim()
    } catch {
      return null
    }
  }

  for (const [preset, field, content, expected] of [
    [
      "Barcode (EAN-13)",
      "Barcode content",
      "400638133393",
      "EAN-13:4006381333931",
    ],
    [
      "The printer's own QR code",
      "QR content",
      "https://example.com/menu",
      "QR-Code:https://example.com/menu",
    ],
  ]) {
    test(`${preset} is read back from the editor and the virtual paper`, async ({
      shop,
    }) => {
      await shop.connect()
      await shop.option(/^Commands/)
      await shop.tap("Start from a preset")
      await shop.text(preset).click()
      await shop.tap("Save")
      await shop.fill(field, content)
      await expect
        .poll(() => scan(shop.control(/^On paper/, "img")))
        .toBe(expected)
      await shop.tap(/^At the end of each copy/, "radio")
      await shop.tap("Save")

      await shop.tap(`Actions for ${preset}`)
      await shop.tap("Edit")
      await expect(shop.control(field, "textbox")).toHaveValue(
        expected.replace(/^.*?:/, ""),
      )
      await saveAndReturn(shop)

      await shop.printText("Thank you")
      await shop.tap("Virtual printer")
      const paper = shop.control("The paper that came out", "group")
      await expect.poll(() => scan(paper)).toBe(expected)
    })
  }
})

test("a barcode that narrower paper cannot hold is named in Settings and on Print", async ({
  shop,
}) => {
  const warning = /^The code in “Barcode \(Code 128\)” is too wide/
  await shop.launchWith({ paperWidthDots: 576 })
  await shop.option(/^Commands/)
  await shop.tap("Start from a preset")
  await shop.tap(/^Barcode \(Code 128\)/)
  await shop.fill("Barcode content", "ORDER-FOR-TABLE-NINE")
  await shop.tap(/^At the end of each copy/, "radio")
  await saveAndReturn(shop)
  await shop.seesNo(warning)
  await shop.tap("Settings", "tab")
  await shop.tap(/^Paper width/)
  await shop.tap(/^58 mm/, "radio")
  await expect(shop.text(warning)).toBeInViewport()
  await shop.tap("Print", "tab")
  await shop.sees(warning)
  await shop.tap("Edit")
  await shop.fill("Barcode content", "TABLE-NINE")
  await shop.tap("Save")
  await expect(shop.control("Text to print", "textbox")).toBeVisible()
  await shop.seesNo(warning)
})
