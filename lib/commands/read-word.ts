import { matchAt, skip } from "@/lib/commands/parse"
import { readString } from "@/lib/commands/read-string"
import { controlByte } from "@/lib/escpos/control-codes"
import type { CodePage } from "@/lib/settings"

/** How to read a number that does not say what it is. */
export type Base = 10 | 16

/** Where a word stands in the command that the words before it began. */
export type Context = {
  base: Base
  page: CodePage
  place: "first" | "between" | "prefix" | "parameter"
  /** Whether the command was begun by name, as in `ESC p`. */
  spelled: boolean
  /** Whether this character would be the next byte of the command's name. */
  continuesName: (character: string) => boolean
  /** Names that are placeholders here, though they look like hex. */
  isParameterName: (word: string) => boolean
}

export type Word = { end: number } & (
  | {
      /** `shortHex` is a lone digit read as hex, which few people write. */
      kind: "name" | "character" | "text" | "hex" | "shortHex" | "decimal"
      bytes: number[]
    }
  | { kind: "placeholder"; name: string }
  | { kind: "unreadable" }
)

type Reader = (value: string, at: number, context: Context) => Word | null

const NAME = /ESC|[FG]S|DC[1-4](?![a-z\d])|[a-z]{2,3}(?![a-z\d])/iy
const QUOTED = /b?(?:"((?:\\.|[^"\\])+)"|'((?:\\.|[^'\\])+)'|[“‘]([^”’]+)[”’])/y
const MARKED_HEX =
  /(?:0?x|&h|[$%])([\da-f]+)(?![a-z\d])|[<([]?0?([\da-f]{1,2})[>)\]]?h(?![a-z\d])/iy
const ESCAPED_HEX = /\\\\?x([\da-f]+)(?![^\s,])/iy
const ESCAPED_WORD = /\\[^\s,]+/y
const MARKED_DECIMAL = /(?:ch(?:a?r)\$?\s*\(\s*|#)(\d+)(?![a-z\d])/iy
const BARE = /[a-z\d]+/iy
const BARE_NUMBER = /\d[\da-f]+(?![a-z\d])/iy
const PLACEHOLDER =
  /(?:d\d ?(?:\.{2,}|…) ?d?[kn]|d?[a-z][LH]|[cf]n|[a-z]\d?|dk)(?![A-Za-z\d])/y
// A sign that stands alone, as in `ESC <`, and is no filler.
const LONE_SIGN = /[<[^`~](?!\S)/y
const HEX_DIGITS = /^[\da-f]+$/i

function hexWord(digits: string, end: number): Word | null {
  if (digits.length > 1 && digits.length % 2 === 1) return null
  const pairs = digits.match(/..?/g) ?? []
  return { kind: "hex", end, bytes: pairs.map((pair) => parseInt(pair, 16)) }
}

function decimalWord(digits: string, end: number): Word | null {
  const byte = Number(digits)
  const fits = /^\d{1,3}$/.test(digits) && byte <= 0xff
  return fits ? { kind: "decimal", end, bytes: [byte] } : null
}

function textWord(text: string, end: number, page: CodePage): Word | null {
  const bytes = readString(text, page)
  return bytes && { kind: "text", end, bytes }
}

function characterWord(value: string, at: number): Word {
  return { kind: "character", end: at + 1, bytes: [value.charCodeAt(at)] }
}

const controlName: Reader = (value, at, { base, place, spelled }) => {
  const name = matchAt(NAME, value, at)?.[0].toUpperCase() ?? ""
  const byte = controlByte(name)
  if (byte === undefined) return null
  // FF is both the form feed and a number.
  const namesFormFeed =
    place === "prefix" ? spelled : base === 10 && place !== "parameter"
  if (name === "FF" && !namesFormFeed) return null
  return { kind: "name", end: at + name.length, bytes: [byte] }
}

const quoted: Reader = (value, at, { page }) => {
  const match = matchAt(QUOTED, value, at)
  if (!match) return null
  return textWord(match[1] ?? match[2] ?? match[3], at + match[0].length, page)
}

const placeholder: Reader = (value, at, { place, isParameterName }) => {
  if (place === "first" || place === "prefix") return null
  const name = matchAt(PLACEHOLDER, value, at)?.[0]
  if (!name) return null
  const looksLikeHex = HEX_DIGITS.test(name.replace(/H$/, ""))
  if (looksLikeHex && !isParameterName(name)) return null
  return { kind: "placeholder", end: at + name.length, name }
}

const markedHex: Reader = (value, at, { base }) => {
  const match =
    matchAt(MARKED_HEX, value, at) ??
    (base === 16 ? matchAt(ESCAPED_HEX, value, at) : null)
  return match && hexWord(match[1] ?? match[2], at + match[0].length)
}

const markedDecimal: Reader = (value, at) => {
  const match = matchAt(MARKED_DECIMAL, value, at)
  return match && decimalWord(match[1], at + match[0].length)
}

const escaped: Reader = (value, at, { page }) => {
  const end = skip(ESCAPED_WORD, value, at)
  return end > at ? textWord(value.slice(at, end), end, page) : null
}

/** The 0 of `GS v 0`, but not the 64 of `ESC 64`. */
const nameCharacter: Reader = (value, at, context) => {
  if (!/[!-~]/.test(value[at]) || matchAt(BARE_NUMBER, value, at)) return null
  const isCharacter =
    context.continuesName(value[at]) ||
    (context.place === "prefix" &&
      context.spelled &&
      matchAt(LONE_SIGN, value, at))
  return isCharacter ? characterWord(value, at) : null
}

const bare: Reader = (value, at, { base, place, spelled }) => {
  const end = skip(BARE, value, at)
  const word = value.slice(at, end)
  const inCommand = place === "prefix" || (place === "parameter" && spelled)
  if (inCommand && /^[A-Za-z]$/.test(word)) return characterWord(value, at)
  if (base === 10) return decimalWord(word, end)
  if (!HEX_DIGITS.test(word)) return null
  return word.length === 1
    ? { kind: "shortHex", end, bytes: [parseInt(word, 16)] }
    : hexWord(word, end)
}

// Earlier readers win where two could read the same word.
const READERS = [
  controlName,
  quoted,
  placeholder,
  markedHex,
  markedDecimal,
  escaped,
  nameCharacter,
  bare,
]

// Punctuation and labels that come along from source code and manuals' tables.
const FILLER =
  /[\s\u0085\u200b,;:|+&()[\]{}<>]|(?:new|bytes?|hex|decimal|ascii)\b/iy

/** The dash of `1B-40` and the dot of `chr(27).chr(64)`, but not `-6` or `1.5`. */
function isJoiner(value: string, at: number): boolean {
  if (value[at] === "-") return /[\da-f]/i.test(value[at - 1] ?? "")
  return value[at] === "." && !/\d/.test(value[at + 1] ?? "")
}

/** Reads the next word from `from`, or gives null when only filler is left. */
export function readWord(
  value: string,
  from: number,
  context: Context,
): Word | null {
  for (let at = from; at < value.length;) {
    for (const read of READERS) {
      const word = read(value, at, context)
      if (word) return word
    }
    const next = isJoiner(value, at) ? at + 1 : skip(FILLER, value, at)
    if (next === at) {
      return {
        kind: "unreadable",
        end: Math.max(at + 1, skip(BARE, value, at)),
      }
    }
    at = next
  }
  return null
}
