import { sleep } from "@/lib/clock"
import { layPaper } from "@/lib/emulator/paper"
import { floorMs, modelAt } from "@/scripts/model-printers"
import { createRecordingPrinter } from "@/scripts/recording-printer"
import { createSimulatedClock } from "@/scripts/simulated-clock"

const MARK = [0x1d, 0x72, 1]
const QUERIES = [0x10, 4, 2, 0x10, 4, 4]

/** Lines of 32 bytes, which take the cheap printer 75 ms each. */
const lines = (count: number) => [
  ...Buffer.from(`${"x".repeat(31)}\n`.repeat(count)),
]

const band = (rowBytes: number, rows: number) => [
  ...[0x1d, 0x76, 0x30, 0, rowBytes, 0, rows, 0],
  ...Array(rowBytes * rows).fill(0xff),
]

function setUp(name = "cheap", differences = {}) {
  const clock = createSimulatedClock()
  const printer = createRecordingPrinter(
    { ...modelAt(name), ...differences },
    clock,
  )
  const replies: [number, number][] = []
  const open = () =>
    printer.open((bytes) =>
      bytes.forEach((byte) => replies.push([Math.round(clock.now()), byte])),
    )
  open()
  return {
    clock,
    printer,
    replies,
    open,
    heard: () => replies.map(([, byte]) => byte),
    paper: () => layPaper(printer.printed(), { widthDots: 384 }),
    wait: (ms: number) => clock.run(sleep(clock, ms)),
    write: (...bytes) =>
      clock.run(printer.write(Uint8Array.from(bytes.flat()))),
  }
}

test.each([
  ["a line", "cheap", lines(1), 75],
  ["a line", "tired", lines(1), 125],
  ["a line of double height", "cheap", [0x1d, 0x21, 1, ...lines(1)], 120.26],
  ["a cut", "good", [0x1d, 0x56, 1], 300],
  ["a cut", "heavy", [0x1d, 0x56, 1], 1000],
  ["a black band", "heavy", band(48, 24), 202.3],
  ["a line", "brisk", lines(1), 41.67],
  ["a band that waits for its bytes", "cheap", band(48, 24), 100.87],
  ["a band that waits for the paper", "good", band(48, 24), 33.47],
])(
  "%s takes the %s printer the time worked by hand",
  async (_what, name, bytes, ms) => {
    const { printer, write, wait } = setUp(name)
    await write(bytes)
    await wait(2000)
    expect(printer.lastDotMs()).toBeCloseTo(20 + ms, 1)
    expect(floorMs(Uint8Array.from(bytes), modelAt(name))).toBeCloseTo(ms, 1)
  },
)

test("a late timer slows no paper", async () => {
  const time = createSimulatedClock()
  const late = { now: time.now, after: (ms, call) => time.after(ms + 30, call) }
  const printer = createRecordingPrinter(modelAt("good"), late)
  printer.open(() => {})
  await printer.write(Uint8Array.from(band(48, 72)))
  await time.run(printer.idle())
  expect(printer.lastDotMs()).toBeLessThan(50 + 101 + 30)
})

test.each([
  ["cheap", "loses what does not fit", 512, false],
  ["good", "makes the write wait", 0, true],
])("when full, the %s printer %s", async (name, _, lost, waits) => {
  const { clock, printer, write, wait, paper } = setUp(name)
  for (let chunk = 0; chunk < 9; chunk++) await write(lines(16))
  expect(clock.now() > 0).toBe(waits)
  await wait(20000)
  expect(printer.lostBytes()).toBe(lost)
  expect(paper().lines).toHaveLength((9 * 512 - lost) / 32)
})

test.each(
  [
    ["cheap", [40, 0x12], [40, 0x12], [190, 0]],
    ["eager", [40, 0], [40, 0x12], [40, 0x12]],
    ["basic", [40, 0x12], [40, 0x12]],
    ["silent"],
  ].map(([name, ...replies]) => [name, replies]),
)(
  "two lines, a mark and the queries draw from the %s printer %j",
  async (name, expected) => {
    const { write, wait, replies } = setUp(name)
    await write(lines(2), MARK, QUERIES)
    await wait(500)
    expect(replies).toEqual(expected)
  },
)

