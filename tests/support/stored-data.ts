import { deviceMoment } from "@/lib/calendar/dates"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { defaultSettings } from "@/lib/settings"
import { composeOrder } from "@/lib/slip/compose"
import { CACHE, DOCUMENTS } from "@/tests/support/fake-files"
import { phone, START } from "@/tests/support/phone"

export const HOUR_MS = 3_600_000
export const DAY_MS = 24 * HOUR_MS

export const IMAGES = `${DOCUMENTS}images/`

export const keptImages = (): string[] =>
  phone.files.under(IMAGES).map((uri) => uri.slice(IMAGES.length))

export const cachedFiles = (): string[] => phone.files.under(CACHE)

export function storeValue(key: string, value: object): void {
  phone.storage.values.set(key, JSON.stringify(value))
}

export function storedValue(key: string) {
  return JSON.parse(phone.storage.values.get(key) ?? "null")
}

/** A text that was printed `ageMs` before the test starts. */
export function pastEntry(
  content: string,
  ageMs: number,
  fields: Partial<HistoryEntry> = {},
): HistoryEntry {
  const date = new Date(START.getTime() - ageMs)
  return {
    ...composeOrder(
      { kind: "text", content, imagePath: null },
      defaultSettings(false),
      deviceMoment(date),
      "en",
    ),
    id: content,
    status: "sent",
    error: null,
    copiesSent: 1,
    saleId: content,
    places: [0],
    isConfirmed: null,
    printerName: "Counter",
    createdAt: date.toISOString(),
    ...fields,
  }
}
