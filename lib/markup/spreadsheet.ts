import Papa from "papaparse"

/** A line or a spreadsheet's row, and where it stands in the typed text. */
export type SourceLine = {
  /** Cells are parted by tabs, and have no quotes or bars. */
  text: string
  start: number
  end: number
  isMarkdown: boolean
}

const LINE_BREAK = /(\r\n?|[\n\v\f\u0085\u2028\u2029])/
const OPENS_QUOTE = /(?:^|\t)"/
const ALL_QUOTED = /^(?:"[^"\t]*")?(?:\t(?:"[^"\t]*")?)+$/
const MARKDOWN_RULE = /^\|? *:?-+:? *(?:\| *:?-+:? *)+\|?$/
const MOST_LINES_IN_A_ROW = 12

function splitLines(text: string): SourceLine[] {
  const lines: SourceLine[] = []
  const pieces = text.split(LINE_BREAK)
  for (let at = 0, start = 0; at < pieces.length; at += 2) {
    const end = start + pieces[at].length
    lines.push({ text: pieces[at], start, end, isMarkdown: false })
    start = end + (pieces[at + 1]?.length ?? 0)
  }
  return lines
}

/** The first row of the lines, or null if its quotes are not a spreadsheet's. */
function parseRow(lines: SourceLine[]): string[] | null {
  const { data, errors } = Papa.parse<string[]>(
    lines.map(({ text }) => text).join("\n"),
    { delimiter: "\t", newline: "\n", preview: 1 },
  )
  return errors.length === 0 ? data[0] : null
}

/** A spreadsheet quotes the cells that need it, or all. Other quotes were typed. */
function joinQuoted(lines: SourceLine[]): SourceLine[] {
  const rows: SourceLine[] = []
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at]
    const cells =
      OPENS_QUOTE.test(line.text) &&
      parseRow(lines.slice(at, at + MOST_LINES_IN_A_ROW))
    if (
      !cells ||
      cells.length < 2 ||
      !(ALL_QUOTED.test(line.text) || /["\n\t]/.test(cells.join("")))
    ) {
      rows.push(line)
      continue
    }
    at += cells.join("").split("\n").length - 1
    const text = cells.map((cell) => cell.replace(/\s+/g, " ")).join("\t")
    rows.push({ ...line, text, end: lines[at].end })
  }
  return rows
}

function markdownCells(row: string): string[] {
  return row
    .trim()
    .replace(/^\||\|$/g, "")
    .split(/(?<!\\)\|/)
    .map((cell) => cell.trim().replaceAll("\\|", "|"))
}

/** A Markdown table is known by the rule under its heading. */
function withoutBars(lines: SourceLine[]): SourceLine[] {
  const isRule = (line?: SourceLine): boolean =>
    line !== undefined && MARKDOWN_RULE.test(line.text.trim())
  let isMarkdown = false
  return lines.map((line, at) => {
    isMarkdown =
      line.text.includes("|") &&
      (isMarkdown || (!isRule(line) && isRule(lines[at + 1])))
    if (!isMarkdown) return line
    const text = isRule(line) ? "---" : markdownCells(line.text).join("\t")
    return { ...line, text, isMarkdown }
  })
}

export function sourceLines(text: string): SourceLine[] {
  const lines = splitLines(text)
  const rows = text.includes("\t") ? joinQuoted(lines) : lines
  return text.includes("|") ? withoutBars(rows) : rows
}

/** The cells of rows from a spreadsheet or a Markdown table, or else null. */
export function spreadsheetRows(text: string): string[][] | null {
  const lines = sourceLines(text)
  if (!lines.some((line) => line.text.includes("\t"))) return null
  const parsed = Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), {
    delimiter: "\t",
    newline: "\n",
  })
  const rows =
    parsed.errors.length === 0 && !lines.some((line) => line.isMarkdown)
      ? parsed.data
      : lines
          .filter((line) => !line.isMarkdown || line.text !== "---")
          .map((line) => line.text.split("\t"))
  return rows
    .map((cells) => cells.map((cell) => cell.trim()))
    .filter((cells) => cells.some(Boolean))
}
