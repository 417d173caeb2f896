import {
  type Bitmap,
  blankBitmap,
  copyOnto,
  inkedBytes,
  sliceRows,
  stackBitmaps,
} from "@/lib/raster/bitmap"
import type { QrPlace } from "@/lib/raster/document/find-qr"
import type { OpenPicture, Size } from "@/lib/raster/picture-rasterizer"
import { SAFE_MODULE_DOTS } from "@/lib/raster/qr-code"

/** Its modules are no whole number of dots, so they need more than a drawn code's. */
const MODULE_DOTS = 4.5
const QUIET_ROWS = 16

/** The code alone, `scale` times as large, from the picture itself. */
function drawCode(
  picture: OpenPicture,
  size: Size,
  { x, y, reach, finder }: QrPlace,
  scale: number,
): Bitmap {
  const width = Math.min(size.width, 16 * Math.ceil((reach * scale) / 8))
  const [left, top] = [x * scale - width / 2, y * scale - width / 2]
  const levels = picture.levels(
    { width: size.width * scale, height: size.height * scale },
    { left, top, width, height: width },
    "grey",
  )
  const at = (column: number, row: number): number =>
    levels[Math.round(row) * width + Math.round(column)]
  const margin = Math.max(0, Math.floor(width / 2 - reach * scale))
  // About half of a code is dark, so its mean level parts its modules.
  let [sum, count] = [0, 0]
  for (let row = width / 4; row < 0.75 * width; row += 2) {
    for (let column = width / 4; column < 0.75 * width; column += 2, count++)
      sum += at(column, row)
  }
  const mean = sum / count
  const isInkDark = at(finder.x * scale - left, finder.y * scale - top) < mean
  const code = blankBitmap(width, width)
  for (let row = margin; row < width - margin; row++) {
    for (
      let dot = row * width + margin, end = (row + 1) * width - margin;
      dot < end;
      dot++
    ) {
      if (levels[dot] < mean === isInkDark)
        code.bits[dot >> 3] |= 0x80 >> (dot & 7)
    }
  }
  const sheet = blankBitmap(size.width, width)
  copyOnto(sheet, code, (size.width - width) / 2)
  return sheet
}

function erase(ink: Bitmap, { x, y, reach }: QrPlace): void {
  const within = (at: number, most: number): number =>
    Math.max(0, Math.min(most, Math.round(at)))
  const [left, right] = [x - reach - 1, x + reach + 1].map((at) =>
    within(at, 8 * ink.bytesPerRow),
  )
  const bottom = within(y + reach + 1, ink.rows)
  for (let row = within(y - reach - 1, ink.rows); row < bottom; row++) {
    for (let dot = left; dot < right; dot++)
      ink.bits[row * ink.bytesPerRow + (dot >> 3)] &= ~(0x80 >> (dot & 7))
  }
}

/** Gives a QR code that is too fine to scan a line of its own, at a size that does. */
export function enlargeQr(
  ink: Bitmap,
  place: QrPlace,
  picture: OpenPicture,
): Bitmap {
  const size = { width: 8 * ink.bytesPerRow, height: ink.rows }
  const scale = Math.min(
    MODULE_DOTS / place.module,
    size.width / (2 * place.reach),
  )
  if (place.module >= SAFE_MODULE_DOTS + 0.5 || scale < 1.15) return ink
  erase(ink, place)

  // It goes between two lines of whatever stood beside it.
  const isBlank = (row: number): boolean => inkedBytes(ink, row) === 0
  let to = Math.min(ink.rows, Math.round(place.y + place.reach))
  while (to < ink.rows && !isBlank(to)) to++
  let from = to
  while (from > 0 && isBlank(from - 1)) from--
  while (to < ink.rows && isBlank(to)) to++
  const quiet = blankBitmap(size.width, QUIET_ROWS)
  return stackBitmaps([
    sliceRows(ink, 0, from),
    quiet,
    drawCode(picture, size, place, scale),
    quiet,
    sliceRows(ink, to, ink.rows),
  ])
}
