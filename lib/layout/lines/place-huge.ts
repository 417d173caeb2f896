import { CELL_HEIGHT, CELL_WIDTH } from "@/lib/geometry"
import { widthOf } from "@/lib/layout/cells"
import { placeText } from "@/lib/layout/lines/place-text"
import {
  createSetter,
  drawn,
  type Placed,
  visualLines,
} from "@/lib/layout/lines/setter"
import { directionOf } from "@/lib/layout/lines/visual-order"
import type { Page } from "@/lib/layout/page"
import { type HugePart, textPart } from "@/lib/layout/parts"

/** Two digits then fill 58 mm paper. The line drawer limits the height. */
const LARGEST_SCALE = 16

/** One line as large as fits. Words too many for one line wrap at size L. */
export function placeHuge(
  { line, style }: HugePart,
  page: Page,
): Iterable<Placed> {
  const usual = { ...page, cell: { width: CELL_WIDTH, height: CELL_HEIGHT } }
  const { columns, cellsOf } = createSetter(
    { ...style, size: "S" },
    { ...usual, strict: "sharp" },
  )
  const [first, second] = visualLines(
    cellsOf(line, columns),
    columns,
    directionOf(line),
    false,
  )
  if (second) return placeText(textPart([line], { ...style, size: "L" }), page)

  const { cells } = first
  const x = Math.min(
    LARGEST_SCALE,
    page.widthDots / (CELL_WIDTH * widthOf(cells)),
  )
  const huge = drawn(cells, style, usual, { x, y: Math.max(2, x) })
  return [{ kind: "drawn", line: { ...huge, isHuge: true } }]
}
