import bidiFactory from "bidi-js"

import { type Cell, isGap, RIGHT_TO_LEFT } from "@/lib/layout/cells"
import { type Line, textOf } from "@/lib/markup/line"
import type { Direction } from "@/lib/layout/parts"

const bidi = bidiFactory()

const TURNS_RIGHT_TO_LEFT = /[\u061c\u200f\u202b\u202e\u2067]/
const OPENS = /[\u202a\u202b\u202d\u202e\u2066-\u2068]/
const CLOSES = /[\u202c\u2069]/

/** The algorithm ignores what is nested deeper. */
const DEEPEST = 125

// Among stand-ins, where every digit is 0: a phone, card or token number.
const GROUP = "(?:\\(\\+?0+\\)|0+)"
const DIGIT_GROUPS = new RegExp(
  `(^|[^0.,:/]|[^0][.,:/])(\\+?${GROUP}(?:[ -]${GROUP})+|\\+0{7,}|\\+0+$)(?!0|[.,:/]0)`,
  "g",
)

/** One UTF-16 unit of the same bidirectional class for each cell. */
function classesOf(cells: Cell[]): string {
  const standIns = cells.map((cell, index) => {
    // A run of spaces parts two columns of a bill, as a tab would.
    if (isGap(cell)) {
      const isRun = isGap(cells[index - 1]) || isGap(cells[index + 1])
      return isRun || cell.face === "tab" ? "\t" : " "
    }
    if (cell.face === "emoji") return "!"
    const type = bidi.getBidiCharTypeName(cell.text)
    // Arabic letters count as Hebrew ones, and Arabic digits as European ones:
    // otherwise 03-03-2025 or a phone number would have its groups swapped.
    if (type === "AL" || type === "R") return "א"
    if (cell.text === "\u066b" || cell.text === "\u066c") return "."
    if (type === "AN" || type === "EN") return "0"
    return cell.text.codePointAt(0)! > 0xffff ? "a" : cell.text[0]
  })
  return standIns
    .join("")
    .replace(
      DIGIT_GROUPS,
      (_, before: string, groups: string) => before + "0".repeat(groups.length),
    )
}

/** That of the first letter or direction mark. Null if it has neither. */
export function leadingDirection(line: Line): Direction | null {
  const text = textOf(line)
  const hidden = typeof line === "string" ? [] : line.hidden
  let isolates = 0
  for (let at = 0; at < text.length; at++) {
    for (const one of [...(hidden[at] ?? ""), text.slice(at, at + 2)]) {
      const type = bidi.getBidiCharTypeName(one)
      if (type === "LRI" || type === "RLI" || type === "FSI") isolates++
      else if (type === "PDI") isolates = Math.max(0, isolates - 1)
      else if (isolates > 0) continue
      else if (type === "L") return "ltr"
      else if (type === "R" || type === "AL") return "rtl"
    }
    if (text.codePointAt(at)! > 0xffff) at++
  }
  return null
}

/** Null if nothing in the line needs turning. */
export function directionOf(line: Line): Direction | null {
  const turns =
    RIGHT_TO_LEFT.test(textOf(line)) ||
    (typeof line !== "string" && TURNS_RIGHT_TO_LEFT.test(line.hidden.join("")))
  return turns ? (leadingDirection(line) ?? "ltr") : null
}

/** The direction controls whose effect goes on after these cells. */
export function openControls(cells: Cell[]): Cell[] {
  const open: Cell[] = []
  for (const cell of cells) {
    if (cell.face !== "hidden") continue
    if (OPENS.test(cell.text)) open.push(cell)
    else if (CLOSES.test(cell.text)) open.pop()
  }
  return open.slice(0, DEEPEST)
}

/** The cells of one wrapped line from left to right, brackets turned. */
export function inVisualOrder(cells: Cell[], direction: Direction): Cell[] {
  const classes = classesOf(cells)
  const embedding = bidi.getEmbeddingLevels(classes, direction)
  return bidi.getReorderedIndices(classes, embedding).map((index) => {
    const cell = cells[index]
    const mirrored =
      embedding.levels[index] % 2 === 1 && bidi.getMirroredCharacter(cell.text)
    return mirrored ? { ...cell, text: mirrored } : cell
  })
}
