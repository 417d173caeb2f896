import * as fc from "fast-check"

import { load, phone } from "@/tests/support/phone"
import {
  bluetooth,
  controls,
  happen,
  launch,
  linesOf,
  pressBack,
  tap,
  type,
  wait,
} from "@/tests/support/phone-app"
import { storeValue } from "@/tests/support/stored-data"

const fault = fc.record({
  kind: fc.constantFrom(
    "none",
    "none",
    "noPaper",
    "paperEnds",
    "drop",
    "kill",
    "values.write",
    "database.write",
  ),
  rows: fc.nat(250),
})
const anyEntry = fc.nat(5)
const print = fc.record({
  act: fc.constant("print"),
  copies: fc.integer({ min: 1, max: 4 }),
  numberEachCopy: fc.boolean(),
  fault,
})
const step = fc.oneof(
  { weight: 3, arbitrary: print },
  {
    weight: 5,
    arbitrary: fc.record({
      act: fc.constantFrom("printAgain", "printRest"),
      entry: anyEntry,
      isFromSheet: fc.boolean(),
      fault,
    }),
  },
  fc.record({ act: fc.constant("restart") }),
  fc.record({ act: fc.constant("abandonEdit"), setsFirst: fc.boolean() }),
)

const DAYS = fc.sample(
  fc.tuple(print, fc.array(step, { minLength: 14, maxLength: 14 })),
  { seed: 15, numRuns: 6 },
)

/** What each slip says of itself: its sale, its number and which copy it is. */
const SAYS = /^Sale (\d+)(e?) no (\d+) copy (\d+)$/

function createDay(printer) {
  let sales = 0
  /** As the failure sheets of this run of the app were given them. */
  let onSheets = []

  async function restart() {
    onSheets = []
    await launch()
  }

  async function send(start, { kind, rows }) {
    await happen(() => load("@/store/printer").printerQueue.pick(printer))
    await wait()
    if (kind === "noPaper") printer.setPaperOut(true)
    if (kind === "paperEnds") printer.endPaperAfterRows(rows)
    if (kind === "drop") printer.dropAfter(rows % 80)
    if (kind.endsWith(".write")) phone.faults.add(kind)

    let entry
    await happen(() => start().then((ended) => (entry = ended)))
    if (kind === "kill") {
      await wait(rows * 4)
      return restart()
    }
    while (!entry) await wait(250)
    onSheets.unshift(entry)
    phone.faults.clear()
    printer.setPaperOut(false)
  }

  async function repeat({ act, entry, isFromSheet, fault }) {
    const { history } = load("@/store/history")
    await happen(history.open)
    const entries = isFromSheet ? onSheets : history.useList.getState().items
    const chosen = entries[entry % entries.length]
    if (chosen) await send(() => load("@/store/printing")[act](chosen), fault)
  }

  return {
    restart,
    printAgain: repeat,
    printRest: repeat,
    async print({ copies, numberEachCopy, fault }) {
      const sale = `${++sales}${numberEachCopy ? "e" : ""}`
      await happen(() =>
        load("@/store/settings").changeSettings({
          copies,
          numberEachCopy,
          defaultText: `Sale ${sale} no {no} copy {copy}`,
        }),
      )
      const content = { kind: "text", content: "Tea", imagePath: null }
      await send(() => load("@/store/printing").printContent(content), fault)
    },
    async abandonEdit({ setsFirst }) {
      await tap("Edit the default text")
      for (const typed of ["125", "12", "1"])
        await type("Next slip number", typed)
      if (setsFirst) await tap("Set number", "Cancel")
      await pressBack()
      if (controls("Discard changes").length > 0) await tap("Discard changes")
    },
  }
}

test.each(DAYS.map(([first, others], day) => [day, [first, ...others]]))(
  "on day %i of faults, reprints, restarts and abandoned edits, numbers and slips pair off",
  async (_day, steps) => {
    storeValue("settings", { nextSlipNumber: 1258, feedLines: 1 })
    const printer = bluetooth.addPrinter({ name: "Counter", model: "cheap" })
    await launch()
    await tap("Disconnected", /^Counter,/)
    const day = createDay(printer)
    for (const next of steps) await day[next.act](next)
    await wait(3000)

    const pairs = linesOf(printer).flatMap((line) => {
      const [, sale, eachCopy, number, copy] = SAYS.exec(line.trim()) ?? []
      return sale ? `${sale}${eachCopy && `/${copy}`}=${number}` : []
    })
    const distinct = [...new Set(pairs)].sort().map((pair) => pair.split("="))
    const repeated = (side) =>
      distinct.filter((pair) =>
        distinct.some((other) => other !== pair && other[side] === pair[side]),
      )
    expect(distinct.length).toBeGreaterThan(0)
    expect({ slipsWithTwo: repeated(0), numbersOnTwo: repeated(1) }).toEqual({
      slipsWithTwo: [],
      numbersOnTwo: [],
    })
    expect(distinct.filter(([, number]) => Number(number) < 1258)).toEqual([])
  },
)
