import { composeSetup } from "@/lib/commands/attached"
import { layPaper } from "@/lib/emulator/paper"
import { decode } from "@/lib/escpos/decoder"
import { bytesOf } from "@/lib/escpos/segment"
import { DEFAULT_PROFILE, defaultSettings } from "@/lib/settings"
import {
  changesFrom,
  likelyWidth,
  nextQuestion,
} from "@/lib/slip/check-answers"
import { checkJob, darkPictureJob } from "@/lib/slip/check-slip"

const setupOf = (changes = {}) =>
  composeSetup({ ...defaultSettings(false), ...changes }, [])

const slipBytes = (changes?) => bytesOf(checkJob(setupOf(changes)).slip(0))

const linesOf = (bytes, options) =>
  layPaper(bytes, options).lines.filter(Boolean)

describe("the slip", () => {
  test.each([
    [384, "32"],
    [512, "42"],
    [576, "48"],
  ])("on %i dots its ruler's first line ends in %s", (widthDots, columns) => {
    const lines = linesOf(slipBytes(), { widthDots })
    expect(lines[lines.indexOf("B") + 1].slice(-2)).toBe(columns)
  })

  test("only the printer's own ESC t number gives the right letters", () => {
    const lines = linesOf(slipBytes({ codePage: 866, codeTable: 99 }), {
      widthDots: 384,
      codeTables: { 17: 437, 7: 866 },
    }).filter((line) => /^\d: /.test(line))
    expect(lines.map((line) => line.endsWith("Привет Ёё"))).toEqual([
      false,
      true,
      false,
    ])
  })

  test("it leaves the printer on the profile's own number", () => {
    const bytes = slipBytes({ codePage: 866 })
    expect([...bytes.subarray(-3)]).toEqual([0x1b, 0x74, 17])
  })

  test("it is fed clear of the printer, whatever the shop's feed", () => {
    expect(slipBytes({ feedLines: 0 })).toEqual(slipBytes({ feedLines: 4 }))
  })

  test("Hebrew is sent in the order that it prints", () => {
    const lines = linesOf(slipBytes({ codePage: 862 }), { widthDots: 384 })
    expect(lines).toContain("1: םולש")
  })

  test("the raster's bars stand upright, and the columns' lie flat", () => {
    const paper = layPaper(slipBytes(), { widthDots: 384 })
    const [upright, flat] = paper.elements
      .filter(({ kind }) => kind === "raster")
      .map(({ bitmap }) => new Set(bitmap.bits))
    expect([upright, flat]).toEqual([new Set([0x7e]), new Set([0, 0xff])])
  })

  test("it is under 10 cm long, and its segments know their rows", () => {
    const segments = [...checkJob(setupOf()).slip(0)]
    const { rows } = layPaper(bytesOf(segments), { widthDots: 384 })
    expect(rows).toBeLessThan(800)
    expect(segments.reduce((sum, segment) => sum + segment.rows, 0)).toBe(rows)
  })
})

test.each([
  ["raster", 384, 5],
  ["columns", 576, 3],
])(
  "the dark picture as %s overfills a buffer with bytes that spell nothing",
  (pictureCommand, paperWidthDots, header) => {
    const job = darkPictureJob(setupOf({ pictureCommand, paperWidthDots }))
    const pixels = decode(bytesOf(job.slip(0)))
      .filter(({ id }) => id === "raster" || id === "columnPicture")
      .flatMap(({ args }) => [...args.subarray(header)])
    expect(pixels.length).toBeGreaterThan(4 * 4096)
    expect(new Set(pixels)).toEqual(new Set([0, 0xff]))
  },
)

describe("the answers", () => {
  const GOOD = { text: "both", width: 576, letters: 7, pictures: "raster" }
  const profileAfter = (answers, before = {}) => {
    const profile = { ...DEFAULT_PROFILE, ...before }
    return { ...profile, ...changesFrom({ ...GOOD, ...answers }, profile) }
  }

  test("set the width, the ESC t number and the picture command", () => {
    expect(
      profileAfter({ pictures: "columns" }, { drawsAllText: true }),
    ).toEqual({
      ...DEFAULT_PROFILE,
      paperWidthDots: 576,
      codeTable: 7,
      pictureCommand: "columns",
    })
  })

  test.each([{ text: "small" }, { text: "none" }, { letters: "none" }])(
    "%j has all text drawn, unless no picture printed",
    (answer) => {
      expect(profileAfter(answer).drawsAllText).toBe(true)
      expect(profileAfter({ ...answer, pictures: "none" }).drawsAllText).toBe(
        false,
      )
    },
  )

  test("change nothing while the pictures are not answered for", () => {
    expect(changesFrom({ text: "none", width: 576 }, DEFAULT_PROFILE)).toEqual(
      {},
    )
  })

  test.each([
    ["whole", "careful", "fast"],
    ["broken", "fast", "normal"],
    ["broken", "careful", "careful"],
    ["skipped", "fast", "fast"],
  ])("a %s dark picture takes the pace from %s to %s", (speed, pace, then) => {
    expect(profileAfter({ speed }, { pace }).pace).toBe(then)
  })

  test("spare the user questions about what did not print", () => {
    expect(nextQuestion({ text: "none", width: 384 })).toBe("pictures")
    expect(nextQuestion({ ...GOOD, pictures: "none" })).toBeUndefined()
    expect(nextQuestion(GOOD)).toBe("speed")
  })
})

test.each([
  ["MTP-2", 384],
  ["MTP-II", 384],
  ["PT-210_80F1", 384],
  ["POS-5890", 384],
  ["MPT-3", 576],
  ["MPT-III", 576],
  ["RPP300", 576],
  ["TM-m30_001122", 576],
  ["XP-80C", 576],
  ["BlueTooth Printer", undefined],
  ["66:22:B3:58:80:01", undefined],
])("the name %s suggests %s dots", (name, dots) => {
  expect(likelyWidth(name)).toBe(dots)
})
