import type { YieldToScreen } from "@/lib/clock"
import type { Bitmap } from "@/lib/raster/bitmap"
import { edgesInRow } from "@/lib/raster/document/ink-runs"
import { inStrips } from "@/lib/raster/strips"

type Point = { x: number; y: number }

/** One of the three nested squares in a code's corners. A negative one has a blank middle. */
type Finder = Point & { module: number; isNegative: boolean }

/** A QR code's middle, half of its side, and the middle of one finder, in dots. */
export type QrPlace = Finder & { reach: number; finder: Point }

const MOST_FINDERS = 16

/** Whether the five stripes between six edges are as 1, 1, 3, 1 and 1. */
function crossesFinder(edges: number[], first: number): boolean {
  const module = (edges[first + 5] - edges[first]) / 7
  for (const stripe of [2, 0, 1, 3, 4]) {
    const width = edges[first + stripe + 1] - edges[first + stripe]
    const off = Math.abs(width - (stripe === 2 ? 3 : 1) * module)
    if (off > 0.35 * module + 0.7) return false
  }
  return true
}

/** The six edges nearest to a finder's middle, along a line through it. */
function edgesThrough(
  { bits, bytesPerRow, rows }: Bitmap,
  x: number,
  y: number,
  slant: number,
  reach: number,
): number[] {
  const isInked = (step: number): boolean => {
    const [column, row] = [x + slant * step, y + step]
    if (column < 0 || column >= 8 * bytesPerRow || row < 0 || row >= rows)
      return false
    return (
      (bits[row * bytesPerRow + (column >> 3)] & (0x80 >> (column & 7))) > 0
    )
  }
  const middle = isInked(0)
  const edges: number[] = []
  for (const way of [-1, 1]) {
    for (let step = way, passed = 0; passed < 3; step += way) {
      if (step * way > reach) return []
      if ((isInked(step) === middle) === (passed !== 1)) continue
      edges.push(way < 0 ? step + 1 : step)
      passed++
    }
  }
  return edges.sort((a, b) => a - b)
}

function addFinders(bitmap: Bitmap, row: number, finders: Finder[]): void {
  const edges = edgesInRow(bitmap, row)
  for (let first = 0; first + 5 < edges.length; first++) {
    const span = edges[first + 5] - edges[first]
    const middle = edges[first + 3] - edges[first + 2]
    if (span < 12 || 3 * middle < span || !crossesFinder(edges, first)) continue
    const x = (edges[first + 2] + edges[first + 3]) >> 1
    if (finders.some((one) => Math.hypot(one.x - x, one.y - row) < span / 2))
      continue
    const down = edgesThrough(bitmap, x, row, 0, span)
    if (down.length === 0 || !crossesFinder(down, 0)) continue
    const y = row + ((down[0] + down[5]) >> 1)
    const slanted = edgesThrough(bitmap, x, y, 1, span)
    if (slanted.length > 0 && crossesFinder(slanted, 0))
      finders.push({
        x,
        y,
        module: (span + down[5] - down[0]) / 14,
        isNegative: first % 2 === 1,
      })
  }
}

/** The code that has these finders, if they stand as a code's do around `corner`. */
function codeOf(corner: Finder, one: Finder, other: Finder): QrPlace | null {
  const between = (a: Finder, b: Finder): number =>
    Math.hypot(a.x - b.x, a.y - b.y)
  const isAbout = (a: number, b: number): boolean => Math.abs(a / b - 1) < 0.25
  const [first, second] = [between(corner, one), between(corner, other)]
  const module = (corner.module + one.module + other.module) / 3
  const isCode =
    first > 10 * module &&
    isAbout(first, second) &&
    Math.abs(between(one, other) / Math.hypot(first, second) - 1) < 0.13 &&
    [corner, one, other].every(
      (finder) =>
        isAbout(finder.module, module) &&
        finder.isNegative === corner.isNegative,
    )
  if (!isCode) return null
  const [x, y] = [(one.x + other.x) / 2, (one.y + other.y) / 2]
  const furthest = Math.max(
    ...[corner, one, other].flatMap((at) => [
      Math.abs(at.x - x),
      Math.abs(at.y - y),
    ]),
  )
  // A finder's middle is three and a half modules inside. The rest is leeway.
  const reach = furthest * (1 + (8 * module) / first)
  return { ...corner, x, y, reach, module, finder: corner }
}

export function scaled(place: QrPlace, by: number): QrPlace {
  const point = ({ x, y }: Point): Point => ({ x: x * by, y: y * by })
  const [reach, module] = [place.reach * by, place.module * by]
  return {
    ...place,
    ...point(place),
    reach,
    module,
    finder: point(place.finder),
  }
}

/** The largest QR code in a bitmap. */
export async function findQr(
  bitmap: Bitmap,
  yieldToScreen?: YieldToScreen,
): Promise<QrPlace | null> {
  const finders: Finder[] = []
  await inStrips(
    bitmap.rows,
    (top, bottom) => {
      for (let row = top; row < bottom; row += 3) {
        if (finders.length < MOST_FINDERS) addFinders(bitmap, row, finders)
      }
    },
    yieldToScreen,
  )
  let largest: QrPlace | null = null
  for (const corner of finders) {
    const others = finders.filter((finder) => finder !== corner)
    for (const [index, one] of others.entries()) {
      for (const other of others.slice(index + 1)) {
        const code = codeOf(corner, one, other)
        if (code && code.reach > (largest?.reach ?? 0)) largest = code
      }
    }
    await yieldToScreen?.()
  }
  return largest
}
