import { exceeds } from "@/lib/limits"
import { cleanForLayout } from "@/lib/markup/clean-text"
import { textOf } from "@/lib/markup/line"
import { readMarkers } from "@/lib/markup/markers"
import { sourceLines } from "@/lib/markup/spreadsheet"
import { dropLoneSurrogates } from "@/lib/text"

const LONGEST = 60

/** Far enough to pass any border, and short enough for a list to read. */
const HEAD_LENGTH = 600

const WORDING = /[^\s!-/:-@[-`{-~\u2500-\u259f—–·•…＝－]/
const LEADERS_AND_FRAMES = /[-=*_~#.·─━═—–＝－]{3,}/g

/** The first printed line that has words, to stand for the text in a list. */
export function firstWords(text: string): string {
  const head = text.trimStart().slice(0, HEAD_LENGTH)
  for (const source of sourceLines(head)) {
    const printed = textOf(readMarkers(cleanForLayout(source.text)).line)
    if (!WORDING.test(printed)) continue
    const words = printed
      .replace(LEADERS_AND_FRAMES, " ")
      .replace(/\s+/g, " ")
      .trim()
    if (!exceeds(words, LONGEST)) return words
    return `${dropLoneSurrogates(words.slice(0, LONGEST - 1))}…`
  }
  return ""
}
