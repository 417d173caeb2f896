import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme"

import {
  allCells,
  type Cell,
  faceOf,
  gridWidth,
  isDouble,
  widthOf,
} from "@/lib/layout/cells"
import { type Line, textOf } from "@/lib/layout/line"
import type { Setter } from "@/lib/layout/lines/setter"
import { directionOf, inVisualOrder } from "@/lib/layout/lines/visual-order"
import { countCodePoints } from "@/lib/limits"

// With tidying off, a drawn line keeps the columns that it was typed in. Its
// letters are not one column wide, so its padding stretches to make up for that.

/** A field's columns as its typist counted them, from where reading starts. */
type Field = { text: string; start: number; end: number }

const PADDING = /( {2,})/
const NON_SPACING = /[\p{Mn}\p{Me}\u200c\u200d]/gu
const NUMBER = /^[\p{Nd}\p{Sc}]|\p{Nd}$/u
const DIGIT = /\p{Nd}/u
const DATE_OR_PHONE = /\p{Nd}[-/:]\p{Nd}/u

/** A name is narrowed at most this far to keep its price in the column. */
const MOST_SQUEEZED = 0.65

function countAsTerminal(text: string): number {
  let count = 0
  for (const one of splitGraphemes(text)) {
    const face = faceOf(one)
    if (isDouble(one, face)) count += 2
    else count += countCodePoints(one.replace(NON_SPACING, ""))
  }
  return count
}

/** Empty unless spaces part the line. An indent belongs to the first field. */
function fieldsOf(line: Line, count: (text: string) => number): Field[] {
  const typed = textOf(line).replace(/\u3000/g, "  ")
  if (!typed.includes("  ") || typed.includes("\t")) return []
  const indent = typed.search(/[^ ]|$/)
  const fields: Field[] = []
  let end = indent
  for (const text of typed.trim().split(PADDING)) {
    const start = end
    end += count(text)
    if (!text.startsWith(" ")) fields.push({ text, start, end })
  }
  return fields.length > 1 ? fields : []
}

/** Lower is better: lines past the margin, then ragged ends, then starts. */
function raggedness(rows: Field[][], columns: number): number {
  const last = rows.flatMap((fields) => fields.slice(-1))
  const tally = new Map<number, number>()
  for (const { end } of last) tally.set(end, (tally.get(end) ?? 0) + 1)
  const overflows = last.filter(({ end }) => end > columns).length
  const strays = last.length - Math.max(0, ...tally.values())
  const starts = new Set(last.map(({ start }) => start))
  return overflows + strays + tally.size + starts.size / (last.length + 1)
}

/** The fields of each line, by the way of counting that lines them up best. */
function typedFields(lines: Line[], columns: number): Field[][] {
  const readings = [countCodePoints, countAsTerminal, countGraphemes].map(
    (count) => lines.map((line) => fieldsOf(line, count)),
  )
  const scores = readings.map((rows) => raggedness(rows, columns))
  const rows = readings[scores.indexOf(Math.min(...scores))]
  // A narrower name reads better than a price on a line of its own.
  for (const last of rows.flatMap((fields) => fields.slice(-1))) {
    if (NUMBER.test(last.text)) last.end = Math.min(last.end, columns)
  }
  return rows
}

/** The cells of a line, parted at its padding. Each part starts with its own. */
function splitCells(cells: Cell[]): { padding: Cell[]; words: Cell[] }[] {
  const parts = [{ padding: [] as Cell[], words: [] as Cell[] }]
  let spaces: Cell[] = []
  for (const cell of cells) {
    const { words } = parts[parts.length - 1]
    if (cell.face === "hidden") continue
    if (cell.face === "space") spaces.push(cell)
    else {
      if (spaces.length > 1 && words.length > 0)
        parts.push({ padding: spaces, words: [cell] })
      else words.push(...spaces, cell)
      spaces = []
    }
  }
  return parts
}

/** The width of what a right-to-left line shows right of a price's digits. */
function signWidth(cells: Cell[]): number {
  const fromRight = inVisualOrder(cells, "rtl").reverse()
  const lastDigit = fromRight.findIndex(({ text }) => DIGIT.test(text))
  return widthOf(fromRight.slice(0, Math.max(0, lastDigit)))
}

/** Takes `excess` columns out of the drawn words, if they can bear it. */
function squeeze(cells: Cell[], excess: number): number {
  const drawn = cells.filter(({ face }) => face === "script" || face === "wide")
  const factor = 1 - excess / widthOf(drawn)
  if (factor < MOST_SQUEEZED) return 0
  for (const cell of drawn) cell.width *= factor
  return excess
}

/** Gives the cells of the line at an index, or null if it needs no help. */
export function typedColumns(
  lines: Line[],
  { columns, cellsOf, isPrinterText }: Setter,
): (index: number) => Cell[] | null {
  const rows = typedFields(lines, columns)
  const isOnGrid = (index: number): boolean => {
    const text = textOf(lines[index]).replace(/\u3000/g, " ")
    const isNarrow = (): boolean =>
      gridWidth(text) === text.length && countGraphemes(text) === text.length
    return isPrinterText(text) || isNarrow()
  }
  const numbersIn = (index: number): Field[] =>
    rows[index].slice(1).filter(({ text }) => NUMBER.test(text))
  const numberEnds = new Set(
    rows.flatMap((_, index) => numbersIn(index).map(({ end }) => end)),
  )

  // A right-to-left line reaches a number's last digit first, so the prices of
  // a column move up to where its widest starts, unless one is printer text.
  const prices = new Set<Field>()
  const edges = new Map<number, number>()
  lines.forEach((line, index) => {
    if (rows[index].length === 0 || directionOf(line) !== "rtl") return
    for (const price of numbersIn(index)) {
      if (DATE_OR_PHONE.test(price.text)) continue
      const cells = allCells(cellsOf(price.text, columns))
      const edge = price.end - widthOf(cells) + signWidth(cells)
      const least = Math.min(edges.get(price.end) ?? Infinity, edge)
      edges.set(price.end, isOnGrid(index) ? NaN : least)
      prices.add(price)
    }
  })

  /** Numbers, and the headings over them, keep their ends. The rest, starts. */
  function startOf(field: Field, words: Cell[]): number {
    const edge = prices.has(field) ? edges.get(field.end)! : NaN
    if (!Number.isNaN(edge)) return edge - signWidth(words)
    if (numberEnds.has(field.end)) return field.end - widthOf(words)
    if (field.end > columns) return field.start
    return Math.min(field.start, columns - widthOf(words))
  }

  return (index) => {
    const fields = rows[index]
    const end = fields[fields.length - 1]?.end ?? Infinity
    if (end > 4 * columns || isOnGrid(index)) return null
    const cells = allCells(cellsOf(lines[index], columns))
    const parts = splitCells(cells)
    if (parts.length !== fields.length) return null
    let drawn = widthOf(parts[0].words)
    parts.slice(1).forEach(({ padding, words }, previous) => {
      const start = startOf(fields[previous + 1], words)
      const excess = drawn + 1 - start
      if (excess > 0) drawn -= squeeze(parts[previous].words, excess)
      const gap = Math.max(1, start - drawn)
      for (const space of padding) space.width = gap / padding.length
      drawn += gap + widthOf(words)
    })
    // The row keeps its typed length, or aligning it would shift its columns.
    if (end > drawn)
      cells.push({ text: " ", face: "space", width: end - drawn, emphasis: 0 })
    return cells
  }
}
