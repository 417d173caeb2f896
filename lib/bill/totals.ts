import type { Big } from "big.js"

import {
  isNear,
  isRoundedFrom,
  sumOf,
  typedEffect,
  ZERO,
} from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import type { BillModel } from "@/lib/bill/model"
import type { Obstacle } from "@/lib/bill/obstacles"
import { ADJUSTMENTS, BALANCES, type Role } from "@/lib/bill/roles"
import { has } from "@/lib/bill/words"

/** Each is tried against each, and no bill has more. */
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

/** Whether the payments and what is left of them bear out this total. */
export function isSettled(model: BillModel, total: Big): boolean {
  const payments = typedIn(model, "paid").slice(0, MOST_PAYMENTS)
  const left = [
    ...typedIn(model, "change", "balance").map((one) => one.neg()),
    ...typedIn(model, "due", "balance"),
  ]
  const rests = left.length > 0 ? left.slice(0, MOST_PAYMENTS) : [ZERO]
  return [...payments, sumOf(payments)].some(
    (paid) =>
      paid.gt(0) && rests.some((rest) => isNear(paid.plus(rest), total)),
  )
}

/** The taxes, discounts and rounding under the last total. */
export function adjustmentsBelow({ entries, totalLine }: BillModel): Entry[] {
  return entries.filter(
    ({ role, at, typed }) =>
      at > totalLine!.at && ADJUSTMENTS.includes(role) && !typed?.eq(0),
  )
}

/** Whether it totals only the items since another total, as a second bill would. */
export function isLastOfSeveral(
  { asTyped }: BillModel,
  totalLine: Entry,
): boolean {
  const totals = asTyped.lines.filter(({ entry }) => entry.role === "total")
  const [earlier, last] = totals.slice(-2)
  return (
    last?.entry === totalLine && last.above.minus(earlier.above).eq(last.value)
  )
}

/** For a total line that its items do not bear out, and that is not disputed. */
function unconfirmedTotal(model: BillModel, totalLine: Entry): Big | null {
  const typed = totalLine.typed!
  const totals = model.entries
    .flatMap(({ role, typed: value }) => (role === "total" && value) || [])
    .slice(-MOST_PAYMENTS)
  // Where the bill shows its change, that must come from one of its totals.
  if (
    typedIn(model, "paid").length > 0 &&
    typedIn(model, ...BALANCES).length > 0
  )
    return totals.findLast((total) => isSettled(model, total)) ?? null
  const isSure =
    typed.gt(0) &&
    totalLine.label.trim() !== "" &&
    !isLastOfSeveral(model, totalLine) &&
    totals.every((total) => total.lt(typed) || isNear(total, typed))
  return isSure ? typed : null
}

/** The total of a bill that is not disputed, or null in doubt. */
export function totalOf(
  model: BillModel,
  obstacle: Obstacle | null,
): Big | null {
  const { totalLine, agrees, asTyped } = model
  if (!totalLine)
    return !obstacle && isSettled(model, asTyped.sum) ? asTyped.sum : null

  const typed = totalLine.typed!
  const below = adjustmentsBelow(model)
  const change = sumOf(below.map((entry) => typedEffect(entry, typed)))
  const settled = [typed.plus(change), typed].find(
    (one) => one.gt(0) && isSettled(model, one),
  )
  if (settled) return settled

  const isRounding = ({ role, typed: by }: Entry): boolean =>
    role === "rounding" && by !== null && by.abs().times(10).lt(typed)
  if (
    totalLine.role !== "total" ||
    !below.every(isRounding) ||
    obstacle?.reason === "mixedCurrencies"
  )
    return null
  return (
    (agrees ? typed : unconfirmedTotal(model, totalLine))?.plus(change) ?? null
  )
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
