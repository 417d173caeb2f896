import * as fc from "fast-check"

import { dither, freshErrors } from "@/lib/raster/dither"
import { greyPixels, photo } from "@/scripts/bench/inputs"
import { inkShare } from "@/scripts/bench/slips"

const onWhite = (greys) =>
  greyPixels(8, greys.length, (x, y) => greys[y][x] ?? 255)

const isInk = ({ bits, bytesPerRow }, x, y) =>
  (bits[y * bytesPerRow + (x >> 3)] & (0x80 >> (x % 8))) !== 0

test("a lone pixel is ink below 128", () => {
  expect([...dither(onWhite([[127]])).bits]).toEqual([0x80])
  expect([...dither(onWhite([[128]])).bits]).toEqual([0x00])
})

test("a 2x2 square of grey 100 comes out as worked by hand", () => {
  // Top left is 100: ink, with 50 to the right and 25 down.
  // Top right is 150: paper, with -26 down and -26 down left.
  // Bottom left is 100 + 25 - 26 = 99: ink, with 51 to the right.
  // Bottom right is 100 - 26 + 51 = 125: ink.
  const square = onWhite([
    [100, 100],
    [100, 100],
  ])
  expect([...dither(square).bits]).toEqual([0x80, 0xc0])
})

test("a row of mid grey alternates", () => {
  expect([...dither(greyPixels(8, 1, () => 128)).bits]).toEqual([0x55])
})

test.each([384, 576])(
  "every flat grey %i dots wide gets its share of ink, within 0.5 points",
  (width) => {
    for (let grey = 0; grey <= 255; grey++) {
      const share = inkShare(dither(greyPixels(width, 96, () => grey)))
      expect(Math.abs(share - (1 - grey / 255))).toBeLessThan(0.005)
    }
  },
)

test("pure white stays white and pure black black, whatever is beside them", () => {
  const grey = fc.oneof(
    fc.constantFrom(0, 255),
    fc.integer({ min: 0, max: 255 }),
  )
  fc.assert(
    fc.property(fc.array(grey, { minLength: 256, maxLength: 256 }), (greys) => {
      const bitmap = dither(greyPixels(16, 16, (x, y) => greys[y * 16 + x]))
      const wrong = greys.filter(
        (value, at) => value === (isInk(bitmap, at % 16, at >> 4) ? 255 : 0),
      )
      expect(wrong).toEqual([])
    }),
  )
})

test("the edges of a light grey get no more ink than its middle", () => {
  const [width, rows] = [384, 2000]
  const bitmap = dither(greyPixels(width, rows, () => 240))
  const inkInColumn = (x) =>
    Array.from({ length: rows }).filter((_, y) => isInk(bitmap, x, y)).length
  const fair = rows * (1 - 240 / 255)
  expect(inkInColumn(0)).toBeLessThan(1.2 * fair)
  expect(inkInColumn(width - 1)).toBeLessThan(1.2 * fair)
})

test.each([1, 24, 37])("strips of %i rows dither as one picture", (rows) => {
  const picture = photo(384, 111)
  const { width, height, data } = picture
  const errors = freshErrors(width)
  const bits = []
  for (let top = 0; top < height; top += rows) {
    const strip = data.subarray(4 * width * top, 4 * width * (top + rows))
    const stripRows = strip.length / (4 * width)
    bits.push(...dither({ width, height: stripRows, data: strip }, errors).bits)
  }
  expect(bits).toEqual([...dither(picture).bits])
})
