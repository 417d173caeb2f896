import * as fc from "fast-check"

import { bytesOf } from "@/lib/escpos/segment"
import { slipTexts } from "@/lib/slip/cut-lines"
import { refusalOf } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { numbersNeeded, numbersOf, ownWordsOf, slipsOf } from "@/lib/slip/slips"
import {
  compose,
  freshBuilder,
  latin,
  loadJobBuilder,
  print,
  qr,
} from "@/tests/support/slips"

const batchOf = (...slips: string[]) => slips.join("\n--cut--\n")
const codes = (length: number) =>
  Array.from({ length }, (_, at) => `Code ${at}`)

test.each([
  "--cut--",
  "--CUT--",
  "  -- Cut --\t",
  "- - c u t - -",
  "\ufeff\u200e--cut--\u00a0",
  "—cut—",
])("%j ends a slip", (line) => {
  expect(slipTexts(`A\n${line}\nB`)).toEqual(["A", "B"])
  expect(slipTexts(`A\r\n${line}\r\nB`)).toEqual(["A", "B"])
})

test.each([
  "cut",
  "-cut-",
  "------ cut ------",
  "--cut-- here",
  "Hair --cut--",
  "--cut\n--",
])("%j is text", (line) => {
  expect(slipTexts(`A\n${line}\nB`)).toEqual([`A\n${line}\nB`])
})

test("empty slips are dropped", () => {
  expect(
    slipTexts("--cut--\nA\n--cut--\n--cut--\n \n--cut--\nB\n\nC\n--cut--"),
  ).toEqual(["A", "B\n\nC"])
})

test.each([
  ["200 slips", batchOf(...codes(200)), null],
  ["200 slips and empty ones", batchOf(...codes(200), "", " "), null],
  ["201 slips", batchOf(...codes(201)), "tooManySlips"],
  ["only cut lines", batchOf("", ""), "empty"],
])("the refusal of %s is right", (_, text, refusal) => {
  expect(refusalOf(compose(text).order, true)).toBe(refusal)
})

test("a cut line is text with Tidy layout off, and in a QR code", async () => {
  const { paper } = await print(batchOf("A", "B"), { tidyLayout: false })
  expect(paper.lines).toEqual(["A", "--cut--", "B"])
  expect(slipsOf(compose(qr(batchOf("A", "B"))).order)).toHaveLength(1)
})

test.each([
  [false, ["7 1/2", "7 2/2", "8 1/2", "8 2/2"], 2, "7–8"],
  [true, ["7 1/2", "8 2/2", "9 1/2", "10 2/2"], 4, "7–10"],
])(
  "each slip has its heading, date, feed and cut, with its copies together (a number for each copy: %s)",
  async (numberEachCopy, headings, needed, range) => {
    const settings = {
      defaultText: "{no} {copy}/{copies}",
      nextSlipNumber: 7,
      numberEachCopy,
      copies: 2,
      dateEnabled: true,
      feedLines: 1,
      cutAtEnd: true,
    }
    const { paper } = await print(batchOf("A", "B"), settings)
    expect(paper.lines).toEqual(
      headings.flatMap((heading, at) => [
        heading,
        "03/03/2025 14:05",
        "AABB"[at],
        "",
      ]),
    )
    expect(paper.cuts).toHaveLength(4)
    const { order } = compose(batchOf("A", "B"), settings)
    expect([numbersNeeded(order), numbersOf(slipsOf(order))]).toEqual([
      needed,
      range,
    ])
  },
)

test("a batch has the bytes of its slips printed one by one", async () => {
  const order = fc.constantFrom(
    "Tea",
    "ação",
    "Rice 120\nDal 80\nTotal 200",
    "அரிசி",
    "合計 500円",
    "^Big^\n**bold**",
    "\nGap\n",
  )
  await fc.assert(
    fc.asyncProperty(
      fc.array(order, { minLength: 2, maxLength: 4 }),
      async (slips) => {
        const settings = { codePage: 850, defaultText: "Shop", cutAtEnd: true }
        let alone = ""
        for (const text of slips)
          alone += latin((await print(text, settings)).bytes)
        expect(latin((await print(batchOf(...slips), settings)).bytes)).toBe(
          alone,
        )
      },
    ),
    { seed: 22, numRuns: 25 },
  )
})

test("only the slips at the given places are in the job", async () => {
  const { order, setup } = compose(batchOf(...codes(5)), {
    defaultText: "No {no}",
  })
  const job = await (
    await loadJobBuilder()
  ).build(slipSource(order, [1, 4]), setup)
  expect(job.slipCount).toBe(2)
  expect(latin(bytesOf(job.slip(1)))).toMatch(/No 5\n.*Code 4\n/s)
})

test("the first of 200 slips draws none of the others", async () => {
  let drawn = 0
  const builder = await freshBuilder((rasterizer) => ({
    ...rasterizer,
    drawLine: (...args) => (drawn++, rasterizer.drawLine(...args)),
  }))
  const { order, setup } = compose(
    batchOf(...codes(200).map((code) => `அ ${code}`)),
  )
  bytesOf((await builder.build(slipSource(order), setup)).slip(0))
  expect(drawn).toBe(1)
})

test("a slip is told from its neighbour by the first line that differs", () => {
  const { order } = compose(
    batchOf("**Free Wi-Fi**\nCode: AB12", "**Free Wi-Fi**\nCode: CD34"),
    { copies: 2 },
  )
  expect([0, 3].map((place) => ownWordsOf(order, place))).toEqual([
    "Code: AB12",
    "Code: CD34",
  ])
})
