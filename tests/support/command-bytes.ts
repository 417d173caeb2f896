import * as fc from "fast-check"
import { COMMANDS } from "@/lib/escpos/command-table"
import { readToken } from "@/lib/escpos/decoder"

const smallByte = fc.oneof(
  fc.nat(5),
  fc.integer({ min: 48, max: 82 }),
  fc.nat(255),
)

/** Known prefixes among noise: uniform bytes would seldom reach a command. */
export const commandBytes = fc
  .array(
    fc.tuple(
      fc.constantFrom(
        [],
        ...Object.values(COMMANDS).map(({ prefix }) => prefix),
      ),
      fc.array(smallByte, { maxLength: 9 }),
    ),
    { maxLength: 12 },
  )
  .map((pieces) => Uint8Array.from(pieces.flat(2)))

/** One complete command with random parameters, as a decoded token with its bytes. */
export const wholeCommand = (id) =>
  fc
    .array(fc.oneof(fc.constant(0), smallByte), { minLength: 9, maxLength: 9 })
    .map((args) => {
      const bytes = new Uint8Array(128)
      bytes.set([...COMMANDS[id].prefix, ...args])
      const token = readToken(bytes, 0)
      return { ...token, bytes: bytes.subarray(0, token.end) }
    })
    .filter((token) => token.kind === "command" && token.id === id)
