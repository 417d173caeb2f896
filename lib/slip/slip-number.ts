import { withLatinDigits } from "@/lib/digits"
import { cleanText } from "@/lib/layout/clean-text"
import { MAX_NUMBER_DIGITS } from "@/lib/limits"
import type { Settings } from "@/lib/settings"
import type { Slip } from "@/lib/slip/slip"

export type Counter = Pick<Settings, "nextSlipNumber" | "slipNumberDigits">

type Numbered = Pick<Slip, "copies" | "options">

export function writeNumber(number: number, digits: number): string {
  return String(number).padStart(digits, "0")
}

/** `{no}` on this job's copy `index`, counted from 0. Empty if it has none. */
export function copyNumberText({ options }: Numbered, index: number): string {
  const { number, numberEachCopy, firstCopy, numberDigits } = options
  if (number === null) return ""
  return writeNumber(
    number + (numberEachCopy ? firstCopy - 1 + index : 0),
    numberDigits,
  )
}

/** How many numbers the slip takes, with any copies of it printed earlier. */
export function numbersNeeded({ copies, options }: Numbered): number {
  return options.numberEachCopy ? options.firstCopy - 1 + copies : 1
}

/** Like `0042`, or `0042–0046` where each copy has its own. */
export function slipNumberText(slip: Numbered): string | null {
  const first = copyNumberText(slip, 0)
  const last = copyNumberText(slip, slip.copies - 1)
  return first === last ? first || null : `${first}–${last}`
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
