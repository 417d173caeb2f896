import * as fc from "fast-check"
import { COMMANDS } from "@/lib/escpos/command-table"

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
