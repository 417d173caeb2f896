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
  pressBack,
  tap,
  texts,
  type,
  wait,
  whileAway,
} from "@/tests/support/phone-app"
import { pastEntry, storedValue, storeValue } from "@/tests/support/stored-data"

const LINES = Array.from({ length: 20 }, (_, line) => `Line ${line}`)
const COPY_ROWS = 24 * 30

async function withBill(settings = {}) {
  storeValue("settings", settings)
  const printer = bluetooth.addPrinter({ name: "Counter", model: "cheap" })
  await launch()
  await tap("Disconnected", /^Counter,/)
  await type("Text to print", LINES.join("\n"))
  printer.tearOff()
  return printer
}

const attachDrawer = () =>
  phone.database.rows(
    "INSERT INTO commands VALUES ('1', 'Drawer', '1B 70 00 19 FA', 0, 'afterJob', '2025')",
  )

test("paper out names the slip and the copy to throw away", async () => {
  const printer = await withBill({ copies: 3 })
  printer.endPaperAfterRows(COPY_ROWS + 100)
  await tap("Print 3 copies")
  await wait(3000)
  expectText("The printer is out of paper")
  expectText(
    "Line 0\nCopies sent: 1 of 3. Copy 2 is incomplete: throw away every piece of it.",
  )
  expect(controls(/^(Print|Reprint|Copy)/)).toEqual([
    "Print the remaining 2 copies",
    "Reprint, 3 copies",
  ])
})

test("with every copy whole, the sheet says nothing of a partial one", async () => {
  const printer = await withBill({ copies: 3 })
  printer.endPaperAfterRows(COPY_ROWS - 30)
  await tap("Print 3 copies")
  await wait(3000)
  expectText("Line 0\nCopies sent: 1 of 3.")
})

test.each([
  [3, "Copy 1 is whole, Print the remaining 2 copies", ["failed", "sent"]],
  [1, "Copy 1 is whole", ["sent"]],
])(
  "of %i copies, one whose mark was lost with the link is counted at a tap",
  async (copies, option, statuses) => {
    const printer = await withBill({ copies })
    printer.onPiece = () => {
      if (linesOf(printer).length < LINES.length) return
      printer.onPiece = undefined
      printer.drop()
    }
    await tap(/^Print \d cop/)
    await wait(2000)
    expectText(/Check copy 1, and throw it away unless it is whole\.$/)
    await whileAway(() => {})
    await tap(option)
    await wait(7000)
    expect(linesOf(printer)).toEqual(Array(copies).fill(LINES).flat())
    expect(historyRows().map(({ status }) => status)).toEqual(statuses)
    expect(historyRows()[0]).toMatchObject({
      copiesSent: 1,
      restTaken: +(copies > 1),
    })
  },
)

test("a recovered sale opens the drawer once, also after a restart", async () => {
  const printer = await withBill()
  attachDrawer()
  await happen(() => load("@/store/commands").restoreCommands())
  printer.endPaperAfterRows(100)
  await tap("Print 1 copy")
  printer.setPaperOut(false)
  await tap(/^Reprint/)
  await wait(5000)
  expect(paperOf(printer).effects).toHaveLength(1)

  await launch()
  await tap("History", /Failed, The printer is out of paper$/, /^Reprint/)
  await wait(2000)
  expect(historyRows()).toHaveLength(3)
  expect(paperOf(printer).effects).toHaveLength(1)
})

test("Print anyway gets past a fault that the printer does not have", async () => {
  const printer = await withBill()
  printer.statusBits = 0x20
  await tap("Print 1 copy", /^Print anyway/)
  await wait(2000)
  await launch()
  await tap("Print 1 copy")
  await wait(2000)
  expect(linesOf(printer)).toEqual([...LINES, ...LINES])
})

test("Run now on a printer that reports a fault says so, and can send anyway", async () => {
  const printer = await withBill()
  printer.statusBits = 0x20
  await happen(() => load("@/app/actions/run-command").runNow("1B 70 00 19 FA"))
  await wait()
  expectText("The printer is out of paper")
  expect([texts(/^Sent/), paperOf(printer).effects]).toEqual([[], []])
  await tap(/^Send anyway/)
  expectText(/^Sent 5 bytes/)
  expect(paperOf(printer).effects).toHaveLength(1)
})

test("paper running low is mentioned once for each roll", async () => {
  const printer = await withBill()
  await type("Text to print", "Token")
  const mentions = []
  for (const isLow of [true, true, false, true]) {
    printer.setPaperLow(isLow)
    await tap("Print 1 copy")
    mentions.push(texts(/^Printed/)[0].endsWith("The paper is running low"))
  }
  expect(mentions).toEqual([true, false, false, true])
})

test("a waiting job shows as waiting, and when both fail each is named", async () => {
  const printer = await withBill({ copies: 5 })
  await happen(() =>
    load("@/store/history").saveEntry(pastEntry("Old bill", 0)),
  )
  await tap("Print 5 copies", "History", /^Old bill,/, /^Reprint/)
  expectText(/Prints waiting: 1$/)
  expect(controls(/^Old bill,.*Waiting$/)).toHaveLength(1)

  printer.setPaperOut(true)
  await wait(2000)
  expectText(/^Line 0\sCopies sent/)
  await pressBack()
  await wait()
  expectText("The printer is out of paper")
  expect(controls(/^Reprint/)).toEqual(["Reprint, 1 copy"])
})

describe("History writes fail during a job of 3 copies", () => {
  async function printed(...faults) {
    const printer = await withBill({ copies: 3 })
    await tap("Print 3 copies")
    await wait(1500)
    for (const fault of faults) phone.faults.add(fault)
    await wait(5000)
    expect(linesOf(printer)).toHaveLength(60)
    expect(historyRows()).toMatchObject([{ copiesSent: 1 }])
  }

  async function expectNoRest() {
    await tap("History", /3 copies, Sent$/)
    expect(controls(/^(Print|Reprint|Copy \d)/)).toEqual(["Reprint, 3 copies"])
  }

  test("the rest is not offered after a restart with History still failing", async () => {
    await printed("database.write")
    await launch()
    await expectNoRest()
  })

  test("the rest is not offered, and History is put right once it takes writes again", async () => {
    await printed("database.write", "values.write")
    await expectNoRest()
    phone.faults.clear()
    await whileAway(() => {})
    expect(historyRows()).toMatchObject([{ status: "sent", copiesSent: 3 }])
    expect(storedValue("unsavedOutcomes")).toEqual({})
  })
})
