import { replaceImage } from "@/app/actions/draft"
import { showDraft } from "@/app/print/show-draft"
import { reporting } from "@/providers/toast-host"
import { interruptedPick } from "@/services/image-import"
import { takeImage } from "@/store/picked-image"

async function resume(): Promise<void> {
  const pick = await interruptedPick()
  if (pick?.purpose !== "draft") return
  showDraft()
  await takeImage(pick.uri, replaceImage)
}

/** Goes on with a photo that was taken while Android had closed the screens. */
export function resumeInterruptedPick(): void {
  void reporting(resume())
}
