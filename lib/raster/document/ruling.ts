import { type Contrast, FAINTEST } from "@/lib/raster/document/contrast"

/** Ruling is fainter than this, where its lines cross too. */
const DARKEST = 96
/** Unevenly spaced, so that a row of like letters is not taken for a line. */
const ALONG_LINE = [3, 6, 10, 13, 17, 21, 26]

/** Lined and squared paper has many cells that are too faint to print. */
export function isRuled({ most }: Contrast): boolean {
  const faint = most.filter((distance) => distance > 0 && distance < FAINTEST)
  return (
    faint.length > most.filter((distance) => distance >= FAINTEST).length / 2
  )
}

/** Whether a pixel is on a faint, long, thin line. Pencil may be as faint, but it bends. */
export function isOnRuling({ ofPixel, width }: Contrast, at: number): boolean {
  const own = ofPixel[at]
  if (own >= DARKEST) return false
  const diagonal = 2 * width + 2
  const isThin =
    Math.min(ofPixel[at - diagonal], ofPixel[at + diagonal]) < own / 2
  const runsOn = (step: number): boolean =>
    ALONG_LINE.every((steps) => ofPixel[at + steps * step] > own / 8)
  return isThin && [1, -1, width, -width].some(runsOn)
}
