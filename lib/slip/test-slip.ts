import { codeTableOf, sampleOf, tablesOf } from "@/lib/escpos/code-pages"
import type { Setup } from "@/lib/escpos/encoder"
import { FONT_SIZES, type FontSize, PAPER_WIDTHS } from "@/lib/geometry"
import { columnsOf } from "@/lib/layout/page"
import { AS_TYPED, readText } from "@/lib/layout/read-text"
import type { Language } from "@/lib/locales/languages"
import type { JobSource, Part } from "@/lib/slip/document"

export type TestSlipWords = Record<
  "ruler" | "widths" | "sizes" | "tables",
  string
>

/** Each paper's width ends where a printer of that width wraps the line. */
const WIDTHS_RULER = PAPER_WIDTHS.reduce(
  (line, dots) =>
    line + String(dots).padStart(columnsOf(dots, "S") - line.length, "-"),
  "",
)

/** Two rulers, the three sizes, and a sample under each likely `ESC t` number. */
export function testSlipSource(
  setup: Setup,
  words: TestSlipWords,
  language: Language,
): JobSource {
  const text = (content: string, size: FontSize = "S"): Part[] =>
    readText(content, { size, align: "left", bold: false }, AS_TYPED)
  const columns = columnsOf(setup.paperWidthDots, "S")
  const tables = new Set([...tablesOf(setup.codePage), codeTableOf(setup)])

  const parts: Part[] = [
    ...text(`${words.ruler}\n|${"-".repeat(columns - 2)}|\n${words.widths}`),
    { kind: "ruler", line: WIDTHS_RULER },
    ...text(`\n${words.sizes}`),
    ...FONT_SIZES.flatMap((size) => text(`${size} Abc 123`, size)),
    ...text(`\n${words.tables}`),
    ...[...tables].flatMap((table): Part[] => [
      { kind: "codeTable", table },
      ...text(`ESC t ${table}: ${sampleOf(setup.codePage)}`),
    ]),
  ]
  return { copies: 1, document: () => [parts], strict: null, language }
}
