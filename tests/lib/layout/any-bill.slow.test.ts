import * as fc from "fast-check"
import { LineBreaker } from "linebreak"

import { FONT_SIZES, PAPER_WIDTHS } from "@/lib/geometry"
import { isBlank } from "@/lib/text"
import { wordsOf } from "@/tests/support/paper-words"
import { commandsIn, linesOf, print } from "@/tests/support/slips"

// FUZZ=100 runs a hundred times as many cases, from a new seed.
const FUZZ = Number(process.env.FUZZ ?? 0)
jest.setTimeout(60_000 * (FUZZ || 1))
const holds = (count, ...args) =>
  fc.assert(
    fc.asyncProperty(...args),
    FUZZ ? { numRuns: count * FUZZ } : { numRuns: count, seed: 58 },
  )

const settings = fc.record({
  paperWidthDots: fc.constantFrom(...PAPER_WIDTHS),
  fontSize: fc.constantFrom(...FONT_SIZES),
  align: fc.constantFrom("left", "center", "right"),
  strictMode: fc.boolean(),
})

const WORDS =
  "Tea Basmati rice 5kg 16-inch (large) Käsespätzle Хлеб அரிசி பருப்பு চাল 生ビール 唐揚げ定食 ข้าวผัดกุ้ง 🙂 Supercalifragilisticexpialidocious"
const name = fc
  .array(fc.constantFrom(...WORDS.split(" ")), { maxLength: 5 })
  .map((words) => ["Hot", ...words].join(" "))

const thousands = (value, mark) => `${value}`.replace(/\B(?=(\d{3})+$)/g, mark)
const CURRENCIES = [
  (value) => `${value}.50`,
  (value) => `₹${thousands(value, ",")}.00`,
  (value) => `Rp ${thousands(value, ".")}`,
  (value) => `R$ ${thousands(value, ".")},90`,
  (value) => `${thousands(value, " ")},00 ₽`,
  (value) => `${value}円`,
  (value) => `-${value}.25 AED`,
]
const EMPHASES = ["", "", "", "*", "_", "~"]

const bills = fc
  .record({
    items: fc.array(
      fc.record({
        name,
        value: fc.integer({ min: 1, max: 99999 }),
        count: fc.integer({ min: 1, max: 120 }),
        mark: fc.constantFrom(...EMPHASES),
        after: fc.constantFrom(
          "",
          "",
          "",
          "\n",
          "\n---",
          `\n${"=".repeat(48)}`,
        ),
      }),
      { minLength: 2, maxLength: 7 },
    ),
    write: fc.constantFrom(...CURRENCIES),
    gap: fc.constantFrom(
      " ",
      "\t",
      "  ",
      "\u00a0\u00a0\u00a0",
      ".....",
      " ---- ",
    ),
    hasCounts: fc.boolean(),
  })
  .map(({ items, write, gap, hasCounts }) => {
    const rows = items.map((item) => [
      item.name,
      ...(hasCounts && /^\s\s|\t/.test(gap) ? [`${item.count}`] : []),
      write(item.value),
    ])
    const lines = items.map(
      ({ mark, after }, at) => mark + rows[at].join(gap) + mark + after,
    )
    return { rows, text: lines.join("\n") }
  })
  .filter(({ rows }) => rows.every(([one]) => one.length < 80))

const squeezed = (text) => text.replace(/\s/g, "")
const joined = ({ words }) => words.map(({ text }) => text).join("")

function expectWithinMargins(lines, { paperWidthDots }) {
  for (const { words } of lines) {
    let edge = 0
    for (const { start, end } of words) {
      expect(start).toBeGreaterThan(edge - 0.01)
      edge = end
    }
    expect(edge).toBeLessThan(paperWidthDots / 12 + 0.01)
  }
}

test("a bill stays inside the margins, in order, each amount whole and with its item", () =>
  holds(300, bills, settings, async ({ rows, text }, changes) => {
    const lines = await wordsOf(text, changes)
    expectWithinMargins(lines, changes)

    const rest = lines
      .map((line) => joined(line).replace(/\.{2,}|-{2,}|={2,}/g, ""))
      .filter(Boolean)
    for (const row of rows) {
      // A dash leader runs into a minus sign once spaces are left out.
      const unsigned = (some) => squeezed(some).replace(/-/g, "")
      const wanted = unsigned(row.join(""))
      let found = ""
      let last = ""
      while (found.length < wanted.length && rest.length > 0)
        found += last = unsigned(rest.shift())
      expect(found).toBe(wanted)
      expect(last.endsWith(unsigned(row.at(-1)))).toBe(true)
    }
    expect(rest).toEqual([])
  }))

