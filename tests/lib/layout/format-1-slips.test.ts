import { createHash } from "node:crypto"

import SLIPS from "@/tests/lib/layout/format-1-slips.json"
import { print } from "@/tests/support/slips"

// Each digest is of the bytes that commit 418b164 sent. Its history entries have
// `tidyLayout` off, so this is how they reprint.
test.each(SLIPS)("slip %# reprints byte for byte", async (slip) => {
  const changes = { ...slip.settings, tidyLayout: false, feedLines: 4 }
  const { bytes } = await print(slip.text, changes)
  expect(createHash("sha1").update(bytes).digest("hex")).toBe(slip.sha1)
})
