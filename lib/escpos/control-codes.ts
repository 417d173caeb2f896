/** The names that manuals give bytes 00 to 20, in order. */
const NAMES = `
  NUL SOH STX ETX EOT ENQ ACK BEL BS HT LF VT FF CR SO SI
  DLE DC1 DC2 DC3 DC4 NAK SYN ETB CAN EM SUB ESC FS GS RS US SP`
  .trim()
  .split(/\s+/)

export const LF = 0x0a
export const ESC = 0x1b
export const FS = 0x1c
export const GS = 0x1d

/** Bytes from this one up are text. */
export const FIRST_TEXT_BYTE = 0x20

export function controlByte(name: string): number | undefined {
  const byte = NAMES.indexOf(name)
  return byte < 0 ? undefined : byte
}

/** The bytes of control names and single characters, such as `GS v 0`. */
export function spell(words: string): number[] {
  return words.split(" ").map((word) => controlByte(word) ?? word.charCodeAt(0))
}

/** The reverse of `spell`. */
export function spellingOf(bytes: ArrayLike<number>): string {
  return Array.from(
    bytes,
    (byte) => NAMES[byte] ?? String.fromCharCode(byte),
  ).join(" ")
}
