import {
  type HistoryEntry,
  type Outcome,
  outcomeOf,
} from "@/lib/sending/history/history-entry"
import { finishedSale, isFinished, type Sale } from "@/lib/sending/history/sale"
import type { Recorder } from "@/lib/sending/storage-wait"

/** By id. */
export type Changes = {
  outcomes: Record<string, Outcome>
  sales: Record<string, Sale>
}

export type SaleLogState = {
  /** Those that can be newer than an entry that was read from storage. */
  outcomes: Changes["outcomes"]
  /** Those that are not finished. */
  sales: Changes["sales"]
  /** The last attempt at each of these, by the sale's id. */
  attempts: Record<string, HistoryEntry>
}

export type SaleLogPorts = {
  /** Each of these is one write, and they land in the order of the calls. */
  saveEntry(entry: HistoryEntry, sale: Sale): Promise<void>
  /** Brings back nothing that the user has deleted. */
  saveChanges(changes: Changes): Promise<void>
  /** Keeps what History would not take somewhere else, for the next launch. */
  saveUnsaved(changes: Changes): Promise<void>
  record: Recorder
  onChange(state: SaleLogState): void
}

/**
 * The sales and outcomes as they are now, ahead of storage. No write rejects:
 * printing goes on whatever becomes of storage.
 */
export type SaleLog = {
  state(): SaleLogState
  saleOf(entry: HistoryEntry): Sale
  latest(entry: HistoryEntry): HistoryEntry
  /** Stores the whole entry, with its sale. */
  save(entry: HistoryEntry, sale: Sale): Promise<void>
  /** Stores the sale, and the outcome of an attempt that is stored already. */
  amend(sale: Sale, entry?: HistoryEntry): Promise<void>
  /** Starts from what storage holds, and from what it would not take before. */
  restore(
    sales: Sale[],
    attempts: HistoryEntry[],
    unsaved: Changes,
  ): Promise<void>
  /** A sale with no stored entry is no longer offered. The last of each counts. */
  setAttempts(stored: HistoryEntry[]): void
  /** Tries again what storage would not take. */
  retry(): Promise<void>
}

export const NO_CHANGES: Changes = { outcomes: {}, sales: {} }
export const EMPTY_LOG: SaleLogState = { ...NO_CHANGES, attempts: {} }

function filter<T>(
  items: Record<string, T>,
  keeps: (item: T, id: string) => boolean,
): Record<string, T> {
  const kept = Object.entries(items).filter(([id, item]) => keeps(item, id))
  return Object.fromEntries(kept)
}

function merge(older: Changes, newer: Changes): Changes {
  return {
    outcomes: { ...older.outcomes, ...newer.outcomes },
    sales: { ...older.sales, ...newer.sales },
  }
}

function isEmpty({ outcomes, sales }: Changes): boolean {
  return Object.keys({ ...outcomes, ...sales }).length === 0
}

function bySale(entries: HistoryEntry[]): Record<string, HistoryEntry> {
  return Object.fromEntries(entries.map((entry) => [entry.saleId, entry]))
}

function changesOf(sale: Sale, entry?: HistoryEntry): Changes {
  return {
    outcomes: entry ? { [entry.id]: outcomeOf(entry) } : {},
    sales: { [sale.id]: sale },
  }
}

export function createSaleLog(ports: SaleLogPorts): SaleLog {
  let state = EMPTY_LOG
  let unsaved = NO_CHANGES
  let isKeptElsewhere = false

  function publish(changes: Changes, attempts = state.attempts): void {
    const merged = merge(state, changes)
    const sales = filter(merged.sales, (sale) => !isFinished(sale))
    attempts = filter(attempts, (_, id) => id in sales)
    ports.onChange((state = { outcomes: merged.outcomes, sales, attempts }))
    unsaved = merge(unsaved, changes)
  }

  async function track(written: Changes, write: Promise<void>): Promise<void> {
    const isSaved = await ports.record(write)
    if (isSaved) {
      unsaved = {
        outcomes: filter(
          unsaved.outcomes,
          (it, id) => it !== written.outcomes[id],
        ),
        sales: filter(unsaved.sales, (it, id) => it !== written.sales[id]),
      }
    }
    if (isSaved && !isKeptElsewhere) return
    isKeptElsewhere = !isEmpty(unsaved)
    await ports.record(ports.saveUnsaved(unsaved))
  }

  async function retry(): Promise<void> {
    if (!isEmpty(unsaved)) await track(unsaved, ports.saveChanges(unsaved))
  }

  return {
    retry,
    state: () => state,
    saleOf: ({ saleId }) => state.sales[saleId] ?? finishedSale(saleId),
    latest: (entry) => ({ ...entry, ...state.outcomes[entry.id] }),
    async save(entry, sale) {
      const changes = changesOf(sale, entry)
      publish(changes, { ...state.attempts, [sale.id]: entry })
      await track(changes, ports.saveEntry(entry, sale))
      // Once it is stored as sent, an entry never changes again.
      if (entry.status === "sent" && !(entry.id in unsaved.outcomes)) {
        const outcomes = filter(state.outcomes, (_, id) => id !== entry.id)
        ports.onChange((state = { ...state, outcomes }))
      }
    },
    amend(sale, entry) {
      publish(changesOf(sale, entry))
      return retry()
    },
    setAttempts: (stored) => publish(NO_CHANGES, bySale(stored)),
    restore(sales, attempts, earlier) {
      state = {
        ...EMPTY_LOG,
        sales: Object.fromEntries(sales.map((sale) => [sale.id, sale])),
      }
      unsaved = NO_CHANGES
      isKeptElsewhere = !isEmpty(earlier)
      publish(earlier, bySale(attempts))
      return retry()
    },
  }
}
