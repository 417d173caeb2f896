import { wordAt } from "@/lib/escpos/command-spec"
import { columnBytes } from "@/lib/escpos/picture-commands"
import { readRasterArgs } from "@/lib/escpos/raster"
import { type Bitmap, blankBitmap } from "@/lib/raster/bitmap"

/** A picture as it lands on paper. Only `draw` reads its dots. */
export type PrintedRaster = { width: number; rows: number; draw: () => Bitmap }

export function plot(
  width: number,
  rows: number,
  isInk: (x: number, y: number) => boolean,
): Bitmap {
  const bitmap = blankBitmap(Math.ceil(width / 8) * 8, rows)
  for (let y = 0; y < rows; y++) {
    const row = y * bitmap.bytesPerRow
    for (let x = 0; x < width; x++) {
      if (isInk(x, y)) bitmap.bits[row + (x >> 3)] |= 0x80 >> (x & 7)
    }
  }
  return bitmap
}

/** Bit `index` of the bytes from `at`, counted from the highest. */
function bitAt(bytes: Uint8Array, at: number, index: number): boolean {
  return (bytes[at + (index >> 3)] & (0x80 >> (index & 7))) !== 0
}

/** Reads the arguments of `GS v 0`, dropping what is wider than `room`. */
export function readRaster(args: Uint8Array, room: number): PrintedRaster {
  const { bytesPerRow, scale, bits, ...raster } = readRasterArgs(args)
  const width = Math.min(room, bytesPerRow * 8 * scale.x)
  const rows = raster.rows * scale.y

  function draw(): Bitmap {
    if (scale.x * scale.y === 1 && width === bytesPerRow * 8)
      return { bytesPerRow, rows, bits }
    return plot(width, rows, (x, y) =>
      bitAt(
        bits,
        Math.floor(y / scale.y) * bytesPerRow,
        Math.floor(x / scale.x),
      ),
    )
  }
  return { width, rows, draw }
}

// An 8-dot column is stretched to the height of a 24-dot one.
const COLUMN_ROWS = 24

/** Reads the arguments of `ESC *`, dropping what is wider than `room`. */
export function readColumns(args: Uint8Array, room: number): PrintedRaster {
  const depth = columnBytes(args[0])
  const xShift = args[0] & 1 ? 0 : 1
  const width = Math.min(room, wordAt(args, 1) << xShift)
  const stretch = COLUMN_ROWS / (depth * 8)
  return {
    width,
    rows: COLUMN_ROWS,
    draw: () =>
      plot(width, COLUMN_ROWS, (x, y) =>
        bitAt(args, 3 + (x >> xShift) * depth, Math.floor(y / stretch)),
      ),
  }
}
