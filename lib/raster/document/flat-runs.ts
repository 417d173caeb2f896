import type { YieldToScreen } from "@/lib/clock"
import { collectRuns, type Runs } from "@/lib/raster/areas"
import type { Greys } from "@/lib/raster/bitmap"

/** The most that a flat pixel differs from those to its left and above it. */
const FLAT_STEP = 8
const SHORTEST_RUN = 2
const HIGH_BITS = 0xf8f8f8f8 | 0

/** Adds a row's runs to `found`, as a start and an end for each. */
function scanRow(
  { width, levels }: Greys,
  fours: Int32Array,
  row: number,
  found: number[],
): void {
  const up = row > 0 ? width : 0
  const upFours = up / 4
  const most = FLAT_STEP
  const least = -most
  let start = row * width
  let left = levels[start]
  let before = left * 0x01010101
  const first = start / 4
  for (let four = first, last = first + width / 4; four < last; four++) {
    const current = fours[four]
    // Most pixels differ only in their low bits, and pass four at a time.
    const unlike = (current ^ before) | (current ^ fours[four - upFours])
    if ((unlike & HIGH_BITS) === 0) continue
    if (four > first) left = levels[four * 4 - 1]
    for (let at = four * 4, end = at + 4; at < end; at++) {
      const level = levels[at]
      let step = level - left
      left = level
      if (step <= most && step >= least) {
        step = level - levels[at - up]
        if (step <= most && step >= least) continue
      }
      if (at - start >= SHORTEST_RUN) found.push(start, at)
      start = at + 1
    }
    before = (left * 0x01010101) | 0
  }
  const end = (row + 1) * width
  if (end - start >= SHORTEST_RUN) found.push(start, end)
}

/** Shading is flat, and an edge is not. */
export function findFlatRuns(
  greys: Greys,
  yieldToScreen?: YieldToScreen,
): Promise<Runs> {
  const fours = new Int32Array(greys.levels.buffer)
  return collectRuns(
    greys.height,
    (row, found) => scanRow(greys, fours, row, found),
    yieldToScreen,
  )
}
