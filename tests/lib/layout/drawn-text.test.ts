import { FONT_SIZES, PAPER_WIDTHS, SCALES } from "@/lib/geometry"
import { LANGUAGES } from "@/lib/locales/languages"
import { threshold } from "@/lib/raster/threshold"
import { outgrowsCodePage } from "@/lib/slip/compose"
import {
  blocksOf,
  boxes,
  compose,
  freshBuilder,
  inkOf,
  latin,
  linesOf,
  loadRasterizer,
  elementsOf,
  print,
  run,
} from "@/tests/support/slips"

const SAMPLES = {
  en: "“Thanks” – it’s £4…",
  ta: "ஸ்ரீ முருகன் கௌரி பூஜை ௧௨ ௹",
  es: "¡Gracias! ¿Añadir más? 5 €",
  id: "Terima kasih, Rp 15.000",
  ja: "合計「おにぎり」コーヒー ｾﾞﾘｰ ￥５００円。",
  ms: "Jumlah RM12.50",
  pt: "Pão, ações e maçã nº 3",
  bn: "পূর্ণিমা কিঁ রাষ্ট্র শ্রদ্ধা ৳৪৫০।",
  ru: "«Берёзка» Йод № 5 — 45 ₽",
  it: "Caffè, più tè. È così",
  fr: "Œufs, crème brûlée à Noël",
  ar: "شُكْراً لزيارتكم، أهلاً؟ ١٢٫٥٠",
  he: "שָׁלוֹם, סה״כ ₪12",
  currencies: "₹ € ₽ ৳ ₪ ₩ ₫ ₱ ₦ ₺ ₴ ₸ ₵ ₡ ₨ ฿ ¥ ¢ ﷼",
  symbols: "✓ ★ → ☎ 🙂 👍🏽 ❤️ 1️⃣ ┌─┐",
}

const hintShows = (text, changes?) => {
  const { order, setup } = compose(text, changes)
  return outgrowsCodePage(order, setup)
}

beforeEach(() => boxes.clear())

test("a character that no font has counts as a box", async () => {
  await print("Ꭰ")
  expect([...boxes]).toEqual([0x13a0])
})

test.each([
  ["மொத்தம் 450", ["மொத்தம்", "450"]],
  ["মোট 80", ["মোট", "80"]],
  ["合計 ¥500", ["合計", "¥500"]],
])("%s is drawn by the word, and hints", async (text, runs) => {
  const { paper, dots } = await print(text)
  expect(elementsOf(paper, "text")).toEqual([])
  expect(inkOf(dots()).dots).toBeGreaterThan(300)
  expect(await linesOf(text)).toEqual([runs])
  expect([...boxes]).toEqual([])
  expect(hintShows(text)).toBe(true)
  expect(hintShows(text, { strictMode: true })).toBe(false)
})

test("a vowel sign that is typed after its letter is drawn before it", async () => {
  const sign = { right: 16 }
  const ke = inkOf((await print("கெ")).dots(), sign)
  expect(inkOf((await print("மெ")).dots(), sign)).toEqual(ke)
  expect(inkOf((await print("க")).dots(), sign)).not.toEqual(ke)
})

test("text that the code page has brings no hint", () => {
  expect(hintShows("\ufeffCafe\u0301\t1\u202f000\r\n")).toBe(false)
  expect(hintShows("Да", { codePage: 866 })).toBe(false)
})

test.each([...LANGUAGES, "ar", "he", "currencies", "symbols"])(
  "%s prints with no box and no question mark",
  async (name) => {
    const text = SAMPLES[name]
    for (const strictMode of [false, true]) {
      const composed = compose(text, { strictMode })
      const { paper, dots } = await run(composed, await freshBuilder())
      expect(paper.lines.join("").split("?").length).toBeLessThanOrEqual(
        text.split("?").length,
      )
      expect(inkOf(dots()).dots).toBeGreaterThan(500)
    }
    expect([...boxes]).toEqual([])
  },
)

