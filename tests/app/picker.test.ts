import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  control,
  controls,
  expectText,
  happen,
  historyRows,
  launch,
  launchConnected,
  linesOf,
  pressBack,
  tap,
  texts,
  type,
  wait,
  whileAway,
} from "@/tests/support/phone-app"

const linking = () => load("react-native").Linking
const devices = () => controls(/, 66:22/).map((row) => row.split(",")[0])
const printerRows = () =>
  phone.database.rows("SELECT name, isLast FROM printers ORDER BY name")

test("a denied permission is explained, and picked up once given", async () => {
  bluetooth.addPrinter({ name: "Counter" })
  bluetooth.answerPermissions("never_ask_again")
  await launch()
  expect(bluetooth.prompts).toEqual([])

  await tap("Disconnected")
  expectText(/needs the Nearby devices permission/)
  linking().openSettings.mockResolvedValue()
  await tap("Open settings")
  expect(linking().openSettings).toHaveBeenCalledTimes(1)

  await whileAway(() => bluetooth.setPermitted(true))
  expect(devices()).toEqual(["Counter"])
  expect(bluetooth.prompts).toHaveLength(1)
})

test("with Bluetooth off it offers the system's prompt", async () => {
  bluetooth.addPrinter({ name: "Counter" })
  bluetooth.setRadio(false)
  bluetooth.answerTurnOn(false)
  await launch()
  await tap("Disconnected", "Turn on Bluetooth")
  expectText("Bluetooth is off.")

  bluetooth.answerTurnOn(true)
  await tap("Turn on Bluetooth")
  expect(devices()).toEqual(["Counter"])
})

test("with nothing paired or near, it says so and links to pairing", async () => {
  await launch()
  await tap("Disconnected", "Scan for new")
  expectText(/No paired devices yet/)
  await wait(12000)
  expectText(/Nothing new was found/)

  linking().sendIntent.mockResolvedValue()
  await tap("Open pairing settings")
  expect(linking().sendIntent).toHaveBeenCalledWith(
    "android.settings.BLUETOOTH_SETTINGS",
  )
  await whileAway(() => bluetooth.addPrinter({ name: "Counter" }))
  expect(devices()).toEqual(["Counter"])
})

test("a scan lists each device once, and stops when it is not wanted", async () => {
  bluetooth.addPrinter({ name: "Counter" })
  bluetooth.addPrinter({ name: "New", isPaired: false })
  const nameless = bluetooth.addPrinter({ name: null, isPaired: false })
  await launch()
  await tap("Disconnected", "Scan for new")
  expect(devices()).toEqual(["Counter", "New", nameless.address])
  await pressBack()
  expect(bluetooth.isDiscovering()).toBe(false)

  await tap("Disconnected", "Scan for new", /^New,/)
  expectText("Connected: New")
})

test("the picked printer becomes the only last one, and is listed first", async () => {
  bluetooth.addPrinter({ name: "Kitchen" })
  const yard = bluetooth.addPrinter({ name: "Yard" })
  await launchConnected()
  expect(printerRows()).toEqual([{ name: "Counter", isLast: 1 }])

  await tap("Connected: Counter", /^Yard,/)
  expect(printerRows()).toEqual([
    { name: "Counter", isLast: 0 },
    { name: "Yard", isLast: 1 },
  ])
  expect(bluetooth.sockets()).toEqual([yard.address])
  await tap("Connected: Yard")
  expect(devices()).toEqual(["Yard", "Counter", "Kitchen"])
})

test("a waiting job outlasts a failed connection, and then prints", async () => {
  const printer = bluetooth.addPrinter({ name: "Counter" })
  printer.setPower(false)
  await launch()
  await type("Text to print", "Hello")
  await tap("Print 1 copy", /^Counter,/)
  expectText(/Could not connect/)
  expect(printerRows()).toEqual([])

  printer.setPower(true)
  await tap(/^Counter,/)
  expectText("Printed 1 copy")
  expect(linesOf(printer)).toEqual(["Hello"])
})

test("leaving the picker drops the job and keeps the draft", async () => {
  const printer = bluetooth.addPrinter({ name: "Counter", connectMs: 3000 })
  await launch()
  await type("Text to print", "Voucher")
  await tap("Print 1 copy", /^Counter,/)
  await pressBack()
  await wait(4000)

  expectText("Connected: Counter")
  expect(control("Text to print").props.value).toBe("Voucher")
  expect([linesOf(printer), historyRows()]).toEqual([[], []])
})

describe("a printer that has switched itself off", () => {
  async function printWhileOff() {
    const printer = await launchConnected()
    await happen(() => printer.setPower(false))
    await type("Text to print", "Next customer")
    await tap("Print 1 copy")
    return printer
  }

  test("prints with no further tap once it is on again", async () => {
    const printer = await printWhileOff()
    await wait(5000)
    expectText(/^Trying to reach Counter/)
    expect(historyRows()).toEqual([])

    printer.setPower(true)
    await wait(3000)
    expect(linesOf(printer)).toEqual(["Next customer"])
    expect(texts("Paired devices")).toEqual([])
  })

  test("is given up after a minute, and the job goes on however it then connects", async () => {
    const printer = await printWhileOff()
    for (let second = 0; second < 62; second++)
      await happen(() => jest.advanceTimersByTime(1000))
    expectText(/^Counter did not answer/)

    await whileAway(() => printer.setPower(true))
    await wait(2000)
    expect(linesOf(printer)).toEqual(["Next customer"])
  })

  test("is left alone once the user picks another, or leaves", async () => {
    const yard = bluetooth.addPrinter({ name: "Yard", connectMs: 2000 })
    const printer = await printWhileOff()
    await pressBack()
    printer.setPower(true)
    await wait(2000)
    expect(bluetooth.sockets()).toEqual([])

    printer.setPower(false)
    await tap("Print 1 copy", /^Yard,/)
    printer.setPower(true)
    await wait(4000)
    expect([linesOf(printer), linesOf(yard)]).toEqual([[], ["Next customer"]])
  })
})

test("Disconnect lasts through a return and a restart, until the user prints", async () => {
  const printer = await launchConnected()
  await tap("Connected: Counter", "Disconnect")
  await whileAway(() => {})
  await launch()
  expect(bluetooth.sockets()).toEqual([])

  await type("Text to print", "Hello")
  await tap("Print 1 copy")
  await wait(2000)
  expect(linesOf(printer)).toEqual(["Hello"])
  await launch()
  expectText("Connected: Counter")
})
