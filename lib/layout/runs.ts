import { type Cell, gridCells, isGap } from "@/lib/layout/cells"
import { BOLD, STRUCK, UNDERLINED } from "@/lib/markup/line"
import type { Run, Stroke } from "@/lib/raster/text-rasterizer"

// Latin, Greek and Cyrillic, which a monospace font has at one width.
const LAST_MONO_LETTER = "\u052f"

function mayShareRun({ face, text }: Cell): boolean {
  return face === "wide" || (text.length === 1 && text <= LAST_MONO_LETTER)
}

/**
 * Groups cells, given in visual order, into what one call can draw. Letters
 * that are spaced apart get a run each.
 */
export function toRuns(
  cells: Cell[],
  left: number,
  columnDots: number,
  isSpacedApart = false,
): Run[] {
  const runs: Run[] = []
  let x = left
  let open: Cell | null = null
  for (const cell of cells) {
    const { text, face, emphasis } = cell
    const width = cell.width * columnDots
    if (isGap(cell) || text === "\u00a0") {
      open = null
    } else if (
      open?.face === face &&
      open.emphasis === emphasis &&
      mayShareRun(cell)
    ) {
      runs[runs.length - 1].text += text
      runs[runs.length - 1].width += width
    } else {
      const run: Run = { text, x, width, mono: face === "mono" }
      if (emphasis & BOLD) run.bold = true
      if (face === "emoji") run.shaded = true
      runs.push(run)
      open = mayShareRun(cell) && !isSpacedApart ? cell : null
    }
    x += width
  }
  return runs
}

/** The lines under and through the cells. `shared` is every cell's emphasis. */
export function toStrokes(
  cells: Cell[],
  left: number,
  columnDots: number,
  shared: number,
): Stroke[] {
  const strokes: Stroke[] = []
  for (const bit of [UNDERLINED, STRUCK]) {
    let x = left
    let open: Stroke | null = null
    for (const { width, emphasis } of cells) {
      if (!((emphasis | shared) & bit)) open = null
      else if (open) open.width += width * columnDots
      else {
        const kind = bit === STRUCK ? "through" : "under"
        strokes.push((open = { kind, x, width: width * columnDots }))
      }
      x += width * columnDots
    }
  }
  return strokes
}

/** The runs that imitate printer text, each character in its own column. */
export function gridRuns(
  text: string,
  left: number,
  columnDots: number,
): Run[] {
  return toRuns(gridCells(text), left, columnDots)
}
