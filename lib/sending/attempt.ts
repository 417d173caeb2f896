import { codeOf, type FailureCode } from "@/lib/failure"
import {
  type HistoryEntry,
  withCount,
} from "@/lib/sending/history/history-entry"
import {
  atRest,
  type Sale,
  withDoubt,
  withLeft,
  withPrinted,
} from "@/lib/sending/history/sale"
import type { SaleLog } from "@/lib/sending/history/sale-log"
import type { JobWatcher } from "@/lib/sending/send-slips"

/** Writes what the sender reports to an entry and to its sale. */
export type Attempt = {
  watcher: JobWatcher
  entry(): HistoryEntry
  /** For what is settled after the tap. It is stored with the next write. */
  change(fields: Partial<HistoryEntry>): void
  /** Resolves with the entry as it ended. */
  end(error: FailureCode | null, hasAfterJob: boolean): Promise<HistoryEntry>
}

/** Null if `work` succeeds. */
export async function failureOf(
  work: () => Promise<void>,
): Promise<FailureCode | null> {
  try {
    await work()
    return null
  } catch (error) {
    return codeOf(error)
  }
}

export function createAttempt(entry: HistoryEntry, log: SaleLog): Attempt {
  const sale = (): Sale => ({ ...log.saleOf(entry), isUnderWay: true })
  let hasSentAfterJob = false

  const watcher: JobWatcher = {
    // The doubt is stored first, so that a killed app leaves a true record.
    beforeSlip(index) {
      const doubt = { place: entry.places[index], state: "unsure" } as const
      return index === 0
        ? log.save(entry, withDoubt(withLeft(sale(), entry.places), doubt))
        : log.amend(withDoubt(sale(), doubt))
    },
    onPrinted(count, isConfirmed) {
      const places = entry.places.slice(entry.copiesSent, count)
      entry = withCount(entry, count, isConfirmed)
      void log.amend(withPrinted(sale(), places), entry)
    },
    onSpoiled(index) {
      const doubt = { place: entry.places[index], state: "spoiled" } as const
      void log.amend(withDoubt(sale(), doubt))
    },
    beforeAfterJob() {
      hasSentAfterJob = true
      return log.amend({ ...sale(), afterJob: "unsure" })
    },
  }

  return {
    watcher,
    entry: () => entry,
    change: (fields) => void (entry = { ...entry, ...fields }),
    async end(error, hasAfterJob) {
      const ended = atRest(sale(), hasAfterJob)
      if (hasSentAfterJob && !error) ended.afterJob = "done"
      entry = { ...entry, error }
      await log.save(entry, ended)
      return entry
    },
  }
}
