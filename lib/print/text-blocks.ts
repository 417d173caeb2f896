import type { Block, DrawnLine, Finish, TextStyle } from "@/lib/print/blocks"
import {
  type Cell,
  isOnGrid,
  type Measure,
  RIGHT_TO_LEFT,
  textOf,
  toCells,
  widthOf,
} from "@/lib/print/cells"
import { cleanText } from "@/lib/print/clean-text"
import type { Charset } from "@/lib/print/code-pages"
import {
  alignedLeft,
  CELL_WIDTH,
  type FontSize,
  SCALES,
} from "@/lib/print/geometry"
import { alignPriceColumns } from "@/lib/print/price-columns"
import { toRuns } from "@/lib/print/runs"
import { directionOf, inVisualOrder } from "@/lib/print/visual-order"
import { TOLERANCE, wrapCells, wrapText } from "@/lib/print/wrap"

/** What text is set on. */
export type Page = {
  widthDots: number
  charset: Charset
  /** Strict mode: every line is drawn, with this finish. */
  strict: Finish | null
  measure: Measure
}

export function columnsOf(widthDots: number, size: FontSize): number {
  return widthDots / (CELL_WIDTH * SCALES[size].x)
}

/** The lines as typed. A last line feed ends a line and does not start one. */
export function toLines(text: string): string[] {
  const clean = cleanText(text)
  return (clean.endsWith("\n") ? clean.slice(0, -1) : clean).split("\n")
}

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
export function textBlocks(
  lines: string[],
  style: TextStyle,
  page: Page,
): Block[] {
  const { charset, strict, measure } = page
  const columns = columnsOf(page.widthDots, style.size)
  const fitsPage = (text: string): boolean =>
    !strict && !charset.lacks.test(text)
  const isSimple = (text: string): boolean =>
    fitsPage(text) && !text.includes("\t") && !RIGHT_TO_LEFT.test(text)

  const blocks: Block[] = []
  let pending: string[] = []
  const endText = (): void => {
    if (pending.length > 0) blocks.push({ kind: "text", lines: pending, style })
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
        blocks.push({ kind: "drawn", line: drawn(row, style, page) })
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
  return blocks
}
