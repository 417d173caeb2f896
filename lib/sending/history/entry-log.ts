import {
  type HistoryEntry,
  type Outcome,
  outcomeOf,
} from "@/lib/sending/history/history-entry"
import type { Recorder } from "@/lib/sending/storage-wait"

/** By the entry's id. */
export type Outcomes = Record<string, Outcome>

export type EntryLogPorts = {
  /** Writes must land in the order of the calls. */
  saveEntry(entry: HistoryEntry): Promise<void>
  /** Does nothing if the entry is gone. */
  saveOutcome(id: string, outcome: Outcome): Promise<void>
  saveAfterJobDone(saleId: string): Promise<void>
  /** Keeps what History would not take somewhere else, for the next launch. */
  saveUnsaved(outcomes: Outcomes): Promise<void>
  record: Recorder
  onChange(outcomes: Outcomes): void
}

/**
 * Writes entries, and knows where a stored or displayed one is out of date. An
 * old count would offer copies that have since been printed.
 */
export type EntryLog = {
  latest(entry: HistoryEntry): HistoryEntry
  /** None of these reject: printing goes on whatever becomes of storage. */
  save(entry: HistoryEntry): Promise<void>
  amend(entry: HistoryEntry, change: Partial<Outcome>): Promise<void>
  noteAfterJobDone(saleId: string): void
  /** Tries again what has failed, with what an earlier run left unsaved. */
  retry(earlier?: Outcomes): Promise<void>
}

export function createEntryLog(ports: EntryLogPorts): EntryLog {
  let outcomes: Outcomes = {}
  const unsaved = new Set<string>()
  const salesDone = new Set<string>()

  function latest(entry: HistoryEntry): HistoryEntry {
    const known = { ...entry, ...outcomes[entry.id] }
    return salesDone.has(entry.saleId) ? { ...known, afterJob: "done" } : known
  }

  function publish(next: Outcomes): void {
    ports.onChange((outcomes = next))
  }

  function keepUnsaved(): Promise<void> {
    const kept = Object.fromEntries(
      [...unsaved].map((id) => [id, outcomes[id]]),
    )
    return ports.saveUnsaved(kept).catch(() => {})
  }

  async function track(id: string, write: Promise<void>): Promise<void> {
    const outcome = outcomes[id]
    const isSaved = await ports.record(write)
    const wasUnsaved = unsaved.has(id)
    if (!isSaved && outcomes[id]) unsaved.add(id)
    if (isSaved && outcomes[id] === outcome) unsaved.delete(id)
    if (wasUnsaved || unsaved.has(id)) void keepUnsaved()
  }

  function saveOutcome(id: string): Promise<void> {
    return track(id, ports.saveOutcome(id, outcomes[id]))
  }

  function amend(entry: HistoryEntry, change: Partial<Outcome>): Promise<void> {
    publish({
      ...outcomes,
      [entry.id]: { ...outcomeOf(latest(entry)), ...change },
    })
    return saveOutcome(entry.id)
  }

  return {
    latest,
    amend,
    async save(entry) {
      publish({ ...outcomes, [entry.id]: outcomeOf(entry) })
      await track(entry.id, ports.saveEntry(entry))
      // Once it is stored as sent, an entry never changes again.
      if (entry.status === "sent" && !unsaved.has(entry.id)) {
        const { [entry.id]: _stored, ...others } = outcomes
        publish(others)
      }
    },
    noteAfterJobDone(saleId) {
      salesDone.add(saleId)
      void ports.record(ports.saveAfterJobDone(saleId))
    },
    async retry(earlier = {}) {
      for (const id of Object.keys(earlier)) unsaved.add(id)
      publish({ ...earlier, ...outcomes })
      await Promise.all([...unsaved].map(saveOutcome))
    },
  }
}
