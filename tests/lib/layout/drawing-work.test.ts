import { slipSource } from "@/lib/slip/slip-source"
import {
  blocksOf,
  compose,
  freshBuilder,
  inkOf,
  latin,
  print,
  run,
} from "@/tests/support/slips"

const scattered = (first, count, length, seed = 0) =>
  Array.from({ length }, (_, n) =>
    String.fromCodePoint(
      first + ((((n + seed) * (n + seed + 7)) % 8191) % count),
    ),
  ).join("")
const tamilWord = (n) => scattered(0xbae, 8, 6, 10 * n)
const rows = (write) =>
  Array.from({ length: 280 }, (_, n) => write(n)).join("\n")

/** The characters handed to Skia for each of the first ten lines. */
async function firstWork(text, changes) {
  const steps = [0]
  const count = (some) => (steps[steps.length - 1] += some.length)
  const builder = await freshBuilder((rasterizer) => ({
    ...rasterizer,
    measure: (word) => (count(word), rasterizer.measure(word)),
    drawLine(line, ...rest) {
      line.runs.forEach((one) => count(one.text))
      steps.push(0)
      return rasterizer.drawLine(line, ...rest)
    },
  }))
  const { order, setup } = compose(text, changes)
  const job = await builder.build(slipSource(order), setup)
  const segments = job.slip(0)[Symbol.iterator]()
  while (steps.length <= 10 && !segments.next().done);
  return steps
}

describe.each([
  ["a Tamil price list", rows((n) => `${tamilWord(n)} ${n}.50`), {}],
  [
    "a padded Tamil bill",
    rows((n) => `${tamilWord(n)}    ${n}.50`),
    { tidyLayout: false },
  ],
  [
    "a Tamil bill with a letter of the page",
    rows((n) => `${tamilWord(n)} ½\t${n}`),
    {},
  ],
  ["a Tamil paragraph", rows(tamilWord).replaceAll("\n", " "), {}],
  ["unspaced Thai", scattered(0xe01, 46, 5000), {}],
  ["unspaced Khmer", scattered(0x1780, 35, 5000), {}],
  ["unspaced Arabic", scattered(0x628, 18, 5000), {}],
  [
    "Strict High",
    rows((n) => `Item\t${n}.50`),
    { strictMode: true, strictQuality: "high" },
  ],
])("the first lines of %s", (_, text, changes) => {
  test("take no more shaping than a short text's", async () => {
    const total = (steps) => steps.reduce((sum, step) => sum + step)
    const long = await firstWork(text, changes)
    const short = await firstWork(text.slice(0, 500), changes)
    expect(total(long)).toBeLessThan(1.5 * total(short))
    expect(Math.max(...long)).toBeLessThan(1500)
  })
})

test("Chinese mode is left for a letter far down a drawn slip, and only for one that is sent", async () => {
  const drawn = "合計 ¥500\n".repeat(30)
  expect(latin((await print(drawn)).bytes)).not.toMatch(/\x1c\.[\x1b\x1d]/)
  const { bytes } = await print(`${drawn}\n\nCafé`, { tidyLayout: false })
  expect(latin(bytes)).toMatch(/\x1c\.\x1d!\0\n\nCaf\x82\n/)
})

test.each([
  ["合計 コーヒー", "en", true],
  ["コーヒー\n合計", "en", true],
  ["合計 500円", "en", true],
  ["合計", "ja", true],
  ["欢迎光临", "en", false],
])(
  "the kanji of %j in an app set to %s are Japanese: %s",
  async (text, language, expected) => {
    const blocks = await blocksOf(text, { language })
    expect(blocks.at(-1).line.isJapanese).toBe(expected)
  },
)

test("a pale emoji survives Strict Medium, and pale letters are still thresholded", async () => {
  const pale = (rasterizer) => ({
    ...rasterizer,
    drawLine(...args) {
      const pixels = rasterizer.drawLine(...args)
      return {
        ...pixels,
        data: pixels.data.map((level) => Math.max(level, 190)),
      }
    },
  })
  const composed = compose("Tea 🙂", { strictMode: true })
  const dots = (await run(composed, await freshBuilder(pale))).dots()
  expect(inkOf(dots, { right: 48 }).dots).toBe(0)
  expect(inkOf(dots, { left: 48 }).dots).toBeGreaterThan(15)
})
