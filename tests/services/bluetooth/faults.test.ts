import { connectedRig, createRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  linesOn,
  photo,
  text,
} from "@/tests/support/printer-rig-slips"

const ANSWERING = ["cheap", "tired", "good", "chatty", "basic", "eager"]
const QUERIES = [0x10, 4, 2, 0x10, 4, 4]

/** Ten lines and four of feed. */
const COPY_ROWS = 14 * 30

const copies = (count: number) => Array(count).fill(billLines(10)).flat()

/** Changes the roll, and throws away whatever then comes out by itself. */
async function changeRoll(rig) {
  rig.printer.setPaperOut(false)
  await rig.wait(4000)
  rig.printer.tearOff()
}

describe.each(ANSWERING)("on %s", (model) => {
  const rigWith = (settings = {}) =>
    connectedRig({ printer: { model }, settings })

  describe.each(["keeps", "drops"])("that %s its buffer", (atRollChange) => {
    test.each([
      ["the only copy", 1, 0, false],
      ["copy 3 of 5", 5, 2, false],
      ["copy 1, before the tear-off prompt", 3, 0, true],
    ])("paper ends in %s", async (_where, count, whole, waits) => {
      const rig = await rigWith({ waitBetweenCopies: waits })
      rig.printer.atRollChange = atRollChange
      rig.printer.endPaperAfterRows(whole * COPY_ROWS + 100)
      const entry = await rig.print(bill(10), { copies: count })
      expect(entry).toMatchObject({ error: "paperOut", copiesSent: whole })
      expect(entry.nextCopy).not.toBeNull()
      expect(rig.clock.now() - rig.printer.lastDotMs()).toBeLessThan(1500)
      expect(rig.app.screen.progresses.some(({ isPaused }) => isPaused)).toBe(
        false,
      )

      await changeRoll(rig)
      rig.disk.settings.waitBetweenCopies = false
      expect(await rig.printRest(entry)).toMatchObject({ status: "sent" })
      expect(linesOn(rig.printer)).toEqual(copies(count - whole))
    })

    test.each([false, true])(
      "paper ends in a picture, and NEXT prints as text (restart: %s)",
      async (restarts) => {
        const rig = await rigWith()
        rig.printer.atRollChange = atRollChange
        rig.printer.endPaperAfterRows(101)
        expect(await rig.print(photo(400))).toMatchObject({ error: "paperOut" })
        if (restarts) {
          rig.restart()
          await rig.connect()
        }
        expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
        rig.printer.setPaperOut(false)
        expect(await rig.print(text("NEXT"))).toMatchObject({ status: "sent" })
        expect([linesOn(rig.printer), rig.printer.lostBytes()]).toEqual([
          ["NEXT"],
          0,
        ])
      },
    )
  })

  test.each([
    ["misses a status reply", (printer) => printer.missReplies(1, "status")],
    ["misses a whole query", (printer) => printer.missReplies(2, "status")],
    [
      "answers after 1.1 s",
      (printer) => printer.delayReplies(2, 1100, "status"),
    ],
  ])("it %s, then runs out of paper", async (_how, act) => {
    const rig = await rigWith()
    act(rig.printer)
    rig.printer.endPaperAfterRows(100)
    expect(await rig.print(bill(10))).toMatchObject({ error: "paperOut" })
    expect(await rig.print(bill(10))).toMatchObject({ error: "paperOut" })
  })

  test.each([0, 1, 2])(
    "out of range at write %i of a short slip is a failed entry",
    async (write) => {
      const rig = await rigWith()
      if (write === 0) rig.printer.vanish()
      else rig.atWrite(write, rig.printer.vanish)
      const tappedAt = rig.clock.now()
      expect(await rig.print(bill(3))).toMatchObject({
        error: "stalled",
        copiesSent: 0,
      })
      expect(rig.clock.now() - tappedAt).toBeLessThan(5500)
      expect(rig.chip()).toBe("disconnected")
    },
  )

  test("0x16 in reply to every query is no fault", async () => {
    const rig = createRig({ printer: { model } })
    rig.printer.statusBits = 0x04
    await rig.connect()
    expect(await rig.print(bill(10), { copies: 2 })).toMatchObject({
      status: "sent",
    })
    rig.printer.setPaperOut(true)
    expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
  })

  test("a cover opened within copy 2 ends the job with one copy", async () => {
    const rig = await rigWith()
    rig.printer.onPiece = () =>
      rig.printer.setCoverOpen(linesOn(rig.printer).length > 12)
    const entry = await rig.print(bill(10), { copies: 3 })
    expect(entry).toMatchObject({ error: "coverOpen", copiesSent: 1 })
    expect(rig.clock.now() - rig.printer.lastDotMs()).toBeLessThan(1500)
  })

  test("paper that ends in a copy's feed spoils none", async () => {
    const rig = await rigWith()
    await rig.print(bill(2))
    rig.printer.endPaperAfterRows(COPY_ROWS - 30)
    expect(await rig.print(bill(10), { copies: 3 })).toMatchObject({
      error: "paperOut",
      nextCopy: null,
      copiesSent: 1,
    })
  })

  test("paper running low is noted, and stops nothing", async () => {
    const rig = await rigWith()
    rig.printer.setPaperLow(true)
    expect(await rig.print(bill(10))).toMatchObject({ status: "sent" })
    expect(rig.app.screen.isPaperLow).toBe(true)
  })
})

