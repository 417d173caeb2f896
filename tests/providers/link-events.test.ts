import { phone } from "@/tests/support/phone"
import {
  bluetooth,
  expectText,
  happen,
  launch,
  launchConnected,
  linesOf,
  screen,
  tap,
  type,
  views,
  wait,
  whileAway,
} from "@/tests/support/phone-app"

test("a relaunch connects to the last printer unasked", async () => {
  const printer = await launchConnected()
  printer.connectMs = 3000
  await launch()
  expectText("Connecting")
  await wait(3000)
  expectText("Connected: Counter")
})

test("a printer that does not answer gets one silent try of 8 s", async () => {
  const printer = await launchConnected()
  printer.connectMs = 100_000
  bluetooth.calls.length = 0
  await launch()
  await wait(6800)
  expectText("Connecting")
  await wait(400)
  expectText("Disconnected")
  expect([views("Modal"), screen.queryAllByRole("alert")]).toEqual([[], []])

  await wait(10_000)
  expect(
    bluetooth.calls.filter(({ method }) => method === "connectToDevice"),
  ).toHaveLength(1)
})

test("each return to the app brings the link up to date", async () => {
  const printer = await launchConnected()
  await whileAway(() => printer.setPower(false))
  expectText("Disconnected")
  await whileAway(() => printer.setPower(true))
  expectText("Connected: Counter")
})

test("it never asks for the permission, or to turn Bluetooth on", async () => {
  await launchConnected()
  bluetooth.prompts.length = 0
  bluetooth.setPermitted(false)
  await launch()
  await whileAway(() => {
    bluetooth.setPermitted(true)
    bluetooth.setRadio(false)
  })
  expectText("Disconnected")
  expect(bluetooth.prompts).toEqual([])
  expect(bluetooth.calls.map(({ method }) => method)).not.toContain(
    "requestBluetoothEnabled",
  )
})

test("with auto-connect off it does not try", async () => {
  await launchConnected()
  await tap("Settings", /^Auto-connect/)
  await launch()
  await whileAway(() => {})
  expectText("Disconnected")
  expect(bluetooth.sockets()).toEqual([])
})

test("the screen stays on for a print, and no longer", async () => {
  const printer = await launchConnected()
  printer.stall()
  await type("Text to print", "Hello")
  await tap("Print 1 copy")
  expect(phone.system.awakeTags.size).toBe(1)
  await happen(() => printer.drop())
  await wait()
  expect(phone.system.awakeTags.size).toBe(0)
})

test("a print goes on if the screen cannot be kept on", async () => {
  const printer = await launchConnected()
  phone.faults.add("keepAwake")
  await type("Text to print", "Hello")
  await tap("Print 1 copy")
  expect(linesOf(printer)).toEqual(["Hello"])
})
