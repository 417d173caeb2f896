import type { Pixels } from "@/lib/raster/bitmap"

/** Text to be drawn within `width` dots, starting `x` dots from the left. */
export type Run = { text: string; x: number; width: number; mono: boolean }

/**
 * `sharp` thresholds, `smooth` draws at twice the size and dithers the
 * downsampled picture.
 */
export type Finish = "sharp" | "smooth"

export type DrawnLine = {
  runs: Run[]
  widthDots: number
  scale: { x: number; y: number }
  bold: boolean
  finish: Finish
}

export type TextRasterizer = {
  /** The width in dots of a word at size S. */
  measure(word: string): number
  drawLine(line: DrawnLine, rows: number, baseline: number): Pixels
}
