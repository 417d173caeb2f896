import { connectPrinter } from "@/lib/sending/connected-printer"
import { createNoteStore, NEW_PRINTER } from "@/lib/sending/pacing/notes"
import type { Port } from "@/lib/sending/pacing/socket"
import { sendJob } from "@/lib/sending/send-job"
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
  const notes = createNoteStore({ ...NEW_PRINTER, statusReplies: 0 })
  const printer = connectPrinter(port, { clock, notes, pace: () => pace })
  await clock.run(sendJob(job, printer))
  return writes
}
