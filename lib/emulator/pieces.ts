import { joinBytes, NO_BYTES } from "@/lib/bytes"
import { createPrintHead } from "@/lib/emulator/paper"
import { BAND_HEADER_BYTES } from "@/lib/escpos/bands"
import { wordAt } from "@/lib/escpos/command-spec"
import { readToken, type Token } from "@/lib/escpos/decoder"
import { WIDEST_PAPER } from "@/lib/geometry"

/** What a printer takes out of its buffer at once: a command, a line or a row. */
export type Piece = { bytes: number; rows: number; cuts: boolean }

const CUTS = ["cut", "fullCut", "partialCut"]

function startsRaster(token: Token): boolean {
  return (
    (token.kind === "command" || token.kind === "incomplete") &&
    token.id === "raster" &&
    token.end - token.start >= BAND_HEADER_BYTES
  )
}

/** Returns a function that gives the pieces which each next chunk completes. */
export function createPieceReader(): (chunk: Uint8Array) => Piece[] {
  const head = createPrintHead({
    widthDots: WIDEST_PAPER,
    measureOnly: true,
  })
  let unread: Uint8Array = NO_BYTES
  let lineBytes = 0
  let row: Piece = { bytes: 0, rows: 0, cuts: false }
  let rowsLeft = 0

  return (chunk) => {
    const bytes = unread.length > 0 ? joinBytes([unread, chunk]) : chunk
    const pieces: Piece[] = []
    let at = 0
    while (at < bytes.length) {
      if (rowsLeft > 0) {
        if (at + row.bytes > bytes.length) break
        pieces.push(row)
        at += row.bytes
        rowsLeft--
        continue
      }

      const token = readToken(bytes, at)
      if (startsRaster(token)) {
        const isDoubleHeight = (bytes[at + 3] & 2) !== 0
        row = {
          bytes: wordAt(bytes, at + 4),
          rows: isDoubleHeight ? 2 : 1,
          cuts: false,
        }
        rowsLeft = row.bytes > 0 ? wordAt(bytes, at + 6) : 0
        pieces.push({
          bytes: lineBytes + BAND_HEADER_BYTES,
          rows: 0,
          cuts: false,
        })
        lineBytes = 0
        at += BAND_HEADER_BYTES
        continue
      }
      if (token.kind === "incomplete") break

      const rows = head.take(bytes, token)
      lineBytes += token.end - at
      at = token.end
      if (token.kind === "text" && rows === 0) continue
      const cuts = token.kind === "command" && CUTS.includes(token.id)
      pieces.push({ bytes: lineBytes, rows, cuts })
      lineBytes = 0
    }
    unread = bytes.slice(at)
    return pieces
  }
}
