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
  "noto-sans-sc",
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
  const typefaces = NOTO_FAMILIES.map((family, index) => {
    const typeface = skia.Typeface.MakeFreeTypeFaceFromData(
      skia.Data.fromBytes(files[index]),
    )!
    provider.registerFont(typeface, family)
    return typeface
  })
  const known = new Map<string, NotoFamily[]>()

  function familiesWith(character: string): NotoFamily[] {
    const families =
      known.get(character) ??
      NOTO_FAMILIES.filter((_, at) => typefaces[at].getGlyphIDs(character)[0])
    known.set(character, families)
    return families
  }

  // Skia shapes a word in one family after another, so the rest are left out.
  function familiesFor(text: string, mono: boolean): string[] {
    const useful = new Set([...text].flatMap(familiesWith))
    return [
      mono ? "noto-sans-mono" : "noto-sans",
      ...NOTO_FAMILIES.filter((family) => useful.has(family)),
    ]
  }

  return createSkiaRasterizer(
    skia,
    { provider, familiesFor },
    canvasKitLevels(canvasKit),
  )
}
