import { createPrintHead } from "@/lib/emulator/paper"
import { readToken, type Token } from "@/lib/escpos/decoder"
import { RASTER_HEADER_BYTES, readRasterHeader } from "@/lib/escpos/raster"
import { WIDEST_PAPER } from "@/lib/geometry"

/** What a printer takes out of its buffer at once: a command, a line or a row. */
export type Piece = {
  kind: "other" | "cut" | "mark" | "bandHeader" | "bandRow"
  bytes: Uint8Array
  rows: number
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
  return bytes[0] === 0x1d && bytes[1] === 0x72 ? "mark" : "other"
}

export function createBufferReader(): BufferReader {
  const head = createPrintHead({ widthDots: WIDEST_PAPER, measureOnly: true })
  let band = { rowBytes: 0, rowHeight: 1, rowsLeft: 0 }

  function readLine(bytes: Uint8Array, runEnd: number): Piece | null {
    if (runEnd === bytes.length && runEnd <= LONGEST_RUN) return null
    let end = Math.min(runEnd, LONGEST_RUN)
    let rows = head.take(bytes, { kind: "text", start: 0, end })
    if (bytes[end] === LF) rows += head.take(bytes, readToken(bytes, end++))
    return { kind: "other", bytes: bytes.subarray(0, end), rows }
  }

  return {
    read(bytes) {
      const first = (count: number, kind: Piece["kind"], rows = 0) =>
        count <= bytes.length
          ? { kind, bytes: bytes.subarray(0, count), rows }
          : null
      if (band.rowsLeft > 0)
        return first(band.rowBytes, "bandRow", band.rowHeight)
      if (bytes.length === 0) return null
      if (bytes[0] === 0) {
        const run = bytes.subarray(0, LONGEST_RUN)
        const end = run.findIndex(Boolean)
        return first(end < 0 ? run.length : end, "other")
      }

      const token = readToken(bytes, 0)
      if (token.kind === "text") return readLine(bytes, token.end)
      if (token.kind !== "unknown" && token.id === "raster")
        return first(RASTER_HEADER_BYTES, "bandHeader")
      if (token.kind === "incomplete") return null
      return first(token.end, kindOf(bytes, token), head.take(bytes, token))
    },
    finish({ kind, bytes }) {
      if (kind === "bandRow") band.rowsLeft--
      if (kind !== "bandHeader") return
      const { bytesPerRow, rows, scale } = readRasterHeader(bytes)
      band = { rowBytes: bytesPerRow, rowHeight: scale.y, rowsLeft: rows }
    },
  }
}
