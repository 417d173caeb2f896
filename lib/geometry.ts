export const PAPER_WIDTHS = [384, 512, 576] as const
export type PaperWidth = (typeof PAPER_WIDTHS)[number]

export const WIDEST_PAPER: PaperWidth = 576

export const FONT_SIZES = ["S", "M", "L"] as const
export type FontSize = (typeof FONT_SIZES)[number]

/** In the order of their `ESC a` numbers. */
export const ALIGNMENTS = ["left", "center", "right"] as const
export type Alignment = (typeof ALIGNMENTS)[number]

export const DOTS_PER_MM = 8

/** Font A's cell, in dots. */
export const CELL_WIDTH = 12
export const CELL_HEIGHT = 24

/** A line of size S with the printer's default spacing. */
export const LINE_ROWS = 30

/** The blade sits this many lines past the print head. */
export const BLADE_LINES = 4

export const SCALES: Record<FontSize, { x: number; y: number }> = {
  S: { x: 1, y: 1 },
  M: { x: 1, y: 2 },
  L: { x: 2, y: 2 },
}

/** Where something `width` wide starts within `room`. */
export function alignedLeft(
  align: Alignment,
  width: number,
  room: number,
): number {
  const spare = Math.max(0, room - width)
  return Math.floor((spare * ALIGNMENTS.indexOf(align)) / 2)
}
