import type { YieldToScreen } from "@/lib/clock"
import type { Bitmap, Greys } from "@/lib/raster/bitmap"
import { DIMMEST_PAPER, type Grounds } from "@/lib/raster/document/grounds"
import {
  CELL_ROWS,
  erasePatch,
  findPatches,
  type Patch,
} from "@/lib/raster/document/patches"

/** Ink within this many cells of the picture's edge runs off it. */
const EDGE_CELLS = 2

/** For each row, how far in from one side the sheet starts, and its level there. */
type Side = { columns: Int16Array; paper: Uint8Array }

function sidesOf(
  { width, height, levels }: Greys,
  { runs, sheet }: Grounds,
): Side[] {
  const [left, right] = [0, 1].map(() => ({
    columns: new Int16Array(height).fill(width),
    paper: new Uint8Array(height),
  }))
  const { starts, ends } = runs
  for (const area of sheet) {
    for (let index = 0, count = area.runs.length; index < count; index++) {
      const start = starts[area.runs[index]]
      const end = ends[area.runs[index]]
      const column = start % width
      const row = (start - column) / width
      const rest = width - column - (end - start)
      if (column < left.columns[row]) {
        left.columns[row] = column
        left.paper[row] = levels[start]
      }
      if (rest < right.columns[row]) {
        right.columns[row] = rest
        right.paper[row] = levels[end - 1]
      }
    }
  }
  return [left, right].map(closeNotches)
}

/** Writing that reaches a sheet's edge cuts into its ground, but not into the sheet. */
function closeNotches({ columns, paper }: Side): Side {
  const closed = columns.slice()
  for (let row = 1; row < columns.length; row++) {
    if (closed[row - 1] < closed[row]) closed[row] = closed[row - 1]
    paper[row] ||= paper[row - 1]
  }
  for (let row = columns.length - 1, least = Infinity; row >= 0; row--) {
    if (columns[row] < least) least = columns[row]
    if (least > closed[row]) closed[row] = least
    paper[row] ||= paper[row + 1]
  }
  return { columns: closed, paper }
}

function hasInkAtEdge({ bits, bytesPerRow, rows }: Bitmap): boolean {
  const edgeRows = EDGE_CELLS * CELL_ROWS
  for (let row = 0; row < rows; row++) {
    const reach =
      row < edgeRows || row >= rows - edgeRows ? bytesPerRow / 2 : EDGE_CELLS
    const first = row * bytesPerRow
    const last = first + bytesPerRow - 1
    for (let inset = 0; inset < reach; inset++)
      if (bits[first + inset] || bits[last - inset]) return true
  }
  return false
}

function inkOutside(ink: Bitmap, [left, right]: Side[]): Bitmap {
  const bits = ink.bits.slice()
  const width = 8 * ink.bytesPerRow
  for (let row = 0; row < ink.rows; row++) {
    const from = row * width + left.columns[row]
    const to = (row + 1) * width - right.columns[row]
    if (to - from < 8) continue
    bits[from >> 3] &= 0xff00 >> (from & 7)
    bits.fill(0, (from >> 3) + 1, to >> 3)
    if (to & 7) bits[to >> 3] &= 0xff >> (to & 7)
  }
  return { ...ink, bits }
}

function isTable(
  patch: Patch,
  { width, height, levels }: Greys,
  [left, right]: Side[],
): boolean {
  let runsOff = false
  let onPaper = 0
  for (const cell of patch) {
    const x = (8 * cell) % width
    const y = (8 * cell - x) / width
    runsOff ||=
      Math.min(x, width - 8 - x) < 8 * EDGE_CELLS ||
      Math.min(y, height - CELL_ROWS - y) < CELL_ROWS * EDGE_CELLS
    const paper = (x < width / 2 ? left : right).paper[y]
    if (levels[8 * cell] >= DIMMEST_PAPER * paper) onPaper++
  }
  return runsOff && onPaper < 0.4 * patch.length
}

/**
 * Clears the pattern of the table or cloth that a photographed sheet lies on: ink
 * that is outside the sheet, on something darker, and runs off the picture.
 */
export async function clearSurroundings(
  ink: Bitmap,
  greys: Greys,
  grounds: Grounds,
  yieldToScreen?: YieldToScreen,
): Promise<void> {
  if (grounds.sheet.length === 0 || !hasInkAtEdge(ink)) return
  const sides = sidesOf(greys, grounds)
  const outside = inkOutside(ink, sides)
  for (const patch of await findPatches(outside, yieldToScreen))
    if (isTable(patch, greys, sides)) erasePatch(ink, outside, patch)
}
