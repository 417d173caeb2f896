import { type Bitmap, blankBitmap, fillRow } from "@/lib/raster/bitmap"
import type { DecodedQr } from "@/lib/raster/decode-qr"
import type { OwnLine } from "@/lib/raster/document/blank-rows"
import { COLUMNS } from "@/lib/raster/document/cells"
import type { Modules } from "@/lib/raster/picture-rasterizer"
import { modulesOf, SAFE_MODULE_DOTS } from "@/lib/raster/qr-code"
import { eachRowOf, sideOf, transformed } from "@/lib/raster/quad"

/** The blank modules around a code. The paper's unprinted edge and its surroundings add more. */
const QUIET_MODULES = 2
const ENLARGED_MODULE_DOTS = 4

/** Draws a code with its quiet zone, whose corner is at `left` and `top`. */
function paint(
  ink: Bitmap,
  { size, modules }: Modules,
  moduleDots: number,
  left: number,
  top: number,
): void {
  const side = (size + 2 * QUIET_MODULES) * moduleDots
  for (let y = top; y < top + side; y++)
    fillRow(ink, y, left, left + side, false)
  modules.forEach((isDark, at) => {
    const x = left + ((at % size) + QUIET_MODULES) * moduleDots
    const y = top + (Math.floor(at / size) + QUIET_MODULES) * moduleDots
    for (let row = y; isDark && row < y + moduleDots; row++)
      fillRow(ink, row, x, x + moduleDots, true)
  })
}

/**
 * Draws a code again, upright and sharp, in the place that it had. If it would
 * be too fine there, it is given back larger, for a line of its own.
 */
export function redrawQrCode(ink: Bitmap, code: DecodedQr): OwnLine | null {
  const width = 8 * ink.bytesPerRow
  const corners = transformed(code.corners, width / COLUMNS)
  eachRowOf(corners, { width, height: ink.rows }, (row, left, right) =>
    fillRow(ink, row, left, right, false),
  )
  // Only text is sure to be encoded to the same bytes.
  const modules = code.text ? modulesOf(code.text, "M") : code.modules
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
