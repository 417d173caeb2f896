import jsQR from "jsqr"

import { dither } from "@/lib/raster/dither"
import { drawPicture } from "@/lib/raster/picture"
import { defaultSettings } from "@/lib/settings"
import {
  codesOn,
  isAmount,
  missingFrom,
  wordsOn,
} from "@/scripts/bench/documents/readers"
import { madeSample, storedSamples } from "@/scripts/bench/documents/samples"
import { startSketch } from "@/scripts/bench/documents/sketch"
import { photo } from "@/scripts/bench/inputs"
import { photoFile } from "@/scripts/bench/photo-file"
import {
  image,
  inkOf,
  isInked,
  loadKit,
  loadRasterizer,
  png,
  print,
  rgbaOf,
} from "@/tests/support/slips"

const STORED = storedSamples()
const stored = (name) => STORED.find((sample) => sample.name === name)
const PAYMENT = "upi://pay?pa=shop@example&pn=Corner Store"

const draw = async (file, treatment = "auto", widthDots = 384) =>
  drawPicture(
    async () => file,
    { widthDots, treatment },
    await loadRasterizer(),
  )
const dotsOf = async (file, changes?) =>
  (await print(image(file), changes)).dots()
const shareOf = (dots, area?) =>
  inkOf(dots, area).dots /
  (area
    ? (area.right - area.left) * (area.bottom - area.top)
    : dots.bits.length * 8)
const scan = (dots) =>
  jsQR(rgbaOf(dots), dots.bytesPerRow * 8, dots.rows, {
    inversionAttempts: "dontInvert",
  })?.data

/** A picture three pixels to the dot. With no `ground` it is transparent. */
async function sketched(ground, height, paint, ...jpeg) {
  const sketch = startSketch(await loadKit(), 1152, height)
  if (ground) sketch.fill([0, 0, 1152, height], ground)
  paint(sketch)
  return sketch.finish(...jpeg)
}

const heading = (colour) => ({ size: 110, colour, bold: true, anchor: 0.5 })

describe("field case 36", () => {
  test.each(STORED)("$name prints black words on white", async (sample) => {
    const dots = await dotsOf(sample.file)
    const missing = missingFrom(wordsOn(dots), sample.words)
    expect(missing.length).toBeLessThanOrEqual(0.1 * sample.words.length)
    expect(missing.filter(isAmount)).toEqual([])
    expect(shareOf(dots)).toBeLessThan(0.15)
    expect(codesOn(dots)).toEqual(sample.codes)
  })

  test("the same page prints alike on a light, a dark and a blue ground", async () => {
    const [light, ...others] = await Promise.all(
      ["light", "dark", "blue"].map((theme) =>
        dotsOf(stored(`screen-${theme}.png`).file),
      ),
    )
    for (const other of others) {
      const bits = light.bits.map((byte, at) => byte ^ other.bits[at])
      expect(inkOf({ ...light, bits }).dots).toBeLessThan(
        inkOf(light).dots / 20,
      )
    }
  })

  test("the disc and the large amount's strokes are solid", async () => {
    const dots = await dotsOf(stored("screen-dark.png").file)
    expect(shareOf(dots, { left: 176, right: 208, top: 72, bottom: 104 })).toBe(
      1,
    )
    // The stem of the 1 in 1,250.00.
    expect(
      shareOf(dots, { left: 137, right: 140, top: 168, bottom: 182 }),
    ).toBe(1)
  })
})

test.each([1, 2, 3, 5, 9, 10])(
  "made picture %i is read, and its code scans, on 80 mm too",
  async (seed) => {
    const { file, words, codes } = madeSample(await loadKit(), seed)
    const { bitmap, treatment } = await draw(file, "auto", 576)
    expect(treatment).toBe("document")
    expect(missingFrom(wordsOn(bitmap), words).length).toBeLessThan(
      words.length / 4,
    )
    expect(codesOn(bitmap)).toEqual(codes)
  },
)

