import * as fc from "fast-check"

import { ALIGNMENTS, FONT_SIZES, PAPER_WIDTHS } from "@/lib/geometry"
import { columnsOf } from "@/lib/layout/page"
import { CODE_PAGES } from "@/lib/settings"
import { isBlank } from "@/lib/text"
import {
  blocksOf,
  commandsIn,
  compose,
  freshBuilder,
  print,
  run,
} from "@/tests/support/slips"

// FUZZ=100 runs a hundred times as many cases, from a new seed.
const FUZZ = Number(process.env.FUZZ ?? 0)
const TIMEOUT = 60_000 * (FUZZ || 1)
const runs = (count) =>
  FUZZ ? { numRuns: count * FUZZ } : { numRuns: count, seed: 58 }

const within = (min, max) =>
  fc.integer({ min, max }).map((code) => String.fromCodePoint(code))
const word = (min, max) => fc.string({ unit: within(min, max), maxLength: 9 })

const piece = fc.oneof(
  fc.string({ unit: "binary", maxLength: 4 }),
  fc.string({ unit: "grapheme", maxLength: 4 }),
  fc.string({ maxLength: 40, size: "max" }),
  word(0, 0xff),
  word(0x300, 0x4ff),
  word(0x590, 0x6ff),
  word(0x980, 0xbff),
  word(0x2000, 0x20c0),
  word(0x3000, 0x30ff),
  within(0xd800, 0xdfff),
  fc.nat(24).map((count) => " ".repeat(count)),
  fc.constantFrom("\n", "\t", "  12.50\n", "שלום  ", "\x1b@", "\x10\x04\x01"),
)
const texts = fc
  .array(piece, { maxLength: 24, size: "max" })
  .map((pieces) => pieces.join(""))
  .filter((text) => !isBlank(text))

const settings = fc.record({
  paperWidthDots: fc.constantFrom(...PAPER_WIDTHS),
  codePage: fc.constantFrom(...CODE_PAGES),
  fontSize: fc.constantFrom(...FONT_SIZES),
  align: fc.constantFrom(...ALIGNMENTS),
  strictMode: fc.boolean(),
})

const holds = (count, check) =>
  fc.assert(fc.asyncProperty(texts, settings, check), runs(count))

const UNSEEN = /[\s\p{Cc}\p{Default_Ignorable_Code_Point}\ufff9-\uffff]/gu

/** Sorted, and blind to the turning of brackets in right-to-left text. */
const visible = (text) =>
  [...text.toWellFormed().replace(UNSEEN, "").normalize("NFD")]
    .map((letter) => (/\p{Bidi_Mirrored}/u.test(letter) ? "(" : letter))
    .sort()
    .join("")

test(
  "no line passes the margin, and no run covers another",
  () =>
    holds(400, async (text, changes) => {
      const { paperWidthDots, fontSize } = changes
      for (const block of await blocksOf(text, changes)) {
        for (const line of block.lines ?? []) {
          expect(line.length).toBeLessThanOrEqual(
            columnsOf(paperWidthDots, fontSize),
          )
        }
        let edge = 0
        for (const { x, width } of block.line?.runs ?? []) {
          expect(Math.min(width, x - edge)).toBeGreaterThan(-0.01)
          edge = x + width
        }
        expect(edge).toBeLessThanOrEqual(paperWidthDots + 0.05)
      }
    }),
  TIMEOUT,
)

test(
  "no visible character is lost",
  () =>
    holds(400, async (text, changes) => {
      const set = (
        await blocksOf(text, { ...changes, tidyLayout: false })
      ).flatMap(
        (block) => block.lines ?? block.line.runs.map((run) => run.text),
      )
      expect(visible(set.join(" "))).toBe(visible(text))
    }),
  TIMEOUT,
)

test(
  "text never yields a command, and the slip decodes to its lines with nothing left over",
  () =>
    holds(100, async (text, changes) => {
      const { bytes, paper } = await print(text, changes)
      const own =
        /^(chineseOff|codeTable|bold|underline|align|textSize|lineFeed|raster)$/
      expect(commandsIn(bytes).filter((id) => !own.test(id))).toEqual([
        "initialize",
      ])
      expect(paper.leftover).toBe(0)
      const lines = (await blocksOf(text, changes)).flatMap(
        (block) => block.lines ?? [],
      )
      expect(paper.lines).toEqual(
        lines.map((line) => line.replaceAll("\u00a0", " ")),
      )
    }),
  TIMEOUT,
)

describe("hostile text", () => {
  const scattered = (first, count) => (n) =>
    String.fromCodePoint(first + (((n * n) % 8191) % count))

  /** The characters handed to Skia, whose shaping takes most of the time. */
  async function shaped(letterAt, length) {
    const work = { total: 0, longest: 0 }
    const count = (text) => {
      work.total += text.length
      work.longest = Math.max(work.longest, text.length)
    }
    const builder = await freshBuilder((rasterizer) => ({
      ...rasterizer,
      measure: (text) => (count(text), rasterizer.measure(text)),
      drawLine(line, rows, baseline) {
        line.runs.forEach(({ text }) => count(text))
        return rasterizer.drawLine(line, rows, baseline)
      },
    }))
    const letters = Array.from({ length: length - 1 }, (_, n) => letterAt(n))
    const { paper } = await run(compose(`₹${letters.join("")}`), builder)
    expect(paper.leftover).toBe(0)
    return work
  }

  test.each([
    ["one Thai word", scattered(0xe01, 46)],
    ["one Arabic word", scattered(0x628, 18)],
    ["zalgo", scattered(0x300, 64)],
    [
      "one Bengali conjunct",
      (n) => (n % 2 ? "\u09cd" : scattered(0x995, 20)(n)),
    ],
    ["one joined emoji", (n) => (n % 2 ? "\u200d" : scattered(0x1f600, 60)(n))],
    ["tabs", () => "\t"],
    ["line feeds", () => "\n"],
  ])("the work on %s grows linearly", async (_, letterAt) => {
    const short = await shaped(letterAt, 1000)
    const long = await shaped(letterAt, 5000)
    expect(long.total).toBeLessThanOrEqual(6 * short.total)
    expect(long.longest).toBeLessThanOrEqual(128)
  })
})
