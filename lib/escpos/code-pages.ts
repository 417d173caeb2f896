import { Buffer } from "buffer"
import iconv from "iconv-lite"

import { CODE_PAGES, type CodePage, type Profile } from "@/lib/settings"

/**
 * `tables` holds the `ESC t` numbers that makers give a page, Epson's first.
 * `sample` is a few letters that tell the page from the others on paper.
 */
const PAGES: Record<CodePage, { tables: number[]; sample: string }> = {
  437: { tables: [0], sample: "é ñ ü ¥ £ ½ α" },
  850: { tables: [2], sample: "é ã õ Á ø ß ×" },
  852: { tables: [18], sample: "č ř ł ő ş Ž" },
  858: { tables: [19], sample: "€ é ã õ Á ø" },
  860: { tables: [3], sample: "ã õ ç Ê Ô Ú" },
  862: { tables: [36, 62, 8, 15], sample: "שלום" },
  863: { tables: [4], sample: "À È Ê Î Û ç" },
  865: { tables: [5], sample: "ø Ø å æ ¤" },
  866: { tables: [17, 7], sample: "Привет Ёё" },
  1251: { tables: [46, 73, 23, 6], sample: "Привет Ёё" },
  1252: { tables: [16], sample: "€ é ã õ œ ß" },
  1255: { tables: [49, 32, 11, 33], sample: "שלום ₪" },
}

export function tablesOf(page: CodePage): readonly number[] {
  return PAGES[page].tables
}

/** The `ESC t` number in use: the user's own, or else Epson's. */
export function codeTableOf({
  codeTable,
  codePage,
}: Pick<Profile, "codePage" | "codeTable">): number {
  return codeTable ?? tablesOf(codePage)[0]
}

export function sampleOf(page: CodePage): string {
  return PAGES[page].sample
}

/** The page that an `ESC t` number most likely selects. */
export function pageOfTable(table: number): CodePage | undefined {
  return CODE_PAGES.find((page) => tablesOf(page).includes(table))
}

export function decodeText(bytes: Uint8Array, page: CodePage): string {
  return iconv.decode(Buffer.from(bytes), `cp${page}`)
}

export type Charset = {
  page: CodePage
  /** The byte for each UTF-16 unit, or 0 where the page has none. */
  bytes: Uint8Array
  /** Finds a character, other than a tab or line feed, that the page lacks. */
  lacks: RegExp
  /** Finds a character whose byte is above 0x7F. */
  high: RegExp
}

// Unassigned bytes, and combining accents that a printer would set in a cell of their own.
const UNPRINTABLE = /[\ufffd\p{C}\p{M}]/u

const charsets = new Map<CodePage, Charset>()

/** Holds printable characters only, so text can never become a command. */
export function charsetOf(page: CodePage): Charset {
  const known = charsets.get(page)
  if (known) return known

  const everyByte = Uint8Array.from({ length: 256 }, (_, byte) => byte)
  const bytes = new Uint8Array(0x10000)
  let upperHalf = ""
  decodeText(everyByte, page)
    .split("")
    .forEach((character, byte) => {
      if (UNPRINTABLE.test(character)) return
      bytes[character.charCodeAt(0)] = byte
      if (byte > 0x7f && character !== "\u00a0") upperHalf += character
    })
  bytes[0xa0] = 0x20

  const lacks = new RegExp(`[^\\t\\n -~\u00a0${upperHalf}]`)
  // Hermes tries the characters of a class in turn, so ASCII is ruled out first.
  const high = new RegExp(`[^\\0-~](?<=[${upperHalf}])`)
  const charset = { page, bytes, lacks, high }
  charsets.set(page, charset)
  return charset
}
