import { searchColumns, searchWords } from "@/lib/search"
import { put, query } from "@/services/storage/database"

export type SavedText = {
  id: string
  title: string
  body: string
  createdAt: string
  updatedAt: string
}

export function putSavedText(text: SavedText): Promise<void> {
  return put("savedTexts", {
    ...text,
    ...searchColumns(text.title, text.body),
  })
}

/** Those that have every word of `search`, last changed first, from behind `after` on. */
export function savedTextsPage(
  search: string,
  after: SavedText | undefined,
  limit: number,
): Promise<SavedText[]> {
  return query<SavedText>(
    `SELECT id, title, body, createdAt, updatedAt FROM savedTexts
     WHERE (updatedAt, id) < (?, ?)
       AND NOT EXISTS (SELECT 1 FROM json_each(?)
         WHERE instr(folded, value) = 0 AND instr(joinedWords, ' ' || value) = 0)
     ORDER BY updatedAt DESC, id DESC LIMIT ?`,
    ...[
      after?.updatedAt ?? "~",
      after?.id ?? "",
      JSON.stringify(searchWords(search)),
      limit,
    ],
  )
}

export async function savedTitles(): Promise<string[]> {
  const rows = await query<{ title: string }>("SELECT title FROM savedTexts")
  return rows.map((row) => row.title)
}
