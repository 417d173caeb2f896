import type { YieldToScreen } from "@/lib/clock"

/** Works down a picture in strips, so that a long one does not hold up the screen. */
export async function inStrips(
  rows: number,
  work: (top: number, bottom: number) => void,
  yieldToScreen?: YieldToScreen,
  stripRows = 64,
): Promise<void> {
  for (let top = 0; top < rows; top += stripRows) {
    work(top, Math.min(rows, top + stripRows))
    await yieldToScreen?.()
  }
}
