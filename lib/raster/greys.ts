import type { YieldToScreen } from "@/lib/clock"
import { collectRuns, findAreas } from "@/lib/raster/areas"
import type { Greys } from "@/lib/raster/bitmap"
import type {
  Channel,
  OpenPicture,
  Size,
} from "@/lib/raster/picture-rasterizer"
import { inStrips } from "@/lib/raster/strips"

const READ_ROWS = 256
/** A pixel is transparent under this opacity. */
const CLEAR = 16
/** A level from this one up hardly shows on paper. */
const PALE = 216

async function readChannel(
  picture: OpenPicture,
  size: Size,
  channel: Channel,
  yieldToScreen?: YieldToScreen,
): Promise<Uint8Array> {
  const { width, height } = size
  const levels = new Uint8Array(width * height)
  await inStrips(
    height,
    (top, bottom) => {
      const part = { left: 0, top, width, height: bottom - top }
      levels.set(picture.levels(size, part, channel), top * width)
    },
    yieldToScreen,
    READ_ROWS,
  )
  return levels
}

/** Transparent corners alone do not count. */
function hasTransparentBackground(
  picture: OpenPicture,
  width: number,
): boolean {
  const size = { width, height: 8 }
  const opacity = picture.levels(size, { left: 0, top: 0, ...size }, "opacity")
  let clear = 0
  for (let at = 0; at < opacity.length; at += 4)
    if (opacity[at] < CLEAR) clear += 4
  return clear > opacity.length / 10
}

/**
 * Turns black each shape that stands on the transparent background and is pale
 * all through. White that touches a darker part, as in a sticker, stays white.
 */
async function inkPaleShapes(
  greys: Greys,
  opacity: Uint8Array,
  yieldToScreen?: YieldToScreen,
): Promise<void> {
  const { width, height, levels } = greys
  const isRunPale: boolean[] = []
  function scanRow(row: number, found: number[]): void {
    for (let at = row * width, end = at + width; at < end; at++) {
      if (opacity[at] < CLEAR) continue
      const start = at
      let isPale = true
      for (; at < end && opacity[at] >= CLEAR; at++) {
        // Scaling mixes the hidden black of transparent pixels into an edge.
        const fringe = (opacity[at] * (255 - opacity[at])) / 255
        if (levels[at] + fringe < PALE) isPale = false
      }
      found.push(start, at)
      isRunPale.push(isPale)
    }
  }
  const runs = await collectRuns(height, scanRow, yieldToScreen)
  for (const shape of await findAreas(runs, greys, 1, yieldToScreen)) {
    if (!shape.runs.every((run) => isRunPale[run])) continue
    for (const run of shape.runs) {
      for (let at = runs.starts[run], end = runs.ends[run]; at < end; at++)
        levels[at] = 255 - opacity[at]
    }
    await yieldToScreen?.()
  }
}

/** The picture at `size` on white paper, where a white logo shows too. */
export async function readGreys(
  picture: OpenPicture,
  size: Size,
  yieldToScreen?: YieldToScreen,
): Promise<Greys> {
  const levels = await readChannel(picture, size, "grey", yieldToScreen)
  const greys = { ...size, levels }
  if (hasTransparentBackground(picture, size.width)) {
    const opacity = await readChannel(picture, size, "opacity", yieldToScreen)
    await inkPaleShapes(greys, opacity, yieldToScreen)
  }
  return greys
}
