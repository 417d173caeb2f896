import type { Segment } from "@/lib/escpos/segment"
import { DOTS_PER_MM } from "@/lib/geometry"
import type { Pace } from "@/lib/settings"

export const CHUNK_BYTES = 512

/** A slip of up to this many rows goes at once to a printer paced by time. */
export const SHORT_SLIP_ROWS = 720

const CUT_MS = 400

export type PaceLimits = {
  /** The most bytes that may be out and unconfirmed. */
  windowBytes: number
  /** The most paper: enough to cover a slow reply, and Cancel still acts soon. */
  leadRows: number
  /** The slowest printer allowed for, where marks do not tell. */
  bytesPerSecond: number
  mmPerSecond: number
}

/**
 * Normal leaves room for queries in a 4 KB buffer, and allows for a printer 25%
 * slower than a cheap clone.
 */
export const PACE_LIMITS: Record<Pace, PaceLimits> = {
  normal: {
    windowBytes: 3584,
    leadRows: 300,
    bytesPerSecond: 8625,
    mmPerSecond: 37.5,
  },
  fast: {
    windowBytes: 16384,
    leadRows: 1200,
    bytesPerSecond: 100000,
    mmPerSecond: 200,
  },
  careful: {
    windowBytes: 900,
    leadRows: 150,
    bytesPerSecond: 5450,
    mmPerSecond: 23.75,
  },
}

export function bytesMs(bytes: number, limits: PaceLimits): number {
  return (1000 * bytes) / limits.bytesPerSecond
}

export function rowsMs(rows: number, limits: PaceLimits): number {
  return (1000 * rows) / (DOTS_PER_MM * limits.mmPerSecond)
}

/** How long the slowest printer takes. `headerBytes` are read before paper moves. */
export function segmentMs(
  { bytes, rows, cuts }: Segment,
  headerBytes: number,
  limits: PaceLimits,
): number {
  return (
    bytesMs(headerBytes, limits) +
    Math.max(
      bytesMs(bytes.length - headerBytes, limits),
      rowsMs(rows, limits),
    ) +
    cuts * CUT_MS
  )
}
