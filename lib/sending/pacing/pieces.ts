import { queriesIn } from "@/lib/commands/reply"
import { splitBand } from "@/lib/escpos/bands"
import { type Segment, splitLines } from "@/lib/escpos/segment"
import { type PaceLimits, segmentMs } from "@/lib/sending/pacing/paces"

/** A line, a band or a command: the smallest thing that the pacer waits for. */
export type Piece = {
  bytes: Uint8Array
  rows: number
  /** How long the slowest printer allowed for takes over it. */
  ms: number
  /** It may end inside a command, so no mark or query may follow it. */
  isOpen?: boolean
  /** It holds a query of the user's, whose reply could pass for a mark. */
  hasQuery?: boolean
  /** It is a slip's feed or cut. */
  isEnding?: boolean
}

function toPiece(segment: Segment, { speed }: PaceLimits): Piece {
  const { kind, bytes, rows } = segment
  return {
    bytes,
    rows,
    ms: segmentMs(segment) / speed,
    hasQuery: kind === "custom" && queriesIn(bytes).length > 0,
    isEnding: kind === "ending",
  }
}

/** Two must fit the window, so that the printer has work while a mark travels. */
const mostBytes = ({ windowBytes }: PaceLimits): number => windowBytes / 2

function cutUp(piece: Piece, limits: PaceLimits): Piece[] {
  const { bytes, rows, ms } = piece
  const count = Math.ceil(bytes.length / mostBytes(limits))
  const size = Math.ceil(bytes.length / count)
  return Array.from({ length: count }, (_, index) => ({
    ...piece,
    bytes: bytes.subarray(index * size, (index + 1) * size),
    rows: rows / count,
    ms: ms / count,
    isOpen: index < count - 1,
  }))
}

function split(segment: Segment, limits: PaceLimits): Segment[] {
  const { kind, rows } = segment
  if (kind === "band" && !limits.keepsBands)
    return splitBand(segment, mostBytes(limits))
  const isLines = kind === "text" || (kind === "ending" && rows > 0)
  return isLines ? splitLines(segment) : [segment]
}

export function* piecesOf(
  segments: Iterable<Segment>,
  limits: PaceLimits,
): Generator<Piece> {
  for (const segment of segments)
    for (const part of split(segment, limits))
      yield* cutUp(toPiece(part, limits), limits)
}

/** For bytes that must go as they are, with nothing among or behind them. */
export function openPieces(segment: Segment, limits: PaceLimits): Piece[] {
  return cutUp(toPiece(segment, limits), limits).map((piece) => ({
    ...piece,
    isOpen: true,
    hasQuery: false,
  }))
}