test("blank paper is dropped at the ends, and shortened between", async () => {
  const file = await sketched("#101010", 3000, (sketch) => {
    sketch.write("TOTAL", 576, 900, heading("#ffffff"))
    sketch.write("PAID", 576, 2100, heading("#ffffff"))
  })
  const dots = await dotsOf(file)
  const { top, bottom } = inkOf(dots)
  expect([top, dots.rows - bottom]).toEqual([12, 12])
  expect(dots.rows).toBeLessThan(2 * 12 + 2 * 30 + 32)
  expect(wordsOn(dots)).toEqual(["TOTAL", "PAID"])
})

test("a sheet that lies askew on a table is paper, not a shape", async () => {
  const paint = (sketch) => {
    sketch.canvas.rotate(12, 576, 700)
    sketch.fill([200, 200, 750, 1000], ["#e8e4d8", "#b8b4a8"])
    sketch.write("Rice 5 kg", 576, 500, { ...heading("#202040"), bold: false })
  }
  const file = await sketched(["#806040", "#403020"], 1400, paint, 70, 10)
  const { bitmap } = await draw(file, "document")
  expect(inkOf(bitmap).dots).toBeGreaterThan(500)
  expect(inkOf(bitmap).dots).toBeLessThan(3000)
})

describe("a QR code in a picture scans", () => {
  const onCard = (side, padding) => (sketch) => {
    const [left, card] = [576 - side / 2, side + 2 * padding]
    sketch.fill([left - padding, 200 - padding, card, card], "#ffffff")
    sketch.qr(PAYMENT, left, 200, side)
  }

  test.each([
    ["alone on a dark page", "#121212", onCard(600, 60)],
    ["with a thin white edge", "#121212", onCard(850, 14)],
    ["when it is too fine for the paper", "#ffffff", onCard(200, 0)],
    ["white on purple", "#5f259f", (s) => s.qr(PAYMENT, 300, 200, 550, "#fff")],
    ["white on nothing", null, (s) => s.qr(PAYMENT, 300, 200, 250, "#fff")],
  ])("%s", async (_, ground, paint) => {
    const dots = await dotsOf(await sketched(ground, 1300, paint))
    expect([scan(dots), ...codesOn(dots)]).toEqual([PAYMENT, PAYMENT])
  })

  test("enlarged, it covers none of the words beside it", async () => {
    const file = await sketched("#ffffff", 600, (sketch) => {
      sketch.qr(PAYMENT, 880, 100, 200)
      for (const [line, word] of ["Green", "Market", "Street"].entries())
        sketch.write(word, 60, 150 + 90 * line, { size: 60, colour: "#000" })
    })
    const dots = await dotsOf(file)
    expect(scan(dots)).toBe(PAYMENT)
    expect(missingFrom(wordsOn(dots), ["Green", "Market", "Street"])).toEqual(
      [],
    )
  })

  describe.each(["small", "medium", "full"])(
    "in a %s default text picture",
    (pictureSize) => {
      test.each([
        ["a screenshot", async () => stored("screen-qr.png")],
        ["a photo", async () => madeSample(await loadKit(), 5)],
      ])("from %s", async (_, load) => {
        const { file, codes } = await load()
        const { defaultTextLook } = defaultSettings(false)
        const { dots } = await print("Tea 15", {
          defaultTextPicture: image(file).imagePath,
          defaultTextLook: { ...defaultTextLook, pictureSize, align: "center" },
        })
        expect([scan(dots()), ...codesOn(dots())]).toEqual([...codes, ...codes])
      })
    },
  )
})

