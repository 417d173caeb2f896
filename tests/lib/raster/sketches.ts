import { drawPicture } from "@/lib/raster/picture"
import { storedSamples } from "@/scripts/bench/documents/samples"
import { startSketch } from "@/scripts/bench/documents/sketch"
import {
  image,
  inkOf,
  loadKit,
  loadRasterizer,
  print,
} from "@/tests/support/slips"

export const STORED = storedSamples()
export const stored = (name) => STORED.find((sample) => sample.name === name)

export const draw = async (file, treatment = "auto", widthDots = 384) =>
  drawPicture(
    async () => file,
    { widthDots, treatment },
    await loadRasterizer(),
  )
export const dotsOf = async (file, changes?) =>
  (await print(image(file), changes)).dots()
export const shareOf = (dots, area?) =>
  inkOf(dots, area).dots /
  (area
    ? (area.right - area.left) * (area.bottom - area.top)
    : dots.bits.length * 8)

/** A picture three pixels to the dot. With no `background` it is transparent. */
export async function sketched(background, height, paint, ...jpeg) {
  const sketch = startSketch(await loadKit(), 1152, height)
  if (background) sketch.fill([0, 0, 1152, height], background)
  paint(sketch)
  return sketch.finish(...jpeg)
}

export const heading = (colour) => ({
  size: 110,
  colour,
  bold: true,
  anchor: 0.5,
})
