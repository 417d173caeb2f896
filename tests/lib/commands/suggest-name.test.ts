import * as fc from "fast-check"
import { explainBytes } from "@/lib/commands/explain"
import { suggestName } from "@/lib/commands/suggest-name"
import { countCodePoints } from "@/lib/limits"
import { createTranslator } from "@/lib/locales/translator"
import { hex } from "@/tests/lib/commands/helpers"
import { commandBytes } from "@/tests/support/command-bytes"

const translator = createTranslator()
const nameOf = (bytes, language = "en") =>
  suggestName(explainBytes(bytes, 437), translator.getFixedT(language))

test.each([
  ["1B 70 00 19 FA", "Open the drawer"],
  ["1B 40 1B 70 00 19 FA 1B 70 01 19 FA", "Open the drawer"],
  ["1B 40", "Initialise"],
  ["1B 40 12 23 0A", "Darkness: 100%"],
  ["1B 64 04 1D 56 01", "Feed: 4 lines, Partial cut"],
  ["1B 61 01 1B 45 01 20 50 41 49 44 0A", "PAID"],
  ["1D 68 50 1D 6B 04 41 31 00 0A", "Print a barcode: Code 39"],
  ["1B 33 18 1D 4C 20 00 1B 45 01", "Line spacing: 24 dots, Left margin: 32…"],
  ["1B 40 1F 11 02 04", ""],
  ["1B 70 00", ""],
  ["", ""],
])("%s is named %j", (value, name) => {
  expect(nameOf(hex(value))).toBe(name)
})

test("a name always fits its field", () => {
  fc.assert(
    fc.property(
      fc.oneof(commandBytes, fc.constant(new Uint8Array(60).fill(0x41))),
      fc.constantFrom("en", "ta", "ja"),
      (bytes, language) => countCodePoints(nameOf(bytes, language)) <= 40,
    ),
    { seed: 5, numRuns: 200 },
  )
})
