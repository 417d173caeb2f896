import type { YieldToScreen } from "@/lib/clock"
import type { Bitmap } from "@/lib/raster/bitmap"
import { findBackgrounds } from "@/lib/raster/document/backgrounds"
import { widenBarcodes } from "@/lib/raster/document/barcodes"
import { dropBlankRows, onOwnLine } from "@/lib/raster/document/blank-rows"
import { cellsOf, STUDIED_WIDTH } from "@/lib/raster/document/cells"
import { measureContrast } from "@/lib/raster/document/contrast"
import { drawInk } from "@/lib/raster/document/ink"
import { isDocument } from "@/lib/raster/document/is-document"
import { findQrCodes, redrawQrCode } from "@/lib/raster/document/qr-codes"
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
  const codes = await findQrCodes(reader, cells, widthDots, yieldToScreen)
  const backgrounds = await findBackgrounds(cells, yieldToScreen)
  let contrast = await measureContrast(studied, backgrounds, yieldToScreen)
  if (
    mayBePhoto &&
    codes.length === 0 &&
    !isDocument(cells, backgrounds, contrast)
  )
    return null

  if (widthDots !== STUDIED_WIDTH) {
    const pixels = await reader.colours(widthDots)
    contrast = await measureContrast(pixels, backgrounds, yieldToScreen)
  }
  const ink = await drawInk(contrast, yieldToScreen)
  const ownLines = [
    ...widenBarcodes(ink, reader.picture),
    ...codes.flatMap((code) => redrawQrCode(ink, code) ?? []),
  ]
  // A new line moves what is below it, so the lowest goes first.
  ownLines.sort((a, b) => b.row - a.row)
  return dropBlankRows(ownLines.reduce(onOwnLine, ink))
}
