import { cleanForLayout, isSimple } from "@/lib/layout/clean-text"
import { type Line, textOf, toLine } from "@/lib/layout/line"
import type { TextStyle, TextualPart } from "@/lib/layout/parts"
import { spaced } from "@/lib/layout/reading/between-rows"
import { readFields, type TypedLine } from "@/lib/layout/reading/fields"
import { mayHaveMarks, readMarks } from "@/lib/layout/reading/marks"
import { splitPriceLists } from "@/lib/layout/reading/price-lists"
import { readBill } from "@/lib/layout/reading/read-bill"

export type Reading = {
  /** Off, the text stays as typed. */
  tidy: boolean
  /** Whether one space may part a name from its price. */
  findsPriceLists: boolean
}

export const AS_TYPED: Reading = { tidy: false, findsPriceLists: false }

/** Rows that were all padded to one length line up, whatever their fields are. */
function isOneBlock(text: string, lines: Line[]): boolean {
  const width = textOf(lines[0]).length
  return (
    lines.length > 1 &&
    text.includes("   ") &&
    !text.includes("\t") &&
    !text.includes(" \n") &&
    lines.every((line) => textOf(line).length === width)
  )
}

/** A last line feed ends a line and does not start one. */
export function readText(
  pasted: string,
  style: TextStyle,
  { tidy, findsPriceLists }: Reading,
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
    const typed = lines.map((one): TypedLine => {
      if (!hasMarks || !mayHaveMarks(textOf(one))) return readFields(one, false)
      const { line, isLarge } = readMarks(one)
      return readFields(line, isLarge && style.size !== "L")
    })
    if (findsPriceLists) splitPriceLists(typed)
    return readBill(typed, style)
  }
  return isClean && !hasMarks && isOneBlock(text, lines)
    ? spaced(split[0].length, style, asTyped, tidied)
    : tidied()
}
