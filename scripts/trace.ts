import { NO_BYTES } from "@/lib/bytes"
import { sleep } from "@/lib/clock"
import type { ReferencePrinter } from "@/lib/emulator/model-printer"
import { createChannel } from "@/lib/sending/channel"
import { sendJob } from "@/lib/sending/send-job"
import { createSession } from "@/lib/sending/session"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"
import { createSimulatedClock } from "@/scripts/simulated-clock"

export type Write = { ms: number; bytes: Uint8Array; lostBytes: number }

/**
 * Runs the app's sender in simulated time, to a printer that never replies.
 * Without `printer`, the link takes each write at once.
 */
export async function traceJob(
  job: Job,
  pace: Pace,
  { printer, frameMs }: { printer?: ReferencePrinter; frameMs?: number } = {},
): Promise<Write[]> {
  const clock = createSimulatedClock(frameMs)
  const writes: Write[] = []
  const link = {
    read: async (): Promise<Uint8Array> => NO_BYTES,
    async write(_address: string, bytes: Uint8Array): Promise<void> {
      const wait = (printer?.acceptsAt(bytes.length) ?? 0) - clock.now()
      if (wait > 0) await sleep(clock, wait)
      const kept = printer?.receive(bytes, clock.now()) ?? bytes
      writes.push({
        ms: clock.now(),
        bytes,
        lostBytes: bytes.length - kept.length,
      })
    },
  }
  const { signal } = new AbortController()
  const ignore = async (): Promise<void> => {}
  const channel = createChannel(
    { link, address: "", lost: signal, onBroken: ignore },
    clock,
  )
  const session = createSession(
    channel,
    { needsClearing: false, statusReplies: 0 },
    ignore,
  )
  const watcher = {
    cancel: signal,
    onProgress: ignore,
    onCopySent: ignore,
    betweenCopies: ignore,
  }
  await clock.run(sendJob(job, session, pace, watcher))
  return writes
}
