import type { Session } from "@/lib/link/session"
import { Failure } from "@/lib/print/failure"
import type { Job } from "@/lib/print/job"
import type { Pace } from "@/lib/print/pacer"

export type JobWatcher = {
  cancel: AbortSignal
  /** `copy` counts from 1, and `share` is of the whole job. */
  onProgress(copy: number, share: number): void
  onCopySent(copiesSent: number): void
  /** Awaited before every copy but the first. */
  betweenCopies(): Promise<void>
}

/** Sends each copy once, and never again. Rejects with why it stopped short. */
export async function sendJob(
  job: Job,
  session: Pick<Session, "channel" | "requireNoFault">,
  pace: Pace,
  watcher: JobWatcher,
): Promise<void> {
  const { channel } = session
  const { cancel } = watcher
  for (let index = 0; index < job.copies; index++) {
    if (index > 0) {
      await watcher.betweenCopies()
      if (!cancel.aborted) await session.requireNoFault(pace)
    }
    const bytes = job.copy(index)
    const onProgress = (sent: number): void =>
      watcher.onProgress(index + 1, (index + sent / bytes.length) / job.copies)
    onProgress(0)

    const sent = await channel.send(bytes, pace, { cancel, onProgress })
    if (sent < bytes.length - job.ending.length) {
      if (sent > 0) await channel.send(job.ending, pace)
      throw new Failure("cancelled")
    }
    // Cancelled within its feed, a copy is whole, and must not be printed again.
    await channel.send(bytes.subarray(sent), pace)
    watcher.onCopySent(index + 1)
  }
  await channel.send(job.afterJob, pace)
}
