import { connectPrinter } from "@/lib/sending/connected-printer"
import { createLearnedStore, NOTHING_LEARNED } from "@/lib/sending/learned"
import type { Port } from "@/lib/sending/pacing/socket"
import { sendToReady } from "@/lib/sending/send-slips"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"
import { createSimulatedClock } from "@/scripts/simulated-clock"

export type Write = { ms: number; bytes: Uint8Array }

/**
 * Runs the app's sender in simulated time, over a link that takes each write at
 * once, to a printer that is known never to reply.
 */
export async function traceJob(job: Job, pace: Pace): Promise<Write[]> {
  const clock = createSimulatedClock()
  const writes: Write[] = []
  const port: Port = {
    write: async (bytes) => void writes.push({ ms: clock.now(), bytes }),
    onData: () => () => {},
    lost: new AbortController().signal,
    close() {},
  }
  const learned = createLearnedStore({ ...NOTHING_LEARNED, statusReplies: 0 })
  const printer = connectPrinter(port, { clock, learned, pace: () => pace })
  await clock.run(sendToReady(job, printer))
  return writes
}
