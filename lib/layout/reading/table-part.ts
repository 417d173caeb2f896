import { type Line, sliceLine, styled, withoutUnits } from "@/lib/markup/line"
import { leadingDirection } from "@/lib/layout/lines/visual-order"
import type { Direction, Row, TablePart, TextStyle } from "@/lib/layout/parts"
import type { Grid } from "@/lib/layout/reading/columns"
import { type Field, hasFigures, type TypedLine } from "@/lib/bill/fields"

/** More than this is padding that was meant for other paper. */
const DEEPEST_INDENT = 4

/** That of most rows, or of the first if they are even. */
export function directionOfRows(rows: TypedLine[]): Direction {
  let first: Direction | null = null
  let balance = 0
  for (const { line, text } of rows) {
    const isLatin = line === text && /^[A-Za-z]/.test(text)
    const direction = isLatin ? "ltr" : leadingDirection(line)
    first ??= direction
    if (direction) balance += direction === "rtl" ? 1 : -1
  }
  if (balance === 0) return first ?? "ltr"
  return balance > 0 ? "rtl" : "ltr"
}

/** A label that runs on over empty columns, like a total's, has no say. */
function columnKinds(
  rows: TypedLine[],
  grid: Grid,
): Pick<TablePart, "endsOnEdge" | "nameColumn"> {
  const body = rows.length > 1 && !hasFigures(rows[0]) ? grid.slice(1) : grid
  const lengths: number[] = []
  const endsOnEdge = grid[0].map((_, column) => {
    let balance = 0
    let length = 0
    for (let index = 0; index < body.length; index++) {
      const field = body[index][column]
      const runsOn = column === 0 && body[index][1] === null
      if (!field || (runsOn && !field.isFigure)) continue
      balance += field.isFigure ? 1 : -1
      length += field.text.length
    }
    const isNumbers = column === 0 ? balance > 0 : balance >= 0
    lengths.push(isNumbers ? -1 : length)
    return isNumbers
  })
  // The names stand before the numbers, if any words do.
  const lastNumbers = endsOnEdge.lastIndexOf(true)
  const before = lengths.slice(0, Math.max(0, lastNumbers))
  const among = before.some((length) => length >= 0) ? before : lengths
  const hasLabels =
    lastNumbers > 0 && body.some(([first]) => first?.isFigure === false)
  const nameColumn =
    hasLabels && among !== before ? 0 : among.indexOf(Math.max(...among))
  endsOnEdge[nameColumn] = false
  return { endsOnEdge, nameColumn }
}

/** A field that was joined across padding keeps one space of it. */
function lineOf({ text, start, end }: Field, line: Line): Line {
  if (typeof line === "string") return text
  const whole = sliceLine(line, start, end)
  if (text.length === end - start) return whole
  const isPadding = (at: number): boolean =>
    /^\s\s/.test(line.text.slice(start + at, start + at + 2))
  return withoutUnits(styled(whole), isPadding)
}

export function tablePart(
  typed: TypedLine[],
  grid: Grid,
  style: TextStyle,
): TablePart & { rows: Row[] } {
  const kinds = columnKinds(typed, grid)
  const margin = Math.min(...typed.map(({ fields }) => fields[0].start))
  const rows = typed.map(({ line, leader, tabs }, index): Row => {
    const cells = grid[index]
    const fields = cells.map((field) => (field ? lineOf(field, line) : ""))
    const indent = (cells[0]?.start ?? margin) - margin
    const isIndented = indent <= DEEPEST_INDENT && kinds.nameColumn === 0
    const isTabbedIn = tabs > 0 && Boolean(cells[0]?.tabsBefore)
    return {
      kind: "row",
      fields,
      leader,
      indent: isIndented && !isTabbedIn ? indent : 0,
    }
  })
  return {
    kind: "table",
    ...kinds,
    direction: directionOfRows(typed),
    rows,
    style,
  }
}
