import { Image } from "expo-image"
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator"

import { yieldingEvery } from "@/lib/clock"
import { failingAs, Failure } from "@/lib/failure"
import { printedRows } from "@/lib/raster/picture"
import { checkFile, decodingFailure } from "@/lib/raster/picture-file"
import { scaledRows, type Size } from "@/lib/raster/picture-rasterizer"
import { checkPngPixels } from "@/lib/raster/png-checksums"
import { clock } from "@/services/clock"
import { readChosen } from "@/services/image-files"

const SLICE_MS = 30

/** A picture up to this wide, such as a screenshot, is decoded whole. */
const WIDEST_WHOLE = 2304
/** Twice what is stored, since decoding smaller skips pixels and so thin lines. */
const DECODED_WIDTH = 1152

type Decoded = Awaited<ReturnType<typeof Image.loadAsync>>

/** A 50-megapixel photo would take 200 MB decoded whole. */
async function decodeSmaller(uri: string, size: Size): Promise<Decoded> {
  // A thin strip must keep one row.
  const maxWidth = Math.max(DECODED_WIDTH, Math.ceil(size.width / size.height))
  try {
    return await Image.loadAsync({ uri }, { maxWidth })
  } finally {
    // It keeps a copy by address, and apps share new pictures under old addresses.
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()])
  }
}

async function saveScaled(
  uri: string,
  size: Size,
  mostWidth: number,
  paperWidthDots: number,
): Promise<string> {
  const held: { release(): void }[] = []
  function hold<Thing extends { release(): void }>(thing: Thing): Thing {
    held.push(thing)
    return thing
  }
  try {
    const decoded =
      size.width > WIDEST_WHOLE ? hold(await decodeSmaller(uri, size)) : null
    // The manipulator refuses an animation that is already decoded.
    const context = hold(
      ImageManipulator.manipulate(
        decoded && !decoded.isAnimated ? decoded : uri,
      ),
    )
    const render = async (): Promise<ImageRef> =>
      hold(await context.renderAsync())
    // Only the rendered picture is sure to have been turned upright.
    const upright = await render()
    printedRows(upright, paperWidthDots)
    // Android's scaling skips pixels when it shrinks by more than half at once.
    for (let { width } = upright; width > mostWidth;) {
      width = Math.max(mostWidth, Math.ceil(width / 2))
      context.resize({ width, height: scaledRows(upright, width) })
    }
    const small = await render()
    const saved = await failingAs("storage", () =>
      small.saveAsync({ format: SaveFormat.PNG }),
    )
    return saved.uri
  } finally {
    for (const thing of held) thing.release()
  }
}

/** Android's error keeps its cause only in its message. */
function orNoMemory(error: unknown, otherwise: Failure): Failure {
  if (error instanceof Failure) return error
  const isOutOfMemory = /OutOfMemoryError|Failed to allocate/.test(`${error}`)
  return isOutOfMemory ? new Failure("imageNoMemory", error) : otherwise
}

/** Re-encoding would hide that a file is cut short, so it is judged first. */
async function judge(uri: string, paperWidthDots: number): Promise<Size> {
  try {
    const file = await readChosen(uri)
    const size = checkFile(file, paperWidthDots)
    await checkPngPixels(file, yieldingEvery(clock, SLICE_MS))
    return size
  } catch (error) {
    throw orNoMemory(error, new Failure("imageMissing", error))
  }
}

/** Resolves with a temporary PNG of a chosen picture, upright and at most `mostWidth` wide. */
export async function scaledCopy(
  uri: string,
  mostWidth: number,
  paperWidthDots: number,
): Promise<string> {
  const size = await judge(uri, paperWidthDots)
  try {
    return await saveScaled(uri, size, mostWidth, paperWidthDots)
  } catch (error) {
    throw orNoMemory(error, decodingFailure(size, error))
  }
}
