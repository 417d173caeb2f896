// What the lines of a list say about one another.

import type { Doubt } from "@/lib/bill/doubts"
import type { Entries, Entry } from "@/lib/bill/entries"
import type { TypedLine } from "@/lib/bill/fields"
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
  return role === "item" && !/[^\s\d!-@]{4}/.test(label)
}

const DASH = /^ ?[-–—] ?$/

export function withListDoubts(lines: TypedLine[], read: Entries): Entries {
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

  function doubtOf(entry: Entry): Doubt | null {
    const { doubt, at, typed } = entry
    if (DASH.test(gapOf(entry)) && hasDashes)
      return doubt === "unclear" ? null : doubt
    if (doubt || isSure(entry)) return doubt
    // Alone, `AB-120` is a code.
    if (gapOf(entry) === "-") return "unclear"
    if (countsInThousands && typed?.lt(100))
      return entry === first ? "skipped" : "unclear"
    if (entry !== first || !second) return null
    const between = lines.slice(at + 1, second.at)
    if (between.some(({ isRule }) => isRule) && third?.at === second.at + 1)
      return "unclear"
    return between.length > 0 || isSure(second) ? "counted" : null
  }

  const entries = read.entries.map((entry) => {
    const { role, typed } = entry
    const isPositive = isMinusADash && (role === "item" || role === "total")
    return {
      ...entry,
      typed: typed && isPositive ? typed.abs() : typed,
      doubt: role === "item" ? doubtOf(entry) : entry.doubt,
    }
  })
  return { ...read, entries }
}
