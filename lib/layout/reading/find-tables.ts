import { isAmount } from "@/lib/markup/amounts"
import {
  gapBefore,
  hasFigures,
  lastOf,
  type TypedLine,
} from "@/lib/bill/fields"

/** The lines from `start` up to `end`, and which of them share its columns. */
export type FoundTable = { start: number; end: number; rows: TypedLine[] }

/** More lines of words than this between two rows end their table. */
export const MOST_LINES_OF_WORDS = 2
const LONGEST_HEADING = 16

/** Like `Free` or `UPI`, where an amount could stand. */
const LONGEST_WORD_FOR_AMOUNT = 10

/** An amount that was padded over to its column, with no name. */
function isLoneAmount({ fields, tabs }: TypedLine): boolean {
  if (fields.length !== 1) return false
  return (tabs > 0 || fields[0].start >= 8) && isAmount(fields[0].text)
}

function isHeading(line: TypedLine): boolean {
  const { fields, tabs } = line
  if (fields.length < 2 || hasFigures(line)) return false
  if (tabs > 1) return true
  return fields.every(
    ({ text }) =>
      text.length <= LONGEST_HEADING && !/:|\d\d|[.!?]\s|[!?]$/.test(text),
  )
}

/** A row with words where the others have figures. */
function isRowOfWords(line: TypedLine): boolean {
  if (line.fields.length < 2) return false
  if (line.tabs > 1) return true
  const { text } = lastOf(line)
  const isParted = line.tabs > 0 || gapBefore(line, line.fields.length - 1) > 2
  return (
    line.fields.length === 2 &&
    text.length <= LONGEST_WORD_FOR_AMOUNT &&
    (isParted || !/[.!?]$/.test(line.fields[0].text))
  )
}

/** Like `Items: 3   Qty: 16   Total 90.00`, whose words would widen a column. */
function isSummary({ fields, tabs }: TypedLine): boolean {
  return (
    tabs === 0 &&
    fields.length > 2 &&
    fields.slice(1).some(({ text }) => text.includes(": "))
  )
}

/** The heading over a row, across a rule or a section's name, or -1. */
function headingOver(lines: TypedLine[], row: number, floor: number): number {
  let words = 0
  for (let at = row - 1; at >= Math.max(floor, row - 4); at--) {
    if (isHeading(lines[at])) return at
    if (lines[at].fields.length > 0 && ++words > 1) break
  }
  return -1
}

function tableFrom(
  lines: TypedLine[],
  first: number,
  floor: number,
): FoundTable {
  const heading = headingOver(lines, first, floor)
  let start = heading < 0 ? first : heading
  while (
    start > floor &&
    lines[start - 1].tabs > 1 &&
    isRowOfWords(lines[start - 1])
  )
    start--
  const headings = new Set([lines[heading]])
  let columns = Math.max(lines[first].fields.length, lines[start].fields.length)
  let end = first + 1
  let words = 0
  for (let at = end; at < lines.length && words <= MOST_LINES_OF_WORDS; at++) {
    const line = lines[at]
    if (hasFigures(line) || isLoneAmount(line)) {
      // A heading of another shape starts another table.
      const next = at > end ? lines[headingOver(lines, at, end)] : undefined
      const isSameShape =
        next?.fields.length === columns && (heading >= 0 || columns === 2)
      if (next && !isSameShape && next.fields.length >= line.fields.length)
        break
      if (next) headings.add(next)
      columns = Math.max(columns, line.fields.length)
      end = at + 1
      words = 0
    } else if (
      at === end &&
      isRowOfWords(line) &&
      !(line.fields.length > columns)
    ) {
      end++
    } else if (line.fields.length > 0) {
      words++
    }
  }
  const rows = lines
    .slice(start, end)
    .filter(
      (line) =>
        line.size === "normal" &&
        !isSummary(line) &&
        (hasFigures(line) ||
          headings.has(line) ||
          isRowOfWords(line) ||
          isLoneAmount(line)),
    )
  return { start, end, rows }
}

/** The end of the labels and values around a line, if few are figures, or 0. */
function endOfForm(lines: TypedLine[], at: number, floor: number): number {
  const isPair = (line?: TypedLine): boolean =>
    line !== undefined && line.tabs > 0 && line.fields.length === 2
  if (!isPair(lines[at])) return 0
  let [start, end] = [at, at]
  while (start > floor && isPair(lines[start - 1])) start--
  while (isPair(lines[end])) end++
  const rows = lines.slice(isHeading(lines[start]) ? start + 1 : start, end)
  return 2 * rows.filter(hasFigures).length < rows.length ? end : 0
}

/** Rows with figures belong together across rules, blank lines and short notes. */
export function findTables(lines: TypedLine[]): FoundTable[] {
  const tables: FoundTable[] = []
  for (let at = 0, floor = 0; at < lines.length; at++) {
    const line = lines[at]
    if (!hasFigures(line) || line.size !== "normal" || isSummary(line)) continue
    const formEnd = endOfForm(lines, at, floor)
    if (formEnd === 0) tables.push(tableFrom(lines, at, floor))
    floor = formEnd || tables[tables.length - 1].end
    at = floor - 1
  }
  return tables
}
