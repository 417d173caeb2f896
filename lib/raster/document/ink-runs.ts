import type { YieldToScreen } from "@/lib/clock"
import {
  type Area,
  collectRuns,
  findAreas,
  type Runs,
} from "@/lib/raster/areas"
import type { Bitmap } from "@/lib/raster/bitmap"

const SET_BITS = Array.from({ length: 256 }, (_, byte) =>
  [0, 1, 2, 3, 4, 5, 6, 7].filter((dot) => byte & (0x80 >> dot)),
)

export const dotsIn = (byte: number): number => SET_BITS[byte].length

/** Adds to `edges` the columns, counted from `first`, at which a row's ink starts and stops. */
export function edgesInRow(
  { bits, bytesPerRow }: Bitmap,
  row: number,
  edges: number[] = [],
  first = 0,
): number[] {
  let same = 0
  for (let byte = 0, at = row * bytesPerRow; byte < bytesPerRow; byte++) {
    const dots = bits[at++]
    if (dots === same) continue
    const changes = dots ^ ((dots >> 1) | (same & 0x80))
    const columns = SET_BITS[changes]
    for (let index = 0, count = columns.length; index < count; index++)
      edges.push(first + 8 * byte + columns[index])
    same = dots & 1 ? 0xff : 0
  }
  if (same !== 0) edges.push(first + 8 * bytesPerRow)
  return edges
}

/** The pieces of ink, each of at least `smallest` dots, and all its runs. */
export async function findInkAreas(
  ink: Bitmap,
  smallest: number,
  yieldToScreen?: YieldToScreen,
): Promise<{ runs: Runs; areas: Area[] }> {
  const size = { width: 8 * ink.bytesPerRow, height: ink.rows }
  const runs = await collectRuns(
    size.height,
    (row, found) => edgesInRow(ink, row, found, row * size.width),
    yieldToScreen,
  )
  return { runs, areas: await findAreas(runs, size, smallest, yieldToScreen) }
}
