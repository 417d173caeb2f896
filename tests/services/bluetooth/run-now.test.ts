import { connectedRig } from "@/tests/support/printer-rig"
import {
  DRAWER,
  drawerOpenings,
  linesOn,
  paperOf,
  photo,
  rasterRowsOn,
  text,
} from "@/tests/support/printer-rig-slips"

const QUERIES = [0x10, 4, 2, 0x10, 4, 4, 0x10, 4, 3]

test.each(["cheap", "basic", "silent", "chatty"])(
  "asks the status, then sends its bytes and nothing else (%s)",
  async (model) => {
    const rig = await connectedRig({ printer: { model } })
    expect(await rig.run(rig.command(DRAWER))).toHaveLength(0)
    expect([...rig.printer.received()]).toEqual([...QUERIES, ...DRAWER])
  },
)

test("returns the reply, and nothing that came unasked", async () => {
  const rig = await connectedRig({ printer: { model: "chatty" } })
  rig.printer.reply([0x99])
  await rig.wait(50)
  rig.printer.setPaperOut(true)
  rig.printer.reply([0x11])
  expect([...(await rig.run(rig.command([0x10, 0x04, 4])))]).toEqual([0x7e])
})

test.each(["cheap", "silent"])(
  "after an unfinished command the next arrives whole (%s)",
  async (model) => {
    const rig = await connectedRig({ printer: { model } })
    await rig.run(rig.command([0x1b, 0x70, 0x00]))
    await rig.run(rig.command(DRAWER))
    const pulses = rig.printer.pieces.filter(({ bytes }) => bytes[1] === 0x70)
    expect(pulses.map(({ bytes }) => [...bytes])).toEqual([
      [0x1b, 0x70, 0, 0, 0],
      DRAWER,
    ])
    expect(paperOf(rig.printer)).toMatchObject({ rows: 0 })
  },
)

test.each([
  ["paperOut", "setPaperOut"],
  ["coverOpen", "setCoverOpen"],
])(
  "%s is reported, and the command is not left to run later",
  async (code, set) => {
    const rig = await connectedRig()
    rig.printer[set](true)
    await expect(rig.run(rig.command(DRAWER))).rejects.toMatchObject({ code })
    rig.printer[set](false)
    await rig.wait(1000)
    expect(drawerOpenings(rig.printer)).toBe(0)
  },
)

test.each(["cheap", "basic"])(
  "paper that ends within a command is reported (%s)",
  async (model) => {
    const rig = await connectedRig({ printer: { model } })
    rig.printer.endPaperAfterRows(30)
    await expect(
      rig.run(rig.command([0x0a, 0x0a, 0x0a])),
    ).rejects.toMatchObject({
      code: "paperOut",
    })
  },
)

test("can be sent despite a fault that is false", async () => {
  const rig = await connectedRig()
  rig.printer.statusBits = 0x20
  await rig.run(rig.command(DRAWER, { despiteFault: "paperOut" }))
  expect(drawerOpenings(rig.printer)).toBe(1)
})

test("during a photo it waits its turn", async () => {
  const rig = await connectedRig()
  void rig.start(photo(200))
  await rig.wait(200)
  await rig.run(rig.command(DRAWER))
  expect(rasterRowsOn(rig.printer)).toBe(200)
  expect(paperOf(rig.printer).effects).toMatchObject([{ y: 320 }])
})

test("in the wait between two slips, an unfinished one spoils neither", async () => {
  const rig = await connectedRig()
  async function betweenSlips() {
    const commands = [rig.command(DRAWER), rig.command([0x1b, 0x70])]
    await rig.app.queue.pauseUntil(Promise.all(commands).then(() => {}))
    return true
  }
  expect(
    await rig.print(text("Tear"), { copies: 2 }, { watcher: { betweenSlips } }),
  ).toMatchObject({ status: "sent" })
  expect([linesOn(rig.printer), drawerOpenings(rig.printer)]).toEqual([
    ["Tear", "Tear"],
    1,
  ])
})

test("reports a drop, and is not sent again", async () => {
  const rig = await connectedRig()
  rig.printer.dropAfter(QUERIES.length + 2)
  await expect(rig.run(rig.command(DRAWER))).rejects.toMatchObject({
    code: "disconnected",
  })
  await rig.connect()
  expect(drawerOpenings(rig.printer)).toBe(0)
})
