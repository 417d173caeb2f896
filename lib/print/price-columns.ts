import { countGraphemes } from "unicode-segmenter/grapheme"

import { type Cell, widthOf } from "@/lib/print/cells"
import { countCodePoints } from "@/lib/print/limits"

// A bill pads its lines with spaces so that prices stand in a column. Whoever
// padded it counted Tamil or Japanese characters in some way of their own, and
// never as wide as they are drawn. This module finds that way of counting and
// stretches the padding so that each field lands where it was meant to.

type Counting = (cell: Cell) => number

const NON_SPACING = /[\p{Mn}\p{Me}\u200c\u200d]/gu

const COUNTINGS: Counting[] = [
  ({ text }) => countCodePoints(text),
  // As a terminal counts.
  ({ text, face, width }) =>
    face === "wide" || face === "emoji"
      ? width
      : countCodePoints(text.replace(NON_SPACING, "")),
  ({ text }) => countGraphemes(text),
]

const AMOUNT = /^[\p{Nd}\p{Sc}]|\p{Nd}$/u

/** A name is narrowed at most this far to keep its price in the column. */
const MOST_SQUEEZED = 0.65

/** `padding` is the run of two or more spaces before the field. */
type Field = { padding: Cell[]; cells: Cell[] }

function toFields(line: Cell[]): Field[] {
  const fields: Field[] = [{ padding: [], cells: [] }]
  let spaces: Cell[] = []
  for (const cell of line) {
    if (cell.face === "tab") return []
    if (cell.face === "space") {
      spaces.push(cell)
      continue
    }
    const { cells } = fields[fields.length - 1]
    if (spaces.length > 1 && cells.length > 0) {
      fields.push({ padding: spaces, cells: [cell] })
    } else {
      cells.push(...spaces, cell)
    }
    spaces = []
  }
  return fields
}

function count(cells: Cell[], counting: Counting): number {
  return cells.reduce((sum, cell) => sum + counting(cell), 0)
}

/** Lower is better: lines past the margin, then ragged ends, then starts. */
function raggedness(
  rows: Field[][],
  counting: Counting,
  columns: number,
): number {
  const ends = rows.map((fields) =>
    fields.reduce(
      (sum, { padding, cells }) =>
        sum + padding.length + count(cells, counting),
      0,
    ),
  )
  const starts = rows.map(
    (fields, row) =>
      ends[row] - count(fields[fields.length - 1].cells, counting),
  )
  const overflows = ends.filter((end) => end > columns).length
  return (
    overflows + new Set(ends).size + new Set(starts).size / (rows.length + 1)
  )
}

/** Takes `excess` columns out of the drawn words, if they can bear it. */
function squeeze(cells: Cell[], excess: number): number {
  const drawn = cells.filter(({ face }) => face === "script" || face === "wide")
  const factor = 1 - excess / widthOf(drawn)
  if (factor < MOST_SQUEEZED) return 0
  for (const cell of drawn) cell.width *= factor
  return excess
}

function place(fields: Field[], counting: Counting): void {
  let typed = count(fields[0].cells, counting)
  let drawn = widthOf(fields[0].cells)
  fields.slice(1).forEach(({ padding, cells }, previous) => {
    const typedStart = typed + padding.length
    typed = typedStart + count(cells, counting)
    const width = widthOf(cells)
    const isAmount = AMOUNT.test(cells.map((cell) => cell.text).join(""))
    const start = isAmount ? typed - width : typedStart

    const excess = drawn + 1 - start
    if (excess > 0) drawn -= squeeze(fields[previous].cells, excess)
    const gap = Math.max(1, start - drawn)
    for (const space of padding) space.width = gap / padding.length
    drawn += gap + width
  })
}

/** Changes the widths of the cells in `lines`. */
export function alignPriceColumns(lines: Cell[][], columns: number): void {
  const rows = lines.map(toFields).filter((fields) => fields.length > 1)
  const uneven = rows.filter((fields) =>
    fields.some(({ cells }) => cells.some((cell) => cell.width !== 1)),
  )
  if (uneven.length === 0) return

  const scores = COUNTINGS.map((counting) =>
    raggedness(rows, counting, columns),
  )
  const counting = COUNTINGS[scores.indexOf(Math.min(...scores))]
  for (const fields of uneven) place(fields, counting)
}
