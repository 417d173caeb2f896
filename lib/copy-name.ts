import { splitGraphemes } from "unicode-segmenter/grapheme"

import { exceeds } from "@/lib/limits"

/**
 * A name for a duplicate that is none of `taken`: marked, numbered from the
 * second on, and shortened where the mark would pass the limit.
 */
export function copyName(
  name: string,
  mark: (name: string) => string,
  limit: number,
  taken: string[],
): string {
  for (let number = 1; ; number++) {
    const kept = [...splitGraphemes(name)]
    const marked = (): string =>
      mark(kept.join("").trimEnd()) + (number > 1 ? ` ${number}` : "")
    while (kept.length > 0 && exceeds(marked(), limit)) kept.pop()
    if (!taken.includes(marked())) return marked()
  }
}
