import type { Big } from "big.js"

import {
  isNear,
  isRoundedFrom,
  isTaxWithin,
  typedEffect,
  ZERO,
} from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import { BALANCES, type Role, SUMMED, TOTALS } from "@/lib/bill/roles"
import { has } from "@/lib/bill/words"

/** `TOTAL:` on one line and its amount alone on the next are one entry. */
function joinLoneAmounts(entries: Entry[]): Entry[] {
  const isSplit = (label?: Entry, lone?: Entry): boolean =>
    label?.amount === null &&
    label.role !== "item" &&
    lone?.at === label.at + 1 &&
    lone.amount !== null &&
    lone.label.trim() === ""
  return entries.flatMap((entry, index) => {
    if (isSplit(entry, entries[index + 1])) return []
    const above = entries[index - 1]
    if (!isSplit(above, entry)) return entry
    return { ...entry, role: above.role, words: above.words, doubt: null }
  })
}

/** What is known of a bill on the way down it. */
type Above = {
  /** The last total, and whatever was added since. */
  sum: Big
  total: Big | null
  paid: Big | null
  last: Entry | null
}

/** Once a total has been paid, what follows only says more about it. */
function roleAfterPayment(entry: Entry, { last }: Above): Role {
  const role = entry.role === "item" ? (entry.otherRole ?? "item") : entry.role
  if (role === "paid" || BALANCES.includes(role)) return role
  const followsPayment = last?.role === "paid" && last.at === entry.at - 1
  return role === "total" && followsPayment ? "due" : "aside"
}

function roleAboveTotal(entry: Entry, above: Above, isLast: boolean): Role {
  const { role, otherRole, typed, words } = entry
  const { sum, total, paid, last } = above
  if (role === "due" || role === "balance") {
    if (paid) return role
    if (role === "due" && isLast)
      return last && TOTALS.includes(last.role) ? role : "total"
    return total && isLast ? role : "item"
  }
  if (role === "total" && paid && typed?.eq(sum.minus(paid))) return "due"
  if (isTaxWithin(entry, sum)) return "aside"
  if (!typed || (role !== "item" && !otherRole)) return role

  const isSum = last !== null && !sum.eq(0) && isRoundedFrom(typed, sum)
  if (otherRole && TOTALS.includes(otherRole)) {
    if (otherRole === "total" && has(words.slice(0, 1), "total") && isLast)
      return "total"
    if (otherRole === "total" ? isSum : typed.eq(sum)) return otherRole
  }
  if (role !== "item") return role
  if (otherRole === "discount" && typed.lt(0)) return otherRole
  if (!total) return role
  if (otherRole && !TOTALS.includes(otherRole)) return otherRole
  // Under a total, a line that repeats the sum is another total or a payment.
  if (!isNear(typed.abs(), sum)) return role
  if (!last || TOTALS.includes(last.role)) return isLast ? "aside" : role
  return last.role === "item" ? role : "total"
}

/** Gives each line the role that its place and the arithmetic show it to have. */
export function settleRoles(read: Entry[]): Entry[] {
  const entries = joinLoneAmounts(read)
  const firstTotal = entries.findIndex(({ role }) => TOTALS.includes(role))
  const payment = entries.findIndex(
    ({ role, typed }, index) =>
      index > firstTotal && firstTotal >= 0 && typed && role === "paid",
  )
  const lastTotal = entries.findLastIndex(
    ({ role }, index) => role === "total" && (payment < 0 || index < payment),
  )
  const above: Above = { sum: ZERO, total: null, paid: null, last: null }
  let isPaidUp = false
  return entries.map((unsettled, index) => {
    const role = isPaidUp
      ? roleAfterPayment(unsettled, above)
      : roleAboveTotal(unsettled, above, index > lastTotal)
    const entry = { ...unsettled, role }
    const { typed, product, doubt } = entry
    if (role === "aside" || doubt === "skipped") return entry
    if (typed && TOTALS.includes(role)) above.sum = above.total = typed
    else if (typed && role === "paid")
      above.paid = typed.abs().plus(above.paid ?? 0)
    else if (SUMMED.includes(role))
      above.sum = above.sum.plus(
        typed ? typedEffect(entry, above.sum) : (product?.value ?? 0),
      )
    isPaidUp ||=
      ((firstTotal >= 0 && index > firstTotal) || above.total !== null) &&
      typed !== null &&
      ["paid", "change"].includes(role)
    above.last = entry
    return entry
  })
}
