import { PNG } from "pngjs"

/** A PNG whose pixels `colourAt` gives as red, green, blue and alpha. */
export function png(width, height, colourAt) {
  const image = new PNG({ width, height })
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++)
      image.data.set(colourAt(x, y), (y * width + x) * 4)
  }
  return PNG.sync.write(image)
}

export const gradient = (width, height) =>
  png(width, height, (x) => [...Array(3).fill((255 * x) / width), 255])

/** Whether the dot is inked, on paper that holds only rasters. */
export function isInked(paper, x, y) {
  const element = paper.elements.find(
    (each) => each.y <= y && y < each.y + each.rows,
  )
  if (!element || x >= element.bitmap.bytesPerRow * 8) return false
  const { bits, bytesPerRow } = element.bitmap
  return (
    (bits[(y - element.y) * bytesPerRow + (x >> 3)] & (0x80 >> (x & 7))) !== 0
  )
}
