import type { HistoryEntry } from "@/lib/types"

export type DaySection = { key: string; date: Date; data: HistoryEntry[] }

/** Groups entries, already in order of time, by day in the device's zone. */
export function byDay(entries: HistoryEntry[]): DaySection[] {
  const sections = new Map<string, DaySection>()
  for (const entry of entries) {
    const date = new Date(entry.createdAt)
    const key = date.toDateString()
    if (!sections.has(key)) sections.set(key, { key, date, data: [] })
    sections.get(key)!.data.push(entry)
  }
  return [...sections.values()]
}
