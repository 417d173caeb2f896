import { JsiSkApi } from "@shopify/react-native-skia/lib/commonjs/skia/web"
import type { CanvasKit } from "canvaskit-wasm"

import type { Rasterizer } from "@/lib/raster/rasterizer"
import { canvasKitLevels } from "@/services/skia/canvaskit-levels"
import { createSkiaRasterizer } from "@/services/skia/skia-rasterizer"

/** CanvasKit has no system fonts, so these stand in for a phone's. */
export const NOTO_FAMILIES = [
  "noto-sans",
  "noto-sans-mono",
  "noto-sans-tamil",
  "noto-sans-bengali",
  "noto-sans-devanagari",
  "noto-sans-thai",
  "noto-sans-arabic",
  "noto-sans-hebrew",
  "noto-sans-jp",
  "noto-emoji",
  "noto-sans-symbols-2",
  "noto-sans-telugu",
  "noto-sans-kannada",
  "noto-sans-malayalam",
  "noto-sans-gujarati",
  "noto-sans-gurmukhi",
  "noto-sans-oriya",
  "noto-sans-sinhala",
  "noto-sans-khmer",
  "noto-sans-myanmar",
  "noto-sans-lao",
  "noto-sans-ethiopic",
  "noto-sans-armenian",
  "noto-sans-georgian",
  "noto-sans-kr",
] as const

export type NotoFamily = (typeof NOTO_FAMILIES)[number]

/** Skia for the browser and for Node. */
export async function createCanvasKitRasterizer(
  canvasKit: CanvasKit,
  readFont: (family: NotoFamily) => Promise<Uint8Array>,
): Promise<Rasterizer> {
  const skia = JsiSkApi(canvasKit)
  const provider = skia.TypefaceFontProvider.Make()
  const files = await Promise.all(NOTO_FAMILIES.map(readFont))
  NOTO_FAMILIES.forEach((family, index) => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(files[index]),
    )
    provider.registerFont(typeface!, family)
  })
  const script = [...NOTO_FAMILIES]
  return createSkiaRasterizer(
    skia,
    {
      provider,
      script,
      mono: ["noto-sans-mono", ...script],
    },
    canvasKitLevels(canvasKit),
  )
}
