import { MAX_COMMAND_BYTES, parseCommand } from "@/lib/commands/parse"
import { readString, type Written } from "@/lib/commands/read-string"
import { readWords } from "@/lib/commands/read-words"
import { layPaper } from "@/lib/emulator/paper"
import { hasFlag } from "@/lib/escpos/command-table"
import { decode, isCommand } from "@/lib/escpos/decoder"
import { WIDEST_PAPER } from "@/lib/geometry"
import { type Message, say } from "@/lib/message"
import type { CodePage } from "@/lib/settings"

/** One way to understand a value that is not in the app's own notation. */
export type Rewrite = { bytes: Uint8Array; notation: Message }

export type Rewrites = { readings: Rewrite[]; placeholders: string[] }

type Base = "decimal" | "hex"

const BASES: Base[] = ["decimal", "hex"]

// Quotes and spaces that could be either text or separators.
const UNCLEAR_IN_STRING = /["']|[^\S ]| \\|\\(?:x..|.)[ ,]/i
const LOOKS_LIKE_BYTES =
  /(?:^|[\s,])(?:[\da-f]{2}h?|(?:0x|1[b-d]|chr\W)\S*|ESC|[FG]S|LF)(?![^\s,])/i

/** Tells real text from the remains of a mistyped command, which also decode as text. */
function isMeantAsText(from: Written[], base: Base): boolean {
  if (from.every(({ kind }) => kind === "quoted")) return true
  const text = String.fromCharCode(...from.map((one) => one[base]))
  const isTyped = from.every(({ kind }) => kind === "character")
  const word = isTyped ? /[a-z\x80-\xff]{2}/i : /[A-Za-z][a-z]{3}/
  return word.test(text) && !LOOKS_LIKE_BYTES.test(text)
}

/** Whether every byte has an effect and every parameter is valid. */
function isWhole(bytes: Uint8Array): boolean {
  const paper = layPaper(bytes, { widthDots: WIDEST_PAPER, measureOnly: true })
  return (
    paper.leftover === 0 &&
    paper.faults.every(({ code }) => code !== "badBarcode") &&
    !decode(bytes).some((one) => isCommand(one) && hasFlag(one, "outOfRange"))
  )
}

function spelling({ word }: Written): string {
  return word.toUpperCase()
}

function bytesIn(base: Base, from: Written[]): Uint8Array {
  return Uint8Array.from(from, (one) => one[base])
}

/** A reading must be complete known commands in one notation, and intended text. */
function isRightIn(base: Base, from: Written[]): boolean {
  if (from.length === 0 || from.length > MAX_COMMAND_BYTES) return false
  if (from.some((one) => Number.isNaN(one[base]))) return false
  const bytes = bytesIn(base, from)
  const tokens = decode(bytes)
  const starts = tokens.filter(isCommand).map(({ start }) => from[start])
  const spellings = new Map(starts.map((one) => [one[base], spelling(one)]))
  return (
    isWhole(bytes) &&
    starts.every((one) => spelling(one) === spellings.get(one[base])) &&
    tokens.every(
      ({ kind, start, end }) =>
        kind !== "text" || isMeantAsText(from.slice(start, end), base),
    )
  )
}

function notationOf(from: Written[], base: Base, isSure: boolean): Message {
  const kinds = from.map(({ kind }) => kind)
  if (isSure && kinds.includes("name")) return say("notation.names")
  if (kinds.includes("bare")) {
    return base === "hex" ? say("notation.hex") : say("notation.decimal")
  }
  const hasText = kinds.includes("character") || kinds.includes("quoted")
  return hasText ? say("notation.text") : say("notation.hex")
}

/** Decimal first, unless numbers are padded as in hex. A lone digit rules hex out. */
function readingsOf(from: Written[]): Rewrite[] {
  const bare = from.filter(({ kind }) => kind === "bare")
  const isHexToo =
    bare.some(({ decimal, hex }) => decimal !== hex) &&
    bare.every(({ word }) => word.length > 1)
  const bases = BASES.filter((base) => isRightIn(base, from))
  if (!isHexToo) bases.splice(1)
  if (bare.some(({ word }) => word.startsWith("0"))) bases.reverse()
  return bases.map((base) => ({
    bytes: bytesIn(base, from),
    notation: notationOf(from, base, bases.length === 1),
  }))
}

/** Reads a command given in `count` notations, as in `GS V 1 (1D 56 01)`. */
function readOnce(from: Written[], count: number): Rewrite[] {
  const length = from.length / count
  if (!Number.isInteger(length) || length === 0) return []
  const parts = Array.from({ length: count }, (_, index) =>
    from.slice(index * length, (index + 1) * length),
  )
  if (new Set(parts.map(([start]) => spelling(start))).size < count) return []
  return readingsOf(parts[0]).filter(({ bytes }) =>
    parts.every((part) =>
      BASES.some((base) => part.every((one, at) => one[base] === bytes[at])),
    ),
  )
}

/** Needs an escape or control character, or every typo would be offered as text. */
function readUnquoted(value: string, page: CodePage): Rewrite[] {
  const isString = /[\\\x10\x1b-\x1d]/.test(value)
  if (!isString || UNCLEAR_IN_STRING.test(value)) return []
  return readingsOf(readString(value, "character", page))
}

/** The readings worth offering, and the placeholders that prevent any. */
export function findRewrites(value: string, page: CodePage): Rewrites {
  const parsed = parseCommand(value)
  // Valid hex, such as `27 64`, may have been copied from a decimal column.
  const isInDoubt = parsed.ok
    ? !isWhole(parsed.bytes)
    : parsed.error.code === "invalidByte"
  if (!isInDoubt) return { readings: [], placeholders: [] }

  const statement = value.trim().replace(/;$/, "")
  const words = readWords(statement, page)
  const readings = [4, 3, 2, 1]
    .map((count) => readOnce(words, count))
    .concat([readUnquoted(statement, page)])
    .find((found) => found.length > 0)
  if (readings) return { readings, placeholders: [] }
  const missing = words.filter(({ kind }) => kind === "placeholder")
  return {
    readings: [],
    placeholders: [...new Set(missing.map(({ word }) => word))],
  }
}
