import { alignedLeft, CELL_HEIGHT, CELL_WIDTH, SCALES } from "@/lib/geometry"
import {
  type Cell,
  type CellAt,
  isOnGrid,
  joinCells,
  readCells,
  RIGHT_TO_LEFT,
  widthOf,
} from "@/lib/layout/cells"
import { type Line, STRUCK, textOf, UNDERLINED } from "@/lib/markup/line"
import { inVisualOrder, openControls } from "@/lib/layout/lines/visual-order"
import {
  TOLERANCE,
  wrapCells,
  type WrappedCells,
} from "@/lib/layout/lines/wrap"
import { columnsOf, type Page } from "@/lib/layout/page"
import type { Direction, TextStyle } from "@/lib/layout/parts"
import { toRuns, toStrokes } from "@/lib/layout/runs"
import type { DrawnLine } from "@/lib/raster/text-rasterizer"

export type Placed =
  /** Wrapped lines in visual order, all in the code page. */
  | {
      kind: "text"
      lines: string[]
      style: TextStyle
      /** For each character, where there is one line and it has any. */
      emphasis?: number[]
    }
  | { kind: "drawn"; line: DrawnLine }

/** Sets lines of one style on a page. */
export type Setter = {
  columns: number
  /** Whether the printer can take it as it is, one character to a column. */
  isPlain(line: Line): line is string
  /** Whether the printer has all of its characters. */
  isPrinterText(text: string): boolean
  /** A word is cut to fit `width` columns. */
  cellsOf(line: Line, width: number): CellAt
  /** Printer text where the code page allows, and otherwise a drawn line. */
  place(visual: Cell[]): Placed
}

export function drawn(
  cells: Cell[],
  style: TextStyle,
  page: Page,
  size = SCALES[style.size],
): DrawnLine {
  const { cell, widthDots, strict } = page
  const columnDots = cell.width * size.x
  const width = Math.ceil((widthOf(cells) - TOLERANCE) * columnDots)
  const left = alignedLeft(style.align, width, widthDots)
  const runs = toRuns(cells, left, columnDots, cell.width > CELL_WIDTH)
  const shared = page.underline ? UNDERLINED : 0
  return {
    runs,
    strokes: toStrokes(cells, left, columnDots, shared),
    widthDots: Math.ceil(widthDots / 8) * 8,
    lineRows: page.lineRows,
    scale: {
      x: size.x * Math.min(1, cell.width / CELL_WIDTH),
      y: (size.y * cell.height) / CELL_HEIGHT,
    },
    bold: style.bold || page.bold,
    finish: strict ?? (runs.some((run) => run.shaded) ? "smooth" : "sharp"),
    isJapanese: cells.some(({ face }) => face === "wide") && page.isJapanese(),
  }
}

export function createSetter(style: TextStyle, page: Page): Setter {
  const { lacks, strict, measure } = page
  const hasHebrew = !lacks.test("א")
  const isPrinterText = (text: string): boolean => !strict && !lacks.test(text)
  return {
    columns: columnsOf(page.widthDots, style.size, page.cell.width),
    isPrinterText,
    isPlain: (line): line is string =>
      typeof line === "string" &&
      isPrinterText(line) &&
      !line.includes("\t") &&
      !(hasHebrew && RIGHT_TO_LEFT.test(line)),
    cellsOf(line, width) {
      const text = textOf(line).replace(/\u3000/g, " ")
      return readCells(line, isPrinterText(text), width, measure)
    },
    place(cells) {
      const text = joinCells(cells)
      const emphasis = cells.map((cell) => cell.emphasis)
      // No printer strikes text out.
      const isStruck = emphasis.some((bits) => bits & STRUCK)
      if (isStruck || !isOnGrid(cells) || !isPrinterText(text))
        return { kind: "drawn", line: drawn(cells, style, page) }
      return emphasis.some(Boolean)
        ? { kind: "text", lines: [text], style, emphasis }
        : { kind: "text", lines: [text], style }
    },
  }
}

/** Wraps first, and then turns each line's visible cells left to right. */
export function* visualLines(
  cellAt: CellAt,
  width: number,
  direction: Direction | null,
  keepsAmounts: boolean,
): Generator<WrappedCells> {
  let open: Cell[] = []
  for (const { cells, isCut } of wrapCells(cellAt, width, keepsAmounts)) {
    const all = [...open, ...cells]
    open = openControls(all)
    const visual = direction ? inVisualOrder(all, direction) : cells
    yield { cells: visual.filter(({ face }) => face !== "hidden"), isCut }
  }
}
