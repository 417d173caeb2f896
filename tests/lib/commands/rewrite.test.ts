import * as fc from "fast-check"
import { parseCommand, toHex } from "@/lib/commands/parse"
import { findRewrites } from "@/lib/commands/rewrite"
import { decode } from "@/lib/escpos/decoder"
import {
  bytesOfCommands,
  knownCommands,
  NOTATIONS,
} from "@/tests/lib/commands/notations"

const RUNS = 100

const offered = (value, page = 437) =>
  findRewrites(value, page).readings.map(({ bytes }) => toHex(bytes))

test.each([
  "0x1B,0x40",
  "0x1b40",
  "1b40",
  "1B-40",
  "1Bh 40h",
  "<1B>h<40>h",
  "$1B $40",
  "Hex 1B 40",
  "27,64",
  "Decimal 27 64",
  "chr(27) & chr(64)",
  "chr(27).chr(64)",
  'CHR$(27);"@"',
  "ESC @",
  "esc@",
  "ESC+@",
  "<ESC>@",
  "ESC “@”",
  "ESC 0x40",
  "\\x1B@",
  "\\\\x1B@",
  "\\033@",
  "\\e@",
  "\\u001b@",
  '"\\x1b@"',
  "\x1b@",
  "1B\u200b 40",
])("%j is offered as 1B 40", (value) => {
  expect(offered(value)).toEqual(["1B 40"])
})

test.each([
  ["0x1B,0x70,0x00,0x19,0xFA", "1B 70 00 19 FA"],
  ["27 112 0 25 250", "1B 70 00 19 FA"],
  ["ESC p 0 25 250", "1B 70 00 19 FA"],
  ["ESC p 00 19 FA", "1B 70 00 19 FA"],
  ["1b 70 0 19 fa", "1B 70 00 19 FA"],
  ["new byte[] {0x1B, 0x70, 0, 25, (byte) 250};", "1B 70 00 19 FA"],
  ["GS V 66 0", "1D 56 42 00"],
  ["GS V B 0", "1D 56 42 00"],
  ["GS V 1", "1D 56 01"],
  ["GS v 0 0 1 0 1 0 255", "1D 76 30 00 01 00 01 00 FF"],
  ["GS(k 3 0 49 67 4", "1D 28 6B 03 00 31 43 04"],
  ["ESC 2", "1B 32"],
  ["ESC c 5 1", "1B 63 35 01"],
  ["ESC SP 2", "1B 20 02"],
  ["ESC - 1", "1B 2D 01"],
  ["ESC – 1", "1B 2D 01"],
  ["ESC a1", "1B 61 01"],
  ["FS .", "1C 2E"],
  ["ESC <", "1B 3C"],
  ["DLE EOT 4", "10 04 04"],
  ["DLE DC4 1 0 1", "10 14 01 00 01"],
  ["10 4 1", "10 04 01"],
  ["ESC FF", "1B 0C"],
  ["ESC p 0 FF FF", "1B 70 00 FF FF"],
  ['ESC @ "A b" LF', "1B 40 41 20 62 0A"],
  ["b'\\x1b@A b\\r\\n'", "1B 40 41 20 62 0D 0A"],
  ["Hi\\n", "48 69 0A"],
  ['CHR$(&H1D);"!";CHR$(17);', "1D 21 11"],
  ["chr(0x1b)+chr(0x40)", "1B 40"],
  ["#27#100#10", "1B 64 0A"],
  ['"2x10" LF', "32 78 31 30 0A"],
  ["[ESC] p 0 25 250", "1B 70 00 19 FA"],
  ["\\033p011", "1B 70 30 31 31"],
  ["1B40 1B6101", "1B 40 1B 61 01"],
  ["1B40 (1Bh 40h)", "1B 40"],
  ["1B 40 \\r", "1B 40 0D"],
  ["\\x1Ba1", "1B 61 31"],
  ["27 97 01", "1B 61 01"],
  ["GS V 66 00", "1D 56 42 00"],
  ["GS V 42 00", "1D 56 42 00"],
  ["ESC a 49", "1B 61 31"],
  ["ESC @ ESC @", "1B 40 1B 40"],
  ["0x0A,0x0A", "0A 0A"],
  ["0x1B,0x40,0x50,0x61,0x69,0x64,0x0A", "1B 40 50 61 69 64 0A"],
  ["\\x1B@Total 12.50\\n", "1B 40 54 6F 74 61 6C 20 31 32 2E 35 30 0A"],
  ["\\x1B\\x33(\\x0A", "1B 33 28 0A"],
  ["\\x1B{\\x01", "1B 7B 01"],
  ["\\x1B,\\x64,\\x0A", "1B 64 0A"],
  ["ESC d 10 (1B 64 0A)", "1B 64 0A"],
  ["ESC @\n1B 40\n27 64", "1B 40"],
  ["1B 40 27 64", "1B 40"],
  ["GS V 1 = 1D 56 01", "1D 56 01"],
])("%j is offered as %s", (value, expected) => {
  expect(offered(value)).toEqual([expected])
})

