import * as fc from "fast-check"

import { load, phone } from "@/tests/support/phone"
import { linesOn, text } from "@/tests/support/printer-rig-slips"
import { openShop } from "@/tests/support/shop"

const step = fc.record({
  act: fc.constantFrom("print", "print", "printAgain", "printRest"),
  entry: fc.nat(5),
  copies: fc.integer({ min: 1, max: 4 }),
  numberEachCopy: fc.boolean(),
  fault: fc.constantFrom(
    "none",
    "none",
    "paperEnds",
    "kill",
    "values.write",
    "database.write",
  ),
  rows: fc.nat(250),
})

const DAYS = fc.sample(
  fc.tuple(fc.array(step, { minLength: 12, maxLength: 12 })),
  { seed: 15, numRuns: 4 },
)

/** What each slip says of itself: its sale, its number and which copy it is. */
const SAYS = /^Sale (\d+)(e?) no (\d+) copy (\d+)$/

test.each(DAYS)(
  "on random day %# of failing storage, no slip has two numbers and no number two slips",
  async (steps) => {
    const shop = await openShop({
      settings: { nextSlipNumber: 1258, feedLines: 1 },
    })
    const { printer } = shop
    /** As this run of the app has seen them, stored or not. */
    let seen = []

    for (const [
      index,
      { act, entry, copies, numberEachCopy, fault, rows },
    ] of steps.entries()) {
      const entries = [...seen, ...(await shop.entries())]
      const chosen =
        act === "print" ? undefined : entries[entry % entries.length]
      const defaultText = `Sale ${index}${numberEachCopy ? "e" : ""} no {no} copy {copy}`
      await shop.change({ copies, numberEachCopy, defaultText })
      await shop.connect()
      if (fault === "paperEnds") printer.endPaperAfterRows(rows)
      if (fault.endsWith(".write")) phone.faults.add(fault)

      const printing = load("@/store/printing")
      const job = chosen
        ? printing[act](chosen)
        : printing.printContent(text("Tea"))
      if (fault === "kill") {
        await shop.wait(rows * 4)
        await shop.restart()
        seen = []
      } else {
        seen.unshift(await shop.run(job))
      }
      phone.faults.clear()
      printer.setPaperOut(false)
      await shop.wait(3000)
    }

    const pairs = linesOn(printer).flatMap((line) => {
      const [, sale, eachCopy, number, copy] = SAYS.exec(line.trim()) ?? []
      return sale ? `${sale}${eachCopy && `/${copy}`}=${number}` : []
    })
    const distinct = [...new Set(pairs)].map((pair) => pair.split("="))
    const countOf = (side: number) =>
      new Set(distinct.map((pair) => pair[side])).size
    expect(distinct.length).toBeGreaterThan(0)
    expect([countOf(0), countOf(1)]).toEqual([distinct.length, distinct.length])
    expect(distinct.filter(([, number]) => Number(number) < 1258)).toEqual([])
  },
)
