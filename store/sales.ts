import { useMemo } from "react"
import { create } from "zustand"

import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { finishedSale, type Sale } from "@/lib/sending/history/sale"
import {
  type Changes,
  createSaleLog,
  EMPTY_LOG,
  NO_CHANGES,
  type SaleLog,
  type SaleLogState,
} from "@/lib/sending/history/sale-log"
import { imagesOf } from "@/lib/slip/slip"
import {
  removeAllEntries,
  removeEntry,
  unfinishedAttempts,
} from "@/services/storage/history"
import { putChanges, unfinishedSales } from "@/services/storage/sales"
import { readValue, writeValue } from "@/services/storage/values"
import { record, useActivity } from "@/store/activity"
import { history, saveEntry } from "@/store/history"
import { holdImage, sweepImages } from "@/store/image-sweep"

export const useSales = create<SaleLogState>(() => EMPTY_LOG)

export const saleLog: SaleLog = createSaleLog({
  record,
  saveEntry,
  saveChanges: putChanges,
  saveUnsaved: (changes) => writeValue("unsavedSales", changes),
  onChange: (state) => useSales.setState(state),
})

export async function restoreSales(): Promise<void> {
  const [sales, attempts, unsaved] = await Promise.all([
    unfinishedSales(),
    unfinishedAttempts(),
    readValue("unsavedSales"),
  ])
  await saleLog.restore(sales, attempts, {
    ...NO_CHANGES,
    ...(unsaved as Changes),
  })
}

/** For when storage has been emptied. */
export async function forgetSales(): Promise<void> {
  await saleLog.restore([], [], NO_CHANGES)
  await writeValue("unsavedSales", NO_CHANGES)
}

/** After entries were deleted or put back. */
async function showStoredEntries(): Promise<void> {
  await history.refresh()
  saleLog.setAttempts(await unfinishedAttempts())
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
    await showStoredEntries()
    const undo = (): Promise<void> =>
      putBack(saleLog.saleOf(entry)).then(showStoredEntries)
    return { undo, release }
  } catch (error) {
    release()
    throw error
  }
}

export async function clearHistory(): Promise<void> {
  await removeAllEntries()
  await showStoredEntries()
  await sweepImages()
}

export type Stage = "waiting" | "printing" | null

type LiveEntry<Entry> = { entry: Entry; sale: Sale; stage: Stage }

/** A stored entry and its sale, as they are now. */
export function useLiveEntry<Entry extends HistoryEntry>(
  stored: Entry,
): LiveEntry<Entry> {
  const { id, saleId } = stored
  const outcome = useSales(({ outcomes }) => outcomes[id])
  const sale = useSales(({ sales }) => sales[saleId]) ?? finishedSale(saleId)
  const stage = useActivity(({ progress, waiting }) => {
    if (progress?.entry?.id === id) return "printing"
    return waiting.some((entry) => entry.id === id) ? "waiting" : null
  })
  const entry = useMemo(() => ({ ...stored, ...outcome }), [stored, outcome])
  return { entry, sale, stage }
}
