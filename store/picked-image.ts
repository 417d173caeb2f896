import { create } from "zustand"

import { yieldingEvery } from "@/lib/clock"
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

async function load(uri: string, put: Put): Promise<void> {
  const { paperWidthDots } = useSettings.getState()
  const path = await importImage(uri, paperWidthDots)
  const { artwork } = await loadJobBuilder()
  // The pick is kept, so that it holds on other paper and for a Reprint.
  const { treatment } = await artwork.picture(
    { kind: "picture", path, treatment: "auto" },
    paperWidthDots,
    yieldingEvery(clock, SLICE_MS),
  )
  await put({ kind: "image", imagePath: path, treatment })
}

/** Makes the picture at `uri` the draft, unless it cannot be printed. */
export async function takeImage(uri: string, put: Put): Promise<void> {
  try {
    await whileLoading(() => betweenSweeps(() => load(uri, put)))
  } finally {
    await sweepImages()
  }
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
