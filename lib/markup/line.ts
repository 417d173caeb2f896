import { HIDDEN } from "@/lib/markup/clean-text"

/** The bits of an emphasis. */
export const BOLD = 1
export const UNDERLINED = 2
export const STRUCK = 4

/** Visible text, and what goes with each of its UTF-16 units. */
export type StyledLine = {
  text: string
  emphasis: number[]
  /** What stands unseen before each unit, and after the last. */
  hidden: string[]
}

/** Clean text with no line feed. Most has no emphasis and nothing hidden. */
export type Line = string | StyledLine

export function textOf(line: Line): string {
  return typeof line === "string" ? line : line.text
}

/** All their visible text, with nothing between. */
export function joinLines(lines: Line[]): string {
  return lines.map(textOf).join("")
}

export function styled(line: Line): StyledLine {
  if (typeof line !== "string") return line
  return {
    text: line,
    emphasis: new Array<number>(line.length).fill(0),
    hidden: new Array<string>(line.length + 1).fill(""),
  }
}

export function sliceLine(line: Line, from: number, to: number): Line {
  if (typeof line === "string") return line.slice(from, to)
  const text = line.text.slice(from, to)
  const emphasis = line.emphasis.slice(from, to)
  const hidden = line.hidden.slice(from, to + 1)
  return emphasis.some(Boolean) || hidden.some(Boolean)
    ? { text, emphasis, hidden }
    : text
}

/** Takes the units that `isDropped` picks out of the text. */
export function withoutUnits(
  line: StyledLine,
  isDropped: (at: number) => boolean,
): StyledLine {
  const kept: StyledLine = { text: "", emphasis: [], hidden: [line.hidden[0]] }
  for (let at = 0; at < line.text.length; at++) {
    const unit = line.text[at]
    if (!isDropped(at)) {
      kept.text += unit
      kept.emphasis.push(line.emphasis[at])
      kept.hidden.push("")
    } else if (HIDDEN.test(unit)) {
      kept.hidden[kept.text.length] += unit
    }
    kept.hidden[kept.text.length] += line.hidden[at + 1]
  }
  return kept
}

export function toLine(clean: string): Line {
  if (!HIDDEN.test(clean)) return clean
  return withoutUnits(styled(clean), (at) => HIDDEN.test(clean[at]))
}
