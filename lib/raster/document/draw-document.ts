import type { YieldToScreen } from "@/lib/clock"
import type { Bitmap, Greys } from "@/lib/raster/bitmap"
import { dropBlankRows } from "@/lib/raster/document/blank-rows"
import { measureContrast } from "@/lib/raster/document/contrast"
import { findFineBarcode } from "@/lib/raster/document/find-barcode"
import { findQr, scaled } from "@/lib/raster/document/find-qr"
import { findGrounds } from "@/lib/raster/document/grounds"
import { drawInk } from "@/lib/raster/document/ink"
import { clearMarksOnShapes } from "@/lib/raster/document/marks-on-shapes"
import { mendBarcode } from "@/lib/raster/document/mend-barcode"
import { mendQr } from "@/lib/raster/document/mend-qr"
import { clearSpecks } from "@/lib/raster/document/specks"
import { clearSurroundings } from "@/lib/raster/document/surroundings"
import { measureTones } from "@/lib/raster/document/tones"
import { isWriting } from "@/lib/raster/document/writing"
import { readGreys } from "@/lib/raster/greys"
import type { OpenPicture } from "@/lib/raster/picture-rasterizer"

/** Any narrower, and neither letters nor a code can be made out. */
const LEAST_STUDIED_WIDTH = 384
/** With more continuous tone than this, a picture is a photo at first sight. */
const MOST_TONES = 0.66

async function inkOf(
  greys: Greys,
  yieldToScreen?: YieldToScreen,
): Promise<Bitmap> {
  const grounds = await findGrounds(greys, yieldToScreen)
  const contrast = await measureContrast(greys, grounds, yieldToScreen)
  const ink = await drawInk(greys, contrast, yieldToScreen)
  await clearMarksOnShapes(ink, greys, grounds, contrast, yieldToScreen)
  await clearSurroundings(ink, greys, grounds, yieldToScreen)
  return ink
}

/**
 * The picture's writing and shapes, black on white. With `needsWriting`, null
 * for a picture that shows neither writing nor a code.
 */
export async function drawDocument(
  picture: OpenPicture,
  greys: Greys,
  needsWriting: boolean,
  yieldToScreen?: YieldToScreen,
): Promise<Bitmap | null> {
  const scale = Math.max(1, LEAST_STUDIED_WIDTH / greys.width)
  const larger = {
    width: LEAST_STUDIED_WIDTH,
    height: Math.round(greys.height * scale),
  }
  const studied =
    scale > 1 ? await readGreys(picture, larger, yieldToScreen) : greys
  const tones = needsWriting ? await measureTones(studied, yieldToScreen) : 0
  if (tones > MOST_TONES) return null

  let ink = await inkOf(studied, yieldToScreen)
  const code = await findQr(ink, yieldToScreen)
  if (needsWriting && !code && !(await isWriting(ink, tones, yieldToScreen)))
    return null
  if (scale > 1) ink = await inkOf(greys, yieldToScreen)
  await clearSpecks(ink, yieldToScreen)

  // A mended code moves what is below it, so the lower one goes first.
  const bars = await findFineBarcode(ink, yieldToScreen)
  const areBarsLower =
    bars && code && bars.top + bars.height > (code.y + code.reach) / scale
  if (areBarsLower) ink = mendBarcode(ink, bars, picture, greys)
  if (code) {
    const mayBeNegative = code.isNegative || scale > 1
    const place = scaled(code, 1 / scale)
    ink = await mendQr(ink, place, picture, greys, mayBeNegative)
  }
  if (bars && !areBarsLower) ink = mendBarcode(ink, bars, picture, greys)
  return dropBlankRows(ink)
}
