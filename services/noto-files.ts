import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular"
import { NotoSansMono_400Regular } from "@expo-google-fonts/noto-sans-mono/400Regular"
import { NotoSansTamil_400Regular } from "@expo-google-fonts/noto-sans-tamil/400Regular"
import { NotoSansBengali_400Regular } from "@expo-google-fonts/noto-sans-bengali/400Regular"
import { NotoSansDevanagari_400Regular } from "@expo-google-fonts/noto-sans-devanagari/400Regular"
import { NotoSansThai_400Regular } from "@expo-google-fonts/noto-sans-thai/400Regular"
import { NotoSansArabic_400Regular } from "@expo-google-fonts/noto-sans-arabic/400Regular"
import { NotoSansHebrew_400Regular } from "@expo-google-fonts/noto-sans-hebrew/400Regular"
import { NotoSansJP_400Regular } from "@expo-google-fonts/noto-sans-jp/400Regular"
import { NotoEmoji_400Regular } from "@expo-google-fonts/noto-emoji/400Regular"
import { NotoSansSymbols2_400Regular } from "@expo-google-fonts/noto-sans-symbols-2/400Regular"
import { Asset } from "expo-asset"

import type { NotoFamily } from "@/services/canvaskit-rasterizer"

const FONT_FILES: Record<NotoFamily, number> = {
  "noto-sans": NotoSans_400Regular,
  "noto-sans-mono": NotoSansMono_400Regular,
  "noto-sans-tamil": NotoSansTamil_400Regular,
  "noto-sans-bengali": NotoSansBengali_400Regular,
  "noto-sans-devanagari": NotoSansDevanagari_400Regular,
  "noto-sans-thai": NotoSansThai_400Regular,
  "noto-sans-arabic": NotoSansArabic_400Regular,
  "noto-sans-hebrew": NotoSansHebrew_400Regular,
  "noto-sans-jp": NotoSansJP_400Regular,
  "noto-emoji": NotoEmoji_400Regular,
  "noto-sans-symbols-2": NotoSansSymbols2_400Regular,
}

/** For the browser alone: a phone has these scripts among its system fonts. */
export function notoUri(family: NotoFamily): string {
  return Asset.fromModule(FONT_FILES[family]).uri
}
