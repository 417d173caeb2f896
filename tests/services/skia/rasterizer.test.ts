import jsQR from "jsqr"

import { deviceMoment } from "@/lib/calendar/dates"
import { composeSetup } from "@/lib/commands/attached"
import { layPaper } from "@/lib/emulator/paper"
import { bytesOf } from "@/lib/escpos/segment"
import { bitmapUri } from "@/lib/raster/bmp"
import { defaultSettings } from "@/lib/settings"
import { composeOrder } from "@/lib/slip/compose"
import { slipSource } from "@/lib/slip/slip-source"
import { load, phone } from "@/tests/support/phone"

const SCRIPTS = "Rice ₹50 அரிசி চাল चावल ข้าว أرز אורז 米 Рис 🙂"

/** The rasters in the bytes that the phone's own builder makes. */
async function rastersOf(content: string, changes = {}, kind = "text") {
  const settings = { ...defaultSettings(false), ...changes }
  const order = composeOrder(
    { kind, content, imagePath: null },
    settings,
    deviceMoment(),
    "en",
  )
  const builder = await load("@/services/job-builder").loadJobBuilder()
  const job = await builder.build(slipSource(order), composeSetup(settings, []))
  return layPaper(bytesOf(job.slip(0)), { widthDots: 384 }).elements.filter(
    (mark) => mark.kind === "raster",
  )
}

/** Decodes the preview's picture with Skia, as Android's BitmapFactory does. */
function decoded(bitmap) {
  const [header, base64] = bitmapUri(bitmap).split(",")
  expect(header).toBe("data:image/bmp;base64")
  const { canvasKit } = phone
  const image = canvasKit.MakeImageFromEncoded(Buffer.from(base64, "base64"))
  const size = { width: image.width(), height: image.height() }
  const data = image.readPixels(0, 0, {
    ...size,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  })
  image.delete()
  return { ...size, data: Uint8ClampedArray.from(data) }
}

test.each(["medium", "high"])(
  "strict mode at %s draws every script from the system's fonts",
  async (strictQuality) => {
    const rasters = await rastersOf(SCRIPTS, {
      strictMode: true,
      strictQuality,
    })
    expect(rasters.some(({ bitmap }) => bitmap.bits.some(Boolean))).toBe(true)
    expect([...phone.skia.missingGlyphs]).toEqual([])
  },
)

test("a character that no font has is noticed", async () => {
  await rastersOf("Ꭰ")
  expect([...phone.skia.missingGlyphs]).toEqual(["Ꭰ".codePointAt(0)])
})

test("a printed QR code scans", async () => {
  const content = "upi://pay?pa=shop@bank&tn=அரிசி"
  const bitmap = { bits: new Uint8Array(48 * 400), bytesPerRow: 48, rows: 400 }
  for (const { x, y, bitmap: band } of await rastersOf(content, {}, "qr")) {
    for (let row = 0; row < band.rows; row++) {
      const start = row * band.bytesPerRow
      const dots = band.bits.subarray(start, start + band.bytesPerRow)
      bitmap.bits.set(dots, (y + row + 40) * 48 + x / 8)
    }
  }
  const { data, width, height } = decoded(bitmap)
  expect(jsQR(data, width, height)?.data).toBe(content)
})

test("the preview's picture is black on white, top row first", () => {
  const bits = new Uint8Array(48 * 2)
  bits[0] = 0x80
  const { data, width, height } = decoded({ bits, bytesPerRow: 48, rows: 2 })
  expect([width, height]).toEqual([384, 2])
  expect([...data.subarray(0, 4)]).toEqual([0, 0, 0, 255])
  expect(data.subarray(4).every((byte) => byte === 255)).toBe(true)
})

test.each(["skia.surface", "skia.readPixels"] as const)(
  "a failure of %s leaks nothing, and the next slip is drawn",
  async (fault) => {
    const draw = () =>
      rastersOf("அரிசி", { strictMode: true, strictQuality: "high" })
    await load("@/services/job-builder").loadJobBuilder()
    const before = phone.skia.liveObjects()

    phone.faults.add(fault)
    await expect(draw()).rejects.toMatchObject({ code: "drawingFailed" })
    expect(phone.skia.liveObjects()).toBe(before)

    phone.faults.clear()
    expect(await draw()).not.toEqual([])
  },
)

test("Skia is told the locale of Japanese, and of nothing else", async () => {
  const { prototype } = phone.canvasKit.ParagraphBuilder
  const pushStyle = jest.spyOn(prototype, "pushStyle")
  const locales = async (text) => {
    pushStyle.mockClear()
    await rastersOf(text)
    return pushStyle.mock.calls.map(([style]) => style.locale)
  }
  expect(await locales("直売所のお米")).toEqual(["ja-JP"])
  expect(await locales("欢迎光临")).toEqual([undefined])
  pushStyle.mockRestore()
})
