import { copiesLeft } from "@/lib/sending/history-entry"
import { connectedRig } from "@/tests/support/printer-rig"
import { paperOf, photo } from "@/tests/support/printer-rig-slips"

const MODELS = ["cheap", "tired", "good", "chatty", "basic", "eager", "silent"]

/** Two lines, two bands and two lines, with a feed and a cut. */
const SETTINGS = {
  ...{ copies: 3, cutAtEnd: true, feedLines: 2 },
  ...{ defaultText: "Top\nShop", secondText: "Thanks\nEnd" },
}
const PICTURE_ROWS = 30
const SLIP_ROWS = 4 * 30 + PICTURE_ROWS
const FEED_ROWS = 2 * 30
const COPY_ROWS = SLIP_ROWS + FEED_ROWS

/** The slips that are all there, and not in two parts on two rolls. */
function wholeSlips(printer, rollEnd = -1) {
  const { marks } = paperOf(printer)
  return marks.filter(({ text, y }) => {
    if (text !== "Top" || (y < rollEnd && rollEnd < y + SLIP_ROWS)) return false
    const slip = marks.filter((mark) => mark.y >= y && mark.y < y + SLIP_ROWS)
    const rows = slip.reduce((sum, mark) => sum + (mark.bitmap?.rows ?? 0), 0)
    const words = slip.flatMap((mark) => mark.text ?? []).join()
    return words === "Top,Shop,Thanks,End" && rows === PICTURE_ROWS
  }).length
}

/** Each line, and both ends of each band and of each run of commands. */
async function pointsOn(model) {
  const rig = await connectedRig({ printer: { model }, settings: SETTINGS })
  await rig.print(photo(PICTURE_ROWS))
  expect(wholeSlips(rig.printer)).toBe(3)
  const { pieces } = rig.printer
  const isRow = (at) => pieces[at]?.rows === 1
  const isQuery = ({ bytes }) => bytes[0] === 0x10 || bytes[1] === 0x72
  const commands = [...pieces.keys()].filter((at) => !isQuery(pieces[at]))
  return commands.filter((at, index) =>
    isRow(at)
      ? !isRow(at + 1) || !isRow(at - 1)
      : pieces[at].rows > 0 ||
        pieces[commands[index + 1]]?.rows !== 0 ||
        pieces[commands[index - 1]]?.rows !== 0,
  )
}

async function stopAt(model, point, stop) {
  const rig = await connectedRig({ printer: { model }, settings: SETTINGS })
  let count = 0
  let rowsAtStop
  rig.printer.onPiece = () => {
    if (count++ !== point) return
    rowsAtStop = paperOf(rig.printer).rows
    stop(rig.printer)
  }
  const entry = await rig.print(photo(PICTURE_ROWS))
  await rig.wait(3000)
  return { rig, entry, rowsAtStop, whole: wholeSlips(rig.printer) }
}

async function printWhatIsLeft(rig, entry) {
  if (copiesLeft(entry) > 0)
    expect(await rig.printRest(entry)).toMatchObject({ status: "sent" })
  await rig.wait(3000)
}

describe.each(MODELS)("a three-copy job on %s", (model) => {
  let points
  beforeAll(async () => void (points = await pointsOn(model)))

  test.each(["keeps", "drops"])(
    "paper ends at every segment, and the printer %s its buffer",
    async (atRollChange) => {
      for (const point of points) {
        const { rig, entry, whole } = await stopAt(model, point, (printer) => {
          printer.atRollChange = atRollChange
          printer.endPaperAfterRows(0)
        })
        if (model === "silent") {
          // Nothing tells the app. The manual says so.
          expect(entry).toMatchObject({ status: "sent", copiesSent: 3 })
          continue
        }
        const rollEnd = paperOf(rig.printer).rows
        rig.printer.setPaperOut(false)
        await printWhatIsLeft(rig, entry)
        expect([
          point,
          entry.copiesSent,
          wholeSlips(rig.printer, rollEnd),
        ]).toEqual([point, whole, 3])
      }
    },
  )

  test.each([
    ["the link drops", (printer) => printer.drop()],
    ["the power is cut", (printer) => printer.setPower(false)],
    [
      "the power is cut unnoticed",
      (printer) => [printer.vanish(), printer.setPower(false)],
    ],
  ])("%s at every segment", async (fault, stop) => {
    for (const point of points) {
      const { rig, entry, whole, rowsAtStop } = await stopAt(model, point, stop)
      if (model === "silent" && fault.endsWith("unnoticed")) {
        expect(entry).toMatchObject({ status: "sent", copiesSent: 3 })
        continue
      }
      // Its confirmation was lost with the link, so the user is asked to look.
      if (entry.nextCopy === "unsure" && whole === entry.copiesSent + 1) {
        const rowsToGo = whole * COPY_ROWS - FEED_ROWS - rowsAtStop
        if (model !== "silent") expect(rowsToGo).toBeLessThanOrEqual(3 * 30)
        void rig.app.log.amend(entry, { copiesSent: whole, nextCopy: null })
      }
      rig.printer.drop()
      rig.printer.setPower(true)
      await rig.connect()
      const latest = rig.app.log.latest(entry)
      await printWhatIsLeft(rig, latest)
      expect([point, latest.copiesSent, wholeSlips(rig.printer)]).toEqual([
        point,
        whole,
        3,
      ])
    }
  })
})
