import { daysAgo, FREE_DAYS, KEPT_DAYS } from "@/lib/days"
import type { HistoryEntry } from "@/lib/sending/history-entry"
import { remove } from "@/services/storage/database"
import {
  entriesPage,
  putEntry,
  removeAllEntries,
  removeEntriesBefore,
} from "@/services/storage/history"
import { useEntitlement } from "@/store/entitlement"
import { sweepImages } from "@/store/image-sweep"
import { createPagedList } from "@/store/paged-list"

export const history = createPagedList<HistoryEntry>((after, limit) => {
  const days = useEntitlement.getState().isPaid ? KEPT_DAYS : FREE_DAYS
  return entriesPage(daysAgo(days), after, limit)
})

let isShown = false

/** While History is out of sight, a print does not pay for keeping it fresh. */
export async function setHistoryShown(shown: boolean): Promise<void> {
  isShown = shown
  if (shown) await history.open()
}

export async function saveEntry(entry: HistoryEntry): Promise<void> {
  await putEntry(entry)
  if (isShown) await history.refresh()
}

export async function deleteEntry({
  id,
  imagePath,
}: HistoryEntry): Promise<void> {
  await remove("history", id)
  await history.refresh()
  if (imagePath) await sweepImages()
}

export async function clearHistory(): Promise<void> {
  await removeAllEntries()
  await history.refresh()
  await sweepImages()
}

export async function purgeHistory(): Promise<void> {
  await removeEntriesBefore(daysAgo(KEPT_DAYS))
  await sweepImages()
}
