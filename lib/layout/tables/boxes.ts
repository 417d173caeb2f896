import {
  allCells,
  gridWidth,
  MOST_UNITS_A_COLUMN,
  widthOf,
} from "@/lib/layout/cells"
import { type Line, textOf } from "@/lib/markup/line"
import type { Setter } from "@/lib/layout/lines/setter"
import { TOLERANCE } from "@/lib/layout/lines/wrap"
import type { ColumnBox, Row, TablePart } from "@/lib/layout/parts"

/** Names wrap badly in less than this. */
export const NARROWEST_NAMES = 10

const WIDEST_GAP = 3

/** Of the fields that must be drawn to be measured, the longest few are. */
const MEASURED_FIELDS = 5

function widest(fields: Line[], { columns, cellsOf }: Setter): number {
  let most = 0
  const drawn: Line[] = []
  for (const field of fields) {
    const width = gridWidth(textOf(field))
    if (Number.isNaN(width)) drawn.push(field)
    else if (width > most) most = width
  }
  drawn.sort((one, other) => textOf(other).length - textOf(one).length)
  for (const field of drawn.slice(0, MEASURED_FIELDS)) {
    if (textOf(field).length > MOST_UNITS_A_COLUMN * columns) return columns
    most = Math.max(most, widthOf(allCells(cellsOf(field, columns))))
  }
  return Math.min(columns, Math.ceil(most - TOLERANCE))
}

/** A name before an empty field runs on into its room, and so needs no width. */
function wantedWidths(
  { rows, endsOnEdge, nameColumn }: TablePart,
  setter: Setter,
): number[] {
  const all = rows.filter((row): row is Row => row.kind === "row")
  return endsOnEdge.map((_, column) => {
    const mayRunOn = column === 0 || column === nameColumn
    const fields = all
      .filter((row) => !mayRunOn || row.fields[column + 1] !== "")
      .map((row) => row.fields[column])
    return Math.max(1, widest(fields, setter))
  })
}

const sum = (values: number[]): number =>
  values.reduce((total, value) => total + value, 0)

/** Other columns of words give way until the names have their share. */
function narrowWords(widths: number[], table: TablePart, room: number): void {
  const { endsOnEdge, nameColumn } = table
  while (sum(widths) > room) {
    const words = widths.map((width, at) => (endsOnEdge[at] ? 0 : width))
    const most = Math.max(...words)
    if (most <= NARROWEST_NAMES) return
    widths[words[nameColumn] === most ? nameColumn : words.indexOf(most)]--
  }
}

export function planBoxes(table: TablePart, setter: Setter): ColumnBox[] {
  const { endsOnEdge, nameColumn } = table
  const { columns } = setter
  const widths = wantedWidths(table, setter)
  const gaps = widths.length - 1
  const spare = columns - sum(widths)
  const gap = Math.max(1, Math.min(WIDEST_GAP, Math.floor(spare / gaps)))
  narrowWords(widths, table, columns - gaps * gap)

  const boxes: ColumnBox[] = []
  let tier = 0
  let x = 0
  for (let column = 0; column <= nameColumn; column++) {
    const width = column < nameColumn ? widths[column] : 1
    const least =
      column < nameColumn ? width : Math.min(widths[column], NARROWEST_NAMES)
    if (x + least > columns) {
      x = 0
      tier++
    }
    boxes.push({ x, width, tier })
    x += width + gap
  }

  // Only numbers are worth the eye's trip to the far edge.
  const names = boxes[nameColumn]
  const natural =
    names.x + sum(widths.slice(nameColumn)) + (gaps - nameColumn) * gap
  const spans = endsOnEdge.slice(nameColumn).includes(true)
  const right =
    spans || nameColumn === gaps ? columns : Math.min(columns, natural)
  const after: ColumnBox[] = []
  let tiersUp = 0
  x = right + gap
  for (let column = gaps; column > nameColumn; column--) {
    const width = widths[column]
    x -= width + gap
    if (x < 0) {
      x = columns - width
      tiersUp++
    }
    after.unshift({ x, width, tier: -tiersUp })
  }
  for (const box of after) box.tier += tier + tiersUp
  names.width = x - gap - names.x
  return [...boxes, ...after]
}
