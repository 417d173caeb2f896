import QuickLRU from "quick-lru"

import type { YieldToScreen } from "@/lib/clock"
import { failingAs } from "@/lib/failure"
import type { Bitmap } from "@/lib/raster/bitmap"
import { type DrawnPicture, drawPicture } from "@/lib/raster/picture"
import { drawQr, planQr, SAFE_MODULE_DOTS } from "@/lib/raster/qr-code"
import type { Rasterizer } from "@/lib/raster/rasterizer"
import type { PicturePart } from "@/lib/slip/document"

/** The most that one slip has: its body, and one in each default text. */
const REMEMBERED = 3

export type DrawnQr = { bitmap: Bitmap; mayNotScan: boolean }

/** Draws pictures and QR codes, and remembers the latest. */
export type Artwork = {
  picture(
    part: PicturePart,
    widthDots: number,
    yieldToScreen?: YieldToScreen,
  ): Promise<DrawnPicture>
  qr(content: string, widthDots: number): DrawnQr
}

export type ReadImage = (path: string) => Promise<Uint8Array>

export function createArtwork(
  rasterizer: Rasterizer,
  readImage: ReadImage,
): Artwork {
  const pictures = new QuickLRU<string, DrawnPicture>({ maxSize: REMEMBERED })
  const codes = new QuickLRU<string, DrawnQr>({ maxSize: REMEMBERED })
  return {
    async picture({ path, treatment }, widthDots, yieldToScreen) {
      const key = JSON.stringify([path, treatment, widthDots])
      let drawn = pictures.get(key)
      if (!drawn) {
        const read = (): Promise<Uint8Array> =>
          failingAs("imageMissing", () => readImage(path))
        drawn = await drawPicture(
          read,
          { widthDots, treatment },
          rasterizer,
          yieldToScreen,
        )
        pictures.set(key, drawn)
      }
      return drawn
    },
    qr(content, widthDots) {
      const key = JSON.stringify([content, widthDots])
      let drawn = codes.get(key)
      if (!drawn) {
        const grid = planQr(content, widthDots)
        const mayNotScan = grid.moduleDots < SAFE_MODULE_DOTS
        drawn = { bitmap: drawQr(grid, widthDots, rasterizer), mayNotScan }
        codes.set(key, drawn)
      }
      return drawn
    },
  }
}
