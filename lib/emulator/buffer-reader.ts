import { createPrintHead } from "@/lib/emulator/paper"
import { readToken, type Token } from "@/lib/escpos/decoder"
import { RASTER_HEADER_BYTES, readRasterHeader } from "@/lib/escpos/raster"
import { WIDEST_PAPER } from "@/lib/geometry"

/** What a printer takes out of its buffer at once: a command, a line or a row. */
export type Piece = {
  kind:
    "other" | "cut" | "mark" | "status" | "unknown" | "bandHeader" | "bandRow"
  bytes: Uint8Array
  rows: number
  /** The black dots of a picture. */
  dots: number
}

export type BufferReader = {
  /** The piece that `bytes` start with, if all of it is there. */
  read(bytes: Uint8Array): Piece | null
  /** Moves on. A piece that was read and then thrown away is never finished. */
  finish(piece: Piece): void
}

const LF = 0x0a

/** A full line of font B on the widest paper. */
const LONGEST_RUN = 64

function kindOf(bytes: Uint8Array, token: Token): Piece["kind"] {
  if (token.kind !== "command") return "other"
  if (["cut", "onePointCut", "threePointCut"].includes(token.id)) return "cut"
  if (bytes[0] === 0x10 && bytes[1] === 0x04) return "status"
  return bytes[0] === 0x1d && bytes[1] === 0x72 ? "mark" : "other"
}

const ONES = Array.from(
  { length: 256 },
  (_, byte) => byte.toString(2).replaceAll("0", "").length,
)

const dotsIn = (pixels: Uint8Array): number =>
  pixels.reduce((sum, byte) => sum + ONES[byte], 0)

export function createBufferReader(knowsRaster = true): BufferReader {
  const head = createPrintHead({ widthDots: WIDEST_PAPER, measureOnly: true })
  let columnDots = 0
  let band = { rowBytes: 0, rowHeight: 1, rowsLeft: 0 }

  function readLine(bytes: Uint8Array, runEnd: number): Piece | null {
    if (runEnd === bytes.length && runEnd <= LONGEST_RUN) return null
    let end = Math.min(runEnd, LONGEST_RUN)
    let rows = head.take(bytes, { kind: "text", start: 0, end })
    if (bytes[end] === LF) rows += head.take(bytes, readToken(bytes, end++))
    return { kind: "other", bytes: bytes.subarray(0, end), rows, dots: 0 }
  }

  return {
    read(bytes) {
      function first(
        count: number,
        kind: Piece["kind"],
        rows = 0,
      ): Piece | null {
        if (count > bytes.length) return null
        const own = bytes.subarray(0, count)
        // A column picture prints with the line feed behind it.
        const dots =
          kind === "bandRow" ? dotsIn(own) : rows > 0 ? columnDots : 0
        return { kind, bytes: own, rows, dots }
      }
      if (band.rowsLeft > 0)
        return first(band.rowBytes, "bandRow", band.rowHeight)
      if (bytes.length === 0) return null
      if (bytes[0] === 0) {
        const run = bytes.subarray(0, LONGEST_RUN)
        const end = run.findIndex(Boolean)
        return first(end < 0 ? run.length : end, "other")
      }

      if (!knowsRaster && bytes[0] === 0x1d && bytes[1] === 0x76)
        return first(2, "unknown")

      const token = readToken(bytes, 0)
      if (token.kind === "text") return readLine(bytes, token.end)
      if (token.kind !== "unknown" && token.id === "raster")
        return first(RASTER_HEADER_BYTES, "bandHeader")
      if (token.kind === "incomplete") return null
      return first(token.end, kindOf(bytes, token), head.take(bytes, token))
    },
    finish({ kind, bytes, rows: moved }) {
      if (moved > 0) columnDots = 0
      else if (bytes[0] === 0x1b && bytes[1] === 0x2a)
        columnDots += dotsIn(bytes)
      if (kind === "bandRow") band.rowsLeft--
      if (kind !== "bandHeader") return
      const { bytesPerRow, rows, scale } = readRasterHeader(bytes)
      band = { rowBytes: bytesPerRow, rowHeight: scale.y, rowsLeft: rows }
    },
  }
}
