// With tidying off, a drawn row keeps the columns that it was padded to, though
// its letters are not one column wide.

import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme"

import { readFields, type TypedLine } from "@/lib/bill/fields"
import { faceOf, gridWidth, isDouble } from "@/lib/layout/cells"
import {
  spaced,
  textPart,
  type TextStyle,
  type TextualPart,
} from "@/lib/layout/parts"
import { directionOfRows, tablePart } from "@/lib/layout/reading/table-part"
import { countCodePoints } from "@/lib/limits"
import type { Line } from "@/lib/markup/line"

type Count = (text: string) => number
type Span = { start: number; end: number }

function countAsTerminal(text: string): number {
  return [...splitGraphemes(text)].reduce(
    (count, one) =>
      count +
      (isDouble(one, faceOf(one))
        ? 2
        : countCodePoints(one.replace(/[\p{Mn}\p{Me}\u200c\u200d]/gu, ""))),
    0,
  )
}

/** Each row's fields in columns, by the way of counting that lines up most ends. */
function typedSpans(rows: TypedLine[]): Span[][] {
  const endsBy = (count: Count): number =>
    new Set(rows.map(({ text }) => count(text))).size
  const [count] = [countCodePoints, countAsTerminal, countGraphemes].sort(
    (one, other) => endsBy(one) - endsBy(other),
  )
  return rows.map(({ text, fields }) =>
    fields.map(({ start, end }) => ({
      start: count(text.slice(0, start)),
      end: count(text.slice(0, end)),
    })),
  )
}

export function readAsTyped(lines: Line[], style: TextStyle): TextualPart[] {
  const typed = lines.map((line) => readFields(line))
  const rows = typed.filter(
    ({ fields, tabs, leader }) => fields.length > 1 && !tabs && !leader,
  )
  const spans = typedSpans(rows)
  const direction = directionOfRows(rows)

  // Where the widest figure that ends on each edge starts, and how many rows
  // have each edge for their last field.
  const figureStarts = new Map<number, number>()
  const shared = new Map<string, number>()
  const edgesOf = (row: Span[]): string[] =>
    row.slice(-1).flatMap(({ start, end }) => [`start ${start}`, `end ${end}`])
  spans.forEach((row, index) => {
    for (const edge of edgesOf(row))
      shared.set(edge, (shared.get(edge) ?? 0) + 1)
    row.forEach(({ start, end }, at) => {
      if (at > 0 && rows[index].fields[at].isFigure)
        figureStarts.set(end, Math.min(start, figureStarts.get(end) ?? start))
    })
  })

  function placed(row: TypedLine, own: Span[]): TextualPart[] | null {
    const isOnGrid =
      direction === "ltr" &&
      [gridWidth, countGraphemes].every(
        (count) => count(row.text) === row.text.length,
      )
    if (isOnGrid || edgesOf(own).every((edge) => shared.get(edge) === 1))
      return null
    const table = {
      ...tablePart([row], [row.fields], style),
      direction,
      nameColumn: 0,
    }
    const endsOnEdge = own.map(({ end }, at) => at > 0 && figureStarts.has(end))
    const boxes = own.map(({ start, end }, at) => {
      const widest = endsOnEdge[at] ? figureStarts.get(end)! : start
      const x = Math.min(start, Math.max(widest, (own[at - 1]?.end ?? 0) + 1))
      return { x, width: end - x, tier: 0 }
    })
    return spaced(
      own[own.length - 1].end,
      style,
      () => [{ ...table, endsOnEdge, boxes }],
      () => [{ ...table, endsOnEdge }],
    )
  }

  const spansOf = new Map(rows.map((row, index) => [row, spans[index]]))
  return typed.flatMap(
    (row, at) =>
      (spansOf.has(row) && placed(row, spansOf.get(row)!)) ||
      textPart([lines[at]], style, false),
  )
}
