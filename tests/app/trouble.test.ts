import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  expectText,
  happen,
  historyRows,
  launch,
  linesOf,
  paperOf,
  tap,
  texts,
  type,
  wait,
} from "@/tests/support/phone-app"
import { storeValue } from "@/tests/support/stored-data"

// What the screens show of trouble. tests/app/sales has the counting behind them.

const LINES = Array.from({ length: 20 }, (_, line) => `Line ${line}`)

async function withBill(settings = {}) {
  storeValue("settings", settings)
  const printer = bluetooth.addPrinter({ name: "Counter", model: "cheap" })
  await launch()
  await tap("Disconnected", /^Counter,/)
  await type("Text to print", LINES.join("\n"))
  printer.tearOff()
  return printer
}

async function until(isDone: () => unknown) {
  for (let waits = 0; !isDone() && waits < 200; waits++) await wait(500)
}

test("40 vouchers go from the clipboard to paper in 4 taps, and each once though the paper ends in the 17th", async () => {
  const codes = Array.from({ length: 40 }, (_, at) => `WF${1000 + 37 * at}`)
  const rows = codes.map((code) => `${code}\t1 day`)
  const printer = await withBill({ feedLines: 1 })
  await type("Text to print", "")
  phone.system.clipboard = ["Code\tValid", ...rows, ""].join("\r\n")
  printer.endPaperAfterRows(16 * 90 + 40)
  await tap("Paste", "Split", /^One slip for each row under/, "Print 40 slips")
  expectText(/^Printing slip \d of 40/)

  await until(() => texts("The printer is out of paper").length)
  expectText(
    /Slips sent: 16 of 40\..*Slip 17 of 40 \(“Code: WF1592”\) is incomplete/s,
  )
  const kept = linesOf(printer).slice(0, 32)
  printer.setPaperOut(false)
  await wait()
  printer.tearOff()
  await tap("Print the remaining 24 slips")
  await until(() => texts("Printed 24 slips").length)
  expect(
    [...kept, ...linesOf(printer)].map((line) => line.replace(/ +/g, " ")),
  ).toEqual(codes.flatMap((code) => [`Code: ${code}`, "Valid: 1 day"]))
  expect(historyRows()).toMatchObject([
    { status: "failed", copiesSent: 16 },
    { status: "sent", copiesSent: 24 },
  ])
})

test("a print and a command can be sent past a fault that the printer does not have", async () => {
  const printer = await withBill()
  printer.statusBits = 0x20
  await happen(() =>
    load("@/app/actions/run-command").runNow({
      name: "Drawer",
      value: "1B 70 00 19 FA",
      printerAddress: null,
    }),
  )
  await wait()
  expectText("The printer is out of paper")
  expect([texts(/^Sent/), paperOf(printer).effects]).toEqual([[], []])
  await tap(/^Send anyway/)
  expectText(/^Sent 5 bytes/)
  expect(paperOf(printer).effects).toHaveLength(1)

  await tap("Print 1 copy", /^Print anyway/)
  await wait(2000)
  expect(linesOf(printer)).toEqual(LINES)
})

test("paper running low is mentioned once for each roll", async () => {
  const printer = await withBill()
  await type("Text to print", "Token")
  const mentions = []
  for (const isLow of [true, true, false, true]) {
    printer.setPaperLow(isLow)
    await tap("Print 1 copy")
    await until(() => texts(/^Printed/).length)
    mentions.push(texts(/^Printed/)[0].endsWith("The paper is running low"))
  }
  expect(mentions).toEqual([true, false, false, true])
})

test("a paused job says why, and a job that waits behind it has its own Cancel", async () => {
  const printer = await withBill({ copies: 2 })
  await tap("Print 2 copies")
  printer.overheat(8000)
  await type("Text to print", "Next")
  await tap("Print 2 copies")
  await wait(2000)
  expectText(/too hot.* Waiting for it to go on\.\sPrints waiting: 1$/)
  expect(controls("Cancel")).toHaveLength(1)

  await tap("Prints waiting: 1", "Cancel: Next, 2 copies")
  await until(() => texts("Printed 2 copies: Line 0").length)
  expect(linesOf(printer)).toEqual([...LINES, ...LINES])
  expect(historyRows()).toMatchObject([{ error: null }, { error: "cancelled" }])
})
