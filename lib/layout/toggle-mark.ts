import {
  findLargePair,
  findPairs,
  type MarkerPair,
} from "@/lib/layout/reading/markers"
import type { Selection } from "@/lib/text"

export type MarkName = "bold" | "large"

const MARKS = {
  bold: { sign: "*", pairsIn: (line: string) => findPairs(line, "*") },
  large: { sign: "^", pairsIn: findLargePair },
}

/** The words of one line that are to be marked, and the marks among them. */
type Target = Selection & { offset: number; line: string; pairs: MarkerPair[] }

function wordsIn(line: string, start: number, end: number): Selection[] {
  return [...line.matchAll(/\S+/g)]
    .map(({ index, 0: word }) => ({ start: index, end: index + word.length }))
    .filter((word) => word.end > start && word.start < end)
}

function targetsOf(text: string, chosen: Selection, name: MarkName): Target[] {
  const targets: Target[] = []
  for (const { index: offset, 0: line } of text.matchAll(/.+/g)) {
    const [from, to] = [chosen.start - offset, chosen.end - offset]
    if (to < 0 || from > line.length) continue
    if (from < to && wordsIn(line, from, to).length === 0) continue
    const words =
      from === to || name === "large"
        ? wordsIn(line, 0, line.length)
        : wordsIn(line, from, to)
    if (words.length === 0) continue

    let { start } = words[0]
    let { end } = words[words.length - 1]
    const pairs = MARKS[name]
      .pairsIn(line)
      .filter(([open, close]) => close >= start && open < end)
    for (const [open, close] of pairs) {
      start = Math.min(start, open)
      end = Math.max(end, close + 1)
    }
    targets.push({ offset, line, start, end, pairs })
  }
  return targets
}

/** Whether only punctuation is left outside the marks. */
function isMarked({ line, start, end, pairs }: Target): boolean {
  const edges = [start, ...pairs.flat(), end]
  return (
    pairs.length > 0 &&
    edges.every(
      (edge, index) =>
        index % 2 === 1 ||
        !/[\p{L}\p{N}]/u.test(line.slice(edge, edges[index + 1])),
    )
  )
}

/** Where signs go in the line, which is to lose its old ones. */
function newSigns(target: Target, name: MarkName): number[] {
  const { sign, pairsIn } = MARKS[name]
  const old = target.pairs.flat()
  const piece = (from: number, to: number): string =>
    target.line
      .slice(from, to)
      .split("")
      .filter((_, at) => !old.includes(from + at))
      .join("")
  const isRead = ({ start, end }: Selection): boolean => {
    const opened = piece(0, start) + sign + piece(start, end)
    const marked = opened + sign + piece(end, target.line.length)
    const open = piece(0, start).length
    return pairsIn(marked).some(
      (pair) => pair[0] === open && pair[1] === opened.length,
    )
  }
  // A star of the text's own, as in "5* hotel", would end the marks early.
  const stretches = isRead(target)
    ? [target]
    : wordsIn(target.line, target.start, target.end).filter(isRead)
  return stretches.flatMap(({ start, end }) => [start, end])
}

/**
 * Puts marks around the selected words of each line, or around the caret's
 * line, and takes them off if all of it has them. Large takes whole lines.
 */
export function toggleMark(
  text: string,
  selection: Selection,
  name: MarkName,
): { text: string; selection: Selection } {
  const start = Math.min(selection.start, selection.end)
  const end = Math.max(selection.start, selection.end)
  const targets = targetsOf(text, { start, end }, name)
  const inText = (at: (target: Target) => number[]): number[] =>
    targets.flatMap((target) => at(target).map((one) => one + target.offset))

  const missing = inText((target) =>
    isMarked(target) ? [] : newSigns(target, name),
  )
  const dropped = inText((target) =>
    missing.length > 0 && isMarked(target) ? [] : target.pairs.flat(),
  )

  const units = text.split("")
  for (const at of dropped) units[at] = ""
  for (const at of missing) units[at] = MARKS[name].sign + (units[at] ?? "")
  // A caret at the line's end stays outside the marks, ready for a new line.
  const moved = (at: number, isEnd: boolean): number =>
    units.slice(0, at).join("").length + Number(isEnd && missing.includes(at))
  return {
    text: units.join(""),
    selection: { start: moved(start, start === end), end: moved(end, true) },
  }
}
