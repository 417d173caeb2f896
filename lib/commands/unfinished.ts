import { joinBytes } from "@/lib/bytes"
import { decode, readToken } from "@/lib/escpos/decoder"

/** A command can announce gigabytes. Past this, the printer must be switched off. */
export const MOST_ZEROS = 65536

/** How many zeros complete the last command. Some may fill its length field. */
export function zerosToFinish(bytes: Uint8Array): number {
  let last = decode(bytes).at(-1)
  let count = 0
  while (last?.kind === "incomplete" && (count += last.missing) <= MOST_ZEROS)
    last = readToken(joinBytes([bytes, new Uint8Array(count)]), last.start)
  return count
}
