import type { Alignment } from "@/lib/geometry"
import { gridWidth, TAB_COLUMNS } from "@/lib/layout/cells"
import { type Line, sliceLine } from "@/lib/markup/line"
import {
  joinText,
  type RulePart,
  spaced,
  textPart,
  type TextStyle,
  type TextualPart,
} from "@/lib/layout/parts"
import { toGrid } from "@/lib/layout/reading/columns"
import {
  gapBefore,
  hasFigures,
  lastOf,
  type TypedLine,
} from "@/lib/bill/fields"
import { tablePart } from "@/lib/layout/reading/table-part"

/** What the lines around a bill's rows are read against. */
export type Sheet = {
  style: TextStyle
  /** The columns of the paper that the text was typed for, or 0. */
  width: number
  /**
   * The columns in which the main table stays as typed: 0 if there is none, and
   * Infinity if it never does. Rules and centred lines follow it.
   */
  tableWidth: number
}

const DIVIDER = /^(?:[-─━—–]+|[=═＝]+)$/
const LONGEST_SHORTHAND_RULE = 5
const FRAME_CHARACTERS = "-=*_~#─═"
const SHORTEST_FRAME = 4
const SHORTEST_BLANK = 8
const LONGEST_TYPED_ROW = 96

/** The columns that it takes as typed. A drawn letter counts as one. */
export function typedWidth(text: string): number {
  let width = 0
  text.split("\t").forEach((cell, at) => {
    if (at > 0) width += TAB_COLUMNS - (width % TAB_COLUMNS)
    width += gridWidth(cell) || cell.length
  })
  return width
}

function orTidied(
  lines: TypedLine[],
  least: number,
  style: TextStyle,
  tidied: () => TextualPart,
): TextualPart[] {
  const widths = lines.map(({ text }) => typedWidth(text.trimEnd()))
  return spaced(
    Math.max(least, ...widths),
    style,
    () => [
      textPart(
        lines.map(({ line }) => line),
        style,
      ),
    ],
    () => [tidied()],
  )
}

function readRule(
  typed: TypedLine,
  above: TypedLine | undefined,
  { style, width, tableWidth }: Sheet,
): TextualPart[] {
  const text = typed.text.trim()
  const period = [1, 2, 3].find((length) => text.startsWith(text.slice(length)))
  const character = period ? text.slice(0, period) : text[1].trim() || text[0]
  const rule: RulePart = { kind: "rule", character, style }
  const isDivider = DIVIDER.test(text)
  const underlines =
    text.length > 3 && above?.text.trim().length === text.length
  if (isDivider && text.length <= LONGEST_SHORTHAND_RULE && !underlines)
    return [rule]
  const spans = isDivider || (width > 0 && text.length >= width - 2)
  return orTidied([typed], spans ? tableWidth : 0, style, () => rule)
}

/** `==== BILL ====`, or `Name: ________`. */
function readLabelledRule(
  typed: TypedLine,
  style: TextStyle,
): TextualPart[] | null {
  const { start } = typed.fields[0]
  const { text } = typed
  const { end } = lastOf(typed)
  const character = text[end - 1]
  let [from, to] = [start, end]
  while (to > from && text[to - 1] === character) to--
  while (from < to && text[from] === character) from++
  const isFramed =
    FRAME_CHARACTERS.includes(character) &&
    Math.min(from - start, end - to) >= SHORTEST_FRAME
  const isBlank =
    end - to >= SHORTEST_BLANK &&
    to > start &&
    /^[^_.][_.]$/.test(text.slice(to - 1, to + 1))
  if (!isFramed && !isBlank) return null
  const line = sliceLine(typed.line, isFramed ? from : start, to)
  const label = { line, isCentred: isFramed }
  return orTidied([typed], 0, style, () => ({
    kind: "rule",
    character,
    style,
    label,
  }))
}

/** Where its padding put it on the paper that it was typed for. */
function alignmentOf(typed: TypedLine, width: number): Alignment | null {
  const { start } = typed.fields[0]
  if (start === 0 || width === 0 || typed.tabs > 0) return null
  const spare = width - typedWidth(typed.text.trimEnd())
  if (start > 1 && Math.abs(spare - start) <= 3) return "center"
  if (start === 1 && spare >= 0 && spare <= 2) return "center"
  return start >= width / 3 && Math.abs(spare) <= 1 ? "right" : null
}

