import { allCells, gridWidth, widthOf } from "@/lib/layout/cells"
import { type Line, styled } from "@/lib/markup/line"
import { placeHuge } from "@/lib/layout/lines/place-huge"
import { placeText } from "@/lib/layout/lines/place-text"
import { createSetter, type Placed } from "@/lib/layout/lines/setter"
import { columnsOf, type Page } from "@/lib/layout/page"
import {
  PLAIN,
  type RulePart,
  textPart,
  type TextPart,
  type TextualPart,
} from "@/lib/layout/parts"
import { placeTable } from "@/lib/layout/tables/place-table"

export type { Placed }

function between(before: string, line: Line, after: string): Line {
  if (typeof line === "string") return before + line + after
  const [left, right] = [styled(before), styled(after)]
  return {
    text: before + line.text + after,
    emphasis: [...left.emphasis, ...line.emphasis, ...right.emphasis],
    hidden: [...left.hidden.slice(1), ...line.hidden, ...right.hidden.slice(1)],
  }
}

function ruleText(rule: RulePart, page: Page): TextPart {
  const { character, label, style = PLAIN } = rule
  const { columns, cellsOf } = createSetter(style, page)
  const unitWidth = (gridWidth(character) || 1) / character.length
  const across = (width: number): string =>
    "".padEnd(Math.max(1, Math.floor(width / unitWidth)), character)
  const text = (line: Line, align = style.align): TextPart =>
    textPart([line], { ...style, align })
  if (!label) return text(across(columns), "left")

  const room = columns - widthOf(allCells(cellsOf(label.line, columns)))
  if (!label.isCentred) return text(between("", label.line, across(room)))
  const side = across(room / 2)
  return text(between(side, label.line, side), "center")
}

function* placeEach(parts: TextualPart[], page: Page): Generator<Placed> {
  for (const part of parts) yield* placePart(part, page)
}

/** Lines that must be measured are placed only as they are asked for. */
export function placePart(part: TextualPart, page: Page): Iterable<Placed> {
  switch (part.kind) {
    case "text":
      return placeText(part, page)
    case "huge":
      return placeHuge(part, page)
    case "rule":
      return placeText(ruleText(part, page), page)
    case "table":
      return placeTable(part, page, placePart)
    case "spaced": {
      const fits = part.width <= columnsOf(page.widthDots, "S", page.cell.width)
      return placeEach(fits ? part.typed : part.forNarrowerPaper(), page)
    }
  }
}
