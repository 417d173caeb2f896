import type { YieldToScreen } from "@/lib/clock"
import { WIDEST_PAPER } from "@/lib/geometry"
import type { Bitmap } from "@/lib/raster/bitmap"
import { findBackgrounds } from "@/lib/raster/document/backgrounds"
import { hasFineBarcode, widenBarcodes } from "@/lib/raster/document/barcodes"
import { dropBlankRows, onOwnLine } from "@/lib/raster/document/blank-rows"
import { cellsOf, STUDIED_WIDTH } from "@/lib/raster/document/cells"
import { measureContrast } from "@/lib/raster/document/contrast"
import { findQrCodes } from "@/lib/raster/document/find-qr-codes"
import { drawInk } from "@/lib/raster/document/ink"
import { isDocument } from "@/lib/raster/document/is-document"
import { redrawQrCode } from "@/lib/raster/document/redraw-qr-code"
import type { PictureReader } from "@/lib/raster/picture-reader"

/**
 * The picture's writing, shapes and codes, black on white. With `mayBePhoto`,
 * null for a picture that shows neither writing nor a code.
 */
export async function drawDocument(
  reader: PictureReader,
  widthDots: number,
  mayBePhoto: boolean,
  yieldToScreen?: YieldToScreen,
): Promise<Bitmap | null> {
  const studied = await reader.colours(STUDIED_WIDTH)
  const cells = await cellsOf(studied, yieldToScreen)
  // Pictures are stored at this width. At 384, 1 photographed code in 15 is missed.
  const codes = await findQrCodes(reader, cells, WIDEST_PAPER, yieldToScreen)
  const backgrounds = await findBackgrounds(cells, yieldToScreen)
  const contrast = await measureContrast(studied, backgrounds, yieldToScreen)
  let ink = await drawInk(contrast, yieldToScreen)
  const isPhoto =
    mayBePhoto &&
    codes.length === 0 &&
    !isDocument(cells, backgrounds, contrast) &&
    !hasFineBarcode(ink)
  if (isPhoto) return null

  if (widthDots !== STUDIED_WIDTH) {
    const pixels = await reader.colours(widthDots)
    ink = await drawInk(
      await measureContrast(pixels, backgrounds, yieldToScreen),
      yieldToScreen,
    )
  }
  const ownLines = [
    ...widenBarcodes(ink, reader.picture),
    ...codes.flatMap((code) => redrawQrCode(ink, code) ?? []),
  ]
  // A new line moves what is below it, so the lowest goes first.
  ownLines.sort((a, b) => b.row - a.row)
  return dropBlankRows(ownLines.reduce(onOwnLine, ink))
}
