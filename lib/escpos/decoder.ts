import {
  type CommandId,
  COMMANDS,
  PREFIX_TREE,
} from "@/lib/escpos/command-table"
import { FIRST_TEXT_BYTE, spell } from "@/lib/escpos/control-codes"

export type Token = { start: number; end: number } & (
  | { kind: "text" }
  | { kind: "command"; id: CommandId; args: Uint8Array }
  | { kind: "unknown" }
  /** Runs to the end of the bytes, and lacks at least `missing` more. */
  | { kind: "incomplete"; id: CommandId | null; missing: number }
)

export type CommandToken = Extract<Token, { kind: "command" }>

export function isCommand(token: Token): token is CommandToken {
  return token.kind === "command"
}

// A printer drops these together with a next byte that it does not know.
const ESCAPES = spell("ESC FS GS")

/** Reads the token that starts at `start`, which is within the bytes. */
export function readToken(bytes: Uint8Array, start: number): Token {
  const length = bytes.length
  let at = start

  if (bytes[start] >= FIRST_TEXT_BYTE) {
    while (at < length && bytes[at] >= FIRST_TEXT_BYTE) at++
    return { kind: "text", start, end: at }
  }

  let node = PREFIX_TREE
  while (node.next.length > 0) {
    if (at >= length) return incomplete(start, length, null, at + 1)
    const next = node.next[bytes[at]]
    if (!next) break
    node = next
    at++
  }

  const { id } = node
  if (!id) {
    const dropped = ESCAPES.includes(bytes[start]) ? 2 : 1
    return { kind: "unknown", start, end: Math.max(at, start + dropped) }
  }

  const { params, data } = COMMANDS[id]
  let end = at + params.length
  if (data && end <= length) end += data(bytes, at)
  if (end > length) return incomplete(start, length, id, end)
  return { kind: "command", start, end, id, args: bytes.subarray(at, end) }
}

function incomplete(
  start: number,
  end: number,
  id: CommandId | null,
  wantedEnd: number,
): Token {
  return { kind: "incomplete", start, end, id, missing: wantedEnd - end }
}

/** Splits bytes as a printer would. Each byte is in exactly one token. */
export function decode(bytes: Uint8Array): Token[] {
  const tokens: Token[] = []
  for (let at = 0; at < bytes.length;) {
    const token = readToken(bytes, at)
    tokens.push(token)
    at = token.end
  }
  return tokens
}
