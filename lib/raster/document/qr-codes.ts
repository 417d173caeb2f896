import type { Quad } from "qr/decode.js"

import type { YieldToScreen } from "@/lib/clock"
import { WIDEST_PAPER } from "@/lib/geometry"
import { type Bitmap, blankBitmap, fillRow } from "@/lib/raster/bitmap"
import {
  type DecodedQr,
  decodeQrCodes,
  eachRowOf,
  sideOf,
} from "@/lib/raster/decode-qr"
import type { OwnLine } from "@/lib/raster/document/blank-rows"
import { type Cells, COLUMNS } from "@/lib/raster/document/cells"
import type { Modules } from "@/lib/raster/picture-rasterizer"
import type { PictureReader } from "@/lib/raster/picture-reader"
import { modulesOf, SAFE_MODULE_DOTS } from "@/lib/raster/qr-code"

/** The side of the smallest code that can be read, in cells. */
const SMALLEST_CODE = 7
/** The blank modules around a code. The paper's unprinted edge and its surroundings add more. */
const QUIET_MODULES = 2
const ENLARGED_MODULE_DOTS = 4

/** The stretches of rows that have enough detail to hold a code. Searching is slow. */
function detailedRows({ rows, isFlat }: Cells): [number, number][] {
  const stretches: [number, number][] = []
  for (let row = 0, top = 0; row <= rows; row++) {
    let detail = 0
    for (let at = row * COLUMNS; row < rows && at < (row + 1) * COLUMNS; at++)
      if (!isFlat[at]) detail++
    if (detail >= SMALLEST_CODE) continue
    if (row - top >= SMALLEST_CODE) {
      // The tips of a code that lies askew have little detail.
      const margin = 2 + (row - top) / 4
      const [from, to] = [
        Math.max(0, top - margin),
        Math.min(rows, row + margin),
      ]
      const last = stretches.at(-1)
      if (last && last[1] >= from) last[1] = to
      else stretches.push([from, to])
    }
    top = row + 1
  }
  return stretches
}

/** The codes in a picture, with their corners in dots. */
export async function findQrCodes(
  reader: PictureReader,
  cells: Cells,
  widthDots: number,
  yieldToScreen?: YieldToScreen,
): Promise<DecodedQr[]> {
  // Pictures are stored at this width. At 384, 1 photographed code in 15 is missed.
  const width = WIDEST_PAPER
  const scale = widthDots / width
  const codes: DecodedQr[] = []
  for (const stretch of detailedRows(cells)) {
    const [top, bottom] = stretch.map((row) =>
      Math.round((row * width) / COLUMNS),
    )
    for (const code of decodeQrCodes(await reader.greys(width, top, bottom))) {
      const corners = code.corners.map(({ x, y }) => ({
        x: x * scale,
        y: (top + y) * scale,
      }))
      codes.push({ ...code, corners: corners as Quad })
    }
    await yieldToScreen?.()
  }
  return codes
}

/** Draws a code with its quiet zone, whose corner is at `left` and `top`. */
function paint(
  ink: Bitmap,
  { size, modules }: Modules,
  moduleDots: number,
  left: number,
  top: number,
): void {
  const side = (size + 2 * QUIET_MODULES) * moduleDots
  for (let y = 0; y < side; y++) {
    fillRow(ink, top + y, left, left + side, false)
    const row = Math.floor(y / moduleDots) - QUIET_MODULES
    for (let column = 0; row >= 0 && column < size; column++) {
      const x = left + (column + QUIET_MODULES) * moduleDots
      if (modules[row * size + column])
        fillRow(ink, top + y, x, x + moduleDots, true)
    }
  }
}

/**
 * Draws a code again, upright and sharp, in the place that it had. If it would
 * be too fine there, it is given back larger, for a line of its own.
 */
export function redrawQrCode(ink: Bitmap, code: DecodedQr): OwnLine | null {
  const { corners, text } = code
  const width = 8 * ink.bytesPerRow
  eachRowOf(corners, { width, height: ink.rows }, (row, left, right) =>
    fillRow(ink, row, left, right, false),
  )
  const modules = text ? modulesOf(text, "M") : code.modules
  const across = modules.size + 2 * QUIET_MODULES
  const [xs, ys] = [corners.map(({ x }) => x), corners.map(({ y }) => y)]
  const [left, right] = [Math.min(...xs), Math.max(...xs)]
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)]
  const centred = (
    from: number,
    to: number,
    side: number,
    most: number,
  ): number =>
    Math.max(0, Math.min(most - side, Math.round((from + to - side) / 2)))

  // The upright square that fits inside one that lies askew.
  const room = sideOf(corners) ** 2 / Math.max(right - left, bottom - top)
  const fitting = Math.floor(
    Math.min(room / (modules.size + 2), width / across, ink.rows / across),
  )
  if (fitting >= SAFE_MODULE_DOTS) {
    const side = across * fitting
    const x = centred(left, right, side, width)
    paint(ink, modules, fitting, x, centred(top, bottom, side, ink.rows))
    return null
  }
  const dots = Math.min(ENLARGED_MODULE_DOTS, Math.floor(width / across))
  const line = blankBitmap(width, across * dots)
  paint(line, modules, dots, centred(0, width, line.rows, width), 0)
  return { row: Math.round(bottom), line }
}
