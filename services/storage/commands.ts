import type { CustomCommand } from "@/lib/commands/custom-command"
import { execute, query } from "@/services/storage/database"

type Row = Omit<CustomCommand, "pinned"> & { pinned: number }

export async function allCommands(): Promise<CustomCommand[]> {
  const rows = await query<Row>(
    "SELECT * FROM commands ORDER BY position, createdAt, id",
  )
  return rows.map((row) => ({ ...row, pinned: row.pinned === 1 }))
}

/** One statement, so that a failure leaves the old order whole. */
export async function putCommandOrder(ids: string[]): Promise<void> {
  const cases = ids.map((_, position) => `WHEN ? THEN ${position}`).join(" ")
  await execute(
    `UPDATE commands SET position = CASE id ${cases} ELSE position END`,
    ...ids,
  )
}
