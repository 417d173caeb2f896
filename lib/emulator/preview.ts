import type { YieldToScreen } from "@/lib/clock"
import { paintPaper } from "@/lib/emulator/paint-paper"
import { layPaper, type Paper } from "@/lib/emulator/paper"
import { codeTableOf } from "@/lib/escpos/code-pages"
import type { Setup } from "@/lib/escpos/encoder"
import { bytesOf, type Segment } from "@/lib/escpos/segment"
import { LINE_ROWS } from "@/lib/geometry"
import { bitmapUri } from "@/lib/raster/bmp"
import type { LineDrawer } from "@/lib/raster/line-drawer"
import type { BuiltJob } from "@/lib/slip/job-builder"

export const STRIP_ROWS = 240

/** The most paper that a preview shows before it is opened in full. */
const GLANCE_ROWS = 3 * STRIP_ROWS

/** More of a logo and heading would leave the body out of sight. */
const GLANCE_ROWS_ABOVE_BODY = 4 * LINE_ROWS

/** Paper as a column of pictures, each painted when it is first asked for. */
export type Roll = {
  paper: Paper
  strips: number
  uriOf(strip: number): string
}

export type Preview = Roll & {
  /** False while the paper below the glance is still being drawn. */
  isWhole: boolean
  /** The row where the body starts. */
  bodyTop: number
  /** The row to show from, where there is no room for the whole slip. */
  glanceTop: number
  mayNotScan: boolean
}

export function stripRows(paper: Paper, strip: number): number {
  return Math.min(STRIP_ROWS, paper.rows - strip * STRIP_ROWS)
}

/** The strips that a glance from the row `top` needs. */
export function glanceStrips({ strips }: Roll, top: number): number[] {
  const first = Math.floor(top / STRIP_ROWS)
  const end = Math.min(strips, Math.ceil((top + GLANCE_ROWS) / STRIP_ROWS))
  return Array.from({ length: end - first }, (_, index) => first + index)
}

export function rollOf(paper: Paper, lineDrawer: LineDrawer): Roll {
  const uris: string[] = []
  const paint = (strip: number): string =>
    bitmapUri(
      paintPaper(
        paper,
        strip * STRIP_ROWS,
        stripRows(paper, strip),
        lineDrawer,
      ),
    )
  return {
    paper,
    strips: Math.ceil(paper.rows / STRIP_ROWS),
    uriOf: (strip) => (uris[strip] ??= paint(strip)),
  }
}

/** The paper that a printer set up like this would make of the bytes. */
export function layJob(bytes: Uint8Array, setup: Setup): Paper {
  const codeTables = { [codeTableOf(setup)]: setup.codePage }
  return layPaper(bytes, { widthDots: setup.paperWidthDots, codeTables })
}

/**
 * The first slip and the after-job commands, decoded from their bytes. `show`
 * gets the strips in view as soon as they are drawn, and then the whole.
 */
export async function makePreview(
  job: BuiltJob,
  setup: Setup,
  lineDrawer: LineDrawer,
  yieldToScreen: YieldToScreen,
  show: (preview: Preview) => void,
): Promise<void> {
  let bodyTop = 0
  for (const { rows } of job.aboveBody()) {
    bodyTop += rows
    await yieldToScreen()
  }
  const glanceTop = Math.max(0, bodyTop - GLANCE_ROWS_ABOVE_BODY)

  const segments: Segment[] = []
  const showSoFar = async (isWhole: boolean): Promise<void> => {
    const roll = rollOf(layJob(bytesOf(segments), setup), lineDrawer)
    for (const strip of glanceStrips(roll, glanceTop)) {
      await yieldToScreen()
      roll.uriOf(strip)
    }
    show({ ...roll, isWhole, bodyTop, glanceTop, mayNotScan: job.mayNotScan() })
  }

  let rowsToGlance = glanceTop + GLANCE_ROWS
  for (const segment of job.slip(0)) {
    segments.push(segment)
    rowsToGlance -= segment.rows
    // Printer text is no work, so only a drawn line is worth not waiting for.
    if (rowsToGlance < 0 && segment.kind === "band") {
      rowsToGlance = Infinity
      await showSoFar(false)
    }
    await yieldToScreen()
  }
  segments.push(...job.afterJob)
  await showSoFar(true)
}
