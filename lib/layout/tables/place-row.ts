import { type Cell, widthOf } from "@/lib/layout/cells"
import type { Line } from "@/lib/markup/line"
import { type Setter, visualLines } from "@/lib/layout/lines/setter"
import { directionOf } from "@/lib/layout/lines/visual-order"
import { TOLERANCE, wrapText } from "@/lib/layout/lines/wrap"
import type { ColumnBox, Row, TablePart } from "@/lib/layout/parts"
import { NARROWEST_NAMES } from "@/lib/layout/tables/boxes"

/** One line of a field: plain text, or cells in visual order. */
export type FieldLine = string | Cell[]

/** `x` counts from where reading starts. `leader` fills the gap before it. */
export type Slot = {
  x: number
  width: number
  fieldLine: FieldLine
  leader: string
}

export type TableLayout = {
  table: TablePart
  boxes: ColumnBox[]
  setter: Setter
  /** The columns that the table spans. */
  width: number
}

type Wrapped = { fieldLines: FieldLine[]; isCut: boolean }

const MOST_SQUEEZED = 0.7

function widthOfFieldLine(fieldLine: FieldLine): number {
  return typeof fieldLine === "string" ? fieldLine.length : widthOf(fieldLine)
}

function wrap(field: Line, room: number, layout: TableLayout): Wrapped {
  const { setter, table } = layout
  if (setter.isPlain(field)) {
    if (field.length <= room) return { fieldLines: [field], isCut: false }
    const { lines, isCut } = wrapText(field, room, true)
    return { fieldLines: lines, isCut }
  }
  const own = directionOf(field)
  const direction = own && table.direction === "rtl" ? "rtl" : own
  const cellAt = setter.cellsOf(field, room)
  const lines = [...visualLines(cellAt, room, direction, true)]
  return {
    fieldLines: lines.map(({ cells }) => cells),
    isCut: lines.some(({ isCut }) => isCut),
  }
}

/** A drawn field that is a little wider than its room is narrowed, not wrapped. */
function squeeze(field: Line, room: number, layout: TableLayout): FieldLine[] {
  const { fieldLines } = wrap(field, room, layout)
  if (fieldLines.length === 1) return fieldLines
  const [whole, more] = wrap(field, room / MOST_SQUEEZED, layout).fieldLines
  if (more || typeof whole === "string") return fieldLines
  const factor = room / widthOf(whole)
  return [whole.map((cell) => ({ ...cell, width: cell.width * factor }))]
}

/** Null if the words would be cut, or trickle down a narrow column. */
function wrapWords(
  field: Line,
  room: number,
  layout: TableLayout,
): FieldLine[] | null {
  if (room < 1) return null
  const { fieldLines, isCut } = wrap(field, room, layout)
  const isNarrow = room < Math.max(NARROWEST_NAMES, layout.setter.columns / 2)
  return isCut || (isNarrow && fieldLines.length > 2) ? null : fieldLines
}

/**
 * The lines of a row. A field starts on the last line of the one before it, so
 * that the paper reads in the order in which it was typed.
 */
export function placeRow(row: Row, layout: TableLayout): Slot[][] {
  const { table, boxes, setter } = layout
  const { fields } = row
  const lines: Slot[][] = []
  let line: Slot[] | null = null
  let tier = 0
  for (let column = 0; column < fields.length; column++) {
    const field = fields[column]
    if (field === "") continue
    let next = column + 1
    while (fields[next] === "") next++
    const box = boxes[column]
    if (box.tier !== tier) line = null
    tier = box.tier

    const runsOn = next > column + 1 && column <= table.nameColumn
    const isNumber = table.endsOnEdge[column] && !(runsOn && column === 0)
    let x = box.x
    let fieldLines: FieldLine[] | null
    let isAlone = false
    if (isNumber) {
      fieldLines = squeeze(field, box.width, layout)
    } else {
      const bound =
        boxes[next]?.tier === tier ? boxes[next].x - 1 : layout.width
      if (lines.length === 0 && x + row.indent < bound) x += row.indent
      fieldLines =
        table.boxes && bound > x
          ? squeeze(field, bound - x, layout)
          : wrapWords(field, bound - x, layout)
      if (!fieldLines) {
        if (
          setter.columns - x < NARROWEST_NAMES ||
          column !== table.nameColumn
        ) {
          line = null
          x = 0
        }
        fieldLines = wrap(field, setter.columns - x, layout).fieldLines
        isAlone = fieldLines.length > 1
      }
    }

    for (let index = 0; index < fieldLines.length; index++) {
      const fieldLine = fieldLines[index]
      const width = widthOfFieldLine(fieldLine)
      // Right to left, a number's last digit is on the side read first.
      const start =
        isNumber && table.direction === "ltr" ? x + box.width - width : x
      const before: Slot | undefined = line?.[line.length - 1]
      const collides = before && before.x + before.width + 1 > start + TOLERANCE
      if (!line || index > 0 || collides) lines.push((line = []))
      line.push({
        x: start,
        width,
        fieldLine,
        leader: next >= fields.length && line.length > 0 ? row.leader : "",
      })
    }
    if (isAlone) line = null
  }
  return lines
}
