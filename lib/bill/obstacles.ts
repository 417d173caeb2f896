import type { Big } from "big.js"

import { sumOf } from "@/lib/bill/arithmetic"
import type { Entry } from "@/lib/bill/entries"
import { isNameless, isSure, looksLikePrices } from "@/lib/bill/lists"
import type { BillModel } from "@/lib/bill/model"
import { currencyOf } from "@/lib/bill/notation"
import { SUMMED, TOTALS } from "@/lib/bill/roles"
import { withLatinDigits } from "@/lib/digits"

export type AddUpRefusal =
  | "noPrices"
  | "unclearLine"
  | "mixedCurrencies"
  /** An item stands under the last total. */
  | "belowTotal"

/** Why a bill cannot be added up, and the line that is the cause. */
export type Obstacle = { reason: AddUpRefusal; at: number | null }

const MOST_WORDS_IN_A_NAME = 6

/** The ISO code or sign of each line that has one. */
export function currenciesOf({ entries }: BillModel): [Entry, string][] {
  const all = entries.flatMap((entry): [Entry, string][] => {
    const amount = entry.amount ?? entry.product?.price
    const code =
      amount && !["aside", "struck"].includes(entry.role) && currencyOf(amount)
    return code ? [[entry, code]] : []
  })
  // Beside another currency, the SR of `7.90 SR` is a tax code.
  const sure = all.filter(
    ([{ amount }]) => !/^\s*[A-Z]{2}$/.test(amount?.suffix ?? ""),
  )
  return sure.length > 0 ? sure : all
}

function isShort(text: string): boolean {
  return text.trim().split(/\s+/).length <= MOST_WORDS_IN_A_NAME
}

/** Items with no total, product or tax among them must look like a price list. */
function isBill({ entries, lines }: BillModel): boolean {
  const items = entries.filter(
    ({ role, doubt }) => role === "item" && doubt !== "unclear",
  )
  const isTill = ({ role, product, typed, percent }: Entry): boolean =>
    (role === "item" && product !== null) ||
    role === "total" ||
    (!["item", "aside", "struck"].includes(role) && (typed ?? percent) !== null)
  if (items.length === 0)
    return TOTALS.includes(entries[0]?.role) && entries[0].typed !== null
  if (entries.some(isTill)) return true
  const named = items.filter(({ label }) => isShort(label))
  if (2 * named.length < items.length) return false
  if (items.length > 1) return items.every(isSure) || looksLikePrices(items)
  return (
    (isSure(items[0]) && lines.every(({ text }) => isShort(text))) ||
    lines.filter(({ fields }) => fields.length > 0).length === 1
  )
}

/** How far apart two values are, as a factor of 1 or more. */
function factorBetween(one: Big, other: Big): number {
  const factor = Math.abs(Number(one) / Number(other))
  return Math.max(factor, 1 / factor)
}

/** In `Plywood 8 x 4 1200` the product is a size, and the amount stands. */
export function isSize({ product, typed }: Entry): boolean {
  return (
    product !== null &&
    typed !== null &&
    factorBetween(typed, product.value) > 10
  )
}

/** An amount too far from its product to be a slip, and too near for a size. */
function isOddProduct(entry: Entry): boolean {
  const { product, typed } = entry
  if (!product || !typed || isSize(entry)) return false
  const isOldQuantity =
    !product.unitPrice.eq(0) && typed.mod(product.unitPrice).eq(0)
  return factorBetween(typed, product.value) > 2 && !isOldQuantity
}

/** A last line that equals those above it, hardly by chance, may be a total. */
function unnamedTotal(items: Entry[]): Entry | undefined {
  const values = items.map(({ typed, product }) => typed ?? product!.value)
  const last = values.pop()
  return values.length > (last?.round().eq(last) ? 2 : 1) &&
    last?.eq(sumOf(values))
    ? items[items.length - 1]
    : undefined
}

/** The lines among the items, or next to them, whose digits were not read. */
function unreadLines({ entries, unread, lines }: BillModel): number[] {
  const summed = entries.filter(({ role }) => SUMMED.includes(role))
  if (summed.length === 0) return []
  const first = summed[0].at
  const last = summed[summed.length - 1].at
  const total = entries.findLast(({ role }) => role === "total")?.at ?? last
  const nameless = new Set(entries.filter(isNameless).map(({ at }) => at))
  const mayBeItem = (at: number): boolean =>
    /(?:^|\s)(?:[\d.,]+\s|\S{0,3}\d\S*$)/.test(
      withLatinDigits(lines[at].text.slice(-40)),
    )
  return unread.filter((at) => {
    if (nameless.has(at + 1)) return false
    if (at > first && at < Math.max(last, total)) return true
    return (at === first - 1 || at === last + 1) && mayBeItem(at)
  })
}

export function findObstacle(model: BillModel): Obstacle | null {
  const { entries, agrees, totalLine, asTyped } = model
  const currencies = currenciesOf(model)
  const foreign = currencies.find(([, code]) => code !== currencies[0][1])
  if (foreign) return { reason: "mixedCurrencies", at: foreign[0].at }
  const unread = unreadLines(model)
  if (!isBill(model))
    return unread.length > 0
      ? { reason: "unclearLine", at: unread[0] }
      : { reason: "noPrices", at: null }

  const items = entries.filter(({ role }) => role === "item")
  const total = entries.findLast(
    ({ role }) => role === "total" || role === "subtotal",
  )
  const below = total?.role === "total" && items.find(({ at }) => at > total.at)
  if (below) return { reason: "belowTotal", at: below.at }
  if (agrees && totalLine === total) return null

  const unclear = [
    ...entries.filter(
      (entry) => entry.doubt === "unclear" || isOddProduct(entry),
    ),
    ...(asTyped.sum.lt(0)
      ? asTyped.lines
          .filter(({ value }) => value.lt(0))
          .map(({ entry }) => entry)
      : []),
    ...(total ? [] : [unnamedTotal(items) ?? []].flat()),
  ]
  const at = Math.min(...unclear.map((entry) => entry.at), ...unread)
  return at === Infinity ? null : { reason: "unclearLine", at }
}
