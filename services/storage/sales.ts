import * as v from "valibot"

import { isFinished, type Sale } from "@/lib/sending/history/sale"
import type { Changes } from "@/lib/sending/history/sale-log"
import {
  execute,
  executeTogether,
  query,
  type Statement,
} from "@/services/storage/database"

const recordSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({
    left: v.array(v.number()),
    doubts: v.array(
      v.object({ place: v.number(), state: v.picklist(["spoiled", "unsure"]) }),
    ),
    afterJob: v.picklist(["due", "unsure", "done"]),
    isUnderWay: v.boolean(),
    isSetAside: v.boolean(),
  }),
)

/** A sale has a row while it is unfinished and has an entry. */
export function saleStatement(sale: Sale): Statement {
  const { id, ...record } = sale
  if (isFinished(sale)) return ["DELETE FROM sales WHERE id = ?", id]
  return [
    `INSERT OR REPLACE INTO sales SELECT saleId, ? FROM history
     WHERE saleId = ? LIMIT 1`,
    JSON.stringify(record),
    id,
  ]
}

/** Leaves out a damaged record, whose entries can still be reprinted. */
export async function unfinishedSales(): Promise<Sale[]> {
  const rows = await query<{ id: string; record: string }>(
    "SELECT * FROM sales",
  )
  return rows.flatMap(({ id, record }) => {
    const { success, output } = v.safeParse(recordSchema, record)
    return success ? { id, ...output } : []
  })
}

export function putChanges({ outcomes, sales }: Changes): Promise<void> {
  const updates = Object.entries(outcomes).map(
    ([id, { status, error, copiesSent, isConfirmed }]): Statement => [
      `UPDATE history SET status = ?, error = ?, copiesSent = ?, isConfirmed = ?
       WHERE id = ?`,
      status,
      error,
      copiesSent,
      isConfirmed,
      id,
    ],
  )
  return executeTogether([
    ...updates,
    ...Object.values(sales).map(saleStatement),
  ])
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
