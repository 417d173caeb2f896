import { Buffer } from "buffer"

import type { PaperElement } from "@/lib/emulator/elements"
import type { Paper } from "@/lib/emulator/paper"

function looksAlike(
  one: PaperElement,
  other: PaperElement | undefined,
): boolean {
  if (one.kind !== "raster" || other?.kind !== "raster") {
    return JSON.stringify(one) === JSON.stringify(other)
  }
  return Buffer.from(one.bitmap.bits).equals(Buffer.from(other.bitmap.bits))
}

/** The first row of `after` that differs from `before`, or null if no ink does. */
export function firstChangedRow(before: Paper, after: Paper): number | null {
  const changed =
    after.elements.find(
      (element, index) => !looksAlike(element, before.elements[index]),
    ) ?? before.elements[after.elements.length]
  return changed?.y ?? null
}
