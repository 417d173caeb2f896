import { charsetOf } from "@/lib/escpos/code-pages"
import { CODE_PAGES } from "@/lib/settings"
import { latin, linesOf, elementsOf, print } from "@/tests/support/slips"

const START = "\x1b@\x1bt\x00"
const PLAIN = "\x1ba\x00\x1d!\x00"
const END = "\x1d!\x00"

const sent = async (text, changes?) => latin((await print(text, changes)).bytes)
const printed = async (text, changes?) => {
  const { paper } = await print(text, changes)
  expect(elementsOf(paper, "raster")).toEqual([])
  return paper.lines
}

describe("a copy", () => {
  test("each copy's text ends in LF before its cut", async () => {
    expect(await sent("Hello", { cutAtEnd: true, copies: 2 })).toBe(
      `${START}${PLAIN}Hello\n${END}\x1dV\x01`.repeat(2),
    )
  })

  test.each([
    ["S", "left", "\x1ba\x00\x1d!\x00"],
    ["M", "center", "\x1ba\x01\x1d!\x01"],
    ["L", "right", "\x1ba\x02\x1d!\x11"],
  ])("size %s, %s, feeds at size S", async (fontSize, align, style) => {
    expect(await sent("Hi", { fontSize, align, feedLines: 3 })).toBe(
      `${START}${style}Hi\n${align === "left" ? "" : "\x1ba\x00"}${END}\n\n\n`,
    )
  })

  test.each(["", " \t\r\n", "\ufeff\u200b\x1b\ud800", "\u00a0\u3000"])(
    "%j is empty",
    async (text) => {
      await expect(print(text)).rejects.toMatchObject({ code: "empty" })
    },
  )

  test("the limit counts code points", async () => {
    const full = `${"a".repeat(4999)}🙂`
    expect((await print(full)).paper.leftover).toBe(0)
    await expect(print(`${full}a`)).rejects.toMatchObject({
      code: "textTooLong",
    })
  })
})

describe("code pages", () => {
  test("each copy leaves Chinese mode and selects the page", async () => {
    expect(await sent("ação", { codePage: 850, copies: 2 })).toBe(
      `\x1b@\x1c.\x1bt\x02${PLAIN}\x61\x87\xc6\x6f\n${END}`.repeat(2),
    )
  })

  const LETTERS = {
    437: [0, "é¥", "\x82\x9d"],
    850: [2, "õø", "\xe4\x9b"],
    852: [18, "čł", "\x9f\x88"],
    858: [19, "€", "\xd5"],
    860: [3, "ãõ", "\x84\x94"],
    862: [36, "אב", "\x81\x80"],
    863: [4, "ÀÊ", "\x8e\x92"],
    865: [5, "ø¤", "\x9b\xaf"],
    866: [17, "Яё", "\x9f\xf1"],
    1251: [46, "Яё", "\xdf\xb8"],
    1252: [16, "€œ", "\x80\x9c"],
    1255: [49, "₪ א", "\xe0 \xa4"],
  }

  test.each(CODE_PAGES)(
    "%i has Epson's number and its own bytes",
    async (codePage) => {
      const [table, text, bytes] = LETTERS[codePage]
      expect(await sent(text, { codePage })).toBe(
        `\x1b@\x1c.\x1bt${String.fromCharCode(table)}${PLAIN}${bytes}\n${END}`,
      )
    },
  )

  test.each(CODE_PAGES)(
    "every character of %i reads back",
    async (codePage) => {
      const all = [...charsetOf(codePage).bytes].flatMap((byte, code) =>
        byte > 0x20 ? String.fromCharCode(code) : [],
      )
      expect(all.length).toBeGreaterThan(170)
      expect(await printed(all.join("\n"), { codePage })).toEqual(all)
    },
  )

  test("a printer's own number replaces Epson's", async () => {
    const { bytes, paper } = await print("Да", { codePage: 1251, codeTable: 0 })
    expect(latin(bytes)).toContain("\x1c.\x1bt\x00")
    expect(paper.lines).toEqual(["Да"])
  })
})

describe("pasted text", () => {
  test.each([
    ["e\u0301", "é"],
    ["1\u202f000", "1 000"],
    ["\ufeffTea", "Tea"],
    ["\u200eTea", "Tea"],
    ["Te\u00ada\u200d \u202a1\u202c\u2009kg\udc00", "Tea 1 kg"],
  ])("%j is the printer text %j", async (text, line) => {
    expect(await printed(text)).toEqual([line])
  })

  test.each([
    ["A\x1b@B", "A@B"],
    ["A\x1bp\x00\x19\x9bB", "ApB"],
    ["A\x10\x04\x01\x1dV\x01\x7f", "AV"],
  ])("no control of %j is sent", async (text, line) => {
    expect(await sent(text)).toBe(`${START}${PLAIN}${line}\n${END}`)
  })

  test("any line ending ends a line, and a tab moves to its stop", async () => {
    expect(await printed("A\r\nB\rC")).toEqual(["A", "B", "C"])
    expect(
      await printed("Tea\t2.00\n12345678\t9", { tidyLayout: false }),
    ).toEqual(["Tea     2.00", "12345678        9"])
  })

  test("spacing and blank lines stay as typed, less the spaces that end a line", async () => {
    expect(await printed("\n  A   B \n\nC\n")).toEqual(["", "  A   B", "", "C"])
  })
})

describe("wrapping", () => {
  test("a long code breaks between its groups", async () => {
    expect(
      await printed("1234 5678 9012 3456 7890", { fontSize: "L" }),
    ).toEqual(["1234 5678 9012", "3456 7890"])
  })

  test("a long word breaks at the margin, and a full line adds no blank one", async () => {
    const word = "abcdefghij".repeat(6)
    const full = word.slice(0, 32)
    expect(await printed(word)).toEqual([full, word.slice(32)])
    expect(await printed(`${full}\n${full} \nZ`)).toEqual([full, full, "Z"])
  })

  test.each([
    [384, "M", 32],
    [576, "S", 48],
    [576, "L", 24],
  ])(
    "%i dots at %s hold %i columns",
    async (paperWidthDots, fontSize, count) => {
      expect(
        await printed("x".repeat(count + 1), { paperWidthDots, fontSize }),
      ).toEqual(["x".repeat(count), "x"])
    },
  )

  test("a no-break space keeps a number whole", async () => {
    expect(
      await printed("Grand total 1\u00a0000,50", { fontSize: "L" }),
    ).toEqual(["Grand total", "1 000,50"])
  })

  test.each([
    ["あいうえおかきく。け", "あいうえおかき", "く。け"],
    ["あいうえおかき「く」", "あいうえおかき", "「く」"],
    ["あいうえおかきチョコ", "あいうえおかき", "チョコ"],
  ])("%s keeps its marks with their letters", async (text, first, second) => {
    expect(await linesOf(text, { fontSize: "L" })).toEqual([[first], [second]])
  })
})
