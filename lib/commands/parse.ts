import { type Message, say } from "@/lib/message"

export const MAX_COMMAND_BYTES = 1024

// Far more than the longest command needs, however it is spaced.
const MAX_CHARACTERS = MAX_COMMAND_BYTES * 32

export type ParseError =
  | { code: "empty" }
  | { code: "tooLong" }
  | {
      code: "invalidByte"
      /** Counts bytes from 1. */
      position: number
      /** The offending piece, as UTF-16 offsets in the value. */
      start: number
      end: number
    }

export type Parsed =
  { ok: true; bytes: Uint8Array } | { ok: false; error: ParseError }

const SPACE = /[\s\u0085]*/y
const ESCAPE = /\\\\?(?:x([0-9a-f]{2})|([nt]))/iy
const PAIR = /([0-9a-f]{2})(?![^\s\u0085\\])/iy
const PIECE = /\\*[^\s\u0085\\]*/y

/** Tries a sticky pattern at one offset. */
export function matchAt(
  pattern: RegExp,
  text: string,
  at: number,
): RegExpExecArray | null {
  pattern.lastIndex = at
  return pattern.exec(text)
}

/** Where a sticky pattern that may match nothing ends. */
export function skip(pattern: RegExp, text: string, at: number): number {
  return at + (matchAt(pattern, text, at)?.[0].length ?? 0)
}

/** Reads `\xHH`, `\n`, `\t` and space-separated pairs of hex digits. */
export function parseCommand(value: string): Parsed {
  if (value.length > MAX_CHARACTERS) return refuse({ code: "tooLong" })

  const bytes: number[] = []
  let end = 0
  for (;;) {
    const start = skip(SPACE, value, end)
    if (start === value.length) break
    if (bytes.length === MAX_COMMAND_BYTES) return refuse({ code: "tooLong" })

    // A pair needs a space before it: the a1 of `\x1Ba1` is meant as text.
    const separated = start > end || start === 0
    const match =
      matchAt(ESCAPE, value, start) ??
      (separated ? matchAt(PAIR, value, start) : null)
    if (!match) {
      return refuse({
        code: "invalidByte",
        position: bytes.length + 1,
        start,
        end: skip(PIECE, value, start),
      })
    }

    const [piece, digits, letter] = match
    if (digits) bytes.push(parseInt(digits, 16))
    else bytes.push(letter.toLowerCase() === "n" ? 0x0a : 0x09)
    end = start + piece.length
  }

  if (bytes.length === 0) return refuse({ code: "empty" })
  return { ok: true, bytes: Uint8Array.from(bytes) }
}

function refuse(error: ParseError): Parsed {
  return { ok: false, error }
}

export function describeParseError(error: ParseError): Message {
  switch (error.code) {
    case "empty":
      return say("error.empty")
    case "tooLong":
      return say("error.tooLong", { max: MAX_COMMAND_BYTES })
    case "invalidByte":
      return say("error.invalidByte", { position: error.position })
  }
}

/** As manuals print bytes: "1B 40". */
export function toHex(bytes: ArrayLike<number>): string {
  return Array.from(bytes, (byte) => byte.toString(16).padStart(2, "0"))
    .join(" ")
    .toUpperCase()
}
