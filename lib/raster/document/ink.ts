import type { YieldToScreen } from "@/lib/clock"
import { type Bitmap, blankBitmap } from "@/lib/raster/bitmap"
import { COLUMNS } from "@/lib/raster/document/cells"
import {
  type Contrast,
  eachCell,
  FAINTEST,
} from "@/lib/raster/document/contrast"
import { isOnRuling, isRuled } from "@/lib/raster/document/ruling"

/** Ink begins this far along from the least contrast around a pixel to the most. */
const INK_SHARE = 0.42
/** Two colours of one shape that are this far apart print as white and black. */
const TWO_TONES = 64

/** One threshold for each cell, from the contrast in it and its eight neighbours. */
export async function drawInk(
  contrast: Contrast,
  yieldToScreen?: YieldToScreen,
): Promise<Bitmap> {
  const { width, height, ofPixel, least, most } = contrast
  const bitmap = blankBitmap(width, height)
  const { bits } = bitmap
  const hasRuling = isRuled(contrast)

  function draw(
    cell: number,
    first: number,
    across: number,
    end: number,
  ): void {
    if (most[cell] < FAINTEST) return
    let low = 255
    let high = 0
    for (let row = cell - COLUMNS; row <= cell + COLUMNS; row += COLUMNS) {
      for (let other = row - 1; other <= row + 1; other++) {
        if (least[other] < low) low = least[other]
        if (most[other] > high) high = most[other]
      }
    }
    if (high - low < TWO_TONES) low = 0
    const threshold = low + INK_SHARE * (high - low)
    for (let start = first; start < end; start += width) {
      for (let at = start; at < start + across; at++) {
        const own = ofPixel[at]
        if (own < threshold / 2) continue
        // Scaling has blurred thin strokes and the gaps between them.
        const around =
          ofPixel[at - 1] +
          ofPixel[at + 1] +
          ofPixel[at - width] +
          ofPixel[at + width]
        // At the picture's edge a neighbour is missing, and the sum is NaN.
        if (own + (own - around / 4 || 0) < threshold) continue
        if (hasRuling && isOnRuling(contrast, at)) continue
        bits[at >> 3] |= 0x80 >> (at & 7)
      }
    }
  }
  await eachCell(contrast, most, draw, yieldToScreen)
  return bitmap
}
