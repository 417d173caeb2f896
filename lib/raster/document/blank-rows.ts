import {
  type Bitmap,
  blankBitmap,
  inkedBytes,
  sliceRows,
  stackBitmaps,
} from "@/lib/raster/bitmap"

/** Enough for a QR code at an end to be clear of the text next to it. */
const MARGIN_ROWS = 12
const LONGEST_GAP_ROWS = 32
const QUIET_ROWS = 16
/** Ink that is closer than this belongs together, as a dot does to its i. */
const NEAR_ROWS = 8
/** Fewer dots than this on their own are dust, or the corner of a card. */
const FEWEST_DOTS = 20

type Block = { top: number; bottom: number; dots: number }

function inkedBlocks({ bits, bytesPerRow }: Bitmap): Block[] {
  const blocks: Block[] = []
  for (let at = 0, block: Block | undefined; at < bits.length; at++) {
    if (bits[at] === 0) continue
    const row = Math.floor(at / bytesPerRow)
    if (!block || row > block.bottom + NEAR_ROWS)
      blocks.push((block = { top: row, bottom: row, dots: 0 }))
    block.bottom = row + 1
    for (let rest = bits[at]; rest > 0; rest &= rest - 1) block.dots++
  }
  return blocks.filter(({ dots }) => dots >= FEWEST_DOTS)
}

/** Drops the blank paper at both ends, and shortens long gaps between. */
export function dropBlankRows(ink: Bitmap): Bitmap {
  const blank = (rows: number, most: number): Bitmap =>
    blankBitmap(8 * ink.bytesPerRow, Math.min(rows, most))
  const kept: Bitmap[] = []
  let end = 0
  for (const { top, bottom } of inkedBlocks(ink)) {
    const gap = blank(top - end, end > 0 ? LONGEST_GAP_ROWS : MARGIN_ROWS)
    kept.push(gap, sliceRows(ink, top, bottom))
    end = bottom
  }
  return stackBitmaps([...kept, blank(ink.rows - end, MARGIN_ROWS)])
}

/** A code that was enlarged, and the row at which it ended before. */
export type OwnLine = { row: number; line: Bitmap }

/** Puts the code between two lines of whatever stood beside it. */
export function onOwnLine(ink: Bitmap, { row, line }: OwnLine): Bitmap {
  const isBlank = (at: number): boolean => inkedBytes(ink, at) === 0
  let to = Math.min(ink.rows, row)
  while (to < ink.rows && !isBlank(to)) to++
  let from = to
  while (from > 0 && isBlank(from - 1)) from--
  while (to < ink.rows && isBlank(to)) to++
  const quiet = blankBitmap(8 * ink.bytesPerRow, QUIET_ROWS)
  return stackBitmaps([
    sliceRows(ink, 0, from),
    quiet,
    line,
    quiet,
    sliceRows(ink, to, ink.rows),
  ])
}
