import type { SQLiteDatabase } from "expo-sqlite"

import { readValue } from "@/services/storage/values"

// Format 2 kept a count in each entry, and the rest of a job was a smaller job
// that began at `firstCopy`. Now an entry lists its places in one whole sale.

const PLACES = `
  ALTER TABLE history ADD COLUMN places TEXT NOT NULL DEFAULT '[0]';
  ALTER TABLE history ADD COLUMN isConfirmed INTEGER;
  CREATE TABLE sales (id TEXT PRIMARY KEY, record TEXT NOT NULL);
  CREATE INDEX historyBySale ON history (saleId);

  WITH RECURSIVE counts(n) AS (SELECT 0 UNION SELECT n + 1 FROM counts WHERE n < 9)
  UPDATE history SET
    places = (SELECT json_group_array(skipped + n) FROM counts WHERE n < copies),
    copies = skipped + copies
  FROM (
    SELECT id AS entryId,
      ifnull(iif(json_valid(options), options ->> 'firstCopy', NULL), 1) - 1 AS skipped
    FROM history
  ) WHERE id = entryId;

  UPDATE history SET options = json_insert(json_remove(options, '$.firstCopy'),
    '$.obeysCutLines', json('false'), '$.dateAlone', options ->> 'date',
    '$.copyNames', NULL, '$.amountInPaymentCode', json('false'))
  WHERE json_valid(options);`

const DROP_FLAGS = `
  DROP TRIGGER takeRest;
  DROP INDEX historyDueBySale;
  ALTER TABLE history DROP COLUMN restTaken;
  ALTER TABLE history DROP COLUMN restOfId;
  ALTER TABLE history DROP COLUMN nextCopy;
  ALTER TABLE history DROP COLUMN afterJob;

  CREATE TRIGGER dropSale AFTER DELETE ON history
  WHEN NOT EXISTS (SELECT 1 FROM history WHERE saleId = OLD.saleId)
  BEGIN
    DELETE FROM sales WHERE id = OLD.saleId;
  END;`

type Flags = {
  status: string
  error: string | null
  copiesSent: number
  nextCopy: string | null
  restTaken: number | boolean
  afterJob: string
}

type Attempt = Flags & {
  saleId: string
  restOfId: string | null
  places: string
}

/** Format 2 kept here the counts that the database would not take. */
async function applyUnsaved(database: SQLiteDatabase): Promise<void> {
  const unsaved = ((await readValue("unsavedOutcomes")) ?? {}) as Record<
    string,
    Flags
  >
  for (const [id, flags] of Object.entries(unsaved)) {
    const { status, error, copiesSent, nextCopy, restTaken, afterJob } = flags
    await database.runAsync(
      `UPDATE history SET status = ?, error = ?, copiesSent = ?, nextCopy = ?,
         restTaken = restTaken OR ?, afterJob = iif(afterJob = 'due', ?, afterJob)
       WHERE id = ?`,
      [status, error, copiesSent, nextCopy, restTaken, afterJob, id],
    )
  }
}

/** Goes through a sale's attempts from the first. Null if it is finished. */
function recordOf(attempts: Attempt[]): object | null {
  /** The slips that are left, each with its doubt. */
  const left = new Map<number, string | null>()
  attempts.forEach(
    ({ places, copiesSent, nextCopy, restTaken, restOfId }, index) => {
      const hasStarted = copiesSent > 0 || nextCopy !== null
      // A reprint that never started changed nothing.
      if (index > 0 && !hasStarted && !restOfId) return
      for (const [at, place] of (JSON.parse(places) as number[]).entries()) {
        if (at < copiesSent || restTaken) left.delete(place)
        else left.set(place, at === copiesSent ? nextCopy : null)
      }
    },
  )
  const isDue = attempts.every(({ afterJob }) => afterJob === "due")
  if (left.size === 0 && !isDue) return null
  const places = [...left.keys()].sort((a, b) => a - b)
  return {
    left: places,
    doubts: places
      .map((place) => ({ place, state: left.get(place) }))
      .filter(({ state }) => state),
    afterJob: isDue ? "due" : "done",
    isUnderWay: false,
    isSetAside: false,
  }
}

export async function SALES(database: SQLiteDatabase): Promise<void> {
  await applyUnsaved(database)
  await database.execAsync(PLACES)
  const attempts = await database.getAllAsync<Attempt>(
    `SELECT saleId, restOfId, places, copiesSent, nextCopy, restTaken, afterJob
     FROM history WHERE saleId IN (SELECT saleId FROM history WHERE status = 'failed')
     ORDER BY createdAt`,
  )
  const bySale = new Map<string, Attempt[]>()
  for (const attempt of attempts)
    bySale.set(attempt.saleId, [...(bySale.get(attempt.saleId) ?? []), attempt])
  for (const [id, ofSale] of bySale) {
    const record = recordOf(ofSale)
    if (record)
      await database.runAsync("INSERT INTO sales VALUES (?, ?)", [
        id,
        JSON.stringify(record),
      ])
  }
  await database.execAsync(DROP_FLAGS)
}