test("a number that makes sense in both bases is offered in both", () => {
  expect(offered("ESC d 10")).toEqual(["1B 64 0A", "1B 64 10"])
})

test("text is encoded in the code page, or not offered", () => {
  expect(offered("pão\\n", 850)).toEqual(["70 C6 6F 0A"])
  expect(offered("₹50\\n")).toEqual([])
})

test.each([
  "1B 40",
  "10 04 01",
  "41 42 43",
  "",
  "hello",
  "1B 4G",
  "\\x1B\\xZZ",
  "ESC d 300",
  "27, -6",
  "ESC d 1.5",
  "1b4",
  "\\777",
  "0x1B,0x70,0x00",
  "0x1F,0x11,0x02",
  "GS V 66",
  "GS k 4 123 NUL",
  "GS V 1 (1D 56 00)",
  "ASCII ESC d 1 Hex 1B 64 02",
  "GS V 1 1D 56 42 00",
  "ESC E 1/0",
  "ESC x 1",
  "GS c",
  "\\x1B\\x21x30TOTAL\\n",
  "ESC @ Hello\\n",
  "27 97 1 Hello\\n",
  "\\x1B\\x40Z\\x0A",
  "Zx1B\\x40\\x0A",
  "\\x1B\\x70\\x00\\x19;",
  "print('\\x1b@\\n')",
])("%j gets no offer", (value) => {
  expect(findRewrites(value, 437)).toEqual({ readings: [], placeholders: [] })
})

test("more than 1,024 bytes get no offer", () => {
  expect(offered("0x0A,".repeat(1025))).toEqual([])
  expect(offered("A\\n".repeat(513))).toEqual([])
})

test.each([
  ["ESC p m", "m"],
  ["ESC p m t1 t2", "m t1 t2"],
  ["1B 70 m t1 t2", "m t1 t2"],
  ["ESC a n ESC E n", "n"],
  ["GS ( k pL pH cn fn n", "pL pH cn fn n"],
  ["ESC & y c1 c2", "y c1 c2"],
  ["GS ( H 6 0 48 48 d1 d2 d3 d4", "d1 d2 d3 d4"],
  ["ESC * m nL nH d1...dk", "m nL nH d1...dk"],
  ["GS v 0 m xL xH yL yH", "m xL xH yL yH"],
])("the placeholders of %s are named", (value, names) => {
  expect(findRewrites(value, 437)).toEqual({
    readings: [],
    placeholders: names.split(" "),
  })
})

test("bytes that already parsed are never read as decimal", () => {
  expect(offered("\\x1B\\x64 10;")).toEqual(["1B 64 10"])
})

test.each([
  ["\\\\x1B\\\\xZZ", []],
  ["\\\\x1B\\\\x70\\\\x0\\\\x19\\\\xFA", []],
  ["\\x1B \\x40 Hello\\n", []],
  ["1B 61 01 Hello \\n", []],
  ["\\1B\\40", []],
  ["ASCII ESC @ Hex 1B 40 Decimal 27 64", ["1B 40"]],
  ["GS V 1 (1D 56 01)", ["1D 56 01"]],
  ["\\x1B\\x70\\x00\\x19\\xFA;", ["1B 70 00 19 FA"]],
  [
    "GS k 2 890103089564 NUL",
    ["1D 6B 02 38 39 30 31 30 33 30 38 39 35 36 34 00"],
  ],
  [
    "1D 6B 02 890103089564 00",
    ["1D 6B 02 38 39 30 31 30 33 30 38 39 35 36 34 00"],
  ],
])(
  "%s, as a manual or a forum writes it, is offered as %j",
  (value, expected) => {
    expect(offered(value)).toEqual(expected)
  },
)

describe.each(Object.entries(NOTATIONS))("written like %s", (_, write) => {
  test("known commands get exactly their bytes as the first offer", () => {
    fc.assert(
      fc.property(knownCommands, (commands) => {
        const value = write(commands)
        fc.pre(!parseCommand(value).ok)
        expect(offered(value)[0]).toBe(toHex(bytesOfCommands(commands)))
      }),
      { seed: 5, numRuns: RUNS },
    )
  })

  test("one damaged character brings no stray text or unknown bytes", () => {
    const slip = fc.constantFrom("", ..."ZGq?_ ,;\\079")
    fc.assert(
      fc.property(knownCommands, fc.nat(), slip, (commands, place, typed) => {
        const value = write(commands)
        const at = place % value.length
        const damaged = value.slice(0, at) + typed + value.slice(at + 1)
        for (const { bytes } of findRewrites(damaged, 437).readings) {
          const strays = decode(bytes).filter(({ kind }) => kind !== "command")
          expect([damaged, strays]).toEqual([damaged, []])
        }
      }),
      { seed: 5, numRuns: 3 * RUNS },
    )
  })
})
