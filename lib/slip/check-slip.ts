import { joinBytes } from "@/lib/bytes"
import { createBandEncoder, MAX_BAND_ROWS } from "@/lib/escpos/bands"
import {
  charsetOf,
  codeTableOf,
  sampleOf,
  tablesOf,
} from "@/lib/escpos/code-pages"
import { ESC, LF, spell } from "@/lib/escpos/control-codes"
import { encodeEnding, encodeReset, type Setup } from "@/lib/escpos/encoder"
import { rasterHeader } from "@/lib/escpos/raster"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import { SIZE_BITS } from "@/lib/escpos/text-encoder"
import {
  BLADE_LINES,
  CELL_HEIGHT,
  LINE_ROWS,
  PAPER_WIDTHS,
  type PaperWidth,
} from "@/lib/geometry"
import { columnsOf } from "@/lib/layout/page"
import { type Bitmap, blankBitmap } from "@/lib/raster/bitmap"
import type { CodePage, PictureCommand, Profile } from "@/lib/settings"
import type { Job } from "@/lib/slip/job"

// What Check the printer prints. It has no words, so it serves every language.

/** Prints as bars where the command is known, and as a harmless `~` where not. */
const BAR = 0x7e
const BARS_BYTES = 15

/** These end whatever command a printer took the bars to begin. */
const ZEROS_AFTER_BARS = 16

/** At least 18 KB, which is several times a cheap printer's buffer. */
const DARK_ROWS = 384

const asciiOf = (text: string): number[] =>
  [...text].map((character) => character.charCodeAt(0))

function lineOf(bytes: number[], rows = LINE_ROWS): Segment {
  return { kind: "text", bytes: Uint8Array.of(...bytes, LF), rows, cuts: 0 }
}

export const plainLine = (text: string): Segment => lineOf(asciiOf(text))

export function sizeLines(secondSize: "S" | "L"): Segment[] {
  const size = (name: "S" | "L"): Segment =>
    setupSegment([...spell("GS !"), SIZE_BITS[name]])
  const sample = asciiOf("Abc 123")
  const rows = secondSize === "L" ? 2 * CELL_HEIGHT : LINE_ROWS
  return [lineOf(sample), size(secondSize), lineOf(sample, rows), size("S")]
}

/** Each paper's count of columns ends where a printer of that width wraps it. */
export function ruler(): Segment {
  const line = PAPER_WIDTHS.map((dots) => columnsOf(dots, "S")).reduce(
    (start, columns) =>
      start + `${columns}`.padStart(columns - start.length, "-"),
    "",
  )
  return lineOf(asciiOf(line), 2 * LINE_ROWS)
}

/** The `ESC t` numbers that may select the profile's code page. */
export function tablesToTry(profile: Profile): number[] {
  return [...new Set([...tablesOf(profile.codePage), codeTableOf(profile)])]
}

export function sampleLine(
  page: CodePage,
  table: number,
  number: number,
): Segment[] {
  const letters = [...sampleOf(page)]
  if (/\p{Script=Hebrew}/u.test(letters[0])) letters.reverse()
  const { bytes } = charsetOf(page)
  const sample = letters.map((letter) => bytes[letter.charCodeAt(0)])
  return [
    setupSegment([ESC, 0x74, table]),
    lineOf([...asciiOf(`${number}: `), ...sample]),
  ]
}

/** The same bytes make upright bars as a raster, and flat ones as columns. */
export function bars(command: PictureCommand): Segment {
  const bytes = joinBytes([
    command === "raster"
      ? rasterHeader(BARS_BYTES, MAX_BAND_ROWS)
      : [...spell("ESC *"), 33, 8 * BARS_BYTES, 0],
    new Uint8Array(BARS_BYTES * MAX_BAND_ROWS).fill(BAR),
    new Uint8Array(ZEROS_AFTER_BARS),
    [LF],
  ])
  const rows = LINE_ROWS + (command === "raster" ? MAX_BAND_ROWS : 0)
  return { kind: "custom", bytes, rows, cuts: 0 }
}

/**
 * A white cross on black, in squares of 8 dots. Its bytes are thus 00 and FF by
 * either command, and spell nothing where a printer loses its place among them.
 */
export function darkPicture(widthDots: PaperWidth): Bitmap {
  const bitmap = blankBitmap(widthDots, DARK_ROWS)
  const { bits, bytesPerRow } = bitmap
  const squares = DARK_ROWS / 8
  const left = (bytesPerRow - squares) / 2
  bits.fill(0xff)
  for (let row = 0; row < DARK_ROWS; row++) {
    const start = row * bytesPerRow + left
    bits[start + (row >> 3)] = bits[start + squares - 1 - (row >> 3)] = 0
  }
  return bitmap
}

function jobOf(body: Segment[], setup: Setup): Job {
  const reset = encodeReset(setup)
  // A shorter feed would leave the last part inside the printer.
  const feedLines = Math.max(setup.feedLines, BLADE_LINES)
  // The slip tries other `ESC t` numbers, and Run now assumes the profile's.
  const ending: Segment[] = [
    ...encodeEnding({ ...setup, feedLines }),
    { ...reset, kind: "ending" },
  ]
  const slip = [reset, ...body, ...ending]
  return { slipCount: 1, slip: () => slip, ending, afterJob: [] }
}

/** Parts A to D: the sizes, the ruler, the code page numbers and the bars. */
export function checkJob(setup: Setup): Job {
  const heading = (letter: string): Segment[] => [
    plainLine(""),
    plainLine(letter),
  ]
  return jobOf(
    [
      plainLine("A"),
      ...sizeLines("L"),
      ...heading("B"),
      ruler(),
      ...heading("C"),
      setupSegment(spell("FS .")),
      ...tablesToTry(setup).flatMap((table, index) =>
        sampleLine(setup.codePage, table, index + 1),
      ),
      ...heading("D"),
      bars("raster"),
      bars("columns"),
    ],
    setup,
  )
}

export function darkPictureJob(setup: Setup): Job {
  const bands = createBandEncoder(setup)
  const picture = darkPicture(setup.paperWidthDots)
  return jobOf([...bands.picture(picture), ...bands.finish()], setup)
}
