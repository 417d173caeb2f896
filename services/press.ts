import { loadOnce } from "@/lib/once"
import { failingAs } from "@/lib/print/failure"
import { createPress, type Press } from "@/lib/print/press"
import { readImage } from "@/services/image-files"
import { loadRasterizer } from "@/services/rasterizer"

export const loadPress: () => Promise<Press> = loadOnce(async () =>
  createPress(await failingAs("drawingFailed", loadRasterizer), readImage),
)
