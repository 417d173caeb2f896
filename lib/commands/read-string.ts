import { charsetOf } from "@/lib/escpos/code-pages"
import type { CodePage } from "@/lib/settings"

/** One byte of a value, as it was written. */
export type Written = {
  /** A `bare` number, such as 10, does not say its base. */
  kind: "name" | "hex" | "bare" | "character" | "quoted" | "placeholder"
  /** The word that it came from, or "string" or "packed" if it shares one. */
  word: string
  /** The byte when bare numbers are in each base, or NaN. */
  decimal: number
  hex: number
}

export function written(
  kind: Written["kind"],
  byte: number,
  word: string,
): Written {
  return { kind, word, decimal: byte, hex: byte }
}

export const ESCAPE =
  /\\\\?(?:(?:[xX]|u00)([\da-fA-F]{2})|([0-3][0-7]{2}|[0-7](?![^\\\s,]))|([enrt]))/

const PIECES = new RegExp(`${ESCAPE.source}|[^]`, "g")
const LETTERS: Record<string, number> = { t: 0x09, n: 0x0a, r: 0x0d, e: 0x1b }
const LOST_BACKSLASH = /(?:^|[^\\])x(?:\d[\da-f]|[\da-f]{2}(?![^\\]))/i

function byteOf([piece, hex, octal, letter]: string[], page: CodePage): number {
  if (hex) return parseInt(hex, 16)
  if (octal) return parseInt(octal, 8)
  if (letter) return LETTERS[letter]
  if (piece === "\\") return NaN
  const unit = piece.charCodeAt(0)
  return unit < 0x80 ? unit : charsetOf(page).bytes[unit] || NaN
}

/** Reads the inside of a string literal, such as `\x1B@Hi\r\n`. */
export function readString(
  text: string,
  kind: "character" | "quoted",
  page: CodePage,
): Written[] {
  const isBroken = text.includes("\\") && LOST_BACKSLASH.test(text)
  if (isBroken) return [written(kind, NaN, text)]
  return Array.from(text.matchAll(PIECES), (piece) =>
    written(piece[0].length > 1 ? "hex" : kind, byteOf(piece, page), "string"),
  )
}
