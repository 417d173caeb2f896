// What the lines of a list say about one another.

import type { Doubt } from "@/lib/bill/doubts"
import type { Entries, Entry } from "@/lib/bill/entries"
import { hasFigures, type TypedLine } from "@/lib/bill/fields"
import { SUMMED, TOTALS } from "@/lib/bill/roles"
import { has } from "@/lib/bill/words"
import { isBare } from "@/lib/markup/amounts"

/** No price in one list is this many times another. */
const WIDEST_RANGE = 1000

export function isSure({ amount, product }: Entry): boolean {
  return product !== null || (amount !== null && !isBare(amount))
}

/** Bare numbers are prices if their names differ and they are of like size. */
export function looksLikePrices(items: Entry[]): boolean {
  const values = items
    .map(({ typed }) => Math.abs(Number(typed)))
    .filter(Boolean)
  const names = new Set(items.map(({ label }) => label.trim().toLowerCase()))
  const isOneName =
    names.size === 1 && !names.has("") && new Set(values).size > 1
  return !isOneName && Math.max(...values) <= WIDEST_RANGE * Math.min(...values)
}

/** A row of figures, perhaps after a code, whose name is on another line. */
export function isNameless({ role, label }: Entry): boolean {
  return (
    role === "item" &&
    (/\d/.test(label)
      ? !/(?:^|\s)[^\s\d]{3}\D*(?:\s|$)/.test(label)
      : label.trim() === "")
  )
}

/** The lines that must be the names of rows of figures beside them. */
function namesOfRows(
  lines: TypedLine[],
  entries: Entry[],
  isWords: (at: number) => boolean,
): Set<number> {
  const rows = entries.filter(
    (entry) =>
      isNameless(entry) && (entry.product || lines[entry.at].fields.length > 2),
  )
  return new Set(
    rows.flatMap(({ at }) => (isWords(at - 1) ? [] : [at - 1, at + 1])),
  )
}

const DASH = /^ ?[-–—] ?$/

/**
 * "Card" with items under it may be an item too. An amount that stands under a
 * greeting below the total is none.
 */
function withRolesByPlace(lines: TypedLine[], entries: Entry[]): Entry[] {
  const totals = entries.filter(({ role }) => TOTALS.includes(role))
  const lastItem = entries.findLast(
    ({ role, at, doubt }) =>
      role === "item" &&
      !doubt &&
      lines[at].size === "normal" &&
      at < (totals[0]?.at ?? Infinity),
  )
  const last = totals.findLast(({ role }) => role === "total")
  const priced = new Set(entries.map(({ at }) => at))
  const foot = lines.findIndex(
    ({ fields }, at) =>
      last && at > last.at && fields.length > 0 && !priced.has(at),
  )
  return entries.map((entry) => {
    const { role, at, typed, words } = entry
    if (
      role === "paid" &&
      typed &&
      !has(words, "paid") &&
      at < (lastItem?.at ?? 0)
    )
      return { ...entry, doubt: "unclear" }
    const isFoot =
      foot >= 0 &&
      at > foot &&
      role === "item" &&
      !entry.otherRole &&
      !entry.product
    return isFoot ? { ...entry, role: "aside" } : entry
  })
}

/** Lets the lines around each entry correct its role, its sign and its doubt. */
export function inContext(lines: TypedLine[], alone: Entries): Entries {
  const read = { ...alone, entries: withRolesByPlace(lines, alone.entries) }
  const items = read.entries.filter(({ role }) => role === "item")
  const gapOf = ({ at, label, amount }: Entry): string =>
    amount ? lines[at].text.slice(label.length, amount.start) : ""
  const dashed = read.entries.filter((entry) => DASH.test(gapOf(entry)))
  const hasDashes = dashed.some(({ doubt }) => !doubt) && dashed.length > 1
  // People also type the dash between a name and its price as `Rice -120`.
  const isMinusADash = hasDashes || items.every(({ typed }) => typed?.lt(0))
  const { decimals, group, suffix } = read.notation
  const countsInThousands =
    decimals === 0 && (group === "." || /rb|ribu|k$/i.test(suffix))
  const [first, second, third] = items
  const hasNames = items.some(({ label }) => label.trim() !== "")
  const priced = new Set(read.entries.map(({ at }) => at))
  const isWords = (at: number): boolean =>
    !priced.has(at) && lines[at]?.fields.length === 1
  const names = namesOfRows(lines, read.entries, isWords)

  function doubtOf(entry: Entry): Doubt | null {
    const { doubt, at, typed } = entry
    if (DASH.test(gapOf(entry)) && hasDashes)
      return doubt === "unclear" ? null : doubt
    if (doubt === "unclear" || doubt === "skipped" || isSure(entry))
      return doubt
    // A large number is an order's or a token's.
    if (lines[at].size !== "normal") return "skipped"
    if (hasNames && entry.label.trim() === "") return "unclear"
    // Alone, `AB-120` is a code.
    if (gapOf(entry) === "-") return "unclear"
    if (countsInThousands && typed?.lt(100))
      return entry === first ? "skipped" : "unclear"
    // A last line of many words, under a greeting, is part of the foot.
    const isFoot = entry === items[items.length - 1] && entry.words.length > 3
    if (isFoot && isWords(at - 1)) return "unclear"
    if (entry !== first || !second) return doubt
    const between = lines.slice(at + 1, second.at)
    if (between.some(({ isRule }) => isRule) && third?.at === second.at + 1)
      return "unclear"
    const isSmall = typed!.times(4).lt(second.typed ?? 0)
    return between.length > 0 || isSmall ? "counted" : doubt
  }

  const entries = read.entries.map((entry) => {
    const { role, typed } = entry
    const isName =
      names.has(entry.at) &&
      !isNameless(entry) &&
      (!hasFigures(lines[entry.at]) || !isSure(entry))
    const doubt = role === "item" ? doubtOf(entry) : entry.doubt
    const isPositive = isMinusADash && (role === "item" || role === "total")
    return {
      ...entry,
      typed: typed && isPositive ? typed.abs() : typed,
      doubt: doubt ?? (isName && SUMMED.includes(role) ? "counted" : null),
    }
  })
  return { ...read, entries }
}
