import type { YieldToScreen } from "@/lib/clock"
import type { Pixels } from "@/lib/raster/bitmap"
import type { Backgrounds } from "@/lib/raster/document/backgrounds"
import {
  colourDistance,
  coloursOf,
  COLUMNS,
  NONE,
} from "@/lib/raster/document/cells"
import type { Size } from "@/lib/raster/picture-rasterizer"
import { inStrips } from "@/lib/raster/strips"

/** Anything closer than this to its background is grain or a tint. */
export const FAINTEST = 32

/** How far colours are from their background. */
export type Contrast = Size & {
  ofPixel: Uint8Array
  /** The least and the most within each cell. */
  least: Uint8Array
  most: Uint8Array
}

/** Gives `work` the pixels of each chosen cell: `across` from `first`, in rows up to `end`. */
export function eachCell(
  { width, height }: Size,
  isChosen: Uint8Array,
  work: (cell: number, first: number, across: number, end: number) => void,
  yieldToScreen?: YieldToScreen,
): Promise<void> {
  const side = width / COLUMNS
  function inRows(fromRow: number, toRow: number): void {
    for (let row = fromRow, cell = row * COLUMNS; row < toRow; row++) {
      const start = width * Math.round(row * side)
      const end = width * Math.min(height, Math.round((row + 1) * side))
      for (let column = 0; column < COLUMNS; column++, cell++) {
        if (!isChosen[cell]) continue
        const left = (column * side + 0.5) | 0
        work(cell, start + left, (((column + 1) * side + 0.5) | 0) - left, end)
      }
    }
  }
  return inStrips(isChosen.length / COLUMNS, inRows, yieldToScreen, 16)
}

export async function measureContrast(
  picture: Pixels,
  { isContent, colours, borderColours }: Backgrounds,
  yieldToScreen?: YieldToScreen,
): Promise<Contrast> {
  const { width, height } = picture
  const pixels = coloursOf(picture)
  const ofPixel = new Uint8Array(pixels.length)
  const least = new Uint8Array(isContent.length)
  const most = new Uint8Array(isContent.length)

  function measure(
    cell: number,
    first: number,
    across: number,
    end: number,
  ): void {
    const background = colours[cell]
    const other = borderColours[cell]
    const apart = other === NONE ? 0 : colourDistance(background, other)
    let low = 255
    let high = 0
    for (let start = first; start < end; start += width) {
      for (let at = start; at < start + across; at++) {
        let distance = colourDistance(pixels[at], background)
        // Where two backgrounds meet, every blend of them is background too.
        if (apart > 0)
          distance =
            (distance + colourDistance(pixels[at], other) - apart + 1) >> 1
        ofPixel[at] = distance
        if (distance < low) low = distance
        if (distance > high) high = distance
      }
    }
    least[cell] = low
    most[cell] = high
  }
  await eachCell(picture, isContent, measure, yieldToScreen)
  return { width, height, ofPixel, least, most }
}
