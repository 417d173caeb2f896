import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { execute, put, query, remove } from "@/services/storage/database"
import {
  readOptions,
  type StoredOptions,
} from "@/services/storage/slip-options"

export type StoredEntry = HistoryEntry & StoredOptions

type Row = Omit<HistoryEntry, "options" | "restTaken"> & {
  options: string
  restTaken: number
}

/** Old entries go in batches, so that other queries get their turn. */
const PURGE_BATCH = 500

export function putEntry(entry: HistoryEntry): Promise<void> {
  return put("history", { ...entry, options: JSON.stringify(entry.options) })
}

/** Newest first: those from `since` on that are older than `after`. */
export async function entriesPage(
  since: string,
  after: HistoryEntry | undefined,
  limit: number,
): Promise<StoredEntry[]> {
  const rows = await query<Row>(
    `SELECT * FROM history WHERE createdAt >= ? AND (createdAt, id) < (?, ?)
     ORDER BY createdAt DESC, id DESC LIMIT ?`,
    since,
    after?.createdAt ?? "~",
    after?.id ?? "",
    limit,
  )
  return rows.map((row) => ({
    ...row,
    ...readOptions(row.options),
    restTaken: row.restTaken === 1,
  }))
}

/** Resolves with what puts the entry back as it was stored. */
export async function removeEntry(id: string): Promise<() => Promise<void>> {
  const [row] = await query<Row>("SELECT * FROM history WHERE id = ?", id)
  await remove("history", id)
  return async () => row && put("history", row)
}

export async function newestEntryTime(): Promise<string | null> {
  const [{ time }] = await query<{ time: string | null }>(
    "SELECT max(createdAt) AS time FROM history",
  )
  return time
}

export async function removeAllEntries(): Promise<void> {
  await execute("DELETE FROM history")
}

export async function removeEntriesBefore(time: string): Promise<void> {
  const sql = `DELETE FROM history WHERE id IN
    (SELECT id FROM history WHERE createdAt < ? LIMIT ${PURGE_BATCH})`
  while ((await execute(sql, time)) === PURGE_BATCH);
}
