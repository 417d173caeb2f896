import { toHex } from "@/lib/commands/parse"
import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  expectText,
  happen,
  launch,
  linesOf,
  tap,
  type,
  wait,
} from "@/tests/support/phone-app"
import { installFormat } from "@/tests/support/released-data"

const store = () => load("@/store/commands")
const names = () =>
  store()
    .useCommands.getState()
    .commands.map(({ name }) => name)

async function connect(printer) {
  await tap(/^(Disconnected|Connected: )/, new RegExp(`^${printer.name},`))
  await wait(2000)
  printer.tearOff()
}

async function printText(text) {
  await type("Text to print", text)
  await tap(/^Print \d/)
  await wait(4000)
}

/** A command that prints its own name. */
const save = (name, fields) =>
  happen(() =>
    store().saveCommand({
      name,
      value: toHex(Buffer.from(`${name}\n`)),
      pinned: true,
      attachment: "beforeCopy",
      printerAddress: null,
      ...fields,
    }),
  )

test("two printers each get only their own commands, after a restart too", async () => {
  const counter = bluetooth.addPrinter({ name: "Counter" })
  const yard = bluetooth.addPrinter({ name: "Yard" })
  await launch()
  await save("Near", { printerAddress: counter.address })
  await save("Both", { pinned: false })
  await save("Far", { printerAddress: yard.address, attachment: "afterJob" })

  await connect(counter)
  await printText("Tea")
  expect(linesOf(counter)).toEqual(["Near", "Both", "Tea"])
  expect(controls(/^Run now: /)).toEqual(["Run now: Near"])
  await connect(yard)

  await launch()
  await wait(2000)
  await printText("Rice")
  expect(linesOf(yard)).toEqual(["Both", "Rice", "Far"])
  expect(controls(/^Run now: /)).toEqual(["Run now: Far"])
  expect(linesOf(counter)).toEqual(["Near", "Both", "Tea"])
})

test.each([
  [1, ["Darker", "Open cash drawer"], /1B 37 07 A0 02 .*54 65 61 0A/],
  [
    2,
    [
      "Heat",
      "Double strike off",
      "Sign here",
      "Open cash drawer",
      "Feed",
      "Reset",
    ],
    /1B 37 07 A0 02 1B 47 00 .*54 65 61 0A .*53 69 67 6E 3A 0A .*1B 70 00 19 FA/,
  ],
])(
  "the commands of format %i go to every printer, in their old order",
  async (format, order, sent) => {
    const printers = installFormat(format).devices.map((device) =>
      bluetooth.addPrinter(device),
    )
    await launch()
    expect(names()).toEqual(order)
    await tap("Text")
    for (const printer of printers) {
      await connect(printer)
      await printText("Tea")
      await wait(8000)
      expect(toHex(printer.printed())).toMatch(sent)
    }
  },
)

test("a moved command stays moved, and a move that cannot be stored changes nothing", async () => {
  await launch()
  for (const name of ["One", "Two", "Three"])
    await save(name, { pinned: false })
  await tap("Settings", /^Commands/, "Move up: Three", "Move down: One")
  expect(names()).toEqual(["Three", "One", "Two"])

  phone.faults.add("database.write")
  await tap("Move up: Two")
  expectText(/storage/i)
  phone.faults.clear()
  await launch()
  expect(names()).toEqual(["Three", "One", "Two"])
})
