import { gradient } from "./pictures"
import { expect, test } from "./shop"

async function saveDraft(shop, body) {
  await shop.tap("Print", "tab")
  await shop.fill("Text to print", body)
  await shop.tap("Save")
  await expect(shop.control("Title", "textbox")).toHaveValue(
    body.split("\n")[0],
  )
  await shop.tap("Save")
  await shop.tap("Saved", "tab")
}

async function swipe(shop, name, from, to) {
  const { mouse } = shop.page
  await shop.control(name).click({ trial: true })
  const { y } = await shop.control(name).boundingBox()
  await mouse.move(from, y + 30)
  await mouse.down()
  await mouse.move(to, y + 30, { steps: 15 })
  await mouse.up()
}

test("texts saved from Print are found in any letter case, and load with an undo", async ({
  shop,
  page,
}) => {
  await saveDraft(shop, "СКИДКА 10%")
  await saveDraft(shop, "Menu 100")
  const cards = page.getByRole("button", { name: /^Actions for/ })
  for (const search of ["скидка", "10%", "%"]) {
    await shop.control("Search saved texts", "searchbox").fill(search)
    await expect(cards).toHaveCount(1)
    await expect(cards).toHaveAccessibleName("Actions for СКИДКА 10%")
  }
  await shop.control("Search saved texts", "searchbox").fill("_")
  await shop.sees("No saved text matches your search.")
  await shop.tap("Clear search")
  await shop.tap(/^СКИДКА/)
  await expect(shop.control("Text to print", "textbox")).toHaveValue(
    "СКИДКА 10%",
  )
  await shop.tap("Undo")
  await expect(shop.control("Text to print", "textbox")).toHaveValue("Menu 100")
})

test("a text just saved or duplicated is in view, whatever the search and the place in the list", async ({
  shop,
  page,
}) => {
  const search = shop.control("Search saved texts", "searchbox")
  const title = "Café prices for the week, with the new sizes of cup and lid"
  await saveDraft(shop, title)
  const copies = []
  for (let copy = 0; copy < 8; copy++) {
    await search.fill("lid cafe")
    await shop.tap(`Actions for ${title}`)
    await shop.tap("Duplicate")
    await expect(search).toHaveValue("")
    const newest = page.getByText(/\(copy\)/).first()
    await expect(newest).toBeInViewport()
    copies.push(await newest.textContent())
  }
  expect(new Set([title, ...copies]).size).toBe(9)

  await shop.control(`Actions for ${title}`).scrollIntoViewIfNeeded()
  await saveDraft(shop, "Menu")
  await expect(shop.control("Actions for Menu")).toBeInViewport({ ratio: 1 })

  await search.fill("menu")
  await shop.tap("Settings", "tab")
  await shop.tap("Clear all data")
  await shop.tap("Yes, delete everything", "switch")
  await shop.tap("Clear all data")
  await shop.tap("Saved", "tab")
  await expect(search).toHaveValue("")
  await shop.sees(/^No saved texts yet/)
})

test("the saved editor names what is missing or too long", async ({
  shop,
  page,
}) => {
  await shop.tap("Saved", "tab")
  await shop.tap("Add a saved text")
  await shop.tap("Save")
  await expect(page.getByText("This cannot be empty")).toHaveCount(2)
  await shop.fill("Title", "t".repeat(61))
  await shop.fill("Text", "Body")
  await shop.tap("Save")
  await shop.sees("Too long: the limit is 60 characters")
})

test("an entry is copied to Print, swiped away, and the rest cleared after a question", async ({
  shop,
  page,
}) => {
  await shop.connect()
  await shop.printText("First")
  await shop.printText("Second")
  await shop.tap("History", "tab")
  await shop.tap(/^First/)
  await shop.tap("Copy to Print")
  await expect(shop.control("Text to print", "textbox")).toHaveValue("First")

  await shop.tap("History", "tab")
  await swipe(shop, /^First/, 320, 40)
  await expect(shop.control(/^First/)).toHaveCount(0)
  await expect(page.getByRole("dialog")).toHaveCount(0)

  await shop.tap("Clear all")
  await shop.tap("Cancel")
  await expect(shop.control(/^Second/)).toBeVisible()
  await shop.tap("Clear all")
  await shop.sees("Clear all history?")
  await shop.tap("Clear all")
  await shop.sees("Nothing printed yet.")
})

