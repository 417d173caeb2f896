import { cleanForLayout, HIDDEN, isSimple } from "@/lib/layout/clean-text"
import { toLine } from "@/lib/layout/line"
import type { TextStyle, TextualPart } from "@/lib/layout/parts"
import { spaced } from "@/lib/layout/reading/between-rows"
import { readFields } from "@/lib/layout/reading/fields"
import { readMarkers } from "@/lib/layout/reading/markers"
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
 * The width that another program padded every row to, or 0. Such rows line up,
 * so they are read only if the paper is narrower.
 */
function paddedWidth(text: string, lines: string[]): number {
  if (!isSimple(text) || /[\t*_~^]| \n/.test(text)) return 0
  const width = lines.find((line) => line.trim().includes("   "))?.length ?? 0
  const isSettled = (line: string): boolean => {
    if (line.length >= width) return line.length === width
    const typed = readFields(line, false)
    return !typed.isRule && typed.fields.length < 2 && !endsInPrice(typed)
  }
  return lines.every(isSettled) ? width : 0
}

/** A last line feed ends a line and does not start one. */
export function readText(
  pasted: string,
  style: TextStyle,
  { tidy, findsPriceLists }: ReadingOptions,
): TextualPart[] {
  const text = cleanForLayout(pasted)
  const split = text.replace(/\n$/, "").split("\n")
  const lines = HIDDEN.test(text) ? split.map(toLine) : split
  const asTyped = (): TextualPart[] => [{ kind: "text", lines, style, tidy }]
  if (!tidy) return asTyped()

  function tidied(): TextualPart[] {
    const typed = lines.map((one) => {
      const { line, isLarge } = readMarkers(one)
      return readFields(line, isLarge && style.size !== "L")
    })
    if (findsPriceLists) splitPriceLists(typed)
    return readBill(typed, style)
  }
  const width = paddedWidth(text, split)
  return width > 0 ? spaced(width, style, asTyped, tidied) : tidied()
}
