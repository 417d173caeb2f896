import jsQR from "jsqr"

import { PAPER_WIDTHS } from "@/lib/geometry"
import { planQr } from "@/lib/raster/qr-code"
import {
  image,
  inkOf,
  isInked,
  loadKit,
  elementsOf,
  png,
  print,
  qr,
  rgbaOf,
} from "@/tests/support/slips"

const dotsOf = async (file, changes?) =>
  (await print(image(file), changes)).dots()
const shareOf = (dots) => inkOf(dots).dots / (dots.bits.length * 8)
const failure = (source) => print(source).catch(({ code }) => code)

/** A JPEG whose left half is black, with an EXIF orientation. */
async function photo(orientation: number) {
  const kit = await loadKit()
  const source = kit.MakeImageFromEncoded(
    png(128, 64, (x) => (x < 64 ? 0 : 255)),
  )
  const jpeg = source.encodeToBytes(kit.ImageFormat.JPEG, 100)
  source.delete()
  const exif = Buffer.from(
    `ffe10022 457869660000 4d4d002a00000008 0001 0112000300000001 000${orientation}0000 00000000`.replaceAll(
      " ",
      "",
    ),
    "hex",
  )
  return Buffer.concat([jpeg.subarray(0, 2), exif, jpeg.subarray(2)])
}

describe("pictures", () => {
  test("a transparent background is white", async () => {
    const ring = png(96, 96, (x, y) => {
      const radius = Math.hypot(x - 48, y - 48)
      return [0, 0, 0, radius > 30 && radius < 40 ? 255 : 0]
    })
    const dots = await dotsOf(ring)
    expect(isInked(dots, 192, 52)).toBe(true)
    const middle = { left: 130, right: 250, top: 130, bottom: 250 }
    expect(inkOf(dots, middle).dots).toBe(0)
    expect(inkOf(dots, { right: 60, bottom: 60 }).dots).toBe(0)
    expect(shareOf(dots)).toBeCloseTo((Math.PI * (1600 - 900)) / 96 ** 2, 1)
  })

  test.each([96, 288, 4000])(
    "%i rows go in bands of at most 24",
    async (rows) => {
      const { paper, dots } = await print(image(png(48, rows / 8, () => 0)))
      const bands = elementsOf(paper, "raster")
      expect(Math.max(...bands.map((band) => band.rows))).toBe(24)
      expect(paper).toMatchObject({ rows, lines: [], leftover: 0 })
      expect(dots().bits.every((byte) => byte === 0xff)).toBe(true)
    },
  )

  test("4,001 rows are too long", async () => {
    expect(await failure(image(png(384, 4001, () => 0)))).toBe("imageTooLong")
  })

  test("a photo stored sideways prints upright", async () => {
    const dots = await dotsOf(await photo(6))
    expect(dots.rows).toBe(768)
    expect(inkOf(dots, { bottom: 370 }).dots).toBeGreaterThan(0.99 * 384 * 370)
    expect(inkOf(dots, { top: 400 }).dots).toBeLessThan(0.01 * 384 * 370)
  })

  test("a 5000×2 strip is one row", async () => {
    const dots = await dotsOf(png(5000, 2, () => 0))
    expect(dots.rows).toBe(1)
    expect(shareOf(dots)).toBe(1)
  })

  test("a damaged or missing file is named as such", async () => {
    const files = [png(64, 64, (x, y) => (x * y) % 256), await photo(1)]
    for (const file of [
      new Uint8Array(),
      Buffer.from("<html>"),
      ...files.map((whole) => whole.subarray(0, whole.length - 30)),
    ]) {
      expect(await failure(image(file))).toBe("imageUnreadable")
    }
    expect(await failure({ kind: "image", imagePath: "x" })).toBe(
      "imageMissing",
    )
    expect(await failure({ kind: "image" })).toBe("empty")
  })

  test("a photo with a video after its end still prints", async () => {
    const file = Buffer.concat([await photo(1), Buffer.from("ftypmp42")])
    expect((await dotsOf(file)).rows).toBe(192)
  })

  test("thin lines of a large picture turn grey, and do not vanish", async () => {
    const stripes = png(3072, 160, (x) => (x % 8 === 0 ? 0 : 255))
    expect(shareOf(await dotsOf(stripes))).toBeCloseTo(1 / 8, 2)
  })

  test.each([
    [[255, 0, 0, 255], 1 - 0.299],
    [[0, 255, 0, 255], 1 - 0.587],
    [[0, 0, 0, 64], 64 / 255],
  ])("the colour %j inks its darkness", async (colour, darkness) => {
    const dots = await dotsOf(
      png(8, 8, () => colour),
      { paperWidthDots: 576 },
    )
    expect(dots.rows).toBe(576)
    expect(shareOf(dots)).toBeCloseTo(darkness, 2)
  })
})

