import { Buffer } from "buffer"
import { File } from "expo-file-system"
import iconv from "iconv-lite"
import Papa from "papaparse"

import { FLOOD_LENGTH } from "@/lib/text"

export type SharedText =
  { ok: true; text: string } | { ok: false; reason: "tooLarge" | "unreadable" }

const UNREADABLE: SharedText = { ok: false, reason: "unreadable" }

const CSV = /^text\/(csv|comma-separated-values)/

/** Notepad and Excel write UTF-16 with a byte order mark. */
function decode(bytes: Uint8Array): string {
  const isUtf16 = bytes[0] === 0xff || bytes[0] === 0xfe
  return iconv.decode(Buffer.from(bytes), isUtf16 ? "utf-16" : "utf-8")
}

/** As the same cells would be if copied from a spreadsheet. */
function withTabs(csv: string): string {
  const { data } = Papa.parse<string[]>(csv, { skipEmptyLines: true })
  return Papa.unparse(data, { delimiter: "\t", newline: "\n" })
}

/** The words of a text file that another app shared. */
export async function readSharedText(
  uri: string,
  mimeType: string,
): Promise<SharedText> {
  try {
    const file = new File(uri)
    if (file.size >= FLOOD_LENGTH) return { ok: false, reason: "tooLarge" }
    const text = decode(await file.bytes())
    // Any other encoding would be a guess, and a wrong one prints wrong words.
    if (/[\0\ufffd]/.test(text)) return UNREADABLE
    return { ok: true, text: CSV.test(mimeType) ? withTabs(text) : text }
  } catch {
    return UNREADABLE
  }
}
