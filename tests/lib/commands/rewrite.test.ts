import * as fc from "fast-check"
import { toHex } from "@/lib/commands/parse"
import { findRewrites, readEveryWay } from "@/lib/commands/rewrite"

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
  ["A b\\n", "41 20 62 0A"],
  ["1B 40 \\r", "1B 40 0D"],
  ["\\x1Ba1", "1B 61 31"],
  ["27 97 01", "1B 61 01"],
])("%j is offered as %s", (value, expected) => {
  expect(offered(value)).toEqual([expected])
})

test("a number that makes sense in both bases is offered in both", () => {
  expect(offered("ESC d 10")).toEqual(["1B 64 0A", "1B 64 10"])
})

test("text is encoded in the code page, or not offered", () => {
  expect(offered("ã\\n", 850)).toEqual(["C6 0A"])
  expect(offered("₹\\n")).toEqual([])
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
  ["ESC * m nL nH d1...dk", "m nL nH d1...dk"],
  ["GS v 0 m xL xH yL yH", "m xL xH yL yH"],
])("the placeholders of %s are named", (value, names) => {
  expect(findRewrites(value, 437)).toEqual({
    readings: [],
    placeholders: names.split(" "),
  })
})

test.each([
  ["0x1B,0x40", (byte) => `0x${toHex([byte])}`, ","],
  ["1b40", (byte) => toHex([byte]).toLowerCase(), ""],
  ["1B,40", (byte) => toHex([byte]), ", "],
  ["1Bh 40h", (byte) => `${toHex([byte])}h`, " "],
  ["27 64", String, " "],
  ["chr(27)+chr(64)", (byte) => `chr(${byte})`, "+"],
  [
    "ESC 64",
    (byte) =>
      ({ 10: "LF", 27: "ESC", 29: "GS" })[byte] ?? `${byte}`.padStart(3, "0"),
    " ",
  ],
  [
    "\\x1B@",
    (byte) =>
      byte > 0x27 && byte < 0x5c
        ? String.fromCharCode(byte)
        : `\\x${toHex([byte])}`,
    "",
  ],
])("any bytes written like %s can be read back", (_, write, separator) => {
  const anyBytes = fc.oneof(
    fc.uint8Array({ maxLength: 8 }),
    fc.uint8Array({ maxLength: 1023, size: "max" }),
  )
  fc.assert(
    fc.property(anyBytes, (rest) => {
      const bytes = [...rest, 0x0a]
      const { readings } = readEveryWay(bytes.map(write).join(separator), 437)
      expect(readings.map((reading) => toHex(reading.bytes))).toContain(
        toHex(bytes),
      )
    }),
    { seed: 5, numRuns: 30 },
  )
})