describe("field case 37", () => {
  const disc = (sketch, colour) => sketch.fill([426, 0, 300, 300], colour, 150)
  const inDisc = (width) => {
    const dots = (pixels) => Math.round((pixels * width) / 1152)
    return {
      left: dots(490),
      right: dots(660),
      top: dots(70),
      bottom: dots(230),
    }
  }

  test.each(["auto", "photo", "document"])(
    "a white logo on a transparent ground prints as a black one does: %s",
    async (treatment) => {
      const [white, black] = await Promise.all(
        ["#ffffff", "#000000"].map(async (colour) => {
          const file = await sketched(null, 500, (sketch) => {
            disc(sketch, colour)
            sketch.write("CORNER", 576, 450, heading(colour))
          })
          return (await draw(file, treatment)).bitmap
        }),
      )
      expect(shareOf(white, inDisc(384))).toBe(1)
      expect(inkOf(white).dots / inkOf(black).dots).toBeCloseTo(1, 1)
    },
  )

  test("white letters under a coloured mark print too", async () => {
    const file = await sketched(null, 500, (sketch) => {
      disc(sketch, "#d02020")
      sketch.write("CORNER", 576, 450, heading("#ffffff"))
    })
    expect(wordsOn(await dotsOf(file))).toContain("CORNER")
  })

  test("the white of a sticker stays white", async () => {
    const file = await sketched(null, 900, (sketch) => {
      sketch.fill([126, 0, 900, 900], "#ffffff", 450)
      sketch.write("CORNER", 576, 480, heading("#000000"))
    })
    expect(wordsOn(await dotsOf(file))).toEqual(["CORNER"])
    expect(shareOf((await draw(file, "photo")).bitmap)).toBeLessThan(0.05)
  })

  test.each([128, 256, 384])(
    "a logo with solid shapes and a fade stays solid at %i dots",
    async (width) => {
      const file = await sketched("#ffffff", 640, (sketch) => {
        disc(sketch, "#0057d9")
        sketch.write("CORNER STORE", 576, 450, heading("#000000"))
        sketch.fill([100, 520, 952, 90], ["#000000", "#ffffff"])
      })
      const { bitmap, treatment } = await draw(file, "auto", width)
      expect(treatment).toBe("document")
      expect(shareOf(bitmap, inDisc(width))).toBe(1)
      expect(isInked(bitmap, width / 4, inkOf(bitmap).bottom - 3)).toBe(true)
    },
  )

  test("dark letters on a coloured badge stay apart from it", async () => {
    const file = await sketched("#ffffff", 700, (sketch) => {
      sketch.fill([276, 0, 600, 600], "#ef6c00", 300)
      sketch.write("H", 576, 380, { ...heading("#000000"), size: 240 })
    })
    const { bitmap } = await draw(file, "document")
    expect(
      shareOf(bitmap, { left: 150, right: 234, top: 20, bottom: 50 }),
    ).toBe(1)
    const letter = { left: 160, right: 224, top: 68, bottom: 126 }
    expect(shareOf(bitmap, letter)).toBeLessThan(0.75)
  })

  test.each([
    ["white", "auto", () => 255],
    ["transparent", "auto", () => [0, 0, 0, 0]],
    ["a pale grey", "document", () => 240],
  ])(
    "a picture that is all %s is refused as blank",
    async (_, treatment, colour) => {
      await expect(draw(png(64, 64, colour), treatment)).rejects.toMatchObject({
        code: "imageBlank",
      })
    },
  )
})

describe("a picture with no writing is a photo", () => {
  const dithered = dither(photo(384, 300))

  test.each([
    ["flat grey", png(96, 96, () => 230)],
    ["black", png(96, 96, () => 0)],
    ["a fade", png(256, 96, (x) => x)],
    ["stripes", png(384, 96, (x) => (x & 4 ? 0 : 255))],
    ["a chessboard", png(384, 384, (x, y) => ((x ^ y) & 16 ? 0 : 255))],
    [
      "a disc",
      png(96, 96, (x, y) => (Math.hypot(x - 48, y - 48) < 30 ? 90 : 255)),
    ],
    ["a grainy scene", photoFile(576, 400)],
    [
      "one already dithered",
      png(384, 300, (x, y) => (isInked(dithered, x, y) ? 0 : 255)),
    ],
  ])("%s", async (_, file) => {
    expect(await draw(file)).toEqual(await draw(file, "photo"))
  })

  test("and is dithered dot for dot from its greys", async () => {
    const { data } = photo(384, 300)
    const file = png(384, 300, (x, y) => data[4 * (y * 384 + x) + 1])
    expect((await draw(file)).bitmap).toEqual(dithered)
  })

  test("a screenshot is one too if that is asked for", async () => {
    const { bitmap } = await draw(stored("screen-dark.png").file, "photo")
    expect(bitmap.rows).toBe(853)
    expect(shareOf(bitmap)).toBeGreaterThan(0.8)
  })
})
