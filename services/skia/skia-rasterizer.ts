import type { Rasterizer } from "@/lib/raster/rasterizer"
import { createSkiaPictures } from "@/services/skia/skia-pictures"
import { createSkiaText, type Fonts } from "@/services/skia/skia-text"
import { readLevels, type SkiaApi } from "@/services/skia/surfaces"

export function createSkiaRasterizer(
  skia: SkiaApi,
  fonts: Fonts,
  read = readLevels,
): Rasterizer {
  return { ...createSkiaText(skia, fonts), ...createSkiaPictures(skia, read) }
}
