import { type Bitmap, inkedBytes } from "@/lib/print/bitmap"

export const MAX_BAND_ROWS = 24
export const BAND_HEADER_BYTES = 8

type Band = { top: number; rows: number; width: number }

/** Inked rows and blank rows in bands of their own, each as narrow as it can be. */
function planBands(widths: number[]): Band[] {
  const bands: Band[] = []
  for (let top = 0; top < widths.length;) {
    const limit = Math.min(widths.length, top + MAX_BAND_ROWS)
    let width = widths[top]
    let end = top + 1
    while (end < limit) {
      if (widths[end] > 0) {
        if (width === 0) break
        width = Math.max(width, widths[end++])
        continue
      }
      let blankEnd = end
      while (widths[blankEnd] === 0 && blankEnd < limit) blankEnd++
      // Leaving the band for a few blank rows costs up to two more headers.
      if ((blankEnd - end) * (width - 1) > 2 * BAND_HEADER_BYTES) break
      end = blankEnd
    }
    bands.push({ top, rows: end - top, width: Math.max(1, width) })
    top = end
  }
  return bands
}

/**
 * Printers obey `10 04`, `10 05` and `10 14` even among pixels. Moving the one
 * dot of that `10` a step to the left removes the command.
 */
function defuse(dots: Uint8Array): void {
  for (let at = dots.indexOf(0x10); at >= 0; at = dots.indexOf(0x10, at + 1)) {
    const next = dots[at + 1]
    if (next === 0x04 || next === 0x05 || next === 0x14) dots[at] = 0x20
  }
}

/** `GS v 0` commands that print the bitmap, with nothing between them. */
export function encodeBands(bitmap: Bitmap, fullWidth: boolean): Uint8Array {
  const { bits, bytesPerRow } = bitmap
  const widths: number[] = []
  for (let row = 0; row < bitmap.rows; row++) {
    widths.push(fullWidth ? bytesPerRow : inkedBytes(bitmap, row))
  }
  const bands = planBands(widths)
  const bytes = new Uint8Array(
    bands.reduce(
      (sum, band) => sum + BAND_HEADER_BYTES + band.rows * band.width,
      0,
    ),
  )

  let at = 0
  for (const { top, rows, width } of bands) {
    bytes.set([0x1d, 0x76, 0x30, 0, width, 0, rows, 0], at)
    const start = (at += BAND_HEADER_BYTES)
    for (let row = top; row < top + rows; row++, at += width) {
      if (widths[row] === 0) continue
      bytes.set(bits.subarray(row * bytesPerRow, row * bytesPerRow + width), at)
    }
    defuse(bytes.subarray(start, at))
  }
  return bytes
}
