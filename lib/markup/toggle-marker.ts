import { BOLD, styled, textOf } from "@/lib/markup/line"
import {
  ESCAPE,
  findPairs,
  type LineSize,
  type MarkerPair,
  readMarkers,
  unitsOf,
} from "@/lib/markup/markers"
import type { Selection } from "@/lib/text"

export type Edited = { text: string; selection: Selection }

/** The words of one line that a button acts on, and its markers among them. */
type Target = Selection & { offset: number; line: string; pairs: MarkerPair[] }

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u

/** Whole words: those selected, or all of the line for a caret or a size. */
function targetsOf({ text, selection }: Edited, sign: "*" | "^"): Target[] {
  const targets: Target[] = []
  for (const { index: offset, 0: line } of text.matchAll(/.+/g)) {
    const from = Math.min(selection.start, selection.end) - offset
    const to = Math.max(selection.start, selection.end) - offset
    if (to < 0 || from > line.length) continue
    const all = [...line.matchAll(/\S+/g)]
    const chosen = all.filter(
      ({ index, 0: word }) =>
        from === to || (index + word.length > from && index < to),
    )
    if (chosen.length === 0) continue

    const words = sign === "^" ? all : chosen
    const last = words[words.length - 1]
    let [start, end] = [words[0].index, last.index + last[0].length]
    const pairs = findPairs(line).filter(
      ({ marker, open, close }) =>
        marker[0] === sign && close >= start && open < end,
    )
    for (const { marker, open, close } of pairs) {
      start = Math.min(start, open)
      end = Math.max(end, close + marker.length)
    }
    targets.push({ offset, line, start, end, pairs })
  }
  return targets
}

/** What each character of the line becomes, with `marker` for the old ones. */
function rewritten(target: Target, marker: string, escapes = false): string[] {
  const { line, start, end, pairs } = target
  const old = new Set(pairs.flatMap(unitsOf))
  const units = line.split("").map((unit, at) => {
    if (at < start || at >= end) return unit
    if (old.has(at) || (unit === ESCAPE && pairs.length > 0)) return ""
    return escapes && unit === marker[0] ? ESCAPE + unit : unit
  })
  units[start] = marker + units[start]
  units[end - 1] += marker
  return units
}

/** The first way of writing the markers that takes effect and loses nothing. */
function firstThatReads(
  target: Target,
  markers: string[],
  hasEffect: (line: string) => boolean,
): string[] {
  const printed = (line: string): string => textOf(readMarkers(line).line)
  const reads = (units: string[]): boolean =>
    printed(units.join("")) === printed(target.line) &&
    hasEffect(units.join(""))
  const ways = [false, true].flatMap((escapes) =>
    markers.map((marker) => rewritten(target, marker, escapes)),
  )
  return ways.find(reads) ?? target.line.split("")
}

function applied(
  { text, selection }: Edited,
  targets: Target[],
  rewrite: (target: Target) => string[],
): Edited {
  const units = text.split("")
  for (const target of targets)
    rewrite(target).forEach((unit, at) => (units[target.offset + at] = unit))
  const moved = (at: number): number => units.slice(0, at).join("").length
  return {
    text: units.join(""),
    selection: { start: moved(selection.start), end: moved(selection.end) },
  }
}

/** Whether only punctuation is left outside the markers. */
function isBold({ line, start, end, pairs }: Target): boolean {
  const isInside = (at: number): boolean =>
    pairs.some(({ open, close }) => at > open && at < close)
  const outside = line
    .split("")
    .filter((_, at) => at >= start && at < end && !isInside(at))
  return pairs.length > 0 && !LETTER_OR_DIGIT.test(outside.join(""))
}

function withBoldToggled(before: Edited): Edited {
  const targets = targetsOf(before, "*")
  const countBold = (line: string): number =>
    styled(readMarkers(line).line).emphasis.filter((bits) => bits & BOLD).length
  const after = applied(
    before,
    targets.filter((target) => !isBold(target)),
    (target) =>
      firstThatReads(
        target,
        ["*", "**"],
        (line) => countBold(line) > countBold(target.line),
      ),
  )
  return after.text === before.text
    ? applied(before, targets, (target) => rewritten(target, ""))
    : after
}

// The text alone cannot tell which words of a mixed selection were bold.
let lastTap: { before: Edited; after: Edited } | null = null

/**
 * Makes the selected words or the caret's line bold, or plain if all of it is
 * bold. A second tap gives back exactly what the first one changed.
 */
export function toggleBold(text: string, selection: Selection): Edited {
  const before = { text, selection }
  const { start, end } = lastTap?.after.selection ?? {}
  const after =
    lastTap?.after.text === text &&
    start === selection.start &&
    end === selection.end
      ? lastTap.before
      : withBoldToggled(before)
  lastTap = { before, after }
  return after
}

/** The size of the first selected line that has words. */
export function sizeAt(text: string, selection: Selection): LineSize {
  const first = targetsOf({ text, selection }, "^").find(({ line }) =>
    LETTER_OR_DIGIT.test(line),
  )
  return first ? readMarkers(first.line).size : "normal"
}

/** Takes the selected lines from normal to large, to huge, and back. */
export function stepSize(text: string, selection: Selection): Edited {
  const before = { text, selection }
  const marker = { normal: "^", large: "^^", huge: "" }[sizeAt(text, selection)]
  const isSized = (line: string): boolean => readMarkers(line).size !== "normal"
  return applied(before, targetsOf(before, "^"), (target) =>
    marker ? firstThatReads(target, [marker], isSized) : rewritten(target, ""),
  )
}
