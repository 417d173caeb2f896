import { Asset } from "expo-asset"
import loadCanvasKit from "canvaskit-wasm/bin/full/canvaskit"
import wasm from "canvaskit-wasm/bin/full/canvaskit.wasm"

import { timerClock } from "@/lib/clock"
import type { Rasterizer } from "@/lib/raster/rasterizer"
import {
  createCanvasKitRasterizer,
  type NotoFamily,
} from "@/services/skia/canvaskit-rasterizer"
import { notoUri } from "@/services/skia/noto-fonts"
import { warmUp } from "@/services/skia/warm-up"

async function readFont(family: NotoFamily): Promise<Uint8Array> {
  const response = await fetch(notoUri(family))
  return new Uint8Array(await response.arrayBuffer())
}

export async function loadRasterizer(): Promise<Rasterizer> {
  const canvasKit = await loadCanvasKit({
    locateFile: () => Asset.fromModule(wasm).uri,
  })
  const rasterizer = await createCanvasKitRasterizer(canvasKit, readFont)
  void warmUp(rasterizer, timerClock)
  return rasterizer
}
