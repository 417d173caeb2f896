import { firstWords } from "@/lib/markup/first-words"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { Sale } from "@/lib/sending/history/sale"
import type { Order } from "@/lib/slip/slip"
import { allPlaces, isBatch, ownWordsOf, slipsOf } from "@/lib/slip/slips"
import { translator } from "@/store/language"

const { t } = translator

/** A batch is counted in slips, and anything else in copies. */
export function unitOf(order: Order): "slips" | "job" {
  return isBatch(order) ? "slips" : "job"
}

export function countOf(order: Order, count: number): string {
  return t(isBatch(order) ? "print.slips" : "common.copies", { count })
}

/** The first words that the entry prints. */
export function nameOf(entry: HistoryEntry): string {
  const { kind, content } = slipsOf(entry)[entry.places[0]] ?? entry
  const words = firstWords(content)
  return words || t(`kind.${kind}`)
}

/** The override keeps a range in order on a right-to-left phone. */
export function numberLabel(numbers: string): string {
  const number = numbers.includes("–") ? `\u202d${numbers}\u202c` : numbers
  return t("history.number", { number })
}

/** Like `Slip 17 of 40`. */
export function placeName(order: Order, place: number): string {
  const total = allPlaces(order).length
  return total === 1
    ? t("job.onlySlip")
    : t(`${unitOf(order)}.place`, { place: place + 1, total })
}

/** What tells the slip from the others on the counter, as it is printed. */
export function labelsOf(order: Order, place: number): string[] {
  const { number } = slipsOf(order)[place]
  const words = isBatch(order) ? ownWordsOf(order, place) : ""
  const labels = [
    number && numberLabel(number),
    words && t("job.quoted", { words }),
  ]
  return labels.filter(Boolean)
}

function slipName(order: Order, place: number): string {
  const name = placeName(order, place)
  const labels = labelsOf(order, place).join(", ")
  return labels ? `${name} (${labels})` : name
}

/** How far an unfinished sale has got, and what to do with each slip in doubt. */
export function saleNote(
  entry: HistoryEntry,
  { left, doubts }: Sale,
): string[] {
  const total = allPlaces(entry).length
  const sent = total - left.length
  const isWorthCounting =
    total > 1 && left.length > 0 && sent + doubts.length > 0
  return [
    ...(isWorthCounting ? [t(`${unitOf(entry)}.sent`, { sent, total })] : []),
    // A printer can keep part of a slip, and print it once it is put right.
    ...(doubts.length > 0 ? [t("job.fixFirst")] : []),
    ...doubts.map(({ place, state }) =>
      t(`job.${state}`, { slip: slipName(entry, place) }),
    ),
  ]
}
