import { connectedRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  linesOn,
  paperOf,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

describe.each(["cheap", "basic", "silent"])("Cancel on %s", (model) => {
  test.each([3, 4, 5, 6])(
    "at write %i of a photo finishes the band, feeds and cuts",
    async (write) => {
      const rig = await connectedRig({
        settings: { cutAtEnd: true },
        printer: { model },
      })
      rig.atWrite(write, rig.app.tracker.cancel)
      expect(await rig.print(photo(400), { copies: 2 })).toMatchObject({
        error: "cancelled",
        copiesSent: 0,
        nextCopy: "spoiled",
      })
      expect(rasterRowsOn(rig.printer)).toBeLessThan(100)
      expect(paperOf(rig.printer)).toMatchObject({
        leftover: 0,
        cuts: { length: 1 },
      })

      rig.printer.tearOff()
      await rig.print(text("NEXT"))
      expect(paperOf(rig.printer).lines).toEqual(["NEXT", "", "", "", ""])
    },
  )

  test("in text stops on a whole line, within 2.5 s", async () => {
    const rig = await connectedRig({ printer: { model } })
    const job = rig.start(bill(150))
    await rig.wait(3000)
    rig.app.tracker.cancel()
    const tappedAt = rig.clock.now()
    await rig.run(job)
    expect(rig.clock.now() - tappedAt).toBeLessThan(2500)
    const lines = linesOn(rig.printer)
    expect(lines).toEqual(billLines(lines.length))
  })

  test("within a copy's feed counts that copy, and cuts once", async () => {
    const rig = await connectedRig({
      settings: { cutAtEnd: true },
      printer: { model },
    })
    rig.printer.onPiece = () => {
      if (paperOf(rig.printer).lines.length === 16) rig.app.tracker.cancel()
    }
    expect(await rig.print(bill(15), { copies: 2 })).toMatchObject({
      error: "cancelled",
      copiesSent: 1,
      nextCopy: null,
    })
    expect(linesOn(rig.printer)).toEqual(billLines(15))
    expect(paperOf(rig.printer).cuts).toHaveLength(1)
  })

  test("before the first byte sends nothing, and spares the next job", async () => {
    const rig = await connectedRig({ printer: { model } })
    const jobs = Promise.all([rig.start(text("A")), rig.start(text("B"))])
    await rig.wait(1)
    rig.app.tracker.cancel()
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
    while (!rig.app.screen.progress?.isPaused) await rig.wait(5)
    return { ...rig, job }
  }

  test("asks for a tap once the copy is out, and not after the last", async () => {
    const { app, printer, run, wait, job } = await paused()
    expect(paperOf(printer).lines).toEqual(["Tear", "", "", "", ""])
    await wait(60000)
    expect(linesOn(printer)).toEqual(["Tear"])
    app.tracker.proceed()
    expect(await run(job)).toMatchObject({ status: "sent", copiesSent: 2 })
  })

  test.each([
    ["cancelled", ({ app }) => app.tracker.cancel()],
    ["disconnected", ({ printer }) => printer.drop()],
    [
      "coverOpen",
      ({ app, printer }) => [printer.setCoverOpen(true), app.tracker.proceed()],
    ],
  ])("can end in %s, with no copy spoiled", async (error, act) => {
    const rig = await paused()
    act(rig)
    expect(await rig.run(rig.job)).toMatchObject({
      error,
      copiesSent: 1,
      nextCopy: null,
    })
    expect(linesOn(rig.printer)).toEqual(["Tear"])
  })
})

test("a waiting job has its entry and number from the tap, and its date from its turn", async () => {
  const rig = await connectedRig({
    settings: { defaultText: "No {no} {time}" },
  })
  let time = "early"
  const compose = () => {
    const slip = rig.slip(text("B"))
    return { ...slip, options: { ...slip.options, time } }
  }
  void rig.start(photo(400))
  const second = rig.app.spooler.print(compose)
  await rig.wait(200)
  const waiting = rig.entries()[1]
  expect(waiting).toMatchObject({ content: "B", options: { number: 2 } })
  expect(rig.app.screen.waiting).toEqual([waiting.id])
  time = "late"
  await rig.run(second)
  expect(linesOn(rig.printer).slice(1)).toEqual(["No 2 late", "B"])
  expect(rig.app.screen.waiting).toEqual([])
})
