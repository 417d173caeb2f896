// The earlier form of sendSlips, until its callers have moved.
import type { Segment } from "@/lib/escpos/segment"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import { sendSlips } from "@/lib/sending/send-slips"
import type { Job } from "@/lib/slip/job"

export type JobWatcher = {
  cancel?: AbortSignal
  onProgress?(copy: number, share: number): void
  onCount?(count: {
    copiesSent: number
    nextCopy: "unsure" | "spoiled" | null
  }): void
  betweenCopies?(lost: AbortSignal): Promise<boolean>
  onAfterJob?(): void
}

export function sendAfterJob(
  afterJob: Segment[],
  printer: ConnectedPrinter,
  onAfterJob?: () => void,
): Promise<void> {
  const job = { slipCount: 0, slip: () => [], ending: [], afterJob }
  return sendJob(job, printer, { onAfterJob })
}

export async function sendJob(
  job: Job,
  printer: ConnectedPrinter,
  watcher: JobWatcher = {},
  first = 0,
): Promise<void> {
  const { slipCount } = job
  const rest: Job = {
    ...job,
    slipCount: slipCount - first,
    slip: (index) => job.slip(first + index),
  }
  await sendSlips(rest, printer, {
    cancel: watcher.cancel,
    betweenSlips: watcher.betweenCopies,
    beforeSlip: async (index) =>
      watcher.onCount?.({ copiesSent: first + index, nextCopy: "unsure" }),
    onSpoiled: (index) =>
      watcher.onCount?.({ copiesSent: first + index, nextCopy: "spoiled" }),
    onPrinted: (count) =>
      watcher.onCount?.({ copiesSent: first + count, nextCopy: null }),
    onProgress: (index, share) =>
      watcher.onProgress?.(
        first + index + 1,
        (first + index + share) / slipCount,
      ),
    beforeAfterJob: async () => watcher.onAfterJob?.(),
  })
  if (job.afterJob.length === 0) watcher.onAfterJob?.()
}
