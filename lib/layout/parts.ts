import { type Alignment, type FontSize, SCALES } from "@/lib/geometry"
import { joinLines, type Line, textOf } from "@/lib/markup/line"

export type TextStyle = { size: FontSize; align: Alignment; bold: boolean }

export const PLAIN: TextStyle = { size: "S", align: "left", bold: false }

export type Direction = "ltr" | "rtl"

/** Lines not yet wrapped. Tidy ones never break inside an amount. */
export type TextPart = {
  kind: "text"
  lines: Line[]
  style: TextStyle
  tidy: boolean
}

/** One line, drawn as large as fits. */
export type HugePart = { kind: "huge"; line: Line; style: TextStyle }

/** One line across the paper. */
export type RulePart = {
  kind: "rule"
  /** What is repeated, such as `-` or `=-`. */
  character: string
  style?: TextStyle
  /** Words that stand in the middle of the rule, or before it. */
  label?: { line: Line; isCentred: boolean }
}

export type Row = {
  kind: "row"
  /** One for each column, empty where the row has none. */
  fields: Line[]
  /** Columns that its first field is set in by. */
  indent: number
  /** Leads to the last field: a character, with any space typed at its ends. */
  leader: string
}

/**
 * A column's place, in whole characters from where reading starts. Columns that
 * cannot share a line are on different tiers.
 */
export type ColumnBox = { x: number; width: number; tier: number }

export type TablePart = {
  kind: "table"
  /** For each column, whether its fields end on one edge, as numbers do. */
  endsOnEdge: boolean[]
  /** The column of names, which takes the room that the others leave. */
  nameColumn: number
  direction: Direction
  /** Where the typist put the columns. Left out, the table spans the paper. */
  boxes?: ColumnBox[]
  /** The rows, and whatever stands between them. */
  rows: (Row | TextualPart)[]
  style: TextStyle
}

/** Text that was spaced by hand. It stays so if `width` columns of size S fit. */
export type SpacedPart = {
  kind: "spaced"
  width: number
  typed: TextualPart[]
  forNarrowerPaper(): TextualPart[]
}

/** The parts of a document that are set in characters. */
export type TextualPart =
  TextPart | HugePart | RulePart | TablePart | SpacedPart

export function textPart(
  lines: Line[],
  style: TextStyle,
  tidy = true,
): TextPart {
  return { kind: "text", lines, style, tidy }
}

/** `typed` where `width` columns fit, and otherwise `tidied`. */
export function spaced(
  width: number,
  { size }: TextStyle,
  typed: () => TextualPart[],
  tidied: () => TextualPart[],
): TextualPart[] {
  if (width === Infinity) return tidied()
  return [
    {
      kind: "spaced",
      width: width * SCALES[size].x,
      typed: typed(),
      forNarrowerPaper: tidied,
    },
  ]
}

/** Neighbouring lines of one style become one part, and so share segments. */
export function joinText(parts: TextualPart[]): TextualPart[] {
  const joined: TextualPart[] = []
  for (const part of parts) {
    const last = joined[joined.length - 1]
    if (
      part.kind === "text" &&
      last?.kind === "text" &&
      last.style === part.style
    )
      last.lines.push(...part.lines)
    else joined.push(part)
  }
  return joined
}

function allText(part: TextualPart | Row): string {
  switch (part.kind) {
    case "text":
      return joinLines(part.lines)
    case "huge":
      return textOf(part.line)
    case "rule":
      return part.character + textOf(part.label?.line ?? "")
    case "row":
      return joinLines(part.fields) + part.leader
    case "table":
      return part.rows.map(allText).join("")
    case "spaced":
      return part.typed.map(allText).join("")
  }
}

/** Whether the part has a character that `pattern` finds. */
export function contains(part: TextualPart, pattern: RegExp): boolean {
  return pattern.test(allText(part))
}
