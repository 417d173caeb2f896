import type { Mark, Paper } from "@/lib/emulator/paper"
import { CELL_WIDTH } from "@/lib/geometry"
import { toCells } from "@/lib/layout/cells"
import { toRuns } from "@/lib/layout/runs"
import { type Bitmap, blankBitmap } from "@/lib/raster/bitmap"
import type { LineDrawer } from "@/lib/raster/line-drawer"

type TextMark = Extract<Mark, { kind: "text" }>

function textBitmap(
  mark: TextMark,
  widthDots: number,
  lineDrawer: LineDrawer,
): Bitmap {
  const { text, x, scaleX, scaleY, bold } = mark
  const columnDots = CELL_WIDTH * scaleX
  const cells = toCells(text, true, Infinity, lineDrawer.measure)
  const glyphs = lineDrawer.draw({
    runs: toRuns(cells, x, columnDots),
    widthDots,
    scale: { x: scaleX, y: scaleY },
    bold,
    finish: "sharp",
  })
  if (!mark.inverse && !mark.underline) return glyphs

  const bits = glyphs.bits.slice()
  const right = Math.min(widthDots, x + text.length * columnDots)
  for (let row = mark.inverse ? 0 : mark.rows - 1; row < mark.rows; row++) {
    for (let dot = x; dot < right; dot++) {
      bits[row * glyphs.bytesPerRow + (dot >> 3)] ^= 0x80 >> (dot & 7)
    }
  }
  return { ...glyphs, bits }
}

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

/** The dots on `rows` rows of the paper. Printer text is set in a look-alike font. */
export function paintPaper(
  paper: Paper,
  top: number,
  rows: number,
  lineDrawer: LineDrawer,
): Bitmap {
  const sheet = blankBitmap(paper.widthDots, rows)
  for (const mark of paper.marks) {
    if (mark.y >= top + rows) break
    if (mark.kind === "raster") {
      stamp(sheet, mark.bitmap, mark.x, mark.y - top)
    } else if (mark.y + 2 * mark.rows > top) {
      stamp(
        sheet,
        textBitmap(mark, paper.widthDots, lineDrawer),
        0,
        mark.y - top,
      )
    }
  }
  return sheet
}
