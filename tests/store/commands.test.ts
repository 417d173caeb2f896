import { toHex } from "@/lib/commands/parse"
import { layPaper } from "@/lib/emulator/paper"
import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"
import { killApp, load, phone } from "@/tests/support/phone"
import { installFormat } from "@/tests/support/released-data"

let bluetooth

const store = () => load("@/store/commands")
const commands = () => store().useCommands.getState().commands
const names = () => commands().map(({ name }) => name)
const named = (wanted) => commands().find(({ name }) => name === wanted)

beforeEach(() => {
  bluetooth = installFakeBluetooth()
  bluetooth.setPermitted(true)
})

async function relaunch() {
  killApp()
  bluetooth.restartApp()
  await load("@/store/settings").restoreSettings()
  await store().restoreCommands()
}

async function finish(work) {
  let isSettled = false
  work.finally(() => (isSettled = true))
  while (!isSettled) {
    await new Promise(setImmediate)
    await jest.advanceTimersByTimeAsync(50)
  }
  return work
}

/** Connects, prints "Tea", and gives what came out. */
async function printOn(printer) {
  const { name, address } = printer
  await finish(load("@/store/printer").printerQueue.pick({ name, address }))
  printer.tearOff()
  const content = { kind: "text", content: "Tea", imagePath: null }
  const entry = await finish(load("@/store/printing").printContent(content))
  expect(entry.status).toBe("sent")
  return printer.printed()
}

const linesOn = async (printer) =>
  layPaper(await printOn(printer), { widthDots: 384 }).lines.filter(Boolean)

/** A command that prints its own name. */
const add = (name, fields?) =>
  store().saveCommand({
    name,
    value: toHex(Buffer.from(`${name}\n`)),
    pinned: false,
    attachment: "beforeCopy",
    printerAddress: null,
    ...fields,
  })

test("two printers each get only their own commands, after a restart too", async () => {
  const counter = bluetooth.addPrinter({ name: "Counter" })
  const yard = bluetooth.addPrinter({ name: "Yard" })
  await add("Near", { printerAddress: counter.address })
  await add("Both")
  await add("Far", { printerAddress: yard.address, attachment: "afterJob" })

  for (let launch = 0; launch < 2; launch++) {
    expect(await linesOn(counter)).toEqual(["Near", "Both", "Tea"])
    expect(await linesOn(yard)).toEqual(["Both", "Tea", "Far"])
    await relaunch()
  }
})

test.each([
  [1, "Darker, Open cash drawer", /1B 37 07 A0 02 .*54 65 61 0A/],
  [
    2,
    "Heat, Double strike off, Sign here, Open cash drawer, Feed, Reset",
    /1B 37 07 A0 02 1B 47 00 .*54 65 61 0A .*53 69 67 6E 3A 0A .*1B 70 00 19 FA/,
  ],
])(
  "the commands of format %i go to every printer, in their old order",
  async (format, order, sent) => {
    const printers = installFormat(format).devices.map((device) =>
      bluetooth.addPrinter(device),
    )
    await relaunch()
    await add("New", { attachment: "none" })
    expect(names().join(", ")).toBe(`${order}, New`)
    expect(printers).toHaveLength(2)
    for (const printer of printers)
      expect(toHex(await printOn(printer))).toMatch(sent)
  },
)

describe("the order", () => {
  beforeEach(async () => {
    for (const name of ["One", "Two", "Three"]) await add(name)
  })

  test("is that of the moves, after a restart too", async () => {
    await store().moveCommand(named("Three"), named("One"))
    await store().moveCommand(named("One"), named("Two"))
    await relaunch()
    expect(await linesOn(bluetooth.addPrinter({ name: "Counter" }))).toEqual([
      "Three",
      "Two",
      "One",
      "Tea",
    ])
  })

  test("outlasts an edit and an undone delete, but a new place is joined last", async () => {
    const [one, two] = commands()
    await store().saveCommand({ ...one, name: "First" }, one)
    await store().deleteCommand(two)
    await store().saveCommand(two, two)
    expect(names()).toEqual(["First", "Two", "Three"])
    await store().saveCommand({ ...one, attachment: "afterJob" }, one)
    expect(names()).toEqual(["Two", "Three", "One"])
  })

  test("stays when a move cannot be stored", async () => {
    phone.faults.add("database.write")
    await expect(
      store().moveCommand(named("Two"), named("One")),
    ).rejects.toMatchObject({ code: "storage" })
    expect(names()).toEqual(["One", "Two", "Three"])
  })
})

test("a command that is neither attached nor pinned belongs to no printer", async () => {
  await add("Loose", {
    attachment: "none",
    printerAddress: "66:22:B3:00:00:01",
  })
  expect(named("Loose").printerAddress).toBeNull()
})
