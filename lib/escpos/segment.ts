import { joinBytes } from "@/lib/bytes"
import { GS, LF } from "@/lib/escpos/control-codes"
import { readRasterHeader } from "@/lib/escpos/raster"

/** Bytes that end on a command boundary, and what they do to the paper. */
export type Segment = {
  /**
   * `text` is whole lines of one height, with no `LF` but those that end them.
   * `band` is one picture command, `custom` the user's own bytes,
   * and `ending` a copy's feed and cut.
   */
  kind: "setup" | "text" | "band" | "custom" | "ending"
  bytes: Uint8Array
  rows: number
  cuts: number
}

export function setupSegment(bytes: number[]): Segment {
  return { kind: "setup", bytes: new Uint8Array(bytes), rows: 0, cuts: 0 }
}

export function bytesOf(segments: Iterable<Segment>): Uint8Array {
  return joinBytes(Array.from(segments, ({ bytes }) => bytes))
}

/** A `text` segment for each line. */
export function splitLines(text: Segment): Segment[] {
  const { bytes } = text
  const lines: Uint8Array[] = []
  for (let from = 0, end = 0; from < bytes.length; from = end) {
    end = bytes.indexOf(LF, from) + 1 || bytes.length
    lines.push(bytes.subarray(from, end))
  }
  const rows = text.rows / lines.length
  return lines.map((line) => ({ ...text, bytes: line, rows }))
}

/** The pixels of each row of a raster band. Null for a band of columns. */
export function rasterRows({ bytes }: Segment): Uint8Array[] | null {
  if (bytes[0] !== GS) return null
  const { bits, bytesPerRow, rows } = readRasterHeader(bytes)
  return Array.from({ length: rows }, (_, row) =>
    bits.subarray(row * bytesPerRow, (row + 1) * bytesPerRow),
  )
}
