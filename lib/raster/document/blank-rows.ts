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

/** Drops the blank paper at both ends, and shortens long gaps between. */
export function dropBlankRows(ink: Bitmap): Bitmap {
  const kept: Bitmap[] = []
  let from = 0
  /** The row after the last one with ink. */
  let inkedTo = 0
  for (let row = 0; row < ink.rows; row++) {
    if (inkedBytes(ink, row) === 0) continue
    if (inkedTo === 0) from = Math.max(0, row - MARGIN_ROWS)
    else if (row - inkedTo > LONGEST_GAP_ROWS) {
      kept.push(sliceRows(ink, from, inkedTo))
      from = row - LONGEST_GAP_ROWS
    }
    inkedTo = row + 1
  }
  kept.push(sliceRows(ink, from, Math.min(ink.rows, inkedTo + MARGIN_ROWS)))
  return stackBitmaps(kept)
}

/** Puts a code that ended at `row` between two lines of whatever stood beside it. */
export function onOwnLine(ink: Bitmap, row: number, code: Bitmap): Bitmap {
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
    code,
    quiet,
    sliceRows(ink, to, ink.rows),
  ])
}
