import { createBufferModel, type Speed } from "@/lib/emulator/buffer-model"
import type { Pace } from "@/lib/settings"

export const CHUNK_BYTES = 512

/** The printer that each pace assumes. Normal is 5% under a cheap clone. */
const SPEEDS: Record<Pace, Speed> = {
  normal: { bufferBytes: 3584, bytesPerSecond: 10900, mmPerSecond: 47.5 },
  fast: { bufferBytes: 16384, bytesPerSecond: 100000, mmPerSecond: 200 },
  careful: { bufferBytes: 1024, bytesPerSecond: 5450, mmPerSecond: 23.75 },
}

/**
 * How far sending runs ahead of printing: enough to cover a late timer, and
 * little enough that Cancel acts soon and a sent copy is all but printed.
 */
const LEAD_MS = 300

/** Lateness up to this is made up for. More counts as a fresh start. */
const CATCH_UP_MS = 50

/** Works in deadlines, so that a late timer shortens the next pause. */
export type Pacer = {
  readyAt(chunkBytes: number, pace: Pace): number
  wrote(chunk: Uint8Array, now: number, pace: Pace): void
  /** When the printer should have finished all that was written. */
  idleAt(): number
}

export function createPacer(): Pacer {
  const printer = createBufferModel()
  let pauseEndsAt = -Infinity
  return {
    idleAt: printer.idleAt,
    readyAt: (chunkBytes, pace) =>
      Math.max(
        pauseEndsAt,
        printer.idleAt() - LEAD_MS,
        printer.emptiedTo(SPEEDS[pace].bufferBytes - chunkBytes),
      ),
    wrote(chunk, now, pace) {
      const speed = SPEEDS[pace]
      printer.take(chunk, now, speed)
      // Even an empty buffer is filled at no more than twice the byte rate.
      if (now - pauseEndsAt > CATCH_UP_MS) pauseEndsAt = now
      pauseEndsAt += (500 * chunk.length) / speed.bytesPerSecond
    },
  }
}
