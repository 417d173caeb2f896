import QuickLRU from "quick-lru"

import type { YieldToScreen } from "@/lib/clock"
import { codeOf, failingAs, Failure } from "@/lib/failure"
import { alignedLeft } from "@/lib/geometry"
import { type Bitmap, blankBitmap, copyOnto } from "@/lib/raster/bitmap"
import {
  type DrawnPicture,
  drawPicture,
  qrTextIn,
  type Treatment,
} from "@/lib/raster/picture"
import { drawQr, planQr, SAFE_MODULE_DOTS } from "@/lib/raster/qr-code"
import type { Rasterizer } from "@/lib/raster/rasterizer"
import type { PictureSize } from "@/lib/default-text-settings"
import type { PicturePart } from "@/lib/slip/document"

/** The most that one slip has: its body, and one in each default text. */
const REMEMBERED = 3

const LOGO_SHARES: Record<PictureSize, number> = {
  small: 1 / 3,
  medium: 2 / 3,
  full: 1,
}

/** Keeps a logo from touching the text under it. */
const LOGO_GAP_ROWS = 8

export type DrawnQr = { bitmap: Bitmap; mayNotScan: boolean }

/** Draws pictures and QR codes, and remembers the latest. */
export type Artwork = {
  picture(
    part: PicturePart,
    widthDots: number,
    yieldToScreen?: YieldToScreen,
  ): Promise<DrawnPicture>
  qr(content: string, widthDots: number): DrawnQr
  /** The exact text of the largest QR code in an image file, or null. */
  qrTextIn(
    file: Uint8Array,
    yieldToScreen?: YieldToScreen,
  ): Promise<string | null>
}

export type ReadImage = (path: string) => Promise<Uint8Array>

export function createArtwork(
  rasterizer: Rasterizer,
  readImage: ReadImage,
): Artwork {
  const pictures = new QuickLRU<string, DrawnPicture>({ maxSize: REMEMBERED })
  const codes = new QuickLRU<string, DrawnQr>({ maxSize: REMEMBERED })
  const draw: Artwork["picture"] = (
    { path, treatment },
    widthDots,
    yieldToScreen,
  ) =>
    drawPicture(
      () => failingAs("imageMissing", () => readImage(path)),
      { widthDots, treatment },
      rasterizer,
      yieldToScreen,
    )

  const drawLogo: Artwork["picture"] = async (
    part,
    widthDots,
    yieldToScreen,
  ) => {
    const { size, align } = part.logo!
    // What is left over is whole bytes, on both sides of a centred logo too.
    const spare = 16 * Math.round((widthDots * (1 - LOGO_SHARES[size])) / 16)
    const { bitmap, treatment } = await draw(
      part,
      widthDots - spare,
      yieldToScreen,
    ).catch((error: unknown) => {
      // Under a bill, "image too long" would not say which image.
      const isFileFault = codeOf(error).startsWith("image")
      throw isFileFault ? new Failure("defaultTextPicture", error) : error
    })
    const sheet = blankBitmap(widthDots, bitmap.rows + LOGO_GAP_ROWS)
    copyOnto(sheet, bitmap, alignedLeft(align, widthDots - spare, widthDots))
    return { bitmap: sheet, treatment }
  }

  return {
    async picture(part, widthDots, yieldToScreen) {
      const keyFor = (treatment: Treatment): string =>
        JSON.stringify([part.path, treatment, part.logo, widthDots])
      let drawn = pictures.get(keyFor(part.treatment))
      if (!drawn) {
        drawn = await (part.logo ? drawLogo : draw)(
          part,
          widthDots,
          yieldToScreen,
        )
        pictures.set(keyFor(part.treatment), drawn)
        // A draft asks next for the treatment that was picked for it.
        if (!part.logo) pictures.set(keyFor(drawn.treatment), drawn)
      }
      return drawn
    },
    qrTextIn: (file, yieldToScreen) =>
      qrTextIn(file, rasterizer, yieldToScreen),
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
