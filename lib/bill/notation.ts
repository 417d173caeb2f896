import { Big } from "big.js"

import { withLatinDigits } from "@/lib/digits"
import { type Amount, MULTIPLES, ZEROS } from "@/lib/markup/amounts"
import { currencyCode, takesDecimalDot } from "@/lib/markup/currencies"

/** How one bill writes all of its numbers. */
export type Notation = {
  /** Null if the bill has no decimals. */
  point: string | null
  decimals: number
  /** The point of the likes of `7,5rb`. */
  shortPoint: string
  /** What parts thousands, or "". */
  group: string
  /** In India, 1,00,000. */
  groupsLakhs: boolean
  /** The code point of its digit 0. */
  zero: number
  /** What most amounts have around their number. */
  prefix: string
  suffix: string
}

const SEPARATOR = /[^\d]/g
const MULTIPLE = new RegExp(
  `^\\s?(${Object.keys(MULTIPLES).join("|")})(?![a-zа-я])\\.?`,
  "i",
)
const ALWAYS_POINT = "٫．"

function commonest<T>(values: T[]): T | undefined {
  const counts = new Map<T, number>()
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1)
  return [...counts].sort((one, other) => other[1] - one[1])[0]?.[0]
}

function multipleOf(suffix: string): number {
  return (
    (suffix && MULTIPLES[MULTIPLE.exec(suffix)?.[1].toLowerCase() ?? ""]) || 1
  )
}

/** Its ISO code where that is known. */
export function currencyOf({ prefix, suffix }: Amount): string | null {
  const sign =
    prefix || suffix.replace(MULTIPLE, "").replace(/[/,.]-$|\/=$/, "")
  return sign ? currencyCode(sign.trim()) : null
}

/** Whether its last separator is a point. Undefined for the likes of `1.250`. */
function endsInDecimals(digits: string): boolean | undefined {
  const separators = digits.match(SEPARATOR) ?? []
  const last = separators[separators.length - 1]
  if (!last || !`.,${ALWAYS_POINT}`.includes(last)) return false
  if (ALWAYS_POINT.includes(last) || /^0\D|^\d{4}|\D\d\d?$/.test(digits))
    return true
  return separators.length > 1 ? separators[0] !== last : undefined
}

/** Its whole digits with their separators, its point and its decimals. */
function partsOf(number: string, point: string | null): string[] {
  const digits = withLatinDigits(number)
  const [, whole, last, rest] = /^(.*)(\D)(\d+)$/.exec(digits) ?? []
  const hasDecimals = last && (endsInDecimals(digits) ?? last === point)
  return hasDecimals ? [whole, last, rest] : [digits, "", ""]
}

/** `prices` are of one unit, and may be finer than the bill's amounts. */
export function notationOf(amounts: Amount[], prices: Amount[]): Notation {
  const all = [...amounts, ...prices]
  const isPlain = ({ suffix }: Amount): boolean => multipleOf(suffix) === 1
  const currencies = all.map(currencyOf)
  const pointIn = (some: Amount[]): string | undefined =>
    commonest(
      some.map(({ number }) => partsOf(number, null)[1]).filter(Boolean),
    )
  const point =
    pointIn(all.filter(isPlain)) ??
    (currencies.some((code) => code && takesDecimalDot(code)) ? "." : null)

  const [ofAmounts, ofPrices] = [amounts, prices].map((some) =>
    some.filter(isPlain).map(({ number }) => partsOf(number, point)),
  )
  const decimalsIn = (parts: string[][]): number =>
    parts.reduce((most, [, , rest]) => Math.max(most, rest.length), 0)
  const wholes = [...ofAmounts, ...ofPrices].map(([whole]) => whole)
  const group =
    commonest(wholes.flatMap((whole) => /\D/.exec(whole) ?? [])) ?? ""
  const affixes = commonest(
    all.map(({ prefix, suffix }) => `${prefix}\n${suffix}`),
  )
  const [prefix, suffix] = (affixes ?? "\n").split("\n")
  const zeroOf = ({ number }: Amount): number =>
    ZEROS.findLast((zero) => zero <= number.charCodeAt(0))!
  return {
    point,
    shortPoint: point ?? pointIn(all) ?? (/k/i.test(suffix) ? "." : ","),
    decimals: decimalsIn(ofAmounts) || decimalsIn(ofPrices),
    group,
    groupsLakhs:
      wholes.some((whole) => /,\d\d,/.test(whole)) ||
      (group === "," && currencies.includes("INR")),
    zero: commonest(all.map(zeroOf)) ?? ZEROS[0],
    prefix,
    suffix,
  }
}

function numberValue(number: string, point: string | null): Big {
  const [whole, , rest] = partsOf(number, point)
  return new Big(`${whole.replace(SEPARATOR, "")}.${rest}0`)
}

export function valueOf(amount: Amount, { point }: Notation): Big {
  const value = numberValue(amount.number, point)
  const multiple = multipleOf(amount.suffix)
  const whole = multiple === 1 ? value : value.times(multiple)
  return amount.isNegative ? whole.neg() : whole
}

/** A weight or a rate has decimals even on a bill whose amounts have none. */
export function quantityOf(number: string, { point, group }: Notation): Big {
  return numberValue(number, point ?? (group === "." ? "," : "."))
}

/** To the bill's decimals, half away from zero. */
export function rounded(value: Big, { decimals }: Notation): Big {
  return value.round(decimals, Big.roundHalfUp)
}

/** `like` lends its currency, where one amount is written in another's place. */
export function writeAmount(
  value: Big,
  notation: Notation,
  like: Pick<Amount, "prefix" | "suffix"> = notation,
): string {
  const { decimals, groupsLakhs, zero, shortPoint } = notation
  let { suffix } = like
  let { group } = notation
  let number = value.abs().toFixed(decimals)
  let point = notation.point ?? (group === "." ? "," : ".")
  if (multipleOf(suffix) > 1) {
    // Three decimals would be read back as thousands.
    const short = value.abs().div(multipleOf(suffix))
    if (short.round(2).eq(short)) number = short.toFixed()
    else suffix = suffix.replace(MULTIPLE, "")
    point = shortPoint
    group = point === "," ? "." : ","
  }
  const [whole, rest] = number.split(".")
  const groups = groupsLakhs ? /\B(?=(?:\d\d)*\d{3}$)/g : /\B(?=(?:\d{3})+$)/g
  const digits = (
    whole.replace(groups, group) + (rest ? point + rest : "")
  ).replace(/\d/g, (digit) => String.fromCharCode(zero + Number(digit)))
  return `${value.lt(0) ? "-" : ""}${like.prefix}${digits}${suffix}`
}
