import { type Cell, isGap } from "@/lib/layout/cells"
import type { Run } from "@/lib/raster/text-rasterizer"

// Latin, Greek and Cyrillic, which a monospace font has at one width.
const LAST_MONO_LETTER = "\u052f"

function mayShareRun({ face, text }: Cell): boolean {
  return face === "wide" || (text.length === 1 && text <= LAST_MONO_LETTER)
}

/** Groups cells, given in visual order, into what one call can draw. */
export function toRuns(cells: Cell[], left: number, columnDots: number): Run[] {
  const runs: Run[] = []
  let x = left
  let open: Cell | null = null
  for (const cell of cells) {
    const width = cell.width * columnDots
    if (isGap(cell) || cell.text === "\u00a0") {
      open = null
    } else if (open?.face === cell.face && mayShareRun(cell)) {
      runs[runs.length - 1].text += cell.text
      runs[runs.length - 1].width += width
    } else {
      runs.push({ text: cell.text, x, width, mono: cell.face === "mono" })
      open = mayShareRun(cell) ? cell : null
    }
    x += width
  }
  return runs
}

/** The runs that imitate printer text, each character in its own column. */
export function gridRuns(
  text: string,
  left: number,
  columnDots: number,
): Run[] {
  const cells = text
    .split("")
    .map((one): Cell => ({
      text: one,
      width: 1,
      face: one === " " ? "space" : "mono",
    }))
  return toRuns(cells, left, columnDots)
}
