import { CELL_WIDTH, type FontSize, SCALES } from "@/lib/geometry"
import type { Measure } from "@/lib/raster/line-drawer"
import type { Finish } from "@/lib/raster/text-rasterizer"

/** What text is set on, once the attached commands have had their effect. */
export type Page = {
  /** The print area. */
  widthDots: number
  /** A printer's character at size S, with its spacing, in dots. */
  cell: { width: number; height: number }
  /** The least that the paper moves for a line. */
  lineRows: number
  /** Set by an attached command, for all text. */
  bold: boolean
  underline: boolean
  /** Finds a character that the printer cannot set. */
  lacks: RegExp
  /** Strict mode: every line is drawn, with this finish. */
  strict: Finish | null
  measure: Measure
  /** Whether kanji take their Japanese forms. */
  isJapanese(): boolean
}

/** Without `cellWidth`, the columns of the printer's usual font. */
export function columnsOf(
  widthDots: number,
  size: FontSize,
  cellWidth: number = CELL_WIDTH,
): number {
  return Math.max(1, Math.floor(widthDots / (cellWidth * SCALES[size].x)))
}
