import { join, type Runs } from "@/lib/raster/areas"
import type { Greys } from "@/lib/raster/bitmap"
import { FLAT_STEP } from "@/lib/raster/document/flat-runs"

/** Two levels this close, a few pixels apart, are one paper. */
export const SAME_PAPER = 12
/** The pixels that a ruled line keeps from being flat. */
export const THICKEST_RULING = 5
/** The share of the paper's light that a ruled line takes. A pen stroke takes more. */
const DARKEST = 0.3
/** The inside of a square on squared paper. */
const SHORTEST_RUN = 6
/** Far more than the loops of pencilled letters that pass for squares. */
const FEWEST_SQUARES = 60
const FEWEST_STRIPS = 4
/** No loop of a letter is as long. */
const SHORTEST_STRIP = 24
/** The strokes that every other row of a word or two crosses. */
const FEWEST_STROKES = 40
/** How much darker than usual a line is in places, and where another crosses it. */
const UNEVEN = 1.4
const CROSSED = 2.5

/** Ruling cuts a sheet into strips or squares, none of which looks like a page. */
export type Ruling = {
  /** Joins a row's flat runs to those across a line, on their left and above. */
  joinRow(row: number, earlier: Int32Array): void
  /** A mark that takes no more than this share of the light is ruling. 0 on plain paper. */
  darkness(groundOfRun: Uint16Array): number
}

export function findRuling(
  { width, levels }: Greys,
  { starts, ends, firstOfRow }: Runs,
): Ruling {
  const betweenSquares: number[] = []
  const betweenStrips: number[] = []

  /** From a pixel of `run` to one of `other`, `step` at a time. */
  function cross(
    earlier: Int32Array,
    run: number,
    other: number,
    from: number,
    to: number,
    step: number,
  ): void {
    const paper = levels[from]
    let darkest = paper
    for (let at = from + step; at <= to; at += step) {
      const level = levels[at]
      if (level > paper + SAME_PAPER) return
      if (level < darkest) darkest = level
    }
    if (levels[to] < paper - SAME_PAPER || paper - darkest >= DARKEST * paper)
      return
    if (!join(earlier, run, other) || paper - darkest <= FLAT_STEP) return
    const length = ends[run] - starts[run]
    const otherLength = ends[other] - starts[other]
    if (Math.min(length, otherLength) >= SHORTEST_STRIP)
      betweenStrips.push(1 - darkest / paper)
    else if (Math.abs(length - otherLength) <= 1)
      betweenSquares.push(1 - darkest / paper)
  }

  function joinRow(row: number, earlier: Int32Array): void {
    // A square is tall enough for every other row to find it.
    if (row <= THICKEST_RULING || row % 2 === 1) return
    const up = (THICKEST_RULING + 1) * width
    const last = firstOfRow[row + 1]
    const lastAbove = firstOfRow[row - THICKEST_RULING]
    let above = firstOfRow[row - THICKEST_RULING - 1]
    let left = 0
    let leftEnd = -Infinity
    for (let run = firstOfRow[row]; run < last; run++) {
      const start = starts[run]
      const end = ends[run]
      if (end - start < SHORTEST_RUN) continue
      if (start - leftEnd <= THICKEST_RULING && earlier[left] !== earlier[run])
        cross(earlier, left, run, leftEnd - 1, start, 1)
      left = run
      leftEnd = end

      const over = ((start + end) >> 1) - up
      while (above < lastAbove && ends[above] <= over) above++
      if (starts[above] <= over && earlier[above] !== earlier[run])
        cross(earlier, above, run, over, over + up, width)
    }
  }

  function strokeDarkness(groundOfRun: Uint16Array): number {
    const strokesByPercent = new Int32Array(101)
    for (let row = 0; row + 1 < firstOfRow.length; row += 2) {
      const last = firstOfRow[row + 1]
      for (let run = firstOfRow[row] + 1; run < last; run++) {
        const ground = groundOfRun[run]
        if (ground === 0 || ground !== groundOfRun[run - 1]) continue
        const middle = levels[(ends[run - 1] + starts[run] - 2) >> 1]
        const paper = levels[starts[run]]
        if (middle < paper)
          strokesByPercent[(100 - (100 * middle) / paper) | 0]++
      }
    }
    let percent = 100
    for (let count = 0; percent > 0; percent--)
      if ((count += strokesByPercent[percent]) >= FEWEST_STROKES) break
    return percent / 100
  }

  function darkness(groundOfRun: Uint16Array): number {
    const isSquared = betweenSquares.length >= FEWEST_SQUARES
    if (!isSquared && betweenStrips.length < FEWEST_STRIPS) return 0
    const lines = Float32Array.from(isSquared ? betweenSquares : betweenStrips)
    const usual = lines.sort()[lines.length >> 1]
    const atDarkest = usual * (isSquared ? CROSSED : UNEVEN)
    // Pencil may be no darker than the lines, and must not go with them.
    return Math.min(atDarkest, strokeDarkness(groundOfRun) / 2)
  }

  return { joinRow, darkness }
}
