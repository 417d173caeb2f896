import type { FailureCode } from "@/lib/failure"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import { sendAfterJob, sendJob } from "@/lib/sending/send-job"
import type { Job } from "@/lib/slip/job"

export type JobWatcher = {
  cancel?: AbortSignal
  beforeSlip?(index: number): Promise<unknown>
  onPrinted?(count: number, isConfirmed: boolean): void
  onSpoiled?(index: number): void
  onProgress?(index: number, share: number): void
  onPause?(reason: FailureCode | null): void
  betweenSlips?(lost: AbortSignal): Promise<boolean>
  beforeAfterJob?(): Promise<unknown>
}

/** `sendJob`, reporting slip by slip. */
export async function sendSlips(
  job: Job,
  printer: ConnectedPrinter,
  watcher: JobWatcher,
): Promise<void> {
  let hasEnded = false
  await printer.requireReady()
  if (job.slipCount > 0)
    await sendJob({ ...job, afterJob: [] }, printer, {
      cancel: watcher.cancel,
      betweenCopies: watcher.betweenSlips,
      onProgress: (copy, share) =>
        watcher.onProgress?.(copy - 1, share * job.slipCount - copy + 1),
      onCount({ copiesSent, nextCopy }) {
        if (hasEnded) return
        if (nextCopy === "unsure") void watcher.beforeSlip?.(copiesSent)
        else if (nextCopy) watcher.onSpoiled?.(copiesSent)
        else
          watcher.onPrinted?.(copiesSent, printer.pacer.evidence() === "marks")
      },
    }).finally(() => (hasEnded = true))
  if (job.afterJob.length === 0) return
  await watcher.beforeAfterJob?.()
  await sendAfterJob(job.afterJob, printer)
}
