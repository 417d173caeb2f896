import { load, phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  launch,
  launchConnected,
  linesOf,
  pressBack,
  tap,
  texts,
  type,
} from "@/tests/support/phone-app"
import { pastEntry, storedValue } from "@/tests/support/stored-data"

const FULL = "Could not use the phone's storage. It may be full."

const valueOf = (name: string) => control(name).props.value

test("a setting stays as it was", async () => {
  await launch()
  phone.faults.add("values.write")
  await tap("Increase: Copies")
  expectText(FULL)
  expectText("Print 1 copy")
})

test("the draft stays on the screen", async () => {
  await launch()
  phone.faults.add("values.write")
  await type("Text to print", "Rice 50")
  expectText(FULL)
  expect(valueOf("Text to print")).toBe("Rice 50")
})

test("a saved text stays in its editor, and then in its list", async () => {
  await launch()
  await tap("Saved", "Add a saved text")
  await type("Title", "Bill")
  await type("Text", "Rice 50")
  phone.faults.add("database.write")
  await tap("Save")
  expectText(FULL)
  expect([valueOf("Title"), valueOf("Text")]).toEqual(["Bill", "Rice 50"])

  phone.faults.clear()
  await tap("Save")
  expect(texts(FULL)).toEqual([])
  phone.faults.add("database.write")
  await tap("Actions for Bill", "Delete")
  expectText(FULL)
  expect(controls(/^Bill,/)).toEqual(["Bill, Rice 50"])
})

test("a command stays in its editor", async () => {
  await launch()
  await tap("More options", /^Commands,/, "Add command")
  await type("Name", "Reset")
  await type("Bytes", "1B 40")
  phone.faults.add("database.write")
  await tap("Save")
  expectText(FULL)
  expect([valueOf("Name"), valueOf("Bytes")]).toEqual(["Reset", "1B 40"])

  phone.faults.clear()
  await tap("Save")
  expect(controls(/^Run now/)).toEqual(["Run now: Reset"])
})

test("the default text stays, guards the way out, and can be tried again", async () => {
  await launch()
  await tap("Edit the default text")
  phone.faults.add("values.write")
  await type("Text at the top", "Corner Store")
  expectText(FULL)
  await pressBack()
  await tap("Cancel")
  expect(valueOf("Text at the top")).toBe("Corner Store")

  phone.faults.clear()
  await tap("Try again")
  expect(texts(FULL)).toEqual([])
  expect(storedValue("settings").defaultText).toBe("Corner Store")
})

test("history keeps what it could not delete", async () => {
  await launch(() => load("@/store/history").saveEntry(pastEntry("Bill", 0)))
  phone.faults.add("database.write")
  await tap("History", /^Bill,/, "Delete")
  expectText(FULL)
  await tap("Clear all", "Clear all")
  expect(controls(/^Bill,/)).toHaveLength(1)
})

test("a slip prints although its entry cannot be written, and the user is told", async () => {
  const printer = await launchConnected()
  await type("Text to print", "Hello")
  phone.faults.add("database.write")
  await tap("Print 1 copy")
  expect(linesOf(printer)).toEqual(["Hello"])
  expectText(FULL)
})
