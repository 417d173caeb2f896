const DAY_MS = 24 * 60 * 60 * 1000

export const FREE_DAYS = 2
export const KEPT_DAYS = 30

/** The `createdAt` of the oldest entry within the last `days` times 24 hours. */
export function daysAgo(days: number): string {
  return new Date(Date.now() - days * DAY_MS).toISOString()
}
