import type { Big } from "big.js"

import {
  isNear,
  isRoundedFrom,
  sumOf,
  typedEffect,
  ZERO,
} from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import { type BillModel, sumAbove } from "@/lib/bill/model"
import type { Obstacle } from "@/lib/bill/obstacles"
import { ADJUSTMENTS, BALANCES, type Role, TOTALS } from "@/lib/bill/roles"
import { has } from "@/lib/bill/words"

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
  const payments = typedIn(model, "paid")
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

/** `sum` is what the corrected lines come to. */
export function isDisputed(model: BillModel, sum: Big): boolean {
  const { totalLine, agrees, asTyped, entries } = model
  if (
    totalLine?.role !== "total" ||
    agrees ||
    adjustmentsBelow(model).length > 0
  )
    return false
  const total = totalLine.typed!
  const above = asTyped.lines.filter(({ entry }) => entry.at < totalLine.at)
  if (
    !above.some(({ entry }) => entry.role === "item") ||
    isRoundedFrom(total, sum)
  )
    return false

  // It may be right in a way that its lines do not spell out.
  const typedSum = sumAbove(asTyped, totalLine)!
  const taxes = above.filter(
    ({ entry }) => entry.role === "tax" && !entry.percent,
  )
  const excuses = [
    typedSum.minus(sumOf(taxes.map(({ value }) => value))),
    ...entries
      .filter(
        ({ role, typed, words }) =>
          role === "aside" && typed && has(words, "tax"),
      )
      .map(({ typed }) => typedSum.plus(typed!)),
  ]
  return (
    !above.some(
      ({ entry }) =>
        entry.role === "item" &&
        entry.otherRole &&
        !TOTALS.includes(entry.otherRole) &&
        entry.otherRole !== "paid" &&
        entry.otherRole !== "change",
    ) && !excuses.some((excuse) => isRoundedFrom(total, excuse))
  )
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
    return !obstacle && hasBalance && isSettled(asTyped.sum)
      ? asTyped.sum
      : null

  const typed = totalLine.typed!
  const below = adjustmentsBelow(model)
  const adjusted = typed.plus(
    sumOf(below.map((entry) => typedEffect(entry, typed))),
  )
  if (below.length > 0 && isSettled(adjusted)) return adjusted
  if (isSettled(typed) && !typed.eq(0)) return typed
  if (below.some(({ role }) => role !== "rounding")) return null
  if (totalLine.role !== "total" || obstacle?.reason === "mixedCurrencies")
    return null
  if (agrees) return adjusted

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
