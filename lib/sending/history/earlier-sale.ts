import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { Sale } from "@/lib/sending/history/sale"
import type { SaleLogState } from "@/lib/sending/history/sale-log"
import type { Content, Order } from "@/lib/slip/slip"
import { allPlaces, numbersNeeded } from "@/lib/slip/slips"

export function hasSameContent(one: Content, other: Content): boolean {
  return (
    one.kind === other.kind &&
    one.content === other.content &&
    one.imagePath === other.imagePath
  )
}

/** The last attempt at a sale of this content that stopped with slips left. */
export function unfinishedAttemptAt(
  content: Content,
  { sales, attempts }: SaleLogState,
): HistoryEntry | undefined {
  return Object.values(attempts).find((entry) => {
    const { left, isUnderWay, isSetAside } = sales[entry.saleId]
    const isOpen = left.length > 0 && !isUnderWay && !isSetAside
    return isOpen && hasSameContent(entry, content)
  })
}

/**
 * Whether `order` can take the place of an earlier one with no question: none of
 * that is on paper, and its numbers are just those that `order` would have had.
 */
export function canStandIn(
  order: Order,
  earlier: HistoryEntry,
  sale: Sale,
  nextNumber: number,
): boolean {
  const { number } = earlier.options
  const needed = numbersNeeded(earlier)
  return (
    sale.afterJob === "due" &&
    sale.doubts.length === 0 &&
    sale.left.length === allPlaces(earlier).length &&
    order.copies === earlier.copies &&
    allPlaces(order).length === sale.left.length &&
    (number === null ||
      (numbersNeeded(order) === needed && number + needed === nextNumber))
  )
}
