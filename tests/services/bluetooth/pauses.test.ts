import { connectedRig, createRig } from "@/tests/support/printer-rig"
import {
  bill,
  billLines,
  linesOn,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

describe.each(["cheap", "basic", "eager", "ahead"])(
  "a hot head on %s",
  (model) => {
    test.each([5000, 25000])(
      "for %i ms is waited for, and named",
      async (ms) => {
        const rig = await connectedRig({ printer: { model } })
        rig.atRow(100, () => rig.printer.overheat(ms))
        expect(await rig.print(photo(600))).toMatchObject({
          status: "sent",
          pauses: ["tooHot", null],
        })
        expect([rasterRowsOn(rig.printer), rig.printer.lostBytes()]).toEqual([
          600, 0,
        ])
      },
    )

    test("ends the job after 30 s", async () => {
      const rig = await connectedRig({ printer: { model } })
      rig.atRow(100, () => rig.printer.overheat(60000))
      expect(await rig.print(bill(150))).toMatchObject({
        error: "tooHot",
        printed: 0,
      })
      expect((rig.clock.now() - rig.printer.lastDotMs()) / 30000).toBeCloseTo(
        1,
        0.7,
      )
      expect(rig.printer.lostBytes()).toBe(0)
    })

    test("can be cancelled at once, which leaves the slip in doubt", async () => {
      const rig = await connectedRig({ printer: { model } })
      rig.atRow(100, () => rig.printer.overheat(20000))
      const job = rig.start(bill(20))
      await rig.wait(4000)
      rig.cancel()
      await rig.wait(600)
      expect(rig.attempt).toMatchObject({ error: "cancelled", next: "unsure" })
      await job
    })

    test("before the job holds it back", async () => {
      const rig = await connectedRig({ printer: { model } })
      rig.printer.overheat(5000)
      expect(await rig.print(text("A"))).toMatchObject({
        status: "sent",
        pauses: ["tooHot", null],
      })
      expect(linesOn(rig.printer)).toEqual(["A"])
    })
  },
)

describe("a printer that holds up the write", () => {
  const blocked = async (ms) => {
    const rig = await connectedRig({
      settings: { pace: "fast" },
      printer: { model: "brisk" },
    })
    rig.atRow(100, () => rig.printer.overheat(ms))
    return { rig, job: rig.start(photo(600)) }
  }

  test("for 25 s is waited for", async () => {
    const { rig, job } = await blocked(25000)
    expect(await rig.run(job)).toMatchObject({
      status: "sent",
      pauses: ["stalled", null],
    })
    expect(rasterRowsOn(rig.printer)).toBe(600)
  })

  test("can be cancelled", async () => {
    const { rig, job } = await blocked(25000)
    await rig.wait(5000)
    rig.cancel()
    await rig.wait(10)
    expect(rig.attempt).toMatchObject({ error: "cancelled", next: "spoiled" })
    await job
  })

  test("for good ends in an error, and the app stays usable", async () => {
    const rig = await connectedRig()
    rig.atWrite(2, () => rig.printer.stall(true))
    expect(await rig.print(photo(200))).toMatchObject({ error: "stalled" })
    expect(rig.chip()).toBe("disconnected")
    expect(await rig.connect()).toBe("failed")

    rig.printer.stall(false)
    await rig.connect()
    await rig.print(text("NEXT"))
    expect(linesOn(rig.printer)).toEqual(["NEXT"])
  })
})

test.each([true, false])(
  "XOFF holds the writes, and the job is whole (XON follows: %s)",
  async (sendsXon) => {
    const rig = await connectedRig({ printer: { model: "silent" } })
    rig.atWrite(3, () => rig.printer.reply([0x13]))
    const job = rig.start(photo(300))
    await rig.wait(300)
    const { length } = rig.printer.writes
    await rig.wait(3000)
    expect(rig.printer.writes).toHaveLength(length)
    if (sendsXon) rig.printer.reply([0x11])
    expect(await rig.run(job)).toMatchObject({ status: "sent" })
    expect([rasterRowsOn(rig.printer), rig.printer.lostBytes()]).toEqual([
      300, 0,
    ])
  },
)

describe.each(["tired", "basic", "silent", "eager"])(
  "bytes that %s sends unasked",
  (model) => {
    test.each(["READY", "OK\r\n", "\x1a\x0f\x0c", "ERROR\r\n", "connected"])(
      "%j, at every write and whole or byte by byte, change nothing",
      async (word) => {
        const rig = createRig({ printer: { model } })
        const bytes = [...Buffer.from(word)]
        let writes = 0
        rig.printer.onWrite = () => {
          if (writes++ % 2) rig.printer.reply(bytes)
          else for (const byte of bytes) rig.printer.reply([byte])
        }
        await rig.connect()
        for (const content of [photo(200), bill(10)])
          expect(await rig.print(content)).toMatchObject({
            status: "sent",
            pauses: [],
          })
        expect([
          rasterRowsOn(rig.printer),
          linesOn(rig.printer),
          rig.printer.lostBytes(),
        ]).toEqual([200, billLines(10), 0])
      },
    )
  },
)

test("an XON each second for an idle hour leaves it connected", async () => {
  const rig = await connectedRig({ printer: { model: "chatty" } })
  await rig.wait(3600000)
  expect(rig.chip()).toBe("Printer 1")
  await rig.print(text("Still"))
  expect(linesOn(rig.printer)).toEqual(["Still"])
})

test("a fault that is not repeated is not believed", async () => {
  const rig = await connectedRig()
  rig.printer.statusBits = 0x60
  rig.atWrite(2, () => (rig.printer.statusBits = 0))
  expect(await rig.print(text("A"))).toMatchObject({ status: "sent" })
})
