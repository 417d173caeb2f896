import type { Big } from "big.js"

import { isRoundedFrom, type Working, workOut } from "@/lib/bill/arithmetic"
import { type Entries, type Entry, readEntries } from "@/lib/bill/entries"
import type { TypedLine } from "@/lib/bill/fields"
import { withListDoubts } from "@/lib/bill/lists"
import type { Notation } from "@/lib/bill/notation"
import { TOTALS } from "@/lib/bill/roles"
import { settleRoles } from "@/lib/bill/settle-roles"

/** One reading of a text as a bill. */
export type BillModel = {
  lines: TypedLine[]
  /** Less the lines that this reading takes to be no part of the bill. */
  entries: Entry[]
  notation: Notation
  /** The lines that have digits and could not be placed. */
  unread: number[]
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
/** Where a space parts thousands, or a group that is no number by itself. */
const SIGNS_OF_SPACED = /[а-яё€₽₴₸]|CFA|(?:^|\s)\d{1,3} 0\d\d(?!\d)/i

/** What the lines above `line` add up to. */
export function sumAbove(working: Working, line: Entry): Big | null {
  return working.lines.find(({ entry }) => entry === line)?.above ?? null
}

function modelOf(
  lines: TypedLine[],
  read: Entries,
  options: Pick<BillModel, "isPerUnit" | "groupsBySpace">,
): BillModel {
  const entries = settleRoles(read.entries)
  const totalLine =
    entries.findLast(({ role, typed }) => typed && TOTALS.includes(role)) ??
    null
  const asTyped = workOut(entries, read.notation, {
    keeps: () => true,
    ...options,
  })
  const sum = totalLine && sumAbove(asTyped, totalLine)
  const agrees =
    sum !== null && !sum.eq(0) && isRoundedFrom(totalLine!.typed!, sum)
  return { ...read, ...options, lines, entries, totalLine, asTyped, agrees }
}

/** The ways to read the lines, the likeliest first. */
function* readings(lines: TypedLine[]): Generator<BillModel> {
  const text = lines.map((line) => line.text).join("\n")
  const isLikely = SIGNS_OF_SPACED.test(text)
  for (const groupsBySpace of SPACED.test(text)
    ? [isLikely, !isLikely]
    : [isLikely]) {
    const read = withListDoubts(lines, readEntries(lines, groupsBySpace))
    const taking = (isTaken: (entry: Entry) => boolean): Entries => ({
      ...read,
      entries: read.entries.filter(isTaken),
    })
    const options = { groupsBySpace, isPerUnit: false }
    const usual = taking(({ doubt }) => doubt !== "skipped")
    yield modelOf(lines, usual, options)
    if (read.entries.some(({ doubt }) => doubt)) {
      yield modelOf(
        lines,
        taking(({ doubt }) => !doubt || doubt === "counted"),
        options,
      )
      yield modelOf(
        lines,
        taking(({ doubt }) => !doubt),
        options,
      )
      yield modelOf(lines, read, options)
    }
    if (usual.entries.some(({ count }) => count > 1))
      yield modelOf(lines, usual, { groupsBySpace, isPerUnit: true })
  }
}

/** That its numbers add up is the best evidence for a reading. */
export function readModel(lines: TypedLine[]): BillModel {
  let likeliest: BillModel | undefined
  for (const model of readings(lines)) {
    likeliest ??= model
    if (model.agrees) return model
    if (!likeliest.totalLine) break
  }
  return likeliest!
}
