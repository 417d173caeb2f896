import { Buffer } from "buffer"
import { decodeQR, type FinderPoints, type Quad } from "qr/decode.js"

import type { Greys } from "@/lib/raster/bitmap"
import type { Modules } from "@/lib/raster/picture-rasterizer"

export type DecodedQr = {
  /** Null if its bytes are not UTF-8, so that no text would give them back. */
  text: string | null
  /** As read from the picture, with any errors that decoding corrected. */
  modules: Modules
  /** Clockwise, and one module outside the code. */
  corners: Quad
}

/** Each code costs another search of the picture. */
const MOST_CODES = 12
/** How many sets of finder patterns are tried. More found no further codes. */
const EFFORT = 8

/** `bytes` has a character for each byte. */
function exactText(bytes: string): string | null {
  const text = Buffer.from(bytes, "latin1").toString("utf8")
  return Buffer.from(text).toString("latin1") === bytes ? text : null
}

function decodeOne({ width, height, levels }: Greys): DecodedQr | null {
  let modules!: Modules
  let points!: FinderPoints
  try {
    const bytes = decodeQR(
      { width, height, data: levels },
      {
        format: "I420",
        effort: EFFORT,
        // A picture must print the same on a slow phone as on a fast one.
        timeLimit: Infinity,
        textDecoder: (segment) => Buffer.from(segment).toString("latin1"),
        pointsOnDetect: (found) => (points = found),
        imageOnResult({ width: size, data }) {
          const isDark = (_: number, at: number): number => +!data[4 * at]
          modules = { size, modules: new Uint8Array(size * size).map(isDark) }
        },
      },
    )
    return { text: exactText(bytes), modules, corners: points.outline }
  } catch {
    // The library throws when it finds no code.
    return null
  }
}

/** Calls `visit` with the columns that a convex shape covers in each of its rows. */
export function eachRowOf(
  corners: Quad,
  { width, height }: { width: number; height: number },
  visit: (row: number, left: number, right: number) => void,
): void {
  for (let row = 0; row < height; row++) {
    let left = Infinity
    let right = -Infinity
    corners.forEach((from, index) => {
      const to = corners[(index + 1) % 4]
      if (from.y <= row === to.y <= row) return
      const x = from.x + ((row - from.y) * (to.x - from.x)) / (to.y - from.y)
      left = Math.min(left, Math.max(0, Math.floor(x)))
      right = Math.max(right, Math.min(width, Math.ceil(x)))
    })
    if (left < right) visit(row, left, right)
  }
}

/** The length of a side of a square with the same area. */
export function sideOf([a, b, c, d]: Quad): number {
  const twice = (c.x - a.x) * (d.y - b.y) - (c.y - a.y) * (d.x - b.x)
  return Math.sqrt(Math.abs(twice) / 2)
}

/** The QR codes that can be read in a picture, the largest first. */
export function decodeQrCodes(picture: Greys): DecodedQr[] {
  const { width } = picture
  const rest = { ...picture, levels: picture.levels.slice() }
  const codes: DecodedQr[] = []
  while (codes.length < MOST_CODES) {
    const code = decodeOne(rest)
    if (!code) break
    codes.push(code)
    eachRowOf(code.corners, rest, (row, left, right) =>
      rest.levels.fill(255, row * width + left, row * width + right),
    )
  }
  return codes.sort((a, b) => sideOf(b.corners) - sideOf(a.corners))
}
