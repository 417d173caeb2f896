import { gridWidth } from "@/lib/layout/cells"
import {
  type Field,
  fieldOf,
  gapBefore,
  hasFigures,
  type TypedLine,
} from "@/lib/bill/fields"

/** For each row, its field in each column. */
export type Grid = (Field | null)[][]

/** From a column's leftmost start to its rightmost end, as typed. */
type Extent = { start: number; end: number }

function commonest(counts: number[]): number {
  const tally: number[] = []
  for (const count of counts) tally[count] = (tally[count] ?? 0) + 1
  return tally.indexOf(Math.max(...tally.filter(Boolean)))
}

/** Two spaces that slipped into a name do not make a column. */
function joinStrayWords(rows: TypedLine[]): Field[][] {
  const usual = commonest(rows.map(({ fields }) => fields.length))
  const headed = hasFigures(rows[0]) ? 0 : rows[0].fields.length
  return rows.map((row) => {
    const { fields, text } = row
    if (fields.length <= Math.max(usual, headed)) return fields
    const joined = [fields[0]]
    for (let at = 1; at < fields.length; at++) {
      const [left, right] = [joined[joined.length - 1], fields[at]]
      const isStray =
        text.slice(left.end, right.start) === "  " &&
        !left.isFigure &&
        !right.isFigure
      if (!isStray) joined.push(right)
      else
        joined.splice(
          -1,
          1,
          fieldOf(text, left.start, right.end, left.tabsBefore),
        )
    }
    return joined
  })
}

function extentsOf(full: Field[][]): Extent[] {
  return full[0].map((_, column) => ({
    start: Math.min(...full.map((fields) => fields[column].start)),
    end: Math.max(...full.map((fields) => fields[column].end)),
  }))
}

/** In padded rows, a field that fills its column is one space from the next. */
function splitAtEdges(
  row: TypedLine,
  fields: Field[],
  edges: number[],
): Field[] {
  const { text } = row
  return fields.flatMap((field) => {
    const cuts = new Set<number>()
    for (const edge of edges) {
      if (edge <= field.start || edge > field.end) continue
      if (edge < field.end && text[edge] !== " ") continue
      const space = text.lastIndexOf(" ", edge - 1)
      const isFigure = fieldOf(text, space + 1, edge).isFigure
      if (isFigure && !field.isFigure && space > field.start) cuts.add(space)
      if (isFigure || !hasFigures(row)) cuts.add(edge)
    }
    let start = field.start
    return [...cuts.add(field.end)].map((end) => {
      const part = fieldOf(text, start, end)
      start = end + 1
      return part
    })
  })
}

/** The column that each field stands in, or null if one stands in none. */
function columnsByPlace(
  fields: Field[],
  isNumbered: boolean,
  extents: Extent[],
): number[] | null {
  const columns = fields.map((field, at) =>
    at === 0 && !field.isFigure && field.start < extents[1].start
      ? 0
      : extents.findIndex(({ start, end }) =>
          field.isFigure
            ? Math.abs(field.end - end) <= 1 || field.start === start
            : field.start < end && field.end > start,
        ),
  )
  // A label set over to the right would widen the numbers that it stands under.
  if (!fields[0].isFigure && fields.some(({ isFigure }) => isFigure))
    columns[0] = isNumbered && fields[0].start === extents[1].start ? 1 : 0
  const isInOrder = columns.every((one, at) => one > (columns[at - 1] ?? -1))
  return isInOrder ? columns : null
}

/** Words fill the columns from the first, and figures from the last of theirs. */
function columnsByKind(
  fields: Field[],
  isNumbered: boolean,
  width: number,
  lastFigureColumn: number,
): number[] {
  const firstFigure = fields.findIndex(
    ({ isFigure }, at) =>
      isFigure && (at > 0 || !isNumbered || fields.length === 1),
  )
  const fromLast = firstFigure < 0 ? 1 : firstFigure
  const spare = width - fields.length
  const toFigures =
    lastFigureColumn - fields.findLastIndex(({ isFigure }) => isFigure)
  const shift =
    firstFigure < 0 || toFigures < 0 ? spare : Math.min(spare, toFigures)
  return fields.map((_, at) => (at < fromLast ? at : at + shift))
}

