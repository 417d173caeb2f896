import { create } from "zustand"

import { yieldingEvery } from "@/lib/clock"
import type { DrawnPicture } from "@/lib/raster/picture"
import { clock } from "@/services/clock"
import {
  chooseImage,
  type ImageSource,
  importImage,
} from "@/services/image-import"
import { loadJobBuilder } from "@/services/job-builder"
import { changeDraft, type Draft } from "@/store/draft"
import { betweenSweeps, sweepImages } from "@/store/image-sweep"
import { useSettings } from "@/store/settings"

const SLICE_MS = 10

/** Makes a change to the draft, with an Undo or without. */
type Put = (change: Partial<Draft>) => Promise<void>

/** A share can come while a picked picture is still loading. */
const useLoading = create(() => 0)

/** Meanwhile the draft still holds the picture before. */
export function useIsImageLoading(): boolean {
  return useLoading((count) => count > 0)
}

async function whileLoading(work: () => Promise<void>): Promise<void> {
  useLoading.setState((count) => count + 1)
  try {
    await work()
  } finally {
    useLoading.setState((count) => count - 1)
  }
}

/**
 * Stores the picture at `uri` and hands it to `keep`, unless it cannot be
 * printed. The file goes again if `keep` leaves it unnamed.
 */
export async function storePicture(
  uri: string,
  keep: (path: string, treatment: DrawnPicture["treatment"]) => Promise<void>,
): Promise<void> {
  try {
    await betweenSweeps(async () => {
      const { paperWidthDots } = useSettings.getState()
      const path = await importImage(uri, paperWidthDots)
      const { artwork } = await loadJobBuilder()
      const { treatment } = await artwork.picture(
        { kind: "picture", path, treatment: "auto" },
        paperWidthDots,
        yieldingEvery(clock, SLICE_MS),
      )
      await keep(path, treatment)
    })
  } finally {
    await sweepImages()
  }
}

/** Makes the picture at `uri` the draft, unless it cannot be printed. */
export function takeImage(uri: string, put: Put): Promise<void> {
  // The treatment is kept, so that it holds on other paper and for a Reprint.
  return whileLoading(() =>
    storePicture(uri, (imagePath, treatment) =>
      put({ kind: "image", imagePath, treatment }),
    ),
  )
}

/** The picker is gone from the screen before it has copied the picture. */
export function pickImage(
  source: ImageSource,
  put: Put = changeDraft,
): Promise<void> {
  return whileLoading(async () => {
    const uri = await chooseImage(source)
    if (uri) await takeImage(uri, put)
  })
}

export async function removeDraftImage(put: Put = changeDraft): Promise<void> {
  await put({ imagePath: null })
  await sweepImages()
}
