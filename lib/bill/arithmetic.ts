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

/** Whether a tax's amount is the part of `gross` that its rate would be. */
export function isTaxWithin(
  { role, typed, percent }: Entry,
  gross: Big,
): boolean {
  if (role !== "tax" || !typed || !percent || typed.eq(0)) return false
  const within = gross.times(percent).div(percent.plus(100))
  const onTop = gross.times(percent).div(100)
  const missBy = (value: Big): Big => value.minus(typed).abs()
  const unit = typed.round().eq(typed) ? 1 : "0.02"
  return missBy(within).lt(unit) && missBy(onTop).gte(unit)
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
  isPerUnit?: boolean
}

/** Works down the lines as a till would. */
export function workOut(
  entries: Entry[],
  notation: Notation,
  { keeps, isPerUnit }: WorkOptions,
): Working {
  const lastTotal = entries.findLast(({ role }) => TOTALS.includes(role))
  const lines: Worked[] = []
  let sum = ZERO
  let sectionStart = ZERO
  let hasSectionItems = false
  let taxBase = ZERO
  let goods = ZERO

  /** The right values for the line, the likeliest first. */
  function valuesOf(entry: Entry): Big[] {
    const { role, product, percent } = entry
    const above = lines[lines.length - 1]
    if (TOTALS.includes(role)) {
      const section = sum.minus(sectionStart)
      const isSection = entry !== lastTotal && hasSectionItems
      return isSection ? [section, sum] : [sum, section, goods]
    }
    if (product)
      return [role === "discount" ? product.value.neg() : product.value]
    if (!percent || role === "item" || role === "rounding") return []
    if (above?.entry.role !== "tax") taxBase = sum
    const rate = percent.div(role === "discount" ? -100 : 100)
    const bases = [role === "tax" ? taxBase : sum, goods, above?.value ?? ZERO]
    return bases.map((base) => base.times(rate))
  }

  for (const entry of entries) {
    const { role, typed, count } = entry
    const isTotal = TOTALS.includes(role)
    if (!isTotal && !SUMMED.includes(role)) continue
    const values = valuesOf(entry)
    const given = isTotal ? typed : typed && typedEffect(entry, sum)
    const unit = given?.round().eq(given) ? "1" : `1e-${notation.decimals}`
    const isRight = (value: Big): boolean =>
      isTotal
        ? isRoundedFrom(given!, value)
        : value.minus(given!).abs().lt(unit)
    const stands =
      given !== null &&
      (values.length === 0 || keeps(entry) || values.some(isRight))
    let value = stands ? given : rounded(values[0] ?? ZERO, notation)
    if (isPerUnit && role === "item") value = value.times(count)
    lines.push({ entry, value, isChanged: !stands, above: sum })

    if (isTotal) {
      // What follows a rounded total builds on it. A first total has no items.
      if (lines.length === 1 || isRoundedFrom(value, sum)) sum = value
      sectionStart = sum
    } else sum = sum.plus(value)
    if (role === "item") goods = goods.plus(value)
    hasSectionItems = role === "item" || (hasSectionItems && !isTotal)
  }
  return { lines, sum }
}
