import type { Backgrounds } from "@/lib/raster/document/backgrounds"
import { type Cells, COLUMNS, NONE } from "@/lib/raster/document/cells"
import { type Contrast, FAINTEST } from "@/lib/raster/document/contrast"

/** Within this share of a cell's contrast, a pixel shows the background. */
const BARE = 0.15

type Counts = {
  /** Flat cells, and those of exactly their neighbour's colour. */
  flat: number
  even: number
  /** Cells with detail, and the rows that have any. */
  edges: number
  rows: number
  /** Those in which no background shows, and those with none beside them either. */
  filled: number
  inner: number
  /** Those at which an outline steps sideways. */
  bends: number
}

function countCells(
  { isFlat, colours }: Cells,
  { isContent, borderColours }: Backgrounds,
  { least, most }: Contrast,
): Counts {
  const count = { flat: 0, even: 0, edges: 0, filled: 0, inner: 0, bends: 0 }
  const rows = new Set<number>()
  for (let at = 0; at < isFlat.length; at++) {
    if (isFlat[at]) {
      count.flat++
      if (colours[at] === colours[at + 1]) count.even++
    } else if (
      isContent[at] &&
      borderColours[at] === NONE &&
      most[at] >= FAINTEST
    ) {
      const above = at - COLUMNS
      const bare = BARE * most[at]
      const around = Math.min(
        least[at - 1],
        least[at + 1],
        least[above],
        least[at + COLUMNS],
      )
      count.edges++
      if (least[at] > bare) count.filled++
      if (least[at] > bare && around > bare) count.inner++
      if (isFlat[at - 1] && (isFlat[above] || !isFlat[above - 1])) count.bends++
      rows.add(Math.floor(at / COLUMNS))
    }
  }
  return { ...count, rows: rows.size }
}

/** Whether a picture is writing or a logo with letters, and not a scene or a plain shape. */
export function isDocument(
  cells: Cells,
  backgrounds: Backgrounds,
  contrast: Contrast,
): boolean {
  const { flat, even, edges, filled, inner, bends, rows } = countCells(
    cells,
    backgrounds,
    contrast,
  )
  const flatShare = flat / cells.isFlat.length
  // The background shows between the strokes of writing, and not within a scene.
  const isThinStrokes = flatShare > 0.4 && filled < 0.09 * edges
  // Bold letters fill cells too, but a drawing has no grain and no detail inside its shapes.
  const isDrawing = flatShare > 0.7 && even > 0.6 * flat && inner < 0.04 * edges
  // Letters too large to count as writing have several bends in every row.
  const hasLetters = backgrounds.writing > 0.15 * edges || bends > 2.5 * rows
  return (isThinStrokes || isDrawing) && hasLetters
}
