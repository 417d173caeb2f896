import { sleep } from "@/lib/clock"
import { connectPrinter } from "@/lib/sending/connected-printer"
import { createLearnedStore, NOTHING_LEARNED } from "@/lib/sending/learned"
import { sendSlips } from "@/lib/sending/send-slips"
import type { Pace } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"
import type { Model } from "@/scripts/model-printers"
import {
  createRecordingPrinter,
  portTo,
  type RecordingPrinter,
} from "@/scripts/recording-printer"
import { createSimulatedClock, onFrames } from "@/scripts/simulated-clock"

/** Between one job and the next. */
const IDLE_MS = 2000

export type Timing = {
  /** From the first dot to the last. */
  ms: number
  motorStarts: number
  lostBytes: number
  /** Slips that were counted before their last line was on paper. */
  earlyCounts: number
  printer: RecordingPrinter
}

function timingOf(printer: RecordingPrinter, earlyCounts = 0): Timing {
  return {
    ms: printer.lastDotMs() - printer.firstDotMs(),
    motorStarts: printer.motorStarts(),
    lostBytes: printer.lostBytes(),
    earlyCounts,
    printer,
  }
}

const rowsOf = (all: Iterable<{ rows: number }>): number =>
  [...all].reduce((sum, { rows }) => sum + rows, 0)

export type TimingOptions = {
  pace?: Pace
  /** Is printed first. Without it, nothing is known of the printer. */
  after?: Job
}

/** Runs the app's sender in simulated time, with timers that fire on frames. */
export async function timeJob(
  job: Job,
  model: Model,
  { pace = "normal", after }: TimingOptions = {},
): Promise<Timing> {
  const clock = createSimulatedClock()
  const printer = createRecordingPrinter(model, clock)

  let earlyCounts = 0
  let rowsSent = 0

  function onPrinted(count: number): void {
    rowsSent += rowsOf(job.slip(count - 1))
    if (rowsOf(printer.pieces) < rowsSent - rowsOf(job.ending)) earlyCounts++
  }

  async function print(): Promise<void> {
    const sender = connectPrinter(portTo(printer), {
      clock: onFrames(clock),
      learned: createLearnedStore(NOTHING_LEARNED),
      pace: () => pace,
    })
    await (after ? sendSlips(after, sender) : sender.prepare())
    await sleep(clock, IDLE_MS)
    printer.tearOff()
    await sendSlips(job, sender, { onPrinted })
    await printer.idle()
  }

  await clock.run(print()).catch((error: unknown) => {
    // Lost marks can end the job. The loss is then the result.
    if (printer.lostBytes() === 0) throw error
  })
  return timingOf(printer, earlyCounts)
}

/** Writes `size` bytes at a time, with a pause behind each, and asks nothing. */
async function timeBlindSender(
  bytes: Uint8Array,
  model: Model,
  size: number,
  pauseMs: number,
): Promise<Timing> {
  const clock = createSimulatedClock()
  const printer = createRecordingPrinter(model, clock)
  const port = portTo(printer)
  async function send(): Promise<void> {
    for (let at = 0; at < bytes.length; at += size) {
      await port.write(bytes.subarray(at, at + size))
      if (pauseMs > 0) await sleep(clock, pauseMs)
    }
    await printer.idle()
  }
  await clock.run(send())
  return timingOf(printer)
}

/** The whole job at once, which the link passes on in packets. */
export const timePlainSender = (
  bytes: Uint8Array,
  model: Model,
): Promise<Timing> => timeBlindSender(bytes, model, 512, 0)

/** DantSu's ESCPOS-ThermalPrinter-Android waits 1 ms for every 16 bytes. */
export const timeDantSu = (bytes: Uint8Array, model: Model): Promise<Timing> =>
  timeBlindSender(bytes, model, 16, 1)
