import type { YieldToScreen } from "@/lib/clock"
import type { Size } from "@/lib/raster/picture-rasterizer"
import { inStrips } from "@/lib/raster/strips"

/**
 * Stretches of pixels within a row, in reading order. A run covers the
 * pixels from `starts[run]` up to `ends[run]`, counted from the picture's first.
 */
export type Runs = {
  starts: Int32Array
  ends: Int32Array
  /** The first run of each row, and after them the number of runs. */
  firstOfRow: Int32Array
}

/** Runs that touch, in reading order. */
export type Area = { pixels: number; runs: number[] }

/** `scanRow` adds a start and an end to `found` for each run of a row. */
export async function collectRuns(
  height: number,
  scanRow: (row: number, found: number[]) => void,
  yieldToScreen?: YieldToScreen,
): Promise<Runs> {
  const firstOfRow = new Int32Array(height + 1)
  const strips: Int32Array[] = []
  let count = 0
  await inStrips(
    height,
    (top, bottom) => {
      const found: number[] = []
      for (let row = top; row < bottom; row++) {
        scanRow(row, found)
        firstOfRow[row + 1] = count + found.length / 2
      }
      strips.push(new Int32Array(found))
      count = firstOfRow[bottom]
    },
    yieldToScreen,
  )
  const starts = new Int32Array(count)
  const ends = new Int32Array(count)
  let run = 0
  for (const strip of strips) {
    for (let at = 0, length = strip.length; at < length; run++) {
      starts[run] = strip[at++]
      ends[run] = strip[at++]
    }
    await yieldToScreen?.()
  }
  return { starts, ends, firstOfRow }
}

function rootOf(parents: Int32Array, run: number): number {
  while (parents[run] !== run) run = parents[run] = parents[parents[run]]
  return run
}

/** Union-find, with an area's first run as its root. False if they were one area already. */
export function join(parents: Int32Array, a: number, b: number): boolean {
  const rootA = rootOf(parents, a)
  const rootB = rootOf(parents, b)
  parents[Math.max(rootA, rootB)] = Math.min(rootA, rootB)
  return rootA !== rootB
}

/** Joins each run of a row to those that it touches in the row above. */
function joinRow(
  { starts, ends, firstOfRow }: Runs,
  width: number,
  row: number,
  parents: Int32Array,
): void {
  const first = firstOfRow[row]
  let above = row > 0 ? firstOfRow[row - 1] : first
  for (let run = first, last = firstOfRow[row + 1]; run < last; run++) {
    const start = starts[run] - width
    const end = ends[run] - width
    parents[run] = run
    while (above < first && ends[above] <= start) above++
    for (let next = above; next < first && starts[next] < end; next++)
      join(parents, run, next)
  }
}

/** The areas of at least `smallest` pixels. `joinMore` may join a row's runs to others. */
export async function findAreas(
  runs: Runs,
  { width, height }: Size,
  smallest: number,
  yieldToScreen?: YieldToScreen,
  joinMore?: (row: number, parents: Int32Array) => void,
): Promise<Area[]> {
  const { starts, ends, firstOfRow } = runs
  const roots = new Int32Array(starts.length)
  const pixels = new Int32Array(starts.length)
  const areas = new Map<number, Area>()

  function connect(top: number, bottom: number): void {
    for (let row = top; row < bottom; row++) {
      joinRow(runs, width, row, roots)
      joinMore?.(row, roots)
    }
  }
  function measure(top: number, bottom: number): void {
    for (let run = firstOfRow[top], end = firstOfRow[bottom]; run < end; run++)
      pixels[(roots[run] = roots[roots[run]])] += ends[run] - starts[run]
  }
  function collect(top: number, bottom: number): void {
    const end = firstOfRow[bottom]
    for (let run = firstOfRow[top]; run < end; run++) {
      const root = roots[run]
      if (pixels[root] < smallest) continue
      if (root === run) areas.set(root, { pixels: pixels[root], runs: [run] })
      else areas.get(root)!.runs.push(run)
    }
  }
  for (const step of [connect, measure, collect])
    await inStrips(height, step, yieldToScreen)
  return Array.from(areas.values())
}
