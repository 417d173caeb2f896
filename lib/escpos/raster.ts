import { choiceOf, wordAt } from "@/lib/escpos/command-spec"
import { spell } from "@/lib/escpos/control-codes"

const PREFIX = spell("GS v 0")

/** `m xL xH yL yH`. */
const PARAM_BYTES = 5

/** The bytes of a `GS v 0` before its pixels. */
export const RASTER_HEADER_BYTES = PREFIX.length + PARAM_BYTES

export type Raster = {
  bytesPerRow: number
  /** Rows of pixels, before scaling. */
  rows: number
  /** The dots that each pixel takes: 1 or 2 each way. */
  scale: { x: number; y: number }
  bits: Uint8Array
}

export function rasterHeader(
  bytesPerRow: number,
  rows: number,
  scale = { x: 1, y: 1 },
): Uint8Array {
  const mode = scale.x - 1 + 2 * (scale.y - 1)
  const sizes = [bytesPerRow, rows].flatMap((size) => [size & 0xff, size >> 8])
  return Uint8Array.of(...PREFIX, mode, ...sizes)
}

/** Reads the bytes after the prefix, which are a decoded command's `args`. */
export function readRasterArgs(args: Uint8Array): Raster {
  const mode = choiceOf(args[0])
  const bytesPerRow = wordAt(args, 1)
  return {
    bytesPerRow,
    rows: bytesPerRow === 0 ? 0 : wordAt(args, 3),
    scale: { x: mode & 1 ? 2 : 1, y: mode & 2 ? 2 : 1 },
    bits: args.subarray(PARAM_BYTES),
  }
}

export function readRasterHeader(header: Uint8Array): Raster {
  return readRasterArgs(header.subarray(PREFIX.length))
}
