import {
  codesOn,
  isAmount,
  missingFrom,
  wordsOn,
} from "@/scripts/bench/documents/readers"
import { madeSample } from "@/scripts/bench/documents/samples"
import {
  dotsOf,
  draw,
  heading,
  shareOf,
  sketched,
  STORED,
} from "@/tests/lib/raster/sketches"
import { loadKit } from "@/tests/support/slips"

describe("screenshots and a photographed note", () => {
  test.each(STORED)("$name prints black words on white", async (sample) => {
    const dots = await dotsOf(sample.file)
    const missing = missingFrom(wordsOn(dots), sample.words)
    expect(missing.length).toBeLessThanOrEqual(0.1 * sample.words.length)
    expect(missing.filter(isAmount)).toEqual([])
    expect(shareOf(dots)).toBeLessThan(0.15)
    expect(codesOn(dots)).toEqual(sample.codes)
  })
})

test("a barcode with wide bars at both ends scans from a card of its own", async () => {
  const { file, codes } = madeSample(await loadKit(), 9026)
  expect(codesOn(await dotsOf(file))).toEqual(codes)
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

test.each([
  ["red on blue", "#2060e0", "#e02020"],
  ["yellow on white", "#ffffff", "#ffee30"],
  ["green on red", "#e03030", "#209030"],
])(
  "words in %s, of about one brightness, print black on white",
  async (_, page, colour) => {
    const file = await sketched(
      page,
      500,
      (sketch) => {
        sketch.write("Fresh bread 45.50", 100, 200, { size: 70, colour })
        sketch.write("Sale today", 100, 350, { size: 70, colour })
      },
      85,
    )
    const dots = await dotsOf(file)
    expect(wordsOn(dots)).toEqual(["Fresh", "bread", "45.50", "Sale", "today"])
    expect(shareOf(dots)).toBeLessThan(0.1)
  },
)

describe("a logo on a transparent background", () => {
  const disc = (sketch, colour) => sketch.fill([426, 0, 300, 300], colour, 150)

  test("white letters under a coloured disc print too", async () => {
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
})
