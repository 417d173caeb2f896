import type { Block, TextStyle } from "@/lib/print/blocks"
import { NO_BYTES } from "@/lib/print/bytes"
import { sampleOf, tablesOf } from "@/lib/print/code-pages"
import {
  codeTableOf,
  encodeCopy,
  encodeEnding,
  encodeSection,
} from "@/lib/print/encoder"
import { FONT_SIZES, type FontSize } from "@/lib/print/geometry"
import { type Job, pageOf } from "@/lib/print/job"
import type { Setup } from "@/lib/print/slip"
import { columnsOf, textBlocks, toLines } from "@/lib/print/text-blocks"
import type { Typesetter } from "@/lib/print/typesetter"

export type TestSlipWords = { ruler: string; sizes: string; tables: string }

/** A ruler, the three sizes, and a sample under each likely `ESC t` number. */
export function testSlipJob(
  setup: Setup,
  words: TestSlipWords,
  typesetter: Typesetter,
): Job {
  const page = pageOf(setup, typesetter)
  const text = (content: string, size: FontSize = "S"): Block[] => {
    const style: TextStyle = { size, align: "left", bold: false }
    return textBlocks(toLines(content), style, page)
  }
  const columns = columnsOf(page.widthDots, "S")
  const digits = "1234567890".repeat(5).slice(0, columns)
  const tables = new Set([...tablesOf(setup.codePage), codeTableOf(setup)])

  const blocks: Block[] = [
    ...text(
      `${words.ruler}\n|${"-".repeat(columns - 2)}|\n${digits}\n\n${words.sizes}`,
    ),
    ...FONT_SIZES.flatMap((size) => text(`${size} Abc 123`, size)),
    ...text(`\n${words.tables}`),
    ...[...tables].flatMap((table): Block[] => [
      { kind: "codeTable", table },
      ...text(`ESC t ${table}: ${sampleOf(setup.codePage)}`),
    ]),
  ]
  const bytes = encodeCopy([encodeSection(blocks, setup, typesetter)], setup)
  return {
    copies: 1,
    copy: () => bytes,
    ending: encodeEnding(setup),
    afterJob: NO_BYTES,
  }
}
