import { matchAt } from "@/lib/commands/parse"
import { charsetOf } from "@/lib/escpos/code-pages"
import type { CodePage } from "@/lib/settings"

const ESCAPE =
  /\\\\?(?:[xX]([\da-fA-F]{2})|u00([\da-fA-F]{2})|([0-7]{1,3})|([aefnrt"']))|\\\\/y

const LETTER_ESCAPES: Record<string, number> = {
  a: 0x07,
  t: 0x09,
  n: 0x0a,
  f: 0x0c,
  r: 0x0d,
  e: 0x1b,
}

function escapedByte(match: RegExpExecArray): number {
  const [, hex, unicode, octal, character = "\\"] = match
  if (hex || unicode) return parseInt(hex ?? unicode, 16)
  if (octal) return parseInt(octal, 8)
  return LETTER_ESCAPES[character] ?? character.charCodeAt(0)
}

/**
 * Reads the inside of a string literal from source code, such as `\x1B@Hi\r\n`.
 * Gives null for a broken escape or a character that the page lacks.
 */
export function readString(text: string, page: CodePage): number[] | null {
  const bytes: number[] = []
  for (let at = 0; at < text.length;) {
    if (text[at] === "\\") {
      const match = matchAt(ESCAPE, text, at)
      if (!match) return null
      bytes.push(escapedByte(match))
      at += match[0].length
    } else {
      const unit = text.charCodeAt(at++)
      const byte = unit < 0x80 ? unit : charsetOf(page).bytes[unit]
      if (byte === 0 && unit !== 0) return null
      bytes.push(byte)
    }
  }
  return bytes.every((byte) => byte <= 0xff) ? bytes : null
}
