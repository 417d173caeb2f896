import { joinBytes } from "@/lib/bytes"

/** One bit a dot, ink set, the leftmost dot in a byte's highest bit. */
export type Bitmap = {
  bytesPerRow: number
  rows: number
  bits: Uint8Array
}

/** Opaque RGBA pixels, a multiple of 8 wide. Green is read as luminance. */
export type Pixels = {
  width: number
  height: number
  data: Uint8Array
}

/** One byte a pixel, from 0 for black to 255, a multiple of 8 wide. */
export type Greys = { width: number; height: number; levels: Uint8Array }

export function blankBitmap(widthDots: number, rows: number): Bitmap {
  const bytesPerRow = widthDots / 8
  return { bytesPerRow, rows, bits: new Uint8Array(bytesPerRow * rows) }
}

/** A view of rows `from` up to `to`, sharing the bits. */
export function sliceRows(bitmap: Bitmap, from: number, to: number): Bitmap {
  const { bytesPerRow, bits } = bitmap
  return {
    bytesPerRow,
    rows: to - from,
    bits: bits.subarray(from * bytesPerRow, to * bytesPerRow),
  }
}

/** The bytes of a row up to its last inked one. */
export function inkedBytes({ bits, bytesPerRow }: Bitmap, row: number): number {
  const start = row * bytesPerRow
  let end = start + bytesPerRow
  while (end > start && bits[end - 1] === 0) end--
  return end - start
}

/** Inks or clears the dots of a row from `left` up to `right`, as far as the bitmap has them. */
export function fillRow(
  { bits, bytesPerRow }: Bitmap,
  row: number,
  left: number,
  right: number,
  isInk: boolean,
): void {
  const end = Math.min(right, 8 * bytesPerRow)
  for (let x = Math.max(0, left); x < end; x = (x | 7) + 1) {
    const at = row * bytesPerRow + (x >> 3)
    const after = end > (x | 7) ? 0 : 0xff >> (end & 7)
    const dots = (0xff >> (x & 7)) & ~after
    bits[at] = isInk ? bits[at] | dots : bits[at] & ~dots
  }
}

/** Copies `ink` onto `sheet`, `left` dots in, which is a multiple of 8. */
export function copyOnto(sheet: Bitmap, ink: Bitmap, left: number): void {
  for (let row = 0; row < ink.rows; row++) {
    sheet.bits.set(
      sliceRows(ink, row, row + 1).bits,
      row * sheet.bytesPerRow + left / 8,
    )
  }
}

/** Bitmaps of one width, one under another. */
export function stackBitmaps(parts: Bitmap[]): Bitmap {
  const bits = joinBytes(parts.map((part) => part.bits))
  const { bytesPerRow } = parts[0]
  return { bytesPerRow, rows: bits.length / bytesPerRow, bits }
}