describe.each(PAPER_WIDTHS)("QR codes on %i dots", (paperWidthDots) => {
  const varied = (alphabet, length) =>
    Array.from(
      { length },
      (_, n) => alphabet[(n * n + n * 7) % alphabet.length],
    ).join("")

  async function scan(content, changes = {}) {
    const { dots, mayNotScan } = await print(qr(content), {
      paperWidthDots,
      ...changes,
    })
    const sheet = dots()
    const read = jsQR(rgbaOf(sheet), paperWidthDots, sheet.rows, {
      inversionAttempts: "dontInvert",
    })
    const ink = inkOf(sheet)
    const moduleDots = (ink.right - ink.left) / (17 + 4 * read?.version)
    return { text: read?.data, ink, moduleDots, mayNotScan }
  }

  test.each([400, 500])(
    "%i ASCII characters read back from whole modules of 3 dots or more",
    async (length) => {
      const content = varied("abcdefghijklmnopqrstuvw/?=&", length)
      const { text, moduleDots, mayNotScan } = await scan(content)
      expect(text).toBe(content)
      expect(moduleDots % 1).toBe(0)
      expect(moduleDots).toBeGreaterThanOrEqual(3)
      expect(mayNotScan).toBe(false)
    },
  )

  test.each([
    "7",
    "upi://pay?pa=shop@bank&am=450&tn=அரிசி",
    "BEGIN:VCARD\r\nFN:山田 🙂 שלום e\u0301\r\nEND:VCARD",
  ])("%j reads back, centred at about 60%%", async (content) => {
    const { text, ink, moduleDots } = await scan(content, { align: "right" })
    expect(text).toBe(content)
    expect(Math.abs(ink.left + ink.right - paperWidthDots)).toBeLessThan(2)
    const width = ink.right - ink.left
    expect(Math.abs(width - 0.6 * paperWidthDots)).toBeLessThanOrEqual(
      width / moduleDots / 2,
    )
    expect(ink.top).toBe(4 * moduleDots)
  })

  test.each(["Café São João", "Ñandú 5 €", "Чай 150", "合計 ¥500", "அரிசி 🙂"])(
    "%j reads back in any script",
    async (content) => {
      expect((await scan(content)).text).toBe(content)
    },
  )

  test("only a code beyond ASCII names its character set", async () => {
    const kindsIn = async (content) => {
      const sheet = (await print(qr(content), { paperWidthDots })).dots()
      const { chunks } = jsQR(rgbaOf(sheet), paperWidthDots, sheet.rows)
      return chunks.map(({ type }) => type)
    }
    expect(await kindsIn("cafe")).toEqual(["byte"])
    expect(await kindsIn("café")).toEqual(["eci", "byte"])
  })

  test("500 Tamil letters read back, with a warning on narrow paper", async () => {
    const content = varied("அஆஇஈஉஊஎஏஐகஙசஞ", 500)
    expect(await scan(content)).toMatchObject({
      text: content,
      mayNotScan: paperWidthDots === 384,
    })
  })

  test("500 emoji fit the paper, and one more is refused", async () => {
    const { size, moduleDots } = planQr("🙂".repeat(500), paperWidthDots)
    expect((size + 8) * moduleDots).toBeLessThanOrEqual(paperWidthDots)
    expect(await failure(qr("🙂".repeat(501)))).toBe("qrTooLong")
  })
})
