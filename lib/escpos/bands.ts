import { columnBand } from "@/lib/escpos/columns"
import { GS } from "@/lib/escpos/control-codes"
import { defuse } from "@/lib/escpos/defuse"
import type { Setup } from "@/lib/escpos/encoder"
import { RASTER_HEADER_BYTES, rasterHeader } from "@/lib/escpos/raster"
import type { Segment } from "@/lib/escpos/segment"
import {
  type Bitmap,
  inkedBytes,
  sliceRows,
  stackBitmaps,
} from "@/lib/raster/bitmap"

export const MAX_BAND_ROWS = 24

/** Turns bitmaps that follow one another into the printer's picture command. */
export type BandEncoder = {
  picture(bitmap: Bitmap): Segment[]
  drawnLine(bitmap: Bitmap): Segment[]
  /** Gives the rows that it has held back. Call it before anything else prints. */
  finish(): Segment[]
}

/** The inked bytes of each row. */
function rowWidths(bitmap: Bitmap): number[] {
  return Array.from({ length: bitmap.rows }, (_, row) =>
    inkedBytes(bitmap, row),
  )
}

/** A band leaves out its blank right-hand bytes, unless it is to be `fullWidth`. */
function bandWidth(band: Bitmap, fullWidth: boolean): number {
  return fullWidth ? band.bytesPerRow : Math.max(1, ...rowWidths(band))
}

/** Whole bands, and a last shorter one. */
function cutIntoBands(bitmap: Bitmap): Bitmap[] {
  const bands: Bitmap[] = []
  for (let top = 0; top < bitmap.rows; top += MAX_BAND_ROWS)
    bands.push(
      sliceRows(bitmap, top, Math.min(bitmap.rows, top + MAX_BAND_ROWS)),
    )
  return bands
}

function rasterBand(
  { bits, bytesPerRow, rows }: Bitmap,
  width: number,
): Segment {
  const bytes = new Uint8Array(RASTER_HEADER_BYTES + rows * width)
  bytes.set(rasterHeader(width, rows))
  const pixels = bytes.subarray(RASTER_HEADER_BYTES)
  for (let row = 0; row < rows; row++) {
    const from = row * bytesPerRow
    pixels.set(bits.subarray(from, from + width), row * width)
  }
  defuse(pixels)
  return { kind: "band", bytes, rows, cuts: 0 }
}

/** `GS v 0` commands that print the bitmap, with nothing between them. */
export function encodeBands(bitmap: Bitmap, fullWidth: boolean): Segment[] {
  return cutIntoBands(bitmap).map((band) =>
    rasterBand(band, bandWidth(band, fullWidth)),
  )
}

/** The blank rows above the ink, the inked rows, and the blank rows below. */
function aroundInk(line: Bitmap): Bitmap[] {
  const inked = rowWidths(line).map(Boolean)
  const top = Math.max(0, inked.indexOf(true))
  const bottom = inked.lastIndexOf(true) + 1
  return [
    sliceRows(line, 0, top),
    sliceRows(line, top, bottom),
    sliceRows(line, bottom, line.rows),
  ]
}

/** The space between drawn lines goes one byte wide, which halves their bytes. */
function createRasterEncoder(fullWidth: boolean): BandEncoder {
  const picture = (bitmap: Bitmap): Segment[] => encodeBands(bitmap, fullWidth)
  return {
    picture,
    drawnLine: fullWidth ? picture : (line) => aroundInk(line).flatMap(picture),
    finish: () => [],
  }
}

/** `ESC *` prints 24 rows and no fewer, so a band runs on into the next bitmap. */
function createColumnEncoder(
  fullWidth: boolean,
  lineRows: number,
): BandEncoder {
  let held: Bitmap[] = []
  const encode = (band: Bitmap): Segment =>
    columnBand(band, bandWidth(band, fullWidth), lineRows)

  function add(bitmap: Bitmap): Segment[] {
    const bands = cutIntoBands(stackBitmaps([...held, bitmap]))
    held = bands.splice(-2)
    return bands.map(encode)
  }

  function finish(): Segment[] {
    const bands = held
    held = []
    // Blank rows at the end are fed with the band before, and add no paper.
    const endsBlank = bands.length === 2 && !bands[1].bits.some(Boolean)
    return (endsBlank ? [stackBitmaps(bands)] : bands).map(encode)
  }

  return { picture: add, drawnLine: add, finish }
}

export function createBandEncoder({
  pictureCommand,
  pace,
  attached,
}: Setup): BandEncoder {
  const fullWidth = pace === "careful"
  return pictureCommand === "columns"
    ? createColumnEncoder(fullWidth, attached.modes.lineRows)
    : createRasterEncoder(fullWidth)
}

/**
 * The same dots, as evenly tall bands of at most `mostBytes` each. An `ESC *` band
 * cannot be split, and comes back as it is.
 */
export function splitBand(band: Segment, mostBytes: number): Segment[] {
  const { bytes, rows } = band
  if (bytes.length <= mostBytes || bytes[0] !== GS) return [band]
  const width = (bytes.length - RASTER_HEADER_BYTES) / rows
  const count = Math.ceil(
    rows / Math.floor((mostBytes - RASTER_HEADER_BYTES) / width),
  )
  const topOf = (index: number): number => Math.floor((rows * index) / count)
  const bitmap = {
    bytesPerRow: width,
    rows,
    bits: bytes.subarray(RASTER_HEADER_BYTES),
  }
  return Array.from({ length: count }, (_, index) =>
    rasterBand(sliceRows(bitmap, topOf(index), topOf(index + 1)), width),
  )
}
