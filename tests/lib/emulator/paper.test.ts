import * as fc from "fast-check"
import { createPrintHead, layPaper } from "@/lib/emulator/paper"
import { decode } from "@/lib/escpos/decoder"
import { commandBytes } from "@/tests/support/command-bytes"

const latin = (text) => Uint8Array.from(Buffer.from(text, "latin1"))
const lay = (text, options) =>
  layPaper(latin(text), { widthDots: 384, ...options })
const places = (text) => lay(text).elements.map(({ x, y }) => [x, y])
const dotsOf = ({ bitmap }) => [
  bitmap.bytesPerRow,
  bitmap.rows,
  [...bitmap.bits],
]

describe("text", () => {
  test("a line and a blank line", () => {
    expect(lay("\x1b@Hi\n\n")).toEqual({
      widthDots: 384,
      rows: 60,
      elements: [
        {
          kind: "text",
          x: 0,
          y: 0,
          rows: 24,
          text: "Hi",
          scaleX: 1,
          scaleY: 1,
          pitch: 12,
          bold: false,
          underline: false,
          inverse: false,
          sideways: false,
          upsideDown: false,
        },
      ],
      lines: ["Hi", ""],
      cuts: [],
      effects: [],
      faults: [],
      leftover: 0,
    })
  })

  test.each([
    ["double height, blank too", "\x1d!\x01A\n\n", 96],
    ["size reset before the line feed", "\x1d!\x01A\x1d!\x00\n\n", 78],
    ["ESC d", "\x1bd\x03", 90],
    ["ESC d after text", "A\x1bd\x03", 90],
    ["ESC J", "\x1bJ\x07A\x1bJ\x28", 47],
    ["ESC 3, then ESC 2", "\x1b3\x28A\n\x1b2A\n", 70],
    ["spacing below the letters' height", "\x1b3\x00A\n", 24],
    ["ESC @ resets the size", "\x1d!\x11\x1b@\n", 30],
  ])("rows: %s", (_, text, rows) => {
    expect(lay(text)).toMatchObject({ rows, leftover: 0 })
  })

  test("wraps at the margin, with no blank line after a full one", () => {
    const full = "x".repeat(32)
    expect(lay(`${full}\n${full}y\n`).lines).toEqual([full, full, "y"])
    expect(lay(`\x1d!\x11${full}\n`).lines).toHaveLength(2)
    expect(lay(`${full}y\n`, { widthDots: 576 }).lines).toHaveLength(1)
  })

  test.each([
    ["centred", "\x1ba\x01AB\n", [[180, 0]]],
    ["right, by digit", "\x1ba2AB\n", [[360, 0]]],
    ["ESC a within a line", "A\x1ba\x02\n", [[0, 0]]],
    ["margin and width", "\x1dL\x10\x00\x1dW\x64\x00\x1ba\x02A\n", [[104, 0]]],
    [
      "a tab",
      "A\tB\n",
      [
        [0, 0],
        [96, 0],
      ],
    ],
    ["a margin past the paper", "\x1dL\x00\x02A\x1bM\x01\n", [[372, 0]]],
    ["own tab stops", "\x1bD\x02\x00\tB\n", [[24, 0]]],
    ["ESC $ and ESC \\", "\x1b$\x64\x00\x1b\\\xf6\xffA\n", [[90, 0]]],
    ["letter spacing, on the right", "\x1b \x02\x1ba\x02AB\n", [[356, 0]]],
    ["upside down", "\x1b{\x01AB\n", [[360, 0]]],
    [
      "two sizes on one baseline",
      "a\x1d!\x01B\n",
      [
        [12, 0],
        [0, 24],
      ],
    ],
  ])("places: %s", (_, text, expected) => {
    expect(places(text)).toEqual(expected)
  })

  test("a tab reads as spaces", () => {
    expect(lay("Tea\t2\n").lines).toEqual(["Tea     2"])
  })

  test("styles", () => {
    expect(
      lay("\x1b!\xb8A\n\x1b@\x1bE\x01\x1dB\x01\x1bM\x01B\n").elements,
    ).toMatchObject([
      { scaleX: 2, scaleY: 2, bold: true, underline: true, inverse: false },
      { scaleX: 0.75, rows: 17, bold: true, underline: false, inverse: true },
    ])
  })

  test("code pages follow ESC t and a printer's own numbers", () => {
    expect(lay("\x1bt\x02a\x87\xc6o\n\x1b@\xc6\n").lines).toEqual(["ação", "╞"])
    expect(lay("\x1bt\x02\x80\n", { codeTables: { 2: 862 } }).lines).toEqual([
      "א",
    ])
  })

  test.each([
    ["text with no line feed", "A\nBC", ["A"], 2],
    ["text erased by ESC @", "BC\x1b@A\n", ["A"], 2],
    ["unknown and incomplete commands", "\x1b~\x1bp\x00", [], 5],
    ["a cut within a line", "A\x1dV\x01\n", ["A"], 3],
    ["zeros", "\x00\x00\x00", [], 0],
  ])("leftover: %s", (_, text, lines, leftover) => {
    expect(lay(text)).toMatchObject({ lines, leftover, cuts: [] })
  })
})

