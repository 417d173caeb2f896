import { MAX_COMMAND_BYTES } from "@/lib/commands/parse"
import {
  type Base,
  type Context,
  readWord,
  type Word,
} from "@/lib/commands/read-word"
import {
  COMMANDS,
  PREFIX_TREE,
  type PrefixNode,
} from "@/lib/escpos/command-table"
import { readToken } from "@/lib/escpos/decoder"
import type { CodePage } from "@/lib/settings"

export type WordReading = {
  /** Null if a word is unreadable or a placeholder, or there are too many. */
  bytes: Uint8Array | null
  placeholders: string[]
  kinds: Set<Word["kind"]>
}

function isKnownPrefix(bytes: number[]): boolean {
  let node: PrefixNode | undefined = PREFIX_TREE
  for (const byte of bytes) node = node?.next[byte]
  return node !== undefined
}

/**
 * Reads a value word by word, as in `0x1B,0x40` or `GS V 66 0`. The decoder
 * follows along, since a word's place in its command decides what it is.
 */
export function readWords(
  value: string,
  base: Base,
  page: CodePage,
): WordReading {
  const buffer = new Uint8Array(MAX_COMMAND_BYTES)
  const placeholders = new Set<string>()
  const kinds = new Set<Word["kind"]>()
  let length = 0
  let commandStart = 0
  let params: readonly string[] = []

  const context: Context = {
    base,
    page,
    place: "first",
    spelled: false,
    continuesName(character) {
      if (context.place !== "prefix") return false
      if (!context.spelled) return character === "@" || character === "!"
      const begun = Array.from(buffer.subarray(commandStart, length))
      if (isKnownPrefix([...begun, character.charCodeAt(0)])) return true
      // The 1 of `DLE DC4 1` is a number.
      if (isKnownPrefix([...begun, parseInt(character, 10)])) return false
      return /[\w#@?]/.test(character)
    },
    isParameterName: (word) =>
      placeholders.size > 0 || (context.spelled && params.includes(word)),
  }

  function followDecoder(): void {
    const bytes = buffer.subarray(0, length)
    context.place = "between"
    params = []
    while (commandStart < length) {
      const token = readToken(bytes, commandStart)
      if (token.kind === "incomplete") {
        context.place = token.id ? "parameter" : "prefix"
        if (token.id) params = COMMANDS[token.id].params
        return
      }
      commandStart = token.end
      context.spelled = false
    }
  }

  let word = readWord(value, 0, context)
  for (; word; word = readWord(value, word.end, context)) {
    kinds.add(word.kind)
    if (word.kind === "unreadable") break
    if (word.kind === "placeholder") placeholders.add(word.name)

    // A zero holds a placeholder's place, so that later ones are found too.
    const bytes = word.kind === "placeholder" ? [0] : word.bytes
    if (length + bytes.length > buffer.length) break
    if (length === commandStart) context.spelled = word.kind === "name"
    buffer.set(bytes, length)
    length += bytes.length
    followDecoder()
  }

  const complete = !word && length > 0 && placeholders.size === 0
  return {
    bytes: complete ? buffer.slice(0, length) : null,
    placeholders: [...placeholders],
    kinds,
  }
}
