import { sendPlainly } from "@/lib/sending/send-plainly"
import { PACES } from "@/lib/settings"
import { MODEL_NAMES } from "@/scripts/model-printers"
import { connectedRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  blackPicture,
  dotsIn,
  linesOn,
  paperOf,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

async function expectWhole(rig, content, settings?) {
  const { status } = await rig.print(content, settings)
  expect([status, rig.printer.lostBytes()]).toEqual(["sent", 0])
  expect(dotsIn(rig.printer.printed())).toBe(
    dotsIn(await rig.bytesOf(content, settings)),
  )
}

describe("pacing", () => {
  test("5,000 characters, 10 copies, lose no byte on the cheap printer", async () => {
    const rig = await connectedRig()
    const attempt = await rig.print(bill(156), { copies: 10 })
    expect(attempt).toMatchObject({ status: "sent", printed: 10 })
    expect(linesOn(rig.printer)).toEqual(Array(10).fill(billLines(156)).flat())
  })

  test.each(MODEL_NAMES)(
    "60 lines are one run of the motor on %s",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      await rig.print(bill(60))
      expect(paperOf(rig.printer).lines).toEqual([
        ...billLines(60),
        "",
        "",
        "",
        "",
      ])
      expect(rig.printer.motorStarts()).toBe(1)
    },
  )

  test.each([
    ["cheap", 0.9],
    ["tired", 1],
    ["basic", 0.9],
    ["silent", 0.9],
    ["eager", 0.9],
  ])(
    "a first 384×1000 photo is whole on %s at %d of its speed",
    async (model, speed) =>
      expectWhole(
        await connectedRig({ printer: { model, speed } }),
        photo(1000),
      ),
  )

  test.each([
    ["a black picture", blackPicture(600), {}],
    [
      "ten cut copies with a QR code",
      { kind: "qr", content: "https://example.org/voucher/5" },
      { copies: 10, cutAtEnd: true },
    ],
  ])(
    "%s loses nothing on the heavy printer",
    async (_what, content, settings) =>
      expectWhole(
        await connectedRig({ printer: { model: "heavy" } }),
        content,
        settings,
      ),
  )

  test.each(MODEL_NAMES)(
    "jobs back to back do not overrun %s",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      const jobs = [bill(60), photo(120), bill(60), photo(120)]
      await rig.run(Promise.all(jobs.map((job) => rig.start(job))))
      expect(linesOn(rig.printer)).toEqual([...billLines(60), ...billLines(60)])
      expect([rasterRowsOn(rig.printer), rig.printer.lostBytes()]).toEqual([
        240, 0,
      ])
    },
  )

  test.each(PACES)(
    "%s sends a photo whole, 512 bytes at most at a time",
    async (pace) => {
      const rig = await connectedRig({
        settings: { pace },
        printer: { model: "good" },
      })
      await expectWhole(rig, photo(300))
      const sizes = rig.printer.writes.map(({ bytes }) => bytes.length)
      expect(Math.max(...sizes)).toBeLessThanOrEqual(512)
    },
  )

  test.each(["cheap", "basic", "silent"])(
    "a photo reaches %s in whole bands of 24 rows",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      await rig.print(photo(240))
      const headers = rig.printer.pieces.filter(
        ({ kind }) => kind === "bandHeader",
      )
      expect(headers.map(({ bytes }) => bytes[6])).toEqual(Array(10).fill(24))
    },
  )

  test.each(["tired", "silent", "heavy"])(
    "column pictures are whole on %s, if it knows no others",
    async (model) => {
      const rig = await connectedRig({
        settings: { pictureCommand: "columns" },
        printer: { model, differences: { knowsRaster: false } },
      })
      await expectWhole(rig, blackPicture(240))
      expect(rasterRowsOn(rig.printer)).toBe(240)
    },
  )

  test.each(["cheap", "silent"])(
    "a sleeping %s printer is woken first",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      await rig.wait(60000)
      rig.printer.fallAsleep()
      await rig.print(text("Awake"))
      rig.restart()
      rig.printer.fallAsleep()
      await rig.connect()
      await rig.print(text("Again"))
      expect(linesOn(rig.printer)).toEqual(["Awake", "Again"])
    },
  )

  test.each(["cheap", "tired", "good", "basic", "silent", "eager"])(
    "frozen for a minute inside a write, the job goes on (%s)",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      rig.atWrite(9, () => rig.bluetooth.freeze(60000))
      await expectWhole(rig, photo(200))
    },
  )
})

