import type { Big } from "big.js"

import { isNear, isTotalOf, type Working, workOut } from "@/lib/bill/arithmetic"
import type { Doubt } from "@/lib/bill/doubts"
import { type Entries, type Entry, readEntries } from "@/lib/bill/entries"
import type { TypedLine } from "@/lib/bill/fields"
import { inContext } from "@/lib/bill/lists"
import { TOTALS } from "@/lib/bill/roles"
import { settleRoles } from "@/lib/bill/settle-roles"
import { has, wordsOf } from "@/lib/bill/words"

/** One reading of a text as a bill. */
export type BillModel = Entries & {
  lines: TypedLine[]
  /** The last total or subtotal before any payment. */
  totalLine: Entry | null
  /** The sums with every amount taken as it is typed. */
  asTyped: Working
  /** Whether the total line is what the lines above it come to. */
  agrees: boolean
  isPerUnit: boolean
  groupsBySpace: boolean
}

const SPACED = /(?:^|[^\d.,])\d{1,3} \d{3}(?!\d)/
/** A script or a currency that goes with it, or a group that is no number alone. */
const SIGNS_OF_SPACED = /[а-яё€₽₴₸]|CFA|(?:^|\s)\d{1,3} 0\d\d(?!\d)/i

/** Whether `2 500` is more likely one number than a count and a price. */
function seemsSpaced(lines: TypedLine[]): boolean {
  return lines.some(
    ({ text }) =>
      SIGNS_OF_SPACED.test(text) ||
      (SPACED.test(text) &&
        has(wordsOf(text), "total", "subtotal") &&
        !has(wordsOf(text), "aside", "quantity")),
  )
}

/** What the lines above `line` add up to. */
export function sumAbove(working: Working, line: Entry): Big | null {
  return working.lines.find(({ entry }) => entry === line)?.above ?? null
}

function modelOf(
  lines: TypedLine[],
  read: Entries,
  options: Pick<BillModel, "isPerUnit" | "groupsBySpace">,
): BillModel {
  const entries = settleRoles(read.entries, read.taxTable)
  const totalLine =
    entries.findLast(({ role, typed }) => typed && TOTALS.includes(role)) ??
    null
  const asTyped = workOut(entries, read.notation, {
    keeps: () => true,
    ...options,
  })
  const sum = totalLine && sumAbove(asTyped, totalLine)
  const agrees =
    sum !== null &&
    !sum.eq(0) &&
    isTotalOf(totalLine!.typed!, sum, asTyped.lines)
  return { ...read, ...options, lines, entries, totalLine, asTyped, agrees }
}

/** Which doubtful lines a reading takes to be items, the likeliest first. */
const TAKEN: Doubt[][] = [
  ["counted", "unclear"],
  ["counted"],
  [],
  ["counted", "unclear", "skipped"],
]

/** Above a total, even "Card 50" or "Items 300" may be what was sold. */
function allAsItems(entries: Entry[]): Entry[] {
  const total = entries.findIndex(({ role }) => TOTALS.includes(role))
  return entries.map((entry, index) =>
    index < total &&
    entry.typed &&
    ["paid", "change", "aside"].includes(entry.role)
      ? { ...entry, role: "item" }
      : entry,
  )
}

/** The last item may be a discount under a name of the shop's own. */
function lastAsDiscount(entries: Entry[]): Entry[] {
  const total = entries.findLast(({ role }) => role === "total")?.at ?? 0
  const last = entries.findLast(({ role, at }) => role === "item" && at < total)
  return entries.map((entry) =>
    entry === last && !entry.product
      ? { ...entry, role: "discount", percent: null }
      : entry,
  )
}

function* readings(lines: TypedLine[]): Generator<BillModel> {
  const spacings = [seemsSpaced(lines)]
  if (lines.some(({ text }) => SPACED.test(text))) spacings.push(!spacings[0])
  for (const groupsBySpace of spacings) {
    const read = inContext(lines, readEntries(lines, groupsBySpace))
    const hasDoubts = read.entries.some(({ doubt }) => doubt)
    const reading = (entries: Entry[], isPerUnit = false): BillModel =>
      modelOf(lines, { ...read, entries }, { groupsBySpace, isPerUnit })
    for (const taken of hasDoubts ? TAKEN : TAKEN.slice(0, 1)) {
      const entries = read.entries.filter(
        ({ doubt }) => !doubt || taken.includes(doubt),
      )
      yield reading(entries)
      if (entries.some(({ count }) => count > 1)) yield reading(entries, true)
      yield reading(allAsItems(entries))
      yield reading(lastAsDiscount(entries))
    }
  }
}

/** That its numbers add up exactly is the best evidence for another reading. */
export function readModel(lines: TypedLine[]): BillModel {
  let likeliest: BillModel | undefined
  for (const model of readings(lines)) {
    likeliest ??= model
    const { totalLine, asTyped, agrees } = model
    if (!totalLine) break
    if (agrees && isNear(totalLine.typed!, sumAbove(asTyped, totalLine)!))
      return model
  }
  return likeliest!
}
