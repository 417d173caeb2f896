import type { Big } from "big.js"

import {
  isNear,
  isRoundedFrom,
  isTaxWithin,
  sumOf,
  typedEffect,
  ZERO,
} from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import {
  ADJUSTMENTS,
  BALANCES,
  type Role,
  SUMMED,
  TOTALS,
} from "@/lib/bill/roles"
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
  /** The sum before the taxes that have just come. */
  untaxed: Big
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
    if (paid || (!typed && role === "balance")) return role
    if (role === "due" && isLast) {
      const isSum = typed && (!last || isRoundedFrom(typed, sum))
      return isSum && !(last && TOTALS.includes(last.role)) ? "total" : role
    }
    return (total && isLast) || !typed ? role : "item"
  }
  // Nobody hands over 4421, so those are a card's last digits.
  const isCardEnding =
    /^\d{3}[1-46-9]$/.test(entry.amount?.number ?? "") && typed!.gt(sum.plus(1))
  if (role === "paid" && isCardEnding && !has(words, "paid")) return "aside"
  if (role === "total" && paid?.gt(0) && typed?.eq(sum.minus(paid)))
    return "due"
  // "Total incluslve of tax" or "After rounding" is known by its amount.
  const mayBeTotal =
    role === "rounding" || (role === "tax" && has(words, "total", "subtotal"))
  if (mayBeTotal && typed?.eq(sum) && !sum.eq(0)) return "total"
  if (!typed || (role !== "item" && !otherRole)) return role
  const isSetOff = last !== null && last.at < entry.at - 1
  if (isSetOff && entry.label.trim() === "" && !entry.product && typed.eq(sum))
    return "total"

  if (
    role === "aside" &&
    isLast &&
    !total &&
    typed.eq(sum) &&
    has(words, "total")
  )
    return "total"
  if (otherRole && TOTALS.includes(otherRole)) {
    if (otherRole === "total" && has(words.slice(0, 1), "total") && isLast)
      return "total"
    if (otherRole === "total" ? isRoundedFrom(typed, sum) : typed.eq(sum))
      return otherRole
  }
  if (role !== "item") return role
  if (otherRole === "discount" && typed.lt(0)) return otherRole
  if (!total) return role
  if (
    otherRole &&
    (isLast ? !TOTALS.includes(otherRole) : ADJUSTMENTS.includes(otherRole))
  )
    return otherRole
  // Under a total, a line that repeats the sum is another total or a payment.
  if (!isNear(typed.abs(), sum)) return role
  if (!last || TOTALS.includes(last.role)) return isLast ? "aside" : role
  return last.role === "item" ? role : "total"
}

/** The rates of a tax and of the taxes directly beside it. */
function ratesAround(entries: Entry[], index: number): Big {
  const near = entries.slice(Math.max(0, index - 1), index + 2)
  return sumOf(
    near.flatMap(({ role, percent }) => (role === "tax" && percent) || []),
  )
}

function goPast(entry: Entry, above: Above): void {
  const { role, typed, product, percent } = entry
  if (TOTALS.includes(role)) {
    above.sum = above.total = typed ?? above.sum
  } else if (role === "paid") {
    above.paid = typed ? typed.abs().plus(above.paid ?? 0) : above.paid
  } else if (SUMMED.includes(role)) {
    const share =
      percent &&
      above.untaxed.times(percent).div(role === "discount" ? -100 : 100)
    const value = typed
      ? typedEffect(entry, above.sum)
      : (product?.value ?? share)
    above.sum = above.sum.plus(value ?? 0)
  }
  if (role !== "tax") above.untaxed = above.sum
  above.last = entry
}

/**
 * Gives each line the role that its place and the arithmetic show it to have.
 * `taxTable` is the line where a table of taxes starts, which ends a bill too.
 */
export function settleRoles(read: Entry[], taxTable: number): Entry[] {
  const entries = joinLoneAmounts(read)
  const isPayment = ({ role, typed }: Entry): boolean =>
    typed !== null && (role === "paid" || role === "change")
  const firstTotal =
    entries.find(({ role }) => TOTALS.includes(role))?.at ?? Infinity
  const payment = entries.find(
    (entry) => entry.at > firstTotal && isPayment(entry),
  )
  const end = Math.min(
    payment?.at ?? Infinity,
    taxTable > firstTotal ? taxTable : Infinity,
  )
  const lastTotal =
    entries.findLast(({ role, at }) => role === "total" && at < end)?.at ?? -1

  const above: Above = {
    sum: ZERO,
    untaxed: ZERO,
    total: null,
    paid: null,
    last: null,
  }
  return entries.map((entry, index) => {
    const isIncluded =
      entry.role === "tax" &&
      isTaxWithin(entry, above.untaxed, ratesAround(entries, index))
    let role: Role = "aside"
    if (entry.role === "struck") return entry
    if (entry.at > end) role = roleAfterPayment(entry, above)
    else if (!isIncluded)
      role = roleAboveTotal(entry, above, entry.at > lastTotal)
    const settled = {
      ...entry,
      role,
      doubt: role === "total" && entry.role === "item" ? null : entry.doubt,
    }
    if (role !== "aside") goPast(settled, above)
    return settled
  })
}
