import { alignedLeft, CELL_WIDTH, SCALES } from "@/lib/geometry"
import {
  type Cell,
  isOnGrid,
  RIGHT_TO_LEFT,
  textOf,
  toCells,
  widthOf,
} from "@/lib/layout/cells"
import { columnsOf, type Page } from "@/lib/layout/page"
import { PLAIN, type TextStyle, type TextualPart } from "@/lib/layout/parts"
import { alignPriceColumns } from "@/lib/layout/price-columns"
import { toRuns } from "@/lib/layout/runs"
import { directionOf, inVisualOrder } from "@/lib/layout/visual-order"
import { TOLERANCE, wrapCells, wrapText } from "@/lib/layout/wrap"
import type { DrawnLine } from "@/lib/raster/text-rasterizer"

export type Placed =
  /** Wrapped lines in visual order, all in the code page. */
  | { kind: "text"; lines: string[]; style: TextStyle }
  | { kind: "drawn"; line: DrawnLine }

function drawn(cells: Cell[], style: TextStyle, page: Page): DrawnLine {
  const scale = SCALES[style.size]
  const columnDots = CELL_WIDTH * scale.x
  const width = Math.ceil((widthOf(cells) - TOLERANCE) * columnDots)
  const left = alignedLeft(style.align, width, page.widthDots)
  // A phone's emoji are in colour, and the pale ones vanish under a threshold.
  const hasEmoji = cells.some((cell) => cell.face === "emoji")
  return {
    runs: toRuns(cells, left, columnDots),
    widthDots: page.widthDots,
    scale,
    bold: style.bold,
    finish: page.strict ?? (hasEmoji ? "smooth" : "sharp"),
  }
}

/** Sets lines as printer text where the code page allows, and draws the rest. */
function placeLines(lines: string[], style: TextStyle, page: Page): Placed[] {
  const { lacks, strict, measure } = page
  const columns = columnsOf(page.widthDots, style.size)
  const fitsPage = (text: string): boolean => !strict && !lacks.test(text)
  const isSimple = (text: string): boolean =>
    fitsPage(text) && !text.includes("\t") && !RIGHT_TO_LEFT.test(text)

  const placed: Placed[] = []
  let pending: string[] = []
  const endText = (): void => {
    if (pending.length > 0) placed.push({ kind: "text", lines: pending, style })
    pending = []
  }
  const addSimple = (line: string): void => {
    if (line.length <= columns) pending.push(line)
    else pending.push(...wrapText(line, columns))
  }
  const addCells = (cells: Cell[]): void => {
    const direction = directionOf(cells)
    for (const wrapped of wrapCells(cells, columns)) {
      const row = direction ? inVisualOrder(wrapped, direction) : wrapped
      const text = textOf(row)
      if (isOnGrid(row) && fitsPage(text)) {
        pending.push(text)
      } else {
        endText()
        placed.push({ kind: "drawn", line: drawn(row, style, page) })
      }
    }
  }

  if (isSimple(lines.join("\n"))) {
    lines.forEach(addSimple)
  } else {
    const all = lines.map((line) =>
      toCells(line, fitsPage(line), columns, measure),
    )
    alignPriceColumns(all, columns)
    all.forEach(addCells)
  }
  endText()
  return placed
}

export function placePart(part: TextualPart, page: Page): Iterable<Placed> {
  if (part.kind === "text") return placeLines(part.lines, part.style, page)
  const rule = part.character.repeat(columnsOf(page.widthDots, "S"))
  return placeLines([rule], PLAIN, page)
}
