import * as fc from "fast-check"
import { parseCommand, toHex } from "@/lib/commands/parse"
import { PRESETS } from "@/lib/commands/presets"
import { reviewCommand } from "@/lib/commands/review"
import { DEFAULT_PROFILE } from "@/lib/settings"
import { english } from "@/tests/lib/commands/helpers"
import { commandBytes } from "@/tests/support/command-bytes"

const review = (value, attachment) =>
  reviewCommand(value, DEFAULT_PROFILE, attachment)
const LATIN = { ...DEFAULT_PROFILE, codePage: 850 }
const texts = (items) => items.map(({ message }) => english(message))
const codes = (value) => review(value).warnings.map(({ code }) => code)

test("1B 70 00 warns that two bytes are missing", () => {
  const { parsed, warnings, meanings, cannotAttach } = review("1B 70 00")
  expect(parsed.ok).toBe(true)
  expect(texts(warnings)).toEqual([
    "2 bytes are missing. Before the next print, the app fills the gap with zeros.",
  ])
  expect(texts(meanings)).toEqual(["Unfinished command: ESC p m t1 t2"])
  expect(english(cannotAttach)).toMatch(/^An unfinished command/)
})

test.each([
  ["1D 76 30 00 30 00 C8", /^At least 1 byte.*with zeros/],
  ["1D 76 30 00 FF FF FF", /switch the printer off and on/],
])("%s is promised zeros only if they can finish it", (value, warning) => {
  expect(texts(review(value).warnings)).toEqual([
    expect.stringMatching(warning),
  ])
})

test("27 64 is the text 'd, with an offer to read it as decimal", () => {
  const { parsed, meanings, offers } = review("27 64")
  expect([...parsed.bytes]).toEqual([0x27, 0x64])
  expect(texts(meanings)).toEqual(["Text “'d”"])
  expect(
    offers.map(({ hex, notation, meanings }) => [
      hex,
      english(notation),
      texts(meanings),
    ]),
  ).toEqual([["1B 40", "Read as decimal", ["Initialise"]]])
})

test.each([
  ["1B 70 00 19 FA", "Open drawer, pin 2, 50 ms"],
  ["10 14 01 01 02", "Open drawer, pin 5, 200 ms"],
  ["1B 45 01", "Bold: on"],
  ["1B 2D 30", "Underline: off"],
  ["1B 21 18", "Text width 1×, height 2×, Bold"],
  ["1B 61 31", "Alignment: centre"],
  ["1D 4C 00 01", "Left margin: 256 dots"],
  ["1B 74 10", "Character table 16, usually code page 1252"],
  ["1B 64 01", "Feed: 1 line"],
  ["1D 56 00", "Full cut"],
  ["1D 56 42 00", "Feed to the cutter, Partial cut"],
  ["1D 56 61 00", "When the paper reaches the cutter, Full cut"],
  ["1D 28 45 02 00 32 40", "Ask for printer details"],
  ["12 23 0A", "Darkness: 100%"],
  ["1D 28 4B 02 00 31 FA", "Darkness: -6"],
  ["1D 6B 43 01 31", "Print a barcode: EAN-13"],
  ["1D 28 6B 03 00 31 45 31", "QR error correction: M"],
  ["1D 76 30 00 01 00 02 00 FF FF", "Print a picture, 8 × 2 dots"],
  ["1B 7E 01 02", "Unknown"],
])("%s means %s", (value, meaning) => {
  const { meanings } = review(value)
  expect(texts(meanings)).toEqual([meaning])
  expect(meanings[0].hex).toBe(value)
})

test("text is shown in the code page that will print it", () => {
  expect(texts(reviewCommand("C6", LATIN).meanings)).toEqual(["Text “ã”"])
  expect(texts(review("1B 74 11 80").meanings)[1]).toBe("Text “А”")
})

test("an offer with accented text selects the code page that it is written in", () => {
  const [{ hex, meanings }] = reviewCommand('ESC @ "pão" LF', LATIN).offers
  expect(hex).toBe("1B 40 1C 2E 1B 74 02 70 C6 6F 0A")
  expect(texts(meanings)).toContain("Text “pão”")
})

test.each([
  ["1B 7E", []],
  ["48 69", ["noLineFeed"]],
  ["48 69 1B 40 0A", ["noLineFeed"]],
  ["48 69 1D 56 01 0A", ["noLineFeed"]],
  ["48 69 1B 64 01", []],
  ["1B 45 01", ["undoneByNextPrint"]],
  ["1B 45 01 1B 40", []],
  ["1B 45 01 48 0A 1B 45 00", []],
  ["12 23 0F 48 0A", ["undoneByNextPrint"]],
  ["1D 28 6B 04 00 31 50 30 41 1D 28 6B 03 00 31 51 30", []],
  ["1D 28 45 04 00 05 05 01 00", ["permanent"]],
  ["1D 28 45 02 00 06 05", []],
  ["1D 28 4C 04 00 30 42 20 20", ["permanent"]],
  ["1D 28 4C 02 00 30 32", []],
  ["1C 28 45 04 00 41 02 30 30", ["permanent"]],
  ["48 69 1D 54 01", []],
  ["48 69 1D 54 00 0A", ["noLineFeed"]],
  ["1D 56 62 00", ["cutWaits"]],
  ["1D 56 62 00 1B 64 04", []],
  ["1C 70 00 00", ["outOfRange"]],
  ["1D 2F 04", ["outOfRange"]],
  ["1D 68 00", ["outOfRange", "unusedBySlips"]],
  ["1B 3D 00", ["deselects"]],
  ["1B 3D 00 1B 3D 01", []],
  ["82 0A", ["noCodePage"]],
  ["1B 74 02 82 0A", []],
  ["1B 74 02 1B 40 82 0A", ["noCodePage"]],
  ["09", ["noLineFeed"]],
  ["1D 56 66", ["outOfRange"]],
  ["1B 61 49", ["outOfRange", "slipSetsAlignment"]],
  ["1D 6B 02 41 42 00", ["badBarcode"]],
  ["1D 6B 49 02 41 42", ["badBarcode"]],
  ["1D 28 6B 03 00 31 51 30", ["badQr"]],
  [`1D 77 06 1D 6B 02 ${"31 ".repeat(12)}00`, ["tooWide"]],
])("%s warns of %j", (value, expected) => {
  expect(codes(value)).toEqual(expected)
})

