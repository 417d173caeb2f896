import * as fc from "fast-check"

import { encodeBands } from "@/lib/escpos/bands"
import { bytesOf } from "@/lib/escpos/segment"
import { dither } from "@/lib/raster/dither"
import { greyPixels } from "@/scripts/bench/inputs"

const bandBytes = (bitmap, fullWidth) => bytesOf(encodeBands(bitmap, fullWidth))

const GS_V_0 = [0x1d, 0x76, 0x30, 0]
const REAL_TIME = [0x04, 0x05, 0x14]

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
  bytes.filter((byte, at) => byte === 0x10 && REAL_TIME.includes(bytes[at + 1]))
    .length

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

test("blank rows go as a band one byte wide", () => {
  const solid = Array(12).fill(0xff)
  expect([...bandBytes(bitmapOf([solid, [], [], []]), false)]).toEqual([
    ...[...GS_V_0, 12, 0, 1, 0, ...solid],
    ...[...GS_V_0, 1, 0, 3, 0, 0, 0, 0],
  ])
})

test("a blank row stays in its band where new headers would cost more", () => {
  expect([...bandBytes(bitmapOf([[1, 2], [], [3, 4]]), false)]).toEqual([
    ...[...GS_V_0, 2, 0, 3, 0],
    ...[1, 2, 0, 0, 3, 4],
  ])
})

test("a solid picture goes in bands of 24 rows and a last shorter one", () => {
  const solid = bitmapOf(Array(50).fill(Array(48).fill(0xff)))
  const heights = bandsIn(bandBytes(solid, false)).map(
    ({ rows }) => rows.length,
  )
  expect(heights).toEqual([24, 24, 2])
})

test("any bitmap goes in bands of at most 24 rows that hold the same dots", () => {
  const byte = fc
    .integer({ min: 0, max: 255 })
    .filter((value) => value !== 0x10)
  fc.assert(
    fc.property(rowsOf(byte), fc.boolean(), (rows, fullWidth) => {
      const bitmap = bitmapOf(rows)
      const bytes = bandBytes(bitmap, fullWidth)
      expect(dotsIn(bytes)).toEqual([...bitmap.bits])
      for (const band of bandsIn(bytes)) {
        expect(band.rows.length).toBeGreaterThan(0)
        expect(band.rows.length).toBeLessThanOrEqual(24)
        expect(band.width).toBeGreaterThanOrEqual(fullWidth ? 48 : 1)
      }
      expect(bytes.length).toBeLessThanOrEqual(bandBytes(bitmap, true).length)
    }),
  )
})

test("a real-time command is removed by moving one dot, also across two rows", () => {
  const bitmap = bitmapOf([
    [0x10, 0x04, 0x10, 0x06, 0x10],
    [0x14, 0x10, 0x10, 0x05, 0x01],
  ])
  expect([...bandBytes(bitmap, false).subarray(8)]).toEqual([
    ...[0x20, 0x04, 0x10, 0x06, 0x20],
    ...[0x14, 0x10, 0x20, 0x05, 0x01],
  ])
  expect(bitmap.bits[0]).toBe(0x10)
})

test("no bitmap yields a real-time command, in its pixels or its headers", () => {
  const risky = fc.constantFrom(0, 0x10, ...REAL_TIME)
  fc.assert(
    fc.property(rowsOf(risky), fc.boolean(), (rows, fullWidth) => {
      expect(realTimeCommandsIn(bandBytes(bitmapOf(rows), fullWidth))).toBe(0)
    }),
  )
})

test.each([384, 576])(
  "a flat grey of 230, %i dots wide, has no 10 04, 10 05 or 10 14",
  (width) => {
    const bitmap = dither(greyPixels(width, 500, () => 230))
    expect(realTimeCommandsIn(bitmap.bits)).toBeGreaterThan(0)
    expect(realTimeCommandsIn(bandBytes(bitmap, false))).toBe(0)
  },
)
