import type { YieldToScreen } from "@/lib/clock"
import { Failure } from "@/lib/failure"
import { MAX_IMAGE_ROWS } from "@/lib/limits"
import { type Bitmap, blankBitmap, type Greys } from "@/lib/raster/bitmap"
import { dither, freshErrors } from "@/lib/raster/dither"
import { drawDocument } from "@/lib/raster/document/draw-document"
import { readGreys } from "@/lib/raster/greys"
import type { PictureRasterizer, Size } from "@/lib/raster/picture-rasterizer"
import { inStrips } from "@/lib/raster/strips"

/** `auto` leaves the choice to the picture's content. */
export const TREATMENTS = ["auto", "photo", "document"] as const
export type Treatment = (typeof TREATMENTS)[number]

export type DrawnPicture = {
  bitmap: Bitmap
  treatment: Exclude<Treatment, "auto">
}

/** The height of a picture scaled to `width`: at least one row. */
export function scaledRows(size: Size, width: number): number {
  return Math.max(1, Math.round((size.height * width) / size.width))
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
    const size = { width: widthDots, height: printedRows(picture, widthDots) }
    const greys = await readGreys(picture, size, yieldToScreen)
    const document =
      treatment === "photo"
        ? null
        : await drawDocument(
            picture,
            greys,
            treatment === "auto",
            yieldToScreen,
          )
    const bitmap = document ?? (await drawPhoto(greys, yieldToScreen))
    if (!bitmap.bits.some(Boolean)) throw new Failure("imageBlank")
    return { bitmap, treatment: document ? "document" : "photo" }
  } finally {
    picture.close()
  }
}
