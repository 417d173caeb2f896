import type { FailureCode } from "@/lib/failure"
import type { Order } from "@/lib/slip/slip"

/** The part of an entry that changes. */
export type Outcome = {
  /** `sent` once all of its slips are on paper. */
  status: "sent" | "failed"
  /** On a sent entry, why the after-job commands did not follow. */
  error: FailureCode | null
  /** How many of its slips the printer has finished. */
  copiesSent: number
  /** Whether the printer confirmed them. Null where that was not recorded. */
  isConfirmed: boolean | null
}

/** One attempt at a sale. */
export type HistoryEntry = Order &
  Outcome & {
    id: string
    /** The id of the sale's first attempt. */
    saleId: string
    /** Which of the sale's slips it was to print, counted from 0. */
    places: number[]
    printerName: string
    createdAt: string
  }

export function outcomeOf(entry: Outcome): Outcome {
  const { status, error, copiesSent, isConfirmed } = entry
  return { status, error, copiesSent, isConfirmed }
}

/** As the entry stays if the app is killed before it has printed anything. */
export function newEntry(
  { kind, content, imagePath, copies, options }: Order,
  attempt: Pick<HistoryEntry, "id" | "saleId" | "places" | "printerName">,
): HistoryEntry {
  return {
    ...attempt,
    kind,
    content,
    imagePath,
    copies,
    options,
    status: "failed",
    error: "interrupted",
    copiesSent: 0,
    isConfirmed: null,
    createdAt: new Date().toISOString(),
  }
}

/** The outcome once the first `count` of its slips are on paper. */
export function withCount(
  entry: HistoryEntry,
  count: number,
  isConfirmed: boolean,
): HistoryEntry {
  return {
    ...entry,
    ...(count === entry.places.length && { status: "sent", error: null }),
    copiesSent: count,
    isConfirmed: isConfirmed && entry.isConfirmed !== false,
  }
}
