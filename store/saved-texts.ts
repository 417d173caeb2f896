import { randomUUID } from "expo-crypto"
import { create } from "zustand"

import { remove } from "@/services/storage/database"
import {
  putSavedText,
  type SavedText,
  savedTextsPage,
} from "@/services/storage/saved-texts"
import { createPagedList } from "@/store/paged-list"

export const useSavedSearch = create<string>(() => "")

export const savedTexts = createPagedList<SavedText>((after, limit) =>
  savedTextsPage(useSavedSearch.getState(), after, limit),
)

export function searchSavedTexts(text: string): Promise<void> {
  useSavedSearch.setState(text)
  return savedTexts.open()
}

/** Adds a new text unless `original` is given. It then heads the whole list. */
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
  await putSavedText({ id, title: title.trim(), body, createdAt, updatedAt })
  await searchSavedTexts("")
}

export async function restoreSavedText(text: SavedText): Promise<void> {
  await putSavedText(text)
  await savedTexts.refresh()
}

export async function deleteSavedText({ id }: SavedText): Promise<void> {
  await remove("savedTexts", id)
  await savedTexts.refresh()
}
