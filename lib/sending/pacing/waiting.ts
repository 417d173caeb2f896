import type { Clock } from "@/lib/clock"
import type { Fault } from "@/lib/escpos/status"
import { Failure } from "@/lib/failure"
import type { LearnedStore } from "@/lib/sending/learned"
import type { Marks } from "@/lib/sending/pacing/marks"
import {
  type Observer,
  PATIENCE_MS,
  type Socket,
  STALL_MS,
} from "@/lib/sending/pacing/socket"
import {
  LATEST_ANSWER_MS,
  type StatusCheck,
} from "@/lib/sending/pacing/status-check"

const POLL_MS = 500

/** Questions pile up in a printer that has stopped, so it is asked less often. */
const STALLED_POLL_MS = 1500

export type WaitingParts = {
  socket: Socket
  status: StatusCheck
  marks: Marks
  learned: LearnedStore
  clock: Clock
  observer(): Observer
}

export type Wait = {
  isDone(): boolean
  /** False while the last byte written may be inside a command. */
  mayAsk: boolean
  /** A report is needed that was asked for at this time or later. */
  askAt?(): number
  /** Until then silence is no stall: some printers answer only behind their work. */
  busyUntil?(): number
  /** Goes before each question to a printer that has stalled with no fault. */
  onStall?(): Promise<unknown>
}

const endsJob = (fault?: Fault): fault is "paperOut" | "coverOpen" =>
  fault === "paperOut" || fault === "coverOpen"

/** A report that a mark has come after is out of date. */
function faultOf({ status, marks }: WaitingParts): Fault | undefined {
  return status.last().heardAt >= marks.heardAt() ? status.fault() : undefined
}

function giveUp({ status, socket, learned }: WaitingParts): Failure {
  const fault = status.fault()
  if (fault) return new Failure(fault)
  // If it has changed for good, the next connection finds that out.
  void learned.change({ statusReplies: null, markByte: null, leadRows: null })
  socket.close()
  return new Failure("stalled")
}

/**
 * Waits, and asks the printer how it is meanwhile. Rejects on paper out, an open
 * cover, a lost link, Cancel in a pause, or too long without progress.
 */
export async function waitOn(parts: WaitingParts, wait: Wait): Promise<void> {
  const { socket, status, marks, learned, clock } = parts
  const { isDone, askAt = () => Infinity, busyUntil = () => -Infinity } = wait
  const { cancel, onPause, onTick } = parts.observer()
  let polledAt = clock.now()
  let stuckMs = 0

  for (;;) {
    const fault = faultOf(parts)
    if (endsJob(fault)) throw new Failure(fault)
    onTick?.()
    if (isDone()) return onPause?.(null)

    const isStalled = !fault && stuckMs >= STALL_MS
    const [overlooked] = status.last().faults
    if (isStalled && endsJob(overlooked) && status.isClearAt(marks.heardAt())) {
      void learned.change({ falseFault: null })
      throw new Failure(overlooked)
    }
    onPause?.(isStalled ? "stalled" : (fault ?? null))
    if (cancel?.aborted && (fault || isStalled)) throw new Failure("cancelled")
    if (stuckMs >= PATIENCE_MS) throw giveUp(parts)

    const start = clock.now()
    const heardAt = marks.heardAt()
    const report = status.last()
    const pollMs = stuckMs < STALL_MS ? POLL_MS : STALLED_POLL_MS
    const isPollDue = start >= Math.max(polledAt, heardAt) + pollMs
    // Also after an answer to an earlier question, which a lost one leads to.
    const isReportNeeded =
      !fault &&
      start >= askAt() &&
      report.askedAt < askAt() &&
      status.askedAt() < Math.max(askAt(), report.heardAt)
    if (isPollDue) polledAt = start
    if (wait.mayAsk) {
      const isWanted = status.answers() && (isPollDue || isReportNeeded)
      if (isPollDue && isStalled) await wait.onStall?.()
      if (isWanted || status.needsRepeating()) await status.ask()
    }

    const wakeAt = Math.min(
      askAt() > start ? askAt() : Infinity,
      Math.max(polledAt, heardAt) + pollMs,
      start + POLL_MS,
    )
    await socket.until(
      () => marks.heardAt() > heardAt || status.last() !== report || isDone(),
      wakeAt - clock.now(),
    )
    const isBusy = !faultOf(parts) && (fault || start < busyUntil())
    const isMoving = isBusy || marks.heardAt() > heardAt
    // Time for which Android froze the app does not count.
    const waitedMs = Math.min(clock.now() - start, 2 * POLL_MS)
    stuckMs = isMoving ? 0 : stuckMs + waitedMs
  }
}

/** Asks afresh, and waits out a pause. Silence holds up no job. */
export async function requireNoFault(parts: WaitingParts): Promise<void> {
  const { status, clock } = parts
  const isExpected = status.answers()
  const start = clock.now()
  status.forgetFaults()
  await status.ask()
  const isSilent = (): boolean =>
    status.last().heardAt < start && clock.now() >= start + LATEST_ANSWER_MS
  await waitOn(parts, {
    isDone: () => !isExpected || status.isClearAt(start) || isSilent(),
    mayAsk: true,
    askAt: () => start,
  })
}
