import type { YieldToScreen } from "@/lib/clock"
import type { Greys, Pixels } from "@/lib/raster/bitmap"
import { floodFill } from "@/lib/raster/flood-fill"
import {
  type Channel,
  type OpenPicture,
  scaledRows,
} from "@/lib/raster/picture-rasterizer"
import { inStrips } from "@/lib/raster/strips"

const READ_ROWS = 256
/** A pixel is transparent under this opacity. */
const CLEAR = 16
/** A level from this one up hardly shows on paper. */
const PALE = 216
const WHITE = 245

/** A picture on white paper, at any width. A white logo shows too. */
export type PictureReader = {
  picture: OpenPicture
  greys(width: number, top?: number, bottom?: number): Promise<Greys>
  colours(width: number): Promise<Pixels>
}

/** Transparent corners alone do not count. */
function hasTransparentBackground(picture: OpenPicture): boolean {
  const size = { width: 384, height: 8 }
  const opacity = picture.levels(size, { left: 0, top: 0, ...size }, "opacity")
  return opacity.filter((level) => level < CLEAR).length > opacity.length / 10
}

/** Scaling mixes the hidden black of transparent pixels into an edge, by up to this. */
function fringeOf(opacity: number): number {
  return (opacity * (255 - opacity)) / 255
}

/**
 * Turns black each shape that stands on the transparent background and is pale
 * all through. White that touches a darker part, as in a sticker, stays white.
 */
async function inkPaleShapes(
  { width, levels }: Greys,
  opacity: Uint8Array,
  yieldToScreen?: YieldToScreen,
): Promise<void> {
  const isSeen = new Uint8Array(levels.length)
  function enter(at: number): boolean {
    if (isSeen[at] || opacity[at] < CLEAR) return false
    isSeen[at] = 1
    return true
  }
  const isPale = (at: number): boolean =>
    levels[at] + fringeOf(opacity[at]) >= PALE
  for (let start = 0; start < levels.length; start++) {
    if (opacity[start] < CLEAR || !enter(start)) continue
    const shape = floodFill([start], width, levels.length, enter)
    if (shape.every(isPale))
      for (const at of shape) levels[at] = 255 - opacity[at]
    await yieldToScreen?.()
  }
}

export function readerOf(
  picture: OpenPicture,
  yieldToScreen?: YieldToScreen,
): PictureReader {
  const isTransparent = hasTransparentBackground(picture)

  async function read(
    channel: Channel,
    width: number,
    top = 0,
    bottom = Infinity,
  ): Promise<Uint8Array> {
    const size = { width, height: scaledRows(picture, width) }
    const rows = Math.min(bottom, size.height) - top
    const rowBytes = channel === "colour" ? 4 * width : width
    const bytes = new Uint8Array(rows * rowBytes)
    await inStrips(
      rows,
      (from, to) => {
        const part = { left: 0, top: top + from, width, height: to - from }
        bytes.set(picture.levels(size, part, channel), from * rowBytes)
      },
      yieldToScreen,
      READ_ROWS,
    )
    return bytes
  }

  const greys: PictureReader["greys"] = async (width, top, bottom) => {
    const levels = await read("grey", width, top, bottom)
    const result = { width, height: levels.length / width, levels }
    if (isTransparent) {
      const opacity = await read("opacity", width, top, bottom)
      await inkPaleShapes(result, opacity, yieldToScreen)
    }
    return result
  }

  async function colours(width: number): Promise<Pixels> {
    const height = scaledRows(picture, width)
    if (!isTransparent)
      return { width, height, data: await read("colour", width) }
    const { levels } = await greys(width)
    const opacity = await read("opacity", width)
    const pixels = Int32Array.from(levels, (level, at) =>
      level + fringeOf(opacity[at]) >= WHITE ? 0xffffff : level * 0x010101,
    )
    return { width, height, data: new Uint8Array(pixels.buffer) }
  }

  return { picture, greys, colours }
}
