import type { YieldToScreen } from "@/lib/clock"
import type { Greys } from "@/lib/raster/bitmap"
import { FAINTEST } from "@/lib/raster/document/flat-areas"
import type { Grounds } from "@/lib/raster/document/grounds"
import { SAME_PAPER, THICKEST_RULING } from "@/lib/raster/document/ruling"
import { inStrips } from "@/lib/raster/strips"

/** How far each pixel stands out from the ground beside it. */
export type Contrast = {
  /** 0 on the ground itself, and at least 1 elsewhere. */
  ofPixel: Uint8Array
  /** The most in each square of 4 by 4 pixels. */
  ofSquare: Uint8Array
  /**
   * For each row, the stretches that may hold ink: a start, an end, and 1 if it
   * has the same ground on both sides.
   */
  marks: number[][]
  /** For each row, a bit for each ground that it crosses. */
  groundsOfRow: Int32Array
}

const UNSEEN = -1000

export async function measureContrast(
  { width, height, levels }: Greys,
  { runs, groundOfRun, level: mainLevel, isShaded, rulingDarkness }: Grounds,
  yieldToScreen?: YieldToScreen,
): Promise<Contrast> {
  const { starts, ends, firstOfRow } = runs
  const ofPixel = new Uint8Array(levels.length)
  const ofSquare = new Uint8Array((width / 4) * Math.ceil(height / 4))
  const marks: number[][] = []
  const groundsOfRow = new Int32Array(height)
  // In uneven light, dense writing can leave a row no ground nearby. These are
  // the levels last seen in each column of 8 pixels.
  const paperAbove = new Int16Array(width / 8).fill(UNSEEN)
  // A row with no ground at all takes that of the row above.
  let [atLeft, atRight] = [mainLevel, mainLevel]

  /** A ruled line right across a sheet leaves only the table at a gap's ends. */
  function crossesSheet(from: number, to: number, darkerEnd: number): boolean {
    let onSheet = 0
    for (let at = from, column = (from % width) >> 3; at < to; at += 8) {
      const above = paperAbove[column++]
      if (above < darkerEnd + FAINTEST) continue
      const change = levels[at + THICKEST_RULING * width] - above
      if (change < FAINTEST && change > -FAINTEST) onSheet += 8
    }
    return onSheet > (to - from) / 3
  }

  /**
   * Measures the pixels between two runs of ground. Within one ground the level
   * slopes from one to the other. Between two, any level in that range is only
   * their border.
   */
  function measureGap(
    row: number,
    from: number,
    to: number,
    left: number,
    right: number,
    isOneGround: boolean,
  ): void {
    const slope = (right - left) / (to - from)
    const isSlope = isOneGround && slope <= 1 && slope >= -1
    const looksUp = isShaded && to - from > 16
    const isOnSheet =
      looksUp && crossesSheet(from, to, left < right ? left : right)
    const rowStart = row * width
    const toSquare = (row >> 2) * width - rowStart
    let most = 0
    for (let at = from; at < to;) {
      let low = left < right ? left : right
      let high = left + right - low
      if (isSlope) low = high = left + slope * (at - from)
      if (looksUp) {
        const column = (at - rowStart) >> 3
        const above = paperAbove[column]
        if (above > high) high = above
        else if (above < low && above !== UNSEEN) low = above
        if (isOnSheet) {
          const paper = Math.min(
            paperAbove[column - 1],
            above,
            paperAbove[column + 1],
          )
          if (paper > low) low = paper
        }
      }
      // Half of the ruling is ground, which keeps a line from clinging to the letters on it.
      const halfRuling = (low * rulingDarkness) / 2
      low -= halfRuling

      const square = (at + toSquare) >> 2
      let peak = 1
      for (const end = (at | 3) < to ? (at | 3) + 1 : to; at < end; at++) {
        const level = levels[at]
        const away = level < low ? low - level : level - high
        if (away > peak) peak = away
        ofPixel[at] = away > 1 ? away : 1
      }
      if (peak <= halfRuling) continue
      if (peak > ofSquare[square]) ofSquare[square] = peak
      if (peak > most) most = peak
    }
    if (most >= FAINTEST / 3) marks[row].push(from, to, isOneGround ? 1 : 0)
  }

  /** Passes over the table beside a photographed sheet, which is no mark. */
  function reachPaper(from: number, to: number, paper: number): number {
    const step = to > from ? 1 : -1
    for (let at = from; at !== to; at += step) {
      const fromPaper = levels[at] - paper
      if (fromPaper < FAINTEST && fromPaper > -FAINTEST) return at
      const fromAbove = levels[at] - paperAbove[(at % width) >> 3]
      if (fromAbove < FAINTEST && fromAbove > -FAINTEST) return at
    }
    return to
  }

  function measureRow(row: number): void {
    marks.push([])
    const rowStart = row * width
    let from = rowStart
    let ground = 0
    let crossed = 0
    let left = atLeft
    const last = firstOfRow[row + 1]
    for (let run = firstOfRow[row]; run < last; run++) {
      let next = groundOfRun[run]
      if (next === 0 && !isShaded) continue
      const start = starts[run]
      const end = ends[run]
      // A run's own ends are still tinged by what is beside them.
      const inset = end - start > 4 ? 2 : (end - start) >> 1
      const right = levels[start + inset]
      if (next === 0) {
        const above = paperAbove[(start + inset - rowStart) >> 3]
        if (right - above > SAME_PAPER || above - right > SAME_PAPER) continue
        next = ground || 1
      }
      if (ground === 0) {
        left = atLeft = right
        if (isShaded) from = reachPaper(from, start, right)
      }
      if (start > from)
        measureGap(row, from, start, left, right, next === ground)
      left = atRight = levels[end - 1 - inset]
      if (isShaded && end - start > 4) {
        // Its end columns too, or one along an upright line would keep the table's level.
        let column = (start - rowStart) >> 3
        paperAbove[column] = right
        for (let at = (start & ~7) + 12; at < end; at += 8)
          paperAbove[++column] = levels[at]
        paperAbove[(end - 1 - rowStart) >> 3] = left
      }
      from = end
      ground = next
      crossed |= 1 << next
    }
    groundsOfRow[row] = crossed
    let to = rowStart + width
    if (isShaded) {
      to = reachPaper(to - 1, from - 1, atRight) + 1
      if (ground === 0) from = reachPaper(from, to, left)
    }
    if (to > from) measureGap(row, from, to, left, atRight, true)
  }

  await inStrips(
    height,
    (top, bottom) => {
      for (let row = top; row < bottom; row++) measureRow(row)
    },
    yieldToScreen,
  )
  return { ofPixel, ofSquare, marks, groundsOfRow }
}
