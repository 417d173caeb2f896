import { layPaper } from "@/lib/emulator/paper"
import { layJob } from "@/lib/emulator/preview"
import { sampleOf, tablesOf } from "@/lib/escpos/code-pages"
import { bytesOf } from "@/lib/escpos/segment"
import { CODE_PAGES } from "@/lib/settings"
import { testSlipSource } from "@/lib/slip/test-slip"
import {
  compose,
  latin,
  loadJobBuilder,
  elementsOf,
} from "@/tests/support/slips"

const WORDS = {
  ruler: "Ruler",
  widths: "Or",
  sizes: "Sizes",
  tables: "Pick one",
}

async function testSlip(changes, words = WORDS) {
  const { setup } = compose("", changes)
  const job = await (
    await loadJobBuilder()
  ).build(testSlipSource(setup, words, "en"), setup)
  const bytes = bytesOf(job.slip(0))
  return { job, bytes: latin(bytes), paper: layJob(bytes, setup) }
}

const PAPERS = [
  [384, 32],
  [512, 42],
  [576, 48],
]

test.each(PAPERS)(
  "the ruler fills %i dots",
  async (paperWidthDots, columns) => {
    const { paper } = await testSlip({ paperWidthDots })
    expect(paper.lines[1]).toBe(`|${"-".repeat(columns - 2)}|`)
  },
)

test.each(PAPERS)(
  "a printer of %i dots ends a line in that number, whichever paper is set",
  async (widthDots) => {
    for (const [paperWidthDots] of PAPERS) {
      const { job } = await testSlip({ paperWidthDots })
      const { lines } = layPaper(bytesOf(job.slip(0)), { widthDots })
      expect(lines[lines.indexOf("Or") + 1]).toMatch(
        new RegExp(`-${widthDots}$`),
      )
    }
  },
)

test("it shows the three sizes, once", async () => {
  const { job, paper } = await testSlip({ copies: 3 })
  expect(
    paper.elements.filter(({ text }) => text.includes("Abc")),
  ).toMatchObject([
    { text: "S Abc 123", scaleX: 1, scaleY: 1 },
    { text: "M Abc 123", scaleX: 1, scaleY: 2 },
    { text: "L Abc 123", scaleX: 2, scaleY: 2 },
  ])
  expect(job.slipCount).toBe(1)
})

test("each maker's number, and the user's own, carries the same sample", async () => {
  const { bytes } = await testSlip({ codePage: 866, codeTable: 59 })
  for (const table of [17, 7, 59]) {
    expect(bytes).toContain(
      `\x1bt${String.fromCharCode(table)}ESC t ${table}: \x8f\xe0\xa8\xa2\xa5\xe2 \xf0\xf1\n`,
    )
  }
})

test.each(CODE_PAGES)("the sample of %i is printer text", async (codePage) => {
  const { paper } = await testSlip({ codePage })
  const samples = paper.lines.filter((line) => line.startsWith("ESC t"))
  expect(samples).toHaveLength(tablesOf(codePage).length)
  expect([...samples[0].split(": ")[1]].sort()).toEqual(
    [...sampleOf(codePage)].sort(),
  )
  expect(elementsOf(paper, "raster")).toEqual([])
  expect(paper.leftover).toBe(0)
})

test("words that the code page lacks are drawn", async () => {
  const { paper } = await testSlip({}, { ...WORDS, ruler: "அளவுகோல்" })
  expect(paper.elements[0].kind).toBe("raster")
  expect(paper.lines[0]).toMatch(/^\|-/)
})
