import {
  type Bitmap,
  blankBitmap,
  type Greys,
  type Pixels,
} from "@/lib/raster/bitmap"

/** What one row hands down to the next. */
export function freshErrors(width: number): Int16Array {
  return new Int16Array(width + 1)
}

/**
 * Sierra Lite error diffusion: half of a pixel's error goes right, and a
 * quarter each below and below left. Pure white and pure black take in no error
 * and hand on none, so that margins stay clean and solid shapes solid. Pass the
 * same `errors` for each strip of a picture, and no seam shows between them.
 */
export function dither(
  source: Pixels | Greys,
  errors: Int16Array = freshErrors(source.width),
): Bitmap {
  const { width, height } = source
  const data = "levels" in source ? source.levels : source.data
  const step = "levels" in source ? 1 : 4
  const bitmap = blankBitmap(width, height)
  const { bits } = bitmap
  let at = step >> 2
  let byte = 0
  for (let row = 0; row < height; row++) {
    let right = 0
    let below = 0
    // Column x keeps its error at x + 1, which leaves room left of the first.
    for (let x = 0; x < width;) {
      let dots = 0
      for (const end = x + 8; x < end; at += step) {
        let error = data[at]
        if (error > 0 && error < 255) error += right + errors[x + 1]
        dots += dots
        if (error < 128) dots++
        else error -= 255
        const quarter = (error / 4) | 0
        errors[x++] = below + quarter
        below = quarter
        right = error - quarter - quarter
      }
      bits[byte++] = dots
    }
    // What falls off the sides is dropped. Kept, it would pile up at an edge.
    errors[width] = below
  }
  return bitmap
}
