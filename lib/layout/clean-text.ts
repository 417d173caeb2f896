import { dropLoneSurrogates } from "@/lib/text"

// All but the Latin, Cyrillic and Hebrew letters and the signs of most bills,
// which no step below changes.
const MAY_NEED_CLEANING =
  /[^\t\n -~\xa0-\xac\xae-\u02ff\u0400-\u0482\u05d0-\u05ea\u2010-\u2027\u20a0-\u20bf\u2500-\u25ff]/
const LINE_BREAKS = /\r\n?|[\v\f\u0085\u2028\u2029]/g
const NO_BREAK_SPACES = /[\u2007\u202f]/g
const OTHER_SPACES = /[\u1680\u2000-\u200a\u205f]/g
const IDEOGRAPHIC_SPACE = /\u3000/g

// Controls, soft hyphens, direction marks, byte order marks and placeholders.
const INVISIBLE =
  /[\0-\b\x0e-\x1f\x7f-\x9f\xad\u034f\u061c\u180e\u200b\u200e\u200f\u202a-\u202e\u2060-\u206f\ufeff\ufff9-\ufffc\ufffe\uffff]/g

// Joiners and variation selectors shape Indic and Arabic letters and emoji,
// and mean nothing after a Latin or Cyrillic letter or a space.
const IDLE_JOINERS = /(^|[\0-\u052f])[\u200c\u200d\ufe00-\ufe0f]+/g

/**
 * Text as it was pasted, reduced to visible characters in composed form,
 * spaces, no-break spaces, tabs and line feeds.
 */
export function cleanText(text: string): string {
  const unixText = text.split("\r\n").join("\n")
  if (!MAY_NEED_CLEANING.test(unixText)) return unixText
  return dropLoneSurrogates(text)
    .replace(LINE_BREAKS, "\n")
    .replace(INVISIBLE, "")
    .replace(NO_BREAK_SPACES, "\u00a0")
    .replace(OTHER_SPACES, " ")
    .replace(IDEOGRAPHIC_SPACE, "  ")
    .replace(IDLE_JOINERS, "$1")
    .normalize("NFC")
}
