import type { YieldToScreen } from "@/lib/clock"
import type { Pixels } from "@/lib/raster/bitmap"
import { inStrips } from "@/lib/raster/strips"

/** A picture is studied at this width, so that it is judged alike on any paper. */
export const STUDIED_WIDTH = 384
const CELL = 4
export const COLUMNS = STUDIED_WIDTH / CELL

/** Colours this close are one surface, in uneven light or with grain. */
export const SAME_SURFACE = 9
/** Colours this far apart are plainly different. */
export const DISTINCT = 40
export const NONE = -1

/** The picture as squares of 4 by 4 pixels. */
export type Cells = {
  rows: number
  /** The mean of each, as 0xBBGGRR. */
  colours: Int32Array
  /** 1 if no stroke or edge crosses it. */
  isPlain: Uint8Array
  /** 1 if it is one surface with the cell on its right, and with the one below. */
  joinsRight: Uint8Array
  joinsBelow: Uint8Array
  /** 1 if it is among 2 by 2 cells of one surface. */
  isFlat: Uint8Array
}

/** From 0 to 255. Unlike brightness, it tells red from blue and yellow from white. */
export function colourDistance(a: number, b: number): number {
  const red = (a & 255) - (b & 255)
  const green = ((a >> 8) & 255) - ((b >> 8) & 255)
  const blue = ((a >> 16) & 255) - ((b >> 16) & 255)
  return (
    ((red < 0 ? -red : red) +
      2 * (green < 0 ? -green : green) +
      (blue < 0 ? -blue : blue)) >>
    2
  )
}

/** Each pixel as one number, with red in its lowest byte. */
export function coloursOf({ data }: Pixels): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, data.length / 4)
}

function meanColour(pixels: Int32Array, first: number, last: number): number {
  let redAndBlue = 0
  let green = 0
  for (let row = 0, at = first; row < CELL; row++) {
    const a = pixels[at]
    const b = pixels[at + 1]
    const c = pixels[at + 2]
    const d = pixels[at + 3]
    redAndBlue +=
      (a & 0xff00ff) + (b & 0xff00ff) + (c & 0xff00ff) + (d & 0xff00ff)
    green += (a & 0xff00) + (b & 0xff00) + (c & 0xff00) + (d & 0xff00)
    if (at + STUDIED_WIDTH < last) at += STUDIED_WIDTH
  }
  return ((redAndBlue >> 4) & 0xff00ff) | ((green >> 4) & 0xff00)
}

/** A pixel of each row and each column, so that no stroke passes between them. */
const SAMPLES = [1, 3, 0, 2].map((column, row) => row * STUDIED_WIDTH + column)

function isOneColour(pixels: Int32Array, first: number, mean: number): boolean {
  for (let index = 0; index < CELL; index++) {
    const pixel = (pixels[first + SAMPLES[index]] ?? mean) & 0xffffff
    if (pixel !== mean && colourDistance(pixel, mean) > SAME_SURFACE)
      return false
  }
  return true
}

export async function cellsOf(
  studied: Pixels,
  yieldToScreen?: YieldToScreen,
): Promise<Cells> {
  const pixels = coloursOf(studied)
  const rows = Math.ceil(studied.height / CELL)
  const colours = new Int32Array(rows * COLUMNS)
  const isPlain = new Uint8Array(colours.length)
  const joinsRight = new Uint8Array(colours.length)
  const joinsBelow = new Uint8Array(colours.length)
  const isFlat = new Uint8Array(colours.length)
  const joins = (other: number, colour: number): number =>
    isPlain[other] &&
    +(
      colours[other] === colour ||
      colourDistance(colours[other], colour) <= SAME_SURFACE
    )

  function measure(top: number, bottom: number): void {
    for (let row = top, at = top * COLUMNS; row < bottom; row++) {
      for (let column = 0; column < COLUMNS; column++, at++) {
        const first = CELL * (row * STUDIED_WIDTH + column)
        const colour = (colours[at] = meanColour(pixels, first, pixels.length))
        if (!isOneColour(pixels, first, colour)) continue
        isPlain[at] = 1
        const above = at - COLUMNS
        if (column > 0) joinsRight[at - 1] = joins(at - 1, colour)
        if (row > 0) joinsBelow[above] = joins(above, colour)
        if (joinsRight[at - 1] && joinsBelow[above] && joinsRight[above - 1])
          isFlat[at] = isFlat[at - 1] = isFlat[above] = isFlat[above - 1] = 1
      }
    }
  }
  await inStrips(rows, measure, yieldToScreen)
  return { rows, colours, isPlain, joinsRight, joinsBelow, isFlat }
}
