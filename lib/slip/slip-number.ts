import { withLatinDigits } from "@/lib/digits"
import { cleanText } from "@/lib/markup/clean-text"
import { MAX_NUMBER_DIGITS } from "@/lib/limits"
import type { Settings } from "@/lib/settings"

export type Counter = Pick<Settings, "nextSlipNumber" | "slipNumberDigits">

export function writeNumber(number: number, digits: number): string {
  return String(number).padStart(digits, "0")
}

/** Thousands, or India's lakhs, with one kind of separator. `12,50` is neither. */
const WHOLE_NUMBER = /^(?:\d+|\d{1,3}([,.'’\s٬，،])(?:\d{2,3}\1)*\d{3})$/

/** Null unless it is plainly a whole number. Zeros in front set its length. */
export function readCounter(typed: string): Counter | null {
  const text = withLatinDigits(cleanText(typed).trim())
  const digits = text.replace(/\D/g, "")
  if (!WHOLE_NUMBER.test(text) || digits.length > MAX_NUMBER_DIGITS) return null
  return {
    nextSlipNumber: Number(digits),
    slipNumberDigits: digits.startsWith("0") ? digits.length : 1,
  }
}
