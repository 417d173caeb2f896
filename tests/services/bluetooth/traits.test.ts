import * as fc from "fast-check"

import { expectAsGoodAsPlain, printerMix } from "@/tests/support/printer-mix"

test("whatever a plain sender prints whole, so does this one, and no count is too high", () =>
  fc.assert(fc.asyncProperty(printerMix, expectAsGoodAsPlain), {
    numRuns: 25,
    seed: 21,
    endOnFailure: true,
  }))
