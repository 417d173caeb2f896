import * as fc from "fast-check"

import { encodeBands } from "@/lib/escpos/bands"
import { bytesOf } from "@/lib/escpos/segment"
import { threshold } from "@/lib/raster/threshold"
import { greyPixels } from "@/scripts/bench/inputs"

const bandBytes = (bitmap, fullWidth) => bytesOf(encodeBands(bitmap, fullWidth))

const onWhite = (width, greys) =>
  greyPixels(width, greys.length, (x, y) => greys[y][x] ?? 255)

test("one black pixel is the highest bit of a one-byte raster", () => {
  expect([...bandBytes(threshold(onWhite(8, [[0]])), false)]).toEqual([
    0x1d, 0x76, 0x30, 0, 1, 0, 1, 0, 0x80,
  ])
})

test("a 2x2 chequer is two rows of one byte", () => {
  const chequer = onWhite(384, [
    [0, 255],
    [255, 0],
  ])
  expect([...bandBytes(threshold(chequer), false)]).toEqual([
    0x1d, 0x76, 0x30, 0, 1, 0, 2, 0, 0x80, 0x40,
  ])
})

test("127 is ink and 128 is paper", () => {
  const row = [127, 128, 0, 255, 1, 254, 126, 129, 255, 127]
  expect([...threshold(onWhite(16, [row])).bits]).toEqual([0xaa, 0x40])
})

test("each dot depends on its own pixel alone", () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 72, maxLength: 72 }), (greys) => {
      const bitmap = threshold(greyPixels(24, 3, (x, y) => greys[y * 24 + x]))
      expect(bitmap).toMatchObject({ bytesPerRow: 3, rows: 3 })
      greys.forEach((grey, at) => {
        const isInk = (bitmap.bits[at >> 3] & (0x80 >> (at % 8))) !== 0
        expect(isInk).toBe(grey < 128)
      })
    }),
  )
})
