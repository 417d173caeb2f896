import { dropLoneSurrogates } from "@/lib/text"

const SIMPLE =
  /^[\t\n -~\xa0-\xac\xae-\u02ff\u0400-\u0482\u2010-\u2027\u20a0-\u20bf\u2500-\u25fc]*$/
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g
const NO_BREAK_SPACES = /[\u2007\u202f]/g
const OTHER_SPACES = /[\u1680\u2000-\u200a\u205f]/g

// Controls, soft hyphens, byte order marks and placeholders.
const MEANINGLESS =
  /[\0-\b\x0e-\x1f\x7f-\x9f\xad\u034f\u180e\u2061-\u2065\u206a-\u206f\ufeff\ufff9-\ufffc\ufffe\uffff]/g

/** Unseen, but they steer direction and line breaks. */
export const HIDDEN =
  /[\u061c\u200b\u200e\u200f\u202a-\u202e\u2060\u2066-\u2069]/
const EVERY_HIDDEN = new RegExp(HIDDEN.source, "g")

// Joiners and variation selectors shape Indic and Arabic letters and emoji,
// and mean nothing after a Latin or Cyrillic letter or a space.
const IDLE_JOINERS = new RegExp(
  `(^|[\\0-\\u052f\\u3000]|${HIDDEN.source})[\\u200c\\u200d\\ufe00-\\ufe0f]+`,
  "g",
)

/**
 * Whether it has only the Latin and Cyrillic letters and the signs of most
 * bills, which need no cleaning and take one column each.
 */
export function isSimple(text: string): boolean {
  return SIMPLE.test(text)
}

/** As `cleanText`, but it keeps `HIDDEN` characters and ideographic spaces. */
export function cleanForLayout(text: string): string {
  const unix = text.replace(LINE_BREAKS, "\n")
  if (isSimple(unix)) return unix
  return dropLoneSurrogates(unix)
    .replace(MEANINGLESS, "")
    .replace(NO_BREAK_SPACES, "\u00a0")
    .replace(OTHER_SPACES, " ")
    .replace(IDLE_JOINERS, "$1")
    .normalize("NFC")
}

/**
 * Text as it was pasted, reduced to visible characters in composed form,
 * spaces, no-break spaces, tabs and line feeds.
 */
export function cleanText(text: string): string {
  return cleanForLayout(text.replace(EVERY_HIDDEN, "")).replace(/\u3000/g, "  ")
}
