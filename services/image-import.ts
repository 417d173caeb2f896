import { randomUUID } from "expo-crypto"
import {
  ImageManipulator,
  type ImageRef,
  SaveFormat,
} from "expo-image-manipulator"
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"

import { yieldingEvery } from "@/lib/clock"
import { failingAs, Failure, type FailureCode } from "@/lib/failure"
import { WIDEST_PAPER } from "@/lib/geometry"
import { printedRows, scaledRows } from "@/lib/raster/picture"
import { checkFile, decodingFailure } from "@/lib/raster/picture-file"
import type { Size } from "@/lib/raster/picture-rasterizer"
import { checkPngPixels } from "@/lib/raster/png-checksums"
import { clock } from "@/services/clock"
import { discardTemporary, keepImage, readChosen } from "@/services/image-files"

/** `interrupted` is a capture during which Android closed the app. */
export type ImageSource = "gallery" | "camera" | "interrupted"

/** Kept at the widest paper's width, so that it can be reprinted on either. */
const KEPT_WIDTH = WIDEST_PAPER

const SLICE_MS = 30

/** The picker's errors that are no fault of the picture. */
const PICKER_FAILURES: Record<string, FailureCode> = {
  // Before Android 10 the camera also asks for the storage permission.
  ERR_USER_REJECTED_PERMISSIONS: "cameraDenied",
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "unexpected",
  ERR_FAILED_TO_CREATE_FILE: "storage",
  ERR_FAILED_TO_WRITE_FILE: "storage",
}

async function open(source: ImageSource): Promise<ImagePickerResult | null> {
  if (source === "interrupted") {
    const pending = await getPendingResultAsync()
    return pending && "assets" in pending ? pending : null
  }
  if (source === "gallery")
    return launchImageLibraryAsync({ mediaTypes: "images" })
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Failure("cameraDenied")
  return launchCameraAsync({ mediaTypes: "images" })
}

/** Resolves with a temporary file, or with null if the user chose nothing. */
export async function chooseImage(source: ImageSource): Promise<string | null> {
  try {
    return (await open(source))?.assets?.[0]?.uri ?? null
  } catch (error) {
    if (error instanceof Failure) throw error
    const { code = "" } = error as { code?: string }
    throw new Failure(PICKER_FAILURES[code] ?? "imageUnreadable", error)
  }
}

async function shrink(uri: string, paperWidthDots: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  const images: ImageRef[] = []
  const render = async (): Promise<ImageRef> => {
    images.push(await context.renderAsync())
    return images[images.length - 1]
  }
  try {
    // Only the rendered picture is sure to have been turned upright.
    const { width, height } = await render()
    printedRows({ width, height }, paperWidthDots)
    // Android's scaling skips pixels when it shrinks by more than half at once.
    for (let step = width; step > KEPT_WIDTH;) {
      step = Math.max(KEPT_WIDTH, Math.ceil(step / 2))
      context.resize({
        width: step,
        height: scaledRows({ width, height }, step),
      })
    }
    const small = await render()
    const saved = await failingAs("storage", () =>
      small.saveAsync({ format: SaveFormat.PNG }),
    )
    return saved.uri
  } finally {
    for (const image of images) image.release()
    context.release()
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

/** Copies a chosen picture into the app's folder. Resolves with its path. */
export async function importImage(
  uri: string,
  paperWidthDots: number,
): Promise<string> {
  const temporary = [uri]
  try {
    const size = await judge(uri, paperWidthDots)
    const small = await shrink(uri, paperWidthDots).catch((error: unknown) => {
      throw orNoMemory(error, decodingFailure(size, error))
    })
    temporary.push(small)
    const path = `${randomUUID()}.png`
    await failingAs("storage", () => keepImage(small, path))
    return path
  } finally {
    temporary.forEach(discardTemporary)
  }
}
