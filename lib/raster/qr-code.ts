import { create } from "qrcode"

import { alignedLeft } from "@/lib/geometry"
import type { Bitmap } from "@/lib/raster/bitmap"
import type { ModuleGrid, Modules } from "@/lib/raster/picture-rasterizer"
import type { Rasterizer } from "@/lib/raster/rasterizer"
import { threshold } from "@/lib/raster/threshold"
import { dropLoneSurrogates } from "@/lib/text"

const SHARE_OF_PAPER = 0.6
const QUIET_MODULES = 4

/** With fewer dots a module, a code may not scan. */
export const SAFE_MODULE_DOTS = 3

export function modulesOf(payload: string, level: "M" | "L"): Modules {
  const { size, data } = create(payload, {
    errorCorrectionLevel: level,
  }).modules
  return { size, modules: data }
}

function gridAt(
  level: "M" | "L",
  payload: string,
  widthDots: number,
): ModuleGrid {
  const { size, modules } = modulesOf(payload, level)
  const nearest = Math.round((widthDots * SHARE_OF_PAPER) / size)
  const largest = Math.floor(widthDots / (size + 2 * QUIET_MODULES))
  const moduleDots = Math.min(largest, Math.max(nearest, SAFE_MODULE_DOTS))
  return {
    size,
    modules,
    moduleDots,
    left: alignedLeft("center", size * moduleDots, widthDots),
    top: QUIET_MODULES * moduleDots,
  }
}

export function planQr(content: string, widthDots: number): ModuleGrid {
  const payload = dropLoneSurrogates(content).trim()
  const sturdy = gridAt("M", payload, widthDots)
  return sturdy.moduleDots >= SAFE_MODULE_DOTS
    ? sturdy
    : gridAt("L", payload, widthDots)
}

export function drawQr(
  grid: ModuleGrid,
  widthDots: number,
  rasterizer: Rasterizer,
): Bitmap {
  const rows = grid.size * grid.moduleDots + 2 * grid.top
  return threshold(rasterizer.drawModules(grid, widthDots, rows))
}
