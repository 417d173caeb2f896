import type { YieldToScreen } from "@/lib/clock"
import { type Area, findAreas, type Runs } from "@/lib/raster/areas"
import type { Greys } from "@/lib/raster/bitmap"
import {
  holdsWriting,
  type Outline,
  outlineOf,
  toneOf,
} from "@/lib/raster/document/flat-areas"
import { findFlatRuns } from "@/lib/raster/document/flat-runs"
import { findRuling } from "@/lib/raster/document/ruling"

const SMALLEST_GROUND = 100
/** What has less than this share of the paper's light is something else. */
export const DIMMEST_PAPER = 0.8

/** Strokes, counted in each row that crosses them. */
const A_WORD = 12
const A_PAGE = 600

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
  /** In a photo of writing, every area that may be paper, and no part of a pattern. */
  sheet: Area[]
  /** A mark that takes no more than this share of the paper's light is its ruling. */
  rulingDarkness: number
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
  const ruling = findRuling(greys, runs)
  const areas = await findAreas(
    runs,
    greys,
    SMALLEST_GROUND,
    yieldToScreen,
    ruling.joinRow,
  )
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
    return {
      runs,
      groundOfRun,
      level: 255,
      isShaded: false,
      shapes: areas,
      sheet: [],
      rulingDarkness: 0,
    }

  const { level, isEven } = toneOf(main.area, runs, greys)
  const isSurround = ({ border }: Outline): boolean =>
    border >= (isEven ? 0.75 * greys.width : 12)
  const isLarge = ({ area }: Outline): boolean =>
    area.pixels > greys.levels.length / 25
  /** Paper that lies askew on a table has no straight edge to be known by. */
  const isSheet = (outline: Outline): boolean =>
    isLarge(outline) &&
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
  const mayBePaper = (outline: Outline): boolean =>
    isLarge(outline) ||
    (outline.border === 0 && written.includes(outline)) ||
    (outline.area.pixels > greys.levels.length / 100 &&
      toneOf(outline.area, runs, greys).level > DIMMEST_PAPER * level)
  const sheet =
    isEven || written.length === 0
      ? []
      : [...written, ...bare].filter(mayBePaper).map(({ area }) => area)
  return {
    runs,
    groundOfRun,
    level,
    isShaded: !isEven,
    shapes,
    sheet,
    rulingDarkness: isEven ? 0 : ruling.darkness(groundOfRun),
  }
}
