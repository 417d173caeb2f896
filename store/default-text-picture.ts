import { yieldingEvery } from "@/lib/clock"
import type { DefaultTextKey } from "@/lib/default-text-settings"
import { clock } from "@/services/clock"
import {
  chooseImage,
  type ImageSource,
  importImage,
} from "@/services/image-import"
import { loadJobBuilder } from "@/services/job-builder"
import { betweenSweeps, sweepImages } from "@/store/image-sweep"
import { changeSettings, useSettings } from "@/store/settings"

const SLICE_MS = 10

/** Resolves with whether one was chosen. One that cannot print is refused. */
export async function pickDefaultTextPicture(
  key: DefaultTextKey,
  source: ImageSource,
): Promise<boolean> {
  const uri = await chooseImage(source)
  if (!uri) return false
  try {
    await betweenSweeps(async () => {
      const { paperWidthDots } = useSettings.getState()
      const path = await importImage(uri, paperWidthDots)
      const { artwork } = await loadJobBuilder()
      await artwork.picture(
        { kind: "picture", path, treatment: "auto" },
        paperWidthDots,
        yieldingEvery(clock, SLICE_MS),
      )
      await changeSettings({ [`${key}Picture`]: path })
    })
  } finally {
    await sweepImages()
  }
  return true
}

export async function setDefaultTextPicture(
  key: DefaultTextKey,
  path: string | null,
): Promise<void> {
  await changeSettings({ [`${key}Picture`]: path })
  await sweepImages()
}