test("an unknown length is given as the least that is missing", () => {
  expect(texts(review("1D 6B 04 41").warnings)[0]).toMatch(
    /^At least 1 byte is/,
  )
})

test.each([
  ["1B 61 01", "none", ["slipSetsAlignment"], "printOptions"],
  ["1B 61 01", "beforeCopy", ["slipSetsAlignment"], "printOptions"],
  ["1D 21 11", "beforeCopy", ["slipSetsSize"], "printOptions"],
  ["1B 21 30", "none", ["slipSetsSize"], "printOptions"],
  ["1B 21 38", "none", ["slipSetsSize", "undoneByNextPrint"], "printOptions"],
  ["1B 21 01", "beforeCopy", []],
  ["1B 74 11", "beforeCopy", ["slipSetsCodePage"], "settings"],
  ["1D 68 50", "beforeCopy", ["unusedBySlips"]],
  ["1B 45 01", "beforeCopy", []],
  ["1B 45 01", "afterCopy", ["undoneByNextPrint"], "attach"],
  ["1B 45 01", "afterJob", ["undoneByNextPrint"], "attach"],
  ["1D 4C 70 01", "none", ["tooNarrow"]],
  ["1D 42 01", "beforeCopy", ["printerTextOnly"]],
  ["1B 40 07", "beforeCopy", ["resetsAttached"]],
  ["1D 56 01", "afterCopy", ["cutsSlip"], "settings"],
  ["1B 64 04 1D 56 01", "afterCopy", []],
  ["10 04 04", "afterJob", ["replyNotShown"]],
  ["1B 61 01 48 69 0A", "beforeCopy", []],
])("%s attached %s warns of %j", (value, attachment, expected, ...[remedy]) => {
  const { warnings, attachmentWarnings } = review(value, attachment)
  const all = [...warnings, ...attachmentWarnings]
  expect(all.map(({ code }) => code)).toEqual(expected)
  expect(all[0]?.remedy).toBe(remedy)
})

test.each([
  ["1B 70 00 19 FA", []],
  ["1B 45 01 1B", ["cannotAttach"]],
  ["48 69", ["cannotAttach"]],
  ["1B 4C", ["cannotAttach"]],
  ["1B 4C 48 69 0A 0C", []],
  ["1B 3D 00", ["cannotAttach"]],
  ["10 14 02 01 08", ["cannotAttach", "expectsReply"]],
  ["1C 71 00", ["cannotAttach", "permanent"]],
  ["1D 28 45 04 00 02 4F 55 54", ["cannotAttach", "permanent"]],
  ["1D 28 45 04 00 05 05 01 00", ["permanent"]],
  ["10 04 04", ["expectsReply"]],
])("%s is %j", (value, flags) => {
  const all = ["cannotAttach", "permanent", "expectsReply"]
  expect(all.filter((flag) => review(value)[flag])).toEqual(flags)
})

test("Epson's self-test restarts the printer, so it can only follow the job", () => {
  const selfTest = "1D 28 41 02 00 00 02"
  expect(english(review(selfTest, "afterCopy").cannotAttach)).toMatch(
    /^This would stop/,
  )
  expect(review(selfTest, "afterJob").cannotAttach).toBeNull()
})

test.each(PRESETS.filter(({ asks }) => !asks))(
  "the preset $value is whole and known",
  ({ value }) => {
    const { cannotAttach, permanent, offers, meanings } = review(
      value,
      "afterJob",
    )
    expect([cannotAttach, permanent, offers]).toEqual([null, false, []])
    expect(texts(meanings)).not.toContain("Unknown")
  },
)

test("any bytes are explained in full, in words with no gaps", () => {
  fc.assert(
    fc.property(commandBytes, (bytes) => {
      const { meanings, warnings } = review(toHex(bytes))
      expect(meanings.map(({ hex }) => hex).join(" ")).toBe(toHex(bytes))
      expect(texts([...meanings, ...warnings]).join()).not.toMatch(
        /escpos\.|\{\{\w+\}\}|undefined|NaN/,
      )
    }),
    { seed: 5, numRuns: 300 },
  )
})

test("any string is reviewed, and every offer is valid", () => {
  const fragment = fc.constantFrom(
    ..."ESC GS \\x \\ 0x 1B 27 0 h m ( k v \" ' , chr(".split(" "),
    " ",
  )
  fc.assert(
    fc.property(
      fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: fragment })),
      (value) => {
        for (const { hex } of review(value).offers)
          expect(parseCommand(hex).ok).toBe(true)
      },
    ),
    { seed: 5, numRuns: 500 },
  )
})
