import * as fc from "fast-check"
import {
  commandsIn,
  image,
  inkOf,
  elementsOf,
  png,
  print,
  qr,
} from "@/tests/support/slips"

const before = (...values) =>
  values.map((value) => ({ attachment: "beforeCopy", value }))

const FONT_B = "1B 4D 01"
const MARGIN_48 = "1D 4C 30 00"
const SPACING_4 = "1B 20 04"
const SIDEWAYS = "1B 56 01"
const BILL =
  "Basmati rice long grain 5kg\t1,445.50\nDal\t120.00\nTotal\t1,565.50"

test.each([
  ["Font B", 42, FONT_B, {}],
  ["Font B at size L", 21, FONT_B, { fontSize: "L" }],
  ["Font B on 80 mm", 64, FONT_B, { paperWidthDots: 576 }],
  ["a left margin", 28, MARGIN_48, {}],
  ["a print width", 20, "1D 57 F0 00", {}],
  ["letter spacing", 24, SPACING_4, {}],
  ["sideways text", 16, SIDEWAYS, {}],
  ["sideways text at size M", 16, SIDEWAYS, { fontSize: "M" }],
])("%s ends each price at column %i", async (_, columns, value, changes) => {
  const { paper } = await print(BILL, changes, before(value))
  for (const price of ["1,445.50", " 120.00", "1,565.50"]) {
    expect(paper.lines.find((line) => line.endsWith(price))).toHaveLength(
      columns,
    )
  }
})

test.each([FONT_B, MARGIN_48, SPACING_4, "1D 4C 25 00 1D 57 13 01"])(
  "after %s, a drawn row's price stands under a printer row's",
  async (value) => {
    const { paper, dots } = await print(
      "Dal\t120\n₹ Rice\t450\nOil\t120",
      {},
      before(value),
    )
    const [{ y: top }] = elementsOf(paper, "raster")
    const { y: bottom } = elementsOf(paper, "text").at(-1)
    const [set, drawn] = [{ bottom: top }, { top, bottom }].map((rows) =>
      inkOf(dots(), rows),
    )
    expect(Math.abs(set.right - drawn.right)).toBeLessThanOrEqual(3)
    expect(Math.abs(set.left - drawn.left)).toBeLessThanOrEqual(3)
  },
)

test.each([
  ["1B 45 01", "bold"],
  ["1B 2D 01", "underline"],
])(
  "an attached %s outlasts a heading and emphasised words",
  async (value, style) => {
    const { paper } = await print(
      "*Tea* and _bun_\nplain",
      {
        defaultText: "Corner Store",
        defaultTextLook: { size: "L", align: "center", bold: true },
      },
      before(value),
    )
    expect(paper.lines).toEqual(["Corner Store", "Tea and bun", "plain"])
    expect(
      elementsOf(paper, "text").filter((element) => !element[style]),
    ).toEqual([])
  },
)

test.each(["1B 45 01", "1B 2D 01"])(
  "an attached %s reaches drawn lines too",
  async (value) => {
    const inkWith = async (commands) =>
      inkOf((await print("மொத்தம் 450", {}, commands)).dots()).dots
    expect(await inkWith(before(value))).toBeGreaterThan(
      1.08 * (await inkWith([])),
    )
  },
)

test.each([{}, { strictMode: true }])(
  "line spacing moves every line, with %j",
  async (changes) => {
    const { paper } = await print("A\n\nB", changes, before("1B 33 50"))
    expect(paper.rows).toBe(240)
  },
)

test("a picture and a QR code keep within the margins, whole", async () => {
  const margins = before(MARGIN_48, "1D 57 20 01")
  const black = await print(image(png(100, 10, () => 0)), {}, margins)
  expect(inkOf(black.dots())).toMatchObject({ left: 48, right: 336 })
  const code = inkOf((await print(qr("hello"), {}, margins)).dots())
  expect(code.right - code.left).toBe(code.bottom - code.top)
  expect(Math.abs(code.left + code.right - 384)).toBeLessThanOrEqual(1)
})

test("whatever font, margins and spacing are attached, the printer wraps no line and the rows add up", async () => {
  const byte = (most) =>
    fc.nat(most).map((n) => n.toString(16).padStart(2, "0"))
  const setting = fc.oneof(
    fc.constantFrom(SIDEWAYS),
    fc.constantFrom(FONT_B, "1B 21 B9", "1B 40", "1B 74 11", "1D 21 77"),
    byte(40).map((n) => `1B 20 ${n}`),
    byte(90).map((n) => `1B 33 ${n}`),
    fc
      .tuple(fc.constantFrom("4C", "57"), byte(255), byte(1))
      .map((args) => `1D ${args.join(" ")}`),
  )
  await fc.assert(
    fc.asyncProperty(
      fc.array(setting, { maxLength: 4 }),
      fc.constantFrom("S", "M", "L"),
      async (values, fontSize) => {
        const { job, bytes, paper } = await print(
          `${BILL}\nCafé ₹5`,
          { fontSize, feedLines: 1 },
          before(...values),
        )
        const segments = [...job.slip(0)]
        const lineFeeds = commandsIn(bytes).filter((id) => id === "lineFeed")
        expect(paper.lines).toHaveLength(lineFeeds.length)
        expect(segments.reduce((sum, { rows }) => sum + rows, 0)).toBe(
          paper.rows,
        )
        expect(paper.leftover).toBe(0)
      },
    ),
    { seed: 5, numRuns: 80 },
  )
})
