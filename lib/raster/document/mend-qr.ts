import {
  type Bitmap,
  blankBitmap,
  copyOnto,
  type Greys,
} from "@/lib/raster/bitmap"
import { onOwnLine } from "@/lib/raster/document/blank-rows"
import { findInkAreas } from "@/lib/raster/document/ink-runs"
import { type QrPlace, scaled } from "@/lib/raster/document/find-qr"
import type {
  Channel,
  OpenPicture,
  Size,
} from "@/lib/raster/picture-rasterizer"

/** Its modules are no whole number of dots, so they need more than a drawn code's. */
const FINEST_MODULE_DOTS = 3.5
const MODULE_DOTS = 4.5
/** The edge of a white shape on a transparent ground is no darker than this. */
const FRINGE = 184

/** A block of this share of a code has both dark and light modules. */
const BLOCKS_ACROSS = 5

/** Calls `visit` for each pixel of a square that is `side` long. */
function eachPixel(
  { width }: Greys,
  [left, top, side]: number[],
  visit: (at: number) => void,
): void {
  const [from, to] = [Math.round(left), Math.round(left + side)]
  for (
    let row = Math.round(top), end = Math.round(top + side);
    row < end;
    row++
  )
    for (let column = from; column < to; column++) visit(row * width + column)
}

function rangeIn(greys: Greys, square: number[]): [number, number] {
  let [darkest, lightest] = [255, 0]
  eachPixel(greys, square, (at) => {
    const level = greys.levels[at]
    if (level < darkest) darkest = level
    if (level > lightest) lightest = level
  })
  return [darkest, lightest]
}

/** The code alone, `scale` times as large, from the picture itself. */
function drawCode(
  picture: OpenPicture,
  size: Size,
  place: QrPlace,
  scale: number,
): Bitmap {
  const { x, y, reach, module, finder } = scaled(place, scale)
  const width = Math.min(size.width, 16 * Math.ceil(reach / 8))
  const [left, top] = [x - width / 2, y - width / 2]
  const read = (channel: Channel): Greys => ({
    width,
    height: width,
    levels: picture.levels(
      { width: size.width * scale, height: size.height * scale },
      { left, top, width, height: width },
      channel,
    ),
  })
  const [fx, fy] = [finder.x - left, finder.y - top]
  const finderSquare = [fx - 2 * module, fy - 2 * module, 4 * module]
  let greys = read("grey")
  // A white code on a transparent ground shows only in its opacity.
  if (rangeIn(greys, finderSquare)[0] >= FRINGE) greys = read("opacity")
  const { levels } = greys
  const [dark, light] = rangeIn(greys, finderSquare)
  const isInkDark =
    levels[Math.round(fy) * width + Math.round(fx)] < (dark + light) / 2

  // Each block has its own threshold, for a shadow that lies across the code.
  const code = blankBitmap(width, width)
  const margin = Math.max(0, width / 2 - reach)
  const side = (width - 2 * margin) / BLOCKS_ACROSS
  for (let block = 0; block < BLOCKS_ACROSS ** 2; block++) {
    const [row, column] = [
      Math.floor(block / BLOCKS_ACROSS),
      block % BLOCKS_ACROSS,
    ]
    const square = [margin + column * side, margin + row * side, side]
    const [low, high] = rangeIn(greys, square)
    const middle =
      high - low > (light - dark) / 3 ? (low + high) / 2 : (dark + light) / 2
    eachPixel(greys, square, (at) => {
      if (levels[at] < middle === isInkDark)
        code.bits[at >> 3] |= 0x80 >> (at & 7)
    })
  }
  const sheet = blankBitmap(size.width, width)
  copyOnto(sheet, code, (size.width - width) / 2)
  return sheet
}

/** Clears the code. Its card is whatever ink hangs together with it. */
async function erase(
  ink: Bitmap,
  { x, y, reach }: QrPlace,
  withCard: boolean,
): Promise<void> {
  const { runs, areas } = await findInkAreas(ink, 1)
  const width = 8 * ink.bytesPerRow
  const [left, right] = [x - reach - 1, x + reach + 1]
  const first = Math.floor(y - reach - 1) * width
  const last = Math.ceil(y + reach + 1) * width
  const isInside = (at: number): boolean =>
    at >= first && at < last && at % width >= left && at % width <= right
  for (const area of areas) {
    const isCard =
      withCard && area.runs.some((run) => isInside(runs.starts[run]))
    for (const run of area.runs) {
      for (let at = runs.starts[run], end = runs.ends[run]; at < end; at++)
        if (isCard || isInside(at)) ink.bits[at >> 3] &= ~(0x80 >> (at & 7))
    }
  }
}

/**
 * Draws a QR code afresh, on a line of its own, if it is too fine to scan or may
 * have come out as a negative.
 */
export async function mendQr(
  ink: Bitmap,
  place: QrPlace,
  picture: OpenPicture,
  size: Size,
  mayBeNegative: boolean,
): Promise<Bitmap> {
  const scale = Math.min(
    Math.max(1, MODULE_DOTS / place.module),
    size.width / (2 * place.reach),
  )
  const isTooFine = place.module < FINEST_MODULE_DOTS && scale > 1.15
  if (!isTooFine && !mayBeNegative) return ink
  await erase(ink, place, mayBeNegative)
  const code = drawCode(picture, size, place, scale)
  return onOwnLine(ink, Math.round(place.y + place.reach), code)
}
