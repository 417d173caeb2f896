import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { PrinterQueue } from "@/lib/sending/printer-queue"
import type { JobWatcher } from "@/lib/sending/send-job"

export type Progress = {
  /** Null for a test print. */
  entry: HistoryEntry | null
  copy: number
  copies: number
  percent: number
  /** Waiting for a tap before the next copy. */
  isPaused: boolean
}

export type ProgressPorts = {
  queue: Pick<PrinterQueue, "pauseUntil">
  waitsBetweenCopies(): boolean
  onProgress(progress: Progress | null): void
}

export type TrackedJob = Required<
  Pick<JobWatcher, "cancel" | "onProgress" | "betweenCopies">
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
    report({ isPaused: true })
    await ports.queue.pauseUntil(tap)
    lost.removeEventListener("abort", proceed)
    report({ isPaused: false })
    return true
  }

  return {
    async track(entry, work) {
      cancelling = new AbortController()
      const copies = entry?.copies ?? 1
      progress = { entry, copy: 1, copies, percent: 0, isPaused: false }
      ports.onProgress(progress)
      try {
        return await work({
          cancel: cancelling.signal,
          betweenCopies: waitForTap,
          onProgress: (copy, share) =>
            report({ copy, percent: Math.floor(share * 100) }),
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
