import type { SQLiteDatabase } from "expo-sqlite"

import { COMMANDS } from "@/services/storage/migrations/commands"
import { CREATE_TABLES } from "@/services/storage/migrations/create-tables"
import { addJoinedWords } from "@/services/storage/migrations/joined-words"
import { PRINTERS } from "@/services/storage/migrations/printers"
import { SALES } from "@/services/storage/migrations/sales"
import { refoldSavedTexts } from "@/services/storage/migrations/search"
import { SENDING } from "@/services/storage/migrations/sending"
import { SLIP_OPTIONS } from "@/services/storage/migrations/slip-options"

/** SQL, or a function for what SQL cannot do. */
export type Migration = string | ((database: SQLiteDatabase) => Promise<void>)

/** `user_version` counts how many have run. Add to the end; never change one. */
export const MIGRATIONS: Migration[] = [
  CREATE_TABLES,
  SLIP_OPTIONS,
  SENDING,
  refoldSavedTexts,
  PRINTERS,
  SALES,
  COMMANDS,
  addJoinedWords,
]

/** Runs all that are due in one transaction, so a failure changes nothing. */
export async function migrate(
  database: SQLiteDatabase,
  migrations: Migration[],
): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>(
    "PRAGMA user_version",
  )
  const due = migrations.slice(row?.user_version ?? 0)
  if (due.length === 0) return
  await database.withTransactionAsync(async () => {
    for (const migration of due) {
      if (typeof migration === "string") await database.execAsync(migration)
      else await migration(database)
    }
    await database.execAsync(`PRAGMA user_version = ${migrations.length}`)
  })
}
