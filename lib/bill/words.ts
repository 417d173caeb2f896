import {
  type BillLanguage,
  VOCABULARY,
  type WordKind,
} from "@/lib/bill/vocabulary"
import { currencyCode } from "@/lib/markup/currencies"

/** A word or a phrase of a label. `kind` is null if the vocabulary lacks it. */
export type Word = { kind: WordKind | null; languages: BillLanguage[] }

const ASCII = /^[ -~]*$/
const ACCENTS = /[\u0300-\u036f\u064b-\u065f\u0640]/g
const NOT_LETTERS =
  /[\s!-@[-`{-~\xa0-\xaf\u060c\u0660-\u066d\u2010-\u206f\u2190-\u2bff\u3000-\u3011\ud83c-\udfff\ufe0f\uff01-\uff20]+/
const UNSPACED = /[\u3040-\u9fff]/
const LONGEST_PHRASE = 3

function split(text: string): string[] {
  const plain = ASCII.test(text)
    ? text
    : text
        .normalize("NFD")
        .replace(ACCENTS, "")
        .normalize("NFC")
        .replace(/(^|[\s(])ال/g, "$1")
  return plain.toLowerCase().split(NOT_LETTERS).filter(Boolean)
}

// A word keeps the first kind that it has, except that a balance is either.
const KNOWN = new Map<string, Word>()
for (const language of Object.keys(VOCABULARY) as BillLanguage[]) {
  for (const [kind, list] of Object.entries(VOCABULARY[language])) {
    for (const phrase of list.split(",")) {
      const key = split(phrase).join(" ")
      const word = KNOWN.get(key) ?? { kind: kind as WordKind, languages: [] }
      if (kind === "balance") word.kind = kind
      word.languages.push(language)
      KNOWN.set(key, word)
    }
  }
}

/** Japanese has no spaces, so its words are found inside others. */
const UNSPACED_WORDS = new RegExp(
  [...KNOWN.keys()]
    .filter((key) => UNSPACED.test(key))
    .sort((one, other) => other.length - one.length)
    .join("|"),
  "g",
)

const UNKNOWN: Word = { kind: null, languages: [] }

/** The label's words, less its numbers and currencies. */
export function wordsOf(label: string): Word[] {
  const spaced = UNSPACED.test(label)
    ? label.replace(UNSPACED_WORDS, " $& ")
    : label
  const all = split(spaced.replace(/[A-Z]+\$/g, " "))
  const words: Word[] = []
  for (let at = 0, length = 1; at < all.length; at += length) {
    length = Math.min(LONGEST_PHRASE, all.length - at)
    const phrase = (): string => all.slice(at, at + length).join(" ")
    while (length > 1 && !KNOWN.has(phrase())) length--
    const word = KNOWN.get(phrase())
    if (word || !currencyCode(all[at])) words.push(word ?? UNKNOWN)
  }
  return words
}

export function has(words: Word[], ...kinds: WordKind[]): boolean {
  return words.some(({ kind }) => kind !== null && kinds.includes(kind))
}
