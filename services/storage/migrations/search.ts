import type { SQLiteDatabase } from "expo-sqlite"

import { foldForSearch } from "@/lib/search"

type Row = { id: string; text: string }

/** Format 1 kept accents in the text that is searched. */
export async function refoldSavedTexts(
  database: SQLiteDatabase,
): Promise<void> {
  // Text that is all ASCII folds as it did.
  const rows = await database.getAllAsync<Row>(
    `SELECT id, title || char(10) || body AS text FROM savedTexts
     WHERE length(text) < length(CAST(text AS BLOB))`,
  )
  for (const { id, text } of rows) {
    await database.runAsync("UPDATE savedTexts SET folded = ? WHERE id = ?", [
      foldForSearch(text),
      id,
    ])
  }
}
