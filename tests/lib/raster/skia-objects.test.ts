import { createJobBuilder } from "@/lib/slip/job-builder"
import { slipSource } from "@/lib/slip/slip-source"
import { createSkiaRasterizer } from "@/services/skia/skia-rasterizer"
import { createFakeSkia, loadSystemFonts } from "@/tests/support/fake-skia"
import { compose, loadKit, png, qr, run } from "@/tests/support/slips"

const FILES = {
  good: png(16, 16, (x) => x * 16),
  long: png(2, 100, () => 0),
  damaged: Buffer.from("not a picture"),
}
const picture = (imagePath) => ({ kind: "image", imagePath })

let skia
let builder
let kept

beforeAll(async () => {
  const kit = await loadKit()
  skia = createFakeSkia(kit, await loadSystemFonts(kit), new Set())
  const fonts = { familiesFor: () => ["monospace"] }
  builder = createJobBuilder(
    createSkiaRasterizer(skia.api, fonts),
    async (path) => Uint8Array.from(FILES[path]),
  )
  kept = skia.liveObjects()
})

test.each([
  ["drawn lines", "அரிசி ₹450 🙂 سكر\nDal", {}],
  ["High", "合計 500", { strictMode: true, strictQuality: "high" }],
  ["a QR code", qr("hello"), {}],
  ["a picture", picture("good"), {}],
])("every Skia object of %s is disposed of", async (_, source, changes) => {
  const { dots } = await run(compose(source, changes), builder)
  expect(dots().bits.some(Boolean)).toBe(true)
  expect(skia.liveObjects()).toBe(kept)
})

test.each(["long", "damaged"])("a %s picture leaks nothing", async (name) => {
  await expect(run(compose(picture(name)), builder)).rejects.toThrow(/^image/)
  expect(skia.liveObjects()).toBe(kept)
})

test("a picture that is abandoned halfway leaks nothing", async () => {
  const { order, setup } = compose(picture("good"), { paperWidthDots: 576 })
  const abandon = () => Promise.reject(new Error("stale"))
  await expect(
    builder.build(slipSource(order), setup, abandon),
  ).rejects.toThrow("stale")
  expect(skia.liveObjects()).toBe(kept)
})
