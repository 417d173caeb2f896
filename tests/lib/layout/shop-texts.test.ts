import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import path from "node:path"

import { sketchOf, wordsOf } from "@/tests/support/paper-words"
import { boxes, linesOf } from "@/tests/support/slips"

// Model-written, as shops in six regions would type or paste them. Beside each
// is a sketch of its paper. UPDATE=1 writes the sketches anew, to be read over.
const fileOf = (name) => path.join(__dirname, "shop-texts", name)
const TEXTS = readdirSync(fileOf("typed")).map((file) => [
  file,
  readFileSync(fileOf(`typed/${file}`), "utf8"),
])

const NO_BILL = /address|parcel|delivery|chat|wifi/

test.each(TEXTS)("%s on 58 mm and 80 mm", async (name, text) => {
  const sketches = [
    ...(await sketchOf(text)),
    "",
    ...(await sketchOf(text, { paperWidthDots: 576 })),
  ]
  const paper = `${sketches.join("\n")}\n`
  if (process.env.UPDATE) writeFileSync(fileOf(`printed/${name}`), paper)
  expect(paper).toBe(readFileSync(fileOf(`printed/${name}`), "utf8"))
})

test.each(TEXTS.filter(([name]) => NO_BILL.test(name)))(
  "%s is not disturbed",
  async (_, text) => {
    expect(await linesOf(text)).toEqual(
      await linesOf(text, { tidyLayout: false }),
    )
  },
)

test.each(TEXTS.filter(([name]) => /invoice|cupom/.test(name)))(
  "%s stays as typed on paper that it fits",
  async (_, text) => {
    const paper = { paperWidthDots: 576, codePage: 850 }
    expect(await linesOf(text, paper)).toEqual(text.trimEnd().split("\n"))
  },
)

test.each(TEXTS)("%s has the same places in Strict mode", async (_, text) => {
  const wordEnds = async (changes) =>
    (await wordsOf(text, changes)).map(({ words }) => words.at(-1)?.end)
  expect(await wordEnds({ strictMode: true })).toEqual(await wordEnds({}))
  expect([...boxes]).toEqual([])
})
