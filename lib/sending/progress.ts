import type { FailureCode } from "@/lib/failure"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { PrinterQueue } from "@/lib/sending/printer-queue"
import type { JobWatcher } from "@/lib/sending/send-slips"

export type Progress = {
  /** Null for a test print. */
  entry: HistoryEntry | null
  /** Which of the entry's slips is printing, from 0. */
  index: number
  percent: number
  /** That slip is out, and the next waits for a tap. */
  waitsForTap: boolean
  /** Why the printer has stopped for now, if it has. */
  pause: FailureCode | null
}

export type ProgressPorts = {
  queue: Pick<PrinterQueue, "pauseUntil">
  waitsBetweenCopies(): boolean
  onProgress(progress: Progress | null): void
}

export type TrackedJob = Required<
  Pick<JobWatcher, "cancel" | "onProgress" | "onPause" | "betweenSlips">
>

/** Shows the one job that is under way, and passes the user's taps to it. */
export type ProgressTracker = {
  track<T>(
    entry: HistoryEntry | null,
    work: (job: TrackedJob) => Promise<T>,
  ): Promise<T>
  cancel(): void
  proceed(): void
}

export function createProgressTracker(ports: ProgressPorts): ProgressTracker {
  let cancelling = new AbortController()
  let proceed = (): void => {}
  let progress: Progress

  function report(change: Partial<Progress>): void {
    const keys = Object.keys(change) as (keyof Progress)[]
    if (keys.every((key) => progress[key] === change[key])) return
    ports.onProgress((progress = { ...progress, ...change }))
  }

  async function waitForTap(lost: AbortSignal): Promise<boolean> {
    if (!ports.waitsBetweenCopies() || cancelling.signal.aborted) return false
    if (lost.aborted) return true
    const tap = new Promise<void>((resolve) => (proceed = resolve))
    lost.addEventListener("abort", proceed)
    report({ waitsForTap: true })
    await ports.queue.pauseUntil(tap)
    lost.removeEventListener("abort", proceed)
    report({ waitsForTap: false })
    return true
  }

  return {
    async track(entry, work) {
      cancelling = new AbortController()
      const count = entry?.places.length ?? 1
      progress = {
        entry,
        index: 0,
        percent: 0,
        waitsForTap: false,
        pause: null,
      }
      ports.onProgress(progress)
      try {
        return await work({
          cancel: cancelling.signal,
          betweenSlips: waitForTap,
          onPause: (pause) => report({ pause }),
          onProgress: (index, share) =>
            report({
              index,
              percent: Math.floor((100 * (index + share)) / count),
            }),
        })
      } finally {
        ports.onProgress(null)
      }
    },
    proceed: () => proceed(),
    cancel() {
      cancelling.abort()
      proceed()
    },
  }
}
