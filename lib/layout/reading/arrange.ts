import {
  joinText,
  type Row,
  spaced,
  textPart,
  type TextStyle,
  type TextualPart,
} from "@/lib/layout/parts"
import {
  readBetweenRows,
  type Sheet,
  typedWidth,
} from "@/lib/layout/reading/between-rows"
import { type Grid, linesUp, toGrid } from "@/lib/layout/reading/columns"
import { lastOf, type TypedLine } from "@/lib/bill/fields"
import { findTables, type FoundTable } from "@/lib/layout/reading/find-tables"
import { tablePart } from "@/lib/layout/reading/table-part"

/** `width` is the columns that it was lined up in, or else Infinity. */
type Table = FoundTable & { grid: Grid; width: number }

const NARROWEST_SHEET = 24
const USUAL_SHEETS = [40, 42, 48]

function measured(found: FoundTable): Table {
  const grid = toGrid(found.rows)
  const width = linesUp(found.rows, grid)
    ? Math.max(...found.rows.map(({ text }) => typedWidth(text.trimEnd())))
    : Infinity
  return { ...found, grid, width }
}

/** By its rules and rows, or else by the lines that seem to be centred. */
function sheetWidth(lines: TypedLine[], tableWidth: number): number {
  let width = Number.isFinite(tableWidth) ? tableWidth : 0
  const centred: number[] = []
  for (let at = 0; at < lines.length; at++) {
    const typed = lines[at]
    const { isRule, text, fields, tabs } = typed
    if (isRule) width = Math.max(width, typedWidth(text.trimEnd()))
    else if (fields[0]?.start > 3 && tabs === 0)
      centred.push(
        fields[0].start + typedWidth(text.slice(0, lastOf(typed).end)),
      )
  }
  if (width >= NARROWEST_SHEET) return width
  const isMostlyCentredIn = (some: number): boolean =>
    2 * centred.filter((one) => Math.abs(one - some) <= 1).length >
    centred.length
  return USUAL_SHEETS.find(isMostlyCentredIn) ?? 0
}

/** `rowAs` gives what stands in place of each of the table's rows. */
function interleave<Part>(
  lines: TypedLine[],
  { rows }: Table,
  sheet: Sheet,
  rowAs: (index: number) => Part,
): (Part | TextualPart)[] {
  const parts: (Part | TextualPart)[] = []
  let from = 0
  for (let at = 0, index = 0; at <= lines.length; at++) {
    if (at < lines.length && lines[at] !== rows[index]) continue
    if (at > from) parts.push(...readBetweenRows(lines.slice(from, at), sheet))
    if (at < lines.length) parts.push(rowAs(index++))
    from = at + 1
  }
  return parts
}

function readTable(
  lines: TypedLine[],
  table: Table,
  sheet: Sheet,
): TextualPart[] {
  const { style } = sheet
  const typed = (): TextualPart[] =>
    joinText(
      interleave(lines, table, { ...sheet, tableWidth: 0 }, (index) =>
        textPart([table.rows[index].line], style),
      ),
    )
  const tidied = (): TextualPart[] => {
    const part = tablePart(table.rows, table.grid, style)
    const inside = { ...sheet, tableWidth: Infinity }
    const rowAs = (index: number): Row => part.rows[index]
    return [{ ...part, rows: interleave(lines, table, inside, rowAs) }]
  }
  return spaced(table.width, style, typed, tidied)
}

/** Finds the tables, rules and centred lines, and leaves the rest as typed. */
export function arrange(lines: TypedLine[], style: TextStyle): TextualPart[] {
  const tables = findTables(lines).map(measured)
  const [main] = [...tables].sort((a, b) => b.rows.length - a.rows.length)
  const tableWidth = main?.width ?? 0
  const sheet = { style, tableWidth, width: sheetWidth(lines, tableWidth) }

  const parts: TextualPart[] = []
  let from = 0
  for (const table of tables) {
    parts.push(
      ...readBetweenRows(lines.slice(from, table.start), sheet),
      ...readTable(lines.slice(table.start, table.end), table, sheet),
    )
    from = table.end
  }
  return [...parts, ...readBetweenRows(lines.slice(from), sheet)]
}
