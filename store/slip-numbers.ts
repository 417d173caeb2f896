import { withNumber } from "@/lib/slip/compose"
import { usesField } from "@/lib/slip/default-text-fields"
import type { Order } from "@/lib/slip/slip"
import { numbersNeeded } from "@/lib/slip/slips"
import { changeSettings } from "@/store/settings"

/** Resolves once the next number is stored, so none is given out twice. */
export async function takeSlipNumber(count = 1): Promise<number> {
  let taken = 0
  await changeSettings(({ nextSlipNumber }) => ({
    nextSlipNumber: (taken = nextSlipNumber) + count,
  }))
  return taken
}

/** Gives the slip its number, if it shows one and has none yet. */
export async function numberOrder<Some extends Order>(
  order: Some,
): Promise<Some> {
  const needsOne =
    order.options.number === null && usesField(order.options, "no")
  return needsOne
    ? withNumber(order, await takeSlipNumber(numbersNeeded(order)))
    : order
}
