import type { Clock } from "@/lib/clock"
import { codeOf, type FailureCode } from "@/lib/failure"
import { connectPrinter } from "@/lib/sending/connected-printer"
import { createLearnedStore, NOTHING_LEARNED } from "@/lib/sending/learned"
import type { Port } from "@/lib/sending/pacing/socket"
import { sendSlips } from "@/lib/sending/send-slips"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"

export type PortResult = {
  status: "sent" | "failed"
  error: FailureCode | null
  copiesSent: number
}

/** Sends one job to a printer of which nothing is remembered. Never rejects. */
export async function sendToPort(
  job: Job,
  port: Port,
  pace: Pace,
  clock: Clock,
): Promise<PortResult> {
  const learned = createLearnedStore(NOTHING_LEARNED)
  const printer = connectPrinter(port, { clock, learned, pace: () => pace })
  let copiesSent = 0
  try {
    await printer.requireReady()
    // An earlier run may have left it inside a band.
    printer.clearing.noteUnfinished()
    await sendSlips(job, printer, {
      onPrinted: (count) => (copiesSent = count),
    })
    return { status: "sent", error: null, copiesSent }
  } catch (error) {
    return { status: "failed", error: codeOf(error), copiesSent }
  }
}