/** A spreadsheet's rows have a tab for each cell, the empty ones too. */
function tabColumns(rows: TypedLine[], all: Field[][], tabs: number): number[] {
  const used: number[] = []
  rows.forEach((row, index) => {
    if (row.tabs !== tabs) return
    for (const { tabsBefore } of all[index]) used[tabsBefore] = tabsBefore
  })
  return used.filter(() => true)
}

export function toGrid(rows: TypedLine[]): Grid {
  const all = joinStrayWords(rows)
  const count = Math.max(...all.map((fields) => fields.length))
  if (
    all.every((fields, at) => fields.length === count && rows[at].tabs < count)
  )
    return all

  const fullAt = all.findIndex((fields) => fields.length === count)
  const { tabs } = rows[fullAt]
  const cells = tabs > 0 ? tabColumns(rows, all, tabs) : []
  const width = Math.max(count, cells.length)
  const full = all.filter((fields) => fields.length === count)
  const extents = extentsOf(full)
  const isPadded =
    tabs === 0 &&
    extents.every(({ start }, at) => at === 0 || start >= extents[at - 1].end)
  const isNumbered = full[full.length - 1][0].isFigure
  const lastFigureColumn =
    width -
    count +
    Math.max(
      ...full.map((fields) => fields.findLastIndex(({ isFigure }) => isFigure)),
    )
  const edges = extents.slice(1).map(({ end }) => end)

  return rows.map((row, index) => {
    let fields = all[index]
    let columns: number[] | null = null
    if (row.tabs === tabs && cells.length === width) {
      columns = fields.map(({ tabsBefore }) => cells.indexOf(tabsBefore))
      if (new Set(columns).size < columns.length) columns = null
    } else if (isPadded && fields.length < count) {
      const split = splitAtEdges(row, fields, edges)
      columns = columnsByPlace(split, isNumbered, extents)
      if (columns) fields = split
    }
    columns ??= columnsByKind(fields, isNumbered, width, lastFigureColumn)
    const placed = new Array<Field | null>(width).fill(null)
    columns.forEach((column, at) => (placed[column] = fields[at]))
    return placed
  })
}

/** Whether the typist padded the rows so that every column has an edge. */
export function linesUp(rows: TypedLine[], grid: Grid): boolean {
  const isPadded = (row: TypedLine): boolean =>
    row.fields.some((_, at) => at > 0 && gapBefore(row, at) > 1)
  if (rows.some(({ tabs }) => tabs > 0) || !rows.some(isPadded)) return false
  if (rows.some(({ text }) => Number.isNaN(gridWidth(text)))) return false

  return grid[0].every((_, column) => {
    if (column === 0) return true
    const body: (Extent & { gap: number })[] = []
    const headings: Extent[] = []
    rows.forEach((row, index) => {
      const field = grid[index][column]
      if (!field) return
      const before = row.text.slice(0, field.start)
      const start = gridWidth(before)
      const end = start + gridWidth(row.text.slice(field.start, field.end))
      const gap = before.length - before.replace(/[\s.-]+$/, "").length
      if (hasFigures(row) || field.isFigure) body.push({ start, end, gap })
      else headings.push({ start, end })
    })
    const share = (key: "start" | "end" | "gap"): boolean =>
      body.every((field) => field[key] === body[0][key])
    const start = Math.min(...body.map((field) => field.start))
    const end = Math.max(...body.map((field) => field.end))
    const standsOver = (heading: Extent): boolean =>
      Math.abs(heading.start - start) <= 1 ||
      Math.abs(heading.end - end) <= 1 ||
      heading.start < start === heading.end > end
    // Names of one length line up their prices by chance.
    const isChance = share("gap") && grid.some((row) => row[column]?.isFigure)
    const hasEdge = share("end") || (share("start") && !isChance)
    return hasEdge && headings.every(standsOver)
  })
}
