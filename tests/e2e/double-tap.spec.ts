import { expect, test } from "./shop"

const GAPS_MS = [100, 250, 400]

const TEXT = "Text to print"
const WRITES_MEMORY = "1C 71 01 01 00 01 00 FF FF FF FF FF FF FF FF"

/**
 * Runs in the page, whose own timer keeps the gaps exact on a busy machine. After
 * the next click it taps the same spot at each gap, so that one run tries them
 * all, and resolves with the names of the other controls that this hit.
 */
function tapAgainAfter(gaps) {
  const tappable =
    "[role=button], [role=radio], [role=switch], [role=tab], input, textarea, [data-testid=scrim]"
  window.strayHits = new Promise((resolve) => {
    const repeat = async ({ clientX, clientY, target }) => {
      const first = target.closest(tappable)
      const tapAfter = async (gap) => {
        await new Promise((due) => setTimeout(due, gap))
        const under = document.elementFromPoint(clientX, clientY)
        const hit = under.closest(tappable)
        under.click()
        const name = hit?.getAttribute("aria-label") ?? hit?.dataset.testid
        return hit && hit !== first ? [`${name} after ${gap} ms`] : []
      }
      resolve((await Promise.all(gaps.map(tapAfter))).flat())
    }
    addEventListener("click", repeat, { capture: true, once: true })
  })
}

const sheetOf = ({ page }) => page.getByRole("dialog")

/** The taps of a hurried user: each is repeated. */
function hurried(shop) {
  const twice = async (control) => {
    await shop.page.evaluate(tapAgainAfter, GAPS_MS)
    await control.click()
    expect(await shop.page.evaluate(() => window.strayHits)).toEqual([])
  }
  const tap = (name, role = "button") => twice(shop.control(name, role))
  return {
    twice,
    tap,
    async open(name) {
      await tap(name)
      await expect(sheetOf(shop)).toHaveCount(1)
    },
    async answer(name, role = "button") {
      await tap(name, role)
      await expect(sheetOf(shop)).toHaveCount(0)
    },
  }
}

const storedSettings = ({ page }) =>
  page.evaluate(() => JSON.parse(localStorage.getItem("settings")))

const rows = ({ page }, name) =>
  page.getByRole("button", { name }).filter({ visible: true })

async function addCommand(shop, name, bytes) {
  await shop.tap("Add command")
  await shop.fill("Name", name)
  await shop.fill("Bytes", bytes)
  await shop.tap(/^Show as a button on Print/, "switch")
  await shop.tap("Save")
  await expect(shop.control(`Actions for ${name}`)).toBeVisible()
}

