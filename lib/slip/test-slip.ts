import { codeTableOf, sampleOf, tablesOf } from "@/lib/escpos/code-pages"
import type { Setup } from "@/lib/escpos/encoder"
import { FONT_SIZES, type FontSize } from "@/lib/geometry"
import { columnsOf } from "@/lib/layout/page"
import { AS_TYPED, readText } from "@/lib/layout/read-text"
import type { Language } from "@/lib/locales/languages"
import type { JobSource, Part } from "@/lib/slip/document"

export type TestSlipWords = { ruler: string; sizes: string; tables: string }

/** A ruler, the three sizes, and a sample under each likely `ESC t` number. */
export function testSlipSource(
  setup: Setup,
  words: TestSlipWords,
  language: Language,
): JobSource {
  const text = (content: string, size: FontSize = "S"): Part[] =>
    readText(content, { size, align: "left", bold: false }, AS_TYPED)
  const columns = columnsOf(setup.paperWidthDots, "S")
  const digits = "1234567890".repeat(5).slice(0, columns)
  const tables = new Set([...tablesOf(setup.codePage), codeTableOf(setup)])

  const parts: Part[] = [
    ...text(
      `${words.ruler}\n|${"-".repeat(columns - 2)}|\n${digits}\n\n${words.sizes}`,
    ),
    ...FONT_SIZES.flatMap((size) => text(`${size} Abc 123`, size)),
    ...text(`\n${words.tables}`),
    ...[...tables].flatMap((table): Part[] => [
      { kind: "codeTable", table },
      ...text(`ESC t ${table}: ${sampleOf(setup.codePage)}`),
    ]),
  ]
  return { copies: 1, document: () => [parts], strict: null, language }
}
