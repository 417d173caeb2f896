import { splitGraphemes } from "unicode-segmenter/grapheme"

import { exceeds } from "@/lib/limits"

/**
 * A name for a duplicate that is none of `taken`. It is numbered from the
 * second on, and shortened where it would pass the limit.
 */
export function duplicateName(
  name: string,
  asCopy: (name: string) => string,
  limit: number,
  taken: string[],
): string {
  for (let number = 1; ; number++) {
    const kept = [...splitGraphemes(name)]
    const candidate = (): string =>
      asCopy(kept.join("").trimEnd()) + (number > 1 ? ` ${number}` : "")
    while (kept.length > 0 && exceeds(candidate(), limit)) kept.pop()
    if (!taken.includes(candidate())) return candidate()
  }
}
