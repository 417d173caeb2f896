// Edits to a line as it was typed, with its markers, quotes and bars.

import type { Entry } from "@/lib/bill/entries"
import type { TypedLine } from "@/lib/bill/fields"
import { HIDDEN } from "@/lib/markup/clean-text"
import { findPairs } from "@/lib/markup/markers"
import type { SourceLine } from "@/lib/markup/spreadsheet"

/** `old` is as it prints, so the typed line may have markers or other spaces in it. */
export function withAmountReplaced(
  line: string,
  old: string,
  amount: string,
): string {
  const unseen = `[*_~]|${HIDDEN.source}|[\\xad\\ufeff]`
  const pattern = [...old]
    .map((unit) => (/\s/.test(unit) ? "\\s" : unit.replace(/[$.()+]/, "\\$&")))
    .join(`(?:${unseen})*`)
  const found = [...line.matchAll(new RegExp(pattern, "g"))].pop()
  if (!found) return line
  const markers = found[0].replace(/[^*_~]/g, "")
  const opens = findPairs(line).some(
    ({ open }) => open > found.index && open < found.index + found[0].length,
  )
  const written = opens ? markers + amount : amount + markers
  return (
    line.slice(0, found.index) +
    written +
    line.slice(found.index + found[0].length)
  )
}

/**
 * Puts the amount at the line's end, inside the markers around the whole line.
 * `needsEquals` keeps it apart from a price where a space parts thousands.
 */
export function withAmountAdded(
  line: string,
  { text, isMarkdown }: SourceLine,
  amount: string,
  needsEquals: boolean,
): string {
  if (isMarkdown && text.endsWith("\t"))
    return line.replace(/\|\s*\|\s*$/, `| ${amount} |`)
  if (line.endsWith("\t")) return line + amount
  let end = (isMarkdown ? line.replace(/\|\s*$/, "") : line).trimEnd().length
  const pairs = findPairs(line).sort((one, other) => other.close - one.close)
  for (const { marker, open, close } of pairs) {
    const isWhole = /^[\s*_~^|]*$/.test(line.slice(0, open))
    if (isWhole && close + marker.length === end) end = close
  }
  const before = line.slice(0, end)
  let gap = needsEquals && !before.endsWith("=") ? " = " : " "
  if (isMarkdown) gap = " | "
  else if (/\S\t/.test(before)) gap = "\t"
  else if (/\S {2}/.test(before)) gap = "  "
  return before + gap + amount + line.slice(end)
}

/** A line that is parted from its amount as the item `like` is. */
export function newLine(
  label: string,
  amount: string,
  { text }: TypedLine,
  like: Entry | undefined,
  { isMarkdown }: SourceLine,
): string {
  const before = text.slice(0, like?.amount?.start).trimStart()
  const tabs = before.replace(/[^\t]/g, "")
  if (isMarkdown)
    return `| ${label} ${tabs.replaceAll("\t", "| ") || "| "}${amount} |`
  if (!like?.amount || tabs) return label + (tabs || " ") + amount

  const gap = like.product
    ? " "
    : /[\s:=.…·─\-–—]*$/.exec(before.slice(-60))![0]
  if (!/\s{3}/.test(gap))
    return label + (gap.replace(/^\.(?!\.| \.)/, "") || " ") + amount
  const room = like.amount.end - label.length - amount.length
  return label + " ".repeat(Math.max(2, room)) + amount
}
