import {
  fontOf,
  glyphRows,
  type Modes,
  pitchOf,
} from "@/lib/emulator/printer-modes"
import { CELL_HEIGHT, CELL_WIDTH } from "@/lib/geometry"
import type { Bitmap } from "@/lib/raster/bitmap"

/** `x` and `y` are the top left corner. */
type Box = { x: number; y: number; rows: number }

/** Its `rows` leave out line spacing. */
export type TextMark = Box & {
  kind: "text"
  text: string
  /** An upright character against font A's, so fractions for font B. */
  scaleX: number
  scaleY: number
  /** From the start of one character to the start of the next. */
  pitch: number
  bold: boolean
  underline: boolean
  inverse: boolean
  sideways: boolean
  upsideDown: boolean
}

export type Mark = TextMark | (Box & { kind: "raster"; bitmap: Bitmap })

export function textMark(text: string, x: number, modes: Modes): TextMark {
  const { bold, inverse, sideways, upsideDown } = modes
  const underline = modes.underline && !sideways
  const font = fontOf(modes)
  return {
    kind: "text",
    x,
    y: 0,
    rows: glyphRows(modes),
    text,
    scaleX: (font.width * modes.width) / CELL_WIDTH,
    scaleY: (font.height * modes.height) / CELL_HEIGHT,
    pitch: pitchOf(modes),
    ...{ bold, underline, inverse, sideways, upsideDown },
  }
}

export function widthOfMark({ text, pitch }: TextMark): number {
  return text.length * pitch
}
