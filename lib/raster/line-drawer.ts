import QuickLRU from "quick-lru"

import { CELL_HEIGHT, CELL_WIDTH, DOTS_PER_MM, LINE_ROWS } from "@/lib/geometry"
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

const HUGE_ROWS = 30 * DOTS_PER_MM
const HUGE_MARGIN_ROWS = 12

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

/** The line's dots, with `overhang` rows to spare above and below `rows`. */
function paint(
  line: DrawnLine,
  rows: number,
  overhang: number,
  rasterizer: TextRasterizer,
): Bitmap {
  const below = (row: number): number =>
    overhang + Math.round(row * line.scale.y)
  const pixels = rasterizer.drawLine(
    line,
    rows + 2 * overhang,
    below(BASELINE_ROW),
  )
  const bitmap = toDots(pixels, line)
  for (const stroke of line.strokes ?? []) {
    const [row, thickness] = STROKES[stroke.kind]
    const weight = line.isHuge ? Math.round(line.scale.y) : 1
    fill(bitmap, stroke, [below(row) - thickness * weight, below(row)])
  }
  return bitmap
}

/** The first row with ink, and the row after the last. */
function inkedRows(bitmap: Bitmap): [number, number] {
  let [top, end] = [0, bitmap.rows]
  while (top < end && inkedBytes(bitmap, top) === 0) top++
  while (end > top && inkedBytes(bitmap, end - 1) === 0) end--
  return [top, end]
}

/** As tall as the printer's own line, and taller only where ink needs it. */
function drawLine(line: DrawnLine, rasterizer: TextRasterizer): Bitmap {
  const { runs, strokes = [], lineRows = LINE_ROWS, scale } = line
  const rows = Math.max(lineRows, Math.round(CELL_HEIGHT * scale.y))
  if (runs.length + strokes.length === 0)
    return blankBitmap(line.widthDots, rows)

  const isTame = runs.every((run) => STAYS_IN_CELL.test(run.text))
  const overhang = Math.ceil((isTame ? 1 : OVERHANG_ROWS) * scale.y)
  const bitmap = paint(line, rows, overhang, rasterizer)
  const [inkTop, inkEnd] = inkedRows(bitmap)
  const top = Math.min(inkTop, overhang)
  const bottom = Math.max(top + rows, inkEnd + (isTame ? 0 : CLEARANCE_ROWS))
  return sliceRows(bitmap, top, Math.min(bitmap.rows, bottom))
}

/** Scripts differ in height, so a low trial shows how tall it may be drawn. */
function drawHuge(line: DrawnLine, rasterizer: TextRasterizer): Bitmap {
  const atHeight = (y: number): Bitmap =>
    paint(
      { ...line, scale: { ...line.scale, y } },
      Math.round(CELL_HEIGHT * y),
      Math.ceil(OVERHANG_ROWS * y),
      rasterizer,
    )
  const [trialTop, trialEnd] = inkedRows(atHeight(2))
  const bitmap = atHeight(
    Math.min(line.scale.y, (2 * HUGE_ROWS) / (trialEnd - trialTop)),
  )
  const [top, end] = inkedRows(bitmap)
  return sliceRows(
    bitmap,
    Math.max(0, top - HUGE_MARGIN_ROWS),
    Math.min(bitmap.rows, end + HUGE_MARGIN_ROWS),
  )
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
      (line.isHuge ? drawHuge : drawLine)(line, rasterizer),
    ),
  }
}
