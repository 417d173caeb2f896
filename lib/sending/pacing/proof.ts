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

/** The time between two marks, which only the paper can account for. */
type Gap = { rowMs: number; isText: boolean; rowsBefore: number }

const NOTHING = { rows: 0, size: 0 }

const plus = (a: typeof NOTHING, b: typeof NOTHING): typeof NOTHING => ({
  rows: a.rows + b.rows,
  size: a.size + b.size,
})

/**
 * Decides from the marks' timing whether they wait for the paper. The function
 * takes each mark. It gives false if one more as fast would end the proof.
 */
export function createProof(
  status: StatusCheck,
  learned: LearnedStore,
  clock: Clock,
): (piece: Timed) => boolean {
  let roundTripMs = Infinity
  let rowsSinceIdle = 0
  /** The mark from which the next gap is measured, and what has passed since. */
  let from = { at: -Infinity, writtenAt: -Infinity }
  let step = NOTHING
  let gaps: Gap[] = []
  /** What the latest marks that did not wait for the paper stood behind. */
  let prompt = NOTHING
  let isDoubted = false

  function noteGap(writtenAt: number): void {
    const ms = clock.now() - Math.max(from.at, writtenAt + roundTripMs)
    const rowMs = ms / step.rows
    const isText = ms > 2 * bytesMs(step.size)
    // A slow link spreads a picture's marks too, until all its bytes are there.
    const { askedAt, heardAt } = status.last()
    const hasArrived = askedAt >= writtenAt && heardAt < from.at
    const isPaper = rowMs >= FASTEST_ROW_MS && (isText || hasArrived)
    const count = isText ? TEXT_GAPS : PICTURE_GAPS
    const gap = { rowMs, isText, rowsBefore: rowsSinceIdle - step.rows }
    const alike = gaps.filter((one) => one.isText === isText)
    gaps = isPaper ? [...alike, gap].slice(-count) : []

    const speeds = gaps.map((one) => one.rowMs)
    const isEven = Math.max(...speeds) <= MOST_SPREAD * Math.min(...speeds)
    if (gaps.length < count || !isEven) return
    // Text holds the parser up, so it is within a line of how far it had come.
    const lead = isText ? gaps[0].rowsBefore + LINE_ROWS : Infinity
    const known = learned.current().leadRows ?? MOST_LEAD_ROWS
    void learned.change({ leadRows: Math.min(known, lead) })
  }

  /** Whether the marks up to this one have come faster than any paper moves. */
  function outrunsPaper(piece: Timed): boolean {
    const lead = learned.current().leadRows ?? Infinity
    const waitedMs = clock.now() - piece.writtenAt - roundTripMs
    prompt = plus(prompt, piece)
    const paperMs = Math.max(STEP_ROWS, prompt.rows - lead) * FASTEST_ROW_MS
    if (waitedMs >= (2 / 3) * paperMs) prompt = NOTHING
    return prompt.rows >= lead + STEP_ROWS || prompt.size >= BAND_BYTES
  }

  return (piece) => {
    const { rows, writtenAt } = piece
    if (writtenAt - from.at > IDLE_MS)
      [rowsSinceIdle, gaps, prompt] = [0, [], NOTHING]
    rowsSinceIdle += rows
    if (roundTripMs < Infinity && rows > 0) {
      const wasDoubted = isDoubted
      isDoubted = outrunsPaper(piece)
      if (wasDoubted && isDoubted) void learned.change({ leadRows: null })
    }
    roundTripMs = Math.min(roundTripMs, clock.now() - writtenAt)

    step = plus(step, piece)
    const isGap = step.rows > 0 && writtenAt - from.writtenAt < TOGETHER_MS
    if (isGap && step.rows >= STEP_ROWS) noteGap(writtenAt)
    if (!isGap || step.rows >= STEP_ROWS)
      [from, step] = [{ at: clock.now(), writtenAt }, NOTHING]
    return !isDoubted || learned.current().leadRows === null
  }
}
