import { create } from "zustand"

import {
  chooseImage,
  type ImageSource,
  importImage,
} from "@/services/image-import"
import { changeDraft, type Draft } from "@/store/draft"
import { betweenSweeps, sweepImages } from "@/store/image-sweep"
import { useSettings } from "@/store/settings"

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

/** Makes the picture at `uri` the draft, unless it cannot be printed. */
export async function takeImage(uri: string, put: Put): Promise<void> {
  await whileLoading(() =>
    betweenSweeps(async () => {
      const { paperWidthDots } = useSettings.getState()
      const imagePath = await importImage(uri, paperWidthDots)
      await put({ kind: "image", imagePath, treatment: "auto" })
    }),
  )
  await sweepImages()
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