function wordsTable(rows: TypedLine[], style: TextStyle): TextualPart {
  return tablePart(rows, toGrid(rows), style)
}

/** One field at each side of the paper, like a date and a bill's number. */
function readTwoSided(
  typed: TypedLine,
  sheet: Sheet,
  style: TextStyle,
): TextualPart[] | null {
  const { fields, text } = typed
  if (fields.length < 2 || text.length > LONGEST_TYPED_ROW) return null
  if (!fields.some((_, at) => at > 0 && gapBefore(typed, at) > 3)) return null
  const reachesEdge = Math.abs(typedWidth(text.trimEnd()) - sheet.width) <= 1
  return orTidied([typed], reachesEdge ? sheet.tableWidth : 0, style, () => ({
    ...tablePart([typed], [fields], style),
    endsOnEdge: fields.map((_, at) => at > 0),
    nameColumn: 0,
  }))
}

function startsOf({ text, fields }: TypedLine): string {
  return fields
    .slice(1)
    .map(({ start }) => typedWidth(text.slice(0, start)))
    .join()
}

/** How many lines from `at` on are words in columns, like labels and values. */
function countRowsOfWords(lines: TypedLine[], at: number): number {
  const first = lines[at]
  const starts = startsOf(first)
  const isRow = (line: TypedLine | undefined): line is TypedLine =>
    line !== undefined &&
    line.fields.length > 1 &&
    line.size === "normal" &&
    (first.tabs > 0 ? line.tabs > 0 : !line.tabs && startsOf(line) === starts)
  // Two spaces after a full stop can fall under one another by chance.
  const next = lines[at + 1]
  const isPadded =
    isRow(next) && Math.max(gapBefore(first, 1), gapBefore(next, 1)) > 2
  if (first.tabs === 0 && !isPadded) return 0
  let count = 0
  while (isRow(lines[at + count])) count++
  return count
}

function readRowsOfWords(rows: TypedLine[], style: TextStyle): TextualPart[] {
  const linesUp = rows.every(
    (row) =>
      startsOf(row) === startsOf(rows[0]) &&
      (rows.length === 1 || !Number.isNaN(gridWidth(row.text))),
  )
  return orTidied(rows, linesUp ? 0 : Infinity, style, () =>
    wordsTable(rows, style),
  )
}

function readOne(typed: TypedLine, sheet: Sheet): TextualPart[] {
  const { line, fields, size } = typed
  const isLarge = size === "large"
  const style: TextStyle = isLarge ? { ...sheet.style, size: "L" } : sheet.style
  const align = alignmentOf(typed, sheet.width)
  const words = (): Line => sliceLine(line, fields[0].start, lastOf(typed).end)
  if (size === "huge")
    return [
      {
        kind: "huge",
        line: words(),
        style: { ...style, align: align ?? style.align },
      },
    ]
  if (isLarge && hasFigures(typed)) return [wordsTable([typed], style)]
  if (align) {
    const least = isLarge ? Infinity : Math.max(sheet.width, sheet.tableWidth)
    return orTidied([typed], least, style, () =>
      textPart([words()], { ...style, align }),
    )
  }
  return (
    readLabelledRule(typed, style) ??
    readTwoSided(typed, sheet, style) ?? [textPart([line], style)]
  )
}

/** Lines that do not take their places from a table's columns. */
export function readBetweenRows(
  lines: TypedLine[],
  sheet: Sheet,
): TextualPart[] {
  const parts: TextualPart[] = []
  for (let at = 0; at < lines.length; at++) {
    const typed = lines[at]
    const rows = typed.fields.length > 1 ? countRowsOfWords(lines, at) : 0
    if (rows > 0) {
      parts.push(...readRowsOfWords(lines.slice(at, at + rows), sheet.style))
      at += rows - 1
    } else if (typed.isRule)
      parts.push(...readRule(typed, lines[at - 1], sheet))
    else if (typed.fields.length > 0) parts.push(...readOne(typed, sheet))
    else parts.push(textPart([typed.line], sheet.style))
  }
  return joinText(parts)
}
