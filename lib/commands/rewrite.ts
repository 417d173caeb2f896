import { Buffer } from "buffer"

import { MAX_COMMAND_BYTES, parseCommand } from "@/lib/commands/parse"
import { type Base, readString, type Written } from "@/lib/commands/read-string"
import { readWords, type Words } from "@/lib/commands/read-words"
import { layPaper, type Paper } from "@/lib/emulator/paper"
import { hasFlag } from "@/lib/escpos/command-table"
import { decode } from "@/lib/escpos/decoder"
import { WIDEST_PAPER } from "@/lib/geometry"
import { type Message, say } from "@/lib/message"
import type { CodePage } from "@/lib/settings"

/** One way to understand a value that is not in the app's own notation. */
export type Reading = { bytes: Uint8Array; notation: Message }

export type Rewrites = { readings: Reading[]; placeholders: string[] }

const BASES: Base[] = [10, 16]

const LOOKS_LIKE_BYTES =
  /(?:^|[\s,])(?:[\da-f]{2}h?|(?:0x|1[b-d]|chr\W)\S*|ESC|[FG]S|LF)(?![^\s,])/i
const HAS_WORD = /[A-Za-z][a-z]{3}/

// Nobody can tell whether these are part of the text or only separate it.
const UNCLEAR_IN_STRING = /["']|[^\S ]| \\|\\(?:x..|.)[ ,]/i

function sameBytes(one: Uint8Array, other: Uint8Array): boolean {
  return Buffer.from(one).equals(Buffer.from(other))
}

/** A damaged command leaves its letter and parameters behind as text. */
function isMeantAsText(bytes: Uint8Array, from: Written[]): boolean {
  if (from.every(({ kind }) => kind === "quoted")) return true
  const text = Buffer.from(bytes).toString("latin1")
  if (LOOKS_LIKE_BYTES.test(text)) return false
  const isTyped = from.every(({ kind }) => kind === "character")
  return isTyped ? text.length > 1 : HAS_WORD.test(text)
}

function paperOf(bytes: Uint8Array): Paper {
  return layPaper(bytes, { widthDots: WIDEST_PAPER, measureOnly: true })
}

/** The 123 of `GS k 4 123 NUL` is three digits, though it could be a byte. */
function misreadsBarcode(bytes: Uint8Array, from: Written[]): boolean {
  return (
    from.every(({ kind }) => kind === "name" || kind === "bare") &&
    paperOf(bytes).faults.some(({ code }) => code === "badBarcode")
  )
}

/** Whether a printer would make full use of every byte. */
function isWhole(bytes: Uint8Array): boolean {
  return (
    paperOf(bytes).leftover === 0 &&
    !decode(bytes).some(
      (token) => token.kind === "command" && hasFlag(token, "outOfRange"),
    )
  )
}

function notationOf(from: Written[], base: Base): Message {
  const has = (wanted: Written["kind"]): boolean =>
    from.some(({ kind }) => kind === wanted)
  if (has("name")) return say("notation.names")
  if (has("bare") ? base === 10 : has("decimal")) return say("notation.decimal")
  const hasText = has("character") || has("quoted")
  return hasText ? say("notation.text") : say("notation.hex")
}

/** The one rule for an offer: whole known commands, and text that was meant. */
function readIn(base: Base, from: Written[]): Reading[] {
  const numbers = from.map(({ byteIn }) => byteIn[base])
  if (numbers.length === 0 || numbers.length > MAX_COMMAND_BYTES) return []
  if (numbers.some(Number.isNaN)) return []
  const bytes = Uint8Array.from(numbers)
  const isRight =
    isWhole(bytes) &&
    !misreadsBarcode(bytes, from) &&
    decode(bytes).every(
      ({ kind, start, end }) =>
        kind !== "text" ||
        isMeantAsText(bytes.subarray(start, end), from.slice(start, end)),
    )
  return isRight ? [{ bytes, notation: notationOf(from, base) }] : []
}

/** Decimal first, unless the numbers are padded as hex is. */
function readInEitherBase(from: Written[]): Reading[] {
  const [decimal, hex] = BASES.map((base) => readIn(base, from)[0])
  if (!decimal || !hex) return [decimal ?? hex].filter(Boolean)
  const hasBare = (pattern: RegExp): boolean =>
    from.some(({ kind, word }) => kind === "bare" && pattern.test(word))
  if (sameBytes(decimal.bytes, hex.bytes) || hasBare(/^\d$/)) return [decimal]
  const both = [
    { ...decimal, notation: say("notation.decimal") },
    { ...hex, notation: say("notation.hex") },
  ]
  return hasBare(/^0\d$/) ? both.reverse() : both
}

/** Manuals give one command in up to four notations: `GS V 1 (1D 56 01)`. */
function readRepeated(from: Written[]): Reading[] {
  const ways = [4, 3, 2].map((count) => {
    const length = from.length / count
    if (!Number.isInteger(length) || length === 0) return []
    const parts = Array.from({ length: count }, (_, index) =>
      from.slice(index * length, (index + 1) * length),
    )
    const starts = new Set(parts.map(([{ word }]) => word.toUpperCase()))
    if (starts.size < count) return []
    return readInEitherBase(parts[0]).filter(({ bytes }) =>
      parts.every((part) =>
        BASES.some((base) =>
          part.every(({ byteIn }, at) => byteIn[base] === bytes[at]),
        ),
      ),
    )
  })
  return ways.find((readings) => readings.length > 0) ?? []
}

function fromWords({ bytes, saysRepeated }: Words): Reading[] {
  const once = readRepeated(bytes)
  return once.length > 0 || saysRepeated ? once : readInEitherBase(bytes)
}

/** Plain words are not offered as text, or every typing slip would be. */
function fromString(value: string, page: CodePage): Reading[] {
  const isString = /[\\\x10\x1b-\x1d]/.test(value)
  if (!isString || UNCLEAR_IN_STRING.test(value)) return []
  return readIn(16, readString(value, "character", page) ?? [])
}

function readEveryWay(statement: string, page: CodePage): Rewrites {
  const words = readWords(statement, page)
  const placeholders = words?.placeholders ?? []
  const byWord = words && placeholders.length === 0 ? fromWords(words) : []
  const readings = byWord.length > 0 ? byWord : fromString(statement, page)
  return { readings, placeholders: readings.length > 0 ? [] : placeholders }
}

/** The bytes that parse at the start, unless they are digits that may be decimal. */
function settledBytes(statement: string): ArrayLike<number> {
  const parsed = parseCommand(statement)
  const error = parsed.ok ? null : parsed.error
  const end = error?.code === "invalidByte" ? error.start : statement.length
  const start = statement.slice(0, end)
  const settled = /^[\d\s]*$/.test(start) ? null : parseCommand(start)
  return settled?.ok ? settled.bytes : []
}

/** The readings worth offering, and the placeholders that prevent any. */
export function findRewrites(value: string, page: CodePage): Rewrites {
  const parsed = parseCommand(value)
  // Valid hex, such as `27 64`, may have been copied from a decimal column.
  const isInDoubt = parsed.ok
    ? !value.includes("\\") && !isWhole(parsed.bytes)
    : parsed.error.code === "invalidByte"
  if (!isInDoubt) return { readings: [], placeholders: [] }

  const statement = value.trim().replace(/;$/, "")
  const settled = settledBytes(statement)
  const { readings, placeholders } = readEveryWay(statement, page)
  return {
    placeholders,
    readings: readings.filter(({ bytes }) =>
      bytes.every((byte, at) => byte === (settled[at] ?? byte)),
    ),
  }
}
