import { joinBytes } from "@/lib/bytes"
import { RASTER_HEADER_BYTES, rasterHeader } from "@/lib/escpos/raster"
import type { Segment } from "@/lib/escpos/segment"
import { type Bitmap, inkedBytes } from "@/lib/raster/bitmap"

export const MAX_BAND_ROWS = 24
export const BAND_HEADER_BYTES = RASTER_HEADER_BYTES

type Band = { top: number; rows: number; width: number }

/**
 * The bands that take the fewest bytes, given each row's width. A band is as
 * wide as its widest row, so a header pays off where narrower rows follow.
 */
function planBands(widths: number[]): Band[] {
  const rows = widths.length
  // From the bottom up: the best band to start at a row, and the bytes from there on.
  const bandAt = new Array<Band>(rows)
  const bytesFrom = new Array<number>(rows + 1).fill(0)
  for (let top = rows - 1; top >= 0; top--) {
    const best = { top, rows: 0, width: 0 }
    let fewest = Infinity
    let width = 1
    const limit = Math.min(rows, top + MAX_BAND_ROWS)
    for (let end = top + 1; end <= limit; end++) {
      if (widths[end - 1] > width) width = widths[end - 1]
      const bytes = (end - top) * width + bytesFrom[end]
      if (bytes > fewest) continue
      fewest = bytes
      best.rows = end - top
      best.width = width
    }
    bandAt[top] = best
    bytesFrom[top] = BAND_HEADER_BYTES + fewest
  }

  const bands: Band[] = []
  for (let top = 0; top < rows; top += bandAt[top].rows) bands.push(bandAt[top])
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
export function encodeBands(bitmap: Bitmap, fullWidth: boolean): Segment[] {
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
  return bands.map(({ top, rows, width }) => {
    const header = at
    bytes.set(rasterHeader(width, rows), at)
    const start = (at += BAND_HEADER_BYTES)
    for (let row = top; row < top + rows; row++, at += width) {
      if (widths[row] === 0) continue
      bytes.set(bits.subarray(row * bytesPerRow, row * bytesPerRow + width), at)
    }
    defuse(bytes.subarray(start, at))
    return { kind: "band", bytes: bytes.subarray(header, at), rows, cuts: 0 }
  })
}

/** The same dots, as evenly tall bands of at most `mostBytes` each. */
export function splitBand(band: Segment, mostBytes: number): Segment[] {
  const { bytes, rows } = band
  if (bytes.length <= mostBytes) return [band]
  const width = (bytes.length - BAND_HEADER_BYTES) / rows
  const count = Math.ceil(
    rows / Math.floor((mostBytes - BAND_HEADER_BYTES) / width),
  )
  const topOf = (index: number): number => Math.floor((rows * index) / count)
  const dots = bytes.subarray(BAND_HEADER_BYTES)
  return Array.from({ length: count }, (_, index) => {
    const [top, end] = [topOf(index), topOf(index + 1)]
    const part = dots.subarray(top * width, end * width)
    return {
      ...band,
      bytes: joinBytes([rasterHeader(width, end - top), part]),
      rows: end - top,
    }
  })
}
