import type { Backgrounds } from "@/lib/raster/document/backgrounds"
import { type Cells, NONE } from "@/lib/raster/document/cells"
import { type Contrast, FAINTEST } from "@/lib/raster/document/contrast"

/**
 * A document has plain backgrounds, and its detail is strokes with the background
 * right beside them. A scene's detail has every tone, and a drawing's has no words.
 */
export function isDocument(
  { isFlat }: Cells,
  { isContent, borderColours, writing }: Backgrounds,
  { least, most }: Contrast,
): boolean {
  let flat = 0
  let strokes = 0
  let tones = 0
  for (let at = 0; at < isFlat.length; at++) {
    if (isFlat[at]) flat++
    else if (!isContent[at]) continue
    else if (most[at] < FAINTEST) tones += borderColours[at] === NONE ? 0.5 : 0
    else if (least[at] < 0.15 * most[at]) strokes++
    else tones++
  }
  return (
    flat > isFlat.length / 5 &&
    tones < 0.4 * strokes &&
    writing > 0.15 * strokes
  )
}
