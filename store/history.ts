import { create } from "zustand"

import { checkClock, clockCheckSchema } from "@/lib/calendar/clock-check"
import { daysAgo, FREE_DAYS, KEPT_DAYS } from "@/lib/calendar/days"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { Sale } from "@/lib/sending/history/sale"
import { withValidFields } from "@/lib/valid-fields"
import {
  entriesPage,
  newestEntryTime,
  putEntry,
  removeEntriesBefore,
  type StoredEntry,
} from "@/services/storage/history"
import { readValue, writeValue } from "@/services/storage/values"
import { useEntitlement } from "@/store/entitlement"
import { sweepImages } from "@/store/image-sweep"
import { createPagedList } from "@/store/paged-list"

/** The free tier shows none of the entries that there are. */
export const useHasHiddenEntries = create<boolean>(() => false)

export const history = createPagedList<StoredEntry>(async (after, limit) => {
  const { isPaid } = useEntitlement.getState()
  const since = daysAgo(isPaid ? KEPT_DAYS : FREE_DAYS)
  const page = await entriesPage(since, after, limit)
  const looksEmpty = !isPaid && !after && page.length === 0
  useHasHiddenEntries.setState(looksEmpty && (await newestEntryTime()) !== null)
  return page
})

let isShown = false

/** While History is out of sight, a print does not pay for keeping it fresh. */
export async function setHistoryShown(shown: boolean): Promise<void> {
  isShown = shown
  if (shown) await history.open()
}

export async function saveEntry(
  entry: HistoryEntry,
  sale?: Sale,
): Promise<void> {
  await putEntry(entry, sale)
  if (isShown) await history.refresh()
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
