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
import { NotoSansTelugu_400Regular } from "@expo-google-fonts/noto-sans-telugu/400Regular"
import { NotoSansKannada_400Regular } from "@expo-google-fonts/noto-sans-kannada/400Regular"
import { NotoSansMalayalam_400Regular } from "@expo-google-fonts/noto-sans-malayalam/400Regular"
import { NotoSansGujarati_400Regular } from "@expo-google-fonts/noto-sans-gujarati/400Regular"
import { NotoSansGurmukhi_400Regular } from "@expo-google-fonts/noto-sans-gurmukhi/400Regular"
import { NotoSansOriya_400Regular } from "@expo-google-fonts/noto-sans-oriya/400Regular"
import { NotoSansSinhala_400Regular } from "@expo-google-fonts/noto-sans-sinhala/400Regular"
import { NotoSansKhmer_400Regular } from "@expo-google-fonts/noto-sans-khmer/400Regular"
import { NotoSansMyanmar_400Regular } from "@expo-google-fonts/noto-sans-myanmar/400Regular"
import { NotoSansLao_400Regular } from "@expo-google-fonts/noto-sans-lao/400Regular"
import { NotoSansEthiopic_400Regular } from "@expo-google-fonts/noto-sans-ethiopic/400Regular"
import { NotoSansArmenian_400Regular } from "@expo-google-fonts/noto-sans-armenian/400Regular"
import { NotoSansGeorgian_400Regular } from "@expo-google-fonts/noto-sans-georgian/400Regular"
import { NotoSansKR_400Regular } from "@expo-google-fonts/noto-sans-kr/400Regular"
import { Asset } from "expo-asset"

import type { NotoFamily } from "@/services/skia/canvaskit-rasterizer"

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
  "noto-sans-telugu": NotoSansTelugu_400Regular,
  "noto-sans-kannada": NotoSansKannada_400Regular,
  "noto-sans-malayalam": NotoSansMalayalam_400Regular,
  "noto-sans-gujarati": NotoSansGujarati_400Regular,
  "noto-sans-gurmukhi": NotoSansGurmukhi_400Regular,
  "noto-sans-oriya": NotoSansOriya_400Regular,
  "noto-sans-sinhala": NotoSansSinhala_400Regular,
  "noto-sans-khmer": NotoSansKhmer_400Regular,
  "noto-sans-myanmar": NotoSansMyanmar_400Regular,
  "noto-sans-lao": NotoSansLao_400Regular,
  "noto-sans-ethiopic": NotoSansEthiopic_400Regular,
  "noto-sans-armenian": NotoSansArmenian_400Regular,
  "noto-sans-georgian": NotoSansGeorgian_400Regular,
  "noto-sans-kr": NotoSansKR_400Regular,
}

/** For the browser alone: a phone has these scripts among its system fonts. */
export function notoUri(family: NotoFamily): string {
  return Asset.fromModule(FONT_FILES[family]).uri
}
