import * as v from "valibot"

import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { finishedSale, type Sale } from "@/lib/sending/history/sale"
import { allPlaces } from "@/lib/slip/slips"
import {
  execute,
  executeTogether,
  putStatement,
  query,
  remove,
} from "@/services/storage/database"
import { saleStatement } from "@/services/storage/sales"
import {
  readOptions,
  type StoredOptions,
} from "@/services/storage/slip-options"

export type StoredEntry = HistoryEntry & StoredOptions

type Row = Omit<HistoryEntry, "options" | "places" | "isConfirmed"> & {
  options: string
  places: string
  isConfirmed: number | null
}

const placesSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.array(v.number()),
  v.nonEmpty(),
)

/** Old entries go in batches, so that other queries get their turn. */
const PURGE_BATCH = 500

function entryOf(row: Row): StoredEntry {
  const isConfirmed = row.isConfirmed === null ? null : row.isConfirmed === 1
  const entry = { ...row, ...readOptions(row.options), isConfirmed }
  const places = v.safeParse(placesSchema, row.places)
  return places.success
    ? { ...entry, places: places.output }
    : { ...entry, places: allPlaces(entry), isDamaged: true }
}

export function putEntry(
  entry: HistoryEntry,
  sale: Sale = finishedSale(entry.saleId),
): Promise<void> {
  const options = JSON.stringify(entry.options)
  const places = JSON.stringify(entry.places)
  return executeTogether([
    putStatement("history", { ...entry, options, places }),
    saleStatement(sale),
  ])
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
  return rows.map(entryOf)
}

/** The entries of unfinished sales that can be printed again, oldest first. */
export async function unfinishedAttempts(): Promise<StoredEntry[]> {
  const rows = await query<Row>(
    `SELECT * FROM history WHERE saleId IN (SELECT id FROM sales)
     ORDER BY createdAt`,
  )
  return rows.map(entryOf).filter((entry) => !entry.isDamaged)
}

/** The entries whose first number is within `span` of the highest. */
export async function entriesWithHighNumbers(
  span: number,
): Promise<StoredEntry[]> {
  const rows = await query<Row>(
    `WITH numbers AS (
       SELECT id, options ->> 'number' AS number FROM history
       WHERE iif(json_valid(options), json_type(options, '$.number'), NULL) = 'integer'
     )
     SELECT history.* FROM history JOIN numbers USING (id)
     WHERE number >= (SELECT max(number) FROM numbers) - ?`,
    span,
  )
  return rows.map(entryOf)
}

/** Resolves with what puts the entry back as it was stored, with its sale. */
export async function removeEntry(
  id: string,
): Promise<(sale: Sale) => Promise<void>> {
  const [row] = await query<Row>("SELECT * FROM history WHERE id = ?", id)
  await remove("history", id)
  return async (sale) =>
    row && executeTogether([putStatement("history", row), saleStatement(sale)])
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
