import { useMemo } from "react"
import { create } from "zustand"

import {
  createEntryLog,
  type EntryLog,
  type Outcomes,
} from "@/lib/sending/history/entry-log"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { putAfterJobDone, putOutcome } from "@/services/storage/outcomes"
import { readValue, writeValue } from "@/services/storage/values"
import { record, useActivity } from "@/store/activity"
import { saveEntry } from "@/store/history"

const useOutcomes = create<Outcomes>(() => ({}))

export const entryLog: EntryLog = createEntryLog({
  record,
  saveEntry,
  saveOutcome: putOutcome,
  saveAfterJobDone: putAfterJobDone,
  saveUnsaved: (outcomes) => writeValue("unsavedOutcomes", outcomes),
  onChange: (outcomes) => useOutcomes.setState(outcomes, true),
})

/** Brings History up to date with the counts that it would not take before. */
export async function restoreOutcomes(): Promise<void> {
  const unsaved = await readValue("unsavedOutcomes")
  await entryLog.retry((unsaved ?? {}) as Outcomes)
}

type LiveEntry<Entry> = { entry: Entry; stage: "waiting" | "printing" | null }

/** A stored entry as it is now. */
export function useLiveEntry<Entry extends HistoryEntry>(
  stored: Entry,
): LiveEntry<Entry> {
  const outcome = useOutcomes((outcomes) => outcomes[stored.id])
  const stage = useActivity(({ progress, waiting }) => {
    if (progress?.entry?.id === stored.id) return "printing"
    return waiting.includes(stored.id) ? "waiting" : null
  })
  const entry = useMemo(() => ({ ...stored, ...outcome }), [stored, outcome])
  return { entry, stage }
}