test.each(
  ["ஸ்ரீ கௌ ஜூ", "কিঁ ষ্ট্র পূর্ণিমা", "إِيٍّ لَأُ ر", "ךָ שָׁלוֹם", "ป๊ำ ปู่", "ЙẶÇ"].flatMap(
    (text) => FONT_SIZES.map((size) => [text, size]),
  ),
)("no sign of %s is clipped at size %s", async (text, fontSize) => {
  const rasterizer = await loadRasterizer()
  for (const align of ["left", "right"]) {
    const changes = { fontSize, align }
    const [{ line }] = await blocksOf(text, changes)
    const runs = line.runs.map((run) => ({ ...run, x: run.x + 32 }))
    const roomy = rasterizer.drawLine(
      { ...line, runs, widthDots: 448 },
      160,
      90,
    )
    const ink = inkOf((await print(text, changes)).dots())
    expect(ink.dots).toBe(inkOf(threshold(roomy)).dots)
  }
})

test("tails stay clear of the next line", async () => {
  const dots = (await print("முருகன்", { fontSize: "L" })).dots()
  expect(dots.rows - inkOf(dots).bottom).toBeGreaterThanOrEqual(2)
})

test.each(["left", "center", "right"])(
  "a drawn line stands %s as printer text would, with the printer set left",
  async (align) => {
    const drawn = await print("Total 450", { align, strictMode: true })
    const printed = await print("Total 450", { align })
    expect(latin(drawn.bytes)).toContain("\x1ba\x00\x1dv0")
    expect(drawn.dots()).toEqual(printed.dots())
  },
)

describe.each(["medium", "high"])("strict mode on %s", (strictQuality) => {
  const strict = { strictMode: true, strictQuality }

  test.each(FONT_SIZES)("draws size %s to its cells", async (fontSize) => {
    const { x, y } = SCALES[fontSize]
    for (const paperWidthDots of PAPER_WIDTHS) {
      const changes = { ...strict, fontSize, paperWidthDots }
      const { paper, dots } = await print("HHHHH\n\nHHHHH", changes)
      expect(elementsOf(paper, "text")).toEqual([])
      expect(paper.rows).toBe(3 * Math.max(30, 24 * y))
      const ink = inkOf(dots(), { bottom: paper.rows / 3 })
      expect(Math.ceil(ink.right / (12 * x))).toBe(5)
      expect(Math.abs(ink.bottom - ink.top - 17 * y)).toBeLessThanOrEqual(2)
    }
  })

  test("leaves no specks on bare paper", async () => {
    const text = Object.values(SAMPLES).join(" !\n")
    const { dots } = await print(text, { ...strict, paperWidthDots: 576 })
    expect(inkOf(dots(), { left: 540 }).dots).toBe(0)
  })
})

test("acceptance check 8: High draws the same glyphs as Medium, dithered", async () => {
  const draw = async (strictQuality) =>
    (await print("வணக்கம்", { strictMode: true, strictQuality })).dots()
  const [medium, high] = [await draw("medium"), await draw("high")]
  expect(high.bits).not.toEqual(medium.bits)
  for (const side of ["left", "right", "top", "bottom"]) {
    expect(Math.abs(inkOf(high)[side] - inkOf(medium)[side])).toBeLessThan(3)
  }
  expect(inkOf(high).dots / inkOf(medium).dots).toBeCloseTo(1, 0)
  expect([...boxes]).toEqual([])
})

test("5,000 characters at size L on High are drawn a line at a time", async () => {
  const text = Array.from({ length: 1000 }, (_, n) => `${1000 + n} `).join("")
  const heights = []
  const builder = await freshBuilder((rasterizer) => ({
    ...rasterizer,
    drawLine(line, rows, baseline) {
      heights.push(rows)
      return rasterizer.drawLine(line, rows, baseline)
    },
  }))
  const changes = { fontSize: "L", strictMode: true, strictQuality: "high" }
  const { paper } = await run(
    compose(text, { ...changes, feedLines: 0 }),
    builder,
  )
  expect(heights).toHaveLength(334)
  expect(Math.max(...heights)).toBeLessThan(100)
  expect(paper).toMatchObject({ rows: 334 * 48, leftover: 0 })
})
