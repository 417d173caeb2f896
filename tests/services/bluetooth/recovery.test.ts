import { copiesLeft } from "@/lib/sending/history/history-entry"
import { connectedRig, createRig, type Rig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  drawerOpenings,
  paperOf,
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
  test("after a drop inside a picture, NEXT prints as text", async () => {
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
    const rig = await connectedRig({ printer: { model: "silent" } })
    rig.atWrite(3, rig.printer.vanish)
    await rig.print(photo(48))
    rig.printer.drop()
    await rig.wait(10)
    rig.restart()
    await expectNextPrints(rig)
  })

  test("what is left of a stopped slip is fed out and cut off first", async () => {
    const rig = await connectedRig({ settings: { cutAtEnd: true } })
    rig.printer.dropAfter(100)
    await rig.print(bill(20))
    await rig.connect()
    await rig.print(text("NEXT"))
    const feed = ["", "", "", ""]
    expect(paperOf(rig.printer)).toMatchObject({
      lines: [...billLines(2), ...feed, "NEXT", ...feed],
      cuts: { length: 2 },
    })
  })

  test.each([
    ["a drawer command", [0x1b, 0x70, 0x00]],
    ["a lone ESC", [0x1b]],
    ["a raster longer than a band", [0x1d, 0x76, 0x30, 0, 48, 0, 200, 0]],
    ["a raster with half of its height", [0x1d, 0x76, 0x30, 0, 48, 0, 200]],
  ])("after %s that is unfinished", async (_name, bytes) => {
    const rig = await connectedRig()
    await rig.run(rig.command(bytes))
    expect([...rig.printer.writes.at(-1).bytes]).toEqual(bytes)
    await expectNextPrints(rig)
  })

  test.each([2, 200])(
    "after a raster that lacks %i rows and a restart",
    async (rows) => {
      const rig = await connectedRig()
      await rig.run(rig.command([0x1d, 0x76, 0x30, 0, 48, 0, rows, 0]))
      rig.restart()
      await expectNextPrints(rig)
    },
  )

  test("not after a job and a command that ended well", async () => {
    const rig = await connectedRig()
    await rig.print(photo(48))
    await rig.run(rig.command([0x0a]))
    await rig.wait(10)
    rig.restart()
    rig.printer.tearOff()
    await rig.connect()
    expect(rig.printer.received()).toHaveLength(0)
  })
})

describe("history", () => {
  test("a drop in copy 3 of 5 leaves one entry, and the rest can be printed", async () => {
    const rig = await connectedRig({
      settings: { defaultText: "{copy} of {copies}" },
    })
    rig.printer.onWrite = (bytes) =>
      String.fromCharCode(...bytes).includes("3 of 5") && rig.printer.drop()
    const entry = await rig.print(text("A"), { copies: 5 })
    expect(rig.entries()).toMatchObject([
      { status: "failed", error: "disconnected", copies: 5, copiesSent: 2 },
    ])
    expect(copiesLeft(entry)).toBe(3)

    rig.printer.onWrite = undefined
    await rig.connect()
    await rig.printRest(entry)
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
    void rig.start(bill(20), { copies: 5 })
    while (linesOn(rig.printer).length < 45) await rig.wait(50)
    rig.restart()
    expect(rig.entries()).toMatchObject([
      { error: "interrupted", copiesSent: 2, nextCopy: "unsure" },
    ])
  })

  test("a kill after the tap on the rest leaves it offered exactly once", async () => {
    for (let ms = 0; ms < 12; ms++) {
      const rig = await connectedRig()
      rig.printer.endPaperAfterRows(500)
      const entry = await rig.print(bill(10), { copies: 3 })
      void rig.app.spooler.printRest(entry)
      await rig.wait(ms)
      rig.restart()
      expect(rig.entries().map(copiesLeft).filter(Boolean)).toEqual([2])
    }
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

describe("the after-job commands", () => {
  async function withDrawer(stop) {
    const rig = await connectedRig()
    rig.attachDrawer()
    stop(rig.printer)
    const entry = await rig.print(bill(10), { copies: 2 })
    expect([entry.status, drawerOpenings(rig.printer)]).toEqual(["failed", 0])
    rig.printer.setPaperOut(false)
    await rig.connect()
    return { rig, entry }
  }

  test.each([
    ["no paper at all", (printer) => printer.setPaperOut(true)],
    ["paper out in copy 1", (printer) => printer.endPaperAfterRows(100)],
    ["a drop in copy 1", (printer) => printer.dropAfter(100)],
    ["paper out in copy 2", (printer) => printer.endPaperAfterRows(500)],
  ])(
    "after %s go with the first attempt that completes",
    async (_name, stop) => {
      const { rig, entry } = await withDrawer(stop)
      await rig.reprint(entry)
      expect(drawerOpenings(rig.printer)).toBe(1)
      await rig.reprint(entry)
      rig.restart()
      await rig.connect()
      await rig.printRest(rig.entries()[0])
      for (const stored of rig.entries()) await rig.reprint(stored)
      expect(drawerOpenings(rig.printer)).toBe(1)
    },
  )

  test("go once when the rest and a reprint wait together", async () => {
    const { rig, entry } = await withDrawer((printer) =>
      printer.endPaperAfterRows(500),
    )
    const { spooler } = rig.app
    await rig.run(
      Promise.all([spooler.printRest(entry), spooler.reprint(entry)]),
    )
    expect(drawerOpenings(rig.printer)).toBe(1)
  })

  test("go alone when the paper ended in the last feed", async () => {
    const { rig, entry } = await withDrawer((printer) =>
      printer.endPaperAfterRows(750),
    )
    expect(entry).toMatchObject({ copiesSent: 2, nextCopy: null })
    await rig.printRest(entry)
    await rig.printRest(entry)
    expect([linesOn(rig.printer).length, drawerOpenings(rig.printer)]).toEqual([
      20, 1,
    ])
    expect(rig.entries()).toMatchObject([{ status: "sent", afterJob: "done" }])
  })

  test("do not go with the reprint of a slip that printed", async () => {
    const rig = await connectedRig()
    rig.attachDrawer()
    await rig.reprint(await rig.print(text("A")))
    expect(drawerOpenings(rig.printer)).toBe(1)
  })
})
