import { foldCase } from "@/lib/text"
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
    folded: foldCase(`${text.title}\n${text.body}`),
  })
}

/** Those that contain `search`, last changed first, from behind `after` on. */
export function savedTextsPage(
  search: string,
  after: SavedText | undefined,
  limit: number,
): Promise<SavedText[]> {
  return query<SavedText>(
    `SELECT id, title, body, createdAt, updatedAt FROM savedTexts
     WHERE (updatedAt, id) < (?, ?) AND instr(folded, ?) > 0
     ORDER BY updatedAt DESC, id DESC LIMIT ?`,
    ...[
      after?.updatedAt ?? "~",
      after?.id ?? "",
      foldCase(search.trim()),
      limit,
    ],
  )
}
