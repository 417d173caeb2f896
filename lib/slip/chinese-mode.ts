import type { Charset } from "@/lib/escpos/code-pages"
import type { Printable } from "@/lib/escpos/encoder"
import { hasHighBytes } from "@/lib/escpos/text-encoder"
import type { Placed } from "@/lib/layout/place"

// Clones start in a Chinese mode that misreads bytes above 0x7F. `FS .` leaves it,
// but a few printers print a dot for that, so it is sent only when it is needed.

const LOOK_AHEAD = 25

/**
 * Whether such bytes come early enough for `FS .` to go in the opening. The first
 * byte waits for this, so after one long part only first lines are laid out.
 */
export function startsWithHighBytes(
  parts: Iterable<Placed>[],
  charset: Charset,
): boolean {
  let limit = LOOK_AHEAD
  for (const items of parts) {
    let count = 0
    for (const item of items) {
      if (hasHighBytes(item, charset)) return true
      if (++count < limit) continue
      limit = 1
      break
    }
  }
  return false
}

/** Puts `FS .` before the first item that needs it. */
export function* leavingChineseMode(
  items: Iterable<Placed>,
  charset: Charset,
): Generator<Printable> {
  let hasLeft = false
  for (const item of items) {
    if (!hasLeft && hasHighBytes(item, charset)) {
      hasLeft = true
      yield { kind: "chineseOff" }
    }
    yield item
  }
}
