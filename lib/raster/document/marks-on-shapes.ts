import type { YieldToScreen } from "@/lib/clock"
import type { Bitmap, Greys } from "@/lib/raster/bitmap"
import type { Contrast } from "@/lib/raster/document/contrast"
import { FAINTEST } from "@/lib/raster/document/flat-areas"
import type { Grounds } from "@/lib/raster/document/grounds"

/**
 * Dark letters on an orange badge stand out from the page just as the badge
 * does, and would merge with it. This leaves them white in a solid shape.
 */
export async function clearMarksOnShapes(
  { bits }: Bitmap,
  { width }: Greys,
  { runs: { starts, ends }, shapes }: Grounds,
  { ofPixel }: Contrast,
  yieldToScreen?: YieldToScreen,
): Promise<void> {
  /** Redraws what lies between two runs of a shape whose contrast is `own`. */
  function redraw(from: number, to: number, own: number): void {
    let peak = 0
    for (let at = from; at < to; at++) {
      const away = ofPixel[at]
      if (away === 0) return
      if (away > peak) peak = away
    }
    if (peak < own + 1.5 * FAINTEST) return
    for (let at = from; at < to; at++) {
      const isShape = ofPixel[at] < (own + peak) / 2 && ofPixel[at] > own / 2
      if (isShape) bits[at >> 3] |= 0x80 >> (at & 7)
      else bits[at >> 3] &= ~(0x80 >> (at & 7))
    }
  }

  for (const { runs } of shapes) {
    for (let index = 1, count = runs.length; index < count; index++) {
      const from = ends[runs[index - 1]]
      const to = starts[runs[index]]
      const isOneRow = to - from + 1 === (to % width) - ((from - 1) % width)
      const own = ofPixel[from - 2]
      if (isOneRow && own > 1.3 * FAINTEST) redraw(from, to, own)
    }
    await yieldToScreen?.()
  }
}
