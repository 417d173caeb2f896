import { type Clock, yieldingEvery } from "@/lib/clock"
import type { Setup } from "@/lib/escpos/encoder"
import { codeOf, Failure } from "@/lib/failure"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import type { EntryLog } from "@/lib/sending/history/entry-log"
import {
  copiesLeft,
  type HistoryEntry,
  newEntry,
  restOf,
} from "@/lib/sending/history/history-entry"
import type { SaleNumbers } from "@/lib/sending/history/sale-numbers"
import type { PrinterQueue, SendOptions } from "@/lib/sending/printer-queue"
import type { ProgressTracker, TrackedJob } from "@/lib/sending/progress"
import { sendAfterJob, sendJob } from "@/lib/sending/send-job"
import { requireStored } from "@/lib/sending/storage-wait"
import type { JobSource } from "@/lib/slip/document"
import type { JobBuilder } from "@/lib/slip/job-builder"
import type { Slip } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"

const DRAWING_SLICE_MS = 30

/** Is called in the test's turn, when the printer's profile is in force. */
export type ComposeTest = () => { source: JobSource; setup: Setup }

export type SpoolerPorts = {
  queue: PrinterQueue
  tracker: ProgressTracker
  log: EntryLog
  clock: Clock
  builder(): Promise<JobBuilder>
  setup(): Setup
  numbers: SaleNumbers
  newId(): string
  /** The entries whose turn has not come. */
  onWaiting(ids: string[]): void
}

/**
 * Takes a print from the tap to its outcome, which is in the entry that each call
 * resolves with. Never retries.
 */
export type Spooler = {
  /** `compose` is called at the tap, and again for the date when sending starts. */
  print(compose: () => Slip): Promise<HistoryEntry>
  reprint(entry: HistoryEntry, options?: SendOptions): Promise<HistoryEntry>
  /** With no copy left, it sends what is due and marks the entry itself as sent. */
  printRest(entry: HistoryEntry, options?: SendOptions): Promise<HistoryEntry>
  /** Takes no number, writes no entry and sends no after-job commands. */
  printTest(compose: ComposeTest, options?: SendOptions): Promise<void>
}

type Order = {
  entry: HistoryEntry
  /** The attempt that this one repeats or continues. */
  earlier?: HistoryEntry
  compose?: () => Slip
}

export function createSpooler(ports: SpoolerPorts): Spooler {
  const { queue, tracker, log, clock } = ports
  let waiting: string[] = []

  function entryFor(slip: Slip): HistoryEntry {
    return newEntry(slip, ports.newId(), queue.printerName())
  }

  function entryAfter(earlier: HistoryEntry, slip: Slip): HistoryEntry {
    const { saleId, afterJob } = earlier
    return { ...entryFor(slip), saleId, afterJob }
  }

  async function storeAtTap({ entry, earlier }: Order): Promise<void> {
    const number = await requireStored(clock, ports.numbers.numberOf(entry))
    entry.options = { ...entry.options, number }
    const saving = log.save({ ...entry })
    // Storage does the same as the new entry arrives, so a kill cannot part them.
    if (earlier && entry.restOfId) void log.amend(earlier, { restTaken: true })
    await saving
  }

  /** A printer that kept a stopped copy may have finished it since the tap. */
  function finishedSinceTap({ entry, earlier }: Order): number {
    if (!earlier || !entry.restOfId) return 0
    return log.latest(earlier).copiesSent - earlier.copiesSent
  }

  async function attempt(
    order: Order,
    printer: ConnectedPrinter,
    tracked: TrackedJob,
    update: (change: Partial<HistoryEntry>) => void,
  ): Promise<void> {
    const { entry, earlier, compose } = order
    const { date, time } = (compose?.() ?? entry).options
    entry.options = { ...entry.options, date, time }
    entry.printerName = queue.printerName()

    const { build } = await ports.builder()
    const yieldToScreen = yieldingEvery(clock, DRAWING_SLICE_MS, tracked.cancel)
    const built = await build(slipSource(entry), ports.setup(), yieldToScreen)
    if (tracked.cancel.aborted) throw new Failure("cancelled")
    await printer.requireReady()

    entry.copiesSent = finishedSinceTap(order)
    entry.afterJob = log.latest(entry).afterJob
    const job = entry.afterJob === "due" ? built : { ...built, afterJob: [] }
    const onAfterJob = (): void => {
      if (earlier && entry.afterJob === "due")
        log.noteAfterJobDone(entry.saleId)
      update({ afterJob: "done" })
    }
    const watcher = { ...tracked, onAfterJob, onCount: update }
    await sendJob(job, printer, watcher, entry.copiesSent)
  }

  function place(order: Order, options?: SendOptions): Promise<HistoryEntry> {
    const { entry } = order
    const stored = storeAtTap(order)
    // Its failure is taken up in the job's turn.
    stored.catch(() => {})
    ports.onWaiting((waiting = [...waiting, entry.id]))

    let hasEnded = false
    function update(change: Partial<HistoryEntry>): void {
      if (hasEnded) void log.amend(entry, change)
      else void log.save({ ...Object.assign(entry, change) })
    }

    return queue.enqueue((printer) => {
      const done = tracker.track({ ...entry }, async (tracked) => {
        try {
          await stored
          await attempt(order, printer(), tracked, update)
          Object.assign(entry, { status: "sent", error: null })
        } catch (error) {
          entry.error = codeOf(error)
        }
        hasEnded = true
        await log.save({ ...entry })
        return log.latest(entry)
      })
      ports.onWaiting((waiting = waiting.filter((id) => id !== entry.id)))
      return done
    }, options)
  }

  function complete(
    entry: HistoryEntry,
    options?: SendOptions,
  ): Promise<HistoryEntry> {
    return queue.enqueue(async (printer) => {
      const { afterJob } = ports.setup().attached
      const isDue = log.latest(entry).afterJob === "due"
      const noteDone = (): void => log.noteAfterJobDone(entry.saleId)
      try {
        if (isDue && afterJob.length > 0) {
          await printer().requireReady()
          await sendAfterJob(afterJob, printer(), noteDone)
        } else if (isDue) {
          noteDone()
        }
        await log.amend(entry, { status: "sent", error: null })
      } catch (error) {
        await log.amend(entry, { error: codeOf(error) })
      }
      return log.latest(entry)
    }, options)
  }

  function sendTest(
    compose: ComposeTest,
    printer: () => ConnectedPrinter,
  ): Promise<void> {
    return tracker.track(null, async (tracked) => {
      const { source, setup } = compose()
      const { build } = await ports.builder()
      const job = await build(source, setup)
      await printer().requireReady()
      await sendJob({ ...job, afterJob: [] }, printer(), tracked)
    })
  }

  return {
    print: (compose) => place({ entry: entryFor(compose()), compose }),
    reprint(stored, options) {
      const earlier = log.latest(stored)
      return place({ entry: entryAfter(earlier, earlier), earlier }, options)
    },
    printRest(stored, options) {
      const earlier = log.latest(stored)
      if (earlier.restTaken) return Promise.resolve(earlier)
      if (copiesLeft(earlier) === 0) return complete(earlier, options)
      const entry = entryAfter(earlier, restOf(earlier))
      return place(
        { entry: { ...entry, restOfId: earlier.id }, earlier },
        options,
      )
    },
    printTest: (compose, options) =>
      queue.enqueue((printer) => sendTest(compose, printer), options),
  }
}
