import type { YieldToScreen } from "@/lib/clock"
import type { Bitmap } from "@/lib/raster/bitmap"
import { dotsIn } from "@/lib/raster/document/ink-runs"
import {
  CELL_ROWS,
  erasePatch,
  findPatches,
  type Patch,
} from "@/lib/raster/document/patches"

const LARGEST_SPECK = 4

function isSpeck({ bits, bytesPerRow }: Bitmap, patch: Patch): boolean {
  if (patch.length > LARGEST_SPECK) return false
  let dots = 0
  for (const cell of patch) {
    for (let row = 0; row < CELL_ROWS; row++)
      dots += dotsIn(bits[cell + row * bytesPerRow] ?? 0)
  }
  return dots <= LARGEST_SPECK
}

/**
 * Clears the few dots that a card's corner or a grain of dust leaves, which would
 * keep blank paper from being dropped. A full stop has letters beside it, and stays.
 */
export async function clearSpecks(
  ink: Bitmap,
  yieldToScreen?: YieldToScreen,
): Promise<void> {
  for (const patch of await findPatches(ink, yieldToScreen))
    if (isSpeck(ink, patch)) erasePatch(ink, ink, patch)
}
