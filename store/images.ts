import { failingAs } from "@/lib/print/failure"
import { createQueue } from "@/lib/queue"
import { listImages, removeImage } from "@/services/image-files"
import {
  chooseImage,
  type ImageSource,
  importImage,
} from "@/services/image-import"
import { imagesInHistory } from "@/services/storage/history"
import { useActivity } from "@/store/activity"
import { changeDraft, useDraft } from "@/store/draft"
import { useSettings } from "@/store/settings"

// A sweep must not come between a file's arrival and the draft naming it.
const inTurn = createQueue()

/** Deletes each image file that no entry, draft or running print names. */
export function sweepImages(): Promise<void> {
  return inTurn(() =>
    failingAs("storage", async () => {
      const inUse = (): (string | null | undefined)[] => [
        useDraft.getState().imagePath,
        useActivity.getState().progress?.entry?.imagePath,
      ]
      const paths = await listImages()
      const named = new Set([
        ...inUse(),
        ...(await imagesInHistory()),
        ...inUse(),
      ])
      for (const path of paths) if (!named.has(path)) await removeImage(path)
    }),
  )
}

export async function pickImage(source: ImageSource): Promise<void> {
  const uri = await chooseImage(source)
  if (!uri) return
  await inTurn(async () => {
    const imagePath = await importImage(
      uri,
      useSettings.getState().paperWidthDots,
    )
    await changeDraft({ kind: "image", imagePath })
  })
  await sweepImages()
}

export async function removeDraftImage(): Promise<void> {
  await changeDraft({ imagePath: null })
  await sweepImages()
}
