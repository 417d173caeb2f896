import {
  createBufferModel,
  pieceMs,
  type Speed,
} from "@/lib/emulator/buffer-model"
import { createPieceReader } from "@/lib/emulator/pieces"

/** Models for tests and benchmarks, not measurements of hardware. */
export const REFERENCE_PRINTERS = {
  cheap: {
    bufferBytes: 4096,
    bytesPerSecond: 11500,
    mmPerSecond: 50,
    hasFlowControl: false,
  },
  good: {
    bufferBytes: 4096,
    bytesPerSecond: 60000,
    mmPerSecond: 90,
    hasFlowControl: true,
  },
} as const

export type Reference = Speed & { hasFlowControl: boolean }

export type ReferencePrinter = {
  /** When a write of this size goes in. Without flow control, always at once. */
  acceptsAt(chunkBytes: number): number
  /** Returns the bytes that found room. The rest are lost. */
  receive(chunk: Uint8Array, now: number): Uint8Array
  heldAt(now: number): number
  idleAt(): number
}

export function createReferencePrinter(reference: Reference): ReferencePrinter {
  const buffer = createBufferModel()
  const { bufferBytes, hasFlowControl } = reference
  return {
    heldAt: buffer.heldAt,
    idleAt: buffer.idleAt,
    acceptsAt: (chunkBytes) =>
      hasFlowControl ? buffer.emptiedTo(bufferBytes - chunkBytes) : -Infinity,
    receive(chunk, now) {
      const room = hasFlowControl
        ? chunk.length
        : bufferBytes - buffer.heldAt(now)
      const kept = chunk.subarray(0, room)
      buffer.take(kept, now, reference)
      return kept
    },
  }
}

/** The least time in which a printer can print the bytes. */
export function floorMs(bytes: Uint8Array, speed: Speed): number {
  return createPieceReader()(bytes).reduce(
    (sum, piece) => sum + pieceMs(piece, speed),
    0,
  )
}
