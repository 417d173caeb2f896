import { joinBytes } from "@/lib/bytes"
import { PACES } from "@/lib/settings"
import { connectedRig, createRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  linesOn,
  paperOf,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

const DRAWER = [0x1b, 0x70, 0x00, 0x19, 0xfa]

describe("pacing", () => {
  test.each([0, 17])(
    "field case 18: 5,000 characters, 10 copies, lose no byte on the cheap printer (%i ms frames)",
    async (frameMs) => {
      const rig = await connectedRig({ frameMs, printer: { model: "cheap" } })
      const content = text(bill(157).content.slice(0, 5000))
      const entry = await rig.print(content, { copies: 10 })
      const copy = await rig.copyOf(entry)
      expect(entry).toMatchObject({ status: "sent", copiesSent: 10 })
      expect(rig.printer.printed()).toEqual(joinBytes(Array(10).fill(copy)))
    },
  )

  test("jobs sent back to back do not overrun the cheap printer", async () => {
    const rig = await connectedRig({ printer: { model: "cheap" } })
    await rig.run(Promise.all([1, 2, 3, 4].map(() => rig.start(bill(60)))))
    expect(linesOn(rig.printer)).toHaveLength(240)
  })

  test.each(PACES)("%s sends a photo whole, in chunks of 512", async (pace) => {
    const rig = await connectedRig({ settings: { pace } })
    const entry = await rig.print(photo(300))
    const sizes = rig.printer.writes.map(({ bytes }) => bytes.length)
    expect(Math.max(...sizes)).toBe(512)
    expect(rig.printer.printed()).toEqual(await rig.copyOf(entry))
  })

  test("progress goes through each copy to 100%, and then away", async () => {
    const rig = await connectedRig()
    await rig.print(bill(40), { copies: 3 })
    const { progress, progresses } = rig.app.screen
    const percents = progresses.map(({ percent }) => percent)
    expect(percents).toEqual([...percents].sort((a, b) => a - b))
    expect([percents[0], percents.at(-1), progress]).toEqual([0, 100, null])
    expect([...new Set(progresses.map(({ copy }) => copy))]).toEqual([1, 2, 3])
  })

  test("a printer that chatters does not overflow the library's inbox", async () => {
    const rig = await connectedRig()
    rig.printer.onWrite = () => rig.printer.reply(Array(16).fill(0x11))
    expect(await rig.print(photo(1000))).toMatchObject({ status: "sent" })
  })

  test("a stalled write ends in an error, and the app stays usable", async () => {
    const rig = await connectedRig()
    rig.atWrite(2, rig.printer.stall)
    expect(await rig.print(photo(200))).toMatchObject({ error: "stalled" })
    expect([rig.chip(), rig.app.screen.progress]).toEqual([
      "disconnected",
      null,
    ])
    expect(await rig.connect()).toBe("failed")

    rig.printer.stall(false)
    await rig.connect()
    await rig.print(text("NEXT"))
    expect(linesOn(rig.printer)).toEqual(["NEXT"])
  })
})

describe("Cancel", () => {
  test.each([1, 2, 3, 4, 5])(
    "at write %i of a photo finishes the band, feeds and cuts",
    async (write) => {
      const rig = await connectedRig({ settings: { cutAtEnd: true } })
      rig.atWrite(write, rig.app.spooler.cancel)
      const entry = await rig.print(photo(200), { copies: 2 })
      expect(entry).toMatchObject({ error: "cancelled", copiesSent: 0 })
      expect(rasterRowsOn(rig.printer)).toBe(
        24 * Math.ceil((write * 512) / 1160),
      )
      expect(paperOf(rig.printer)).toMatchObject({
        leftover: 0,
        cuts: [expect.anything()],
      })

      rig.printer.tearOff()
      const next = await rig.print(text("NEXT"))
      expect(rig.printer.received()).toEqual(await rig.copyOf(next))
    },
  )

  test("in text finishes the line", async () => {
    const rig = await connectedRig()
    rig.atWrite(1, rig.app.spooler.cancel)
    await rig.print(bill(60))
    expect(linesOn(rig.printer)).toEqual(billLines(16))
  })

  test("within a copy's feed counts that copy, and cuts once", async () => {
    const rig = await connectedRig({ settings: { cutAtEnd: true } })
    const content = text(`${bill(15).content}\n${"x".repeat(15)}`)
    expect((await rig.copyOf(rig.slip(content))).length).toBe(517)
    rig.atWrite(1, rig.app.spooler.cancel)
    const entry = await rig.print(content, { copies: 2 })
    expect(entry).toMatchObject({ error: "cancelled", copiesSent: 1 })
    expect(rig.printer.received()).toEqual(await rig.copyOf(entry))
  })

  test("before the first byte sends nothing, and spares the next job", async () => {
    const rig = await connectedRig()
    const jobs = Promise.all([rig.start(text("A")), rig.start(text("B"))])
    await rig.wait(1)
    rig.app.spooler.cancel()
    expect((await rig.run(jobs)).map(({ error }) => error)).toEqual([
      "cancelled",
      null,
    ])
    expect(linesOn(rig.printer)).toEqual(["B"])
  })
})

describe("waiting between copies", () => {
  async function paused() {
    const rig = await connectedRig({ settings: { waitBetweenCopies: true } })
    const job = rig.start(text("Tear"), { copies: 2 })
    await rig.wait(100)
    const whilePrinting = rig.app.screen.progress
    await rig.wait(60000)
    return { ...rig, job, whilePrinting }
  }

  test("asks for a tap once the copy is out, and not after the last", async () => {
    const { app, printer, run, job, whilePrinting } = await paused()
    expect(whilePrinting).toMatchObject({ isPaused: false })
    expect(app.screen.progress).toMatchObject({ isPaused: true, copy: 1 })
    expect(linesOn(printer)).toEqual(["Tear"])
    app.spooler.proceed()
    expect(await run(job)).toMatchObject({ status: "sent", copiesSent: 2 })
  })

  test("ends on Cancel", async () => {
    const { app, printer, run, job } = await paused()
    app.spooler.cancel()
    expect(await run(job)).toMatchObject({ error: "cancelled", copiesSent: 1 })
    expect(linesOn(printer)).toEqual(["Tear"])
  })

  test("ends on a drop", async () => {
    const { printer, run, job } = await paused()
    printer.drop()
    expect(await run(job)).toMatchObject({
      error: "disconnected",
      copiesSent: 1,
    })
  })
})

describe("the printer's status", () => {
  test("field case 25: paper out is an error before anything is sent", async () => {
    const rig = createRig({ printer: { answers: true } })
    rig.printer.setPaperOut(true)
    await rig.connect()
    rig.printer.tearOff()
    expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
    expect([...rig.printer.received()]).toEqual([0x10, 4, 2, 0x10, 4, 4])

    rig.printer.setPaperOut(false)
    await rig.print(text("B"))
    expect(linesOn(rig.printer)).toEqual(["B"])
  })

  test("field case 25: a printer that never answers prints with no added wait", async () => {
    const rig = await connectedRig()
    rig.restart()
    await rig.run(rig.pick())
    const tappedAt = rig.clock.now()
    await rig.print(text("A"))
    // Only the writes to storage take any time.
    expect(rig.clock.now() - tappedAt).toBeLessThan(20)
    expect(linesOn(rig.printer)).toEqual(["A"])
  })

  test.each([
    ["paperOut", "setPaperOut"],
    ["coverOpen", "setCoverOpen"],
  ] as const)("%s stops a job between copies", async (error, set) => {
    const rig = await connectedRig({ printer: { answers: true } })
    // A query goes before each copy.
    rig.atWrite(4, () => rig.printer[set](true))
    const entry = await rig.print(text("A"), { copies: 5 })
    expect(entry).toMatchObject({ error, copiesSent: 2 })
    expect(await rig.print(text("B"))).toMatchObject({ error, copiesSent: 0 })
    expect(linesOn(rig.printer)).toEqual(["A", "A"])
  })

  test("a printer that falls silent prints, and is waited for only once", async () => {
    const rig = await connectedRig({ printer: { answers: true } })
    rig.printer.answers = false
    await rig.print(text("A"))
    await rig.wait(1000)
    const tappedAt = rig.clock.now()
    await rig.print(text("B"))
    expect(rig.clock.now() - tappedAt).toBeLessThan(20)
    expect(linesOn(rig.printer)).toEqual(["A", "B"])
  })

  test("an answer that came too late for the greeting still counts", async () => {
    const rig = await connectedRig()
    rig.printer.answers = true
    rig.printer.reply([0x12, 0x12])
    rig.printer.setPaperOut(true)
    expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
  })
})

describe("Run now", () => {
  test.each([false, true])(
    "sends its bytes and nothing else, with no entry (printer answers: %s)",
    async (answers) => {
      const rig = await connectedRig({ printer: { answers } })
      expect(await rig.run(rig.command(DRAWER))).toHaveLength(0)
      expect([...rig.printer.received()]).toEqual(DRAWER)
      expect(rig.entries()).toEqual([])
    },
  )

  test("returns the reply, and nothing that came before it", async () => {
    const rig = await connectedRig({ printer: { answers: true } })
    rig.printer.reply([0x99])
    rig.printer.setPaperOut(true)
    const reply = await rig.run(rig.command([0x10, 0x04, 4], true))
    expect([...reply]).toEqual([0x7e])
  })

  test("field case 21: during a photo it waits its turn", async () => {
    const rig = await connectedRig()
    const job = rig.start(photo(200))
    await rig.wait(200)
    await rig.run(rig.command(DRAWER))
    expect(rig.printer.received()).toEqual(
      joinBytes([await rig.copyOf(await job), DRAWER]),
    )
  })

  test("reports a drop, and is not sent again", async () => {
    const rig = await connectedRig()
    rig.printer.dropAfter(2)
    await expect(rig.run(rig.command(DRAWER))).rejects.toMatchObject({
      code: "disconnected",
    })
    await rig.connect()
    expect(rig.printer.received()).not.toContain(0xfa)
  })
})
