import { eastAsianWidth } from "get-east-asian-width"
import { splitGraphemes } from "unicode-segmenter/grapheme"

import { isSimple } from "@/lib/markup/clean-text"
import { type Line, textOf } from "@/lib/markup/line"
import { canCutBetween } from "@/lib/layout/lines/breaks"
import type { Measure } from "@/lib/raster/line-drawer"

/**
 * `mono` takes one column, `wide` and `emoji` two, and `hidden` none. `script`
 * is a whole word of a script whose letters join or stack, and is as wide as it
 * is drawn.
 */
export type Face =
  "space" | "tab" | "mono" | "wide" | "emoji" | "script" | "hidden"

/** What a line is made of and never broken inside. `width` is in columns. */
export type Cell = { text: string; width: number; face: Face; emphasis: number }

/** A line's cells in reading order, each measured only when it is asked for. */
export type CellAt = (index: number) => Cell | undefined

export const TAB_COLUMNS = 8
const SCRIPT_SPACE_COLUMNS = 0.5

/** Stacked letters are never narrower than a quarter of a column each. */
export const MOST_UNITS_A_COLUMN = 4

/** An endless chain of joined letters is cut, or it could never be wrapped. */
const LONGEST_GRAPHEME = 16
const GRAPHEME_PARTS = new RegExp(`[^]{1,${LONGEST_GRAPHEME}}`, "gu")

const EMOJI = /\p{Emoji_Presentation}|\ufe0f/u
const MONO = /^[\0-\u058f\u1d00-\u2bff\uff61-\uffdf]/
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

export function joinCells(cells: Cell[]): string {
  return cells.map((cell) => cell.text).join("")
}

/** Whether each character has one column to itself, as in printer text. */
export function isOnGrid(cells: Cell[]): boolean {
  return cells.every(
    ({ text, width, face }) =>
      width === 1 && text.length === 1 && face !== "script",
  )
}

export function gridCells(text: string, emphasis = 0): Cell[] {
  return text.split("").map((one) => ({
    text: one,
    width: 1,
    face: one === " " ? "space" : "mono",
    emphasis,
  }))
}

export function faceOf(grapheme: string): Face {
  if (grapheme === " " || grapheme === "\u3000") return "space"
  if (grapheme === "\t") return "tab"
  if (grapheme.length === 1 && grapheme < "\u0590") return "mono"
  if (EMOJI.test(grapheme)) return "emoji"
  if (VOICED_KANA.test(grapheme)) return "wide"
  if (MONO.test(grapheme)) return "mono"
  return eastAsianWidth(grapheme.codePointAt(0)!) === 2 ? "wide" : "script"
}

export function isDouble(grapheme: string, face: Face): boolean {
  return face === "wide" || face === "emoji" || grapheme === "\u3000"
}

/** The columns that text takes, or NaN if only drawing it could tell. */
export function gridWidth(text: string): number {
  if (isSimple(text)) return text.length
  let width = 0
  for (const grapheme of splitGraphemes(text)) {
    const face = faceOf(grapheme)
    if (face === "script") return NaN
    width += isDouble(grapheme, face) ? 2 : 1
  }
  return width
}

/** Letters join letters of their own direction, and digits join digits. */
function continuesWord(previous: string, grapheme: string): boolean {
  if (RIGHT_TO_LEFT.test(previous) !== RIGHT_TO_LEFT.test(grapheme))
    return false
  return [LETTER, DIGIT].some(
    (kind) => kind.test(previous) && kind.test(grapheme),
  )
}

/** How many graphemes of a word go on one line. */
function countFitting(
  word: string[],
  columns: number,
  measure: Measure,
): number {
  let fits = 1
  let tooWide = word.length + 1
  for (let end = word.length; end > fits;) {
    const width = measure(word.slice(0, end).join(""))
    if (width <= columns) fits = end
    else tooWide = end
    // Letters are about even in width, so this comes close in a step or two.
    const guess = Math.floor((end * columns) / width)
    end = Math.min(tooWide - 1, Math.max(fits + 1, guess))
  }
  for (let end = fits; end > 0 && end < word.length; end--) {
    if (canCutBetween(word[end - 1], word[end])) return end
  }
  return fits
}

