import { randomUUID } from "expo-crypto"

import { remove } from "@/services/storage/database"
import {
  putSavedText,
  type SavedText,
  savedTextsPage,
} from "@/services/storage/saved-texts"
import { createPagedList } from "@/store/paged-list"

let search = ""

export const savedTexts = createPagedList<SavedText>((after, limit) =>
  savedTextsPage(search, after, limit),
)

export function searchSavedTexts(text: string): Promise<void> {
  search = text
  return savedTexts.open()
}

/** Adds a new text unless `original` is given. */
export async function saveText(
  title: string,
  body: string,
  original?: SavedText,
): Promise<void> {
  const updatedAt = new Date().toISOString()
  const { id, createdAt } = original ?? {
    id: randomUUID(),
    createdAt: updatedAt,
  }
  await keepSavedText({ id, title: title.trim(), body, createdAt, updatedAt })
}

export async function keepSavedText(text: SavedText): Promise<void> {
  await putSavedText(text)
  await savedTexts.refresh()
}

export async function deleteSavedText({ id }: SavedText): Promise<void> {
  await remove("savedTexts", id)
  await savedTexts.refresh()
}
