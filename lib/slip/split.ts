import type { FailureCode } from "@/lib/failure"
import { spreadsheetRows } from "@/lib/markup/spreadsheet"
import { CUT_LINE, slipTexts } from "@/lib/slip/cut-lines"
import { startsWithHeading } from "@/lib/slip/heading-row"
import { refusalOf } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"

export const SPLIT_WAYS = ["row", "paragraph", "line"] as const
export type SplitWay = (typeof SPLIT_WAYS)[number]

/** A text, rewritten as a batch. */
export type Split = {
  way: SplitWay
  text: string
  count: number
  /** The text of the first slip. */
  first: string
  /** The first row labels the cells of the others, and is no slip. */
  hasHeading: boolean
  refusal: FailureCode | null
}

const LINE_BREAK = /\r\n|[\n\r\v\f\x85\u2028\u2029]/
const MARKDOWN_HEADING_RULE = /^\|.*\r?\n[ |:]*-[ |:-]*\r?\n/

function paragraphsOf(text: string): string[][] {
  const paragraphs: string[][] = [[]]
  for (const line of text.split(LINE_BREAK)) {
    if (isBlank(line)) paragraphs.push([])
    else paragraphs[paragraphs.length - 1].push(line)
  }
  return paragraphs.filter((lines) => lines.length > 0)
}

function labelled(cells: string[], labels: string[]): string {
  return cells
    .flatMap((cell, column) => {
      if (isBlank(cell)) return []
      const label = labels[column]?.replace(/\s+/g, " ").replace(/ ?[:：]$/, "")
      return label ? `${label}: ${cell}` : cell
    })
    .join("\n")
}

function splitInto(way: SplitWay, slips: string[], hasHeading = false): Split {
  const text = slips.join(`\n${CUT_LINE}\n`)
  const printed = slipTexts(text)
  return {
    way,
    text,
    count: printed.length,
    first: printed[0] ?? "",
    hasHeading,
    refusal: refusalOf({ kind: "text", content: text, imagePath: null }, true),
  }
}

/** Whether the first row is a heading is guessed, unless `hasHeading` says. */
export function splitText(
  text: string,
  way: SplitWay,
  hasHeading?: boolean,
): Split {
  const paragraphs = slipTexts(text).flatMap(paragraphsOf)
  if (way === "paragraph")
    return splitInto(
      way,
      paragraphs.map((lines) => lines.join("\n")),
    )
  const lines = paragraphs.flat().map((line) => line.trim())
  if (way === "line") return splitInto(way, lines)

  // One column of a spreadsheet is pasted with no tabs.
  const rows = spreadsheetRows(text) ?? lines.map((line) => [line])
  hasHeading ??=
    MARKDOWN_HEADING_RULE.test(text.trimStart()) || startsWithHeading(rows)
  const labels = hasHeading ? rows[0] : []
  const slips = rows
    .slice(hasHeading ? 1 : 0)
    .map((row) => labelled(row, labels))
  return splitInto(way, slips, hasHeading)
}

/** The different batches that the text could become, the likeliest first. */
export function splitsOf(text: string): Split[] {
  const [row, paragraph, line] = SPLIT_WAYS.map((way) => splitText(text, way))
  const isTable = row.hasHeading || spreadsheetRows(text) !== null
  const splits = isTable ? [row] : []
  if (paragraph.count < line.count) splits.push(paragraph)
  if (!isTable || line.text !== row.text) splits.push(line)
  return splits.filter((split) => split.count > 1 && split.text !== text)
}
