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
export type TextElement = Box & {
  kind: "text"
  text: string
  /** The size of an upright character relative to font A. Font B is below 1. */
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

/** A run of text or a picture, at its place on the paper. */
export type PaperElement =
  TextElement | (Box & { kind: "raster"; bitmap: Bitmap })

export function textElement(
  text: string,
  x: number,
  modes: Modes,
): TextElement {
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
    bold: modes.bold,
    underline: modes.underline && !modes.sideways,
    inverse: modes.inverse,
    sideways: modes.sideways,
    upsideDown: modes.upsideDown,
  }
}

export function textWidth({ text, pitch }: TextElement): number {
  return text.length * pitch
}
