import type { YieldToScreen } from "@/lib/clock"
import type { Greys } from "@/lib/raster/bitmap"
import { inStrips } from "@/lib/raster/strips"

const TILE_ROWS = 16
const TILE_WIDTH = 24
/** Of each tile, every fourth row and every other column is looked at. */
const SAMPLES = (TILE_ROWS / 4) * (TILE_WIDTH / 2)
/** A tile with less between its darkest and lightest has no detail. */
const LEAST_RANGE = 40

/** Writing has one level for its ground and one for its ink. A scene has all between. */
function kindOfTile(
  { width, levels }: Greys,
  corner: number,
): "plain" | "twoLevels" | "tones" {
  const last = corner + TILE_ROWS * width
  let darkest = 255
  let lightest = 0
  for (let start = corner + width; start < last; start += 4 * width) {
    for (let at = start, end = start + TILE_WIDTH; at < end; at += 2) {
      const level = levels[at]
      if (level < darkest) darkest = level
      if (level > lightest) lightest = level
    }
  }
  if (lightest - darkest < LEAST_RANGE) return "plain"
  const dark = darkest + 0.15 * (lightest - darkest)
  const light = lightest - 0.15 * (lightest - darkest)
  let darks = 0
  let lights = 0
  for (let start = corner + width; start < last; start += 4 * width) {
    for (let at = start, end = start + TILE_WIDTH; at < end; at += 2) {
      const level = levels[at]
      if (level <= dark) darks++
      else if (level >= light) lights++
    }
  }
  const hasGround = Math.max(darks, lights) >= 0.45 * SAMPLES
  return hasGround || darks + lights >= 0.7 * SAMPLES ? "twoLevels" : "tones"
}

/**
 * The share of a picture's detail that is continuous tone: about 0.8 in a
 * photograph, under 0.2 in a document, and 1 if there is no detail. A sheet may
 * lie on a patterned table, so a clean middle counts instead of the whole.
 */
export async function measureTones(
  greys: Greys,
  yieldToScreen?: YieldToScreen,
): Promise<number> {
  const { width, height } = greys
  const whole = { plain: 0, twoLevels: 0, tones: 0 }
  const middle = { ...whole }
  const isInner = (at: number, side: number): boolean =>
    Math.abs(at / side - 0.5) < 0.33
  await inStrips(
    height - TILE_ROWS + 1,
    (from, to) => {
      for (let top = from; top < to; top += TILE_ROWS) {
        for (let left = 0; left + TILE_WIDTH <= width; left += TILE_WIDTH) {
          const kind = kindOfTile(greys, top * width + left)
          if (kind === "plain") continue
          whole[kind]++
          const [x, y] = [left + TILE_WIDTH / 2, top + TILE_ROWS / 2]
          if (isInner(x, width) && isInner(y, height)) middle[kind]++
        }
      }
    },
    yieldToScreen,
  )
  const shareIn = ({ twoLevels, tones }: typeof whole): number =>
    twoLevels > 0 ? tones / (twoLevels + tones) : 1
  return Math.min(shareIn(whole), shareIn(middle) + 0.12)
}
