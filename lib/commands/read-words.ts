import { matchAt } from "@/lib/commands/parse"
import {
  ESCAPE,
  readString,
  type Written,
  written,
} from "@/lib/commands/read-string"
import { COMMANDS } from "@/lib/escpos/command-table"
import { controlByte, spell, spellingOf } from "@/lib/escpos/control-codes"
import type { CodePage } from "@/lib/settings"

/** Gives the bytes of a match, or null to leave it to a later rule. */
type Rule = [
  pattern: RegExp,
  read: (
    match: RegExpExecArray,
    before: Written[],
    page: CodePage,
  ) => Written[] | null,
]

const PACKED = "packed"

/** Each command's name and its start, such as `GS v` and `GS v 0`. */
const NAMES = Object.values(COMMANDS)
  .flatMap(({ prefix }) => [prefix.slice(0, 2), prefix].map(spellingOf))
  .concat("GS V A", "GS V B")

function restOfName([typeset]: string[], before: Written[]): Written[] | null {
  const part = typeset.replace(/[–−]/, "-").replace(/[∗✻]/, "*")
  const continues = [1, 2].some((count) => {
    const words = before.slice(-count).map(({ word }) => word)
    return NAMES.includes([...words, part].join(" "))
  })
  return continues ? [written("name", spell(part)[0], part)] : null
}

function controlName([word]: string[]): Written[] | null {
  const name = word.toUpperCase()
  const byte = controlByte(name)
  return byte === undefined ? null : [written("name", byte, name)]
}

function hexBytes(digits: string, word: string): Written[] | null {
  if (digits.length > 1 && digits.length % 2 === 1) return null
  const pairs = digits.match(/..?/g) ?? []
  const shown = pairs.length > 1 ? PACKED : word
  return pairs.map((pair) => written("hex", parseInt(pair, 16), shown))
}

/** After escapes, as in `\x1B\x64 10`, a number is hex already. */
function bareNumber(match: RegExpExecArray): Written[] {
  const [word, digits] = match
  const mayBeDecimal = /^\d+$/.test(digits) && !match.input.startsWith("\\")
  const decimal = mayBeDecimal && Number(digits) <= 0xff ? Number(digits) : NaN
  const hex = word.length <= 2 ? parseInt(word, 16) : NaN
  return [{ kind: "bare", word, decimal, hex }]
}

/** `1b40` is packed hex, but a long number among spaced bytes is a barcode's. */
function longNumber([word]: string[], [first]: Written[]): Written[] | null {
  if (!first || first.word === PACKED) return hexBytes(word, word)
  if (/\D/.test(word)) return null
  return Array.from(word, (digit) => written("hex", digit.charCodeAt(0), word))
}

/** `c1` is a placeholder in `ESC & y c1 c2`, and hex in `1b,21,c1`. */
function placeholder([word]: string[], before: Written[]): Written[] | null {
  const isHex = /^[a-f]\d$/.test(word) && before[0]?.kind !== "name"
  return isHex || before.length < 2 ? null : [written("placeholder", NaN, word)]
}

// Earlier rules win where two could read the same word.
const RULES: Rule[] = [
  [
    /[A-Z]{2}\b|[A-Za-z](?![A-Za-z])|\d\b|[$%<\\](?!\w)|[^\w\s$%<\\]/y,
    restOfName,
  ],
  [/ESC|[FG]S|DC[1-4]\b|(?!FF)[a-z]{2,3}\b/iy, controlName],
  [
    /b?(?:"([^"]+)"|'([^']+)'|[“‘]([^”’]+)[”’])/y,
    ([, double, single, curly], _, page) =>
      readString(double ?? single ?? curly, "quoted", page),
  ],
  [
    // With anything else after it, an escape is part of a string.
    new RegExp(`${ESCAPE.source}(?=[\\s,\\\\]|\\)?$)`, "y"),
    ([escape], _, page) => readString(escape, "character", page),
  ],
  [
    /(?:0x|&h|[$%])([\da-f]+)\b|0?([\da-f]{2}|\d)[>)\]]?h\b/iy,
    ([word, prefixed, suffixed]) => hexBytes(prefixed ?? suffixed, word),
  ],
  [/(?:cha?r\$?\s*[()]\s*|#)(\d+)\b/iy, bareNumber],
  // Separators and keywords of source code and manuals, which are skipped. That
  // includes the dash of `1B-40` and the dot of `chr(27).chr(64)`, but not
  // those of `-6` and `1.5`.
  [
    /\s+|[\u0085\u200b,;:=→|+&()[\]{}<>]|\b-|[-/](?=\s)|\.(?!\d)|(?:new|bytes?|chr|format|ascii|hex|(?:hexa)?dec(?:imal)?)\b\$?/iy,
    () => [],
  ],
  [/(?:d1 ?(?:\.+|…) ?d[kn]|d?[a-z][LH]|[cf]n|[a-z]\d?)\b/y, placeholder],
  [/(\d{1,3}|[\da-f]{2})\b/iy, bareNumber],
  [/[\da-f]{4,}\b/iy, longNumber],
]

/**
 * Reads a value word by word, as in `0x1B,0x40` or `GS V 66 0`. Gives nothing
 * unless every character is accounted for.
 */
export function readWords(value: string, page: CodePage): Written[] {
  const bytes: Written[] = []
  for (let at = 0; at < value.length;) {
    const isRead = RULES.some(([pattern, read]) => {
      const match = matchAt(pattern, value, at)
      const found = match && read(match, bytes, page)
      if (!found) return false
      bytes.push(...found)
      at += match[0].length
      return true
    })
    if (!isRead) return []
  }
  return bytes
}