test("a printer that lacks marks keeps a stray r", async () => {
  const { write, wait, paper } = setUp("basic")
  await write(MARK, 0x0a)
  await wait(500)
  expect(paper().lines).toEqual(["r"])
})

test("the chatty printer sends words, XON, and automatic status also at a fault", async () => {
  const { printer, wait, heard } = setUp("chatty")
  await wait(3500)
  printer.setFaults({ isCoverOpen: true })
  await wait(100)
  expect(heard()).toEqual([
    ...Buffer.from("READY\x11OK\r\n"),
    0x11,
    0x11,
    0x10,
    0,
    0,
    0,
    0x38,
    0,
    0,
    0,
  ])
})

test.each([
  [{}, [0x12, 0x12, 0]],
  [{ isPaperLow: true }, [0x12, 0x1e, 0x03]],
  [{ isOutOfPaper: true }, [0x32, 0x7e]],
  [{ isCoverOpen: true }, [0x16, 0x12]],
])(
  "with faults %j, the queries and a mark draw %j",
  async (faults, replies) => {
    const { printer, write, wait, heard } = setUp()
    printer.setFaults(faults)
    await write(QUERIES.slice(0, 4))
    await write(QUERIES.slice(4), MARK)
    await wait(500)
    expect(heard()).toEqual(replies)
  },
)

test("a query among pixels is answered too", async () => {
  const { write, wait, heard } = setUp()
  await write([0x1d, 0x76, 0x30, 0, 3, 0, 1, 0, 0x10, 0x04, 1])
  await wait(50)
  expect(heard()).toEqual([0x12])
})

test.each([
  ["keeps", 24, ["x".repeat(31)]],
  ["drops", 12, []],
])(
  "paper ends within a band, and at the new roll it %s its buffer",
  async (what, rows, text) => {
    const { printer, write, wait, paper } = setUp()
    printer.setAtRollChange(what)
    printer.endPaperAfterRows(10)
    await write(band(16, 24))
    await wait(500)
    expect([paper().rows, printer.faults().isOutOfPaper]).toEqual([10, true])

    printer.setFaults({ isOutOfPaper: false })
    await write(lines(1))
    await wait(500)
    // With the rest of the band gone, the line's 32 bytes become two of its rows.
    expect([paper().elements[0].rows, paper().lines]).toEqual([rows, text])
  },
)

test("switching off empties its buffer and ends its band", async () => {
  const { printer, open, write, wait, paper } = setUp()
  await write(band(1, 24), lines(9))
  await wait(46)
  printer.setFaults({ isOff: true })
  printer.setFaults({ isOff: false })
  open()
  await write(lines(1))
  await wait(2000)
  expect([paper().rows, paper().lines.length]).toEqual([10 + 30, 1])
})

test("closing the link loses what is on its way, and nothing that has arrived", async () => {
  const { printer, write, wait, paper } = setUp()
  await write(lines(2))
  await wait(10)
  await write(lines(3))
  await wait(15)
  printer.close()
  await wait(1000)
  expect(paper().lines).toHaveLength(2)
})

test("a missed reply never comes, and a late one holds back those behind it", async () => {
  const { printer, write, wait, replies } = setUp()
  printer.missReplies(1, "mark")
  await write(MARK)
  await wait(100)
  printer.delayReplies(1, 1100)
  await write(QUERIES)
  await wait(2000)
  expect(replies).toEqual([
    [1240, 0x12],
    [1240, 0x12],
  ])
})

test("the ahead printer answers a mark with 192 rows still to print", async () => {
  const { printer, write, wait, replies } = setUp("ahead")
  await write(lines(10), MARK)
  await wait(1000)
  const [[at]] = replies
  expect((printer.lastDotMs() - (at - 20)) * 0.72).toBeCloseTo(180, -1)
})

test("a motor start is a row that finds the paper still", async () => {
  const { printer, write, wait } = setUp()
  await write(lines(2), MARK, band(48, 24))
  await wait(1000)
  await write(lines(1))
  await wait(1000)
  expect(printer.motorStarts()).toBe(2)
})

test("a printer without GS v 0 prints its pixels as text", async () => {
  const { write, wait, paper } = setUp("cheap", { knowsRaster: false })
  await write([0x1d, 0x76, 0x30, 0, 2, 0, 1, 0, 0x7e, 0x7e, 0x0a])
  await wait(1000)
  expect(paper().lines).toEqual(["0~~"])
})
