import type { YieldToScreen } from "@/lib/clock"
import { Failure } from "@/lib/failure"
import { PAPER_WIDTHS } from "@/lib/geometry"
import { MAX_IMAGE_ROWS } from "@/lib/limits"
import { type Bitmap, blankBitmap, type Greys } from "@/lib/raster/bitmap"
import { dither, freshErrors } from "@/lib/raster/dither"
import { cellsOf, STUDIED_WIDTH } from "@/lib/raster/document/cells"
import { drawDocument } from "@/lib/raster/document/draw-document"
import { findQrCodes } from "@/lib/raster/document/find-qr-codes"
import {
  type PictureRasterizer,
  scaledRows,
  type Size,
} from "@/lib/raster/picture-rasterizer"
import { readerOf } from "@/lib/raster/picture-reader"
import { inStrips } from "@/lib/raster/strips"

/** `auto` leaves the choice to the picture's content. */
export const TREATMENTS = ["auto", "photo", "document"] as const
export type Treatment = (typeof TREATMENTS)[number]

export type DrawnPicture = {
  bitmap: Bitmap
  treatment: Exclude<Treatment, "auto">
}

export function printedRows(size: Size, widthDots: number): number {
  const rows = scaledRows(size, widthDots)
  if (rows > MAX_IMAGE_ROWS) throw new Failure("imageTooLong")
  return rows
}

async function drawPhoto(
  { width, height, levels }: Greys,
  yieldToScreen?: YieldToScreen,
): Promise<Bitmap> {
  const bitmap = blankBitmap(width, height)
  const errors = freshErrors(width)
  await inStrips(
    height,
    (top, bottom) => {
      const strip = levels.subarray(top * width, bottom * width)
      const dots = dither(
        { width, height: bottom - top, levels: strip },
        errors,
      )
      bitmap.bits.set(dots.bits, top * bitmap.bytesPerRow)
    },
    yieldToScreen,
  )
  return bitmap
}

/**
 * An image file as dots across the paper. `yieldToScreen` is awaited between strips,
 * so that a long picture does not hold up the screen.
 */
export async function drawPicture(
  read: () => Promise<Uint8Array>,
  { widthDots, treatment }: { widthDots: number; treatment: Treatment },
  rasterizer: Pick<PictureRasterizer, "openPicture">,
  yieldToScreen?: YieldToScreen,
): Promise<DrawnPicture> {
  // Skia copies the file, so nothing here may keep hold of it.
  const picture = await read().then((file) =>
    rasterizer.openPicture(file, widthDots),
  )
  try {
    printedRows(picture, widthDots)
    const reader = readerOf(picture, yieldToScreen)
    const document =
      treatment === "photo"
        ? null
        : await drawDocument(
            reader,
            widthDots,
            treatment === "auto",
            yieldToScreen,
          )
    const bitmap =
      document ??
      (await drawPhoto(await reader.greys(widthDots), yieldToScreen))
    if (!bitmap.bits.some(Boolean)) throw new Failure("imageBlank")
    return { bitmap, treatment: document ? "document" : "photo" }
  } finally {
    picture.close()
  }
}

/** The exact text of the largest QR code in an image file, or null. */
export async function qrTextIn(
  file: Uint8Array,
  rasterizer: Pick<PictureRasterizer, "openPicture">,
  yieldToScreen?: YieldToScreen,
): Promise<string | null> {
  const picture = rasterizer.openPicture(file, PAPER_WIDTHS[0])
  try {
    const reader = readerOf(picture, yieldToScreen)
    const cells = await cellsOf(
      await reader.colours(STUDIED_WIDTH),
      yieldToScreen,
    )
    // The first is quick, the second finds a small code, and the third a blurred one.
    for (const width of [576, 1152, 384]) {
      const [code] = await findQrCodes(reader, cells, width, yieldToScreen)
      if (code) return code.text
    }
    return null
  } finally {
    picture.close()
  }
}
