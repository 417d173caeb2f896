import { makePreview, STRIP_ROWS } from "@/lib/emulator/preview"
import { PAPER_WIDTHS } from "@/lib/geometry"
import { blankBitmap } from "@/lib/raster/bitmap"
import { bitmapUri } from "@/lib/raster/bmp"
import { slipSource } from "@/lib/slip/slip-source"
import {
  compose,
  image,
  loadJobBuilder,
  loadKit,
  png,
  qr,
  rgbaOf,
  run,
} from "@/tests/support/slips"

/** Each preview that is shown, in turn. */
async function previews({ order, setup }, yieldToScreen = async () => {}) {
  const { build, lineDrawer } = await loadJobBuilder()
  const shown = []
  const job = await build(slipSource(order), setup)
  await makePreview(job, setup, lineDrawer, yieldToScreen, (each) =>
    shown.push(each),
  )
  return shown
}

const preview = async (...args) => (await previews(...args)).at(-1)

/** The pixels that Skia's own decoder finds in a picture's address. */
async function decoded(uri) {
  const kit = await loadKit()
  const picture = kit.MakeImageFromEncoded(
    Buffer.from(uri.split(",")[1], "base64"),
  )
  const size = { width: picture.width(), height: picture.height() }
  const pixels = picture.readPixels(0, 0, {
    ...size,
    colorType: kit.ColorType.RGBA_8888,
    alphaType: kit.AlphaType.Unpremul,
    colorSpace: kit.ColorSpace.SRGB,
  })
  picture.delete()
  return { ...size, pixels: Buffer.from(pixels) }
}

test.each(PAPER_WIDTHS)(
  "a BMP of %i dots is its bitmap, dot for dot",
  async (width) => {
    const bitmap = blankBitmap(width, 5)
    bitmap.bits.forEach((_, at) => (bitmap.bits[at] = at * 37))
    const { pixels, ...size } = await decoded(bitmapUri(bitmap))
    expect(size).toEqual({ width, height: 5 })
    expect(pixels.equals(Buffer.from(rgbaOf(bitmap)))).toBe(true)
  },
)

test.each([
  ["a mixed bill", "Rice ₹450\nDal (gjy) 120\nமொத்தம்\n".repeat(6), {}],
  ["large text", "Égypte\n".repeat(12), { fontSize: "L", paperWidthDots: 576 }],
  ["a QR code", qr("hello"), {}],
  ["a picture", image(png(32, 32, (x, y) => 4 * (x + y))), {}],
])(
  "the strips of %s add up to the paper of its bytes",
  async (_, source, changes) => {
    const composed = compose(source, {
      ...changes,
      defaultText: "Shop {no}",
      dateEnabled: true,
    })
    const { paper, dots } = await run(composed)
    const roll = await preview(composed)
    expect(roll.paper).toEqual(paper)
    expect(roll.strips).toBe(Math.ceil(paper.rows / STRIP_ROWS))

    const strips = []
    for (let strip = 0; strip < roll.strips; strip++) {
      strips.push((await decoded(roll.uriOf(strip))).pixels)
    }
    expect(Buffer.concat(strips).equals(Buffer.from(rgbaOf(dots())))).toBe(true)
  },
)

test("it shows one copy, the blade inside a short feed, and attached commands", async () => {
  const changes = { copies: 3, cutAtEnd: true, feedLines: 2 }
  const { paper } = await preview(
    compose("A\nB\nC", changes, [
      { attachment: "beforeCopy", value: "48 69 0A" },
      { attachment: "afterJob", value: "1B 70 00 19 FA" },
    ]),
  )
  expect(paper.lines).toEqual(["Hi", "A", "B", "C", "", ""])
  expect(paper.cuts).toEqual([60])
  expect(paper.effects).toHaveLength(1)
})

test.each([
  [0, 0],
  [4, 0],
  [10, 180],
])(
  "under a heading of %i lines, a glance starts at row %i",
  async (lines, row) => {
    const defaultText = "Shop\n".repeat(lines)
    expect((await preview(compose("Tea", { defaultText }))).glanceTop).toBe(row)
  },
)

test("a preview that has gone stale stops at its next pause", async () => {
  const yieldToScreen = jest.fn(() => Promise.reject(new Error("stale")))
  await expect(preview(compose("₹1\n₹2"), yieldToScreen)).rejects.toThrow(
    "stale",
  )
  expect(yieldToScreen).toHaveBeenCalledTimes(1)
})

test("a drawn slip looks the same by either picture command", async () => {
  const stripOf = async (pictureCommand) => {
    const settings = { strictMode: true, feedLines: 0, pictureCommand }
    const { paper, uriOf } = await preview(
      compose("Rice 120\n".repeat(8), settings),
    )
    return { rows: paper.rows, uri: uriOf(0) }
  }
  const [raster, columns] = [await stripOf("raster"), await stripOf("columns")]
  const [before, after] = [
    await decoded(raster.uri),
    await decoded(columns.uri),
  ]
  expect(columns.rows).toBe(raster.rows)
  expect(after).toEqual(before)
})
