import { paintText } from "@/lib/emulator/paint-text"
import type { Paper } from "@/lib/emulator/paper"
import { type Bitmap, blankBitmap } from "@/lib/raster/bitmap"
import type { LineDrawer } from "@/lib/raster/line-drawer"

function stamp(sheet: Bitmap, ink: Bitmap, x: number, y: number): void {
  const shift = x & 7
  const width = Math.min(ink.bytesPerRow, sheet.bytesPerRow - (x >> 3))
  const spillsOver = (x >> 3) + width < sheet.bytesPerRow
  const lastRow = Math.min(ink.rows, sheet.rows - y)
  for (let row = Math.max(0, -y); row < lastRow; row++) {
    const from = row * ink.bytesPerRow
    const to = (y + row) * sheet.bytesPerRow + (x >> 3)
    let spill = 0
    for (let byte = 0; byte < width; byte++) {
      const dots = ink.bits[from + byte]
      sheet.bits[to + byte] |= spill | (dots >> shift)
      spill = dots << (8 - shift)
    }
    if (spillsOver) sheet.bits[to + width] |= spill
  }
}

/** The dots on `rows` rows of the paper. */
export function paintPaper(
  paper: Paper,
  top: number,
  rows: number,
  lineDrawer: LineDrawer,
): Bitmap {
  const sheet = blankBitmap(paper.widthDots, rows)
  for (const element of paper.elements) {
    if (element.y >= top + rows) break
    if (element.kind === "raster") {
      stamp(sheet, element.bitmap, element.x, element.y - top)
    } else if (element.y + 2 * element.rows > top) {
      stamp(
        sheet,
        paintText(element, paper.widthDots, lineDrawer),
        0,
        element.y - top,
      )
    }
  }
  return sheet
}
