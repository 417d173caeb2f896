import { type Clock, yieldingEvery } from "@/lib/clock"
import type { Setup } from "@/lib/escpos/encoder"
import { Failure } from "@/lib/failure"
import { type Attempt, createAttempt, failureOf } from "@/lib/sending/attempt"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import {
  type HistoryEntry,
  newEntry,
  withCount,
} from "@/lib/sending/history/history-entry"
import {
  atRest,
  newSale,
  type Sale,
  withoutDoubts,
  withPrinted,
} from "@/lib/sending/history/sale"
import type { SaleLog } from "@/lib/sending/history/sale-log"
import type { SaleNumbers } from "@/lib/sending/history/sale-numbers"
import type { PrinterQueue, SendOptions } from "@/lib/sending/printer-queue"
import type { ProgressTracker, TrackedJob } from "@/lib/sending/progress"
import { sendSlips } from "@/lib/sending/send-slips"
import { requireStored } from "@/lib/sending/storage-wait"
import { withNumber } from "@/lib/slip/compose"
import type { JobSource } from "@/lib/slip/document"
import type { JobBuilder } from "@/lib/slip/job-builder"
import type { Order } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { allPlaces } from "@/lib/slip/slips"

const DRAWING_SLICE_MS = 30

/** Is called in the test's turn, when the printer's profile is in force. */
export type ComposeTest = () => { source: JobSource; setup: Setup }

export type SpoolerPorts = {
  queue: PrinterQueue
  tracker: ProgressTracker
  log: SaleLog
  clock: Clock
  builder(): Promise<JobBuilder>
  setup(): Setup
  numbers: SaleNumbers
  newId(): string
  /** The entries whose turn has not come. */
  onWaiting(entries: HistoryEntry[]): void
}

/**
 * Takes a print from the tap to its outcome, which is in the entry that each call
 * resolves with. Never retries.
 */
export type Spooler = {
  /**
   * `compose` is called at the tap, and again for the date when sending starts.
   * With `unprinted`, it takes over that attempt's sale and numbers.
   */
  print(compose: () => Order, unprinted?: HistoryEntry): Promise<HistoryEntry>
  /** Prints the slips at these places, whether or not they are on paper. */
  reprint(
    entry: HistoryEntry,
    places: number[],
    options?: SendOptions,
  ): Promise<HistoryEntry>
  /** Not while the sale has an attempt under way. With no slip left, it sends the after-job commands and writes no entry. */
  printRest(entry: HistoryEntry, options?: SendOptions): Promise<HistoryEntry>
  /** The user says that the slip in doubt at this place is whole. */
  countAsWhole(entry: HistoryEntry, place: number): void
  cancelWaiting(id: string): void
  /** Takes no number, writes no entry and sends no after-job commands. */
  printTest(compose: ComposeTest, options?: SendOptions): Promise<void>
}