describe("pictures", () => {
  test("a raster is a view of the bytes and ignores ESC a", () => {
    const bytes = latin("\n\x1ba\x01\x1dv0\x00\x01\x00\x02\x00\x80\x01")
    const { elements, rows } = layPaper(bytes, { widthDots: 384 })
    expect(rows).toBe(32)
    expect(elements).toMatchObject([{ kind: "raster", x: 0, y: 30, rows: 2 }])
    expect(dotsOf(elements[0])).toEqual([1, 2, [0x80, 0x01]])
    expect(elements[0].bitmap.bits.buffer).toBe(bytes.buffer)
  })

  test.each([
    ["\x01", [2, 1, [0xc0, 0x03]]],
    ["\x02", [1, 2, [0x81, 0x81]]],
    ["3", [2, 2, [0xc0, 0x03, 0xc0, 0x03]]],
  ])("a raster in mode %j is scaled", (mode, expected) => {
    expect(
      dotsOf(lay(`\x1dv0${mode}\x01\x00\x01\x00\x81`).elements[0]),
    ).toEqual(expected)
  })

  test("a raster wider than the paper loses its right side", () => {
    const [element] = lay(
      `\x1dv0\x00\x48\x00\x01\x00${"\xff".repeat(72)}`,
    ).elements
    expect(dotsOf(element)).toEqual([48, 1, Array(48).fill(0xff)])
  })

  test("ESC * turns columns into rows", () => {
    const [tall] = lay("\x1b*\x21\x02\x00\x80\x00\x00\x00\x00\x01\n").elements
    expect(dotsOf(tall)).toEqual([1, 24, [0x80, ...Array(22).fill(0), 0x40]])
    const [coarse] = lay("\x1b*\x00\x01\x00\x80\n").elements
    expect(dotsOf(coarse)).toEqual([
      1,
      24,
      [0xc0, 0xc0, 0xc0, ...Array(21).fill(0)],
    ])
  })
})

test.each([
  ["A\n\x1dV\x01", 30, [-90]],
  ["A\n\x1bd\x04\x1dV\x01", 150, [30]],
  ["A\n\x1dVB\x05", 155, [35]],
  ["\x1bi", 0, [-120]],
])("the blade falls four lines behind the head: %j", (text, rows, cuts) => {
  expect(lay(text)).toMatchObject({ rows, cuts })
})

test.each([
  ["A\n\x1dVb\x00", 30, []],
  ["A\n\x1dVb\x00\n\n\n\n", 150, [30]],
  ["A\n\x1dVa\x0a\n\n\n\n", 150, []],
  ["A\n\x1dVa\x0a\x1bd\x09", 300, [40]],
  ["A\n\x1dVb\x00\x1b@\n\n\n\n", 150, []],
])("GS V 97 and 98 wait for the paper, until ESC @: %j", (text, rows, cuts) => {
  expect(lay(text)).toMatchObject({ rows, cuts })
})

test("sideways letters are not underlined", () => {
  expect(lay("\x1b-\x01\x1bV\x01A\n").elements[0].underline).toBe(false)
})

test("what cannot be drawn is listed", () => {
  expect(lay("\x1bp\x00\x19\xfa\n\x07").effects).toEqual([
    { id: "drawer", y: 0 },
    { id: "bell", y: 30 },
  ])
})

test("a paper that was handed out does not change", () => {
  const bytes = latin("A\n")
  const head = createPrintHead({ widthDots: 384 })
  const [text, lineFeed] = decode(bytes)
  expect(head.take(bytes, text)).toBe(0)
  const before = head.paper()
  expect(head.take(bytes, lineFeed)).toBe(30)
  expect(before).toMatchObject({ elements: [], lines: [], leftover: 1 })
  expect(head.paper().leftover).toBe(0)
})

test("any bytes give sorted elements on the paper, and measure the same", () => {
  fc.assert(
    fc.property(commandBytes, (bytes) => {
      const paper = layPaper(bytes, { widthDots: 384 })
      let top = 0
      for (const { x, y, rows } of paper.elements) {
        expect(x >= 0 && x < 384 && y >= top && y + rows <= paper.rows).toBe(
          true,
        )
        top = y
      }
      const head = createPrintHead({ widthDots: 384, measureOnly: true })
      const moves = decode(bytes).map((token) => head.take(bytes, token))
      expect(moves.reduce((sum, rows) => sum + rows, 0)).toBe(paper.rows)
      expect(head.paper()).toEqual({ ...paper, elements: [], lines: [] })
    }),
    { seed: 5, numRuns: 300 },
  )
})
