import type { Area, Runs } from "@/lib/raster/areas"
import type { Greys } from "@/lib/raster/bitmap"

/** The least difference in level that is taken for writing. */
export const FAINTEST = 28
/** No more than this of a gap in an area is searched for strokes. */
const LONGEST_GAP = 96

export type Outline = {
  area: Area
  width: number
  height: number
  /** How much of its bounding box it fills, holes included. */
  fill: number
  /** Its pixels along the picture's border. */
  border: number
}

export function outlineOf(area: Area, runs: Runs, greys: Greys): Outline {
  const { starts, ends } = runs
  const { width } = greys
  const lastRowStart = greys.levels.length - width
  let [left, right, height, spanned] = [width, 0, 0, 0]
  let [border, rowStart, rowEnd, reached] = [0, 0, 0, 0]
  for (let index = 0, count = area.runs.length; index < count; index++) {
    const run = area.runs[index]
    const start = starts[run]
    const end = ends[run]
    if (start >= rowEnd) {
      rowStart = start - (start % width)
      rowEnd = rowStart + width
      reached = start
      height++
      if (start - rowStart < left) left = start - rowStart
      if (start === rowStart) border++
    }
    if (end - rowStart > right) right = end - rowStart
    if (end === rowEnd) border++
    if (rowStart === 0 || rowStart === lastRowStart) border += end - start
    spanned += end - reached
    reached = end
  }
  const fill = spanned / ((right - left) * height)
  return { area, width: right - left, height, fill, border }
}

/** How often the pixels from `from` up to `to` leave the level `ground`. */
function strokesIn(
  levels: Uint8Array,
  from: number,
  to: number,
  ground: number,
): number {
  let strokes = 0
  let furthest = 0
  let nearest = 0
  for (let at = from; at <= to; at++) {
    const step = at === to ? 0 : levels[at] - ground
    const away = step < 0 ? -step : step
    if (away > furthest) furthest = away
    else if (furthest - nearest >= FAINTEST && furthest - away >= FAINTEST) {
      strokes++
      furthest = nearest = away
    } else if (away < nearest) furthest = nearest = away
  }
  return strokes
}

/**
 * Whether rows of fine strokes lie inside an area, with clear rows above and
 * below them. A bold letter or a block of QR modules has gaps too, but those are
 * few, coarse or open at one end.
 */
export function holdsWriting(
  { area, width: areaWidth }: Outline,
  enough: number,
  { starts, ends }: Runs,
  { width, levels }: Greys,
): boolean {
  let [found, strokes, covered, rowEnd, reached] = [0, 0, 0, 0, 0]
  let [clearFrom, longestClear] = [0, 0]
  for (let index = 0, count = area.runs.length; index < count; index++) {
    const run = area.runs[index]
    const start = starts[run]
    if (start >= rowEnd) {
      if (strokes >= 3 && (6 * covered) / strokes <= longestClear)
        found += strokes
      rowEnd = start - (start % width) + width
      strokes = covered = 0
      clearFrom = start
    } else if (start - reached > 1) {
      // Grain breaks a run too, and is no stroke.
      const to = start - reached > LONGEST_GAP ? reached + LONGEST_GAP : start
      const more = strokesIn(levels, reached, to, levels[reached - 2])
      if (more > 0) {
        strokes += more
        covered += to - reached
        clearFrom = start
      }
    }
    reached = ends[run]
    if (reached - clearFrom >= 0.4 * areaWidth) {
      if (found >= enough) return true
      if (reached - clearFrom > longestClear) longestClear = reached - clearFrom
    }
  }
  return false
}

/** An area's commonest level, and whether most of the area has it. */
export function toneOf(
  area: Area,
  { starts, ends }: Runs,
  { levels }: Greys,
): { level: number; isEven: boolean } {
  const counts = new Int32Array(256)
  let samples = 0
  for (let index = 0; index < area.runs.length; index += 3) {
    const run = area.runs[index]
    for (let at = starts[run] + 1, end = ends[run]; at < end; at += 16) {
      counts[levels[at]]++
      samples++
    }
  }
  const level = counts.indexOf(Math.max(...counts))
  const near = counts.subarray(Math.max(0, level - 1), level + 2)
  const isEven = near.reduce((sum, count) => sum + count, 0) > samples / 2
  return { level, isEven }
}
