/** Accents, and the vowel marks that Hebrew and Arabic mostly go without. */
const OPTIONAL_MARKS =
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

/**
 * Saved texts are stored in this form too, so a change here needs a migration.
 * Going through upper case joins ß with ss.
 */
export function foldForSearch(text: string): string {
  return text
    .normalize("NFKD")
    .toUpperCase()
    .toLowerCase()
    .replace(OPTIONAL_MARKS, "")
    .replace(OTHER_LETTERS, (letter) => PLAIN_LETTERS[letter])
    .normalize("NFC")
}

export function searchWords(search: string): string[] {
  return [...new Set(foldForSearch(search).match(/[^\s\p{Cc}]+/gu))]
}
