import { countGraphemes } from "unicode-segmenter/grapheme"

import { type Cell, isOnGrid, textOf, widthOf } from "@/lib/layout/cells"
import { directionOf, inVisualOrder } from "@/lib/layout/visual-order"
import { countCodePoints } from "@/lib/limits"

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
const DIGIT = /\p{Nd}/u
const DATE_OR_PHONE = /\p{Nd}[-/:]\p{Nd}/u

/** A name is narrowed at most this far to keep its price in the column. */
const MOST_SQUEEZED = 0.65

type Field = {
  /** The run of two or more spaces before the field. */
  padding: Cell[]
  cells: Cell[]
}

/** Columns count from where the line's reading starts. */
type PlacedField = Field & {
  /** Where the field ends by the typist's count. */
  typedEnd: number
  /** Where it is to be drawn from. */
  start: number
}

type Row = { line: Cell[]; fields: PlacedField[] }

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

function asTyped(fields: Field[], counting: Counting): PlacedField[] {
  let typedEnd = 0
  return fields.map((field) => {
    const start = typedEnd + field.padding.length
    typedEnd = field.cells.reduce((sum, cell) => sum + counting(cell), start)
    return { ...field, start, typedEnd }
  })
}

/** Lower is better: lines past the margin, then ragged ends, then starts. */
function raggedness(rows: Row[], columns: number): number {
  const last = rows.map(({ fields }) => fields[fields.length - 1])
  const ends = last.map(({ typedEnd }) => typedEnd)
  const starts = last.map(({ start }) => start)
  const overflows = ends.filter((end) => end > columns).length
  const tally = new Map<number, number>()
  for (const end of ends) tally.set(end, (tally.get(end) ?? 0) + 1)
  const strays = rows.length - Math.max(0, ...tally.values())
  return (
    overflows + strays + tally.size + new Set(starts).size / (rows.length + 1)
  )
}

function paddedFields(rows: Row[]): PlacedField[] {
  return rows.flatMap(({ fields }) => fields.slice(1))
}

function isAmount({ cells }: Field): boolean {
  return AMOUNT.test(textOf(cells))
}

/** Amounts, and the headings over them, keep their ends. The rest, starts. */
function keepEnds(rows: Row[], columns: number): void {
  for (const { fields } of rows) {
    // A narrower name reads better than a price on a line of its own.
    const last = fields[fields.length - 1]
    if (isAmount(last)) last.typedEnd = Math.min(last.typedEnd, columns)
  }
  const fields = paddedFields(rows)
  const ends = new Set(fields.filter(isAmount).map(({ typedEnd }) => typedEnd))
  for (const field of fields) {
    const width = widthOf(field.cells)
    if (ends.has(field.typedEnd)) field.start = field.typedEnd - width
    else if (field.typedEnd <= columns) {
      field.start = Math.min(field.start, columns - width)
    }
  }
}

/** The width of what a right-to-left line shows right of a price's digits. */
function signWidth({ cells }: Field): number {
  const fromRight = inVisualOrder(cells, "rtl").reverse()
  const lastDigit = fromRight.findIndex(({ text }) => DIGIT.test(text))
  return widthOf(fromRight.slice(0, Math.max(0, lastDigit)))
}

/**
 * A right-to-left line reaches a number's last digit first, so the prices of a
 * column move up to where its widest starts. Printer text stays as typed, and
 * so do the prices in a column with it.
 */
function lineUpLastDigits(rows: Row[]): void {
  const pricesOf = (some: Row[]): PlacedField[] =>
    paddedFields(some).filter(
      (field) => isAmount(field) && !DATE_OR_PHONE.test(textOf(field.cells)),
    )
  const printed = pricesOf(rows.filter(({ line }) => isOnGrid(line)))
  const fixed = new Set(printed.map(({ typedEnd }) => typedEnd))
  const prices = pricesOf(rows).filter(({ typedEnd }) => !fixed.has(typedEnd))

  const signs = prices.map(signWidth)
  const edges = new Map<number, number>()
  prices.forEach(({ start, typedEnd }, index) => {
    const edge = edges.get(typedEnd) ?? Infinity
    edges.set(typedEnd, Math.min(edge, start + signs[index]))
  })
  prices.forEach((price, index) => {
    price.start = edges.get(price.typedEnd)! - signs[index]
  })
}

/** Takes `excess` columns out of the drawn words, if they can bear it. */
function squeeze(cells: Cell[], excess: number): number {
  const drawn = cells.filter(({ face }) => face === "script" || face === "wide")
  const factor = 1 - excess / widthOf(drawn)
  if (factor < MOST_SQUEEZED) return 0
  for (const cell of drawn) cell.width *= factor
  return excess
}

function place({ line, fields }: Row): void {
  let drawn = widthOf(fields[0].cells)
  fields.slice(1).forEach(({ padding, cells, start }, previous) => {
    const excess = drawn + 1 - start
    if (excess > 0) drawn -= squeeze(fields[previous].cells, excess)
    const gap = Math.max(1, start - drawn)
    for (const space of padding) space.width = gap / padding.length
    drawn += gap + widthOf(cells)
  })
  // The row keeps its typed length, or aligning it would shift its columns.
  const width = fields[fields.length - 1].typedEnd - drawn
  if (width > 0) line.push({ text: " ", face: "space", width })
}

/** Changes `lines`, and the widths of the cells in them. */
export function alignPriceColumns(lines: Cell[][], columns: number): void {
  if (lines.every(isOnGrid)) return
  const padded = lines
    .map((line) => ({ line, fields: toFields(line) }))
    .filter(({ fields }) => fields.length > 1)
  const readings = COUNTINGS.map((counting) =>
    padded.map(({ line, fields }) => ({
      line,
      fields: asTyped(fields, counting),
    })),
  )
  const scores = readings.map((reading) => raggedness(reading, columns))
  const rows = readings[scores.indexOf(Math.min(...scores))]

  keepEnds(rows, columns)
  lineUpLastDigits(rows.filter(({ line }) => directionOf(line) === "rtl"))
  rows.filter(({ line }) => !isOnGrid(line)).forEach(place)
}
