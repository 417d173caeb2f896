import { joinBytes, NO_BYTES } from "@/lib/bytes"
import { queriesIn } from "@/lib/commands/reply"
import { BAND_HEADER_BYTES, splitBand } from "@/lib/escpos/bands"
import { type Segment, splitLines } from "@/lib/escpos/segment"
import { STATUS_QUERIES } from "@/lib/escpos/status"
import {
  bytesMs,
  CHUNK_BYTES,
  type PaceLimits,
  segmentMs,
} from "@/lib/sending/pacing/paces"

/** About a line of text. */
export const BATCH_ROWS = 24

/** With a few style commands and its mark, such a band is still one write. */
const MARKED_BAND_BYTES = 488

/** The longest command that a user can write. */
const CUSTOM_BYTES = 1024

const REPLY_MS = 200

/** What tells that the printer has finished something. */
export type Evidence = "marks" | "status" | "time"

/** What is sent, and then confirmed, as one. */
export type Batch = {
  bytes: Uint8Array
  rows: number
  /** How long the slowest printer takes over it. */
  ms: number
  /** No mark or query may follow, so only time confirms it. */
  isOpen?: boolean
  /** All before it must be confirmed first. */
  waitsForAll?: boolean
  isLast?: boolean
  /** A copy's feed and cut, which no count depends on. */
  isEnding?: boolean
}

/** Follows open batches, and is confirmed as any other is. */
export const CLOSING_BATCH: Batch = {
  bytes: NO_BYTES,
  rows: 0,
  ms: 0,
  waitsForAll: true,
}

// With three in the window, the printer has work while a reply travels.
const largestBatch = ({ windowBytes }: PaceLimits): number =>
  Math.floor(windowBytes / 3)

function toBatch(segment: Segment, limits: PaceLimits): Batch {
  const { kind, bytes, rows } = segment
  const header = kind === "band" ? BAND_HEADER_BYTES : 0
  return { bytes, rows, ms: segmentMs(segment, header, limits) }
}

/** Cuts anywhere, so all but the last are open. */
function cutUp({ bytes, rows, ms }: Batch, limits: PaceLimits): Batch[] {
  const size = Math.min(CHUNK_BYTES, largestBatch(limits))
  const rowsTo = (at: number): number => Math.floor((rows * at) / bytes.length)
  return Array.from({ length: Math.ceil(bytes.length / size) }, (_, index) => {
    const from = index * size
    const to = Math.min(bytes.length, from + size)
    return {
      bytes: bytes.subarray(from, to),
      rows: rowsTo(to) - rowsTo(from),
      ms: (ms * (to - from)) / bytes.length,
      isOpen: to < bytes.length,
    }
  })
}

/** For bytes that nothing may be put among or straight after. */
export function openBatches(segment: Segment, limits: PaceLimits): Batch[] {
  return cutUp(toBatch(segment, limits), limits).map((batch, index) => ({
    ...batch,
    isOpen: true,
    waitsForAll: index === 0,
  }))
}

function customBatches(segment: Segment, limits: PaceLimits): Batch[] {
  const { bytes } = segment
  if (bytes.length <= CUSTOM_BYTES && queriesIn(bytes).length === 0)
    return [toBatch(segment, limits)]
  // The answer to the user's own query would be taken for a mark.
  const replyWait = { bytes: NO_BYTES, rows: 0, ms: REPLY_MS, isOpen: true }
  return [...openBatches(segment, limits), replyWait, CLOSING_BATCH]
}

function split(
  segment: Segment,
  evidence: Evidence,
  limits: PaceLimits,
): Batch[] {
  const sized = (part: Segment): Batch => toBatch(part, limits)
  if (segment.kind === "text") return splitLines(segment).map(sized)
  if (evidence === "time") return cutUp(sized(segment), limits)
  if (segment.kind === "custom") return customBatches(segment, limits)
  if (segment.kind !== "band") return [sized(segment)]
  const most = evidence === "marks" ? MARKED_BAND_BYTES : Infinity
  return splitBand(segment, Math.min(most, largestBatch(limits))).map(sized)
}

function belongsWith(batch: Batch, next: Batch, limits: PaceLimits): boolean {
  if (next.waitsForAll) return false
  const room = Math.min(CHUNK_BYTES, largestBatch(limits)) - batch.bytes.length
  const isStyle = next.rows === 0 && next.bytes.length < BAND_HEADER_BYTES * 2
  if (isStyle || (batch.rows === 0 && room > CHUNK_BYTES / 2)) return true
  return batch.rows < BATCH_ROWS && next.bytes.length <= room
}

function join(first: Batch, second: Batch): Batch {
  return {
    bytes: joinBytes([first.bytes, second.bytes]),
    rows: first.rows + second.rows,
    ms: first.ms + second.ms,
    isOpen: second.isOpen,
    waitsForAll: first.waitsForAll,
  }
}

/** Reads the segments only just ahead of need. */
export function* batchesOf(
  segments: Iterable<Segment>,
  evidence: () => Evidence,
  limits: PaceLimits,
): Generator<Batch> {
  // A status query may follow each batch through the printer's buffer.
  const queryMs = bytesMs(STATUS_QUERIES.length, limits)
  const withQuery = (batch: Batch): Batch => ({
    ...batch,
    ms: batch.ms + queryMs,
  })
  let batch: Batch | null = null
  for (const segment of segments) {
    for (const next of split(segment, evidence(), limits)) {
      if (batch && belongsWith(batch, next, limits)) {
        batch = join(batch, next)
      } else {
        if (batch) yield withQuery(batch)
        batch = next
      }
    }
  }
  if (batch) yield { ...withQuery(batch), isLast: true }
}
