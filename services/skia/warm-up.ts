import { type Clock, sleep } from "@/lib/clock"
import type { Finish, TextRasterizer } from "@/lib/raster/text-rasterizer"

/** One for each kind of shaping. */
const WORDS = ["", "a", "கி", "กิ", "ក្ក", "لا"]
const FINISHES: Finish[] = ["sharp", "smooth"]

/**
 * A browser compiles each part of CanvasKit at its first use, which together would
 * hold the screen at the first paste. This uses them one at a time.
 */
export async function warmUp(
  rasterizer: TextRasterizer,
  clock: Clock,
): Promise<void> {
  for (const word of WORDS) {
    await sleep(clock, 0)
    rasterizer.measure(word)
  }
  for (const finish of FINISHES) {
    await sleep(clock, 0)
    const runs = [{ text: "a", x: 0, width: 12, mono: true }]
    const scale = { x: 1, y: 1 }
    rasterizer.drawLine(
      { runs, scale, finish, widthDots: 16, bold: false },
      24,
      19,
    )
  }
}
