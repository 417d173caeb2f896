import { phone } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  launch,
  pressBack,
  tap,
  texts,
  type,
  views,
} from "@/tests/support/phone-app"

test("Back closes a sheet, then returns to Print, then leaves the app", async () => {
  await launch()
  await tap("Settings", /^Paper width/)
  await pressBack()
  expect(views("Modal")).toEqual([])
  expect(texts(/ mm \(/)).toEqual(["58 mm (384 dots)"])

  await pressBack()
  expectText("Print 1 copy")
  expect(phone.system.exits).toBe(0)
  await pressBack()
  expect(phone.system.exits).toBe(1)
})

test.each([
  ["a saved text", ["Saved", "Add a saved text"], "Title"],
  ["a command", ["More options", /^Commands,/, "Add command"], "Bytes"],
])("Back asks before it throws away %s", async (_, path, field) => {
  await launch()
  await tap(...path)
  await pressBack()
  expect(controls(field)).toEqual([])

  await tap(path.at(-1))
  await type(field, "1B")
  await pressBack()
  expectText("Leave without saving?")
  await pressBack()
  expect(control(field).props.value).toBe("1B")

  await pressBack()
  await tap("Discard changes")
  expect(controls(field)).toEqual([])
})

test("Back in a confirmation declines it", async () => {
  await launch()
  await type("Text to print", "Rice")
  await tap("Settings", "Clear all data")
  await pressBack()
  await tap("Print")
  expect(control("Text to print").props.value).toBe("Rice")
})
