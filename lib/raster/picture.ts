import { Buffer } from "buffer"

import type { YieldToScreen } from "@/lib/clock"
import { Failure } from "@/lib/failure"
import { MAX_IMAGE_ROWS } from "@/lib/limits"
import { type Bitmap, blankBitmap } from "@/lib/raster/bitmap"
import { dither, freshErrors } from "@/lib/raster/dither"
import type { Rasterizer } from "@/lib/raster/rasterizer"

const STRIP_ROWS = 256
const JPEG_END = Buffer.from([0xff, 0xd9])

/** `auto` leaves the choice to the picture's content. */
export const TREATMENTS = ["auto", "photo", "document"] as const
export type Treatment = (typeof TREATMENTS)[number]

export type DrawnPicture = {
  bitmap: Bitmap
  treatment: Exclude<Treatment, "auto">
}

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

/** Skia opens a PNG or JPEG that is cut short, and leaves the rest blank. */
function isCutShort({ buffer, byteOffset, length }: Uint8Array): boolean {
  const file = Buffer.from(buffer, byteOffset, length)
  if (file.toString("latin1", 1, 4) === "PNG") {
    return file.lastIndexOf("IEND") < 0
  }
  if (file[0] !== 0xff || file[1] !== 0xd8) return false
  // The metadata segments come first, and a thumbnail there has its own end.
  let at = 2
  while (at + 4 <= length && file[at] === 0xff && file[at + 1] >> 4 === 0xe) {
    at += 2 + file.readUInt16BE(at + 2)
  }
  return !file.includes(JPEG_END, at)
}

/**
 * An image file as dots across the paper. `yieldToScreen` is awaited between strips,
 * so that a long picture does not hold up the screen.
 */
export async function drawPicture(
  read: () => Promise<Uint8Array>,
  { widthDots }: { widthDots: number; treatment: Treatment },
  rasterizer: Rasterizer,
  yieldToScreen?: YieldToScreen,
): Promise<DrawnPicture> {
  // Skia copies the file, so nothing here may keep hold of it.
  const picture = await read().then((file) =>
    isCutShort(file) ? null : rasterizer.openPicture(file),
  )
  if (!picture) throw new Failure("imageUnreadable")
  try {
    const size = { width: widthDots, height: printedRows(picture, widthDots) }
    const bitmap = blankBitmap(widthDots, size.height)
    const errors = freshErrors(widthDots)
    for (let top = 0; top < size.height; top += STRIP_ROWS) {
      const rows = Math.min(STRIP_ROWS, size.height - top)
      const strip = dither(picture.strip(size, top, rows), errors)
      bitmap.bits.set(strip.bits, top * bitmap.bytesPerRow)
      await yieldToScreen?.()
    }
    return { bitmap, treatment: "photo" }
  } finally {
    picture.close()
  }
}
