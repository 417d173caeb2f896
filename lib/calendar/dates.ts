import type { Locale } from "date-fns"
import { format } from "date-fns/format"
import { bn } from "date-fns/locale/bn"
import { enUS } from "date-fns/locale/en-US"
import { es } from "date-fns/locale/es"
import { fr } from "date-fns/locale/fr"
import { id } from "date-fns/locale/id"
import { it } from "date-fns/locale/it"
import { ja } from "date-fns/locale/ja"
import { ms } from "date-fns/locale/ms"
import { pt } from "date-fns/locale/pt"
import { ru } from "date-fns/locale/ru"
import { ta } from "date-fns/locale/ta"
import { toZonedTime } from "date-fns-tz/toZonedTime"

import type { Language } from "@/lib/locales/languages"

export const DATE_FORMATS = [
  "dd-MM-yyyy hh:mm a",
  "dd-MM-yyyy HH:mm a",
  "dd/MM/yyyy hh:mm a",
  "dd/MM/yyyy HH:mm",
  "MM-dd-yyyy hh:mm a",
  "dd-MM-yyyy HH:mm",
  "MMM dd yyyy",
] as const

export type DateFormat = (typeof DATE_FORMATS)[number]

/** A time as the device sees it. `offset` is like `+05:30`. */
export type Moment = { date: Date; offset: string }

const LOCALES: Record<Language, Locale> = {
  en: enUS,
  ta,
  es,
  id,
  ja,
  ms,
  pt,
  bn,
  ru,
  it,
  fr,
}

export function deviceMoment(date: Date = new Date()): Moment {
  const minutes = -date.getTimezoneOffset()
  const pad = (value: number): string =>
    String(Math.floor(value)).padStart(2, "0")
  const span = Math.abs(minutes)
  return {
    date,
    offset: `${minutes < 0 ? "-" : "+"}${pad(span / 60)}:${pad(span % 60)}`,
  }
}

export function writeMoment(
  { date, offset }: Moment,
  pattern: string,
  language: Language,
): string {
  // `formatInTimeZone` would bring all of date-fns into the bundle.
  return format(toZonedTime(date, offset), pattern, {
    locale: LOCALES[language],
  })
}

/** The time of day on the same clock, 12 or 24 hours, as a date format. */
export function timePatternOf(dateFormat: DateFormat): string {
  return dateFormat.includes("hh") ? "hh:mm a" : "HH:mm"
}
