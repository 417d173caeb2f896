import { type Bitmap, blankBitmap, type Pixels } from "@/lib/raster/bitmap"

/** Inks every pixel under 50% luminance. */
export function threshold({ width, height, data }: Pixels): Bitmap {
  const bitmap = blankBitmap(width, height)
  const { bits } = bitmap
  const length = bits.length
  // A pixel is light exactly when the top bit of its luminance is set.
  for (let byte = 0, at = 1; byte < length; byte++, at += 32) {
    bits[byte] = ~(
      (data[at] & 128) |
      ((data[at + 4] & 128) >> 1) |
      ((data[at + 8] & 128) >> 2) |
      ((data[at + 12] & 128) >> 3) |
      ((data[at + 16] & 128) >> 4) |
      ((data[at + 20] & 128) >> 5) |
      ((data[at + 24] & 128) >> 6) |
      (data[at + 28] >> 7)
    )
  }
  return bitmap
}
