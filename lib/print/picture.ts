import { type Bitmap, blankBitmap } from "@/lib/print/bitmap"
import { dither, freshErrors } from "@/lib/print/dither"
import { Failure } from "@/lib/print/failure"
import { MAX_IMAGE_ROWS } from "@/lib/print/limits"
import type { Rasterizer } from "@/lib/print/rasterizer"

const STRIP_ROWS = 256

type Size = { width: number; height: number }

/** The height of a picture scaled to `width`: at least one row. */
export function scaledRows(size: Size, width: number): number {
  return Math.max(1, Math.round((size.height * width) / size.width))
}

export function printedRows(size: Size, widthDots: number): number {
  const rows = scaledRows(size, widthDots)
  if (rows > MAX_IMAGE_ROWS) throw new Failure("imageTooLong")
  return rows
}

/**
 * An image file as dots across the paper. `breathe` is awaited between strips,
 * so that a long picture does not hold up the screen.
 */
export async function ditherPicture(
  file: Uint8Array,
  widthDots: number,
  rasterizer: Rasterizer,
  breathe?: () => Promise<void>,
): Promise<Bitmap> {
  const picture = rasterizer.openPicture(file)
  if (!picture) throw new Failure("imageUnreadable")
  try {
    const size = { width: widthDots, height: printedRows(picture, widthDots) }
    const bitmap = blankBitmap(widthDots, size.height)
    const errors = freshErrors(widthDots)
    for (let top = 0; top < size.height; top += STRIP_ROWS) {
      const rows = Math.min(STRIP_ROWS, size.height - top)
      const strip = dither(picture.strip(size, top, rows), errors)
      bitmap.bits.set(strip.bits, top * bitmap.bytesPerRow)
      await breathe?.()
    }
    return bitmap
  } finally {
    picture.close()
  }
}
