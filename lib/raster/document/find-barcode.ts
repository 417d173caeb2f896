import type { YieldToScreen } from "@/lib/clock"
import type { Bitmap } from "@/lib/raster/bitmap"
import { dotsIn, edgesInRow } from "@/lib/raster/document/ink-runs"
import type { Box } from "@/lib/raster/picture-rasterizer"
import { inStrips } from "@/lib/raster/strips"

/** Bars and the spaces between them. The shortest usual code, EAN-8, has 43. */
const FEWEST_STRIPES = 34
const WIDEST_STRIPE = 12
/** Under this mean width, the thinnest stripes have less than 2 dots. */
const FINE_STRIPE = 3.6
const SHORTEST_BARS = 16

/** The columns between which a row has many fine stripes of unlike widths. */
function fineStripesIn(ink: Bitmap, row: number): [number, number] | null {
  const edges = edgesInRow(ink, row)
  if (edges.length <= FEWEST_STRIPES) return null
  let [first, thinnest, widest] = [0, Infinity, 0]
  for (let at = 0; at < edges.length; at++) {
    const stripe = (edges[at + 1] ?? Infinity) - edges[at]
    if (stripe <= WIDEST_STRIPE) {
      if (stripe < thinnest) thinnest = stripe
      if (stripe > widest) widest = stripe
      continue
    }
    const count = at - first
    const isFine = edges[at] - edges[first] < FINE_STRIPE * count
    if (count >= FEWEST_STRIPES && isFine && widest > 2 * thinnest)
      return [edges[first], edges[at]]
    first = at + 1
    thinnest = Infinity
    widest = 0
  }
  return null
}

/** How far the stripes of a row go on, up and down. */
function barsThrough(
  { bits, bytesPerRow, rows }: Bitmap,
  row: number,
  [left, right]: [number, number],
): Box {
  const width = right - left
  function isAlike(other: number): boolean {
    let unlike = 0
    for (let at = left >> 3; 8 * at < right; at++)
      unlike += dotsIn(
        bits[row * bytesPerRow + at] ^ bits[other * bytesPerRow + at],
      )
    return unlike < width / 8
  }
  let [top, bottom] = [row, row + 1]
  while (top > 0 && isAlike(top - 1)) top--
  while (bottom < rows && isAlike(bottom)) bottom++
  return { left, top, width, height: bottom - top }
}

/** The first upright barcode whose bars are too fine for the paper's dots. */
export async function findFineBarcode(
  ink: Bitmap,
  yieldToScreen?: YieldToScreen,
): Promise<Box | null> {
  let found: Box | null = null
  await inStrips(
    ink.rows,
    (top, bottom) => {
      for (let row = top; row < bottom && !found; row += SHORTEST_BARS) {
        const columns = fineStripesIn(ink, row)
        const bars = columns && barsThrough(ink, row, columns)
        if (bars && bars.height >= SHORTEST_BARS) found = bars
      }
    },
    yieldToScreen,
  )
  return found
}
