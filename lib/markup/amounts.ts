// Sums of money, as shops around the world write them.

import { withLatinDigits } from "@/lib/digits"
import { currencyCode } from "@/lib/markup/currencies"

/** An amount in a line, from `start` up to `end`. */
export type Amount = {
  start: number
  end: number
  isNegative: boolean
  /** The currency in front, with any space after it. */
  prefix: string
  /** The digits, in their own script, and the separators among them. */
  number: string
  /** What follows the number, such as ` ₽`, `rb` or `/-`. */
  suffix: string
}

/** Latin, Arabic, Persian, Devanagari, Bengali, Tamil, Thai and full-width. */
export const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0xff10]
const DIGITS = ZEROS.map((zero) => String.fromCharCode(zero, 0x2d, zero + 9))
const D = `[${DIGITS.join("")}]`
export const DIGIT = new RegExp(D)

const SPACE = "[ \\xa0\\u3000]"
const MINUS = "[-−–▲△]"

/** Words that multiply the number before them. */
export const MULTIPLES: Record<string, number> = {
  k: 1e3,
  rb: 1e3,
  ribu: 1e3,
  тыс: 1e3,
  jt: 1e6,
  juta: 1e6,
}
const MULTIPLE = `(?:${Object.keys(MULTIPLES).join("|")})\\.?`

const numberGroupedBy = (spaces: string): string =>
  `(?:${D}{1,3}(?:,${D}{2})*(?:[.,'’٬，${spaces}]${D}{3})+|${D}+)(?:[.,٫．]${D}{1,3})?`
const NUMBER = numberGroupedBy("\\xa0 ")
/** A multiple, a word that may be a currency, and the likes of `/-`. */
const SUFFIX = `(${SPACE}?${MULTIPLE}(?![a-zа-я]))?(${SPACE}*[^\\s${DIGITS.join("")}/,)=-]{1,8}?)??([/,.]-|/=)?`

const ending = (number: string): RegExp =>
  new RegExp(`(?:^|[^${DIGITS.join("")}])(${number})${SUFFIX}(-?\\)?)$`, "i")
const ENDING = {
  spaced: ending(NUMBER),
  unspaced: ending(numberGroupedBy("\\xa0")),
}
const UP_TO_LAST_WORD = /^.*(?:[\s\d(:=-]|\.\.)/
const SIGN = new RegExp(`(?:^|[\\s.:=(])(${MINUS}|\\+)$`)
const ANY_MINUS = new RegExp(`^${MINUS}$`)

const QUANTITY = new RegExp(
  `^(?:[x×@] ?)?${NUMBER}(?: ?(?:%|[^\\s\\d:/.,)-]{1,4}\\.?))?$`,
  "i",
)
const USUAL_AMOUNT = /^(?:[1-9]\d{0,8}|0)(?:[.,]\d\d)?$/
const DIGITS_ALONE = new RegExp(`^${D}+$`)

/** A zero in front, or more digits than any price has. */
const CODE = /^0\d+$|^0\d\d|^0\d[^.,]|^\d{10}/

const LONGEST_AMOUNT = 28
const LONGEST_PREFIX = 12

/** The currency that ends at `end`, or "". */
function prefixBefore(text: string, end: number): string {
  const before = text.slice(Math.max(0, end - LONGEST_PREFIX), end)
  const trimmed = before.trimEnd()
  const word = trimmed.replace(UP_TO_LAST_WORD, "")
  // A symbol needs no space before it.
  const symbol = /[$£¥₠-⃀฿৳￥]/.test(word.slice(-1)) ? word.slice(-1) : ""
  const sign = currencyCode(word) ? word : symbol
  const spaces = before.slice(trimmed.length)
  return sign && !spaces.includes("\t") ? sign + spaces : ""
}

/**
 * The longest amount that ends at `end`, whatever stands before it. Without
 * `groupsBySpace`, `2 500` is two numbers.
 */
export function amountBefore(
  text: string,
  end: number,
  groupsBySpace: boolean,
): Amount | null {
  const tail = text.slice(Math.max(0, end - LONGEST_AMOUNT), end)
  const found = ENDING[groupsBySpace ? "spaced" : "unspaced"].exec(tail)
  if (!found) return null
  const [, number, multiple = "", unit = "", dash = "", closing] = found
  const suffix = multiple + unit + dash
  if (unit && !currencyCode(unit.trim())) return null
  if (CODE.test(withLatinDigits(number))) return null
  if (closing === "-" && DIGITS_ALONE.test(number)) return null

  let start = end - number.length - suffix.length - closing.length
  const innerMinus = Number(ANY_MINUS.test(text.charAt(start - 1)))
  const prefix = prefixBefore(text, start - innerMinus)
  if (prefix) start -= prefix.length + innerMinus
  const sign = SIGN.exec(text.slice(Math.max(0, start - 2), start))?.[1] ?? ""
  start -= sign.length
  if (closing.endsWith(")") && text[--start] !== "(") return null
  // A plus sign before a long whole number is a country's dialling code.
  if (sign === "+" && /^[\d ]{7,}$/.test(number)) return null
  const isNegative =
    closing !== "" || ANY_MINUS.test(sign) || (prefix !== "" && innerMinus > 0)
  return { start, end, isNegative, prefix, number, suffix }
}

export function isAmount(text: string): boolean {
  if (USUAL_AMOUNT.test(text)) return true
  return (
    !/^[a-z]{4}/i.test(text) &&
    amountBefore(text, text.length, true)?.start === 0
  )
}

/** Like `2 kg`, `x3` or `18%`. */
export function isQuantity(text: string): boolean {
  return text.length < 10 && QUANTITY.test(text)
}

/** With no currency, decimals or separators, it could be any number. */
export function isBare({ prefix, number, suffix }: Amount): boolean {
  return prefix === "" && suffix === "" && DIGITS_ALONE.test(number)
}

/** The amount that a line break before `at` would split. */
export function amountAround(text: string, at: number): Amount | null {
  if (!DIGIT.test(text.slice(Math.max(0, at - 6), at + 5))) return null
  const last = Math.min(text.length, at + LONGEST_AMOUNT)
  for (let end = last; end > at; end--) {
    const isInWord = /^[a-zа-я]{2}|^\d\d/i.test(text.slice(end - 1, end + 1))
    const amount = isInWord ? null : amountBefore(text, end, true)
    if (!amount) continue
    // Bare digits after a letter are part of a code.
    const isInCode =
      isBare(amount) && /[a-z]/i.test(text.charAt(amount.start - 1))
    if (amount.start < at) return isInCode ? null : amount
    end = amount.start + 1
  }
  return null
}
