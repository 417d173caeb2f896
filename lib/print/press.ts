import type { Bitmap } from "@/lib/print/bitmap"
import { Failure, failingAs } from "@/lib/print/failure"
import { assembleJob, bodyBlocks, type Job, pageOf } from "@/lib/print/job"
import { ditherPicture } from "@/lib/print/picture"
import { drawQr, planQr, SAFE_MODULE_DOTS } from "@/lib/print/qr-code"
import type { Rasterizer } from "@/lib/print/rasterizer"
import { refusalOf, type Setup, type Slip } from "@/lib/print/slip"
import { createTypesetter, type Typesetter } from "@/lib/print/typesetter"

/** Awaited between steps of long work. It may throw to abandon the work. */
export type Breathe = () => Promise<void>

type Artwork = { bitmap: Bitmap; mayNotScan: boolean }

/** A slip whose body is drawn. Its date and number can still be filled in. */
export type Plate = { mayNotScan: boolean; print(slip: Slip): Job }

/** The one path from a slip to bytes, for the printer and the preview alike. */
export type Press = {
  typesetter: Typesetter
  prepare(slip: Slip, setup: Setup, breathe?: Breathe): Promise<Plate>
}

export function createPress(
  rasterizer: Rasterizer,
  readImage: (path: string) => Promise<Uint8Array>,
): Press {
  const typesetter = createTypesetter(rasterizer)
  // The preview has usually just drawn what is about to be printed.
  let latest: { key: string; artwork: Artwork } | null = null

  async function drawArtwork(
    slip: Slip,
    width: number,
    breathe?: Breathe,
  ): Promise<Artwork> {
    if (slip.kind === "qr") {
      const grid = planQr(slip.content, width)
      const mayNotScan = grid.moduleDots < SAFE_MODULE_DOTS
      return { bitmap: drawQr(grid, width, rasterizer), mayNotScan }
    }
    const read = (): Promise<Uint8Array> =>
      failingAs("imageMissing", () => readImage(slip.imagePath!))
    const bitmap = await ditherPicture(read, width, rasterizer, breathe)
    return { bitmap, mayNotScan: false }
  }

  async function artworkOf(
    slip: Slip,
    width: number,
    breathe?: Breathe,
  ): Promise<Artwork | null> {
    if (slip.kind === "text") return null
    const key = JSON.stringify([slip.kind, slip.content, slip.imagePath, width])
    if (latest?.key !== key) {
      latest = { key, artwork: await drawArtwork(slip, width, breathe) }
    }
    return latest.artwork
  }

  async function prepare(
    slip: Slip,
    setup: Setup,
    breathe?: Breathe,
  ): Promise<Plate> {
    const refusal = refusalOf(slip)
    if (refusal) throw new Failure(refusal)

    const artwork = await artworkOf(slip, setup.paperWidthDots, breathe)
    const page = pageOf(setup, typesetter, slip.options)
    const body = bodyBlocks(slip, page, artwork?.bitmap ?? null)
    for (const [index, block] of body.entries()) {
      if (block.kind !== "drawn") continue
      body[index] = { kind: "bitmap", bitmap: typesetter.draw(block.line) }
      await breathe?.()
    }
    return {
      mayNotScan: artwork?.mayNotScan ?? false,
      print: (final) => assembleJob(final, body, setup, typesetter),
    }
  }

  return { typesetter, prepare }
}
