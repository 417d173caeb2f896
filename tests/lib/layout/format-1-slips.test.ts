import { createHash } from "node:crypto"

import { paintPaper } from "@/lib/emulator/paint-paper"
import SLIPS from "@/tests/lib/layout/format-1-slips.json"
import { elementsOf, print } from "@/tests/support/slips"

// Each digest is of the paper that commit 418b164 printed: its printer text and
// its drawn dots. Its history entries have `tidyLayout` off.
test.each(SLIPS)("slip %# reprints dot for dot", async (slip) => {
  const { paper } = await print(slip.text, {
    ...slip.settings,
    tidyLayout: false,
    feedLines: 4,
  })
  const text = elementsOf(paper, "text").map(({ text, x, y }) => [text, x, y])
  const drawn = { ...paper, elements: elementsOf(paper, "raster") }
  const { bits } = paintPaper(drawn, 0, paper.rows, null)
  const hash = createHash("sha1").update(JSON.stringify(text)).update(bits)
  expect(hash.digest("hex")).toBe(slip.sha1)
})
