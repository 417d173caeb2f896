import type { Clock } from "@/lib/clock"
import { codeOf } from "@/lib/failure"
import { connectPrinter } from "@/lib/sending/connected-printer"
import type { Outcome } from "@/lib/sending/history/history-entry"
import { createNoteStore, NEW_PRINTER } from "@/lib/sending/pacing/notes"
import type { Port } from "@/lib/sending/pacing/socket"
import { sendJob } from "@/lib/sending/send-job"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"

/** Sends one job to a printer of which nothing is remembered. Never rejects. */
export async function sendToPort(
  job: Job,
  port: Port,
  pace: Pace,
  clock: Clock,
): Promise<Pick<Outcome, "status" | "error" | "copiesSent">> {
  const notes = createNoteStore(NEW_PRINTER)
  const printer = connectPrinter(port, { clock, notes, pace: () => pace })
  let copiesSent = 0
  try {
    await printer.prepare()
    printer.status.requireNoFault()
    // An earlier run may have left it inside a band.
    if (!printer.marks.hasProbeWaited()) {
      printer.clearing.noteUnfinished()
      await printer.clearing.clear()
      await printer.marks.probe()
    }
    await printer.requireReady()
    await sendJob(job, printer, {
      onCount: (count) => (copiesSent = count.copiesSent),
    })
    return { status: "sent", error: null, copiesSent }
  } catch (error) {
    return { status: "failed", error: codeOf(error), copiesSent }
  }
}
