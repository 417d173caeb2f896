import { failingAs } from "@/lib/failure"
import { loadOnce } from "@/lib/once"
import { createJobBuilder, type JobBuilder } from "@/lib/slip/job-builder"
import { readImage } from "@/services/image-files"
import { loadRasterizer } from "@/services/skia/rasterizer"

export const loadJobBuilder: () => Promise<JobBuilder> = loadOnce(async () =>
  createJobBuilder(await failingAs("drawingFailed", loadRasterizer), readImage),
)
