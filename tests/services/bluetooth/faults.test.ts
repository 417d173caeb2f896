import { connectedRig, createRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  drawerOpenings,
  linesOn,
  photo,
  text,
} from "@/tests/support/printer-rig-slips"

const ANSWERING = [
  "cheap",
  "tired",
  "good",
  "chatty",
  "basic",
  "eager",
  "ahead",
]

/** Ten lines and four of feed. */
const COPY_ROWS = 14 * 30

const copies = (count: number) => Array(count).fill(billLines(10)).flat()

describe.each(ANSWERING)("on %s", (model) => {
  const rigWith = (traits = {}) =>
    connectedRig({ printer: { model, ...traits } })

  describe.each(["keeps", "drops"])("that %s its buffer", (atRollChange) => {
    test.each([
      ["the only copy", 1, 0],
      ["copy 3 of 5", 5, 2],
      ["copy 1, before the tear-off prompt", 3, 0],
    ])("paper ends in %s", async (_where, count, printed) => {
      const rig = await rigWith({ atRollChange })
      const betweenSlips = jest.fn(async () => true)
      rig.printer.endPaperAfterRows(printed * COPY_ROWS + 100)
      const attempt = await rig.print(
        bill(10),
        { copies: count },
        { watcher: { betweenSlips } },
      )
      expect(attempt).toMatchObject({ error: "paperOut", printed })
      expect(attempt.next).not.toBeNull()
      expect(rig.clock.now() - rig.printer.lastDotMs()).toBeLessThan(1500)
      expect(betweenSlips).toHaveBeenCalledTimes(printed)

      rig.printer.setPaperOut(false)
      await rig.wait(4000)
      rig.printer.tearOff()
      await rig.print(bill(10), { copies: count - printed })
      expect(linesOn(rig.printer)).toEqual(copies(count - printed))
    })

    test.each([false, true])(
      "paper ends in a picture, and NEXT prints as text (restart: %s)",
      async (restarts) => {
        const rig = await rigWith({ atRollChange })
        rig.printer.endPaperAfterRows(101)
        expect(await rig.print(photo(400))).toMatchObject({
          error: "paperOut",
          next: "spoiled",
        })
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

  test.each([1, 10, 40])(
    "paper that ends in the last of %i lines counts no copy",
    async (lines) => {
      for (const isFirstJob of [true, false]) {
        const rig = await rigWith()
        if (!isFirstJob) await rig.print(bill(12))
        rig.printer.endPaperAfterRows(lines * 30 - 1)
        expect(await rig.print(bill(lines), { copies: 2 })).toMatchObject({
          error: "paperOut",
          printed: 0,
        })
      }
    },
  )

  test.each([
    ["misses a status reply", (printer) => printer.missReplies(1, "status")],
    ["misses a whole query", (printer) => printer.missReplies(3, "status")],
    [
      "answers after 1.1 s",
      (printer) => printer.delayReplies(3, 1100, "status"),
    ],
  ])("it %s, then runs out of paper", async (_how, act) => {
    const rig = await rigWith()
    act(rig.printer)
    rig.printer.endPaperAfterRows(100)
    expect(await rig.print(bill(10))).toMatchObject({ error: "paperOut" })
    expect(await rig.print(bill(10))).toMatchObject({ error: "paperOut" })
  })

  test.each([0, 1, 2])(
    "out of range at write %i of a short slip fails the job",
    async (write) => {
      const rig = await rigWith()
      if (write === 0) rig.printer.vanish()
      else rig.atWrite(write, rig.printer.vanish)
      const tappedAt = rig.clock.now()
      expect(await rig.print(bill(3))).toMatchObject({
        error: "stalled",
        printed: 0,
        pauses: ["stalled", null],
      })
      expect(rig.clock.now() - tappedAt).toBeLessThan(33000)
      expect(rig.chip()).toBe("disconnected")
    },
  )

  test("0x16 in reply to every query is no fault", async () => {
    const rig = await rigWith({ statusBits: 0x04 })
    expect(await rig.print(bill(10), { copies: 2 })).toMatchObject({
      status: "sent",
    })
    rig.printer.setPaperOut(true)
    expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
  })

  test("a cover opened within copy 2 ends the job with one copy", async () => {
    const rig = await rigWith()
    rig.atRow(COPY_ROWS + 60, () => rig.printer.setCoverOpen(true))
    expect(await rig.print(bill(10), { copies: 3 })).toMatchObject({
      error: "coverOpen",
      printed: 1,
      next: "unsure",
    })
    expect(rig.clock.now() - rig.printer.lastDotMs()).toBeLessThan(1500)
  })

  test.each([false, true])(
    "low paper is noted, and stops nothing (also reported as a stop: %s)",
    async (stopsForLowPaper) => {
      const rig = await rigWith({ stopsForLowPaper })
      rig.atRow(60, () => rig.printer.setPaperLow(true))
      for (let job = 0; job < 2; job++)
        expect(await rig.print(bill(10))).toMatchObject({
          status: "sent",
          pauses: [],
        })
      expect(rig.app.screen.isPaperLow).toBe(true)
    },
  )
})

describe.each(["cheap", "tired", "good", "basic"])(
  "paper that ends in the last line of feed, on %s,",
  (model) => {
    async function print(settings, attachesDrawer = false) {
      const rig = await connectedRig({ printer: { model } })
      if (attachesDrawer) rig.attachDrawer()
      rig.printer.endPaperAfterRows(8 * 30)
      return { rig, attempt: await rig.print(bill(5), settings) }
    }

    test("leaves the slip whole and the job done", async () =>
      expect((await print({})).attempt).toMatchObject({
        status: "sent",
        printed: 1,
      }))

    test("starts no other slip", async () =>
      expect((await print({ copies: 3 })).attempt).toMatchObject({
        error: "paperOut",
        printed: 1,
        next: null,
      }))

    test("keeps the after-job commands back", async () => {
      const { rig, attempt } = await print({}, true)
      expect(attempt).toMatchObject({ error: "paperOut", printed: 1 })
      rig.printer.setPaperOut(false)
      await rig.wait(2000)
      expect(drawerOpenings(rig.printer)).toBe(0)
    })
  },
)

test("paper out is an error before anything but queries is sent", async () => {
  const rig = await connectedRig()
  rig.printer.setPaperOut(true)
  expect(await rig.print(text("A"))).toMatchObject({
    error: "paperOut",
    next: null,
  })
  expect(Buffer.from(rig.printer.received()).toString("hex")).toMatch(
    /^(10040[234])+$/,
  )

  rig.printer.setPaperOut(false)
  await rig.print(text("B"))
  expect(linesOn(rig.printer)).toEqual(["B"])
})

test("a printer that never answers prints with no added wait", async () => {
  const rig = await connectedRig({ printer: { model: "silent" } })
  for (const word of ["A", "B"]) {
    const tappedAt = rig.clock.now()
    await rig.print(text(word))
    // Only the writes to storage take any time.
    expect(rig.printer.writes.at(-1).ms - tappedAt).toBeLessThan(20)
  }
  expect(linesOn(rig.printer)).toEqual(["A", "B"])
})

test("a first answer that is 1.1 s late still stops the count", async () => {
  const rig = createRig({ printer: { model: "basic" } })
  rig.printer.delayReplies(Infinity, 1100)
  rig.printer.setPaperOut(true)
  await rig.connect()
  expect(await rig.print(text("A"))).toMatchObject({
    error: "paperOut",
    printed: 0,
  })
})

test("a printer that has stopped answering for good prints, and is in doubt only once", async () => {
  const rig = await connectedRig()
  await rig.print(text("A"))
  rig.printer.answers = false
  expect(await rig.print(text("B"))).toMatchObject({
    error: "stalled",
    next: "unsure",
  })
  await rig.connect()
  expect(await rig.print(text("C"))).toMatchObject({ status: "sent" })
  expect(linesOn(rig.printer)).toEqual(["A", "B", "C"])
})

test("marks that say paper out count no slip", async () => {
  const rig = await connectedRig({
    printer: { model: "eager", differences: { answersStatus: "never" } },
  })
  rig.printer.setPaperOut(true)
  expect(await rig.print(bill(3))).toMatchObject({
    status: "failed",
    printed: 0,
  })
})

describe("a fault that the printer reports and does not have", () => {
  const anyway = (rig, word) =>
    rig.print(text(word), {}, { despiteFault: "paperOut" })

  async function refused(model) {
    const rig = await connectedRig({ printer: { model } })
    await rig.print(bill(5))
    rig.printer.tearOff()
    rig.printer.statusBits = 0x20
    expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
    expect(await anyway(rig, "A")).toMatchObject({ status: "sent" })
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
      next: null,
    })
  })

  test("is asked about each time where nothing proves it", async () => {
    const rig = await refused("basic")
    expect(await rig.print(text("B"))).toMatchObject({ error: "paperOut" })
  })

  test("is never Printed where marks show that it is real", async () => {
    const rig = await connectedRig()
    rig.printer.setPaperOut(true)
    expect(await anyway(rig, "B")).toMatchObject({
      error: "paperOut",
      printed: 0,
    })
    expect(rig.clock.now()).toBeLessThan(6000)
  })
})
