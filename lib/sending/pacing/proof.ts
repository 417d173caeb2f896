import type { Clock } from "@/lib/clock"
import { LINE_ROWS } from "@/lib/geometry"
import type { LearnedStore } from "@/lib/sending/learned"
import { bytesMs } from "@/lib/sending/pacing/paces"
import type { StatusCheck } from "@/lib/sending/pacing/status-check"

/** No known firmware parses further ahead of its print head. */
export const MOST_LEAD_ROWS = 200

/** A line of text, or a band. */
const STEP_ROWS = 24

/** 250 mm/s, the fastest paper. */
const FASTEST_ROW_MS = 0.5

/** Pieces that were written within this time of each other arrive together. */
const TOGETHER_MS = 50

/** How many gaps between marks make a proof, and how far they may differ. */
const TEXT_GAPS = 4
const PICTURE_GAPS = 2
const MOST_SPREAD = 1.5

/** After this long with no mark, the printer is taken to have been idle. */
const IDLE_MS = 1500

/** No printer gets through a full band in no time, however early it parses. */
const BAND_BYTES = 1000

export type Timed = { rows: number; size: number; writtenAt: number }

/** A mark, and the rows and bytes before it since the printer was idle. */
type Point = { at: number; writtenAt: number; row: number; byte: number }

type Gap = { fromRow: number; rowMs: number; isText: boolean }

/** Decides from the marks' timing whether they wait for the paper. */
export type Proof = {
  /** Takes a mark. False if it came too fast, and one more such ends the proof. */
  note(piece: Timed): boolean
}

export function createProof(
  status: StatusCheck,
  learned: LearnedStore,
  clock: Clock,
): Proof {
  let roundTripMs = Infinity
  let last: Point = { at: -Infinity, writtenAt: -Infinity, row: 0, byte: 0 }
  let base = last
  let gaps: Gap[] = []
  /** What the latest marks that did not wait for the paper stood behind. */
  let prompt = { rows: 0, size: 0 }
  let isDoubted = false

  /** Null unless the time between two marks can only be the paper's. */
  function gapBetween(from: Point, to: Point): Gap | null {
    const ms = to.at - Math.max(from.at, to.writtenAt + roundTripMs)
    const rowMs = ms / (to.row - from.row)
    const isText = ms > 2 * bytesMs(to.byte - from.byte)
    // A slow link spreads a picture's marks too, until all its bytes are there.
    const { askedAt, heardAt } = status.last()
    const hasArrived = askedAt >= to.writtenAt && heardAt < from.at
    const isPaper = rowMs >= FASTEST_ROW_MS && (isText || hasArrived)
    return isPaper ? { fromRow: from.row, rowMs, isText } : null
  }

  function prove(count: number, leadRows: (gaps: Gap[]) => number): void {
    const recent = gaps.slice(-count)
    const speeds = recent.map(({ rowMs }) => rowMs)
    const isEven = Math.max(...speeds) <= MOST_SPREAD * Math.min(...speeds)
    if (recent.length < count || !isEven) return
    const known = learned.current().leadRows ?? MOST_LEAD_ROWS
    void learned.change({ leadRows: Math.min(known, leadRows(recent)) })
  }

  function noteGap(point: Point): void {
    const rows = point.row - base.row
    const isTogether = point.writtenAt - base.writtenAt < TOGETHER_MS
    if (isTogether && rows > 0 && rows < STEP_ROWS) return
    if (isTogether && rows > 0) {
      const gap = gapBetween(base, point)
      gaps = gap ? [...gaps.slice(-TEXT_GAPS), gap] : []
      if (gaps.slice(-PICTURE_GAPS).every(({ isText }) => !isText))
        prove(PICTURE_GAPS, () => MOST_LEAD_ROWS)
      // The parser is held up, so it is within a line of how far it had come.
      if (gaps.slice(-TEXT_GAPS).every(({ isText }) => isText))
        prove(TEXT_GAPS, ([first]) => first.fromRow + LINE_ROWS)
    }
    base = point
  }

  /** Whether the marks up to this one have come faster than any paper moves. */
  function outrunsPaper(piece: Timed, waitedMs: number): boolean {
    const lead = learned.current().leadRows ?? Infinity
    const rows = prompt.rows + piece.rows
    const size = prompt.size + piece.size
    const paperMs = Math.max(STEP_ROWS, rows - lead) * FASTEST_ROW_MS
    const isPrompt = waitedMs < (2 / 3) * paperMs
    prompt = isPrompt ? { rows, size } : { rows: 0, size: 0 }
    return prompt.rows >= lead + STEP_ROWS || prompt.size >= BAND_BYTES
  }

  return {
    note(piece) {
      const { rows, size, writtenAt } = piece
      const at = clock.now()
      if (writtenAt - last.at > IDLE_MS) {
        last = { ...last, row: 0 }
        gaps = []
        prompt = { rows: 0, size: 0 }
      }
      last = { at, writtenAt, row: last.row + rows, byte: last.byte + size }
      if (roundTripMs < Infinity && rows > 0) {
        const wasDoubted = isDoubted
        isDoubted = outrunsPaper(piece, at - writtenAt - roundTripMs)
        if (wasDoubted && isDoubted) void learned.change({ leadRows: null })
      }
      roundTripMs = Math.min(roundTripMs, at - writtenAt)
      noteGap(last)
      return !isDoubted || learned.current().leadRows === null
    },
  }
}
