import { PACES } from "@/lib/settings"
import { connectedRig, createRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  dotsIn,
  linesOn,
  paperOf,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

const MODELS = ["cheap", "tired", "good", "chatty", "basic", "silent", "eager"]

describe("pacing", () => {
  test("5,000 characters, 10 copies, lose no byte on the cheap printer", async () => {
    const rig = await connectedRig()
    const entry = await rig.print(bill(156), { copies: 10 })
    expect(entry).toMatchObject({ status: "sent", copiesSent: 10 })
    expect(linesOn(rig.printer)).toEqual(Array(10).fill(billLines(156)).flat())
  })

  test.each([
    ["cheap", 0.9],
    ["tired", 1],
    ["basic", 0.9],
    ["silent", 0.9],
    ["eager", 0.9],
  ])(
    "a 384×1000 photo is whole on %s at %d of its speed",
    async (model, speed) => {
      const rig = await connectedRig({ printer: { model, speed } })
      const entry = await rig.print(photo(1000))
      expect([entry.status, rig.printer.lostBytes()]).toEqual(["sent", 0])
      expect(dotsIn(rig.printer.printed())).toBe(
        dotsIn(await rig.copyOf(entry)),
      )
    },
  )

  test.each(MODELS)("jobs back to back do not overrun %s", async (model) => {
    const rig = await connectedRig({ printer: { model } })
    const jobs = [bill(60), photo(300), bill(60), photo(300)]
    await rig.run(Promise.all(jobs.map((job) => rig.start(job))))
    expect(linesOn(rig.printer)).toEqual([...billLines(60), ...billLines(60)])
    expect([rasterRowsOn(rig.printer), rig.printer.lostBytes()]).toEqual([
      600, 0,
    ])
  })

  test.each(PACES)(
    "%s sends a photo whole, 512 bytes at most at a time",
    async (pace) => {
      const rig = await connectedRig({
        settings: { pace },
        printer: { model: "good" },
      })
      const entry = await rig.print(photo(300))
      const sizes = rig.printer.writes.map(({ bytes }) => bytes.length)
      expect(Math.max(...sizes)).toBeLessThanOrEqual(512)
      expect(dotsIn(rig.printer.printed())).toBe(
        dotsIn(await rig.copyOf(entry)),
      )
    },
  )

  test.each(["basic", "silent"])(
    "a short bill goes to %s at once",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      const entry = await rig.print(bill(14))
      expect(rig.printer.writes.map(({ bytes }) => bytes.join())).toContain(
        (await rig.copyOf(entry)).join(),
      )
    },
  )

  test("nothing is written between XOFF and XON", async () => {
    const rig = await connectedRig({ printer: { model: "silent" } })
    rig.atWrite(3, () => rig.printer.reply([0x13]))
    const job = rig.start(photo(300))
    await rig.wait(300)
    const { length } = rig.printer.writes
    await rig.wait(3000)
    expect(rig.printer.writes).toHaveLength(length)
    rig.printer.reply([0x11])
    expect(await rig.run(job)).toMatchObject({ status: "sent" })
    expect(rasterRowsOn(rig.printer)).toBe(300)
  })

  test("a stalled write ends in an error, and the app stays usable", async () => {
    const rig = await connectedRig()
    rig.atWrite(2, () => rig.printer.stall(true))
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

  test.each(MODELS)(
    "frozen for a minute inside a write, the job goes on (%s)",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      rig.atWrite(9, () => rig.bluetooth.freeze(60000))
      expect(await rig.print(photo(400))).toMatchObject({ status: "sent" })
      expect([rasterRowsOn(rig.printer), rig.printer.lostBytes()]).toEqual([
        400, 0,
      ])
    },
  )
})

describe("learning whether marks can be trusted", () => {
  test.each(MODELS)(
    "%s is judged rightly, and no paper is spent on it",
    async (model) => {
      const rig = createRig({ printer: { model } })
      await rig.connect()
      await rig.print(bill(3))
      expect(paperOf(rig.printer).lines).toEqual([
        ...billLines(3),
        "",
        "",
        "",
        "",
      ])
      expect(rig.disk.learned.get(rig.printer.address)?.trustsMarks).toBe(
        MODELS.indexOf(model) < 4,
      )
    },
  )

  test.each(["status", "mark"])(
    "a missed %s reply neither earns trust nor loses it",
    async (kind) => {
      for (const model of ["eager", "tired"]) {
        for (const write of [1, 2, 3, 4, 5]) {
          const rig = createRig({ printer: { model } })
          rig.atWrite(write, () => rig.printer.missReplies(1, kind))
          await rig.connect()
          const { status } = await rig.print(photo(400))
          const { trustsMarks } = rig.disk.learned.get(rig.printer.address)
          expect([
            model,
            write,
            status,
            trustsMarks,
            rig.printer.lostBytes(),
          ]).toEqual([model, write, "sent", model === "tired", 0])
        }
      }
    },
  )

  test("jobs that run out of paper leave the question open", async () => {
    const rig = await connectedRig({ printer: { model: "tired" } })
    for (let job = 0; job < 2; job++) {
      rig.printer.endPaperAfterRows(0)
      expect(await rig.print(bill(10))).toMatchObject({ error: "paperOut" })
      rig.printer.setPaperOut(false)
      await rig.wait(3000)
    }
    await rig.print(photo(1000))
    expect([rasterRowsOn(rig.printer), rig.printer.lostBytes()]).toEqual([
      1000, 0,
    ])
  })

  test("a missed mark within a job costs a pause, and no count", async () => {
    const rig = await connectedRig()
    rig.atWrite(8, () => rig.printer.missReplies(1, "mark"))
    const entry = await rig.print(bill(20), { copies: 2 })
    expect(entry).toMatchObject({ status: "sent", copiesSent: 2 })
    expect(paperOf(rig.printer).lines).toHaveLength(48)
  })

  test("the answer to an attached query is not taken for a mark", async () => {
    const rig = await connectedRig()
    await rig.print(text("Learn"))
    rig.disk.commands.push({ value: "1D 72 01", attachment: "beforeCopy" })
    rig.printer.tearOff()
    await rig.print(bill(5), { copies: 3 })
    expect(paperOf(rig.printer).lines).toHaveLength(27)
  })
})

describe("what waits for the paper", () => {
  test.each(MODELS)("Printed and the drawer do, on %s", async (model) => {
    const rig = await connectedRig({ printer: { model } })
    rig.attachDrawer()
    let linesAtDrawer
    rig.printer.onWrite = (bytes) => {
      if (bytes[1] === 0x70) linesAtDrawer = paperOf(rig.printer).lines.length
    }
    await rig.print(bill(30), { copies: 2 })
    expect(linesAtDrawer).toBe(68)
  })

  test.each(MODELS)("the next copy does, on %s", async (model) => {
    const rig = await connectedRig({ printer: { model } })
    const linesAtStart = []
    rig.printer.onWrite = (bytes) => {
      if (bytes[1] === 0x40)
        linesAtStart.push(paperOf(rig.printer).lines.length)
    }
    await rig.print(bill(6), { copies: 3 })
    expect(linesAtStart).toEqual([0, 10, 20])
  })

  test.each(["cheap", "tired", "basic", "silent"])(
    "progress does, on %s",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      const { screen } = rig.app
      const gaps = []
      rig.printer.onPiece = () => {
        const printed = (100 * paperOf(rig.printer).lines.length) / 132
        if (screen.progress) gaps.push(printed - screen.progress.percent)
      }
      await rig.print(bill(40), { copies: 3 })
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(0)
      expect(Math.max(...gaps)).toBeLessThan(15)
      const percents = screen.progresses.map(({ percent }) => percent)
      expect(percents).toEqual([...percents].sort((a, b) => a - b))
      expect([percents[0], percents.at(-1), screen.progress]).toEqual([
        0,
        100,
        null,
      ])
    },
  )
})
