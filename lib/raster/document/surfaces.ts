import {
  type Cells,
  colourDistance,
  COLUMNS,
  DISTINCT,
  NONE,
  SAME_SURFACE,
} from "@/lib/raster/document/cells"
import { floodFill } from "@/lib/raster/flood-fill"

/** In cells, for small letters. */
const SHORTEST_WORD = 6
/** A button around such a word. The bars of a code and bold letters are smaller. */
const SMALLEST_BACKGROUND = 64
/** How far each moves the mean colour of a cell. */
const RULING = 20
const THIN_LINE = 80

/** Flat cells that hang together, with counts of those written on and those at the picture's edge. */
export type Surface = { cells: number[]; writing: number; onEdge: number }

export function edgeCells(rows: number): number[] {
  const cells: number[] = []
  for (let column = 0; column < COLUMNS; column++)
    cells.push(column, (rows - 1) * COLUMNS + column)
  for (let row = 1; row < rows - 1; row++)
    cells.push(row * COLUMNS, (row + 1) * COLUMNS - 1)
  return cells
}

/** Gives each flat cell's surface to `surfaceOf`. */
function joinCells(cells: Cells, surfaceOf: Int32Array): Surface[] {
  const { colours, joinsRight, joinsBelow, isFlat } = cells
  const surfaces: Surface[] = []
  /** The colour of the flat cell from which each cell was reached. */
  const carried = colours.slice()

  function enter(to: number, from: number): boolean {
    if (surfaceOf[to] !== NONE) return false
    if (isFlat[to] && isFlat[from]) {
      const joins = to === from + 1 || to === from - 1 ? joinsRight : joinsBelow
      if (!joins[to < from ? to : from]) return false
    } else {
      // A sheet is one surface across faint ruling, and across one thin dark line.
      const own = carried[from]
      const step = colourDistance(colours[to], own)
      const isLine =
        isFlat[from] &&
        step <= THIN_LINE &&
        colourDistance(colours[to], 0) < colourDistance(own, 0)
      if (step > (isFlat[to] ? SAME_SURFACE : RULING) && !isLine) return false
      if (!isFlat[to]) carried[to] = own
    }
    surfaceOf[to] = surfaces.length
    return true
  }

  for (let start = 0; start < isFlat.length; start++) {
    if (surfaceOf[start] !== NONE || !isFlat[start]) continue
    surfaceOf[start] = surfaces.length
    const reached = floodFill([start], COLUMNS, isFlat.length, enter)
    const flat = reached.filter((at) => isFlat[at])
    // Light varies across a photographed sheet. On a drawn page, a fade is a shape.
    const own = colours[start]
    const others = flat.filter((at) => colours[at] !== own)
    const fade =
      others.length < flat.length / 2
        ? others.filter((at) => colourDistance(colours[at], own) > DISTINCT)
        : []
    for (const at of fade) surfaceOf[at] = NONE
    const kept =
      fade.length > 0 ? flat.filter((at) => surfaceOf[at] !== NONE) : flat
    surfaces.push({ cells: kept, writing: 0, onEdge: 0 })
  }
  return surfaces
}

export function findSurfaces(cells: Cells): Surface[] {
  const { rows, colours, isFlat } = cells
  const surfaceOf = new Int32Array(isFlat.length).fill(NONE)
  const surfaces = joinCells(cells, surfaceOf)
  for (const at of edgeCells(rows))
    if (isFlat[at]) surfaces[surfaceOf[at]].onEdge++

  const isRoomy = (at: number): boolean =>
    isFlat[at] === 1 &&
    surfaces[surfaceOf[at]].cells.length >= SMALLEST_BACKGROUND
  // Writing is thicker than the edge of a shape, and has one colour on both sides.
  for (let row = 1; row < rows - 1; row++) {
    const end = (row + 1) * COLUMNS
    for (let at = row * COLUMNS; at < end; at++) {
      if (isRoomy(at)) continue
      const start = at
      let thick = 0
      for (; at < end && !isRoomy(at); at++)
        if (!isFlat[at] && !isFlat[at - COLUMNS] && !isFlat[at + COLUMNS])
          thick++
      const left = start % COLUMNS > 0 ? start - 1 : at
      const right = at < end ? at : start - 1
      if (thick < SHORTEST_WORD || at - start === COLUMNS) continue
      if (colourDistance(colours[left], colours[right]) > DISTINCT) continue
      surfaces[surfaceOf[left]].writing += thick / 2
      surfaces[surfaceOf[right]].writing += thick / 2
    }
  }
  return surfaces
}
