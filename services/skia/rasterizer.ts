import { Skia } from "@shopify/react-native-skia"

import type { Rasterizer } from "@/lib/raster/rasterizer"
import { createSkiaRasterizer } from "@/services/skia/skia-rasterizer"

/** Skia falls back from these to whichever system font has a character. */
export async function loadRasterizer(): Promise<Rasterizer> {
  return createSkiaRasterizer(Skia, {
    familiesFor: (_text, mono) => [mono ? "monospace" : "sans-serif"],
  })
}
