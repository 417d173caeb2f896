import {
  type Bitmap,
  blankBitmap,
  fillRow,
  stackBitmaps,
} from "@/lib/raster/bitmap"
import type { OwnLine } from "@/lib/raster/document/blank-rows"
import type { Box, OpenPicture } from "@/lib/raster/picture-rasterizer"

/** Bars and the spaces between them. The shortest usual code, EAN-8, has 43. */
const FEWEST_STRIPES = 34
const WIDEST_STRIPE = 12
/** Under this mean width, the thinnest stripes have less than 2 dots. */
const FINE_STRIPE = 3.6
const SHORTEST_BARS = 16
const MOST_STRETCH = 2
/** The blank paper on each side, besides the paper's own unprinted edge. */
const QUIET_DOTS = 8
/** The background is read this far before the first bar. */
const MARGIN_DOTS = 3

function dotAt({ bits, bytesPerRow }: Bitmap, x: number, row: number): number {
  return (bits[row * bytesPerRow + (x >> 3)] >> (7 - (x & 7))) & 1
}

/** The columns between which a row has many fine stripes of unlike widths. */
function fineStripesIn(ink: Bitmap, row: number): [number, number] | null {
  const width = 8 * ink.bytesPerRow
  let stripes: number[] = []
  for (let x = 1, first = 0, edge = 0; x <= width + WIDEST_STRIPE + 1; x++) {
    if (x - edge > WIDEST_STRIPE) {
      const isFine = edge - first < FINE_STRIPE * stripes.length
      if (stripes.length >= FEWEST_STRIPES && isFine)
        if (Math.max(...stripes) > 2 * Math.min(...stripes))
          return [first, edge]
      if (stripes.length > 0) stripes = []
    }
    if (x >= width || dotAt(ink, x, row) === dotAt(ink, x - 1, row)) continue
    if (x - edge > WIDEST_STRIPE) first = x
    else stripes.push(x - edge)
    edge = x
  }
  return null
}

/** An upright barcode through this row whose bars are too fine for the paper's dots. */
function fineBarsAt(ink: Bitmap, row: number): Box | null {
  const stripes = fineStripesIn(ink, row)
  if (!stripes) return null
  const [left, right] = stripes
  function isAlike(other: number): boolean {
    let unlike = 0
    for (let x = left; x < right; x++)
      unlike += dotAt(ink, x, row) ^ dotAt(ink, x, other)
    return unlike < (right - left) / 8
  }
  let [top, bottom] = [row, row + 1]
  while (top > 0 && isAlike(top - 1)) top--
  while (bottom < ink.rows && isAlike(bottom)) bottom++
  if (bottom - top < SHORTEST_BARS) return null
  return { left, top, width: right - left, height: bottom - top }
}

export function hasFineBarcode(ink: Bitmap): boolean {
  for (let row = 0; row < ink.rows; row += SHORTEST_BARS)
    if (fineBarsAt(ink, row)) return true
  return false
}

/** One row of the bars, centred and `stretch` times as wide, from the picture itself. */
function drawBars(
  picture: OpenPicture,
  ink: Bitmap,
  bars: Box,
  stretch: number,
): Bitmap | null {
  const width = 8 * ink.bytesPerRow
  const rows = bars.height >> 1
  const from = Math.floor((width - bars.width * stretch) / 2)
  const left = bars.left * stretch - from
  const levels = picture.levels(
    { width: width * stretch, height: ink.rows },
    { left, top: bars.top + (rows >> 1), width, height: rows },
    "grey",
  )
  const means = new Float32Array(width)
  for (let at = 0; at < levels.length; at++)
    means[at % width] += levels[at] / rows
  const margin = from - Math.round(MARGIN_DOTS * stretch)
  const distances = means
    .subarray(margin, width - margin)
    .map((mean) => Math.abs(mean - means[margin]))
  const furthest = Math.max(...distances)
  // White bars on a transparent background have no greys to be drawn from.
  if (furthest < 64) return null
  const line = blankBitmap(width, 1)
  distances.forEach((distance, x) =>
    fillRow(line, 0, margin + x, margin + x + 1, distance > furthest / 2),
  )
  return line
}

/** Takes out each fine barcode that the paper has room to widen, and gives it back wider. */
export function widenBarcodes(ink: Bitmap, picture: OpenPicture): OwnLine[] {
  const room = 8 * ink.bytesPerRow - 2 * QUIET_DOTS
  const lines: OwnLine[] = []
  for (let row = 0; row < ink.rows; row += SHORTEST_BARS) {
    const bars = fineBarsAt(ink, row)
    if (!bars || bars.width > room / 1.15) continue
    const { left, top, width, height } = bars
    const wide = drawBars(
      picture,
      ink,
      bars,
      Math.min(MOST_STRETCH, room / width),
    )
    if (!wide) continue
    for (let y = top - 1; y <= top + height; y++)
      fillRow(ink, y, left - MARGIN_DOTS, left + width + MARGIN_DOTS, false)
    const line = stackBitmaps(new Array<Bitmap>(height).fill(wide))
    lines.push({ row: top + height, line })
  }
  return lines
}
