import * as fc from "fast-check"

import { composeSetup } from "@/lib/commands/attached"
import { paintPaper } from "@/lib/emulator/paint-paper"
import { layPaper } from "@/lib/emulator/paper"
import { createBandEncoder, encodeBands, splitBand } from "@/lib/escpos/bands"
import { bytesOf } from "@/lib/escpos/segment"
import { stackBitmaps } from "@/lib/raster/bitmap"
import { dither } from "@/lib/raster/dither"
import { defaultSettings } from "@/lib/settings"
import { greyPixels } from "@/scripts/bench/inputs"

const bandBytes = (bitmap, fullWidth) => bytesOf(encodeBands(bitmap, fullWidth))

const GS_V_0 = [0x1d, 0x76, 0x30, 0]
const REAL_TIME = [0x1004, 0x1005, 0x1006, 0x1014, 0x1b3d]
const SEEDED = { seed: 21, numRuns: 40 }

const zeros = (length) => Array(length).fill(0)
const padded = (row, length) => [...row, ...zeros(length - row.length)]

const bitmapOf = (rows, bytesPerRow = 48) => ({
  bytesPerRow,
  rows: rows.length,
  bits: Uint8Array.from(rows.flatMap((row) => padded(row, bytesPerRow))),
})

/** Reads bytes that must be nothing but whole bands. */
function bandsIn(bytes) {
  const bands = []
  let at = 0
  while (at < bytes.length) {
    expect([...bytes.subarray(at, at + 4)]).toEqual(GS_V_0)
    const width = bytes[at + 4] + 256 * bytes[at + 5]
    const height = bytes[at + 6] + 256 * bytes[at + 7]
    at += 8
    const rows = zeros(height).map(() => [...bytes.subarray(at, (at += width))])
    bands.push({ width, rows })
  }
  expect(at).toBe(bytes.length)
  return bands
}

const dotsIn = (bytes) =>
  bandsIn(bytes).flatMap(({ rows }) => rows.flatMap((row) => padded(row, 48)))

const realTimeCommandsIn = (bytes) =>
  bytes.filter((byte, at) => REAL_TIME.includes(256 * byte + bytes[at + 1]))
    .length

const encoderFor = (changes = {}, commands = []) =>
  createBandEncoder(
    composeSetup({ ...defaultSettings(false), ...changes }, commands),
  )

const rowsOf = (byte) =>
  fc.array(
    fc.oneof(fc.constant([]), fc.array(byte, { maxLength: 48, size: "max" })),
    { minLength: 1, maxLength: 80, size: "max" },
  )

test("a band drops its blank right-hand bytes, and keeps the left-hand ones", () => {
  const bitmap = bitmapOf([[0, 0x81], [0xff]])
  expect([...bandBytes(bitmap, false)]).toEqual([
    ...[...GS_V_0, 2, 0, 2, 0],
    ...[0x00, 0x81, 0xff, 0x00],
  ])
})

test("full-width bands keep them", () => {
  expect([...bandBytes(bitmapOf([[0x80], []], 3), true)]).toEqual([
    ...[...GS_V_0, 3, 0, 2, 0],
    ...[0x80, 0, 0, 0, 0, 0],
  ])
})

test("the space around a drawn line goes as bands one byte wide", () => {
  const solid = Array(12).fill(0xff)
  const line = bitmapOf([[], solid, [], [1], [], []])
  expect([...bytesOf(encoderFor().drawnLine(line))]).toEqual([
    ...[...GS_V_0, 1, 0, 1, 0, 0],
    ...[...GS_V_0, 12, 0, 3, 0, ...solid, ...zeros(12), ...padded([1], 12)],
    ...[...GS_V_0, 1, 0, 2, 0, 0, 0],
  ])
})

const harmless = fc
  .integer({ min: 0, max: 255 })
  .filter((value) => value !== 0x10 && value !== 0x1b)

test("any picture goes in whole bands of 24 rows that hold the same dots", () => {
  fc.assert(
    fc.property(rowsOf(harmless), fc.boolean(), (rows, fullWidth) => {
      const bitmap = bitmapOf(rows)
      const bytes = bandBytes(bitmap, fullWidth)
      expect(dotsIn(bytes)).toEqual([...bitmap.bits])
      const bands = bandsIn(bytes)
      expect(bands).toHaveLength(Math.ceil(rows.length / 24))
      for (const band of bands.slice(0, -1)) expect(band.rows).toHaveLength(24)
      for (const { width } of bands)
        expect(width).toBeGreaterThanOrEqual(fullWidth ? 48 : 1)
    }),
    SEEDED,
  )
})

