import { bytesOf } from "@/lib/escpos/segment"
import { Failure } from "@/lib/failure"
import type { Session } from "@/lib/sending/session"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"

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
  const ending = bytesOf(job.ending)
  for (let index = 0; index < job.copies; index++) {
    if (index > 0) {
      await watcher.betweenCopies()
      if (!cancel.aborted) await session.requireNoFault(pace)
    }
    const bytes = bytesOf(job.copy(index))
    const onProgress = (sent: number): void =>
      watcher.onProgress(index + 1, (index + sent / bytes.length) / job.copies)
    onProgress(0)

    const sent = await channel.send(bytes, pace, { cancel, onProgress })
    if (sent < bytes.length - ending.length) {
      if (sent > 0) await channel.send(ending, pace)
      throw new Failure("cancelled")
    }
    // Cancelled within its feed, a copy is whole, and must not be printed again.
    await channel.send(bytes.subarray(sent), pace)
    watcher.onCopySent(index + 1)
  }
  await channel.send(bytesOf(job.afterJob), pace)
}
