import { Big } from "big.js"

import type { Entry } from "@/lib/bill/entries"
import { type Notation, rounded } from "@/lib/bill/notation"
import { SUMMED, TOTALS } from "@/lib/bill/roles"

export const ZERO = new Big(0)

/** Tills round to five cents. */
const COIN = new Big("0.05")

export function sumOf(values: Big[]): Big {
  return values.reduce((sum, value) => sum.plus(value), ZERO)
}

export function isNear(one: Big, other: Big): boolean {
  return one.minus(other).abs().lte(COIN)
}

/** A shop rounds down to a round figure by up to 5%, and up by a little. */
export function isRoundedFrom(total: Big, sum: Big): boolean {
  const off = sum.minus(total)
  if (off.eq(0)) return true
  if (total.lte(0)) return false
  // The largest of 1, 5, 10, 50 and so on that the total is a multiple of.
  const unit = new Big(10).pow(total.e - total.c.length + 1)
  const step = total.c[total.c.length - 1] === 5 ? unit.times(5) : unit
  if (off.abs().gte(step)) return false
  if (off.abs().lt(COIN)) return true
  if (off.gt(0)) return off.lte(sum.div(20))
  const isWhole = step.gte(1) && off.gt(-1) && off.abs().lte(sum.div(20))
  return isWhole || (off.abs().lte(step.div(2)) && off.abs().lte(sum.div(100)))
}

/** A difference of just one line's amount is a line that was added later. */
export function isTotalOf(total: Big, sum: Big, lines: Worked[]): boolean {
  if (!isRoundedFrom(total, sum)) return false
  const off = sum.minus(total)
  return (
    off.times(50).lte(sum.abs()) ||
    !lines.some(
      ({ entry, value }) => SUMMED.includes(entry.role) && value.eq(off),
    )
  )
}

/** A rounding that is typed with no sign goes whichever way is rounder. */
function roundingOf(typed: Big, sum: Big): Big {
  const digits = (value: Big): number => value.times(2).c.length
  return typed.gt(0) && digits(sum.minus(typed)) < digits(sum.plus(typed))
    ? typed.neg()
    : typed
}

/** What a line with a typed amount adds to `sum`. */
export function typedEffect({ role, typed }: Entry, sum: Big): Big {
  if (!typed || !SUMMED.includes(role)) return ZERO
  if (role === "discount") return typed.abs().neg()
  return role === "rounding" ? roundingOf(typed, sum) : typed
}

/**
 * Whether a tax's amount is the part of `gross` that its rate would be.
 * `rates` is its rate and that of any tax beside it.
 */
export function isTaxWithin(
  { typed, percent, step }: Entry,
  gross: Big,
  rates: Big,
): boolean {
  if (!typed || !percent || typed.eq(0)) return false
  const isShare = (whole: Big): boolean =>
    gross.times(percent).div(whole).minus(typed).abs().lt(Math.max(step, 0.02))
  return isShare(rates.plus(100)) && !isShare(new Big(100))
}

/** What a line should say. A discount's value is negative. */
export type Worked = {
  entry: Entry
  value: Big
  isChanged: boolean
  /** The sum of the lines above it. */
  above: Big
}

export type Working = {
  lines: Worked[]
  /** Of the items and adjustments. */
  sum: Big
}

export type WorkOptions = {
  /** Whether this line's typed amount stands, even if it is wrong. */
  keeps(entry: Entry): boolean
  /** `2 Tea 15` is 30. */
  isPerUnit: boolean
}

/** The running figures on the way down a bill. */
type Sums = {
  all: Big
  items: Big
  /** `all` at the last total, if only items have come since. */
  atSection: Big | null
  /** What taxes that follow one another share. */
  taxBase: Big
  lastValue: Big
}

/** The values that would be right for a line, the likeliest first. */
function rightValues(
  { role, product, percent }: Entry,
  sums: Sums,
  isLast: boolean,
): Big[] {
  const { all, items, atSection, taxBase, lastValue } = sums
  if (TOTALS.includes(role)) {
    const section =
      atSection && !atSection.eq(all) ? [all.minus(atSection)] : []
    if (isLast) return [all]
    return role === "total" ? [...section, all] : [...section, all, items]
  }
  const sign = role === "discount" ? -1 : 1
  if (product) return [product.value.times(sign)]
  if (!percent || role === "item" || role === "rounding") return []
  const bases = [role === "tax" ? taxBase : all, items, lastValue]
  return bases.map((base) => base.times(percent).times(sign).times("0.01"))
}

/** Works down the lines as a till would. */
export function workOut(
  all: Entry[],
  notation: Notation,
  { keeps, isPerUnit }: WorkOptions,
): Working {
  const entries = all.filter(
    ({ role }) => SUMMED.includes(role) || TOTALS.includes(role),
  )
  const lines: Worked[] = []
  const sums: Sums = {
    all: ZERO,
    items: ZERO,
    atSection: null,
    taxBase: ZERO,
    lastValue: ZERO,
  }
  for (const entry of entries) {
    const { role, typed, count } = entry
    const isTotal = TOTALS.includes(role)
    const above = sums.all
    const values = rightValues(entry, sums, lines.length === entries.length - 1)
    const given = isTotal ? typed : typed && typedEffect(entry, above)
    const isRight = (value: Big): boolean => {
      if (isTotal) return lines.length === 0 || isTotalOf(given!, value, lines)
      return value.minus(given!).abs().lt(entry.step)
    }
    const stands =
      given !== null &&
      (values.length === 0 || keeps(entry) || values.some(isRight))
    let value = stands ? given : rounded(values[0] ?? ZERO, notation)
    if (isPerUnit && role === "item") value = value.times(count)

    // What follows a rounded total builds on it.
    if (!isTotal) sums.all = above.plus(value)
    else if (stands && isRight(above)) sums.all = value
    if (role === "item") sums.items = sums.items.plus(value)
    else sums.atSection = isTotal ? sums.all : null
    if (role !== "tax") sums.taxBase = sums.all
    sums.lastValue = value
    lines.push({ entry, value, isChanged: !stands, above })
  }
  return { lines, sum: sums.all }
}
