/**
 * Spreads from `starts` over a grid of `count` places, nearest first, and gives
 * every place reached. `enter` says whether to go on to a neighbour, and must
 * record the visit so that it agrees only once.
 */
export function floodFill(
  starts: number[],
  columns: number,
  count: number,
  enter: (to: number, from: number) => boolean,
): number[] {
  const reached = starts.slice()
  for (let next = 0; next < reached.length; next++) {
    const at = reached[next]
    const column = at % columns
    if (column > 0 && enter(at - 1, at)) reached.push(at - 1)
    if (column < columns - 1 && enter(at + 1, at)) reached.push(at + 1)
    if (at >= columns && enter(at - columns, at)) reached.push(at - columns)
    if (at + columns < count && enter(at + columns, at))
      reached.push(at + columns)
  }
  return reached
}
