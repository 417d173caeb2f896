// The markers of the chat apps: *bold* or **bold**, _underlined_ and ~struck
// out~. Around a whole line, ^large^ and ^^huge^^.

import { isAmount } from "@/lib/markup/amounts"
import { HIDDEN } from "@/lib/markup/clean-text"
import {
  BOLD,
  type Line,
  STRUCK,
  styled,
  toLine,
  UNDERLINED,
  withoutUnits,
} from "@/lib/markup/line"

export type LineSize = "normal" | "large" | "huge"

/** The same marker at `open` and at `close`. */
export type MarkerPair = { marker: string; open: number; close: number }

const EMPHASES: Record<string, number> = {
  "**": BOLD,
  "*": BOLD,
  _: UNDERLINED,
  "~": STRUCK,
}
const SIZES: Record<string, LineSize> = { "^": "large", "^^": "huge" }

/** A word joiner, which is unseen. A marker that follows it is text. */
export const ESCAPE = "\u2060"

const MARKER = /[*_~^]/
const RUNS = /\*+|_+|~+/g
const BEFORE_WORD = /(?:^|[\s([{"'“‘«¿¡:「（、。：]|\.\.|--|…)[*_~]*$/
const AFTER_WORD =
  /^[*_~]*(?:$|[\s)\]}"'”’»!?:;…」）、。：！？،؟।]|[.,](?![a-z\d])|\.\.|--)/i
const WHOLE_LINE = /^(\s*[*_~]*)(\^\^?)([^\s^](?:.*[^\s^])?)\2[*_~]*\s*$/

/** More than the markers that can stand together at a word's edge. */
const EDGE_LENGTH = 9

/** Without more than punctuation between them, markers are a face or a border. */
const WORDING = /[^\s!-/:-@[-`{-~]/

export function escapeMarkers(text: string): string {
  return text.replace(/[*_~^]/g, `${ESCAPE}$&`)
}

/** A password, a handle or a code to dial needs every one of its characters. */
function mayBeCode(between: string): boolean {
  const word = between.replace(/^[*_~(]{1,5}|[*_~)]{1,5}$/g, "")
  if (/\s|\.\.|--|…/.test(word) || isAmount(word)) return false
  const isMixed = /[a-zа-я]/i.test(word) && /\d/.test(word)
  return isMixed || /@|#$|[^.][.*_~^]+[^.]/.test(word)
}

function emphasisPairs(line: string): MarkerPair[] {
  const pairs: MarkerPair[] = []
  const opened = new Map<string, number>()
  for (const { 0: marker, index } of line.matchAll(RUNS)) {
    if (!(marker in EMPHASES)) continue
    const end = index + marker.length
    const before = line.slice(Math.max(0, index - EDGE_LENGTH), index)
    const after = line.slice(end, end + EDGE_LENGTH)
    const open = opened.get(marker)
    if (open !== undefined && /\S$/.test(before) && AFTER_WORD.test(after)) {
      const between = line.slice(open + marker.length, index)
      if (WORDING.test(between) && (marker === "**" || !mayBeCode(between)))
        pairs.push({ marker, open, close: index })
      opened.delete(marker)
    } else if (/^\S/.test(after) && BEFORE_WORD.test(before)) {
      opened.set(marker, index)
    }
  }
  return pairs
}

function sizePairs(line: string): MarkerPair[] {
  const [, before, marker, between] = WHOLE_LINE.exec(line) ?? []
  if (!between || !WORDING.test(between)) return []
  const open = before.length
  return [{ marker, open, close: open + marker.length + between.length }]
}

/** Markers count where they hug their text and stand at the edges of words. */
export function findPairs(line: string): MarkerPair[] {
  if (!MARKER.test(line)) return []
  const seen = [...Array(line.length).keys()].filter(
    (at) => !HIDDEN.test(line[at]),
  )
  const isEscaped = (at: number): boolean =>
    line[at - 1] === ESCAPE && MARKER.test(line[at])
  const visible = seen.map((at) => (isEscaped(at) ? "¤" : line[at])).join("")
  const sizes = sizePairs(visible)
  // Emphasis may stand on either side of a size's markers, as of brackets.
  const units = visible.split("")
  for (const { marker, open, close } of sizes) {
    units.fill("(", open, open + marker.length)
    units.fill(")", close, close + marker.length)
  }
  return [...sizes, ...emphasisPairs(units.join(""))].map((pair) => ({
    marker: pair.marker,
    open: seen[pair.open],
    close: seen[pair.close],
  }))
}

/** The index of each character of the pair's two markers. */
export function unitsOf({ marker, open, close }: MarkerPair): number[] {
  return [open, close].flatMap((at) => (marker[1] ? [at, at + 1] : [at]))
}

/** A clean line without its markers, and with what they stood for. */
export function readMarkers(typed: string): { line: Line; size: LineSize } {
  const pairs = findPairs(typed)
  if (pairs.length === 0) return { line: toLine(typed), size: "normal" }

  const line = styled(typed)
  for (const { marker, open, close } of pairs) {
    for (let at = open; at < close; at++)
      line.emphasis[at] |= EMPHASES[marker] ?? 0
  }
  const markers = new Set(pairs.flatMap(unitsOf))
  return {
    line: withoutUnits(line, (at) => markers.has(at) || HIDDEN.test(typed[at])),
    size: SIZES[pairs[0].marker] ?? "normal",
  }
}
