import type { YieldToScreen } from "@/lib/clock"
import { collectRuns, type Runs } from "@/lib/raster/areas"
import type { Greys } from "@/lib/raster/bitmap"

/** The most that a flat pixel differs from those to its left and above it. */
export const FLAT_STEP = 8
const SHORTEST_RUN = 2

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
  const first = start / 4
  let before = (levels[start] >> 1) << 24
  for (let four = first, last = first + width / 4; four < last; four++) {
    // Most pixels pass four at a time. Their levels are halved, so that no difference
    // wraps around, and one from -3 to 4 leaves a byte's five high bits clear.
    const own = (fours[four] >> 1) & 0x7f7f7f7f
    const raised = own + 0x03030303
    const fromLeft = raised - ((own << 8) | (before >> 24))
    const fromAbove = raised - ((fours[four - upFours] >> 1) & 0x7f7f7f7f)
    before = own
    if (((fromLeft | fromAbove) & ~0x07070707) === 0) continue
    let left = levels[four > first ? four * 4 - 1 : start]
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
