import type { CustomCommand } from "@/lib/commands/custom-command"
import { query } from "@/services/storage/database"

type Row = Omit<CustomCommand, "pinned"> & { pinned: number }

export async function allCommands(): Promise<CustomCommand[]> {
  const rows = await query<Row>("SELECT * FROM commands ORDER BY createdAt, id")
  return rows.map((row) => ({ ...row, pinned: row.pinned === 1 }))
}
