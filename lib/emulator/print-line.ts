import {
  type PaperElement,
  textElement,
  textWidth,
} from "@/lib/emulator/elements"
import {
  initialModes,
  type Modes,
  printArea,
} from "@/lib/emulator/printer-modes"
import type { Block } from "@/lib/emulator/symbols/symbols"
import { alignedLeft } from "@/lib/geometry"

/** The line that the next line feed prints. Its elements are placed from x = 0. */
export type PendingLine = {
  elements: PaperElement[]
  text: string
  x: number
  width: number
  rows: number
  bytes: number
}

export function emptyLine(): PendingLine {
  return { elements: [], text: "", x: 0, width: 0, rows: 0, bytes: 0 }
}

function startOf(width: number, modes: Modes, widthDots: number): number {
  const { left, room } = printArea(modes, widthDots)
  const aligned = left + alignedLeft(modes.align, width, room)
  return Math.max(0, Math.min(aligned, widthDots - width))
}

/** A line's elements on the paper, from the top down. */
export function placeLine(
  line: PendingLine,
  y: number,
  modes: Modes,
  widthDots: number,
): PaperElement[] {
  const start = startOf(line.width, modes, widthDots)
  for (const element of line.elements) {
    element.x += start
    element.y = y + line.rows - element.rows
    if (element.kind === "text" && element.upsideDown) {
      element.x = Math.max(0, widthDots - element.x - textWidth(element))
      element.y = y
    }
  }
  return line.elements.sort((a, b) => a.y - b.y)
}

/** A block's elements on the paper. Text styles do not reach its labels. */
export function placeBlock(
  { picture: { width, rows, draw }, labels }: Block,
  y: number,
  modes: Modes,
  widthDots: number,
): PaperElement[] {
  const x = startOf(width, modes, widthDots)
  return [
    { kind: "raster", x, y, rows, bitmap: draw() },
    ...labels.map(({ text, y: below, fontB }) => {
      const element = textElement(text, 0, {
        ...initialModes(widthDots),
        fontB,
      })
      const centred = x + Math.floor((width - textWidth(element)) / 2)
      return { ...element, x: Math.max(0, centred), y: y + below }
    }),
  ]
}
