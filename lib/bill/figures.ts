// The numbers at the end of one line, before anything is known of the bill.

import { withLatinDigits } from "@/lib/digits"
import { type Amount, amountBefore, DIGIT, isBare } from "@/lib/markup/amounts"

export type Figures = {
  /** Where the words before the figures end. */
  labelEnd: number
  /** What the line comes to. Null for `2 x 60` alone. */
  amount: Amount | null
  /** The two sides of `2 x 60` in their typed order. */
  factors: [Amount, Amount] | null
}

const TIMES = /[x×*@х✕]\s*$|\sпо\s+$/i
const UNIT =
  /\s*(?:kgs?|kilos?|l|lt|ltrs?|litres?|m|mtrs?|ft|pcs?|nos?|pkts?|packs?|bags?|box(?:es)?|btls?|dz|doz|hrs?|hours?|days?|nights?|plates?|cups?|units?|und?|cx|porsi|bks|buah|gelas|botol|кг|шт|л|м|уп|كجم|كيلو|حبة|個|点|本|கிலோ|কেজি)\.?$/i
/** `60/kg` or `60 each` is a price, and never what the line comes to. */
const PER_UNIT = /(?: ?\/ ?[^\s\d/=-]{1,6}| each)$/i

/** A tax code, a note in brackets, or a last column of words. */
const AFTER_AMOUNT = [
  /(?<=[.,]\d\d) *[(*[]?[A-Z]{1,3}\d?[*)\]]?$| ?[*※]$/,
  / +(?:\([^()\d]*\)|only|incl[a-z.]*)$/i,
  /(?:\t| {2})[^\d\t]+$/,
]

