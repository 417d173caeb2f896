import { Buffer } from "buffer"

import type { Bitmap } from "@/lib/raster/bitmap"

const HEADER_BYTES = 62

/**
 * A picture that both Android and browsers show. A 1-bit BMP is the bitmap as
 * it is behind a header, so this costs no work for each dot. Its rows must be a
 * multiple of 4 bytes, as those of both papers are.
 */
export function bitmapUri({ bits, bytesPerRow, rows }: Bitmap): string {
  const file = Buffer.alloc(HEADER_BYTES + bits.length)
  file.write("BM")
  file.writeUInt32LE(file.length, 2)
  file.writeUInt32LE(HEADER_BYTES, 10)
  file.writeUInt32LE(40, 14) // the info header's size
  file.writeInt32LE(bytesPerRow * 8, 18)
  file.writeInt32LE(-rows, 22) // negative: the top row comes first
  file.writeUInt16LE(1, 26) // planes
  file.writeUInt16LE(1, 28) // bits a pixel
  file.writeUInt32LE(0xffffff, 54) // colour 0 is white, and colour 1 stays black
  file.set(bits, HEADER_BYTES)
  return `data:image/bmp;base64,${file.toString("base64")}`
}
