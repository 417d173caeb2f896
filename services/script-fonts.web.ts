import type { NotoFamily } from "@/services/skia/canvaskit-rasterizer"
import { notoUri } from "@/services/skia/noto-fonts"

const RANGES: [NotoFamily, string][] = [
  ["noto-sans-tamil", "U+0B80-0BFF, U+200C-200D"],
  ["noto-sans-bengali", "U+0964-0965, U+0980-09FF, U+200C-200D"],
  ["noto-sans-arabic", "U+0600-06FF"],
  ["noto-sans-hebrew", "U+0590-05FF"],
  // The last that has a character is used.
  ["noto-sans-sc", "U+4E00-9FFF"],
  ["noto-sans-jp", "U+3000-9FFF, U+FF00-FFEF"],
]

/**
 * A computer may have no font for these scripts, or pick one with half the
 * letters. Each file loads only once its script is on the screen.
 */
export function addScriptFonts(families: string[]): void {
  for (const family of families) {
    for (const [noto, unicodeRange] of RANGES) {
      document.fonts.add(
        new FontFace(family, `url("${notoUri(noto)}")`, {
          unicodeRange,
          display: "swap",
        }),
      )
    }
  }
}