/** What may stand directly before an amount that has no currency in front. */
const BOUNDARY =
  /(?:^|[\s(=：×*@…·\u0600-\u06ff\u0900-\u0eff\u3000-\u9fff）]|[\s\d][xх]|\.\.|\D[:\-–—])$/i
/** The end of a range or a list, or what is left of a masked number. */
const NOT_ALONE =
  /(?:\d(?:\.\.|,\s|\s?[~/]\s?|\s(?:to|à|até|до|s\/d)\s)|[*•xX]{3}\s?)$/
const DIGIT_GROUPS = /(?:^|[\s:])[+(]?\d+\)?(?:[ -]\d+)+$/

const SEPARATORS = /[\s=.…·─\-–—]/

/** Where the text before `end` ends, less spaces, leaders and separators. */
export function endBefore(text: string, end: number): number {
  let at = end
  while (at > 0 && SEPARATORS.test(text[at - 1])) at--
  // A full stop of its own belongs to an abbreviation.
  return text[at] === "." && at < end && text[at + 1] !== "." ? at + 1 : at
}

const trimmedEnd = (text: string, end: number): number =>
  text.slice(0, end).trimEnd().length

/** A phone, card or token number, and not a quantity with its price. */
export function endsInCode(text: string): boolean {
  const code = DIGIT_GROUPS.exec(withLatinDigits(text.slice(-30)))?.[0]
  if (!code) return false
  if (/^[\s:]?[+(0]/.test(code)) return true
  const groups = code.match(/\d+/g)!
  const [count, rate, sum] = groups.slice(-3).map(Number)
  if (count * rate === sum || /^\d\d?(?: \d{3})+$/.test(groups.join(" ")))
    return false
  const long = groups.filter((group) => group.length > 2)
  const isRound = groups.length === 2 && groups[1].endsWith("00")
  return groups.length > 3 || (long.length > 1 && !isRound)
}

/** An amount that is no part of a word, a date, a time, a range or a list. */
export function loneAmountBefore(
  text: string,
  end: number,
  groupsBySpace: boolean,
): Amount | null {
  const amount = amountBefore(text, end, groupsBySpace)
  if (!amount) return null
  const before = text.slice(Math.max(0, amount.start - 6), amount.start)
  const stands = amount.prefix !== "" || BOUNDARY.test(before)
  const isCardEnding =
    /\s\.{2,4}$/.test(before) && /^\d{4}$/.test(text.slice(amount.start, end))
  return stands && !NOT_ALONE.test(before) && !isCardEnding ? amount : null
}

/** The first side of a product whose second side is `second`. */
function factorBefore(
  text: string,
  second: Amount,
  groupsBySpace: boolean,
): Amount | null {
  const times = TIMES.exec(
    text.slice(Math.max(0, second.start - 8), second.start),
  )
  if (!times) return null
  const end = trimmedEnd(text, second.start - times[0].length)
  const unit = UNIT.exec(text.slice(Math.max(0, end - 9), end))?.[0] ?? ""
  return (
    loneAmountBefore(text, end, groupsBySpace && !isBare(second)) ??
    loneAmountBefore(text, end - unit.length, false)
  )
}

function productBefore(
  text: string,
  end: number,
  groupsBySpace: boolean,
): [Amount, Amount] | null {
  const tail = text.slice(Math.max(0, end - 9), end)
  const unit = PER_UNIT.exec(tail)?.[0] ?? UNIT.exec(tail)?.[0] ?? ""
  const second =
    loneAmountBefore(text, end, groupsBySpace) ??
    loneAmountBefore(text, end - unit.length, groupsBySpace)
  const first = second && factorBefore(text, second, groupsBySpace)
  // A third factor makes it a size, or more than can be told.
  const isThird =
    first &&
    /\d\s?[x×*х]\s?$/i.test(
      text.slice(Math.max(0, first.start - 4), first.start),
    )
  return first && !isThird ? [first, second] : null
}

function figuresBefore(
  text: string,
  end: number,
  groupsBySpace: boolean,
): Figures | null {
  const figures = (
    amount: Amount | null,
    factors: Figures["factors"],
  ): Figures => ({
    labelEnd: endBefore(text, (factors?.[0] ?? amount!).start),
    amount,
    factors,
  })
  const amount = loneAmountBefore(text, end, groupsBySpace)
  if (!/[x×*@х✕]|\sпо\s/i.test(text)) return amount && figures(amount, null)

  // In `2 x 60 120` the space parts two numbers, as the arithmetic shows.
  const last = loneAmountBefore(text, end, false)
  const pair = last && productBefore(text, endBefore(text, last.start), false)
  const digitsOf = ({ number }: Amount): number =>
    parseFloat(number.replace(",", "."))
  if (pair && digitsOf(pair[0]) * digitsOf(pair[1]) === digitsOf(last))
    return figures(last, pair)

  const alone = productBefore(text, end, groupsBySpace)
  if (alone) return figures(null, alone)
  if (!amount) return null
  const before = endBefore(text, amount.start)
  const factors = productBefore(text, before, groupsBySpace)
  // `Tea x 2` has a count and no price.
  const isCount = /(?:^|[\s\d])[x×*х] ?$/i.test(
    text.slice(0, amount.start).slice(-3),
  )
  return isCount ? null : figures(amount, factors)
}

/** Null if the line ends in no amount. */
export function readFigures(
  line: string,
  groupsBySpace: boolean,
): Figures | null {
  if (!DIGIT.test(line)) return null
  const text = line.slice(
    0,
    trimmedEnd(line, line.trimEnd().replace(/=$/, "").length),
  )
  const tail = text.slice(-40)
  let found = figuresBefore(text, text.length, groupsBySpace)
  for (const pattern of AFTER_AMOUNT) {
    const after = found ? undefined : pattern.exec(tail)?.[0]
    if (!after) continue
    const end = trimmedEnd(text, text.length - after.length)
    found = figuresBefore(text, end, groupsBySpace)
  }
  const isCode =
    found?.amount &&
    !found.factors &&
    /^[\d ]+$/.test(withLatinDigits(found.amount.number)) &&
    !found.amount.prefix &&
    !found.amount.suffix &&
    endsInCode(text)
  return isCode ? null : found
}

/** The numbers that stand in a row before the line's amount, nearest first. */
export function numbersBefore(
  text: string,
  amount: Amount,
  most: number,
): Amount[] {
  const numbers: Amount[] = []
  for (let last: Amount | null = amount; last && numbers.length < most;) {
    const end = trimmedEnd(text, last.start)
    const unit = UNIT.exec(text.slice(Math.max(0, end - 9), end))?.[0] ?? ""
    last =
      end < last.start ? loneAmountBefore(text, end - unit.length, false) : null
    if (last) numbers.push({ ...last, end })
  }
  return numbers
}
