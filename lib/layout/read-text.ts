import { cleanText } from "@/lib/layout/clean-text"
import type { TextStyle, TextualPart } from "@/lib/layout/parts"

export type Reading = {
  /** Off, the text stays as typed. */
  tidy: boolean
  /** Whether one space may part a name from its price. */
  findsPriceLists: boolean
}

export const AS_TYPED: Reading = { tidy: false, findsPriceLists: false }

/** A last line feed ends a line and does not start one. */
export function readText(
  text: string,
  style: TextStyle,
  _reading: Reading,
): TextualPart[] {
  const clean = cleanText(text)
  const lines = (clean.endsWith("\n") ? clean.slice(0, -1) : clean).split("\n")
  return [{ kind: "text", lines, style }]
}
