import { checkClock, clockCheckSchema } from "@/lib/calendar/clock-check"
import { daysAgo, FREE_DAYS, KEPT_DAYS } from "@/lib/calendar/days"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { imagesOf } from "@/lib/slip/slip"
import { withValidFields } from "@/lib/valid-fields"
import {
  entriesPage,
  newestEntryTime,
  putEntry,
  removeAllEntries,
  removeEntriesBefore,
  removeEntry,
  type StoredEntry,
} from "@/services/storage/history"
import { readValue, writeValue } from "@/services/storage/values"
import { useEntitlement } from "@/store/entitlement"
import { holdImage, sweepImages } from "@/store/image-sweep"
import { createPagedList } from "@/store/paged-list"

export const history = createPagedList<StoredEntry>((after, limit) => {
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

type Deletion = {
  undo(): Promise<void>
  /** The entry's image files are kept until this is called. */
  release(): void
}

export async function deleteEntry(entry: HistoryEntry): Promise<Deletion> {
  const releases = imagesOf(entry).map(holdImage)
  const release = (): void => releases.forEach((each) => each())
  try {
    const putBack = await removeEntry(entry.id)
    await history.refresh()
    return { undo: () => putBack().then(history.refresh), release }
  } catch (error) {
    release()
    throw error
  }
}

export async function clearHistory(): Promise<void> {
  await removeAllEntries()
  await history.refresh()
  await sweepImages()
}

/** At launch. Deletes no entry while the phone's clock may be wrong. */
export async function purgeHistory(): Promise<void> {
  const now = Date.now()
  // With no record of the last launch, the last print stands in for it.
  const lastPrint = Date.parse((await newestEntryTime()) ?? "")
  const last = withValidFields(
    clockCheckSchema,
    await readValue("clockCheck"),
    {
      believedAt: lastPrint || now,
      jumpedAt: null,
    },
  )
  const check = checkClock(last, now)
  if (check.jumpedAt === null) await removeEntriesBefore(daysAgo(KEPT_DAYS))
  await sweepImages()
  await writeValue("clockCheck", check)
}
