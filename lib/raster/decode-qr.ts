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

/** How many sets of finder patterns are tried. More found no further codes. */
const EFFORT = 8

/** `bytes` has a character for each byte. */
function exactText(bytes: string): string | null {
  const text = Buffer.from(bytes, "latin1").toString("utf8")
  return Buffer.from(text).toString("latin1") === bytes ? text : null
}

/** One QR code in a picture, or null if none can be read. */
export function decodeQr({ width, height, levels }: Greys): DecodedQr | null {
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