test("a band that is split keeps its dots, in parts that fit", () => {
  const bitmap = bitmapOf(zeros(24).map((_, row) => Array(48).fill(64 + row)))
  const parts = splitBand(encodeBands(bitmap, true)[0], 500)
  expect(parts.map(({ rows }) => rows)).toEqual([8, 8, 8])
  expect(dotsIn(bytesOf(parts))).toEqual([...bitmap.bits])
})

describe("as ESC * columns", () => {
  const COLUMNS = { pictureCommand: "columns" }

  function columnBytes(bitmaps, commands = []) {
    const bands = encoderFor(COLUMNS, commands)
    return bytesOf([...bitmaps.flatMap(bands.drawnLine), ...bands.finish()])
  }

  test("a column is three bytes, with its top dot highest", () => {
    const rows = zeros(24).map(() => [])
    rows[0] = [0x80]
    rows[23] = [0x41]
    expect([...columnBytes([bitmapOf(rows)])]).toEqual([
      ...[0x1b, 0x33, 24, 0x1b, 0x2a, 33, 8, 0],
      ...[0x80, 0, 0, 0, 0, 1, ...zeros(15), 0, 0, 1],
      ...[0x0a, 0x1b, 0x32],
    ])
  })

  test("an attached line spacing is put back", () => {
    const spacing = { value: "1B 33 28", attachment: "beforeCopy" }
    const bytes = columnBytes([bitmapOf([[1]])], [spacing])
    expect([...bytes.subarray(-4)]).toEqual([0x0a, 0x1b, 0x33, 0x28])
  })

  test("a drawn line between lines of text is no taller than they are", () => {
    const line = bitmapOf(zeros(30).map((_, row) => (row < 24 ? [0xff] : [])))
    expect(layPaper(columnBytes([line]), { widthDots: 384 }).rows).toBe(30)
  })

  test("bitmaps in a row print the same dots, with no gap between them", () => {
    // With these no column can spell a real-time command.
    const block = rowsOf(fc.constantFrom(0, 0xa5, 0xff)).map((rows) =>
      bitmapOf(rows.slice(0, 20).flatMap((row) => [row, row])),
    )
    fc.assert(
      fc.property(fc.array(block, { minLength: 1, maxLength: 4 }), (blocks) => {
        const paper = layPaper(columnBytes(blocks), { widthDots: 384 })
        const { bits, rows } = stackBitmaps(blocks)
        expect(paper.rows - rows).toBeLessThan(24)
        expect(Buffer.from(paintPaper(paper, 0, rows).bits)).toEqual(
          Buffer.from(bits),
        )
      }),
      SEEDED,
    )
  })
})

test("a real-time command is removed by moving one dot, also across two rows", () => {
  const bitmap = bitmapOf([
    [0x10, 0x04, 0x10, 0x06, 0x10, 0x07, 0x10],
    [0x14, 0x10, 0x10, 0x05, 0x1b, 0x3d, 0x01],
  ])
  expect([...bandBytes(bitmap, false).subarray(8)]).toEqual([
    ...[0x20, 0x04, 0x20, 0x06, 0x10, 0x07, 0x20],
    ...[0x14, 0x10, 0x20, 0x05, 0x2b, 0x3d, 0x01],
  ])
  expect(bitmap.bits[0]).toBe(0x10)
})

test("no band spells a real-time command, also with a line of = after it", () => {
  const risky = fc.constantFrom(0, 0x10, 0x04, 0x05, 0x06, 0x14, 0x1b, 0x3d)
  const command = fc.constantFrom("raster", "columns")
  fc.assert(
    fc.property(rowsOf(risky), command, (rows, pictureCommand) => {
      const bands = encoderFor({ pictureCommand })
      const all = [...bands.picture(bitmapOf(rows)), ...bands.finish()]
      for (const { bytes } of all.flatMap((band) => splitBand(band, 300)))
        expect(realTimeCommandsIn([...bytes, 0x3d])).toBe(0)
    }),
    SEEDED,
  )
})

test.each([384, 576])(
  "a flat light grey, %i dots wide, spells no real-time command",
  (width) => {
    const bitmap = dither(greyPixels(width, 500, () => 230))
    expect(realTimeCommandsIn(bitmap.bits)).toBeGreaterThan(0)
    expect(realTimeCommandsIn(bandBytes(bitmap, false))).toBe(0)
  },
)
