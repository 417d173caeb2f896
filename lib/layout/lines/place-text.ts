import type { Cell } from "@/lib/layout/cells"
import { areStrings } from "@/lib/layout/line"
import {
  createSetter,
  type Placed,
  type Setter,
  visualLines,
} from "@/lib/layout/lines/setter"
import { typedColumns } from "@/lib/layout/lines/typed-columns"
import { directionOf } from "@/lib/layout/lines/visual-order"
import { wrapText } from "@/lib/layout/lines/wrap"
import type { Page } from "@/lib/layout/page"
import type { TextPart } from "@/lib/layout/parts"

function wrapPlain(lines: string[], part: TextPart, columns: number): Placed {
  const wrapped: string[] = []
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]
    if (line.length <= columns) wrapped.push(line)
    else wrapText(line, columns, part.tidy, wrapped)
  }
  return { kind: "text", lines: wrapped, style: part.style }
}

function* placeMixed(part: TextPart, setter: Setter): Generator<Placed> {
  const { lines, tidy } = part
  const { columns, isPlain, cellsOf, place } = setter
  const padded = tidy ? null : typedColumns(lines, setter)
  let plain: string[] = []
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]
    if (isPlain(line)) {
      plain.push(line)
      continue
    }
    if (plain.length > 0) yield wrapPlain(plain, part, columns)
    plain = []
    const typed = padded?.(index)
    const cellAt = typed
      ? (at: number): Cell => typed[at]
      : cellsOf(line, columns)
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

export function placeText(part: TextPart, page: Page): Iterable<Placed> {
  const setter = createSetter(part.style, page)
  const { lines } = part
  return areStrings(lines) && setter.isPlain(lines.join(""))
    ? [wrapPlain(lines, part, setter.columns)]
    : placeMixed(part, setter)
}
