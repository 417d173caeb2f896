import { buf as crc32 } from "crc-32"

import type { YieldToScreen } from "@/lib/clock"
import { Failure } from "@/lib/failure"

const SIGNATURE = 0x89504e47
const IDAT = 0x49444154
const SLICE_BYTES = 65536

/**
 * Refuses a PNG whose pixels are corrupt, which decoders open with the rest left
 * blank. The other formats have no checksums.
 */
export async function checkPngPixels(
  file: Uint8Array,
  yieldToScreen?: YieldToScreen,
): Promise<void> {
  const view = new DataView(file.buffer, file.byteOffset, file.length)
  if (file.length < 4 || view.getUint32(0) !== SIGNATURE) return
  for (let at = 8, end; at + 12 <= file.length; at = end + 4) {
    end = at + 8 + view.getUint32(at)
    if (view.getUint32(at + 4) !== IDAT || end + 4 > file.length) continue
    let sum = 0
    for (let from = at + 4; from < end; from += SLICE_BYTES) {
      sum = crc32(file.subarray(from, Math.min(end, from + SLICE_BYTES)), sum)
      await yieldToScreen?.()
    }
    if (sum !== view.getInt32(end)) throw new Failure("imageUnreadable")
  }
}
