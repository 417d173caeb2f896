import { randomUUID } from "expo-crypto"
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker"
import * as v from "valibot"

import { yieldingEvery } from "@/lib/clock"
import { DEFAULT_TEXTS } from "@/lib/default-text-settings"
import { failingAs, Failure, type FailureCode } from "@/lib/failure"
import { PAPER_WIDTHS, WIDEST_PAPER } from "@/lib/geometry"
import { clock } from "@/services/clock"
import {
  discardTemporary,
  keepImage,
  pickerFileSince,
  readChosen,
} from "@/services/image-files"
import { scaledCopy } from "@/services/image-scaling"
import { loadJobBuilder } from "@/services/job-builder"
import { readValue, writeValue } from "@/services/storage/values"

export type ImageSource = "gallery" | "camera"

/** Stored while the camera or gallery is open, since Android may close the app meanwhile. */
const openPickSchema = v.object({
  purpose: v.union([
    v.literal("draft"),
    v.object({
      key: v.picklist(DEFAULT_TEXTS),
      use: v.picklist(["logo", "code"]),
    }),
  ]),
  openedAt: v.number(),
})

export type PickPurpose = v.InferOutput<typeof openPickSchema>["purpose"]

const SLICE_MS = 10

/** The picker's errors that are no fault of the picture. */
const PICKER_FAILURES: Record<string, FailureCode> = {
  // Before Android 10 the camera also asks for the storage permission.
  ERR_USER_REJECTED_PERMISSIONS: "cameraDenied",
  ERR_MISSING_ACTIVITY_TO_HANDLE_INTENT: "unexpected",
  ERR_FAILED_TO_CREATE_FILE: "storage",
  ERR_FAILED_TO_WRITE_FILE: "storage",
}

/** Ends the wait for a pick, which never answers once Android has destroyed the activity. */
let abandonPick: (() => void) | null = null
/** The picker then takes itself to be open still, and cancels the next pick. */
let isPickerStuck = false

async function launch(source: ImageSource): Promise<ImagePickerResult> {
  if (source === "gallery")
    return launchImageLibraryAsync({ mediaTypes: "images" })
  if (!(await requestCameraPermissionsAsync()).granted)
    throw new Failure("cameraDenied")
  // Uncropped, a photographed sheet is small on the paper.
  return launchCameraAsync({ mediaTypes: "images", allowsEditing: true })
}

async function pick(source: ImageSource): Promise<string | null> {
  try {
    let result = await launch(source)
    if (isPickerStuck && result.canceled) result = await launch(source)
    isPickerStuck = false
    return result.assets?.[0]?.uri ?? null
  } catch (error) {
    if (error instanceof Failure) throw error
    const { code = "" } = error as { code?: string }
    throw new Failure(PICKER_FAILURES[code] ?? "imageUnreadable", error)
  }
}

/** Only a recovery needs this, so a failure to store it stops no pick. */
function noteOpenPick(note: object): Promise<void> {
  return writeValue("openPick", note).catch(() => {})
}

/** Resolves with a temporary file, or with null if the user chose nothing. */
export async function chooseImage(
  source: ImageSource,
  purpose: PickPurpose = "draft",
): Promise<string | null> {
  await noteOpenPick({ purpose, openedAt: Date.now() })
  try {
    return await new Promise((resolve, reject) => {
      abandonPick = () => resolve(null)
      pick(source).then(resolve, reject)
    })
  } finally {
    abandonPick = null
    await noteOpenPick({})
  }
}

/**
 * The picture of a pick during which Android destroyed the activity or killed
 * the app. Call it whenever the screens are created.
 */
export async function interruptedPick(): Promise<{
  uri: string
  purpose: PickPurpose
} | null> {
  const open = v.safeParse(openPickSchema, await readValue("openPick"))
  if (abandonPick) isPickerStuck = true
  abandonPick?.()
  if (!open.success) return null
  await noteOpenPick({})
  const pending = await getPendingResultAsync()
  // The picker mostly loses its result, but the camera has written its file.
  const uri =
    (pending && "assets" in pending && pending.assets?.[0]?.uri) ||
    pickerFileSince(open.output.openedAt)
  return uri ? { uri, purpose: open.output.purpose } : null
}

/** Gives `work` a scaled copy of a chosen picture, and then discards both. */
async function withCopy<Result>(
  uri: string,
  mostWidth: number,
  paperWidthDots: number,
  work: (copy: string) => Promise<Result>,
): Promise<Result> {
  const temporary = [uri]
  try {
    temporary.push(await scaledCopy(uri, mostWidth, paperWidthDots))
    return await work(temporary[1])
  } finally {
    temporary.forEach(discardTemporary)
  }
}

/** Stores a chosen picture at the widest paper's width, to print on any. Resolves with its path. */
export function importImage(
  uri: string,
  paperWidthDots: number,
): Promise<string> {
  return withCopy(uri, WIDEST_PAPER, paperWidthDots, async (copy) => {
    const path = `${randomUUID()}.png`
    await failingAs("storage", () => keepImage(copy, path))
    return path
  })
}

/** The exact text of the largest QR code in a chosen picture, or null if none can be read. */
export function readQrCode(uri: string): Promise<string | null> {
  return withCopy(uri, 2 * WIDEST_PAPER, PAPER_WIDTHS[0], async (copy) => {
    const { artwork } = await loadJobBuilder()
    return artwork.qrTextIn(
      await readChosen(copy),
      yieldingEvery(clock, SLICE_MS),
    )
  })
}
