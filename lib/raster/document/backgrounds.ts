import type { YieldToScreen } from "@/lib/clock"
import {
  type Cells,
  colourDistance,
  COLUMNS,
  DISTINCT,
  NONE,
  SAME_SURFACE,
} from "@/lib/raster/document/cells"
import { edgeCells, findSurfaces } from "@/lib/raster/document/surfaces"
import { floodFill } from "@/lib/raster/flood-fill"

/** For each cell of a picture. */
export type Backgrounds = {
  /** 0 if it is bare background, or lies beyond the sheet. */
  isContent: Uint8Array
  /** The colour of the nearest background. */
  colours: Int32Array
  /** The colour of a second background that meets it there, or `NONE`. */
  borderColours: Int32Array
  /** How many cells are writing. */
  writing: number
}

/** A short word, in cells. */
const LEAST_WRITING = 8
const WHITE = 0xffffff

/** Carries the colours of the backgrounds under everything that lies on them. */
function spreadColours(cells: Cells, backgrounds: Backgrounds): void {
  const { isContent, colours, borderColours } = backgrounds
  const count = colours.length
  const isPlainLike = (at: number, colour: number, most: number): boolean =>
    cells.isPlain[at] === 1 && colourDistance(cells.colours[at], colour) <= most

  const starts: number[] = []
  for (let at = 0; at < count; at++) {
    if (isContent[at]) continue
    const isBesideContent =
      isContent[at - 1] ||
      isContent[at + 1] ||
      isContent[at - COLUMNS] ||
      isContent[at + COLUMNS]
    if (isBesideContent) starts.push(at)
  }
  // Gaps too narrow to be flat come first, such as a button's margin around its label.
  const bare = floodFill(starts, COLUMNS, count, (to, from) => {
    if (!isContent[to] || !isPlainLike(to, colours[from], SAME_SURFACE))
      return false
    colours[to] = colours[from]
    isContent[to] = 0
    return true
  })
  floodFill(bare, COLUMNS, count, (to, from) => {
    const colour = colours[from]
    if (colours[to] === NONE) {
      // Between dense lines of print, single cells show how the light changes.
      const isPaper = isPlainLike(to, colour, 2 * SAME_SURFACE)
      colours[to] = isPaper ? cells.colours[to] : colour
      return true
    }
    if (
      colours[to] !== colour &&
      colourDistance(colours[to], colour) > 2 * SAME_SURFACE
    ) {
      borderColours[to] = colour
      borderColours[from] = colours[to]
    }
    return false
  })
}

/** What runs far along the picture's edge is the table under a sheet, or a phone's bars. */
function leaveOutSurroundings(
  cells: Cells,
  { isContent, colours }: Backgrounds,
): void {
  const isSeen = new Uint8Array(colours.length)
  function enter(at: number): boolean {
    if (isSeen[at] || !isContent[at]) return false
    isSeen[at] = 1
    return colourDistance(cells.colours[at], colours[at]) > DISTINCT
  }
  const edge = new Set(edgeCells(cells.rows))
  for (const start of edge) {
    if (!enter(start)) continue
    const area = floodFill([start], COLUMNS, colours.length, enter)
    if (area.filter((at) => edge.has(at)).length >= COLUMNS)
      for (const at of area) isContent[at] = 0
  }
}

/**
 * A background is a surface that has much of the picture's edge, or has writing
 * on it. Other surfaces are shapes, and print solid.
 */
export async function findBackgrounds(
  cells: Cells,
  yieldToScreen?: YieldToScreen,
): Promise<Backgrounds> {
  const count = cells.colours.length
  const surfaces = findSurfaces(cells)
  const backgrounds = {
    isContent: new Uint8Array(count).fill(1),
    colours: new Int32Array(count).fill(surfaces.length > 0 ? NONE : WHITE),
    borderColours: new Int32Array(count).fill(NONE),
    writing: 0,
  }
  const mostEdge = surfaces.reduce((most, one) => Math.max(most, one.onEdge), 0)
  for (const surface of surfaces) {
    if (surface.writing < LEAST_WRITING && surface.onEdge < mostEdge / 2)
      continue
    backgrounds.writing += surface.writing
    surface.cells.forEach((at) => {
      backgrounds.isContent[at] = 0
      backgrounds.colours[at] = cells.colours[at]
    })
  }
  await yieldToScreen?.()
  spreadColours(cells, backgrounds)
  // Where a round logo touches the picture's edge, a sliver of the page shows beside it.
  const page = surfaces.find(({ onEdge }) => onEdge === mostEdge)
  for (const at of page ? edgeCells(cells.rows) : [])
    if (backgrounds.borderColours[at] === NONE)
      backgrounds.borderColours[at] = cells.colours[page!.cells[0]]
  await yieldToScreen?.()
  leaveOutSurroundings(cells, backgrounds)
  return backgrounds
}
