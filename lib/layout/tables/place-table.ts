import { type Cell, gridCells } from "@/lib/layout/cells"
import { createSetter, type Placed } from "@/lib/layout/lines/setter"
import { TOLERANCE } from "@/lib/layout/lines/wrap"
import type { Page } from "@/lib/layout/page"
import type { TablePart, TextStyle, TextualPart } from "@/lib/layout/parts"
import { planBoxes } from "@/lib/layout/tables/boxes"
import {
  placeRow,
  type Slot,
  type TableLayout,
} from "@/lib/layout/tables/place-row"

/** A leader keeps any space at its ends, and gives way where it has no room. */
function filling(leader: string, width: number): string {
  if (!leader) return " ".repeat(width)
  const character = leader.trim()
  const before = leader.startsWith(" ") ? " " : ""
  const after = leader.endsWith(" ") ? " " : ""
  const count = width - before.length - after.length
  return count < 2
    ? " ".repeat(width)
    : before + character.repeat(count) + after
}

/** The slots from left to right, each with the leader on its left. */
function mirrored(slots: Slot[], columns: number): Slot[] {
  return slots
    .map((slot, index) => ({
      ...slot,
      x: columns - slot.x - slot.width,
      leader: [...(slots[index + 1]?.leader ?? "")].reverse().join(""),
    }))
    .reverse()
}

/** Null unless every field is plain text. */
function joinPlain(slots: Slot[]): string | null {
  let text = ""
  for (const { x, fieldLine, leader } of slots) {
    if (typeof fieldLine !== "string") return null
    text += filling(leader, x - text.length) + fieldLine
  }
  return text
}

function joinCells(slots: Slot[]): Cell[] {
  const cells: Cell[] = []
  let end = 0
  for (const { x, width, fieldLine, leader } of slots) {
    const own = typeof fieldLine === "string" ? gridCells(fieldLine) : fieldLine
    const emphasis =
      (cells[cells.length - 1]?.emphasis ?? 0) & (own[0]?.emphasis ?? 0)
    const addFraction = (fraction: number): void => {
      if (fraction > TOLERANCE)
        cells.push({ text: " ", width: fraction, face: "space", emphasis })
    }
    // Leaders stay on the grid, so that their dots stand under one another.
    const from = Math.min(x, Math.ceil(end - TOLERANCE))
    const count = Math.max(0, Math.floor(x - from + TOLERANCE))
    addFraction(from - end)
    cells.push(...gridCells(filling(leader, count), emphasis))
    addFraction(x - from - count)
    cells.push(...own)
    end = x + width
  }
  return cells
}

/** Drawn rows and printer rows share one plan, and so agree to the dot. */
export function* placeTable(
  table: TablePart,
  page: Page,
  placePart: (part: TextualPart, page: Page) => Iterable<Placed>,
): Generator<Placed> {
  const { rows, direction } = table
  // A table with typed columns is aligned as a whole, like the rows around it.
  const style: TextStyle = table.boxes
    ? table.style
    : { ...table.style, align: "left" }
  const setter = createSetter(style, page)
  const boxes = table.boxes ?? planBoxes(table, setter)
  const last = boxes[boxes.length - 1]
  const width = table.boxes ? last.x + last.width : setter.columns
  const layout: TableLayout = { table, boxes, setter, width }
  const rightEdge: Slot = { x: width, width: 0, fieldLine: "", leader: "" }

  let plain: string[] = []
  function* flush(): Generator<Placed> {
    if (plain.length > 0) yield { kind: "text", lines: plain, style }
    plain = []
  }
  for (const row of rows) {
    if (row.kind !== "row") {
      yield* flush()
      yield* placePart(row, page)
      continue
    }
    for (const line of placeRow(row, layout)) {
      const slots = direction === "rtl" ? mirrored(line, width) : line
      if (style.align !== "left") slots.push(rightEdge)
      const text = joinPlain(slots)
      if (text !== null && setter.isPlain(text)) plain.push(text)
      else {
        yield* flush()
        yield setter.place(joinCells(slots))
      }
    }
  }
  yield* flush()
}
