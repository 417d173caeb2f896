import type { PictureRasterizer } from "@/lib/raster/picture-rasterizer"
import type { TextRasterizer } from "@/lib/raster/text-rasterizer"

/** Draws black on white. The app passes in Skia. */
export type Rasterizer = TextRasterizer & PictureRasterizer
