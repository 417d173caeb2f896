import { type Mark, textMark, widthOfMark } from "@/lib/emulator/marks"
import {
  initialModes,
  type Modes,
  printArea,
} from "@/lib/emulator/printer-modes"
import type { Block } from "@/lib/emulator/symbols/symbols"
import { alignedLeft } from "@/lib/geometry"

/** What waits in the printer for a line feed. Its marks are placed from x = 0. */
export type PendingLine = {
  marks: Mark[]
  text: string
  x: number
  width: number
  rows: number
  bytes: number
}

export function emptyLine(): PendingLine {
  return { marks: [], text: "", x: 0, width: 0, rows: 0, bytes: 0 }
}

function startOf(width: number, modes: Modes, widthDots: number): number {
  const { left, room } = printArea(modes, widthDots)
  const aligned = left + alignedLeft(modes.align, width, room)
  return Math.max(0, Math.min(aligned, widthDots - width))
}

/** A line's marks on the paper, from the top down. */
export function placeLine(
  line: PendingLine,
  y: number,
  modes: Modes,
  widthDots: number,
): Mark[] {
  const start = startOf(line.width, modes, widthDots)
  for (const mark of line.marks) {
    mark.x += start
    mark.y = y + line.rows - mark.rows
    if (mark.kind === "text" && mark.upsideDown) {
      mark.x = Math.max(0, widthDots - mark.x - widthOfMark(mark))
      mark.y = y
    }
  }
  return line.marks.sort((a, b) => a.y - b.y)
}

/** A block's marks on the paper. Text styles do not reach its labels. */
export function placeBlock(
  { picture: { width, rows, draw }, labels }: Block,
  y: number,
  modes: Modes,
  widthDots: number,
): Mark[] {
  const x = startOf(width, modes, widthDots)
  return [
    { kind: "raster", x, y, rows, bitmap: draw() },
    ...labels.map(({ text, y: below, fontB }) => {
      const mark = textMark(text, 0, { ...initialModes(widthDots), fontB })
      const centred = x + Math.floor((width - widthOfMark(mark)) / 2)
      return { ...mark, x: Math.max(0, centred), y: y + below }
    }),
  ]
}
