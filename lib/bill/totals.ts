import type { Big } from "big.js"

import {
  isNear,
  isRoundedFrom,
  sumOf,
  typedEffect,
  type Worked,
  ZERO,
} from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import { isNameless } from "@/lib/bill/lists"
import { type BillModel, sumAbove } from "@/lib/bill/model"
import type { Obstacle } from "@/lib/bill/obstacles"
import { ADJUSTMENTS, BALANCES, type Role, TOTALS } from "@/lib/bill/roles"
import { has } from "@/lib/bill/words"

const MOST_PAYMENTS = 5

function typedIn({ entries }: BillModel, ...roles: Role[]): Big[] {
  return entries.flatMap(({ role, typed }) =>
    typed && roles.includes(role) ? typed.abs() : [],
  )
}

/** Null if the bill names no amount as paid. */
export function paidOf(model: BillModel, total: Big): Big | null {
  const payments = typedIn(model, "paid")
  if (payments.length === 0) return null
  // Tills print the total again as paid, beside the note that was handed over.
  const largest = payments.reduce((one, other) => (one.gt(other) ? one : other))
  return largest.gte(total) ? largest : sumOf(payments)
}

/** The totals that the payments and what is left of them would bear out. */
function settledAmounts(model: BillModel): Big[] {
  const payments = typedIn(model, "paid").slice(0, MOST_PAYMENTS)
  const left = [
    ...typedIn(model, "change", "balance").map((one) => one.neg()),
    ...typedIn(model, "due", "balance"),
  ]
  return [...payments, sumOf(payments)]
    .filter((paid) => paid.gt(0))
    .flatMap((paid) =>
      (left.length > 0 ? left : [ZERO]).map((rest) => paid.plus(rest)),
    )
}

/** The taxes, discounts and rounding under the last total. */
function adjustmentsBelow({ entries, totalLine }: BillModel): Entry[] {
  return entries.filter(
    ({ role, at, typed }) =>
      at > totalLine!.at && ADJUSTMENTS.includes(role) && !typed?.eq(0),
  )
}

/** A receipt that goes on after its payments, as with a table of taxes. */
function isFromTill({ entries, taxTable }: BillModel): boolean {
  const payment = entries.findIndex(({ role }) => role === "paid")
  const isTaxOrTotal = ({ role, percent, words }: Entry): boolean =>
    role === "aside" && (percent !== null || has(words, "tax", "total"))
  return taxTable < Infinity || entries.slice(payment).some(isTaxOrTotal)
}

/** Far more than its rate gives, so that it is the amount taxed or some other. */
function isFarOverRate({
  entry: { role, percent },
  value,
  above,
}: Worked): boolean {
  return (
    role === "tax" && percent !== null && value.gt(above.times(percent).div(30))
  )
}

/** Whether the total is right in a way that the lines do not spell out. */
function isExcused(model: BillModel, totalLine: Entry): boolean {
  const { entries, asTyped } = model
  const total = totalLine.typed!
  const sum = sumAbove(asTyped, totalLine)!
  const taxes = entries.filter(
    ({ role, typed, words, percent }) =>
      typed && (has(words, "tax") || (role === "aside" && percent)),
  )
  const taxOf = (isCounted: (tax: Entry) => boolean): Big =>
    sumOf(taxes.filter(isCounted).map(({ typed }) => typed!))
  const withIncluded = sum.plus(taxOf(({ role }) => role === "aside"))
  const sums = [
    sum.minus(taxOf(({ role, percent }) => role === "tax" && !percent)),
    withIncluded,
    // The amount is given once whole, and once as its net and its tax.
    ...(taxes.length > 0 ? [withIncluded.div(2)] : []),
  ]
  const isSettled = settledAmounts(model).some((one) => isNear(one, total))
  return (
    sums.some((one) => isNear(total, one)) || (isSettled && isFromTill(model))
  )
}

