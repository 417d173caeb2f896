import type { Quad } from "qr/decode.js"

import type { YieldToScreen } from "@/lib/clock"
import { type DecodedQr, decodeQr } from "@/lib/raster/decode-qr"
import { type Cells, COLUMNS } from "@/lib/raster/document/cells"
import type { PictureReader } from "@/lib/raster/picture-reader"
import { eachRowOf, sideOf, transformed } from "@/lib/raster/quad"

/** The side of the smallest code that can be read, in cells. */
const SMALLEST_CODE = 7
/** Each code may cost another search of the picture. */
const MOST_CODES = 12

type Rows = { from: number; to: number }

/** The stretches of rows that have enough detail to hold a code. Searching is slow. */
function detailedRows(isFlat: Uint8Array, within: Rows): Rows[] {
  const stretches: Rows[] = []
  for (let row = within.from, top = row; row <= within.to; row++) {
    let detail = 0
    for (let at = row * COLUMNS; at < (row + 1) * COLUMNS; at++)
      if (!isFlat[at]) detail++
    if (row < within.to && detail >= SMALLEST_CODE) continue
    if (row - top >= SMALLEST_CODE) {
      // The tips of a code that lies askew have little detail.
      const margin = 3 + ((row - top) >> 3)
      const from = Math.max(within.from, top - margin)
      const to = Math.min(within.to, row + margin)
      const last = stretches.at(-1)
      if (last && last.to >= from) last.to = to
      else stretches.push({ from, to })
    }
    top = row + 1
  }
  return stretches
}

/** The codes that can be read in the picture at `width`, largest first, with corners in cells. */
export async function findQrCodes(
  reader: PictureReader,
  cells: Cells,
  width: number,
  yieldToScreen?: YieldToScreen,
): Promise<DecodedQr[]> {
  const scale = width / COLUMNS
  const isFlat = cells.isFlat.slice()
  const codes: DecodedQr[] = []
  const stretches = detailedRows(isFlat, { from: 0, to: cells.rows })
  while (stretches.length > 0 && codes.length < MOST_CODES) {
    const rows = stretches.pop()!
    const greys = await reader.greys(width, rows.from * scale, rows.to * scale)
    // The library finds one code at a time, so those already found are painted out.
    for (const { corners } of codes)
      fill(
        greys.levels,
        width,
        transformed(corners, scale, -rows.from * scale),
        255,
      )
    const code = decodeQr(greys)
    await yieldToScreen?.()
    if (!code) continue
    const corners = transformed(code.corners, 1 / scale, rows.from)
    codes.push({ ...code, corners })
    fill(isFlat, COLUMNS, corners, 1)
    stretches.push(...detailedRows(isFlat, rows))
  }
  return codes.sort((a, b) => sideOf(b.corners) - sideOf(a.corners))
}

function fill(
  grid: Uint8Array,
  width: number,
  shape: Quad,
  value: number,
): void {
  eachRowOf(shape, { width, height: grid.length / width }, (row, left, right) =>
    grid.fill(value, row * width + left, row * width + right),
  )
}
