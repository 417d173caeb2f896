import QuickLRU from "quick-lru"

import { CELL_HEIGHT, CELL_WIDTH, LINE_ROWS } from "@/lib/geometry"
import {
  type Bitmap,
  blankBitmap,
  inkedBytes,
  sliceRows,
} from "@/lib/raster/bitmap"
import { dither } from "@/lib/raster/dither"
import type { DrawnLine, TextRasterizer } from "@/lib/raster/text-rasterizer"
import { threshold } from "@/lib/raster/threshold"

/** Where the printer's own font stands within its 24 rows. */
const BASELINE_ROW = 19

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

/** As tall as the printer's own line, and taller only where ink needs it. */
function drawLine(line: DrawnLine, rasterizer: TextRasterizer): Bitmap {
  const rows = Math.max(LINE_ROWS, CELL_HEIGHT * line.scale.y)
  if (line.runs.length === 0) return blankBitmap(line.widthDots, rows)

  const isTame = line.runs.every((run) => STAYS_IN_CELL.test(run.text))
  const overhang = (isTame ? 1 : OVERHANG_ROWS) * line.scale.y
  const baseline = overhang + BASELINE_ROW * line.scale.y
  const pixels = rasterizer.drawLine(line, rows + 2 * overhang, baseline)
  const bitmap = line.finish === "sharp" ? threshold(pixels) : dither(pixels)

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
