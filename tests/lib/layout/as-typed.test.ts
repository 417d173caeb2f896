import { sliceRows } from "@/lib/raster/bitmap"
import { endsOf, sketchOf } from "@/tests/support/paper-words"
import * as slips from "@/tests/support/slips"

const { inkOf, loadJobBuilder, elementsOf } = slips
const [blocksOf, linesOf, print] = [
  slips.blocksOf,
  slips.linesOf,
  slips.print,
].map(
  (call) => (text, changes?) => call(text, { tidyLayout: false, ...changes }),
)

const codePoints = (text) => [...text].length
const graphemes = (text) => [...new Intl.Segmenter().segment(text)].length
const terminalCells = (text) =>
  codePoints(text) + (text.match(/[\u3040-\u9fff]/g)?.length ?? 0)

function bill(rows, columns = 32, count = codePoints) {
  const padding = (row) => " ".repeat(columns - count(row.join("")))
  return rows.map((row) => row.join(padding(row))).join("\n")
}

/** The dots of each line on paper. */
async function lineDots(text, changes = {}) {
  const dots = (await print(text, changes)).dots()
  const { lineDrawer } = await loadJobBuilder()
  const heights = (await blocksOf(text, changes)).flatMap((block) =>
    block.kind === "text"
      ? block.lines.map(() => (block.style.size === "S" ? 30 : 48))
      : lineDrawer.draw(block.line).rows,
  )
  let top = 0
  return heights.map((rows) => sliceRows(dots, top, (top += rows)))
}

/** Where the ink of each line ends, looking no further than `right`. */
async function ends(text, changes = {}, right = undefined) {
  const lines = await lineDots(text, changes)
  expect(lines).toHaveLength(text.split("\n").length)
  return lines.map((dots) => inkOf(dots, { right }).right)
}

const spread = (values) => Math.max(...values) - Math.min(...values)

test("a drawn price stands over a printed one", async () => {
  const text = "Rice            ₹450\nDal              120"
  const { paper } = await print(text)
  expect(paper.elements[0].kind).toBe("raster")
  expect(elementsOf(paper, "text")).toMatchObject([
    { text: "Dal              120", y: 30 },
  ])
  const [drawn, printed] = await ends(text)
  expect(drawn).toBe(printed)
  expect(Math.ceil(drawn / 12)).toBe(20)
})

const TAMIL = [
  ["அரிசி 5kg", "₹450.00"],
  ["துவரம் பருப்பு", "120.50"],
  ["Sugar", "45.00"],
  ["மொத்தம்", "ரூ.615.50"],
]
const BENGALI = [
  ["মসুর ডাল", "৳120"],
  ["Soap", "30"],
  ["সরিষার তেল", "2,100"],
]
const JAPANESE = [
  ["おにぎり", "¥240"],
  ["Coffee", "¥380"],
  ["ｺｰﾋｰ ｾﾞﾘｰ", "¥1,150"],
]
const MIXED = [
  ["Хлеб", "40"],
  ["Tea 🙂", "10"],
  ["Ọ̀gẹ̀dẹ̀", "₦500"],
  ["Dal", "120"],
]

describe.each([
  ["Tamil", TAMIL, codePoints],
  ["Tamil, padded by letters", TAMIL, graphemes],
  ["Bengali", BENGALI, codePoints],
  ["Japanese", JAPANESE, codePoints],
  ["Japanese, padded as in a terminal", JAPANESE, terminalCells],
  ["mixed", MIXED, codePoints],
])("%s prices end in one column", (_, rows, count) => {
  test.each([
    [32, {}],
    [28, { align: "center" }],
    [48, { paperWidthDots: 576, strictMode: true, strictQuality: "high" }],
    [24, { paperWidthDots: 576, fontSize: "L" }],
  ])("%i columns, %j", async (columns, changes) => {
    const rights = await ends(bill(rows, columns, count), changes)
    expect(spread(rights)).toBeLessThanOrEqual(1)
  })
})

test("a heading over the prices ends with them", async () => {
  const rights = await ends(bill([["பொருள்", "விலை"], ...TAMIL]))
  expect(spread(rights)).toBeLessThanOrEqual(3)
})

test("a name that is a little too long is narrowed, and its price keeps the column", async () => {
  const text = bill(
    [
      ["மொத்தம்", "210.00"],
      ["Sugar", "45.00"],
    ],
    15,
  )
  expect(spread(await ends(text))).toBeLessThanOrEqual(1)
})

test("a row that was padded past the margin keeps its price at the margin", async () => {
  expect(
    await endsOf(/\d\.\d\d$/, bill(TAMIL.slice(0, 2), 40), {
      tidyLayout: false,
    }),
  ).toEqual([32, 32])
})

test("rows that were not lined up keep their own spaces", async () => {
  const text = "அரிசி  450\nதுவரம் பருப்பு  120"
  expect(await sketchOf(text, { tidyLayout: false })).toEqual(text.split("\n"))
})

describe("right-to-left prices", () => {
  const ARABIC = [
    ["سكر", "45.00"],
    ["أرز بسمتي 5kg", "120.50"],
    ["زيت", "7.20"],
    ["المجموع", "172.70 ر.س"],
  ]
  const HEBREW = [
    ["לחם", "45.00"],
    ["חלב 3%", "120.50"],
    ["סך הכל", "₪1,165.50"],
  ]

  describe.each([
    ["Arabic", ARABIC],
    ["Hebrew", HEBREW],
  ])("in %s end in one column, as the names do", (_, rows) => {
    test.each([
      [32, { align: "right" }],
      [30, { align: "left" }],
      [48, { align: "right", paperWidthDots: 576, strictMode: true }],
    ])("%i columns, %j", async (columns, changes) => {
      const text = bill(rows, columns)
      const prices = await ends(text, changes, 140)
      expect(Math.min(...prices)).toBeGreaterThan(100)
      expect(spread(prices)).toBeLessThanOrEqual(1)
      expect(spread(await ends(text, changes))).toBeLessThanOrEqual(4)
    })
  })

  const rightEdges = async (text, pattern) =>
    (await blocksOf(text, { align: "right" })).map(({ line }) => {
      const { x, width } = line.runs.find((run) => pattern.test(run.text))
      return Math.round(x + width)
    })

  test("each of two columns lines up", async () => {
    const text = "לחם          2      45.00\nגבינה      100     120.50"
    expect(await rightEdges(text, /^\d+$/)).toEqual([252, 252])
    expect(await rightEdges(text, /\./)).toEqual([156, 156])
  })

  test("a negative amount keeps the column, and a date does not move it", async () => {
    const text = bill([
      ["תאריך", "03/03/2025"],
      ["חלב", "120.50"],
      ["הנחה", "-5.00"],
    ])
    expect(await rightEdges(text, /\d/)).toEqual([120, 72, 72])
  })

  test("printer text and a drawn row share the column", async () => {
    const text = bill(HEBREW, 20)
    expect((await linesOf(text, { codePage: 862 })).slice(0, 2)).toEqual([
      "    45.00        םחל",
      "   120.50     3% בלח",
    ])
    const { line } = (await blocksOf(text, { codePage: 862 })).at(-1)
    const { x, width } = line.runs.find((run) => /50$/.test(run.text))
    expect(x + width).toBe(9 * 12)
  })
})
