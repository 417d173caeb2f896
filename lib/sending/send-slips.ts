import { type Clock, sleep, yieldingEvery } from "@/lib/clock"
import type { Segment } from "@/lib/escpos/segment"
import { codeOf, Failure } from "@/lib/failure"
import { RESET } from "@/lib/sending/clearing"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import type { Sent } from "@/lib/sending/pacing/pacer"
import { type Piece, piecesOf } from "@/lib/sending/pacing/pieces"
import type { PauseReason } from "@/lib/sending/pacing/socket"
import type { Job } from "@/lib/slip/job"

export type { PauseReason }

/** Short, since a mark that waits for it leaves the printer without work. */
const COUNTING_SLICE_MS = 8

/**
 * One slip goes at a time. One that has started, and is neither printed nor
 * spoiled when the job ends, is in doubt. Nothing is reported after that.
 */
export type JobWatcher = {
  /** What the printer has been sent still prints. */
  cancel?: AbortSignal
  /** Awaited before the slip's first byte. */
  beforeSlip?(index: number): Promise<unknown>
  /** `count` slips are on paper. Unless confirmed, only time says so. */
  onPrinted?(count: number, isConfirmed: boolean): void
  /** The slip has started, and cannot be whole. */
  onSpoiled?(index: number): void
  /** `share` is of that slip's paper. */
  onProgress?(index: number, share: number): void
  onPause?(reason: PauseReason | null): void
  /** Awaited before every slip but the first. Resolves with whether it waited. */
  betweenSlips?(lost: AbortSignal): Promise<boolean>
  /** Awaited before the after-job commands leave, if there are any. */
  beforeAfterJob?(): Promise<unknown>
}

/** Draws the rest of a slip while its start is printing. */
async function countRows(
  slip: Iterable<Segment>,
  clock: Clock,
  stop: AbortSignal,
): Promise<number> {
  await sleep(clock, 0, stop)
  const yieldToSending = yieldingEvery(clock, COUNTING_SLICE_MS, stop)
  let rows = 0
  for (const segment of slip) {
    rows += segment.rows
    await yieldToSending()
  }
  return rows
}

/** Resolves once the slip, its feed and its cut are out. */
async function sendSlip(
  job: Job,
  index: number,
  printer: ConnectedPrinter,
  watcher: JobWatcher,
): Promise<void> {
  const { pacer, status, marks, clearing, limits } = printer
  const ended = new AbortController()
  /** The last piece before the feed, of those that have been written. */
  let body: Sent | undefined
  let isAllSent = false
  let isCounted = false
  let sentRows = 0
  let slipRows = Infinity
  let share = 0

  function onSent(piece: Sent): void {
    sentRows += piece.rows
    if (piece.isEnding) isAllSent = true
    else body = piece
  }

  function onTick(): void {
    clearing.noteHeld()
    const left = pacer.unfinished().reduce((sum, { rows }) => sum + rows, 0)
    share = Math.max(share, Math.min(1, (sentRows - left) / slipRows))
    watcher.onProgress?.(index, share)
  }

  async function work(): Promise<void> {
    const stops = (next: Piece): boolean =>
      !!body && !!watcher.cancel?.aborted && !next.isEnding
    const pieces = piecesOf(job.slip(index), limits())
    isAllSent = await pacer.send(pieces, onSent, stops)
    if (!body || !isAllSent) {
      await pacer.send(piecesOf([RESET, ...job.ending], limits()))
      await pacer.drain()
      throw new Failure("cancelled")
    }
    await pacer.waitForPaper(body)
    isCounted = true
    if (marks.areProven()) status.notePaperMoved()
    watcher.onPrinted?.(index + 1, !!status.answers() || marks.areProven())
    await pacer.drain()
    watcher.onProgress?.(index, 1)
  }

  countRows(job.slip(index), printer.clock, ended.signal).then(
    (rows) => (slipRows = rows),
    // Sending meets the same failure, and reports it.
    () => {},
  )
  try {
    watcher.onProgress?.(index, 0)
    await printer.observe({ ...printer.observer(), onTick }, work)
  } catch (error) {
    const isTorn =
      codeOf(error) === "paperOut" &&
      marks.areProven() &&
      body?.hasMark &&
      body.markedAt === undefined
    if (!isCounted && (!isAllSent || isTorn)) watcher.onSpoiled?.(index)
    throw error
  } finally {
    ended.abort()
  }
}

function requireNotCancelled({ cancel }: JobWatcher): void {
  if (cancel?.aborted) throw new Failure("cancelled")
}

/** Sends every slip once, and never again, to a printer that is ready. */
export function sendToReady(
  job: Job,
  printer: ConnectedPrinter,
  watcher: JobWatcher = {},
): Promise<void> {
  const { clearing, pacer, socket, limits } = printer
  let printed = 0
  const counting: JobWatcher = {
    ...watcher,
    onPrinted: (count, isConfirmed) =>
      watcher.onPrinted?.((printed = count), isConfirmed),
  }

  async function sendAll(): Promise<void> {
    await clearing.feedOut(job.ending)
    for (let index = 0; index < job.slipCount; index++) {
      const hasWaited = index > 0 && (await watcher.betweenSlips?.(socket.lost))
      requireNotCancelled(watcher)
      if (hasWaited) await printer.requireReady()
      if (socket.lost.aborted) throw new Failure("disconnected")
      await watcher.beforeSlip?.(index)
      await sendSlip(job, index, printer, counting)
    }
  }

  async function sendAfterJob(): Promise<void> {
    requireNotCancelled(watcher)
    if (socket.lost.aborted) throw new Failure("disconnected")
    await watcher.beforeAfterJob?.()
    await pacer.send(piecesOf(job.afterJob, limits()))
    await pacer.drain()
  }

  return clearing.guard("slip", sendAll).then(
    async () => {
      if (job.afterJob.length > 0) await clearing.guard("command", sendAfterJob)
    },
    (error: unknown) => {
      // A stop in the last feed or cut leaves nothing undone.
      if (printed < job.slipCount || job.afterJob.length > 0) throw error
    },
  )
}

/**
 * Wakes and checks the printer, and sends the job. Resolves when the paper has
 * stopped, or rejects with why the job fell short.
 */
export function sendSlips(
  job: Job,
  printer: ConnectedPrinter,
  watcher: JobWatcher = {},
): Promise<void> {
  return printer.observe(watcher, async () => {
    requireNotCancelled(watcher)
    await printer.requireReady()
    await sendToReady(job, printer, watcher)
  })
}
