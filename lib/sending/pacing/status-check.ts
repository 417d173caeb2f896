import type { Clock } from "@/lib/clock"
import {
  type Fault,
  faultsInStatus,
  PAPER_BITS,
  saysPaperLow,
  STATUS_QUERIES,
  STATUS_QUERY_NUMBERS,
  STOP_BITS,
} from "@/lib/escpos/status"
import type { LearnedStore } from "@/lib/sending/learned"
import type { Socket } from "@/lib/sending/pacing/socket"

/** The answers to one question come together, within this time of each other. */
const ANSWER_GAP_MS = 250

/** By now, the answer to a printer's first question is not expected any more. */
export const LATEST_ANSWER_MS = 1500

/** A fault is found within this time of its start. */
const NOTICE_MS = 1500

const ALL_WELL = 0x12

/** Questions that were last asked this long ago will never be answered. */
const FORGET_MS = 5000

/** The answers to one question, which is `STATUS_QUERIES`. */
export type Report = { askedAt: number; heardAt: number; faults: Fault[] }

/** What the printer says of itself. Only what it says twice running is believed. */
export type StatusCheck = {
  /** Resolves once written. Call it only between commands. */
  ask(): Promise<unknown>
  askedAt(): number
  /** Whether it answers. Null while its first answers may be on their way. */
  answers(): boolean | null
  last(): Report
  /** The last report says something new, which asking again would settle. */
  needsRepeating(): boolean
  /** For how long in all it has reported faults. */
  stoppedMs(): number
  /** Whether it was asked at `time` or later, and had no fault. */
  isClearAt(time: number): boolean
  fault(): Fault | undefined
  /** The user may have cured them since. */
  forgetFaults(): void
  /** The user says that the printer does not have this fault. */
  overlook(fault: Fault | null): void
  /** Marks have shown a slip printing, so an overlooked fault is false. */
  notePaperMoved(): void
}

export function createStatusCheck(
  socket: Socket,
  learned: LearnedStore,
  clock: Clock,
  onPaperLevel?: (isLow: boolean) => void,
): StatusCheck {
  /** When each question that is not yet answered was asked, oldest first. */
  let questions: number[] = []
  let askedAt = -Infinity
  let answers: number[] = []
  let cancelGap = (): void => {}
  let last: Report = { askedAt, heardAt: askedAt, faults: [] }
  let lastAnswers = ""
  let isRepeated = true
  let stoppedMs = 0
  let overlooked: Fault | null = null

  const replyCount = (): number => learned.current().statusReplies ?? 0
  const reportedFault = (): Fault | undefined =>
    last.faults.find(
      (fault) => fault !== overlooked && fault !== learned.current().falseFault,
    )

  function readReport(): void {
    const bytes = answers.splice(0)
    // Fewer are stray bytes, or a report of which a part was lost.
    if (bytes.length < (replyCount() || (bytes[0] === ALL_WELL ? 1 : 2))) return
    const faults = faultsInStatus(bytes)
    const before = { askedAt: last.askedAt, fault: reportedFault() }
    isRepeated = String(bytes) === lastAnswers
    lastAnswers = String(bytes)
    last = { askedAt: questions.shift()!, heardAt: clock.now(), faults }
    const betweenMs = last.askedAt - before.askedAt
    if (before.fault) stoppedMs += betweenMs
    else if (reportedFault()) stoppedMs += Math.min(betweenMs, NOTICE_MS)
    if (faults.length === 0) onPaperLevel?.(bytes.some(saysPaperLow))
    if (!isRepeated) return
    const { falseFault } = learned.current()
    void learned.change({
      statusReplies: bytes.length,
      falseFault: faults.find((fault) => fault === falseFault) ?? null,
    })
  }

  socket.onReply(({ kind, bytes }) => {
    if (kind !== "status" || questions.length === 0) return
    // The feed button is held, or the byte is stray. Neither starts a report.
    const isFeed = (bytes[0] & PAPER_BITS.low) === STOP_BITS.feedButton
    if (isFeed && answers.length === 0) return
    cancelGap()
    const expected = replyCount() || STATUS_QUERY_NUMBERS.length
    if (answers.push(bytes[0]) === expected) readReport()
    else cancelGap = clock.after(ANSWER_GAP_MS, readReport)
  })

  return {
    ask() {
      if (clock.now() - askedAt > FORGET_MS) {
        questions = []
        lastAnswers = ""
      }
      questions.push((askedAt = clock.now()))
      return socket.write(STATUS_QUERIES)
    },
    askedAt: () => askedAt,
    answers() {
      if (learned.current().statusReplies !== null) return replyCount() > 0
      const silentMs = clock.now() - Math.max(askedAt, last.heardAt)
      if (askedAt === -Infinity || silentMs < LATEST_ANSWER_MS) return null
      void learned.change({ statusReplies: 0 })
      return false
    },
    last: () => last,
    needsRepeating: () =>
      !isRepeated &&
      askedAt < last.heardAt &&
      (replyCount() === 0 || reportedFault() !== undefined),
    isClearAt: (time) => last.askedAt >= time && !reportedFault(),
    fault: () => (isRepeated ? reportedFault() : undefined),
    stoppedMs: () => stoppedMs,
    forgetFaults() {
      if (last.faults.length > 0) lastAnswers = ""
      last = { ...last, faults: [] }
    },
    overlook: (fault) => void (overlooked = fault),
    notePaperMoved() {
      if (overlooked && last.faults.includes(overlooked))
        void learned.change({ falseFault: overlooked })
    },
  }
}
