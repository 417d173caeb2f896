/// <reference types="expo/types/metro-require" />
import { Asset } from "expo-asset"

import type { NotoFamily } from "@/services/skia/canvaskit-rasterizer"

const files = require.context(
  "../../node_modules/@expo-google-fonts",
  true,
  /^\.\/noto-[^/]+\/400Regular\/[^/]+\.ttf$/,
)

/** For the browser alone: a phone has these scripts among its system fonts. */
export function notoUri(family: NotoFamily): string {
  const file = files.keys().find((key) => key.startsWith(`./${family}/`))
  return Asset.fromModule(files<number>(file!)).uri
}
