import type { Pixels } from "@/lib/raster/bitmap"

export type OpenPicture = {
  width: number
  height: number
  /** Rows of the picture, upright, grey, on white and scaled to `size`. */
  strip(
    size: { width: number; height: number },
    top: number,
    rows: number,
  ): Pixels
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
  /** Null if the bytes are not a picture. */
  openPicture(file: Uint8Array): OpenPicture | null
}
