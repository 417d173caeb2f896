import { type Bitmap, blankBitmap, stackBitmaps } from "@/lib/raster/bitmap"
import { onOwnLine } from "@/lib/raster/document/blank-rows"
import { FAINTEST } from "@/lib/raster/document/flat-areas"
import type { Box, OpenPicture, Size } from "@/lib/raster/picture-rasterizer"

const MOST_STRETCH = 2
const LEAST_STRETCH = 1.15
/** The blank paper on each side, besides the paper's own unprinted edge. */
const QUIET_DOTS = 8
/** The ground is read this far before the first bar. */
const GROUND_DOTS = 3

/** One row of the bars, centred and `stretch` times as wide, from the picture itself. */
function drawBars(
  picture: OpenPicture,
  { width, height }: Size,
  bars: Box,
  stretch: number,
): Bitmap | null {
  const rows = bars.height >> 1
  const from = Math.floor((width - bars.width * stretch) / 2)
  const levels = picture.levels(
    { width: width * stretch, height },
    {
      left: bars.left * stretch - from,
      top: bars.top + (rows >> 1),
      width,
      height: rows,
    },
    "grey",
  )
  const sums = new Int32Array(width)
  for (let at = 0; at < levels.length; at++) sums[at % width] += levels[at]
  const margin = from - Math.round(GROUND_DOTS * stretch)
  const away = sums
    .subarray(margin, width - margin)
    .map((sum) => Math.abs(sum - sums[margin]))
  const furthest = Math.max(...away)
  // White bars on a transparent ground have no greys to be drawn from.
  if (furthest < 3 * FAINTEST * rows) return null
  const line = blankBitmap(width, 1)
  away.forEach((sum, index) => {
    const at = margin + index
    if (sum > furthest / 2) line.bits[at >> 3] |= 0x80 >> (at & 7)
  })
  return line
}

/** With the part rows at its ends, and any thin bar just beside it. */
function erase({ bits, bytesPerRow }: Bitmap, bars: Box): void {
  const left = Math.max(0, bars.left - GROUND_DOTS)
  const right = Math.min(8 * bytesPerRow, bars.left + bars.width + GROUND_DOTS)
  for (let row = bars.top - 1; row <= bars.top + bars.height; row++) {
    for (let at = left; at < right; at++)
      bits[row * bytesPerRow + (at >> 3)] &= ~(0x80 >> (at & 7))
  }
}

/** Draws a fine barcode wider, on a line of its own, if the paper has room. */
export function mendBarcode(
  ink: Bitmap,
  bars: Box,
  picture: OpenPicture,
  size: Size,
): Bitmap {
  const stretch = Math.min(
    MOST_STRETCH,
    (size.width - 2 * QUIET_DOTS) / bars.width,
  )
  const line = stretch > LEAST_STRETCH && drawBars(picture, size, bars, stretch)
  if (!line) return ink
  erase(ink, bars)
  const code = stackBitmaps(new Array<Bitmap>(bars.height).fill(line))
  return onOwnLine(ink, bars.top + bars.height, code)
}
