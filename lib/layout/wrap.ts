import { type Cell, isGap } from "@/lib/layout/cells"

/** From the first index up to the second. */
export type Span = [number, number]

const SPACE = 0x20

// Stand-ins for cells: Japanese and Chinese break between any two characters,
// but not after an opening mark or before a closing one.
const IDEOGRAPH = 1
const CLOSING_MARK = 2
const OPENING_MARK = 3
const CLOSING_MARKS =
  /[、。，．）」』】！？：ー・々ぁぃぅぇぉっゃゅょァィゥェォッャュョ]/
const OPENING_MARKS = /[（「『【￥]/

/** Fractions of a column add up with rounding errors. */
export const TOLERANCE = 0.001

function mayBreakBefore(line: string, index: number): boolean {
  const before = line.charCodeAt(index - 1)
  const after = line.charCodeAt(index)
  if (before === SPACE || after === SPACE) return true
  if (before === OPENING_MARK || after === CLOSING_MARK) return false
  return before < SPACE || after < SPACE
}

/** `reach` gives the index of the first character that no longer fits. */
function breakLine(line: string, reach: (start: number) => number): Span[] {
  const spans: Span[] = []
  for (let start = 0; start < line.length;) {
    const margin = reach(start)
    if (margin >= line.length) {
      spans.push([start, line.length])
      break
    }
    let next = margin
    while (next > start && !mayBreakBefore(line, next)) next--
    if (next === start) next = margin

    let end = next
    while (end > start && line.charCodeAt(end - 1) === SPACE) end--
    if (end > start) spans.push([start, end])
    start = next
    while (line.charCodeAt(start) === SPACE) start++
  }
  return spans.length > 0 ? spans : [[0, 0]]
}

/** Wraps by word a line whose characters are each one column wide. */
export function wrapText(line: string, columns: number): string[] {
  return breakLine(line, (start) => start + columns).map(([from, to]) =>
    line.slice(from, to),
  )
}

function standIn(cell: Cell): number {
  if (isGap(cell)) return SPACE
  if (cell.face !== "wide") return 0x61
  if (OPENING_MARKS.test(cell.text)) return OPENING_MARK
  return CLOSING_MARKS.test(cell.text) ? CLOSING_MARK : IDEOGRAPH
}

export function wrapCells(cells: Cell[], columns: number): Cell[][] {
  const line = cells.map((cell) => String.fromCharCode(standIn(cell))).join("")
  const reach = (start: number): number => {
    let end = start + 1
    let width = cells[start].width
    while (end < cells.length) {
      width += cells[end].width
      if (width > columns + TOLERANCE) break
      end++
    }
    return end
  }
  return breakLine(line, reach).map(([from, to]) => cells.slice(from, to))
}
