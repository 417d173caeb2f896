import { isBlank } from "@/lib/text"

export const CUT_LINE = "--cut--"

/** Spaces, and the unseen characters that a paste brings. */
const GAP = String.raw`[ \t\xa0\xad\u061c\u2000-\u200f\u202a-\u202f\u205f-\u2069\u3000\ufeff]*`
/** A keyboard with smart punctuation turns two hyphens into a dash. */
const DASHES = `(?:-${GAP}-|[–—])`
const CUT_LINES = new RegExp(
  `^${["", DASHES, "c", "u", "t", DASHES, ""].join(GAP)}$(?:\\r\\n|[^])?`,
  "gim",
)

export type Range = { start: number; end: number }

/** Where each slip stands in the text, less the empty ones and the cut lines. */
export function slipRanges(text: string): Range[] {
  const ranges: Range[] = []
  let start = 0
  for (const { index, 0: line } of text.matchAll(CUT_LINES)) {
    const lineBreak = text.startsWith("\r\n", index - 2) ? 2 : 1
    ranges.push({ start, end: Math.max(start, index - lineBreak) })
    start = index + line.length
  }
  ranges.push({ start, end: text.length })
  return ranges.filter(({ start, end }) => !isBlank(text.slice(start, end)))
}

/** A tap on Print, a keystroke and a list each ask about one text many times. */
let last = { text: "", slips: [] as string[] }

export function slipTexts(text: string): readonly string[] {
  if (text !== last.text) {
    const slips = slipRanges(text).map(({ start, end }) =>
      text.slice(start, end),
    )
    last = { text, slips }
  }
  return last.slips
}
