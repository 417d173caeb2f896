import { MAX_COMMAND_BYTES, parseCommand, toHex } from "@/lib/commands/parse"
import { readString } from "@/lib/commands/read-string"
import { readWords, type WordReading } from "@/lib/commands/read-words"
import { unprintedBytes } from "@/lib/commands/warnings"
import { decode } from "@/lib/escpos/decoder"
import { type Message, say } from "@/lib/message"
import type { CodePage } from "@/lib/settings"

/** One way to understand a value that is not in the app's own notation. */
export type Reading = {
  bytes: Uint8Array
  notation: Message
  /** How little sense the bytes make. Below 1, nothing is wrong with them. */
  doubt: number
}

export type Rewrites = { readings: Reading[]; placeholders: string[] }

const ODD_SPELLING_DOUBT = 0.5

/** Counts the bytes that a printer would make nothing of. */
function doubtOf(bytes: Uint8Array): number {
  const tokens = decode(bytes)
  let doubt = unprintedBytes(bytes, tokens)
  for (const token of tokens) {
    if (token.kind === "unknown") doubt += token.end - token.start
    if (token.kind === "incomplete") doubt += 1
  }
  return doubt
}

function notationOf({ kinds }: WordReading): Message {
  if (kinds.has("decimal")) return say("notation.decimal")
  if (kinds.has("hex") || kinds.has("shortHex")) return say("notation.hex")
  return kinds.has("name") ? say("notation.names") : say("notation.text")
}

function fromWords(words: WordReading): Reading[] {
  const { bytes, kinds } = words
  if (!bytes) return []
  const odd = kinds.has("shortHex") ? ODD_SPELLING_DOUBT : 0
  return [{ bytes, notation: notationOf(words), doubt: doubtOf(bytes) + odd }]
}

/** Plain words are not offered as text, or every typing slip would be. */
function fromString(value: string, page: CodePage): Reading[] {
  if (!/[\\\x10\x1b-\x1d]/.test(value)) return []
  const inside = /^b?(["'])([^]*)\1;?$/.exec(value.trim())?.[2]
  const read = readString(inside ?? value, page)
  if (!read || read.length > MAX_COMMAND_BYTES) return []
  const bytes = Uint8Array.from(read)
  return [{ bytes, notation: say("notation.text"), doubt: doubtOf(bytes) }]
}

/** Every reading of a value, the most sensible first. */
export function readEveryWay(value: string, page: CodePage): Rewrites {
  const inDecimal = readWords(value, 10, page)
  const inHex = readWords(value, 16, page)
  const placeholders = [
    ...new Set([...inDecimal.placeholders, ...inHex.placeholders]),
  ]
  if (placeholders.length > 0) return { readings: [], placeholders }

  const distinct = new Map<string, Reading>()
  for (const reading of [
    ...fromWords(inDecimal),
    ...fromWords(inHex),
    ...fromString(value, page),
  ]) {
    const hex = toHex(reading.bytes)
    if (!distinct.has(hex)) distinct.set(hex, reading)
  }
  const readings = [...distinct.values()].sort((a, b) => a.doubt - b.doubt)
  return { readings, placeholders }
}

/** Valid hex, such as `27 64`, may have been copied from a decimal column. */
function betterInDecimal(
  value: string,
  asHex: Uint8Array,
  page: CodePage,
): Reading[] {
  if (/[a-f]/i.test(value)) return []
  const asTyped = doubtOf(asHex)
  return fromWords(readWords(value, 10, page)).filter(
    ({ doubt }) => doubt < asTyped,
  )
}

/** The readings worth offering, and the placeholders that prevent any. */
export function findRewrites(value: string, page: CodePage): Rewrites {
  const parsed = parseCommand(value)
  if (parsed.ok) {
    return {
      readings: betterInDecimal(value, parsed.bytes, page),
      placeholders: [],
    }
  }
  if (parsed.error.code !== "invalidByte") {
    return { readings: [], placeholders: [] }
  }

  // A reading with nothing wrong rules out worse ones. Otherwise all are shown.
  const { readings, placeholders } = readEveryWay(value, page)
  const least = readings[0]?.doubt ?? 0
  return {
    readings: readings.filter(({ doubt }) => least >= 1 || doubt === least),
    placeholders,
  }
}
