import type { Pixels } from "@/lib/raster/bitmap"

/** Text to be drawn within `width` dots, starting `x` dots from the left. */
export type Run = {
  text: string
  x: number
  width: number
  mono: boolean
  bold?: boolean
  /** An emoji, which a phone draws in colour. */
  shaded?: boolean
}

/** A line under the text or through it. */
export type Stroke = { kind: "under" | "through"; x: number; width: number }

/**
 * `sharp` thresholds, `smooth` draws at twice the size and dithers the
 * downsampled picture.
 */
export type Finish = "sharp" | "smooth"

export type DrawnLine = {
  runs: Run[]
  strokes?: Stroke[]
  widthDots: number
  /** The least height, where it is not the printer's usual line. */
  lineRows?: number
  scale: { x: number; y: number }
  bold: boolean
  finish: Finish
  /** Kanji take their Japanese forms, and not their Chinese ones. */
  isJapanese?: boolean
  /** Drawn at most 30 mm tall, and with only a small margin around its ink. */
  isHuge?: boolean
}

export type TextRasterizer = {
  /** The width in dots of a word at size S. */
  measure(word: string): number
  drawLine(line: DrawnLine, rows: number, baseline: number): Pixels
}
