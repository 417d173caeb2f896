import { matchAt, skip } from "@/lib/commands/parse"
import {
  type Base,
  ESCAPE,
  escapedByte,
  readString,
  type Written,
  written,
} from "@/lib/commands/read-string"
import { COMMANDS, PREFIX_TREE } from "@/lib/escpos/command-table"
import { controlByte } from "@/lib/escpos/control-codes"
import type { CodePage } from "@/lib/settings"

export type Words = {
  bytes: Written[]
  /** Such as the m of `ESC p m`. */
  placeholders: string[]
  /** A label or bracket says that the command is written again. */
  saysRepeated: boolean
}

/** What the words so far have told. */
type Reader = Words & {
  page: CodePage
  /** From a label, as in `Hex 1B 40`. */
  base?: Base
  /** The parameters of the last command that was named. */
  params: readonly string[]
}

/** Gives the bytes of a match, or null to leave it to a later rule. */
type Rule = [
  pattern: RegExp,
  read: (match: RegExpExecArray, reader: Reader) => Written[] | null,
]

function hexBytes(digits: string, word: string): Written[] | null {
  if (digits.length > 1 && digits.length % 2 === 1) return null
  const pairs = digits.match(/..?/g) ?? []
  return pairs.map((pair) => written("hex", parseInt(pair, 16), word))
}

function decimalByte(digits: string): number {
  return Number(digits) <= 0xff && /^\d+$/.test(digits) ? Number(digits) : NaN
}

function bareNumber(word: string, { base }: Reader): Written[] {
  const byteIn = {
    10: decimalByte(word),
    16: word.length <= 2 ? parseInt(word, 16) : NaN,
  }
  if (!base) return [{ kind: "bare", byteIn, word }]
  return [written(base === 16 ? "hex" : "decimal", byteIn[base], word)]
}

/** `1b40` is packed hex, but a long number among spaced bytes is a barcode's. */
function longNumber(word: string, { bytes }: Reader): Written[] | null {
  const isPacked = bytes.length === 0 || /^[\da-f]{4,}$/i.test(bytes[0].word)
  if (isPacked) return hexBytes(word, word)
  if (/\D/.test(word)) return null
  return word.split("").map((one) => written("digits", one.charCodeAt(0), word))
}

function placeholder(name: string, reader: Reader): Written[] | null {
  const { bytes, placeholders, params } = reader
  const isExpected = placeholders.length > 0 || params.includes(name)
  if (bytes.length === 0 || (/^[a-f][\dH]?$/.test(name) && !isExpected)) {
    return null
  }
  if (!placeholders.includes(name)) placeholders.push(name)
  return []
}

function repeats(reader: Reader, base?: Base): Written[] {
  reader.saysRepeated ||= reader.bytes.length > 0
  reader.base = base
  return []
}

// Earlier rules win where two could read the same word.
const RULES: Rule[] = [
  [/hex(?:adecimal)?\b\.?/iy, (_, reader) => repeats(reader, 16)],
  [/dec(?:imal)?\b\.?/iy, (_, reader) => repeats(reader, 10)],
  [/ascii\b|[=/→]|\((?=\s*\w+[\s,]+\w)/iy, (_, reader) => repeats(reader)],
  [
    /b?(?:"((?:\\.|[^"\\])+)"|'((?:\\.|[^'\\])+)'|[“‘]([^”’]+)[”’])/y,
    ([, double, single, curly], { page }) =>
      readString(double ?? single ?? curly, "quoted", page),
  ],
  [
    // With anything else after it, an escape is part of a string.
    new RegExp(`${ESCAPE.source}(?=[\\s,\\\\]|\\)?$)`, "y"),
    (match) => [written("hex", escapedByte(match), match[0])],
  ],
  [
    /(?:d\d ?(?:\.{2,}|…) ?d?[kn]|d?[a-z][LH]|[cf]n|[a-z]\d?|dk)\b/y,
    ([name], reader) => placeholder(name, reader),
  ],
  [
    /(?:0?x|&h|[$%])([\da-f]+)\b|[<([]?0?([\da-f]{2}|\d)[>)\]]?h\b/iy,
    ([word, before, after]) => hexBytes(before ?? after, word),
  ],
  [
    /(?:cha?r\$?\s*\(\s*|#)(\d{1,3})\b/iy,
    ([word, digits]) => [written("decimal", decimalByte(digits), word)],
  ],
  [
    // The one parameter that manuals give as a letter: `GS V B 0`.
    /[AB]\b/y,
    ([word], { bytes }) =>
      bytes[bytes.length - 1]?.word === "V"
        ? [written("name", word.charCodeAt(0), word)]
        : null,
  ],
  [/[\da-f]{1,3}\b/iy, ([word], reader) => bareNumber(word, reader)],
  [/[\da-f]{4,}\b/iy, ([word], reader) => longNumber(word, reader)],
  // What comes along from source code and manuals' tables. The dash of `1B-40`
  // and the dot of `chr(27).chr(64)` join, unlike those of `-6` and `1.5`.
  [
    /[\s\u0085\u200b,;:|+&()[\]{}<>]|(?:new|bytes?|format)\b|\b-|-(?=\s)|\.(?!\d)/iy,
    () => [],
  ],
]

const CONTROL_NAME = /ESC|[FG]S|DC[1-4]\b|(?!FF)[a-z]{2,3}\b/iy
const NAME_GAP = />?[\s,+]*/y
const NAME_PART =
  /DC[1-4]\b|[A-Z]{2,3}\b|[A-Za-z](?![A-Za-z])|\d\b|[$%<\\](?!\w)|[^\w\s$%<\\]/y

/** As manuals typeset `ESC -` and `ESC *`. */
const TYPESET: Record<string, string> = { "–": "-", "−": "-", "✻": "*" }

/** Reads a control name, and as much after it as names a command: `GS v 0`. */
function readName(value: string, from: number, reader: Reader): number {
  const first = matchAt(CONTROL_NAME, value, from)?.[0] ?? ""
  const byte = controlByte(first.toUpperCase())
  if (byte === undefined) return from
  reader.bytes.push(written("name", byte, first))

  let end = from + first.length
  let node = PREFIX_TREE.next[byte]
  while (node) {
    if (node.id) reader.params = COMMANDS[node.id].params
    const start = skip(NAME_GAP, value, end)
    const part = matchAt(NAME_PART, value, start)?.[0] ?? ""
    const next =
      part.length > 1
        ? controlByte(part)
        : (TYPESET[part] ?? part).charCodeAt(0)
    if (next === undefined || !node.next[next]) break
    reader.bytes.push(written("name", next, part))
    node = node.next[next]
    end = start + part.length
  }
  return end
}

function readByRules(value: string, at: number, reader: Reader): number {
  for (const [pattern, read] of RULES) {
    const match = matchAt(pattern, value, at)
    const bytes = match && read(match, reader)
    if (!bytes) continue
    reader.bytes.push(...bytes)
    return at + match[0].length
  }
  return at
}

/**
 * Reads a value word by word, as in `0x1B,0x40` or `GS V 66 0`. Gives null
 * unless every character is accounted for.
 */
export function readWords(value: string, page: CodePage): Words | null {
  const reader: Reader = {
    bytes: [],
    placeholders: [],
    saysRepeated: false,
    page,
    params: [],
  }
  for (let at = 0; at < value.length;) {
    const afterName = readName(value, at, reader)
    const end = afterName > at ? afterName : readByRules(value, at, reader)
    if (end === at) return null
    at = end
  }
  return reader
}