test.describe("taps 100 to 400 ms apart", () => {
  test("choose one setting, and change no other", async ({ shop }) => {
    const { open, answer, twice } = hurried(shop)
    await shop.connect()
    await shop.tap("Settings", "tab")
    await shop.tap("Advanced")
    const sheets = [
      /^Paper width/,
      /^Code page, /,
      /^Code page number/,
      /^Sending pace/,
      /^Date format/,
      /^Language/,
    ]
    const switchedOn = () =>
      shop.page.locator("[role=switch][aria-checked=true]").count()
    for (const name of sheets) {
      const before = await switchedOn()
      await open(name)
      // The row's name changes with the language.
      const row = await rows(shop, name).elementHandle()
      const choices = sheetOf(shop).getByRole("radio")
      const count = await choices.count()
      expect(count).toBeGreaterThan(0)
      // The ends of a list lie over different rows.
      for (const at of [0, count - 1]) {
        await twice(choices.nth(at))
        await expect(sheetOf(shop)).toHaveCount(0)
        await twice(row)
        await expect(choices.nth(at)).toBeChecked()
      }
      await twice(sheetOf(shop).getByRole("button").first())
      await expect(sheetOf(shop)).toHaveCount(0)
      expect(await switchedOn()).toBe(before)
    }
    await shop.launchWith({})
    await open("More options")
    await open("Date format")
    await answer(/MMM dd yyyy$/, "radio")
    await expect(shop.control(/^Date and time/, "switch")).toBeChecked()
  })

  test("ask before Clear all data, and erase only when told", async ({
    shop,
    page,
  }) => {
    const { open, answer, twice } = hurried(shop)
    await shop.fill(TEXT, "Rice")
    await shop.tap("Settings", "tab")
    const before = await storedSettings(shop)
    for (const wayOut of ["Cancel", "Close"]) {
      await open("Clear all data")
      await answer(wayOut)
    }
    await open("Clear all data")
    await twice(page.getByTestId("scrim"))
    await expect(sheetOf(shop)).toHaveCount(0)
    expect(await storedSettings(shop)).toEqual(before)
    await shop.tap("Print", "tab")
    await expect(shop.control(TEXT, "textbox")).toHaveValue("Rice")

    await shop.tap("Settings", "tab")
    await open("Clear all data")
    await shop.tap("Yes, delete everything", "switch")
    await answer("Clear all data")
    await shop.sees("All data was cleared")
  })

  test("open a History entry, and reprint, copy or delete once", async ({
    shop,
  }) => {
    const { open, answer, tap } = hurried(shop)
    const bills = ["Bill 1", "Bill 2", "Bill 3", "Bill 4"]
    await shop.connect()
    for (const bill of bills) await shop.printText(bill)
    await shop.tap("History", "tab")
    for (const bill of bills) {
      await tap(new RegExp(`^${bill}, `))
      await tap("Back")
    }
    await tap(/^Bill 1, /)
    await answer(/^Reprint/)
    await expect(rows(shop, /^Bill 1, .*Sent$/)).toHaveCount(2)
    await tap(/^Bill 2, /)
    await answer("Delete")
    await expect(rows(shop, /^Bill \d, /)).toHaveCount(4)
    await tap("Undo")
    await expect(rows(shop, /^Bill \d, /)).toHaveCount(5)
    await tap(/^Bill 3, /)
    await answer("Copy to Print")
    await expect(shop.control(TEXT, "textbox")).toHaveValue("Bill 3")
    expect(await shop.printedLines()).toEqual([...bills, "Bill 1"])

    await shop.tap("History", "tab")
    await open("Clear all")
    await answer("Cancel")
    await expect(rows(shop, /^Bill \d, /)).toHaveCount(5)
    await open("Clear all")
    await answer("Clear all")
    await shop.sees("Nothing printed yet.")
  })

  test("save, duplicate, edit, delete and load a text once", async ({
    shop,
  }) => {
    const { open, answer, tap } = hurried(shop)
    await shop.fill(TEXT, "One free tea")
    await tap("Save")
    await shop.fill("Title", "Voucher")
    await tap("Save")
    await shop.tap("Saved", "tab")
    await open("Actions for Voucher")
    await answer("Duplicate")
    await expect(rows(shop, /^Voucher/)).toHaveCount(2)
    await open("Actions for Voucher")
    await answer("Delete")
    await expect(rows(shop, /^Voucher/)).toHaveCount(1)

    await open(/^Actions for Voucher/)
    await answer("Edit")
    await shop.fill("Text", "Two free teas")
    await open("Back")
    await answer("Cancel")
    await open("Back")
    await answer("Discard changes")
    await tap(/^Voucher/)
    await expect(shop.control(TEXT, "textbox")).toHaveValue("One free tea")
  })

  test("run, confirm and manage commands once", async ({ shop }) => {
    const { open, answer, tap } = hurried(shop)
    await shop.connect()
    await shop.option(/^Commands/)
    await addCommand(shop, "Logo", WRITES_MEMORY)
    await addCommand(shop, "Status", "10 04 04")
    await addCommand(shop, "Feed", "1B 64 03")
    await open("Actions for Feed")
    await answer("Duplicate")
    await expect(rows(shop, /^Actions for Feed/)).toHaveCount(2)
    await open("Actions for Feed (copy)")
    await answer("Delete")
    await expect(rows(shop, /^Actions for /)).toHaveCount(3)
    await open("Actions for Logo")
    await answer("Edit")
    await open("Run now")
    await answer("Cancel")
    await tap("Back")
    await open("Start from a preset")
    await answer(/^Open cash drawer/)
    await expect(shop.control("Name", "textbox")).toHaveValue(/^Open cash/)

    await shop.launch()
    await expect(shop.control(/^Connected/)).toBeVisible()
    await open("Run now: Status")
    await answer("Close")
    await open("Run now: Logo")
    await answer("Run now")
    await shop.sees("Sent 15 bytes")
    await open("All pinned commands")
    await answer("Feed")
    await shop.sees("Sent 3 bytes")
    const sent = (await shop.received()).toString("hex")
    expect(sent.match(/1c7101|1b6403/g)).toEqual(["1c7101", "1b6403"])
  })

  test("choose a printer, meet a failure and reprint once", async ({
    shop,
  }) => {
    const { open, answer, tap } = hurried(shop)
    const togglePaper = () =>
      shop.atPrinter(() => shop.tap("Paper out", "switch"))
    await shop.fill(TEXT, "Voucher")
    await tap("Print 1 copy")
    await tap(/^Virtual 58 mm/)
    await shop.sees("Printed 1 copy")
    await togglePaper()
    await open("Print 1 copy")
    await shop.sees("The printer is out of paper")
    await answer("Close")
    await togglePaper()
    await shop.tap("History", "tab")
    await expect(rows(shop, /^Voucher, /)).toHaveCount(2)
    await tap(/^Voucher, .*Failed/)
    await answer(/^Reprint/)
    await expect(rows(shop, /^Voucher, .*Sent$/)).toHaveCount(2)
    await shop.tap("Print", "tab")
    expect(await shop.printedLines()).toEqual(["Voucher", "Voucher"])
  })

  test("go on to the next copy, print the rest, and print anyway once", async ({
    shop,
  }) => {
    const { open, answer, tap } = hurried(shop)
    const togglePaper = () =>
      shop.atPrinter(() => shop.tap("Paper out", "switch"))
    await shop.launchWith({ copies: 3, waitBetweenCopies: true })
    await shop.connect()
    await shop.fill(TEXT, "Token")
    await tap("Print 3 copies")
    await tap("Print next")
    await shop.sees("Tear off copy 2 of 3")
    await togglePaper()
    await open("Print next")
    await answer("Close")
    await open("Print 3 copies")
    await open(/^Print as new/)
    await tap(/^Print anyway/)
    await shop.sees("The printer is out of paper")
    await answer("Close")
    await togglePaper()
    await shop.tap("History", "tab")
    await expect(rows(shop, /^Token, /)).toHaveCount(3)
    await tap(/^Token, /)
    await answer("Print the remaining 1 copy")
    await shop.sees("Printed 1 copy")
    await expect(rows(shop, /^Token, /)).toHaveCount(4)
  })

  test("answer the default text's questions once", async ({ shop, page }) => {
    const { open, answer } = hurried(shop)
    let choosers = 0
    page.on("filechooser", () => choosers++)
    await shop.launchWith({ defaultText: "No {no}", nextSlipNumber: 50 })
    await shop.option("Edit the default text")
    for (const [reply, number] of [
      ["Cancel", 50],
      ["Use the lower number", 7],
    ]) {
      await shop.fill("Next slip number", "7")
      await open("Set number")
      await answer(reply)
      await expect
        .poll(() => storedSettings(shop))
        .toMatchObject({ nextSlipNumber: number })
    }
    await open("Insert")
    await open(/^Logo or image/)
    await answer("Gallery")
    await expect.poll(() => choosers).toBe(1)
  })

  test("read of damaged settings, and upgrade only when told", async ({
    shop,
  }) => {
    const { open, answer } = hurried(shop)
    await shop.launchWith({ wereDamaged: true })
    await answer("Close")
    await open(/Upgrade to remove ads/)
    await answer("Close")
    await shop.tap("History", "tab")
    await open("Upgrade")
    await answer("Upgrade")
    await shop.sees("Upgraded")
  })

  test("paste, clear and undo once", async ({ shop, page, context }) => {
    const { tap } = hurried(shop)
    const field = shop.control(TEXT, "textbox")
    await context.grantPermissions(["clipboard-read", "clipboard-write"])
    await page.evaluate(() => navigator.clipboard.writeText("Tea 15"))
    await tap("Paste")
    await expect(field).toHaveValue("Tea 15")
    await tap("Clear")
    await tap("Undo")
    await expect(field).toHaveValue("Tea 15")
  })
})
