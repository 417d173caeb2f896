import {
  type Cells,
  colourDistance,
  COLUMNS,
  DISTINCT,
  NONE,
} from "@/lib/raster/document/cells"
import { floodFill } from "@/lib/raster/flood-fill"

/** In cells, for small letters. */
const SHORTEST_WORD = 6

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

export function findSurfaces(cells: Cells): Surface[] {
  const { rows, colours, joinsRight, joinsBelow, isFlat } = cells
  const surfaces: Surface[] = []
  const surfaceOf = new Int32Array(isFlat.length).fill(NONE)
  function enter(to: number, from: number): boolean {
    if (surfaceOf[to] !== NONE || !isFlat[to]) return false
    const joins = to === from + 1 || to === from - 1 ? joinsRight : joinsBelow
    if (!joins[to < from ? to : from]) return false
    surfaceOf[to] = surfaces.length
    return true
  }
  for (let at = 0; at < isFlat.length; at++) {
    if (surfaceOf[at] !== NONE || !isFlat[at]) continue
    surfaceOf[at] = surfaces.length
    const reached = floodFill([at], COLUMNS, isFlat.length, enter)
    surfaces.push({ cells: reached, writing: 0, onEdge: 0 })
  }
  for (const at of edgeCells(rows))
    if (isFlat[at]) surfaces[surfaceOf[at]].onEdge++

  // Writing is thicker than the edge of a shape, and has one colour on both sides.
  for (let row = 1; row < rows - 1; row++) {
    const end = (row + 1) * COLUMNS
    for (let at = row * COLUMNS; at < end; at++) {
      if (isFlat[at]) continue
      const start = at
      let thick = 0
      for (; at < end && !isFlat[at]; at++)
        if (!isFlat[at - COLUMNS] && !isFlat[at + COLUMNS]) thick++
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
