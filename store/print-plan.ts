import { useMemo } from "react"

import type { FailureCode } from "@/lib/failure"
import {
  canStandIn,
  unfinishedAttemptAt,
} from "@/lib/sending/history/earlier-sale"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { withNumber } from "@/lib/slip/compose"
import { usesField } from "@/lib/slip/default-text-fields"
import { type Content, refusalOf, type Order } from "@/lib/slip/slip"
import { isBatch, numbersNeeded, numbersOf, slipsOf } from "@/lib/slip/slips"
import { sampleOrder } from "@/store/order"
import { saleLog, useSales } from "@/store/sales"
import { useSettings } from "@/store/settings"

type NextPrint = {
  /** With the numbers that it would get: the next, or its unfinished sale's. */
  order: Order
  /** The last attempt at this content, if its sale stopped with slips left. */
  earlier?: HistoryEntry
  /** Nothing of that sale is on paper, so this print can take it over unasked. */
  standsIn: boolean
}

export function nextPrintOf(content: Content): NextPrint {
  const order = sampleOrder(content)
  const earlier = unfinishedAttemptAt(content, saleLog.state())
  if (!earlier) return { order, standsIn: false }
  const { nextSlipNumber } = useSettings.getState()
  return {
    order: withNumber(order, earlier.options.number ?? nextSlipNumber),
    earlier,
    standsIn: canStandIn(
      order,
      earlier,
      saleLog.saleOf(earlier),
      nextSlipNumber,
    ),
  }
}

/** What a tap on Print would do. */
export type PrintPlan = {
  /** Pieces of paper. */
  slips: number
  isBatch: boolean
  /** Like `0042–0081`, where the slips get different numbers. */
  numbers: string | null
  refusal: FailureCode | null
  /** How many slips an unfinished sale of this content has left, which Print offers. */
  left: number | null
}

function planOf(content: Content): PrintPlan {
  const { order, earlier, standsIn } = nextPrintOf(content)
  const slips = slipsOf(order)
  const hasNumbers = usesField(order.options, "no") && numbersNeeded(order) > 1
  return {
    slips: slips.length || order.copies,
    isBatch: isBatch(order),
    numbers: hasNumbers ? numbersOf(slips) : null,
    refusal: refusalOf(order, order.options.obeysCutLines),
    left: earlier && !standsIn ? saleLog.saleOf(earlier).left.length : null,
  }
}

export function usePrintPlan({ kind, content, imagePath }: Content): PrintPlan {
  const settings = useSettings()
  const earlier = useSales((sales) =>
    unfinishedAttemptAt({ kind, content, imagePath }, sales),
  )
  const sale = useSales(({ sales }) => earlier && sales[earlier.saleId])
  return useMemo(
    () => planOf({ kind, content, imagePath }),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `planOf` reads the last two from their stores
    [kind, content, imagePath, settings, sale],
  )
}
