import QuickLRU from "quick-lru"

import { CELL_HEIGHT, CELL_WIDTH, LINE_ROWS } from "@/lib/geometry"
import {
  type Bitmap,
  blankBitmap,
  inkedBytes,
  type Pixels,
  sliceRows,
} from "@/lib/raster/bitmap"
import { dither } from "@/lib/raster/dither"
import type { DrawnLine, TextRasterizer } from "@/lib/raster/text-rasterizer"
import { threshold } from "@/lib/raster/threshold"

/** Where the printer's own font stands within its 24 rows. */
const BASELINE_ROW = 19

/** The row that each kind of stroke ends above, and its thickness. */
const STROKES = { under: [CELL_HEIGHT, 1], through: [13, 2] }

/** Room above and below a line for stacked vowel signs and accents. */
const OVERHANG_ROWS = 12

/** Keeps a tail or a vowel sign from touching the next line. */
const CLEARANCE_ROWS = 2

const STAYS_IN_CELL = /^[ -~]*$/
const REMEMBERED = 1000

/** The drawn width of a word, in columns. */
export type Measure = (word: string) => number

/** Draws lines, and remembers the latest so that none is drawn twice. */
export type LineDrawer = {
  measure: Measure
  draw(line: DrawnLine): Bitmap
}

/** Sets the dots of an area to those of `from`, or inks them all. */
function fill(
  { bits, bytesPerRow }: Bitmap,
  { x, width }: { x: number; width: number },
  [top, bottom]: [number, number],
  from?: Bitmap,
): void {
  const right = Math.min(8 * bytesPerRow, Math.round(x + width))
  for (let row = top; row < bottom; row++) {
    for (let dot = Math.max(0, Math.round(x)); dot < right; dot++) {
      const at = row * bytesPerRow + (dot >> 3)
      const bit = 0x80 >> (dot & 7)
      bits[at] = (bits[at] & ~bit) | (from ? from.bits[at] & bit : bit)
    }
  }
}

/** Pale emoji would vanish under a threshold, so they are always dithered. */
function toDots(pixels: Pixels, { finish, runs }: DrawnLine): Bitmap {
  if (finish === "smooth") return dither(pixels)
  const bitmap = threshold(pixels)
  let shaded: Bitmap | undefined
  for (const run of runs) {
    if (run.shaded)
      fill(bitmap, run, [0, bitmap.rows], (shaded ??= dither(pixels)))
  }
  return bitmap
}

/** As tall as the printer's own line, and taller only where ink needs it. */
function drawLine(line: DrawnLine, rasterizer: TextRasterizer): Bitmap {
  const { runs, strokes = [], lineRows = LINE_ROWS } = line
  const scaled = (rows: number): number => Math.round(rows * line.scale.y)
  const rows = Math.max(lineRows, scaled(CELL_HEIGHT))
  if (runs.length + strokes.length === 0)
    return blankBitmap(line.widthDots, rows)

  const isTame = runs.every((run) => STAYS_IN_CELL.test(run.text))
  const overhang = Math.ceil((isTame ? 1 : OVERHANG_ROWS) * line.scale.y)
  const baseline = overhang + scaled(BASELINE_ROW)
  const pixels = rasterizer.drawLine(line, rows + 2 * overhang, baseline)
  const bitmap = toDots(pixels, line)
  for (const stroke of strokes) {
    const [row, thickness] = STROKES[stroke.kind]
    const bottom = overhang + scaled(row)
    fill(bitmap, stroke, [bottom - thickness, bottom])
  }

  let top = 0
  while (top < overhang && inkedBytes(bitmap, top) === 0) top++
  let inkEnd = bitmap.rows
  while (inkEnd > top && inkedBytes(bitmap, inkEnd - 1) === 0) inkEnd--
  const bottom = Math.max(top + rows, inkEnd + (isTame ? 0 : CLEARANCE_ROWS))
  return sliceRows(bitmap, top, Math.min(bitmap.rows, bottom))
}

function remembering<Input, Output>(
  keyOf: (input: Input) => string,
  make: (input: Input) => Output,
): (input: Input) => Output {
  const known = new QuickLRU<string, Output>({ maxSize: REMEMBERED })
  return (input) => {
    const key = keyOf(input)
    let output = known.get(key)
    if (output === undefined) known.set(key, (output = make(input)))
    return output
  }
}

export function createLineDrawer(rasterizer: TextRasterizer): LineDrawer {
  return {
    measure: remembering(
      String,
      (word: string) => rasterizer.measure(word) / CELL_WIDTH,
    ),
    draw: remembering(JSON.stringify, (line: DrawnLine) =>
      drawLine(line, rasterizer),
    ),
  }
}
