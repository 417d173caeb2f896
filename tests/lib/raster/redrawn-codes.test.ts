import jsQR from "jsqr"

import { blankBitmap, fillRow, sliceRows } from "@/lib/raster/bitmap"
import { draw, sketched } from "@/tests/lib/raster/sketches"
import { inkOf, isInked, rgbaOf } from "@/tests/support/slips"

const PAYMENT = "upi://pay?pa=shop@example&pn=Corner Store"

const scan = (dots) =>
  jsQR(rgbaOf(dots), dots.bytesPerRow * 8, dots.rows, {
    inversionAttempts: "dontInvert",
  })

/** A stand on a counter, askew and in uneven light. */
async function photographed(content, cover = (_sketch) => {}) {
  const paint = (sketch) => {
    sketch.canvas.save()
    sketch.canvas.rotate(17, 576, 576)
    sketch.fill([200, 200, 752, 752], "#e8e2d0")
    sketch.qr(content, 276, 276, 600, "#303038")
    cover(sketch)
    sketch.canvas.restore()
    sketch.fill([0, 0, 1152, 1152], ["rgba(0,0,0,0)", "rgba(10,5,0,0.5)"])
  }
  return draw(await sketched("#705030", 1152, paint, 60))
}

test.each([
  ["a link", Buffer.from(PAYMENT)],
  ["spaces and line breaks", Buffer.from(" 007 \r\n")],
  ["UTF-8 after a byte order mark", Buffer.from("\ufeffSão João")],
  ["bytes that are not text", Buffer.from("00ff83658358ef0d80", "hex")],
])(
  "a photographed code of %s prints upright with the same bytes",
  async (_, data) => {
    const { bitmap, treatment } = await photographed([{ mode: "byte", data }])
    const { binaryData, location } = scan(bitmap)
    expect(treatment).toBe("document")
    expect(Buffer.from(binaryData)).toEqual(data)
    expect(location.topRightCorner.y).toBeCloseTo(location.topLeftCorner.y, 0)
  },
)

test("a logo in the middle of a code leaves no trace", async () => {
  const plain = await photographed(PAYMENT)
  const covered = await photographed(PAYMENT, (sketch) =>
    sketch.fill([526, 526, 100, 100], "#5f259f", 50),
  )
  expect(covered).toEqual(plain)
})

test("two codes of different sizes side by side both scan", async () => {
  const file = await sketched("#ffffff", 700, (sketch) => {
    sketch.qr(PAYMENT, 60, 70, 560)
    sketch.qr("https://example.com/menu", 850, 250, 190)
  })
  const { bitmap } = await draw(file)
  // The small one is enlarged on a line of its own, under the other.
  const between = inkOf(bitmap, { right: 100 }).bottom + 8
  expect(scan(sliceRows(bitmap, 0, between)).data).toBe(PAYMENT)
  expect(scan(sliceRows(bitmap, between, bitmap.rows)).data).toBe(
    "https://example.com/menu",
  )
})

test("a code that cannot be decoded is left as it is", async () => {
  const file = await sketched("#ffffff", 800, (sketch) => {
    sketch.qr(PAYMENT, 300, 99, 609)
    sketch.fill([510, 310, 399, 399], "#ffffff")
  })
  const ink = inkOf((await draw(file, "document")).bitmap)
  expect([ink.left, ink.right, ink.bottom - ink.top]).toEqual([100, 303, 203])
  const dithered = inkOf((await draw(file, "photo")).bitmap)
  expect(ink.dots / dithered.dots).toBeCloseTo(1, 1)
})

test("filling a row touches exactly the dots asked for", () => {
  for (let left = -2; left < 26; left++) {
    for (let right = left; right < 27; right++) {
      const row = blankBitmap(24, 1)
      fillRow(row, 0, left, right, true)
      const dots = Array.from({ length: 24 }, (_, x) => x)
      expect(dots.filter((x) => isInked(row, x, 0))).toEqual(
        dots.filter((x) => x >= left && x < right),
      )
    }
  }
})
