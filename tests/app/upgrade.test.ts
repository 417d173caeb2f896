import { FREE_TIER } from "@/services/billing"
import { halfBlack } from "@/tests/support/fake-images"
import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  expectText,
  happen,
  historyRows,
  launch,
  launchConnected,
  tap,
  texts,
  type,
  wait,
} from "@/tests/support/phone-app"
import {
  DAY_MS,
  HOUR_MS,
  keptImages,
  pastEntry,
  storedValue,
  storeValue,
} from "@/tests/support/stored-data"

const BANNER = "Upgrade to remove ads"
const PAID = { ...FREE_TIER, isPaid: true }

const storefront = () => load("@/services/storefront").storefront
const entries = () => controls(/, Sent$/).map((label) => label.split(",")[0])

async function printInThePast() {
  const { saveEntry } = load("@/store/history")
  await saveEntry(pastEntry("47 hours", 47 * HOUR_MS))
  await saveEntry(pastEntry("49 hours", 49 * HOUR_MS))
  await saveEntry(pastEntry("29 days", 29 * DAY_MS))
}

test("an upgrade widens History from 48 hours to 30 days, and ends the ads", async () => {
  await launch(printInThePast)
  expectText(BANNER)
  await tap("History")
  expectText("Showing last 2 days — upgrade for 30 days.")
  expect(entries()).toEqual(["47 hours"])

  await tap("Settings", /^Upgrade,/, "History")
  expect(entries()).toEqual(["47 hours", "49 hours", "29 days"])
  await launch()
  expect(texts(BANNER)).toEqual([])
})

test.each([
  ["the banner", [`Ad ${BANNER}`]],
  ["History's note", ["History", "Upgrade"]],
])("%s leads to Upgrade, and buys nothing by itself", async (_, taps) => {
  await launch()
  await tap(...taps)
  expectText("No ads, and 30 days of history")
  expect(storedValue("entitlement")).toBeNull()
  await tap("Upgrade")
  expect(storedValue("entitlement").isPaid).toBe(true)
  expect(texts(/upgrade for 30 days|remove ads/)).toEqual([])
})

test("a refund hides the older entries and deletes none", async () => {
  storeValue("entitlement", PAID)
  await launch(() => {
    storefront().billing.getEntitlement = async () => FREE_TIER
    return printInThePast()
  })
  await tap("History")
  expect(entries()).toEqual(["47 hours"])
  expect(historyRows()).toHaveLength(3)
})

test("a store that cannot be reached leaves the tier paid", async () => {
  storeValue("entitlement", PAID)
  await launch(() => {
    storefront().billing.getEntitlement = () => Promise.reject(new Error())
  })
  expect([texts(BANNER), storedValue("entitlement")]).toEqual([[], PAID])
})

test("a failed purchase shows an error and changes nothing", async () => {
  await launch(() => {
    storefront().billing =
      load("@/services/billing").createLocalBilling("refused")
  })
  await tap("Settings", /^Upgrade,/, "Print")
  expectText("The purchase did not go through")
  expectText(BANNER)
  expect(storedValue("entitlement")).toBeNull()
})

test("an ad that fails to load leaves nothing behind", async () => {
  let fail
  await launch(() => {
    storefront().adSlot = ({ onFail }) => {
      fail = onFail
      return load("react").createElement(load("react-native").Text, {}, "An ad")
    }
  })
  expectText("An ad")
  await happen(fail)
  expect(texts(/An ad|Upgrade|Print 1 copy/)).toEqual(["Print 1 copy"])
})

test("a release build has no banner, and grants no upgrade", async () => {
  await launch(() => {
    const release = jest.replaceProperty(globalThis, "__DEV__", false)
    storefront()
    release.restore()
  })
  expect(texts(BANNER)).toEqual([])
  await tap("Settings", /^Upgrade,/)
  expectText("Purchases are not available in this version")
  await tap("Restore purchase")
  expect(storedValue("entitlement")).toBeNull()
})

test("Clear all data asks, and then keeps only the purchase", async () => {
  const rowCounts = () =>
    ["printers", "savedTexts", "commands", "history"].map(
      (table) => phone.database.rows(`SELECT * FROM ${table}`).length,
    )
  storeValue("entitlement", PAID)
  storeValue("settings", { defaultText: "Corner Store" })
  await load("@/store/saved-texts").saveText("Bill", "Rice")
  await load("@/store/commands").saveCommand({
    name: "Reset",
    value: "1B 40",
    pinned: true,
    attachment: "none",
  })
  phone.images.next = halfBlack(40, 10)
  await launchConnected()
  await type("Text to print", "Rice")
  await tap("Image", "Gallery", "Print 1 copy")

  await tap("Settings", "Clear all data", "Cancel")
  expect(rowCounts()).toEqual([1, 1, 1, 1])
  await tap("Clear all data", "Clear all data")
  expect(rowCounts()).toEqual([1, 1, 1, 1])
  await tap("Yes, delete everything", "Clear all data")
  expectText("All data was cleared")
  expect([rowCounts(), keptImages(), bluetooth.sockets()]).toEqual([
    [0, 0, 0, 0],
    [],
    [],
  ])
  expect([...phone.storage.values.values()].join()).not.toMatch(
    /Corner|Rice|66:22/,
  )

  await launch()
  expectText("Disconnected")
  expect([texts(BANNER), storedValue("entitlement")]).toEqual([[], PAID])
})

test("Clear all data says that it must wait for a print, and erases nothing after it", async () => {
  await launchConnected()
  await type("Text to print", "Rice\n".repeat(100))
  await tap("Print 1 copy", "Settings", "Clear all data")
  expectText("Wait for the current print to finish")
  expect(texts("Clear all data?")).toEqual([])
  await wait(12_000)
  expect(historyRows()).toMatchObject([{ status: "sent" }])
})