/** A word wider than `columns` becomes several cells. */
export function readCells(
  line: Line,
  isPrinterText: boolean,
  columns: number,
  measure: Measure,
): CellAt {
  const text = textOf(line)
  const styled = typeof line === "string" ? null : line
  const graphemes: Iterator<string> = isPrinterText
    ? text.split("")[Symbol.iterator]()
    : splitGraphemes(text)
  const cells: Cell[] = []
  const seen: Cell[] = []
  const word: string[] = []
  let wordLength = 0
  let emphasis = 0
  let column = 0
  let at = 0

  function add(some: string, width: number, face: Face): void {
    const cell = { text: some, width, face, emphasis }
    cells.push(cell)
    if (face !== "hidden") seen.push(cell)
    column += width
  }

  /** A whole column is too wide a gap between two drawn words. */
  function narrowLastSpace(): void {
    const [space, previous, earlier] = seen.slice(-3).reverse()
    if (space?.face !== "space" || !previous) return
    const before = PUNCTUATION.test(previous.text) ? earlier : previous
    if (before?.face !== "script") return
    column -= space.width - SCRIPT_SPACE_COLUMNS
    space.width = SCRIPT_SPACE_COLUMNS
  }

  /** Turns the word into cells, until no more than `length` units are left. */
  function takeWord(length: number): void {
    while (wordLength > length) {
      narrowLastSpace()
      const some = word.splice(0, countFitting(word, columns, measure)).join("")
      wordLength -= some.length
      add(some, Math.min(columns, measure(some)), "script")
    }
  }

  function addTab(): void {
    const stop = (Math.floor(column / TAB_COLUMNS + 0.05) + 1) * TAB_COLUMNS
    const count = Math.ceil(stop - column)
    const width = (stop - column) / count
    for (let index = 0; index < count; index++) add(" ", width, "tab")
    column = stop
  }

  function take(grapheme: string): void {
    const face =
      isPrinterText && /\S/.test(grapheme) ? "mono" : faceOf(grapheme)
    const hidden = styled?.hidden.slice(at, at + grapheme.length).join("") ?? ""
    const own = styled?.emphasis[at] ?? 0
    at += grapheme.length
    // Letters join across a direction mark, which can do nothing among them.
    const isSameWord =
      face === "script" &&
      word.length > 0 &&
      own === emphasis &&
      !hidden.includes("\u200b") &&
      continuesWord(word[0], grapheme)
    if (!isSameWord) {
      takeWord(0)
      emphasis = own
      for (const unit of hidden) add(unit, 0, "hidden")
    }
    if (face === "script") {
      takeWord(Math.max(0, columns * MOST_UNITS_A_COLUMN - grapheme.length))
      word.push(grapheme)
      wordLength += grapheme.length
    } else if (face === "tab") {
      addTab()
    } else if (face === "space") {
      add(" ", 1, face)
      if (isDouble(grapheme, face)) add(" ", 1, face)
    } else {
      add(grapheme, isDouble(grapheme, face) ? 2 : 1, face)
    }
  }

  return (index) => {
    // The width of a space is settled by the word after it.
    while (at < text.length && !cells[index + (isGap(cells[index]) ? 2 : 0)]) {
      const grapheme: string = graphemes.next().value
      if (grapheme.length <= LONGEST_GRAPHEME) take(grapheme)
      else grapheme.match(GRAPHEME_PARTS)!.forEach((part) => take(part))
      if (at < text.length) continue
      takeWord(0)
      for (const unit of styled?.hidden[at] ?? "") add(unit, 0, "hidden")
    }
    return cells[index]
  }
}

export function allCells(cellAt: CellAt): Cell[] {
  const cells: Cell[] = []
  for (let cell; (cell = cellAt(cells.length));) cells.push(cell)
  return cells
}
