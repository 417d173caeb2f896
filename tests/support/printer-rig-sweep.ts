import { copiesLeft } from "@/lib/sending/history/history-entry"
import { connectedRig } from "@/tests/support/printer-rig"
import { paperOf, photo } from "@/tests/support/printer-rig-slips"

export const MODELS = [
  "cheap",
  "tired",
  "good",
  "chatty",
  "basic",
  "eager",
  "silent",
]

/** Two lines, two bands and two lines, with a feed and a cut. */
const SETTINGS = {
  copies: 3,
  cutAtEnd: true,
  feedLines: 2,
  defaultText: "Top\nShop",
  secondText: "Thanks\nEnd",
}
const PICTURE_ROWS = 30
const SLIP_ROWS = 4 * 30 + PICTURE_ROWS
export const FEED_ROWS = 2 * 30
export const COPY_ROWS = SLIP_ROWS + FEED_ROWS

/** The slips that are all there, and not in two parts on two rolls. */
export function wholeSlips(printer, rollEnd = -1) {
  const { elements } = paperOf(printer)
  return elements.filter(({ text, y }) => {
    if (text !== "Top" || (y < rollEnd && rollEnd < y + SLIP_ROWS)) return false
    const slip = elements.filter(
      (element) => element.y >= y && element.y < y + SLIP_ROWS,
    )
    const rows = slip.reduce((sum, mark) => sum + (mark.bitmap?.rows ?? 0), 0)
    const words = slip.flatMap((mark) => mark.text ?? []).join()
    return words === "Top,Shop,Thanks,End" && rows === PICTURE_ROWS
  }).length
}

/** Each line, and both ends of each band and of each run of commands. */
export async function pointsOn(model) {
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

export async function stopAt(model, point, stop) {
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

export async function printWhatIsLeft(rig, entry) {
  if (copiesLeft(entry) > 0)
    expect(await rig.printRest(entry)).toMatchObject({ status: "sent" })
  await rig.wait(3000)
}
