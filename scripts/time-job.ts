import { sleep } from "@/lib/clock"
import { connectPrinter } from "@/lib/sending/connected-printer"
import { createNoteStore, NEW_PRINTER } from "@/lib/sending/pacing/notes"
import { sendJob } from "@/lib/sending/send-job"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"
import type { Model } from "@/scripts/model-printers"
import {
  createRecordingPrinter,
  portTo,
  type RecordingPrinter,
} from "@/scripts/recording-printer"
import { createSimulatedClock, onFrames } from "@/scripts/simulated-clock"

/** Between connecting and the tap on Print. */
const IDLE_MS = 1000

/** The fixed pause is 1 ms after this many bytes. */
const BYTES_PER_MS = 16

export type Timing = {
  /** From the first byte, that of the status query, to the last dot. */
  ms: number
  lostBytes: number
  printer: RecordingPrinter
}

/**
 * Runs the app's sender in simulated time, with timers that fire on frames. It
 * is the printer's first job, so nothing has been learnt from an earlier one.
 */
export async function timeJob(
  job: Job,
  model: Model,
  pace: Pace = "normal",
): Promise<Timing> {
  const clock = createSimulatedClock()
  const printer = createRecordingPrinter(model, clock)

  async function print(): Promise<void> {
    const sender = connectPrinter(portTo(printer), {
      clock: onFrames(clock),
      notes: createNoteStore(NEW_PRINTER),
      pace: () => pace,
    })
    await sender.prepare()
    await sleep(clock, IDLE_MS)
    printer.tearOff()
    await sender.requireReady()
    await sendJob(job, sender)
    await printer.idle()
  }

  await clock.run(print()).catch((error: unknown) => {
    // Lost marks can end the job. The loss is then the result.
    if (printer.lostBytes() === 0) throw error
  })
  const ms = printer.lastDotMs() - printer.writes[0].ms
  return { ms, lostBytes: printer.lostBytes(), printer }
}

/** The same span for the fixed pause that other libraries make. */
export async function timeFixedPause(
  bytes: Uint8Array,
  model: Model,
): Promise<number> {
  const clock = createSimulatedClock()
  const printer = createRecordingPrinter(model, clock)
  const port = portTo(printer)
  async function send(): Promise<number> {
    const start = clock.now()
    for (let at = 0; at < bytes.length; at += BYTES_PER_MS) {
      await port.write(bytes.subarray(at, at + BYTES_PER_MS))
      await sleep(clock, 1)
    }
    await printer.idle()
    return printer.lastDotMs() - start
  }
  return clock.run(send())
}
