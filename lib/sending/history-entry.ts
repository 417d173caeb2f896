import type { FailureCode } from "@/lib/failure"
import type { Slip } from "@/lib/slip/slip"

export type HistoryEntry = Slip & {
  id: string
  status: "sent" | "failed"
  error: FailureCode | null
  copiesSent: number
  /** The copies that were not sent have since been handed to a new job. */
  restTaken: boolean
  printerName: string
  createdAt: string
}

export function reprintOf({
  kind,
  content,
  imagePath,
  copies,
  options,
}: Slip): Slip {
  return {
    kind,
    content,
    imagePath,
    copies,
    options: { ...options, isReprint: true },
  }
}

/** How many copies "print the rest" would print. Zero where it is not offered. */
export function copiesLeft({
  copies,
  copiesSent,
  restTaken,
}: HistoryEntry): number {
  return copiesSent > 0 && !restTaken ? copies - copiesSent : 0
}

export function restOf(entry: HistoryEntry): Slip {
  const { options, copies, copiesSent } = entry
  return {
    ...reprintOf(entry),
    copies: copies - copiesSent,
    options: { ...options, firstCopy: options.firstCopy + copiesSent },
  }
}
