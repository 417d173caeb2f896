import type { Bitmap } from "@/lib/print/bitmap"
import type { Alignment, FontSize } from "@/lib/print/geometry"

export type TextStyle = { size: FontSize; align: Alignment; bold: boolean }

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

/** A slip, top to bottom, before it becomes bytes. */
export type Block =
  /** Wrapped lines in visual order, all in the code page. */
  | { kind: "text"; lines: string[]; style: TextStyle }
  | { kind: "drawn"; line: DrawnLine }
  | { kind: "bitmap"; bitmap: Bitmap }
  | { kind: "codeTable"; table: number }
