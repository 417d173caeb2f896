import { readdir, readFile } from "node:fs/promises"
import path from "node:path"

import loadCanvasKit from "canvaskit-wasm/bin/full/canvaskit"

import type { Rasterizer } from "@/lib/raster/rasterizer"
import {
  createCanvasKitRasterizer,
  type NotoFamily,
} from "@/services/skia/canvaskit-rasterizer"

export async function readNotoFont(family: NotoFamily): Promise<Uint8Array> {
  const root = path.dirname(
    require.resolve(`@expo-google-fonts/${family}/package.json`),
  )
  const folder = path.join(root, "400Regular")
  const file = (await readdir(folder)).find((name) => name.endsWith(".ttf"))
  return readFile(path.join(folder, file!))
}

export async function loadNodeRasterizer(): Promise<Rasterizer> {
  return createCanvasKitRasterizer(await loadCanvasKit(), readNotoFont)
}