test("History keeps its place under an open entry, and shows a new print on return", async ({
  shop,
}) => {
  await shop.connect(80)
  for (let bill = 1; bill <= 7; bill++) await shop.printText(`Bill ${bill}`)
  await shop.tap("History", "tab")
  await shop.tap(/^Bill 1,/)
  await shop.tap("Back")
  await expect(shop.control(/^Bill 1,/)).toBeInViewport()
  await shop.tap("Print", "tab")
  await shop.printText("Newest")
  await shop.tap("History", "tab")
  await expect(shop.control(/^Newest,/)).toBeInViewport({ ratio: 1 })
})

test("a code page number that the list lacks is typed on a screen of its own", async ({
  shop,
}) => {
  await shop.tap("Settings", "tab")
  await shop.tap(/^Advanced/)
  await shop.tap(/^Code page number/)
  await shop.tap(/^Another number/)
  await shop.fill("Code page number (ESC t)", "300")
  await shop.sees("Enter a whole number from 0 to 255")
  await shop.fill("Code page number (ESC t)", "71")
  await expect(shop.control("Save")).toBeInViewport({ ratio: 1 })
  await shop.tap("Save")
  await expect(shop.control("Code page number (ESC t), 71")).toBeVisible()
})

test.describe("mirrored", () => {
  test.use({ locale: "ar-SA" })

  test("an entry is swiped away to either side, and Undo brings it back", async ({
    shop,
  }) => {
    await shop.connect()
    await shop.printText("First")
    await shop.tap("History", "tab")
    for (const [from, to] of [
      [320, 40],
      [40, 320],
    ]) {
      await swipe(shop, /^First/, from, to)
      await shop.sees("Deleted “First”")
      await shop.sees("Nothing printed yet.")
      await shop.tap("Undo")
      await expect(shop.control(/^First/)).toBeInViewport({ ratio: 1 })
    }
  })
})

test("a day's use asks no other host, and Clear all data keeps only the purchase", async ({
  shop,
  page,
  context,
  baseURL,
}) => {
  const origins = new Set()
  context.on("request", (request) => {
    if (!request.url().startsWith("data:"))
      origins.add(new URL(request.url()).origin)
  })
  page.on("websocket", (socket) => origins.add(socket.url()))
  await shop.launchWith({ defaultText: "கடை {no}", dateEnabled: true })
  await shop.connect(80)
  await shop.printText("Rice ₹450\n合計 ¥500\nسكر 12.50 🙏")
  await saveDraft(shop, "Menu")
  await shop.tap("Print", "tab")
  await shop.tap("QR", "radio")
  await shop.fill("QR content", "https://example.com/pay")
  await shop.print()
  await shop.pickImage(gradient(600, 200))
  await shop.print()
  await shop.option(/^Commands/)
  await shop.tap("Start from a preset")
  await shop.tap(/^Open cash drawer/)
  await shop.tap("Save")
  await shop.tap("Run now: Open cash drawer")
  await shop.sees("Sent 5 bytes")
  await shop.tap("Back")
  await shop.tap("History", "tab")
  await expect(page.getByRole("button", { name: /Sent$/ })).toHaveCount(3)
  await shop.tap("Settings", "tab")
  await shop.tap(/^Upgrade,/)
  await shop.tap("Clear all data")
  await shop.tap("Yes, delete everything", "switch")
  await shop.tap("Clear all data")
  await shop.sees("All data was cleared")

  await shop.launch()
  await shop.sees("Disconnected")
  await expect(shop.control("Edit the default text")).toBeVisible()
  await shop.seesNo("Upgrade to remove ads")
  await shop.tap("Saved", "tab")
  await shop.sees(/^No saved texts yet/)
  await shop.tap("History", "tab")
  await shop.sees("Nothing printed yet.")
  const files = await page.evaluate(async () => {
    const folder = await (
      await navigator.storage.getDirectory()
    ).getDirectoryHandle("images")
    return Array.fromAsync(folder.keys())
  })
  expect(files).toEqual([])
  expect([...origins]).toEqual([baseURL])
})
