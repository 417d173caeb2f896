import { splitGraphemes } from "unicode-segmenter/grapheme"

import type { Measure } from "@/lib/raster/line-drawer"

/**
 * `mono` takes one column, `wide` and `emoji` two. `script` is a whole word of
 * a script whose letters join or stack, and is as wide as it is drawn.
 */
export type Face = "space" | "tab" | "mono" | "wide" | "emoji" | "script"

/** What a line is made of and never broken inside. `width` is in columns. */
export type Cell = { text: string; width: number; face: Face }

const TAB_COLUMNS = 8
const SCRIPT_SPACE_COLUMNS = 0.5

const LONGEST_GRAPHEME = 16
const GRAPHEME_PARTS = new RegExp(`[^]{1,${LONGEST_GRAPHEME}}`, "gu")

const EMOJI = /\p{Emoji_Presentation}|\ufe0f/u
const MONO = /^[\0-\u058f\u1d00-\u2bff\uff61-\uffdf]/
const WIDE =
  /^[\u1100-\u11ff\u2e80-\ua4cf\uac00-\ud7af\uf900-\ufaff\ufe30-\ufe6f\uff00-\uff60\uffe0-\uffe6\ud840-\ud8bf]/
// Half-width katakana, whose voicing mark takes a column of its own.
const VOICED_KANA = /^[\uff66-\uff9d][\uff9e\uff9f]$/
const LETTER = /^[\p{L}\p{M}]/u
const PUNCTUATION = /^[.,:;!?]$/
const DIGIT = /^\p{Nd}/u

export const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\ud802\ud803\ud83a\ud83b]/

export function isGap(cell: Cell | undefined): boolean {
  return cell?.face === "space" || cell?.face === "tab"
}

export function widthOf(cells: Cell[]): number {
  return cells.reduce((sum, cell) => sum + cell.width, 0)
}

export function textOf(cells: Cell[]): string {
  return cells.map((cell) => cell.text).join("")
}

/** Whether each character has one column to itself, as in printer text. */
export function isOnGrid(cells: Cell[]): boolean {
  return cells.every(
    ({ text, width, face }) =>
      width === 1 && text.length === 1 && face !== "script",
  )
}

/** An endless chain of joined letters is cut, or it could never be wrapped. */
function graphemesOf(line: string): string[] {
  return [...splitGraphemes(line)].flatMap((grapheme) =>
    grapheme.length > LONGEST_GRAPHEME
      ? grapheme.match(GRAPHEME_PARTS)!
      : grapheme,
  )
}

function faceOf(grapheme: string, isPrinterText: boolean): Face {
  if (grapheme === " ") return "space"
  if (grapheme === "\t") return "tab"
  if (isPrinterText || (grapheme.length === 1 && grapheme < "\u0590")) {
    return "mono"
  }
  if (EMOJI.test(grapheme)) return "emoji"
  if (VOICED_KANA.test(grapheme)) return "wide"
  if (MONO.test(grapheme)) return "mono"
  return WIDE.test(grapheme) ? "wide" : "script"
}

/** Letters join letters of their own direction, and digits join digits. */
function continuesWord(previous: string, grapheme: string): boolean {
  if (RIGHT_TO_LEFT.test(previous) !== RIGHT_TO_LEFT.test(grapheme))
    return false
  return [LETTER, DIGIT].some(
    (kind) => kind.test(previous) && kind.test(grapheme),
  )
}

/** A word as one cell, or as several if it is wider than the paper. */
function wordCells(word: string[], columns: number, measure: Measure): Cell[] {
  const cells: Cell[] = []
  // Stacked letters are never narrower than a quarter of a column each.
  const longest = columns * 4
  for (let start = 0; start < word.length;) {
    const textTo = (end: number): string => word.slice(start, end).join("")
    let fits = start + 1
    let tooWide = start
    for (let length = 0; length <= longest && tooWide <= word.length;) {
      length += word[tooWide++]?.length ?? 0
    }
    for (let end = tooWide - 1; end > fits; end = (fits + tooWide) >> 1) {
      if (measure(textTo(end)) <= columns) fits = end
      else tooWide = end
    }
    const text = textTo(fits)
    cells.push({
      text,
      width: Math.min(columns, measure(text)),
      face: "script",
    })
    start = fits
  }
  return cells
}

/** A whole column is too wide a gap between two drawn words. */
function narrowLastSpace(cells: Cell[]): void {
  const [space, previous, earlier] = cells.slice(-3).reverse()
  if (space?.face !== "space" || !previous) return
  const word = PUNCTUATION.test(previous.text) ? earlier : previous
  if (word?.face === "script") space.width = SCRIPT_SPACE_COLUMNS
}

function expandTabs(cells: Cell[]): Cell[] {
  let column = 0
  return cells.flatMap((cell) => {
    const from = column
    column += cell.width
    if (cell.face !== "tab") return cell
    column = (Math.floor(from / TAB_COLUMNS + 0.05) + 1) * TAB_COLUMNS
    const length = Math.ceil(column - from)
    const width = (column - from) / length
    return Array.from({ length }, () => ({ ...cell, text: " ", width }))
  })
}

/** Splits one line of clean text into cells, in reading order. */
export function toCells(
  line: string,
  isPrinterText: boolean,
  columns: number,
  measure: Measure,
): Cell[] {
  const cells: Cell[] = []
  let word: string[] = []
  const endWord = (): void => {
    if (word.length === 0) return
    narrowLastSpace(cells)
    cells.push(...wordCells(word, columns, measure))
    word = []
  }

  for (const text of isPrinterText ? line.split("") : graphemesOf(line)) {
    const face = faceOf(text, isPrinterText)
    if (face === "script") {
      if (word.length > 0 && !continuesWord(word[0], text)) endWord()
      word.push(text)
    } else {
      endWord()
      const width = face === "wide" || face === "emoji" ? 2 : 1
      cells.push({ text, width, face })
    }
  }
  endWord()
  return line.includes("\t") ? expandTabs(cells) : cells
}
