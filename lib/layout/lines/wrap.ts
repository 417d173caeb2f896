import { type Cell, type CellAt, isGap } from "@/lib/layout/cells"
import { lastBreak, lastCut, type Overflow } from "@/lib/layout/lines/breaks"

/** `isCut` says that the line ends inside a word. */
export type WrappedCells = { cells: Cell[]; isCut: boolean }

/** Cells past the margin that a break or an amount may depend on. */
const LOOKAHEAD_CELLS = 8

/** Fractions of a column add up with rounding errors. */
export const TOLERANCE = 0.001

/** Wraps text whose characters are each one column wide. */
export function wrapText(
  text: string,
  columns: number,
  keepsAmounts: boolean,
): { lines: string[]; isCut: boolean } {
  const longestAmount = keepsAmounts ? columns : 0
  const lines: string[] = []
  let isCut = false
  let start = 0
  while (start + columns < text.length) {
    const overflow = { text, start, margin: start + columns, longestAmount }
    let next = lastBreak(overflow)
    if (next === start) {
      next = lastCut(overflow)
      isCut = true
    }
    let end = next
    while (end > start && text[end - 1] === " ") end--
    if (end > start) lines.push(text.slice(start, end))
    start = next
    while (text[start] === " ") start++
  }
  if (start < text.length || lines.length === 0) lines.push(text.slice(start))
  return { lines, isCut }
}

/** The cell that starts the next line, counted from `start`. */
function breakCells(
  cellAt: CellAt,
  start: number,
  fitting: number,
  longestAmount: number,
): { next: number; isCut: boolean } {
  let end = start + fitting
  while (isGap(cellAt(end))) end++
  const offsets = [0]
  let text = ""
  for (let index = start; index < end + LOOKAHEAD_CELLS; index++) {
    const cell = cellAt(index)
    if (!cell) break
    offsets.push((text += cell.text).length)
    // Measuring the words of further lines would only delay this one.
    if (index >= end && cell.face === "script") break
  }
  const overflow: Overflow = {
    text,
    start: 0,
    margin: offsets[fitting],
    longestAmount,
    isBoundary: (at) => offsets.includes(at),
  }
  const found = lastBreak(overflow)
  return { next: offsets.indexOf(found || lastCut(overflow)), isCut: !found }
}

/** Reads only as many cells as each line needs. */
export function* wrapCells(
  cellAt: CellAt,
  columns: number,
  keepsAmounts: boolean,
): Generator<WrappedCells> {
  let isFirst = true
  for (let start = 0; cellAt(start);) {
    const cells: Cell[] = []
    let width = 0
    let cell: Cell | undefined
    while ((cell = cellAt(start + cells.length))) {
      if (width > 0 && width + cell.width > columns + TOLERANCE) break
      width += cell.width
      cells.push(cell)
    }
    if (!cell) return yield { cells, isCut: false }

    const longestAmount = keepsAmounts ? columns : 0
    const { next, isCut } = breakCells(
      cellAt,
      start,
      cells.length,
      longestAmount,
    )
    cells.splice(next)
    while (isGap(cells[cells.length - 1])) cells.pop()
    if (cells.length > 0) {
      isFirst = false
      yield { cells, isCut }
    }
    for (start += next; isGap(cellAt(start));) start++
  }
  if (isFirst) yield { cells: [], isCut: false }
}
