import { withLatinDigits } from "@/lib/digits"

/** Accents, and the vowel signs that Hebrew and Arabic mostly go without. */
const OPTIONAL_SIGNS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u0640\u064b-\u065f\u0670\p{Default_Ignorable_Code_Point}]/gu

/** Those that Unicode does not take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ς: "σ",
  đ: "d",
  ł: "l",
  ø: "o",
  æ: "ae",
  œ: "oe",
  "’": "'",
}
const OTHER_LETTERS = new RegExp(
  `[${Object.keys(PLAIN_LETTERS).join("")}]`,
  "g",
)

const KATAKANA = /[\u30a1-\u30f6]/g
const HIRAGANA_OFFSET = 0x60

function toHiragana(katakana: string): string {
  return String.fromCharCode(katakana.charCodeAt(0) - HIRAGANA_OFFSET)
}

/**
 * Saved texts are stored in this form too, so a change here needs a migration.
 * Going through upper case joins ß with ss.
 */
export function foldForSearch(text: string): string {
  return withLatinDigits(text)
    .normalize("NFKD")
    .toUpperCase()
    .toLowerCase()
    .replace(OPTIONAL_SIGNS, "")
    .replace(OTHER_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .replace(KATAKANA, toHiragana)
    .normalize("NFC")
}

/** How many words in a row are found when they are typed as one. */
const MOST_JOINED = 3

/**
 * What is stored to search a saved text. `joinedWords` has a space and then each
 * word run together with the next ones, so `icecream` finds "Ice cream" and `tea`
 * does not find "white apple".
 */
export function searchColumns(
  title: string,
  body: string,
): { folded: string; joinedWords: string } {
  const folded = foldForSearch(`${title}\n${body}`)
  const words = folded.match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  const joinedWords = words
    .map((_, at) => ` ${words.slice(at, at + MOST_JOINED).join("")}`)
    .join("")
  return { folded, joinedWords }
}

export function searchWords(search: string): string[] {
  return [...new Set(foldForSearch(search).match(/[^\s\p{Cc}]+/gu))]
}