export function createSpooler(ports: SpoolerPorts): Spooler {
  const { queue, tracker, log, clock } = ports
  const waiting = new Map<string, { entry: HistoryEntry; cancel(): void }>()

  const hasAfterJob = (): boolean => ports.setup().attached.afterJob.length > 0

  function showWaiting(): void {
    ports.onWaiting(Array.from(waiting.values(), ({ entry }) => entry))
  }

  function entryFor(
    order: Order,
    places: number[],
    saleId?: string,
  ): HistoryEntry {
    const id = ports.newId()
    const printerName = queue.printerName()
    return newEntry(order, { id, saleId: saleId ?? id, places, printerName })
  }

  function saleAtTap(entry: HistoryEntry): Sale {
    const { id, saleId, places } = entry
    const sale = id === saleId ? newSale(id, places) : log.saleOf(entry)
    // To ask for the rest is an answer. To ask for more is none until it starts.
    const isRest = places.every((place) => sale.left.includes(place))
    return { ...withoutDoubts(sale, isRest ? places : []), isUnderWay: true }
  }

  /** Rejects if it has no number that is safe to print. */
  async function storeAtTap(attempt: Attempt): Promise<void> {
    const entry = attempt.entry()
    try {
      const number = await requireStored(clock, ports.numbers.numberOf(entry))
      attempt.change(withNumber(entry, number))
    } finally {
      void log.save(attempt.entry(), saleAtTap(entry))
    }
  }

  async function send(
    attempt: Attempt,
    printer: ConnectedPrinter,
    tracked: TrackedJob,
  ): Promise<void> {
    const entry = attempt.entry()
    const { build } = await ports.builder()
    const yieldToScreen = yieldingEvery(clock, DRAWING_SLICE_MS, tracked.cancel)
    const source = slipSource(entry, entry.places)
    const job = await build(source, ports.setup(), yieldToScreen)
    if (tracked.cancel.aborted) throw new Failure("cancelled")

    const { left, afterJob } = log.saleOf(entry)
    const places = new Set(entry.places)
    const completes = afterJob === "due" && left.every((at) => places.has(at))
    await sendSlips(completes ? job : { ...job, afterJob: [] }, printer, {
      ...tracked,
      ...attempt.watcher,
    })
  }

  function place(
    entry: HistoryEntry,
    options?: SendOptions,
    compose?: () => Order,
  ): Promise<HistoryEntry> {
    const attempt = createAttempt(entry, log)
    const stored = failureOf(() => storeAtTap(attempt))

    async function run(
      printer: () => ConnectedPrinter,
      tracked: TrackedJob,
    ): Promise<HistoryEntry> {
      const error =
        (await stored) ??
        (await failureOf(() => {
          const { options } = attempt.entry()
          const { date, dateAlone, time } = compose?.().options ?? options
          attempt.change({
            options: { ...options, date, dateAlone, time },
            printerName: queue.printerName(),
          })
          return send(attempt, printer(), tracked)
        }))
      return attempt.end(error, hasAfterJob())
    }

    return new Promise((resolve, reject) => {
      function cancel(): void {
        resolve(stored.then(() => attempt.end("cancelled", hasAfterJob())))
      }
      waiting.set(entry.id, { entry, cancel })
      showWaiting()
      queue
        .enqueue(async (printer) => {
          if (!waiting.delete(entry.id)) return
          const ended = tracker.track(entry, (tracked) => run(printer, tracked))
          showWaiting()
          resolve(await ended)
        }, options)
        .catch(reject)
    })
  }

  function sendAfterJob(
    entry: HistoryEntry,
    options?: SendOptions,
  ): Promise<HistoryEntry> {
    const note = (afterJob: Sale["afterJob"]): Promise<void> =>
      log.amend({ ...log.saleOf(entry), afterJob })
    return queue.enqueue(async (printer) => {
      const { afterJob } = ports.setup().attached
      const job = { slipCount: 0, slip: () => [], ending: [], afterJob }
      const beforeAfterJob = (): Promise<void> => note("unsure")
      const error = await tracker.track(null, (tracked) =>
        failureOf(async () => {
          if (log.saleOf(entry).afterJob === "done") return
          await sendSlips(job, printer(), { ...tracked, beforeAfterJob })
          await note("done")
        }),
      )
      return { ...log.latest(entry), error }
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
      await sendSlips({ ...job, afterJob: [] }, printer(), tracked)
    })
  }

  return {
    print(compose, unprinted) {
      const order = withNumber(compose(), unprinted?.options.number ?? null)
      const entry = entryFor(order, allPlaces(order), unprinted?.saleId)
      return place(entry, undefined, compose)
    },
    reprint: (entry, places, options) =>
      place(entryFor(entry, places, entry.saleId), options),
    printRest(entry, options) {
      const { left } = log.saleOf(entry)
      if (left.length === 0) return sendAfterJob(entry, options)
      return place(entryFor(entry, left, entry.saleId), options)
    },
    countAsWhole(entry, place) {
      const sale = atRest(
        withPrinted(log.saleOf(entry), [place]),
        hasAfterJob(),
      )
      const last = log.latest(log.state().attempts[sale.id] ?? entry)
      const isItsNext = last.places[last.copiesSent] === place
      void log.amend(
        sale,
        isItsNext ? withCount(last, last.copiesSent + 1, false) : undefined,
      )
    },
    cancelWaiting(id) {
      waiting.get(id)?.cancel()
      waiting.delete(id)
      showWaiting()
    },
    printTest: (compose, options) =>
      queue.enqueue((printer) => sendTest(compose, printer), options),
  }
}