/** Whether it totals only the items since another total, as a second bill would. */
function isLastOfSeveral({ asTyped }: BillModel, totalLine: Entry): boolean {
  const totals = asTyped.lines.filter(({ entry }) => entry.role === "total")
  const [earlier, last] = totals.slice(-2)
  return (
    last?.entry === totalLine && last.above.minus(earlier.above).eq(last.value)
  )
}

/** `sum` is what the corrected lines come to. */
export function isDisputed(model: BillModel, sum: Big): boolean {
  const { totalLine, agrees, entries } = model
  if (totalLine?.role !== "total" || agrees || sum.eq(totalLine.typed!))
    return false
  const items = entries.filter(({ role }) => role === "item")
  // Figures with no name or product may be anything, unless all lines are so.
  const lone = items.filter((item) => !item.product && isNameless(item))
  const isUnderstood =
    items.length > 0 &&
    totalLine.label.trim() !== "" &&
    !isLastOfSeveral(model, totalLine) &&
    (lone.length === 0 || items.every(({ label }) => label.trim() === "")) &&
    !items.some(
      ({ otherRole }) => otherRole && ADJUSTMENTS.includes(otherRole),
    ) &&
    !model.asTyped.lines.some(isFarOverRate) &&
    adjustmentsBelow(model).length === 0
  return isUnderstood && !isExcused(model, totalLine)
}

/** The total of a bill that is not disputed, or null in doubt. */
export function totalOf(
  model: BillModel,
  obstacle: Obstacle | null,
): Big | null {
  const { totalLine, entries, agrees, asTyped } = model
  const settled = settledAmounts(model)
  const isSettled = (value: Big): boolean =>
    settled.some((one) => isNear(one, value))
  const hasBalance = typedIn(model, ...BALANCES).length > 0
  if (!totalLine)
    return !obstacle && isSettled(asTyped.sum) ? asTyped.sum : null

  const typed = totalLine.typed!
  const below = adjustmentsBelow(model)
  const adjusted = typed.plus(
    sumOf(below.map((entry) => typedEffect(entry, typed))),
  )
  if (below.length > 0 && isSettled(adjusted)) return adjusted
  if (isSettled(typed) && !typed.eq(0)) return typed
  const isRounding = ({ role, typed: by }: Entry): boolean =>
    role === "rounding" && by !== null && by.abs().times(10).lt(typed)
  if (!below.every(isRounding)) return null
  if (totalLine.role !== "total" || obstacle?.reason === "mixedCurrencies")
    return null
  if (agrees) return adjusted
  if (isLastOfSeveral(model, totalLine)) return null

  const totals = entries.filter(
    (entry) => entry.typed && TOTALS.includes(entry.role),
  )
  const paid = totals.findLast((entry) => hasBalance && isSettled(entry.typed!))
  if (paid) return paid.typed
  const isSplit = totalLine.label.trim() === ""
  const isLargest = totals.every(
    (entry) => entry.role !== "total" || entry.typed!.lte(typed.plus("0.05")),
  )
  return isSplit ||
    !isLargest ||
    typed.lte(0) ||
    (hasBalance && settled.length > 0)
    ? null
    : adjusted
}

/** Null if the bill says that it was paid, or that some is left, but not how. */
export function dueOf(model: BillModel, total: Big): Big | null {
  const { entries, totalLine } = model
  const paid = paidOf(model, total)
  const left = total.minus(paid ?? 0)
  const isOpen = ({ role, typed, words, at }: Entry): boolean => {
    if (role === "paid") return !typed && !paid && has(words, "paid")
    if (role === "item") return totalLine !== null && at === totalLine.at + 1
    const says = role === "due" || (role === "balance" && left.gt(0))
    return (
      says && typed !== null && left.gt(0) && !isRoundedFrom(typed.abs(), left)
    )
  }
  if (entries.some(isOpen) || total.lt(0)) return null
  const gaveChange = typedIn(model, "change").some((change) => change.gt(0))
  if (gaveChange && left.gt(0)) return null
  return left.gt("0.05") || !paid ? left : ZERO
}
