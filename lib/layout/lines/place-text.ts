import {
  createSetter,
  type Placed,
  visualLines,
} from "@/lib/layout/lines/setter"
import { directionOf } from "@/lib/layout/lines/visual-order"
import { wrapText } from "@/lib/layout/lines/wrap"
import type { Page } from "@/lib/layout/page"
import type { TextPart } from "@/lib/layout/parts"

function wrapPlain(lines: string[], part: TextPart, columns: number): Placed {
  return {
    kind: "text",
    lines: lines.flatMap((line) =>
      line.length <= columns ? line : wrapText(line, columns, part.tidy).lines,
    ),
    style: part.style,
  }
}

export function* placeText(part: TextPart, page: Page): Generator<Placed> {
  const setter = createSetter(part.style, page)
  const { lines, tidy } = part
  const { columns, isPlain, cellsOf, place } = setter
  let plain: string[] = []
  for (const line of lines) {
    if (isPlain(line)) {
      plain.push(line)
      continue
    }
    if (plain.length > 0) yield wrapPlain(plain, part, columns)
    plain = []
    const cellAt = cellsOf(line, columns)
    for (const { cells } of visualLines(
      cellAt,
      columns,
      directionOf(line),
      tidy,
    ))
      yield place(cells)
  }
  if (plain.length > 0) yield wrapPlain(plain, part, columns)
}
