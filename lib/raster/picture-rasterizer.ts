import type { Pixels } from "@/lib/raster/bitmap"

export type Size = { width: number; height: number }

export type Box = Size & { left: number; top: number }

/** `grey` is the picture on white. */
export type Channel = "grey" | "opacity"

export type OpenPicture = Size & {
  /** One byte a pixel of a part of the picture, upright and scaled to `size`. */
  levels(size: Size, part: Box, channel: Channel): Uint8Array
  close(): void
}

export type ModuleGrid = {
  /** Modules along a side, and one byte for each module, 1 if it is dark. */
  size: number
  modules: Uint8Array
  moduleDots: number
  left: number
  top: number
}

export type PictureRasterizer = {
  drawModules(grid: ModuleGrid, width: number, rows: number): Pixels
  /** Fails for a file that is damaged, too large or too long for `widthDots`. */
  openPicture(file: Uint8Array, widthDots: number): OpenPicture
}
