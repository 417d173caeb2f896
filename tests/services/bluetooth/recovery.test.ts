import { joinBytes } from "@/lib/bytes"
import { composeSetup } from "@/lib/commands/attached"
import { copiesLeft, reprintOf, restOf } from "@/lib/sending/history-entry"
import { withNumber } from "@/lib/slip/compose"
import { slipSource } from "@/lib/slip/slip-source"
import { connectedRig, createRig, type Rig } from "@/tests/support/printer-rig"
import {
  bill,
  builder,
  linesOn,
  photo,
  text,
} from "@/tests/support/printer-rig-slips"

async function expectNextPrints(rig: Rig) {
  await rig.connect()
  expect(await rig.print(text("NEXT"))).toMatchObject({ status: "sent" })
  expect(linesOn(rig.printer)).toEqual(["NEXT"])
}

/** Kills the app as the printer takes the job's `write`th write. */
async function killAt(rig: Rig, write: number, job: () => unknown) {
  const killed = new Promise<void>((resolve) => rig.atWrite(write, resolve))
  job()
  await rig.run(killed)
  rig.restart()
}

describe("clearing", () => {
  test("field case 19: after a drop inside a picture, NEXT prints as text", async () => {
    const rig = await connectedRig()
    rig.printer.dropAfter(1300)
    await rig.print(photo(200))
    await expectNextPrints(rig)
  })

  test("also after the app was killed inside a picture", async () => {
    const rig = await connectedRig()
    await killAt(rig, 3, () => rig.start(photo(200)))
    await expectNextPrints(rig)
  })

  test("also when the clearing itself was cut off", async () => {
    const rig = await connectedRig()
    rig.printer.dropAfter(1300)
    await rig.print(photo(200))
    rig.printer.dropAfter(100)
    await rig.connect()
    rig.restart()
    await expectNextPrints(rig)
  })

  test("also when the drop is noticed only after the last write", async () => {
    const rig = await connectedRig()
    rig.atWrite(3, rig.printer.vanish)
    await rig.print(photo(48))
    rig.printer.drop()
    await rig.wait(10)
    rig.restart()
    await expectNextPrints(rig)
  })

  test("also when the paper ran out inside a picture", async () => {
    const rig = await connectedRig({ printer: { answers: true } })
    rig.atWrite(4, () => rig.printer.setPaperOut(true))
    await rig.print(photo(48), { copies: 2 })
    expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
    rig.printer.setPaperOut(false)
    await expectNextPrints(rig)
  })

  test.each([
    ["a drawer command", [0x1b, 0x70, 0x00]],
    ["a lone ESC", [0x1b]],
    ["a raster longer than a band", [0x1d, 0x76, 0x30, 0, 48, 0, 200, 0]],
  ])("after %s that is unfinished", async (_name, bytes) => {
    const rig = await connectedRig()
    await rig.run(rig.command(bytes))
    expect([...rig.printer.received()]).toEqual(bytes)
    await expectNextPrints(rig)
  })

  test("after an unfinished command and a restart", async () => {
    const rig = await connectedRig()
    await rig.run(rig.command([0x1d, 0x76, 0x30, 0, 48, 0, 2, 0]))
    rig.restart()
    await expectNextPrints(rig)
  })

  test("not after a job and a command that ended well", async () => {
    const rig = await connectedRig({ printer: { answers: true } })
    await rig.print(photo(48))
    await rig.run(rig.command([0x0a]))
    rig.restart()
    rig.printer.tearOff()
    await rig.connect()
    expect(rig.printer.received()).toHaveLength(0)
  })
})

describe("history", () => {
  test("field case 20: a drop in copy 3 of 5 leaves one entry, and the rest can be printed", async () => {
    const rig = await connectedRig({
      settings: { defaultText: "{copy} of {copies}" },
    })
    const { length } = await rig.copyOf(rig.slip(text("A"), { copies: 5 }))
    rig.printer.dropAfter(2 * length + 5)
    const entry = await rig.print(text("A"), { copies: 5 })
    expect(rig.entries()).toMatchObject([
      { status: "failed", error: "disconnected", copies: 5, copiesSent: 2 },
    ])
    expect(copiesLeft(entry)).toBe(3)

    await rig.connect()
    await rig.printSlip(restOf(entry))
    expect(linesOn(rig.printer)).toEqual(
      [1, 2, 3, 4, 5].flatMap((copy) => [`${copy} of 5`, "A"]),
    )
  })

  test("the entry is stored before the first byte", async () => {
    const rig = await connectedRig()
    let stored: unknown
    rig.atWrite(1, () => (stored = rig.entries()))
    await rig.print(text("A"))
    expect(stored).toMatchObject([{ status: "failed", error: "interrupted" }])
    expect(rig.entries()).toMatchObject([
      { status: "sent", error: null, printerName: "Printer 1" },
    ])
  })

  test("a killed app leaves a failed entry with its count of copies", async () => {
    const rig = await connectedRig()
    await killAt(rig, 6, () => rig.start(bill(20), { copies: 5 }))
    expect(rig.entries()).toMatchObject([
      { error: "interrupted", copiesSent: 2 },
    ])
  })

  test("killed before an after-job command, it offers no copy again", async () => {
    const rig = await connectedRig()
    const value = "1B 70 00 19 FA"
    rig.disk.commands.push({
      ...{ id: "1", name: "Drawer", value, createdAt: "" },
      ...{ pinned: false, attachment: "afterJob" },
    })
    await killAt(rig, 3, () => rig.start(bill(10), { copies: 2 }))
    expect(copiesLeft(rig.entries()[0])).toBe(0)
  })

  test("a refused slip has its entry, and sends nothing", async () => {
    const rig = await connectedRig()
    await rig.print(photo(4001))
    expect(rig.entries()).toMatchObject([{ error: "imageTooLong" }])
    expect(rig.printer.received()).toHaveLength(0)
  })

  test.each(["fails", "hangs"] as const)(
    "storage that %s neither fails nor blocks a print",
    async (fault) => {
      const rig = createRig()
      rig.disk.faults = { history: fault, printers: fault }
      await expectNextPrints(rig)
      expect(rig.app.screen.storageFaults).toBeGreaterThan(0)
    },
  )
})

