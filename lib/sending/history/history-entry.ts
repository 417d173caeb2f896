import type { FailureCode } from "@/lib/failure"
import type { Slip } from "@/lib/slip/slip"

/**
 * A `spoiled` copy is known to be incomplete. Of an `unsure` one, only the paper
 * can tell.
 */
export type UnfinishedCopy = "spoiled" | "unsure"

export type Count = {
  /** How many the printer has finished. */
  copiesSent: number
  /** The copy after those. Null if none of it was sent. */
  nextCopy: UnfinishedCopy | null
}

/** The part of an entry that changes. */
export type Outcome = Count & {
  status: "sent" | "failed"
  error: FailureCode | null
  /** The copies that were not sent have since been handed to a new job. */
  restTaken: boolean
  /** The sale's after-job commands go with whichever attempt first completes. */
  afterJob: "due" | "done"
}

export type HistoryEntry = Slip &
  Outcome & {
    id: string
    /** The id of the first attempt at this slip. */
    saleId: string
    /** The entry whose rest this is. */
    restOfId: string | null
    printerName: string
    createdAt: string
  }

export function outcomeOf(entry: Outcome): Outcome {
  const { status, error, copiesSent, nextCopy, restTaken, afterJob } = entry
  return { status, error, copiesSent, nextCopy, restTaken, afterJob }
}

/** As the entry stays if the app is killed before it has printed anything. */
export function newEntry(
  { kind, content, imagePath, copies, options }: Slip,
  id: string,
  printerName: string,
): HistoryEntry {
  return {
    kind,
    content,
    imagePath,
    copies,
    options,
    id,
    saleId: id,
    restOfId: null,
    printerName,
    status: "failed",
    error: "interrupted",
    copiesSent: 0,
    nextCopy: null,
    restTaken: false,
    afterJob: "due",
    createdAt: new Date().toISOString(),
  }
}

/** How many copies are still this entry's to print. */
export function copiesLeft({
  copies,
  copiesSent,
  restTaken,
}: HistoryEntry): number {
  return restTaken ? 0 : copies - copiesSent
}

export function restOf(entry: HistoryEntry): Slip {
  const { options, copies, copiesSent } = entry
  return {
    ...entry,
    copies: copies - copiesSent,
    options: { ...options, firstCopy: options.firstCopy + copiesSent },
  }
}
