// Numbers that may be something other than money.

import type { Entry } from "@/lib/bill/entries"
import { endsInCode, type Figures } from "@/lib/bill/figures"
import { isSentence } from "@/lib/bill/roles"
import { has, wordsOf } from "@/lib/bill/words"
import { withLatinDigits } from "@/lib/digits"
import { DIGIT, isBare } from "@/lib/markup/amounts"

/**
 * How a line that may be an item is taken, unless the bill's total agrees only
 * with the opposite. While one is `unclear`, the bill cannot be added up.
 */
export type Doubt = "counted" | "skipped" | "unclear"

const DAY_OR_YEAR = /^(?:[12]?\d|3[01]|(?:19|20)\d\d)$/
const HOUR = /^(?:[01]?\d|2[0-4])(?:[.,][0-5]\d)?$/
const HOURS = /(?:^|\s)(?:[01]?\d|2[0-4])(?:[.:][0-5]\d(?: ?[-–—])?| [-–—]) ?$/
const DATE_OR_TIME = /\d:\d\d|\d[-/.]\d\d?[-/.]\d|\d\/\d\d|\d ?[ap]m\b/i
/** A long number that does not end as prices do. */
const POSTCODE = /^\d{3,}(?!00|50|99)\d\d$/
const LONG_CODE =
  /\d{7}|[A-Z]\d{4}[A-Z]|\d{3}-\d{3}|[*•xX]{3} ?\d|@\w+\.|www\.|https?:/

const HAS_PRICE = /\s\d+[.,]\d\d(?:\s(?![ap]m)|$)/i
const SIGNED = /[#№]\s*$/

/** Whether its digits are surely no price: a date, a time or a numbered thing. */
export function isNumberExplained(
  text: string,
  figures: Figures | null,
): boolean {
  if (!figures) {
    if (!DIGIT.test(text)) return true
    const latin = withLatinDigits(text.trim())
    const words = wordsOf(latin)
    return (
      ((DATE_OR_TIME.test(latin) || LONG_CODE.test(latin)) &&
        !HAS_PRICE.test(latin)) ||
      endsInCode(latin) ||
      /^\(.*\)$|#\d+$/.test(latin) ||
      has(words.slice(0, 1), "numbered", "numberSign", "time") ||
      has(words, "street")
    )
  }
  const { amount, labelEnd } = figures
  if (!amount || amount.prefix || amount.suffix) return false
  const number = withLatinDigits(amount.number)
  if (!HOUR.test(number) && !isBare(amount)) return false
  const label = text.slice(0, labelEnd)
  const words = wordsOf(label)
  const last = words.slice(-1)
  if (HOUR.test(number) && has(last, "time")) return true
  if (!isBare(amount)) return /\b(?:at|from|until) *$/i.test(label)
  return (
    SIGNED.test(label) ||
    has(last, "numberSign") ||
    (DAY_OR_YEAR.test(number) &&
      /\d/.test(label) &&
      has(words.slice(-2), "month"))
  )
}

/** What the line alone says. Its neighbours may add to that. */
export function doubtOf(entry: Entry, text: string): Doubt | null {
  const { role, amount, words, label, product } = entry
  if (role !== "item" || !amount || product) return null
  if (isSentence(words) || has(words.slice(-1), "connective")) return "unclear"

  const number = withLatinDigits(amount.number)
  const before = withLatinDigits(text.slice(0, amount.start))
  if (
    HOUR.test(number) &&
    !amount.prefix &&
    !amount.suffix &&
    HOURS.test(before)
  )
    return "unclear"
  if (before.trimEnd().endsWith("@")) return "unclear"
  if (!isBare(amount)) return null

  const isKnown = words.length > 0 && words.every(({ kind }) => kind !== null)
  const isRound = Number(number) >= 100 && Number(number) % 50 === 0
  if (isKnown && has(words, "numbered", "numberSign")) return "skipped"
  if (isKnown && has(words, "thing")) return isRound ? "counted" : "skipped"
  if (has(/[\d,]/.test(label) ? words : words.slice(0, 1), "street"))
    return "skipped"
  if (has(words.slice(-1), "numbered", "street", "month"))
    return isRound ? "counted" : "unclear"
  return POSTCODE.test(number) ? "unclear" : null
}
