import { reportsOf } from "@/lib/sending/learned"
import { MODEL_NAMES } from "@/scripts/model-printers"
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

const WAITING = ["cheap", "tired", "good", "chatty"]
const SILENT = ["silent", "brisk", "heavy"]

async function expectPhotoWhole(rig, rows = 300) {
  rig.printer.tearOff()
  const { status } = await rig.print(photo(rows))
  expect([status, rasterRowsOn(rig.printer), rig.printer.lostBytes()]).toEqual([
    "sent",
    rows,
    0,
  ])
}

test.each(MODEL_NAMES)(
  "one bill shows what %s reports, and how early its marks are",
  async (model) => {
    const rig = await connectedRig({ printer: { model } })
    await rig.print(bill(12))
    await rig.wait(10)
    const leadRows = WAITING.includes(model)
      ? 30
      : model === "ahead"
        ? 200
        : null
    expect(rig.learned().leadRows).toBe(leadRows)
    expect(reportsOf(rig.learned())).toEqual({
      faults: !SILENT.includes(model),
      progress: leadRows !== null,
    })
  },
)

test.each(["cheap", "good", "eager"])(
  "a first photo proves the marks of %s, if they wait",
  async (model) => {
    const rig = await connectedRig({ printer: { model } })
    await rig.print(photo(240), { feedLines: 0 })
    expect(reportsOf(rig.learned()).progress).toBe(model !== "eager")
  },
)

test("marks on arrival are not proven by a link that is as slow as paper", async () => {
  const rig = await connectedRig({
    printer: { model: "eager", speed: 0.8, linkBytesPerSecond: 11500 },
  })
  await expectPhotoWhole(rig, 600)
  await rig.print(bill(40))
  expect(rig.learned().leadRows).toBeNull()
})

test("marks on arrival with every reply 1.1 s late lose nothing, also after a restart", async () => {
  const rig = createRig({ printer: { model: "eager" } })
  rig.printer.delayReplies(Infinity, 1100)
  await rig.connect()
  await rig.print(bill(10))
  await expectPhotoWhole(rig)
  rig.restart()
  await rig.connect()
  await expectPhotoWhole(rig)
  expect(rig.learned()).toMatchObject({ markByte: 0, leadRows: null })
})

test.each([30, 200])(
  "a proof with a lead of %i rows is withdrawn from marks that are too fast",
  async (leadRows) => {
    const rig = await connectedRig({ printer: { model: "eager" } })
    await rig.wait(10)
    rig.disk.learned.set(rig.printer.address, { ...rig.learned(), leadRows })
    rig.restart()
    await rig.connect()
    await expectPhotoWhole(rig)
    expect(rig.learned().leadRows).toBeNull()
  },
)

test("the proof outlives a restart", async () => {
  const rig = await connectedRig({ printer: { model: "good" } })
  await rig.print(bill(5))
  await rig.wait(10)
  rig.restart()
  await rig.connect()
  await expectPhotoWhole(rig)
  expect(rig.printer.motorStarts()).toBe(1)
})

test.each([
  ["sets 0x60 in its marks", { model: "tired", markBits: 0x60 }],
  [
    "queues status queries behind its work",
    { model: "tired", differences: { answersStatus: "inTurn" } },
  ],
  [
    "queues them and has no marks",
    { model: "basic", differences: { answersStatus: "inTurn" } },
  ],
  [
    "answers only marks",
    { model: "tired", differences: { answersStatus: "never" } },
  ],
])(
  "a printer that %s prints whole, with no false alarm",
  async (_what, printer) => {
    const rig = await connectedRig({ printer })
    await expectPhotoWhole(rig)
    expect(await rig.print(bill(150), { copies: 2 })).toMatchObject({
      status: "sent",
      pauses: [],
    })
    expect(linesOn(rig.printer)).toEqual([...billLines(150), ...billLines(150)])
  },
)

test.each(["status", "mark"])(
  "one lost %s reply neither earns a proof nor prevents it",
  async (kind) => {
    for (const model of ["eager", "tired"]) {
      for (const write of [1, 2, 3, 5, 9]) {
        const rig = createRig({ printer: { model } })
        rig.atWrite(write, () => rig.printer.missReplies(1, kind))
        await rig.connect()
        await expectPhotoWhole(rig, 240)
        expect([write, reportsOf(rig.learned()).progress]).toEqual([
          write,
          model === "tired",
        ])
      }
    }
  },
)

test("a lost mark costs a pause, and no count", async () => {
  const rig = await connectedRig()
  rig.atRow(90, () => rig.printer.missReplies(1, "mark"))
  expect(await rig.print(bill(20), { copies: 2 })).toMatchObject({
    status: "sent",
    printed: 2,
  })
  expect(paperOf(rig.printer).lines).toHaveLength(48)
})

test("a tired printer that had no paper when it connected is safe too", async () => {
  const rig = createRig({ printer: { model: "tired" } })
  rig.printer.setPaperOut(true)
  await rig.connect()
  expect(await rig.print(text("A"))).toMatchObject({ error: "paperOut" })
  rig.printer.setPaperOut(false)
  await rig.wait(1000)
  await expectPhotoWhole(rig)
})

test.each(["beforeCopy", "afterCopy"])(
  "the answer to a query attached %s is not taken for a mark",
  async (attachment) => {
    const rig = await connectedRig()
    rig.disk.commands.push({ value: "1D 72 01 1D 72 01", attachment })
    const counted = []
    const onPrinted = () => counted.push(linesOn(rig.printer).length)
    await rig.print(bill(5), { copies: 3 }, { watcher: { onPrinted } })
    expect(counted).toEqual([5, 10, 15])
  },
)
