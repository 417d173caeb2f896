import type { SQLiteDatabase } from "expo-sqlite"

import { searchColumns } from "@/lib/search"

type Row = { id: string; title: string; body: string }

/** Format 2 had no joined words, and kept each script's digits and both kana. */
export async function addJoinedWords(database: SQLiteDatabase): Promise<void> {
  await database.execAsync(
    "ALTER TABLE savedTexts ADD COLUMN joinedWords TEXT NOT NULL DEFAULT ''",
  )
  const rows = await database.getAllAsync<Row>(
    "SELECT id, title, body FROM savedTexts",
  )
  for (const { id, title, body } of rows) {
    const { folded, joinedWords } = searchColumns(title, body)
    await database.runAsync(
      "UPDATE savedTexts SET folded = ?, joinedWords = ? WHERE id = ?",
      [folded, joinedWords, id],
    )
  }
}
