import type { Pixels } from "@/lib/raster/bitmap"

export type Size = { width: number; height: number }

export type Box = Size & { left: number; top: number }

/** The height of a picture scaled to `width`: at least one row. */
export function scaledRows(size: Size, width: number): number {
  return Math.max(1, Math.round((size.height * width) / size.width))
}

/** `colour` and `grey` are the picture on white. */
export type Channel = "colour" | "grey" | "opacity"

export type OpenPicture = Size & {
  /** A part of the picture, upright and scaled to `size`: RGBA, or one byte a pixel. */
  levels(size: Size, part: Box, channel: Channel): Uint8Array
  close(): void
}

/** A QR code's modules along a side, and one byte for each module, 1 if it is dark. */
export type Modules = { size: number; modules: Uint8Array }

export type ModuleGrid = Modules & {
  moduleDots: number
  left: number
  top: number
}

export type PictureRasterizer = {
  drawModules(grid: ModuleGrid, width: number, rows: number): Pixels
  /** Fails for a file that is damaged, too large or too long for `widthDots`. */
  openPicture(file: Uint8Array, widthDots: number): OpenPicture
}
