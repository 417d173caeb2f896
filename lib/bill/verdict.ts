import type { Big } from "big.js"

import {
  isNear,
  sumOf,
  type Worked,
  type Working,
  workOut,
} from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import { isNameless } from "@/lib/bill/lists"
import { type BillModel, sumAbove } from "@/lib/bill/model"
import { findObstacle, isSize, type Obstacle } from "@/lib/bill/obstacles"
import { ADJUSTMENTS, TOTALS } from "@/lib/bill/roles"
import { adjustmentsBelow, isLastOfSeveral, isSettled } from "@/lib/bill/totals"
import { has } from "@/lib/bill/words"

/** What may be done about a bill's sums. */
export type Verdict =
  | { kind: "refused"; obstacle: Obstacle }
  /** Its total is borne out in a way that its lines do not spell out. */
  | { kind: "finished" }
  /** `working` has what each line should say. */
  | { kind: "worked"; working: Working; isDisputed: boolean }

/** Only a till goes on after the payments with a table of its taxes. */
function isFromTill({ entries, lines, taxTable }: BillModel): boolean {
  const payment = entries.findIndex(({ role }) => role === "paid")
  const isTaxRow = ({ role, percent, words, at }: Entry): boolean =>
    role === "aside" &&
    lines[at].fields.length > 2 &&
    (percent !== null || has(words, "tax"))
  return taxTable < Infinity || entries.slice(payment).some(isTaxRow)
}

function sumOfTyped(entries: Entry[]): Big {
  return sumOf(entries.flatMap(({ typed }) => typed ?? []))
}

/** Whether the total differs from the sum only in how a tax is stated. */
function isExplainedByTax(
  { entries, asTyped }: BillModel,
  totalLine: Entry,
): boolean {
  const stated = entries.filter(
    ({ role, words, percent }) =>
      role === "aside" && (percent || has(words, "tax")),
  )
  const withStated = sumAbove(asTyped, totalLine)!.plus(sumOfTyped(stated))
  const sums = [withStated]
  // The amount is given once whole, and once as its net and its tax.
  if (stated.length > 0 || entries.some(({ role }) => role === "tax"))
    sums.push(withStated.div(2))
  // The prices include the tax, which a subtotal takes out again.
  if (
    entries.some(
      ({ role, words }) => role === "subtotal" && has(words, "before"),
    )
  )
    sums.push(sumOfTyped(entries.filter(({ role }) => role === "item")))
  return sums.some((sum) => isNear(sum, totalLine.typed!))
}

/** A line that was read, but not surely enough to call the total wrong. */
function weakLine(model: BillModel, totalLine: Entry): Entry | undefined {
  const { lines } = model.asTyped
  const hasNames = lines.some(
    ({ entry }) => entry.role === "item" && entry.label.trim() !== "",
  )
  const isWeak = ({ entry, value, above }: Worked): boolean => {
    const { role, percent, product, words } = entry
    // Over three times its rate, it is the amount taxed or some other.
    if (role === "tax")
      return percent !== null && value.gt(above.times(percent).div(30))
    if (entry === totalLine)
      return entry.label.trim() === "" || isLastOfSeveral(model, entry)
    return (
      role === "item" &&
      ((hasNames && !product && isNameless(entry)) ||
        (has(words, "balance") && has(words, "before", "after")))
    )
  }
  return lines.find(isWeak)?.entry
}

/** A tax with no rate may be included, and "Tax book" may be a tax. */
function mayBeRight(
  { entries, asTyped }: BillModel,
  totalLine: Entry,
): boolean {
  const flat = entries.filter(({ role, percent }) => role === "tax" && !percent)
  return (
    isNear(
      sumAbove(asTyped, totalLine)!.minus(sumOfTyped(flat)),
      totalLine.typed!,
    ) ||
    entries.some(
      ({ role, otherRole }) =>
        role === "item" && otherRole && ADJUSTMENTS.includes(otherRole),
    )
  )
}

function corrected({
  entries,
  notation,
  agrees,
  isPerUnit,
}: BillModel): Working {
  const keeping = (keeps: (entry: Entry) => boolean): Working =>
    workOut(entries, notation, { keeps, isPerUnit })
  // In a bill that is right, a tax or a subtotal may be of some items only.
  const isPartial = ({ role, words, percent }: Entry): boolean =>
    role === "tax" ||
    (TOTALS.includes(role) && (percent !== null || has(words, "before")))
  const lenient = keeping((entry) => isSize(entry) || isPartial(entry))
  const isRight =
    agrees &&
    lenient.lines.every(({ entry, isChanged }) => !isChanged || !entry.typed)
  return isRight ? lenient : keeping(isSize)
}

export function judge(model: BillModel): Verdict {
  const { totalLine, agrees, entries } = model
  const obstacle = findObstacle(model)
  const isPaid = totalLine !== null && isSettled(model, totalLine.typed!)
  if (isPaid && isFromTill(model)) return { kind: "finished" }
  if (obstacle) return { kind: "refused", obstacle }

  const working = corrected(model)
  const hasItems = entries.some(({ role }) => role === "item")
  if (!totalLine || agrees || !hasItems)
    return { kind: "worked", working, isDisputed: false }
  const weak = weakLine(model, totalLine)
  if (isExplainedByTax(model, totalLine) || (weak && isPaid))
    return { kind: "finished" }
  if (weak)
    return { kind: "refused", obstacle: { reason: "unclearLine", at: weak.at } }

  const isDisputed =
    totalLine.role === "total" &&
    !working.sum.eq(totalLine.typed!) &&
    adjustmentsBelow(model).length === 0 &&
    !mayBeRight(model, totalLine)
  return { kind: "worked", working, isDisputed }
}