test("an XON each second for an idle hour leaves it connected", async () => {
  const rig = await connectedRig({ printer: { model: "chatty" } })
  await rig.wait(3600000)
  expect(rig.chip()).toBe("Printer 1")
  await rig.print(text("Still"))
  expect(linesOn(rig.printer)).toEqual(["Still"])
})

test("paper out is an error before anything is sent", async () => {
  const rig = createRig()
  rig.printer.setPaperOut(true)
  await rig.connect()
  rig.printer.tearOff()
  expect(await rig.print(text("A"))).toMatchObject({
    error: "paperOut",
    nextCopy: null,
  })
  expect([...rig.printer.received()]).toEqual(QUERIES)

  rig.printer.setPaperOut(false)
  await rig.print(text("B"))
  expect(linesOn(rig.printer)).toEqual(["B"])
})

test("a printer that never answers prints with no added wait", async () => {
  const rig = await connectedRig({ printer: { model: "silent" } })
  await rig.wait(10)
  rig.restart()
  await rig.run(rig.pick())
  const tappedAt = rig.clock.now()
  await rig.print(text("A"))
  // Only the writes to storage take any time.
  expect(rig.printer.writes.at(-1).ms - tappedAt).toBeLessThan(20)
  expect(linesOn(rig.printer)).toEqual(["A"])
})

test("an answer that came too late for the first query still counts", async () => {
  const rig = createRig({ printer: { model: "basic" } })
  rig.printer.delayReplies(2, 1100)
  await rig.connect()
  await rig.wait(2000)
  rig.printer.setPaperOut(true)
  expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
  expect(linesOn(rig.printer)).toEqual([])
})

test("a printer that has stopped answering for good fails once, and then prints", async () => {
  const rig = await connectedRig()
  await rig.print(text("A"))
  rig.printer.answers = false
  expect(await rig.print(text("B"))).toMatchObject({ error: "stalled" })
  await rig.connect()
  expect(await rig.print(text("C"))).toMatchObject({ status: "sent" })
  expect(linesOn(rig.printer)).toEqual(["A", "C"])
})

describe("a fault that the printer reports and does not have", () => {
  async function refused(model) {
    const rig = await connectedRig({ printer: { model } })
    rig.printer.statusBits = 0x20
    const entry = await rig.print(text("A"))
    expect(entry.error).toBe("paperOut")
    await rig.reprint(entry, { despiteFault: "paperOut" })
    expect(linesOn(rig.printer)).toEqual(["A"])
    return rig
  }

  test("is overlooked from then on where marks prove it false, until it clears", async () => {
    const rig = await refused("cheap")
    expect(await rig.print(text("B"))).toMatchObject({ status: "sent" })
    rig.printer.statusBits = 0
    await rig.print(text("C"))
    rig.printer.setPaperOut(true)
    expect(await rig.print(text("D"))).toMatchObject({
      error: "paperOut",
      nextCopy: null,
    })
  })

  test("is asked about each time where nothing proves it", async () => {
    const rig = await refused("basic")
    expect(await rig.print(text("B"))).toMatchObject({ error: "paperOut" })
  })

  test("is never Printed where marks show that it is real", async () => {
    const rig = await connectedRig()
    await rig.print(text("A"))
    rig.printer.setPaperOut(true)
    const entry = await rig.print(text("B"))
    expect(
      await rig.reprint(entry, { despiteFault: "paperOut" }),
    ).toMatchObject({
      error: "paperOut",
      copiesSent: 0,
    })
  })
})

test.each([0, 4000])(
  "a one-line copy that the printer kept is counted when it comes out (%i ms before the rest)",
  async (ms) => {
    const rig = await connectedRig()
    rig.printer.endPaperAfterRows(5 * 30)
    const entry = await rig.print(text("Token"), { copies: 3 })
    expect(entry).toMatchObject({ copiesSent: 1, nextCopy: "unsure" })
    rig.printer.setPaperOut(false)
    await rig.wait(ms)
    await rig.printRest(entry)
    expect(linesOn(rig.printer)).toEqual(["Token", "Token", "Token"])
    expect(rig.entries()[0]).toMatchObject({ copiesSent: 2, nextCopy: null })
  },
)
