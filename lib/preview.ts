import { bitmapUri } from "@/lib/bmp"
import { joinBytes } from "@/lib/print/bytes"
import { codeTableOf } from "@/lib/print/encoder"
import { paintPaper } from "@/lib/print/paint-paper"
import { layPaper, type Paper } from "@/lib/print/paper"
import type { Breathe, Press } from "@/lib/print/press"
import type { Setup, Slip } from "@/lib/print/slip"
import type { Typesetter } from "@/lib/print/typesetter"

export const STRIP_ROWS = 240

/** How many strips a preview shows before it is opened in full. */
export const GLANCE_STRIPS = 3

/** Paper as a column of pictures, each painted when it is first asked for. */
export type Roll = {
  paper: Paper
  strips: number
  uriOf(strip: number): string
}

export type Preview = Roll & { mayNotScan: boolean }

export function stripRows(paper: Paper, strip: number): number {
  return Math.min(STRIP_ROWS, paper.rows - strip * STRIP_ROWS)
}

export function rollOf(paper: Paper, typesetter: Typesetter): Roll {
  const uris: string[] = []
  const paint = (strip: number): string =>
    bitmapUri(
      paintPaper(
        paper,
        strip * STRIP_ROWS,
        stripRows(paper, strip),
        typesetter,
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

/** The first copy and the after-job commands, decoded from their bytes. */
export async function previewOf(
  slip: Slip,
  setup: Setup,
  press: Press,
  breathe: Breathe,
): Promise<Preview> {
  const { print, mayNotScan } = await press.prepare(slip, setup, breathe)
  const job = print(slip)
  await breathe()
  const roll = rollOf(
    layJob(joinBytes([job.copy(0), job.afterJob]), setup),
    press.typesetter,
  )
  for (let strip = 0; strip < Math.min(GLANCE_STRIPS, roll.strips); strip++) {
    await breathe()
    roll.uriOf(strip)
  }
  return { ...roll, mayNotScan }
}
