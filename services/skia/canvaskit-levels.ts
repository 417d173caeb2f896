import type { Canvas, CanvasKit } from "canvaskit-wasm"

import type { ReadLevels } from "@/services/skia/surfaces"

/** CanvasKit reads greys only into its own memory, which React Native Skia does not offer. */
export function canvasKitLevels(canvasKit: CanvasKit): ReadLevels {
  return (canvas, size) => {
    const { ref } = canvas as unknown as { ref: Canvas }
    const info = {
      ...size,
      colorType: canvasKit.ColorType.Gray_8,
      alphaType: canvasKit.AlphaType.Opaque,
      colorSpace: canvasKit.ColorSpace.SRGB,
    }
    const memory = canvasKit.Malloc(Uint8Array, size.width * size.height)
    try {
      const levels = ref.readPixels(0, 0, info, memory, size.width)
      return levels && new Uint8Array(levels)
    } finally {
      canvasKit.Free(memory)
    }
  }
}
