import { type Clock, sleep, yieldingEvery } from "@/lib/clock"
import type { Segment } from "@/lib/escpos/segment"
import { Failure } from "@/lib/failure"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import type { Count } from "@/lib/sending/history/history-entry"
import { sendCopy } from "@/lib/sending/send-copy"
import type { Job } from "@/lib/slip/job"

/** Short, since a mark that waits for it leaves the printer without work. */
const COUNTING_SLICE_MS = 8

export type JobWatcher = {
  cancel?: AbortSignal
  /** `copy` counts from 1, and `share` is of the whole job's paper. */
  onProgress?(copy: number, share: number): void
  /** May come once more after the job has stopped, if the printer goes on. */
  onCount?(count: Count): void
  /** Awaited before every copy but the first. Resolves with whether it waited. */
  betweenCopies?(lost: AbortSignal): Promise<boolean>
  /** Every copy is out, and the after-job commands are leaving now. */
  onAfterJob?(): void
}

/** Draws the rest of a copy while its start is printing. */
async function countRows(
  copy: Iterable<Segment>,
  clock: Clock,
  stop: AbortSignal,
): Promise<number> {
  await sleep(clock, 0, stop)
  const yieldToSending = yieldingEvery(clock, COUNTING_SLICE_MS, stop)
  let rows = 0
  for (const segment of copy) {
    rows += segment.rows
    await yieldToSending()
  }
  return rows
}

async function sendCopies(
  job: Job,
  printer: ConnectedPrinter,
  watcher: JobWatcher,
  firstIndex: number,
): Promise<void> {
  const { cancel = new AbortController().signal } = watcher
  const ended = new AbortController()
  let copyRows = Infinity
  countRows(job.slip(firstIndex), printer.clock, ended.signal).then(
    (rows) => (copyRows = rows),
    // Sending meets the same failure, and reports it.
    () => {},
  )

  try {
    await printer.clearing.feedOut(job.ending)
    for (let index = firstIndex; index < job.slipCount; index++) {
      const hasWaited =
        index > firstIndex &&
        (await watcher.betweenCopies?.(printer.socket.lost))
      if (cancel.aborted) throw new Failure("cancelled")
      if (hasWaited) await printer.requireReady()

      let printedRows = 0
      const onRowsPrinted = (rows: number): void => {
        const share = Math.min(1, (printedRows += rows) / copyRows)
        if (!ended.signal.aborted)
          watcher.onProgress?.(index + 1, (index + share) / job.slipCount)
      }
      onRowsPrinted(0)
      await sendCopy(job, index, printer, {
        cancel,
        onRowsPrinted,
        onState: (state) =>
          watcher.onCount?.(
            state === "whole"
              ? { copiesSent: index + 1, nextCopy: null }
              : { copiesSent: index, nextCopy: state },
          ),
      })
    }
  } finally {
    ended.abort()
  }
}

export function sendAfterJob(
  commands: Segment[],
  { clearing, pacer, socket }: ConnectedPrinter,
  onLeaving?: () => void,
): Promise<void> {
  if (commands.length === 0) return Promise.resolve(onLeaving?.())
  return clearing.guard("command", () => {
    if (socket.lost.aborted) throw new Failure("disconnected")
    onLeaving?.()
    return pacer.sendSegments(commands)
  })
}

/**
 * Sends each copy from `firstIndex` on once, and never again, to a printer that
 * is ready. Resolves when the paper has stopped, or rejects with why it fell short.
 */
export async function sendJob(
  job: Job,
  printer: ConnectedPrinter,
  watcher: JobWatcher = {},
  firstIndex = 0,
): Promise<void> {
  await printer.clearing.guard("slip", () =>
    sendCopies(job, printer, watcher, firstIndex),
  )
  printer.status.notePaperMoved()
  await sendAfterJob(job.afterJob, printer, watcher.onAfterJob)
}
