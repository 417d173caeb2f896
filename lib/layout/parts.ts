import type { Alignment, FontSize } from "@/lib/geometry"

export type TextStyle = { size: FontSize; align: Alignment; bold: boolean }

export const PLAIN: TextStyle = { size: "S", align: "left", bold: false }

/** The parts of a document that are set in characters. */
export type TextualPart =
  /** Clean lines, not yet wrapped. */
  | { kind: "text"; lines: string[]; style: TextStyle }
  /** One line of `character` across the paper. */
  | { kind: "rule"; character: string }

/** Whether the part has a character that `pattern` finds. */
export function contains(part: TextualPart, pattern: RegExp): boolean {
  return pattern.test(
    part.kind === "text" ? part.lines.join("") : part.character,
  )
}
