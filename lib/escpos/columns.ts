import { joinBytes } from "@/lib/bytes"
import { ESC, LF } from "@/lib/escpos/control-codes"
import { defuse } from "@/lib/escpos/defuse"
import type { Segment } from "@/lib/escpos/segment"
import { LINE_ROWS } from "@/lib/geometry"
import type { Bitmap } from "@/lib/raster/bitmap"

/** `ESC * 33` prints 24 rows, as three bytes for each column of dots. */
const MODE = 33
const COLUMN_BYTES = 3

function columnsOf(
  { bits, bytesPerRow, rows }: Bitmap,
  width: number,
): Uint8Array {
  const pixels = new Uint8Array(8 * width * COLUMN_BYTES)
  for (let row = 0; row < Math.min(rows, 8 * COLUMN_BYTES); row++) {
    for (let byte = 0; byte < width; byte++) {
      const dots = bits[row * bytesPerRow + byte]
      for (let dot = 0; dots !== 0 && dot < 8; dot++) {
        if (dots & (0x80 >> dot))
          pixels[(8 * byte + dot) * COLUMN_BYTES + (row >> 3)] |=
            0x80 >> (row & 7)
      }
    }
  }
  return pixels
}

/**
 * The first 24 rows of the bitmap, `width` bytes wide, as one line of the printer.
 * Any further rows are fed as blank paper. It leaves the line spacing at `lineRows`.
 */
export function columnBand(
  bitmap: Bitmap,
  width: number,
  lineRows: number,
): Segment {
  const pixels = columnsOf(bitmap, width)
  defuse(pixels)
  const rows = Math.max(bitmap.rows, 8 * COLUMN_BYTES)
  const dots = 8 * width
  const spacing = lineRows === LINE_ROWS ? [ESC, 0x32] : [ESC, 0x33, lineRows]
  const bytes = joinBytes([
    [ESC, 0x33, rows, ESC, 0x2a, MODE, dots & 0xff, dots >> 8],
    pixels,
    [LF, ...spacing],
  ])
  return { kind: "band", bytes, rows, cuts: 0 }
}
