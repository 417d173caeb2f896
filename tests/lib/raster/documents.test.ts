import { dither } from "@/lib/raster/dither"
import { photo } from "@/scripts/bench/inputs"
import { photoFile } from "@/scripts/bench/photo-file"
import {
  dotsOf,
  draw,
  heading,
  shareOf,
  sketched,
  stored,
} from "@/tests/lib/raster/sketches"
import { inkOf, isInked, png } from "@/tests/support/slips"

describe("a screenshot", () => {
  test("the same page prints alike on a light, a dark and a blue background", async () => {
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

test("words that differ from their background in hue alone print as black ones do", async () => {
  const [black, ...coloured] = await Promise.all(
    [
      ["#ffffff", "#000000"],
      ["#2060e0", "#e02020"],
      ["#ffffff", "#ffee30"],
    ].map(async ([page, colour]) => {
      const file = await sketched(page, 300, (sketch) =>
        sketch.write("Fresh bread 45.50", 100, 200, { size: 70, colour }),
      )
      return (await draw(file)).bitmap
    }),
  )
  for (const dots of coloured) {
    expect(inkOf(dots).dots / inkOf(black).dots).toBeGreaterThan(0.85)
    expect(inkOf(dots).dots / inkOf(black).dots).toBeLessThan(1.15)
  }
})

test("blank paper is dropped at the ends, and shortened between", async () => {
  const file = await sketched("#101010", 3000, (sketch) => {
    sketch.write("TOTAL", 576, 900, heading("#ffffff"))
    sketch.write("PAID", 576, 2100, heading("#ffffff"))
  })
  const dots = await dotsOf(file)
  const { top, bottom } = inkOf(dots)
  expect([top, dots.rows - bottom]).toEqual([12, 12])
  expect(dots.rows).toBeLessThan(2 * 12 + 2 * 30 + 32)
  expect(dots.rows).toBeGreaterThan(2 * 12 + 2 * 25 + 31)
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

describe("logos", () => {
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
    "a white logo on a transparent background prints as a black one does: %s",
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

  test.each([
    ["large", 380, [0]],
    ["heavy and tightly set", 170, [0, 6, 12]],
  ])("%s coloured letters print solid", async (_, size, shifts) => {
    const [red, black] = await Promise.all(
      ["#c02020", "#000000"].map((colour) =>
        sketched("#ffffff", 400, (sketch) => {
          for (const shift of shifts)
            sketch.write(
              size > 200 ? "RAVI" : "WHOLESALE",
              570 + shift,
              330 + shift,
              { ...heading(colour), size },
            )
        }),
      ),
    )
    const solid = inkOf((await draw(black, "photo")).bitmap).dots
    expect(inkOf((await draw(red)).bitmap).dots / solid).toBeCloseTo(1, 1)
  })

  test("a round badge that touches the picture's edge prints its words alone", async () => {
    const file = await sketched("#ffffff", 900, (sketch) => {
      sketch.fill([126, 0, 900, 900], "#b01030", 450)
      sketch.write("CORNER STORE", 576, 490, heading("#ffffff"))
    })
    expect((await draw(file)).bitmap.rows).toBeLessThan(2 * 12 + 32)
  })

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
