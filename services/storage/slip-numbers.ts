import type { Counter } from "@/lib/slip/slip-number"
import { numbersNeeded } from "@/lib/slip/slips"
import { entryWithHighestNumber } from "@/services/storage/history"

/** The counter as it stood after the highest number in History, if there is one. */
export async function counterPastHistory(): Promise<Counter | undefined> {
  const entry = await entryWithHighestNumber()
  if (!entry || entry.options.number === null) return undefined
  return {
    nextSlipNumber: entry.options.number + numbersNeeded(entry),
    slipNumberDigits: entry.options.numberDigits,
  }
}
