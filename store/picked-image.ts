import {
  chooseImage,
  type ImageSource,
  importImage,
} from "@/services/image-import"
import { changeDraft } from "@/store/draft"
import { betweenSweeps, sweepImages } from "@/store/image-sweep"
import { useSettings } from "@/store/settings"

export async function pickImage(source: ImageSource): Promise<void> {
  const uri = await chooseImage(source)
  if (!uri) return
  await betweenSweeps(async () => {
    const imagePath = await importImage(
      uri,
      useSettings.getState().paperWidthDots,
    )
    await changeDraft({ kind: "image", imagePath, treatment: "auto" })
  })
  await sweepImages()
}

export async function removeDraftImage(): Promise<void> {
  await changeDraft({ imagePath: null })
  await sweepImages()
}
