import { cleanForLayout, isSimple } from "@/lib/layout/clean-text"
import { type Line, textOf, toLine } from "@/lib/layout/line"
import type { TextStyle, TextualPart } from "@/lib/layout/parts"
import { spaced } from "@/lib/layout/reading/between-rows"
import {
  readFields,
  type Signs,
  signsIn,
  type TypedLine,
} from "@/lib/layout/reading/fields"
import { mayHaveMarks, readMarks } from "@/lib/layout/reading/marks"
import { endsInPrice, splitPriceLists } from "@/lib/layout/reading/price-lists"
import { readBill } from "@/lib/layout/reading/read-bill"

export type ReadingOptions = {
  /** Off, the text stays as typed. */
  tidy: boolean
  /** Whether one space may part a name from its price. */
  findsPriceLists: boolean
}

export const AS_TYPED: ReadingOptions = { tidy: false, findsPriceLists: false }

/**
 * The length that every row was padded to, if no other line needs tidying, and
 * otherwise 0. Such rows line up, so they need not be read unless too wide.
 */
function paddedLength(text: string, lines: string[]): number {
  if (text.includes("\t") || text.includes(" \n")) return 0
  const width = lines.find((line) => line.trim().includes("   "))?.length ?? 0
  let signs: Signs | undefined
  for (let at = 0; width > 0 && at < lines.length; at++) {
    const { length } = lines[at]
    if (length === width || length === 0) continue
    if (length > width) return 0
    const other = readFields(lines[at], false, (signs ??= signsIn(text)))
    if (other.isRule || other.fields.length > 1 || endsInPrice(other)) return 0
  }
  return width
}

/** A last line feed ends a line and does not start one. */
export function readText(
  pasted: string,
  style: TextStyle,
  { tidy, findsPriceLists }: ReadingOptions,
): TextualPart[] {
  const unix = pasted.split("\r\n").join("\n")
  const isClean = isSimple(unix)
  const text = isClean ? unix : cleanForLayout(pasted)
  const split = (text.endsWith("\n") ? text.slice(0, -1) : text).split("\n")
  const lines: Line[] = isClean ? split : split.map(toLine)
  const asTyped = (): TextualPart[] => [{ kind: "text", lines, style, tidy }]
  if (!tidy) return asTyped()

  const hasMarks = mayHaveMarks(text)
  function tidied(): TextualPart[] {
    const signs = signsIn(text)
    const typed = lines.map((one): TypedLine => {
      if (!hasMarks || !mayHaveMarks(textOf(one)))
        return readFields(one, false, signs)
      const { line, isLarge } = readMarks(one)
      return readFields(line, isLarge && style.size !== "L", signs)
    })
    if (findsPriceLists) splitPriceLists(typed)
    return readBill(typed, style)
  }
  const width = isClean && !hasMarks ? paddedLength(text, split) : 0
  return width > 0 ? spaced(width, style, asTyped, tidied) : tidied()
}
