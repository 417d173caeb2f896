import type { YieldToScreen } from "@/lib/clock"
import { type Bitmap, blankBitmap, type Greys } from "@/lib/raster/bitmap"
import type { Contrast } from "@/lib/raster/document/contrast"
import { FAINTEST } from "@/lib/raster/document/flat-areas"
import { inStrips } from "@/lib/raster/strips"

/** A pixel is ink from this share of the strongest contrast around it. */
const INK_SHARE = 0.42
const SHARPENING = 1
const THICKEST_BORDER = 5

/** Whether a pixel is only where one ground gives way to another. */
function isOnBorder(
  levels: Uint8Array,
  ofPixel: Uint8Array,
  width: number,
  at: number,
): boolean {
  const reach = THICKEST_BORDER * width
  let above = at - width
  while (ofPixel[above] !== 0 && above >= at - reach) above -= width
  let below = at + width
  while (ofPixel[below] !== 0 && below <= at + reach) below += width
  const hasAbove = above >= at - reach
  const hasBelow = below <= at + reach
  if (!hasAbove && !hasBelow) return false

  const level = levels[at]
  const next = at - above < below - at ? above : below
  const isNextTo = next >= at - 2 * width && next <= at + 2 * width
  if (isNextTo && Math.abs(levels[next] - level) < ofPixel[at] / 2) return true
  const near = levels[hasAbove ? above : below] - level
  if (hasAbove && hasBelow && below - above <= reach + width) {
    const far = levels[below] - level
    const slack = (near > far ? near - far : far - near) / 4
    if (near <= slack || far <= slack) {
      if (near >= -slack || far >= -slack) return true
    }
  }
  // The tip of a corner has its own ground on a diagonal.
  for (let corner = 0; corner < 4; corner++) {
    const beside = at + (corner & 1 ? 3 : -3) + (corner & 2 ? 3 : -3) * width
    if (ofPixel[beside] === 0 && (levels[beside] - level) / near < 0.25)
      return true
  }
  return false
}

/** Pencil in dim light is writing, and a smudge as faint beside print is not. */
function faintestIn({ ofSquare }: Contrast): number {
  let [sum, count] = [0, 0]
  for (let at = 0, length = ofSquare.length; at < length; at += 3) {
    const peak = ofSquare[at]
    if (peak < FAINTEST / 2) continue
    // Weighted by itself, so that the strokes outweigh the grain.
    sum += peak * peak
    count += peak
  }
  const usual = count > 0 ? sum / count : 0
  return Math.max(0.6 * FAINTEST, Math.min(1.3 * FAINTEST, 0.35 * usual))
}

function inkRow(
  greys: Greys,
  { ofPixel, ofSquare, marks, groundsOfRow }: Contrast,
  faintest: number,
  row: number,
  bits: Uint8Array,
): void {
  const { width, height, levels } = greys
  const columns = width / 4
  const rowStart = row * width
  const up = row > 0 ? width : 0
  const down = row < height - 1 ? width : 0
  // The four squares nearest to a pixel reach at least two pixels each way.
  const upper = (Math.max(row - 2, 0) >> 2) * columns
  const lower = (Math.min(row + 2, height - 1) >> 2) * columns
  const stretches = marks[row]
  if (stretches.length === 0) return
  const isSteady = groundsOfRow
    .subarray(Math.max(0, row - THICKEST_BORDER), row + THICKEST_BORDER + 1)
    .every((crossed) => crossed === groundsOfRow[row])
  for (let index = 0; index < stretches.length; index += 3) {
    const to = stretches[index + 1]
    const mayBeBorder = !isSteady || stretches[index + 2] === 0
    for (let at = stretches[index]; at < to;) {
      const next = (at - rowStart + 2) >> 2
      const left = next > 0 ? next - 1 : 0
      const right = next < columns ? next : left
      // Hermes would make a call of Math.max.
      let peak = ofSquare[upper + left]
      let other = ofSquare[upper + right]
      if (other > peak) peak = other
      if ((other = ofSquare[lower + left]) > peak) peak = other
      if ((other = ofSquare[lower + right]) > peak) peak = other
      let end = rowStart + 4 * next + 2
      if (end > to) end = to
      if (peak < faintest) {
        at = end
        continue
      }
      const least = peak * INK_SHARE
      const surelyNot = peak * 0.2
      const surely = peak * 0.8
      for (; at < end; at++) {
        const away = ofPixel[at]
        if (away < surelyNot) continue
        if (away < surely) {
          // Scaling has blurred thin strokes and the gaps between them.
          const around =
            ofPixel[at - 1] +
            ofPixel[at + 1] +
            ofPixel[at - up] +
            ofPixel[at + down]
          if (away + SHARPENING * (away - around / 4) < least) continue
        }
        if (!mayBeBorder || !isOnBorder(levels, ofPixel, width, at))
          bits[at >> 3] |= 0x80 >> (at & 7)
      }
    }
  }
}

export async function drawInk(
  greys: Greys,
  contrast: Contrast,
  yieldToScreen?: YieldToScreen,
): Promise<Bitmap> {
  const faintest = faintestIn(contrast)
  const bitmap = blankBitmap(greys.width, greys.height)
  await inStrips(
    greys.height,
    (top, bottom) => {
      for (let row = top; row < bottom; row++)
        inkRow(greys, contrast, faintest, row, bitmap.bits)
    },
    yieldToScreen,
  )
  return bitmap
}
