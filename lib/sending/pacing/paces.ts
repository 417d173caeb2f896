import { RASTER_HEADER_BYTES } from "@/lib/escpos/raster"
import { rasterRows, type Segment } from "@/lib/escpos/segment"
import { DOTS_PER_MM } from "@/lib/geometry"
import type { Pace } from "@/lib/settings"

export type PaceLimits = {
  /** The most bytes that the printer is given to hold. */
  windowBytes: number
  /** The slowest printer allowed for, as a share of a cheap clone's speed. */
  speed: number
  /** A full buffer makes the write wait, so no byte can be lost. */
  hasFlowControl: boolean
  /** The printer is asked nothing, so a band can go in parts as it is. */
  keepsBands?: boolean
}

/** The windows leave room for 30 s of queries in a 4 KB and a 1 KB buffer. */
export const PACE_LIMITS: Record<Pace, PaceLimits> = {
  normal: { windowBytes: 3712, speed: 0.75, hasFlowControl: false },
  fast: { windowBytes: 3712, speed: 0.75, hasFlowControl: true },
  careful: { windowBytes: 720, speed: 0.475, hasFlowControl: false },
}

// A cheap clone. Its head heats only so many dots at a time.
const BYTE_MS = 1000 / 11500
const ROW_MS = 1000 / (50 * DOTS_PER_MM)
const DOT_MS = 8.4 / 384
const CUT_MS = 1000

export const bytesMs = (count: number): number => count * BYTE_MS

function countDots(bytes: Uint8Array): number {
  let count = 0
  for (let byte of bytes) for (; byte; byte &= byte - 1) count++
  return count
}

function printingMs(pixels: Uint8Array, rows: number): number {
  return Math.max(rows * ROW_MS, countDots(pixels) * DOT_MS)
}

/** A raster prints row by row as it is read. Columns print only once all are read. */
function bandMs(band: Segment): number {
  const { bytes, rows } = band
  return (
    rasterRows(band)?.reduce(
      (ms, row) => ms + Math.max(bytesMs(row.length), printingMs(row, 1)),
      bytesMs(RASTER_HEADER_BYTES),
    ) ?? bytesMs(bytes.length) + printingMs(bytes, rows)
  )
}

/** How long a cheap clone takes over a segment. */
export function segmentMs(segment: Segment): number {
  const { kind, bytes, rows, cuts } = segment
  if (kind === "band") return bandMs(segment)
  return Math.max(bytesMs(bytes.length), rows * ROW_MS) + cuts * CUT_MS
}