test("the amounts of a bill end on one edge", () =>
  holds(300, bills, settings, async ({ rows, text }, changes) => {
    const amounts = rows.map((row) => squeezed(row.at(-1)))
    const ends = (await wordsOf(text, { ...changes, align: "left" }))
      .filter((line) => amounts.some((one) => joined(line).endsWith(one)))
      .map(({ words }) => words.at(-1).end.toFixed(1))
    expect(ends).toHaveLength(rows.length)
    expect(new Set(ends).size).toBe(1)
  }))

const piece = fc.oneof(
  fc.constantFrom(...WORDS.split(" "), "Total", "Qty", "x", ":", "|", "(", ")"),
  fc.constantFrom(
    "1",
    "12",
    "450",
    "12.50",
    "₹1,200.00",
    "1 250,00",
    "9".repeat(40),
  ),
  fc.constantFrom(
    " ",
    " ",
    "  ",
    "\t",
    "\t\t",
    "\u3000",
    " ".repeat(19),
    "\u200b",
  ),
  fc.constantFrom("\n", "\n", "\n\n", "\t5\n", "   7.50\n", " 20.00\n"),
  fc.constantFrom(
    "*",
    "_",
    "~",
    "^",
    "...",
    "---",
    "=".repeat(44),
    "_".repeat(30),
  ),
  fc.constantFrom("\x1b@", "\x1dV\x01", "\x10\x04\x01"),
  fc.string({ maxLength: 6 }),
)
const texts = fc
  .array(piece, { maxLength: 50, size: "max" })
  .map((pieces) => pieces.join(""))
  .filter((text) => !isBlank(text))

test("any text stays inside the margins, and all but markers, leaders and rules survives in order", () =>
  holds(600, texts, settings, async (text, changes) => {
    const lasting = (some) => some.replace(/[\s\p{C}*_~^.=#+-]/gu, "")
    const lines = await wordsOf(text, changes)
    expectWithinMargins(lines, changes)
    expect(lasting(lines.map(joined).join(""))).toBe(lasting(text))
  }))

test("any right-to-left bill stays inside the margins and loses nothing", () =>
  holds(200, texts, settings, async (latin, changes) => {
    const text = latin.replace(/^|\n/g, "$&سكر ").replace(/Tea/g, "שלום")
    const lasting = (some) => [...some.replace(/[^\p{L}\p{N}]/gu, "")].sort()
    const lines = await wordsOf(text, changes)
    expectWithinMargins(lines, changes)
    expect(lasting(lines.map(joined).join(""))).toEqual(lasting(text))
  }))

test("no text yields a command, and emphasis ends with its line", () =>
  holds(100, texts, async (text) => {
    const { bytes, paper } = await print(`${text}\nEnd`)
    const own =
      /^(chineseOff|codeTable|bold|underline|align|textSize|lineFeed|raster)$/
    expect(commandsIn(bytes).filter((id) => !own.test(id))).toEqual([
      "initialize",
    ])
    expect(paper.leftover).toBe(0)
    expect(paper.elements.at(-1)).toMatchObject({
      bold: false,
      underline: false,
    })
  }))

test("prose breaks at the last place that the Unicode algorithm allows", () => {
  const word = fc.constantFrom(
    ...'a to, tea. café well-known and/or (see) 12.50 5% ! ? 03-03-2025 "hi" x;'.split(
      " ",
    ),
  )
  const prose = fc.array(word, { minLength: 12, maxLength: 40 })
  return holds(300, prose, async (words) => {
    const text = `The ${words.join(" ")}`
    const expected = [""]
    for (const { substring } of new LineBreaker(text)) {
      if ((expected.at(-1) + substring).trimEnd().length > 32) expected.push("")
      expected[expected.length - 1] += substring
    }
    fc.pre(expected.every((line) => line.trimEnd().length <= 32))
    expect(await linesOf(text, { tidyLayout: false })).toEqual(
      expected.map((line) => line.trimEnd()),
    )
  })
})
