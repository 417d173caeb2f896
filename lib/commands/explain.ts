import { toHex } from "@/lib/commands/parse"
import { decodeText, pageOfTable } from "@/lib/escpos/code-pages"
import { COMMANDS, meaningOf } from "@/lib/escpos/command-table"
import { spellingOf } from "@/lib/escpos/control-codes"
import { decode, type Token } from "@/lib/escpos/decoder"
import { type Message, say } from "@/lib/message"
import type { CodePage } from "@/lib/settings"

export type Meaning = { token: Token; hex: string; message: Message }

function joinUnknown(tokens: Token[]): Token[] {
  const joined: Token[] = []
  for (const token of tokens) {
    const last = joined[joined.length - 1]
    if (token.kind === "unknown" && last?.kind === "unknown") {
      joined[joined.length - 1] = { ...last, end: token.end }
    } else joined.push(token)
  }
  return joined
}

function describe(token: Token, piece: Uint8Array, page: CodePage): Message {
  switch (token.kind) {
    case "command":
      return meaningOf(token)
    case "text":
      return say("meaning.text", { text: decodeText(piece, page) })
    case "unknown":
      return say("meaning.unknown")
    case "incomplete": {
      const known = token.id && COMMANDS[token.id]
      const words = known
        ? [spellingOf(known.prefix), ...known.params]
        : [spellingOf(piece), "…"]
      return say("meaning.unfinished", { syntax: words.join(" ") })
    }
  }
}

/** What each piece does. Text is in `codePage` until the bytes choose another. */
export function explainBytes(bytes: Uint8Array, codePage: CodePage): Meaning[] {
  let page = codePage
  return joinUnknown(decode(bytes)).map((token) => {
    if (token.kind === "command" && token.id === "codeTable") {
      page = pageOfTable(token.args[0]) ?? codePage
    }
    if (token.kind === "command" && token.id === "initialize") page = 437
    const piece = bytes.subarray(token.start, token.end)
    return { token, hex: toHex(piece), message: describe(token, piece, page) }
  })
}
