import { LineBreaker } from "linebreak"

import { amountAround } from "@/lib/markup/amounts"

/** A stretch of text that has reached the margin. */
export type Overflow = {
  text: string
  /** Where the line starts. */
  start: number
  /** The first character that no longer fits. */
  margin: number
  /** An amount of up to this many characters is kept whole. */
  longestAmount: number
  /** Left out, a line can end before any character. */
  isBoundary?(at: number): boolean
}

/** The algorithm looks this many units past a break. */
const LOOKAHEAD = 6

/** Thai and Lao vowels that are written before their consonant. */
const LEADING_VOWEL = /[\u0e40-\u0e44\u0ec0-\u0ec4]$/
/** Closing punctuation, and the Thai and Lao signs that end a syllable. */
const NEVER_FIRST =
  /^[)\]}.,:;!?»”’、。，．）」』】！？،؛؟।\u0e2f\u0e30\u0e32\u0e45\u0e46\u0eb0\u0eb2\u0ec6]/

const LETTER = "a-zA-Z\\xc0-\\u02af\\u0400-\\u0481"
const BETWEEN_WORDS = new RegExp(`^[${LETTER}.,] [${LETTER}]+[.,]?$`)

/** The usual break, a space between two plain words, needs no Unicode tables. */
function breakBetweenWords({ text, start, margin }: Overflow): number {
  const space = text.lastIndexOf(" ", margin)
  const around = text.slice(space - 1, Math.max(margin, space + 1) + 1)
  return space > start && BETWEEN_WORDS.test(around) ? space + 1 : start
}

function isAllowed(overflow: Overflow, at: number): boolean {
  const { text, start, longestAmount, isBoundary } = overflow
  if (isBoundary && !isBoundary(at)) return false
  const amount = longestAmount > 0 && amountAround(text, at)
  return (
    !amount || amount.start < start || amount.end - amount.start > longestAmount
  )
}

function lastBreakFrom(overflow: Overflow, from: number, last: number): number {
  const { text } = overflow
  const breaker = new LineBreaker(text.slice(from, last + LOOKAHEAD))
  const breaks: number[] = []
  for (let next; (next = breaker.nextBreak());) {
    if (from + next.position > last) break
    breaks.push(from + next.position)
  }
  const found = breaks
    .reverse()
    .find((at) => !LEADING_VOWEL.test(text[at - 1]) && isAllowed(overflow, at))
  return found ?? overflow.start
}

/**
 * Where the next line starts by the Unicode line breaking algorithm, or `start`
 * if it allows no break.
 */
export function lastBreak(overflow: Overflow): number {
  const { text, start, margin, isBoundary } = overflow
  const usual = breakBetweenWords(overflow)
  if (usual > start && (!isBoundary || isBoundary(usual))) return usual

  // Spaces may hang past the margin.
  let last = margin
  while (text[last] === " ") last++
  let from = text.lastIndexOf(" ", margin)
  while (from > start && text[from] === " ") from--
  from = Math.max(start, text.lastIndexOf(" ", from) + 1)
  const near = lastBreakFrom(overflow, from, last)
  return near > start || from === start
    ? near
    : lastBreakFrom(overflow, start, last)
}

export function canCutBetween(before: string, after: string): boolean {
  return !LEADING_VOWEL.test(before) && !NEVER_FIRST.test(after)
}

/** Where to cut a word that is longer than the line. */
export function lastCut(overflow: Overflow): number {
  const { text, start, margin } = overflow
  for (let at = margin; at > start + 1; at--) {
    if (canCutBetween(text[at - 1], text[at]) && isAllowed(overflow, at))
      return at
  }
  return margin
}