describe("the slip number", () => {
  const numbered = () =>
    connectedRig({
      settings: { defaultText: "No {no}", nextSlipNumber: 7 },
      printer: { answers: true },
    })
  const numbersOn = ({ printer }: Rig) =>
    linesOn(printer).flatMap((line) => line.match(/^No (\d+)$/)?.[1] ?? [])

  test("is the same on all copies and on a reprint", async () => {
    const rig = await numbered()
    await rig.printSlip(reprintOf(await rig.print(text("A"), { copies: 2 })))
    await rig.print(text("B"))
    expect(numbersOn(rig).join()).toBe("7,7,7,7,8")
  })

  test("is kept for the rest of a dropped job", async () => {
    const rig = await numbered()
    rig.atWrite(2, rig.printer.drop)
    const entry = await rig.print(text("A"), { copies: 1 })
    await rig.connect()
    await rig.print(text("B"))
    await rig.printSlip(restOf(entry))
    expect(numbersOn(rig).join()).toBe("7,8,7")
  })

  test("is spent by a job cancelled halfway", async () => {
    const rig = await numbered()
    rig.atWrite(2, rig.app.spooler.cancel)
    await rig.print(bill(60))
    await rig.print(text("B"))
    expect(numbersOn(rig).join()).toBe("7,8")
  })

  test("is not spent by a job that never started", async () => {
    const rig = await numbered()
    rig.atWrite(1, rig.app.spooler.cancel)
    expect(await rig.print(text("A"))).toMatchObject({ error: "cancelled" })
    rig.printer.setPaperOut(true)
    const refused = await rig.print(text("A"))
    rig.printer.setPaperOut(false)
    await rig.printSlip(reprintOf(refused))
    expect(numbersOn(rig).join()).toBe("7")
  })

  test("is not spent by a test print, which has no entry", async () => {
    const rig = await numbered()
    const slip = withNumber(rig.slip(text("A")), 7)
    const setup = composeSetup(rig.disk.settings, [])
    const job = await builder.build(slipSource(slip), setup)
    await rig.run(rig.app.spooler.printTest(async () => job))
    expect(rig.entries()).toEqual([])
    await rig.print(text("B"))
    expect(numbersOn(rig).join()).toBe("7,7")
  })

  test("is never given out twice, wherever the app is killed", async () => {
    const rig = await numbered()
    for (let ms = 0; ms < 40; ms++) {
      void rig.start(text("A"))
      await rig.wait(ms)
      rig.restart()
      await rig.connect()
    }
    const numbers = numbersOn(rig)
    const stored = rig.entries().map(({ options }) => String(options.number))
    expect(numbers.length).toBeGreaterThan(5)
    expect(numbers).toEqual([...new Set(numbers)])
    expect(stored).toEqual(expect.arrayContaining(numbers))
  })

  test.each(["fails", "hangs"] as const)(
    "stops the print if storing it %s",
    async (fault) => {
      const rig = await numbered()
      rig.disk.faults.numbers = fault
      expect(await rig.print(text("A"))).toMatchObject({ error: "storage" })
      expect(linesOn(rig.printer)).toEqual([])
    },
  )
})

describe.each([
  ["a text", bill(50), {}],
  ["a strict", bill(3), { strictMode: true }],
  ["an image", photo(60), {}],
])("the link drops at every chunk of %s job", (_name, content, options) => {
  const settings = { ...options, copies: 3 }

  test.each([
    ["as it starts", () => 0],
    ["after its first byte", () => 1],
    ["before its last byte", (length: number) => length - 1],
  ])("%s", async (_where, within) => {
    const whole = await connectedRig()
    const copy = await whole.copyOf(await whole.print(content, settings))
    const chunks = whole.printer.writes.map(({ bytes }) => bytes)
    const job = joinBytes(chunks)
    expect(chunks.length).toBeGreaterThanOrEqual(12)

    let start = 0
    for (const { length } of chunks) {
      const arrived = start + within(length)
      start += length
      const rig = await connectedRig()
      rig.printer.dropAfter(arrived)
      await rig.print(content, settings)
      await rig.connect()
      await rig.wait(60000)

      const copiesSent = Math.floor(arrived / copy.length)
      expect(rig.entries()).toMatchObject([
        { error: "disconnected", copiesSent },
      ])
      const received = rig.printer.received()
      expect(received.join()).toContain(job.subarray(0, arrived).join())
      // Only zeros and the two status queries follow.
      expect(received.subarray(arrived).filter(Boolean).join()).toBe(
        "16,4,2,16,4,4",
      )

      await rig.print(text("NEXT"))
      expect(linesOn(rig.printer).at(-1)).toBe("NEXT")
    }
  })
})
