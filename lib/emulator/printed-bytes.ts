import { joinBytes } from "@/lib/bytes"
import type { Piece } from "@/lib/emulator/buffer-reader"
import { rasterHeader, readRasterHeader } from "@/lib/escpos/raster"

/** What has come out of a printer, as bytes for `layPaper`. */
export type PrintedBytes = {
  add(piece: Piece): void
  /** A band that was cut short has a header for the rows that it got. */
  all(): Uint8Array
  count(): number
  clear(): void
}

export function createPrintedBytes(): PrintedBytes {
  let chunks: Uint8Array[] = []
  let count = 0
  let header = new Uint8Array(0)
  let bandRows = 0

  function push(bytes: Uint8Array): void {
    chunks.push(bytes)
    count += bytes.length
  }

  return {
    add({ kind, bytes }) {
      if (kind === "bandHeader") {
        header = Uint8Array.from(bytes)
        bandRows = 0
        return
      }
      if (kind === "bandRow") {
        if (bandRows++ === 0) push(header)
        const { bytesPerRow, scale } = readRasterHeader(header)
        header.set(rasterHeader(bytesPerRow, bandRows, scale))
      }
      push(Uint8Array.from(bytes))
    },
    all: () => joinBytes(chunks),
    count: () => count,
    clear() {
      chunks = []
      count = 0
      bandRows = 0
    },
  }
}
