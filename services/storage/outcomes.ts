import type { Outcome } from "@/lib/sending/history/history-entry"
import { execute } from "@/services/storage/database"

/** Does nothing if the entry is gone. What was handed on or sent stays so. */
export async function putOutcome(id: string, outcome: Outcome): Promise<void> {
  const { status, error, copiesSent, nextCopy, restTaken, afterJob } = outcome
  await execute(
    `UPDATE history SET status = ?, error = ?, copiesSent = ?, nextCopy = ?,
       restTaken = restTaken OR ?, afterJob = IIF(afterJob = 'due', ?, afterJob)
     WHERE id = ?`,
    status,
    error,
    copiesSent,
    nextCopy,
    restTaken,
    afterJob,
    id,
  )
}

export async function putAfterJobDone(saleId: string): Promise<void> {
  await execute(
    "UPDATE history SET afterJob = 'done' WHERE saleId = ? AND afterJob = 'due'",
    saleId,
  )
}

export async function putSaleNumber(
  saleId: string,
  number: number,
): Promise<void> {
  await execute(
    `UPDATE history SET options = json_set(options, '$.number', CAST(? AS INTEGER))
     WHERE saleId = ? AND json_valid(options)`,
    number,
    saleId,
  )
}
