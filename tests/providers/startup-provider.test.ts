import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  expectText,
  historyRows,
  launch,
  launchConnected,
  linesOf,
  screen,
  tap,
  type,
  wait,
} from "@/tests/support/phone-app"
import {
  DAY_MS,
  pastEntry,
  storedValue,
  storeValue,
} from "@/tests/support/stored-data"

test("a fresh install hides the splash, is empty and asks for nothing", async () => {
  await launch()
  expect(phone.system.isSplashShown).toBe(false)
  expect(load("expo-font").getLoadedFonts()).toContain("Inter_400Regular")
  await tap("Saved")
  expectText("No saved texts yet. Save text from the Print tab.")
  await tap("History")
  expectText("Nothing printed yet.")
  expect([bluetooth.prompts, phone.images.cameraPrompts]).toEqual([[], 0])
})

test("settings that cannot be read are not written over", async () => {
  storeValue("settings", { copies: 7 })
  phone.faults.add("values.read")
  await launch()
  expectText(/Could not use the phone's storage/)
  expect(phone.system.isSplashShown).toBe(false)
  expect(storedValue("settings")).toEqual({ copies: 7 })

  phone.faults.clear()
  await tap("Try again")
  expectText("Print 7 copies")
})

test("without its database the app says so, and still prints", async () => {
  phone.faults.add("database.open")
  const printer = await launchConnected()
  expectText(/Could not use the phone's storage/)
  await type("Text to print", "Hello")
  await tap("Print 1 copy")
  await wait(3000)
  expect(linesOf(printer)).toEqual(["Hello"])
})

test("a launch purges what is older than 30 days, on the free tier too", async () => {
  storeValue("clockCheck", { believedAt: Date.now() - DAY_MS })
  await launch(async () => {
    const { putEntry } = load("@/services/storage/history")
    await putEntry(pastEntry("Old", 31 * DAY_MS))
    await putEntry(pastEntry("Hidden", 29 * DAY_MS))
  })
  expect(historyRows()).toMatchObject([{ content: "Hidden" }])
})

test("an Arabic phone reloads once, mirrors and aligns right", async () => {
  phone.system.locales = ["ar-EG"]
  await launch()
  expect(phone.system.reloads).toBe(1)

  await launch()
  const { NavigationContainer } = load("@react-navigation/native")
  expect(screen.UNSAFE_getByType(NavigationContainer).props.direction).toBe(
    "rtl",
  )
  expect(controls(/^Align/)).toEqual(["Align: Right"])
  expect(phone.system.reloads).toBe(1)
})
