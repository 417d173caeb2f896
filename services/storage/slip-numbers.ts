import { MAX_COPIES, MAX_SLIPS } from "@/lib/limits"
import type { Counter } from "@/lib/slip/slip-number"
import { numbersNeeded } from "@/lib/slip/slips"
import { entriesWithHighNumbers } from "@/services/storage/history"

/** The counter as it stood after the highest number in History, if there is one. */
export async function counterPastHistory(): Promise<Counter | undefined> {
  const entries = await entriesWithHighNumbers(MAX_SLIPS * MAX_COPIES)
  return entries
    .map((entry) => ({
      nextSlipNumber: (entry.options.number ?? 0) + numbersNeeded(entry),
      slipNumberDigits: entry.options.numberDigits,
    }))
    .sort((a, b) => b.nextSlipNumber - a.nextSlipNumber)[0]
}
