import { load } from "@/tests/support/phone"
import {
  control,
  controls,
  expectText,
  launch,
  launchConnected,
  linesOf,
  paperOf,
  tap,
  type,
  wait,
} from "@/tests/support/phone-app"

test("the 512-dot paper holds 42 characters in a line", async () => {
  const printer = await launchConnected()
  await tap("Settings", /^Paper width/)
  await tap("80 mm (512 dots), Characters in a line: 42", "Print")
  await type("Text to print", "x".repeat(43))
  await tap("Print 1 copy")
  await wait()
  expect(paperOf(printer, 512).lines.filter(Boolean)).toEqual([
    "x".repeat(42),
    "x",
  ])
})

test("any ESC t number from 0 to 255 can be chosen, and reaches the printer", async () => {
  const printer = await launchConnected()
  await tap("Settings", "Advanced", /^Code page number/, /^Another number/)
  for (const wrong of ["256", "-1", "1.5", "0x10"]) {
    await type("Code page number (ESC t)", wrong)
    expectText("Enter a whole number from 0 to 255")
    await tap("Save")
    expect(load("@/store/settings").useSettings.getState().codeTable).toBeNull()
  }
  await type("Code page number (ESC t)", " ২৫৫")
  await tap("Save")

  await launch()
  await tap("Settings", "Advanced", "Code page number (ESC t), 255")
  expect(controls(/^ESC t/)).toEqual(["ESC t 0", "ESC t 255"])
  expect(control("ESC t 255").props.accessibilityState.checked).toBe(true)
  await tap("Close", "Print")
  await type("Text to print", "Tea")
  await tap("Print 1 copy")
  await wait()
  expect(linesOf(printer)).toEqual(["Tea"])
  expect(Buffer.from(printer.printed()).toString("hex")).toContain("1b74ff")
})
