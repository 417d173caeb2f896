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

import { Failure, failingAs } from "@/lib/print/failure"
import { PAPER_WIDTHS } from "@/lib/print/geometry"
import { printedRows, scaledRows } from "@/lib/print/picture"
import { discardTemporary, keepImage } from "@/services/image-files"

/** `interrupted` is a capture during which Android closed the app. */
export type ImageSource = "gallery" | "camera" | "interrupted"

/** Kept at the widest paper's width, so that it can be reprinted on either. */
const KEPT_WIDTH = Math.max(...PAPER_WIDTHS)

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
export function chooseImage(source: ImageSource): Promise<string | null> {
  return failingAs(
    "imageUnreadable",
    async () => (await open(source))?.assets?.[0]?.uri ?? null,
  )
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
    return (await (await render()).saveAsync({ format: SaveFormat.PNG })).uri
  } finally {
    for (const image of images) image.release()
    context.release()
  }
}

/** Copies a chosen picture into the app's folder. Resolves with its path. */
export async function importImage(
  uri: string,
  paperWidthDots: number,
): Promise<string> {
  const temporary = [uri]
  try {
    const small = await failingAs("imageUnreadable", () =>
      shrink(uri, paperWidthDots),
    )
    temporary.push(small)
    const path = `${randomUUID()}.png`
    await failingAs("storage", () => keepImage(small, path))
    return path
  } finally {
    temporary.forEach(discardTemporary)
  }
}
