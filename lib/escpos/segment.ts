import { joinBytes } from "@/lib/bytes"

/** Bytes that end on a command boundary, and what they do to the paper. */
export type Segment = {
  /**
   * `text` is whole lines, `band` one `GS v 0`, `custom` the user's own bytes,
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
