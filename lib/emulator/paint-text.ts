import { type TextElement, textWidth } from "@/lib/emulator/elements"
import { plot } from "@/lib/emulator/read-picture"
import { CELL_HEIGHT, CELL_WIDTH } from "@/lib/geometry"
import { gridRuns } from "@/lib/layout/runs"
import type { Bitmap } from "@/lib/raster/bitmap"
import type { LineDrawer } from "@/lib/raster/line-drawer"

function isInk(bitmap: Bitmap, x: number, y: number): boolean {
  const byte = bitmap.bits[y * bitmap.bytesPerRow + (x >> 3)]
  return (byte & (0x80 >> (x & 7))) !== 0
}

function drawGlyphs(
  { text, x, pitch, scaleX, scaleY, bold }: TextElement,
  widthDots: number,
  lineDrawer: LineDrawer,
): Bitmap {
  const glyphDots = CELL_WIDTH * scaleX
  const runs =
    pitch === glyphDots
      ? gridRuns(text, x, glyphDots)
      : text
          .split("")
          .flatMap((one, index) => gridRuns(one, x + index * pitch, glyphDots))
  const scale = { x: scaleX, y: scaleY }
  return lineDrawer.draw({ runs, widthDots, scale, bold, finish: "sharp" })
}

/** Each character turned a quarter clockwise, in its own place. */
function sidewaysInk(
  element: TextElement,
  lineDrawer: LineDrawer,
): (x: number, y: number) => boolean {
  const glyphRows = Math.round(CELL_HEIGHT * element.scaleY)
  const widthDots = Math.ceil(element.rows / 8) * 8
  const glyphs = element.text
    .split("")
    .map((text) =>
      drawGlyphs({ ...element, text, x: 0 }, widthDots, lineDrawer),
    )
  return (x, y) => {
    const row = glyphRows - 1 - (x % element.pitch)
    return row >= 0 && isInk(glyphs[Math.floor(x / element.pitch)], y, row)
  }
}

/** Printer text in a look-alike font, as a bitmap that starts at the paper's edge. */
export function paintText(
  element: TextElement,
  widthDots: number,
  lineDrawer: LineDrawer,
): Bitmap {
  const { x: left, rows, inverse, sideways, upsideDown } = element
  const upright = sideways ? null : drawGlyphs(element, widthDots, lineDrawer)
  // Printers do not underline white-on-black text.
  const underline = element.underline && !inverse
  if (upright && !inverse && !underline && !upsideDown) return upright

  const width = textWidth(element)
  const hasGlyph = upright
    ? (x: number, y: number): boolean => isInk(upright, left + x, y)
    : sidewaysInk(element, lineDrawer)
  const height = upright && !inverse && !upsideDown ? upright.rows : rows
  return plot(Math.min(widthDots, left + width), height, (dot, row) => {
    if (dot < left) return false
    const x = upsideDown ? left + width - 1 - dot : dot - left
    const y = upsideDown ? rows - 1 - row : row
    return (underline && y === rows - 1) || hasGlyph(x, y) !== inverse
  })
}
