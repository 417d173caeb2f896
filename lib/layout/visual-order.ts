import bidiFactory from "bidi-js"

import { type Cell, isGap, RIGHT_TO_LEFT } from "@/lib/layout/cells"

export type Direction = "ltr" | "rtl"

const bidi = bidiFactory()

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
    if (type === "AN") return "0"
    return cell.text.codePointAt(0)! > 0xffff ? "a" : cell.text[0]
  })
  return standIns.join("")
}

/** A line's direction is its first letter's. Null if nothing needs turning. */
export function directionOf(cells: Cell[]): Direction | null {
  if (!cells.some((cell) => RIGHT_TO_LEFT.test(cell.text))) return null
  const [{ level }] = bidi.getEmbeddingLevels(classesOf(cells)).paragraphs
  return level % 2 === 1 ? "rtl" : "ltr"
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
