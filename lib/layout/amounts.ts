// Sums of money, as shops around the world write them.

import { withLatinDigits } from "@/lib/digits"

/** Latin, Arabic, Persian, Devanagari, Bengali, Tamil, Thai and full-width. */
const ZEROS = [0x30, 0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50, 0xff10]
const D = `[${ZEROS.map((zero) => String.fromCharCode(zero, 0x2d, zero + 9)).join("")}]`
const SPACE = "[ \\xa0\\u3000]"

const GROUPED = `${D}{1,3}(?:,${D}{2})*(?:[.,'’٬，\\xa0 ]${D}{3})+(?!${D})`
const NUMBER = `(?:${GROUPED}|${D}+)(?:[.,٫．]${D}{1,3}(?!${D}))?`

const CURRENCY = [
  "[$¢-¥₠-⃀฿৲৳௹៛﷼＄￥]|(?:R|US|S|A|C|HK|NT|MX)\\$",
  "(?:Rs|Rp|RM|Tk|Dhs?|SR|KD|QR|BD|ரூ|रु|रू|ر\\.[سقع]|د\\.[إكب]|ج\\.م)\\.?",
  "AED|SAR|QAR|KWD|OMR|BHD|EGP|INR|PKR|LKR|NPR|BDT|IDR|MYR|SGD|THB|PHP|VND",
  "JPY|CNY|KRW|RUB|UAH|KZT|BRL|MXN|ARS|COP|CLP|USD|EUR|GBP|CHF|ILS|KES|NGN",
].join("|")
const UNIT = [
  "[円元원đ]|(?:руб|р|грн|тг|rb|jt|kr|zł)\\.?|рубл[а-я]+|ribu|reais|rupees|euros?",
  'FCFA|k|ரூபாய்|रुपये|টাকা|บาท|ريال|درهم|دينار|جنيه|ש["״]ח',
].join("|")

const MINUS = "[-−–+▲△]"
const AMOUNT =
  `${MINUS}?(?:(?:${CURRENCY})${SPACE}?${MINUS}?)?${NUMBER}` +
  `(?:[/,.]-|/=|${SPACE}?(?:${CURRENCY}|${UNIT})(?![a-zа-я]))?`
const BRACKETED = `(?:${AMOUNT}|\\(${AMOUNT}\\))`

const USUAL_AMOUNT = /^(?:[1-9]\d{0,8}|0)(?:[.,]\d\d)?$/
const WHOLE_AMOUNT = new RegExp(`^${BRACKETED}$`, "i")
const LAST_AMOUNT = new RegExp(`${SPACE}(${BRACKETED})$`, "i")
const ANY_AMOUNT = new RegExp(AMOUNT, "gi")
const QUANTITY = new RegExp(
  `^(?:[x×@] ?)?${NUMBER}(?: ?(?:%|[^\\s\\d:/.,)-]{1,4}\\.?))?$`,
  "i",
)
const DIGITS_ALONE = new RegExp(`^${D}+$`)

/** A zero in front, or more digits than any price has. */
const CODE = /^\+?(?:0\d|\d{10})|^\+\d{1,3} \d|^\+\d{7}/

export const DIGIT = new RegExp(D)

const LONGEST_AMOUNT = 24

export function isAmount(text: string): boolean {
  if (USUAL_AMOUNT.test(text)) return true
  return (
    text.length <= LONGEST_AMOUNT &&
    DIGIT.test(text) &&
    WHOLE_AMOUNT.test(text) &&
    !CODE.test(withLatinDigits(text))
  )
}

/** Like `2 kg`, `x3` or `18%`. */
export function isQuantity(text: string): boolean {
  return text.length < 10 && QUANTITY.test(text)
}

/** With no currency, decimals or separators, it could be any number. */
export function isBare(amount: string): boolean {
  return DIGITS_ALONE.test(amount)
}

/** Where an amount that ends the text after a space starts, or -1. */
export function lastAmountStart(text: string): number {
  if (!DIGIT.test(text.slice(-9))) return -1
  const amount = LAST_AMOUNT.exec(text.slice(-LONGEST_AMOUNT - 1))?.[1]
  return amount && isAmount(amount) ? text.length - amount.length : -1
}

/** In hundredths. Three digits after a separator count as thousands. */
export function valueOf(amount: string): number {
  const latin = withLatinDigits(amount)
  const decimals = /\d[.,٫．](\d\d?)(?!.*\d)/.exec(latin)?.[1].length ?? 0
  const value = Number(latin.replace(/\D/g, "")) * 10 ** (2 - decimals)
  return /^\D*[-−–▲△(]/.test(latin) ? -value : value
}

/** The amount that a break before `at` would split, as its start and end. */
export function amountAround(
  text: string,
  at: number,
): [number, number] | null {
  if (!DIGIT.test(text.slice(Math.max(0, at - 6), at + 5))) return null
  const from = Math.max(0, at - LONGEST_AMOUNT)
  const near = text.slice(from, at + LONGEST_AMOUNT)
  ANY_AMOUNT.lastIndex = 0
  for (let found; (found = ANY_AMOUNT.exec(near));) {
    const start = from + found.index
    const end = start + found[0].length
    if (start >= at) break
    if (end <= at) continue
    // Bare digits after a letter are part of a code, and "hours 5" has no Rs.
    const isInWord =
      /[a-z]/i.test(text[start - 1] ?? "") && /^(?:[a-z]|\d+$)/i.test(found[0])
    if (!isInWord) return [start, end]
    ANY_AMOUNT.lastIndex = found.index + (isBare(found[0]) ? end - start : 1)
  }
  return null
}
