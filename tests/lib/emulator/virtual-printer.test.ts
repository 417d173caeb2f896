import { sleep } from "@/lib/clock"
import { REFERENCE_PRINTERS } from "@/lib/emulator/model-printer"
import { createVirtualPrinter } from "@/lib/emulator/virtual-printer"
import { createSimulatedClock } from "@/scripts/simulated-clock"

/** Lines of 32 bytes, which take the cheap printer 75 ms each. */
const lines = (count: number) =>
  new TextEncoder().encode(`${"x".repeat(31)}\n`.repeat(count))

function setUp(name: keyof typeof REFERENCE_PRINTERS = "cheap") {
  const clock = createSimulatedClock()
  const printer = createVirtualPrinter(
    { ...REFERENCE_PRINTERS[name], widthDots: 384, hasCutter: false },
    clock,
  )
  const write = (bytes: ArrayLike<number>) =>
    clock.run(printer.write(Uint8Array.from(bytes)))
  return { clock, printer, write }
}

test("paper comes out at the printer's speed", async () => {
  const { clock, printer, write } = setUp()
  await write(lines(4))
  expect(printer.printedCount()).toBe(0)
  await clock.run(sleep(clock, 160))
  expect(printer.printedCount()).toBe(64)
  await clock.run(sleep(clock, 160))
  expect(printer.printedCount()).toBe(128)
})

test.each([
  ["cheap", "loses what does not fit", 4096, false],
  ["good", "makes the write wait", 4608, true],
] as const)("when full, the %s printer %s", async (name, _, kept, waits) => {
  const { clock, printer, write } = setUp(name)
  for (let chunk = 0; chunk < 9; chunk++) await write(lines(16))
  expect(printer.received()).toHaveLength(kept)
  expect(clock.now() > 0).toBe(waits)
})

test.each([
  [{}, [0x12, 0x12]],
  [{ isOutOfPaper: true }, [0x32, 0x7e]],
  [{ isCoverOpen: true }, [0x16, 0x12]],
])("with faults %j it answers %j, once", async (faults, replies) => {
  const { printer, write } = setUp()
  printer.setFaults(faults)
  await write([0x10, 0x04, 2, 0x10])
  await write([0x04, 4])
  expect([...printer.read()]).toEqual(replies)
  expect(printer.read()).toHaveLength(0)
})

test("a query among pixels is answered too", async () => {
  const { printer, write } = setUp()
  await write([0x1d, 0x76, 0x30, 0, 3, 0, 1, 0, 0x10, 0x04, 1])
  expect([...printer.read()]).toEqual([0x12])
})

test("without paper it prints nothing", async () => {
  const { printer, write } = setUp()
  printer.setFaults({ isOutOfPaper: true })
  await write(lines(1))
  expect(printer.received()).toHaveLength(0)
})

test("switching off empties its buffer", async () => {
  const { printer, write } = setUp()
  await write(lines(128))
  printer.setFaults({ isOff: true })
  printer.setFaults({ isOff: false })
  printer.tearOff()
  await write(lines(2))
  expect(printer.received()).toEqual(lines(2))
})
