import { readFields, readLines } from "@/lib/bill/fields"
import {
  joinText,
  spaced,
  textPart,
  type TextStyle,
  type TextualPart,
} from "@/lib/layout/parts"
import { arrange } from "@/lib/layout/reading/arrange"
import { readAsTyped } from "@/lib/layout/reading/as-typed"
import {
  endsInLooseNumber,
  splitPriceLists,
} from "@/lib/layout/reading/price-lists"
import { cleanForLayout, isSimple } from "@/lib/markup/clean-text"
import { toLine } from "@/lib/markup/line"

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
  const width = lines.find((line) => line.trim().includes("   "))?.length ?? 0
  if (width === 0 || /[\t*_~^|]/.test(text) || !isSimple(text)) return 0
  const isSettled = (line: string): boolean => {
    if (line.endsWith(" ")) return false
    if (line.length >= width) return line.length === width
    const typed = readFields(line)
    return !typed.isRule && typed.fields.length < 2 && !endsInLooseNumber(typed)
  }
  return lines.every(isSettled) ? width : 0
}

function tidied(
  text: string,
  style: TextStyle,
  findsPriceLists: boolean,
): TextualPart[] {
  const lines = readLines(text, true)
  for (const line of lines) {
    if (line.size === "large" && style.size === "L") line.size = "normal"
  }
  if (findsPriceLists) splitPriceLists(lines)
  return arrange(lines, style)
}

/** A last line feed ends a line and does not start one. */
export function readText(
  pasted: string,
  style: TextStyle,
  { tidy, findsPriceLists }: ReadingOptions,
): TextualPart[] {
  const clean = cleanForLayout(pasted)
  const text = clean.endsWith("\n") ? clean.slice(0, -1) : clean
  const lines = text.split("\n")
  const asTyped = (): TextualPart[] => [textPart(lines, style, tidy)]
  if (!tidy)
    return isSimple(text)
      ? asTyped()
      : joinText(readAsTyped(lines.map(toLine), style))

  const width = paddedWidth(text, lines) || Infinity
  return spaced(width, style, asTyped, () =>
    tidied(text, style, findsPriceLists),
  )
}
