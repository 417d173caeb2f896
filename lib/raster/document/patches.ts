import type { YieldToScreen } from "@/lib/clock"
import { collectRuns, findAreas } from "@/lib/raster/areas"
import type { Bitmap } from "@/lib/raster/bitmap"
import type { Size } from "@/lib/raster/picture-rasterizer"

/** A cell is one byte wide, and this tall. */
export const CELL_ROWS = 8

/** Ink with a blank cell all around it, as the first byte of each of its cells. */
export type Patch = number[]

/** 1 for each cell with ink, in rows of `width` cells. */
function inkedCells(
  { bits, bytesPerRow }: Bitmap,
  { width, height }: Size,
): Uint8Array {
  const cells = new Uint8Array(width * height)
  const fours = new Int32Array(bits.buffer, bits.byteOffset, bits.length >> 2)
  for (let four = 0, count = bits.length / 4; four < count; four++) {
    if (fours[four] === 0) continue
    for (let at = 4 * four, end = at + 4; at < end; at++) {
      if (!bits[at]) continue
      const row = (at / bytesPerRow / CELL_ROWS) | 0
      cells[row * width + (at % bytesPerRow)] = 1
    }
  }
  return cells
}

export async function findPatches(
  ink: Bitmap,
  yieldToScreen?: YieldToScreen,
): Promise<Patch[]> {
  const { bytesPerRow, rows } = ink
  // A run takes in the blank cell after it, which joins cells that meet at a corner.
  const size = { width: bytesPerRow + 1, height: Math.ceil(rows / CELL_ROWS) }
  const cellBytes = CELL_ROWS * bytesPerRow
  const inked = inkedCells(ink, size)
  function scanRow(row: number, found: number[]): void {
    for (let at = row * size.width, end = at + size.width; at < end; at++) {
      if (inked[at] === 0) continue
      const start = at
      while (inked[at] === 1) at++
      found.push(start, at + 1)
    }
  }
  const runs = await collectRuns(size.height, scanRow, yieldToScreen)
  return (await findAreas(runs, size, 1, yieldToScreen)).map((area) => {
    const cells: Patch = []
    for (const run of area.runs) {
      const row = Math.floor(runs.starts[run] / size.width)
      const toByte = row * (cellBytes - size.width)
      for (let at = runs.starts[run], end = runs.ends[run] - 1; at < end; at++)
        cells.push(at + toByte)
    }
    return cells
  })
}

/** Takes the dots that a patch of `source` has off `ink`, which may be the same. */
export function erasePatch(ink: Bitmap, source: Bitmap, patch: Patch): void {
  const { bits, bytesPerRow } = source
  for (const cell of patch) {
    const last = Math.min(bits.length, cell + CELL_ROWS * bytesPerRow)
    for (let at = cell; at < last; at += bytesPerRow) ink.bits[at] &= ~bits[at]
  }
}
