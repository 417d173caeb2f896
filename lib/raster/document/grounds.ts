import type { YieldToScreen } from "@/lib/clock"
import { type Area, findAreas, type Runs } from "@/lib/raster/areas"
import type { Greys } from "@/lib/raster/bitmap"
import { findFlatRuns } from "@/lib/raster/document/flat-runs"

/** The least difference in level that is taken for writing. */
export const FAINTEST = 28
const SMALLEST_GROUND = 100

/** Strokes, counted in each row that crosses them. */
const A_WORD = 12
const A_PAGE = 600

/** No more than this of a gap in an area is searched for strokes. */
const LONGEST_GAP = 96

/** What the writing stands on: the page, cards, buttons, a sheet of paper. */
export type Grounds = {
  runs: Runs
  /** For each run, the number of its ground from 1, or 0 if it is part of a mark. */
  groundOfRun: Uint16Array
  /** The level of the main ground. */
  level: number
  /** The main ground varies in level, as photographed paper does. */
  isShaded: boolean
  /** The flat areas that are no ground. */
  shapes: Area[]
}

type Outline = {
  area: Area
  width: number
  height: number
  /** How much of its bounding box it fills, holes included. */
  fill: number
  /** Its pixels along the picture's border. */
  border: number
}

function outlineOf(area: Area, runs: Runs, greys: Greys): Outline {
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
function holdsWriting(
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
function toneOf(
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

/**
 * A shape that fades into an even ground is one area with it. Its runs give it
 * away by ending far from the ground's level, short of the picture's sides.
 */
function isFadingShape(
  start: number,
  end: number,
  level: number,
  { width, levels }: Greys,
): boolean {
  const atStart = levels[start] - level
  const atEnd = levels[end - 1] - level
  const startsApart = atStart > 64 || atStart < -64
  const endsApart = atEnd > 64 || atEnd < -64
  if (startsApart && start % width === 0) return false
  if (endsApart && end % width === 0) return false
  return startsApart || endsApart
}

export async function findGrounds(
  greys: Greys,
  yieldToScreen?: YieldToScreen,
): Promise<Grounds> {
  const runs = await findFlatRuns(greys, yieldToScreen)
  const areas = await findAreas(runs, greys, SMALLEST_GROUND, yieldToScreen)
  const written: Outline[] = []
  const bare: Outline[] = []
  for (const area of areas.sort((a, b) => b.pixels - a.pixels)) {
    const outline = outlineOf(area, runs, greys)
    // A round or pointed shape is a badge, unless it has a page's worth on it.
    const isPanel = outline.fill > 0.82 || outline.border > 0
    const strokes = isPanel ? A_WORD : A_PAGE
    ;(holdsWriting(outline, strokes, runs, greys) ? written : bare).push(
      outline,
    )
    if (area.runs.length > 200) await yieldToScreen?.()
  }

  // With no writing, the ground is what surrounds the shapes, or else white.
  const main =
    written[0] ?? bare.find(({ border }) => border > greys.width + greys.height)
  const groundOfRun = new Uint16Array(runs.starts.length)
  if (!main)
    return { runs, groundOfRun, level: 255, isShaded: false, shapes: areas }

  const { level, isEven } = toneOf(main.area, runs, greys)
  const isSurround = ({ border }: Outline): boolean =>
    border >= (isEven ? 0.75 * greys.width : 12)
  /** Paper that lies askew on a table has no straight edge to be known by. */
  const isSheet = (outline: Outline): boolean =>
    outline.area.pixels > greys.levels.length / 25 &&
    toneOf(outline.area, runs, greys).level > level &&
    (!isEven || holdsWriting(outline, A_WORD, runs, greys))
  const grounds = written.length > 0 ? written : [main]
  const shapes: Area[] = []
  for (const outline of bare) {
    if (outline === main) continue
    if ((written.length > 0 && isSurround(outline)) || isSheet(outline))
      grounds.push(outline)
    else shapes.push(outline.area)
  }
  grounds.forEach((ground, index) => {
    const mayFade = isEven && ground === main
    ground.area.runs.forEach((run) => {
      const isShape =
        mayFade && isFadingShape(runs.starts[run], runs.ends[run], level, greys)
      if (!isShape) groundOfRun[run] = index + 1
    })
  })
  return { runs, groundOfRun, level, isShaded: !isEven, shapes }
}
