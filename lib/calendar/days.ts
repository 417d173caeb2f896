export const DAY_MS = 24 * 60 * 60 * 1000

export const FREE_DAYS = 2
export const KEPT_DAYS = 30

/** The `createdAt` of the oldest entry within the last `days` times 24 hours. */
export function daysAgo(days: number): string {
  return new Date(Date.now() - days * DAY_MS).toISOString()
}

export type DaySection<Entry> = { key: string; date: Date; data: Entry[] }

/** Groups entries, already in order of time, by day in the device's zone. */
export function byDay<Entry extends { createdAt: string }>(
  entries: Entry[],
): DaySection<Entry>[] {
  const sections = new Map<string, DaySection<Entry>>()
  for (const entry of entries) {
    const date = new Date(entry.createdAt)
    const key = date.toDateString()
    if (!sections.has(key)) sections.set(key, { key, date, data: [] })
    sections.get(key)!.data.push(entry)
  }
  return [...sections.values()]
}
