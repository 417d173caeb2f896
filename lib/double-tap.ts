/** A second tap within this long of the first is part of it. */
export const DOUBLE_TAP_MS = 500

/** Tells whether a tap on `target` at time `at` only repeats the last one. */
export function createDoubleTapCheck(): (
  target: string,
  at: number,
) => boolean {
  let last = { target: "", at: -Infinity }
  return (target, at) => {
    if (target === last.target && at - last.at < DOUBLE_TAP_MS) return true
    last = { target, at }
    return false
  }
}
