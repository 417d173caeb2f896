import { matchAt } from "@/lib/commands/parse"
import { charsetOf } from "@/lib/escpos/code-pages"
import type { CodePage } from "@/lib/settings"

export type Base = 10 | 16

/** One byte of a value, as it was written. */
export type Written = {
  /** A `bare` number does not say its base. `digits` is a barcode's number. */
  kind: "name" | "hex" | "decimal" | "bare" | "digits" | "character" | "quoted"
  /** The byte when bare numbers are in this base, or NaN. */
  byteIn: Record<Base, number>
  /** The word that it is part of. */
  word: string
}

export function written(
  kind: Written["kind"],
  byte: number,
  word: string,
): Written {
  return { kind, byteIn: { 10: byte, 16: byte }, word }
}

export const ESCAPE =
  /\\\\?(?:(?:[xX]|u00)([\da-fA-F]{2})|([0-3][0-7]{2}|[0-7](?![^\\\s,]))|([aefnrt"']))/y

const LETTER_ESCAPES: Record<string, number> = {
  a: 0x07,
  t: 0x09,
  n: 0x0a,
  f: 0x0c,
  r: 0x0d,
  e: 0x1b,
}

export function escapedByte([, hex, octal, letter]: RegExpExecArray): number {
  if (hex) return parseInt(hex, 16)
  if (octal) return parseInt(octal, 8)
  return LETTER_ESCAPES[letter] ?? letter.charCodeAt(0)
}

const ESCAPES = new RegExp(ESCAPE.source, "g")
const BARE_HEX_ESCAPE = /(?:x|u00)(?:[01][\da-f]|[\da-f]{2}(?![^\\]))/i

/** Whether what stands between the escapes is an escape without its backslash. */
function lostBackslash(text: string): boolean {
  const between = text.replace(ESCAPES, "\\")
  if (between === text) return false
  const bareOctal = /\\\d{3}/.test(text) ? /\d{3}/ : /\b03[345]/
  return BARE_HEX_ESCAPE.test(between) || bareOctal.test(between)
}

/**
 * Reads the inside of a string literal from source code, such as `\x1B@Hi\r\n`.
 * Gives null for a broken escape or a character that the page lacks.
 */
export function readString(
  text: string,
  kind: "character" | "quoted",
  page: CodePage,
): Written[] | null {
  if (lostBackslash(text)) return null
  const bytes: Written[] = []
  for (let at = 0; at < text.length;) {
    if (text[at] === "\\") {
      const match = matchAt(ESCAPE, text, at)
      if (!match) return null
      bytes.push(written("hex", escapedByte(match), text))
      at += match[0].length
    } else {
      const unit = text.charCodeAt(at++)
      const byte = unit < 0x80 ? unit : charsetOf(page).bytes[unit]
      if (byte === 0 && unit !== 0) return null
      bytes.push(written(kind, byte, text))
    }
  }
  return bytes
}
