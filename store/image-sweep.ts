import { failingAs } from "@/lib/failure"
import { createQueue } from "@/lib/queue"
import { DEFAULT_TEXTS } from "@/lib/default-text-settings"
import { listImages, removeImage } from "@/services/image-files"
import { imagesInHistory } from "@/services/storage/named-images"
import { useDraft } from "@/store/draft"
import { useSettings } from "@/store/settings"

/** A sweep must not come between a file's arrival and something naming it. */
export const betweenSweeps = createQueue()

const held = new Set<{ path: string }>()

/** Keeps a file that nothing names, for an Undo. Returns what lets it be deleted. */
export function holdImage(path: string): () => void {
  const hold = { path }
  held.add(hold)
  return () => {
    held.delete(hold)
    // What this sweep fails to delete, the next one does.
    sweepImages().catch(() => {})
  }
}

function imagesInUse(): (string | null | undefined)[] {
  return [
    ...Array.from(held, ({ path }) => path),
    useDraft.getState().imagePath,
    ...DEFAULT_TEXTS.map((key) => useSettings.getState()[`${key}Picture`]),
  ]
}

/** Deletes each image file that nothing names or holds. */
export function sweepImages(): Promise<void> {
  return betweenSweeps(() =>
    failingAs("storage", async () => {
      const paths = await listImages()
      // A name can move to or from History while that is being read.
      const named = new Set([
        ...imagesInUse(),
        ...(await imagesInHistory()),
        ...imagesInUse(),
      ])
      for (const path of paths) if (!named.has(path)) await removeImage(path)
    }),
  )
}
