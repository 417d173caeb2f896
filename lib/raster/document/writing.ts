import type { YieldToScreen } from "@/lib/clock"
import type { Area, Runs } from "@/lib/raster/areas"
import type { Bitmap } from "@/lib/raster/bitmap"
import { findInkAreas } from "@/lib/raster/document/ink-runs"

/** Ink that hangs together: a letter, a joined word, a bar or a shape. */
type Blot = {
  left: number
  right: number
  top: number
  height: number
  dots: number
  /** Its runs of ink along rows: how many, and their mean length. */
  runs: number
  stroke: number
}

const SMALLEST_BLOT = 6
/** Blots are in reading order, and a neighbour is looked for among this many. */
const NEARBY = 40

function blotOf(area: Area, { starts, ends }: Runs, width: number): Blot {
  const { runs, pixels: dots } = area
  let left = width
  let right = 0
  for (let index = 0, count = runs.length; index < count; index++) {
    const start = starts[runs[index]]
    const column = start % width
    const end = column + ends[runs[index]] - start
    if (column < left) left = column
    if (end > right) right = end
  }
  const top = Math.floor(starts[runs[0]] / width)
  const height = Math.floor(starts[runs[runs.length - 1]] / width) + 1 - top
  const stroke = dots / runs.length
  return { left, right, top, height, dots, runs: runs.length, stroke }
}

function isBeside(a: Blot, b: Blot): boolean {
  const tall = a.height > b.height ? a.height : b.height
  const gap = a.left < b.left ? b.left - a.right : a.left - b.right
  if (gap > tall || gap < -tall / 3) return false
  const short = a.height + b.height - tall
  const offLine = Math.min(
    Math.abs(a.top - b.top),
    Math.abs(a.top + a.height - b.top - b.height),
  )
  return tall <= 1.8 * short && offLine <= 1 + short / 6
}

/** Those that have one of their own size beside them, on the same line. */
function inLines(blots: Blot[]): Blot[] {
  const hasNeighbour = new Uint8Array(blots.length)
  blots.forEach((blot, index) => {
    const last = Math.min(blots.length, index + NEARBY)
    const lowest = blot.top + blot.height / 2
    for (let at = index + 1; at < last && blots[at].top <= lowest; at++) {
      if (isBeside(blot, blots[at])) hasNeighbour[index] = hasNeighbour[at] = 1
    }
  })
  return blots.filter((_, index) => hasNeighbour[index])
}

function isBar({ height, runs, stroke }: Blot): boolean {
  return height >= 15 && runs <= 1.1 * height && stroke < height / 4
}

/** Many upright bars of one height and of unlike widths. */
function hasBarcode(blots: Blot[]): boolean {
  const bars = blots.filter(isBar)
  if (bars.length < 15) return false
  const usual = bars.sort((a, b) => a.height - b.height)[bars.length >> 1]
  const widths = bars
    .filter(({ height }) => Math.abs(height / usual.height - 1) < 0.2)
    .map(({ stroke }) => stroke)
    .sort((a, b) => a - b)
  const fifth = Math.floor(widths.length / 5)
  return widths.length >= 15 && widths.at(-fifth)! > 1.6 * widths[fifth]
}

const dotsIn = (blots: Blot[]): number =>
  blots.reduce((sum, { dots }) => sum + dots, 0)

/**
 * Whether a picture's ink is writing or a barcode. The more of the picture is
 * `tones`, the plainer the evidence must be.
 */
export async function isWriting(
  ink: Bitmap,
  tones: number,
  yieldToScreen?: YieldToScreen,
): Promise<boolean> {
  const size = { width: 8 * ink.bytesPerRow, height: ink.rows }
  const { runs, areas } = await findInkAreas(ink, SMALLEST_BLOT, yieldToScreen)
  const blots = areas.map((area) => blotOf(area, runs, size.width))
  // Grain and ready-made dithering fall apart into specks.
  const runsInBlots = blots.reduce((sum, blot) => sum + blot.runs, 0)
  const specks = runs.starts.length - runsInBlots
  if (specks > Math.min(0.8 * runsInBlots, 20 + 6 * blots.length)) return false

  const strokes = blots.filter(
    (blot) =>
      blot.height >= 4 &&
      blot.height <= 0.3 * size.width &&
      blot.stroke <= Math.max(5, blot.height / 2.2) &&
      !isBar(blot),
  )
  const isHandwriting =
    tones < 0.25 && strokes.length >= 8 && dotsIn(strokes) > dotsIn(blots) / 2
  if (isHandwriting && dotsIn(blots) < 0.2 * size.width * size.height)
    return true
  if (hasBarcode(blots)) return true
  const letters = inLines(strokes).length
  const isPrint = tones < 0.42 && letters >= 40 && letters > blots.length / 2
  return isPrint || (tones < 0.08 && letters >= 3)
}