describe("sent as a plain sender would", () => {
  test.each([
    ["brisk", true],
    ["good", true],
    ["cheap", false],
    ["heavy", false],
  ])(
    "a black picture is whole on %s: %s, and the next slip is right",
    async (model, isWhole) => {
      const rig = await connectedRig({ printer: { model } })
      const { status } = await rig.print(
        blackPicture(240),
        {},
        { send: sendPlainly },
      )
      expect([status, rasterRowsOn(rig.printer) === 240]).toEqual([
        "sent",
        isWhole,
      ])
      rig.printer.tearOff()
      await rig.print(text("NEXT"))
      expect(paperOf(rig.printer).lines).toEqual(["NEXT", "", "", "", ""])
    },
  )
})

describe("what waits for the paper", () => {
  test.each(MODEL_NAMES)(
    "the count, the next slip and the drawer do, on %s",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      rig.attachDrawer()
      const seen = []
      const look = async () => seen.push(linesOn(rig.printer).length)
      const watcher = {
        beforeSlip: look,
        onPrinted: look,
        beforeAfterJob: look,
      }
      await rig.print(bill(12), { copies: 2 }, { watcher })
      expect(seen).toEqual([0, 12, 12, 24, 24])
    },
  )

  test("no byte of a slip leaves before its start is stored", async () => {
    const rig = await connectedRig()
    void rig.start(
      text("A"),
      {},
      { watcher: { beforeSlip: () => new Promise(() => {}) } },
    )
    await rig.wait(5000)
    expect(linesOn(rig.printer)).toEqual([])
  })

  test.each([
    ["cheap", true],
    ["basic", true],
    ["silent", false],
  ])("the count on %s is confirmed: %s", async (model, isConfirmed) => {
    const rig = await connectedRig({ printer: { model } })
    expect(await rig.print(text("A"))).toMatchObject({
      printed: 1,
      isConfirmed,
    })
  })

  test.each(["cheap", "tired", "basic", "silent"])(
    "progress does, on %s",
    async (model) => {
      const rig = await connectedRig({ printer: { model } })
      const shares = []
      const gaps = []
      rig.printer.onPiece = () => {
        shares.push(rig.attempt.share)
        gaps.push(paperOf(rig.printer).lines.length / 132 - rig.attempt.share)
      }
      const { share } = await rig.print(bill(40), { copies: 3 })
      expect(Math.min(...gaps)).toBeGreaterThan(-0.001)
      expect(Math.max(...gaps)).toBeLessThan(0.15)
      expect([shares, share]).toEqual([[...shares].sort((a, b) => a - b), 1])
    },
  )
})

describe.each(["cheap", "basic", "silent"])("Cancel on %s", (model) => {
  const cutting = () =>
    connectedRig({ settings: { cutAtEnd: true }, printer: { model } })

  test.each([3, 6, 9])(
    "at write %i of a photo finishes the band, feeds and cuts",
    async (write) => {
      const rig = await cutting()
      rig.atWrite(write, rig.cancel)
      expect(await rig.print(photo(400), { copies: 2 })).toMatchObject({
        error: "cancelled",
        printed: 0,
        next: "spoiled",
      })
      expect(rasterRowsOn(rig.printer)).toBeLessThan(150)
      expect(paperOf(rig.printer)).toMatchObject({
        leftover: 0,
        cuts: { length: 1 },
      })

      rig.printer.tearOff()
      await rig.print(text("NEXT"))
      expect(paperOf(rig.printer).lines).toEqual(["NEXT", "", "", "", ""])
    },
  )

  test.each([
    [2, "cancelled"],
    [1, null],
  ])(
    "lets the first of %i bills finish, and counts it",
    async (copies, error) => {
      const rig = await cutting()
      rig.atRow(30, rig.cancel)
      expect(await rig.print(bill(15), { copies })).toMatchObject({
        error,
        printed: 1,
        next: null,
      })
      expect(linesOn(rig.printer)).toEqual(billLines(15))
      expect(paperOf(rig.printer).cuts).toHaveLength(1)
    },
  )

  test("before the first byte sends nothing, and spares the next job", async () => {
    const rig = await cutting()
    const jobs = Promise.all([rig.start(text("A")), rig.start(text("B"))])
    await rig.wait(1)
    rig.cancel()
    expect(await rig.run(jobs)).toMatchObject([
      { error: "cancelled", next: null },
      { error: null },
    ])
    expect(linesOn(rig.printer)).toEqual(["B"])
  })
})
