import { createPieceReader, type Piece } from "@/lib/emulator/pieces"
import { DOTS_PER_MM } from "@/lib/geometry"

export type Speed = {
  bufferBytes: number
  bytesPerSecond: number
  mmPerSecond: number
}

const CUT_MS = 300

export function pieceMs({ bytes, rows, cuts }: Piece, speed: Speed): number {
  return Math.max(
    (1000 * bytes) / speed.bytesPerSecond,
    (1000 * rows) / (DOTS_PER_MM * speed.mmPerSecond),
    cuts ? CUT_MS : 0,
  )
}

/** A printer's buffer over time: bytes enter at once and leave piece by piece. */
export type BufferModel = {
  take(chunk: Uint8Array, now: number, speed: Speed): void
  heldAt(now: number): number
  /** When at most `bytes` are held, or when no more can leave. */
  emptiedTo(bytes: number): number
  /** When the last whole piece is done. */
  idleAt(): number
}

export function createBufferModel(): BufferModel {
  const read = createPieceReader()
  let working: { bytes: number; doneAt: number }[] = []
  let held = 0
  let idleAt = -Infinity

  function heldAt(now: number): number {
    let done = 0
    while (done < working.length && working[done].doneAt <= now) {
      held -= working[done++].bytes
    }
    if (done > 0) working = working.slice(done)
    return held
  }

  return {
    heldAt,
    idleAt: () => idleAt,
    take(chunk, now, speed) {
      held = heldAt(now) + chunk.length
      for (const piece of read(chunk)) {
        idleAt = Math.max(idleAt, now) + pieceMs(piece, speed)
        working.push({ bytes: piece.bytes, doneAt: idleAt })
      }
    },
    emptiedTo(bytes) {
      let left = held
      let time = -Infinity
      for (const piece of working) {
        if (left <= bytes) break
        left -= piece.bytes
        time = piece.doneAt
      }
      return time
    },
  }
}
