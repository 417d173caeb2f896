import { connectedRig } from "@/tests/support/printer-rig"
import { paperOf, photo } from "@/tests/support/printer-rig-slips"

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
  rig.printer.onPiece = () => void (count++ === point && stop(rig.printer))
  const attempt = await rig.print(photo(PICTURE_ROWS))
  await rig.wait(3000)
  return { rig, attempt }
}

/** The user looks at a slip that is in doubt, and counts it if it is whole. */
export async function printWhatIsLeft(rig, { printed, next }, whole) {
  expect(whole - printed).toBeGreaterThanOrEqual(0)
  expect(whole - printed).toBeLessThanOrEqual(next === "unsure" ? 1 : 0)
  if (whole < 3)
    expect(
      await rig.print(photo(PICTURE_ROWS), { copies: 3 - whole }),
    ).toMatchObject({ status: "sent" })
}
