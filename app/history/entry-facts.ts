import { readBill } from "@/lib/bill/read-bill"
import { deviceMoment, timePatternOf, writeMoment } from "@/lib/calendar/dates"
import type { Language } from "@/lib/locales/languages"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import type { Sale } from "@/lib/sending/history/sale"
import type { Settings } from "@/lib/settings"
import { numbersOf, slipsOf } from "@/lib/slip/slips"
import { translator } from "@/store/language"
import { countOf, nameOf, numberLabel } from "@/store/sale-words"

const { t } = translator

/** What does not change once an entry is stored. */
export type EntryFacts = { name: string; total: string | null; detail: string }

export function factsOf(
  entry: HistoryEntry,
  dateFormat: Settings["dateFormat"],
  language: Language,
): EntryFacts {
  const all = slipsOf(entry)
  const slips = entry.places.flatMap((place) => all[place] ?? [])
  const numbers = numbersOf(slips)
  const isOneText =
    entry.kind === "text" &&
    new Set(slips.map(({ content }) => content)).size === 1
  const moment = deviceMoment(new Date(entry.createdAt))
  const details = [
    numbers && numberLabel(numbers),
    writeMoment(moment, timePatternOf(dateFormat), language),
    countOf(entry, entry.places.length),
  ]
  return {
    name: nameOf(entry),
    total: (isOneText && readBill(slips[0].content).total?.written) || null,
    detail: details.filter(Boolean).join(" · "),
  }
}

/** Why the attempt failed, or whether the printer confirmed it. */
export function outcomeNote(
  entry: HistoryEntry,
  { left }: Sale,
): string | null {
  if (entry.status === "sent") {
    if (entry.isConfirmed === null) return null
    return t(entry.isConfirmed ? "history.confirmed" : "history.unconfirmed")
  }
  const reason = entry.error && t(`failure.${entry.error}`)
  const isFinishedSince = left.length === 0 && entry.copiesSent > 0
  return isFinishedSince ? t("history.finishedLater", { reason }) : reason
}
