import { joinBytes } from "@/lib/bytes"
import { decode, readToken } from "@/lib/escpos/decoder"

/** A command can announce gigabytes. Only switching off cures that. */
export const MOST_ZEROS = 65536

/** How many zeros finish the last command, whose length they may be part of. */
export function zerosToFinish(bytes: Uint8Array): number {
  let last = decode(bytes).at(-1)
  let count = 0
  while (last?.kind === "incomplete" && (count += last.missing) <= MOST_ZEROS)
    last = readToken(joinBytes([bytes, new Uint8Array(count)]), last.start)
  return count
}
