import { replaceImage } from "@/app/actions/draft"
import { resumePick } from "@/app/default-text/resume-pick"
import { showDraft } from "@/app/print/show-draft"
import { reporting } from "@/providers/toast-host"
import { interruptedPick } from "@/services/image-import"
import { takeImage } from "@/store/picked-image"

async function resume(): Promise<void> {
  const pick = await interruptedPick()
  if (!pick) return
  if (pick.purpose !== "draft") return resumePick(pick.purpose, pick.uri)
  showDraft()
  await takeImage(pick.uri, replaceImage)
}

/** Goes on with a photo that was taken while Android had closed the screens. */
export function resumeInterruptedPick(): void {
  void reporting(resume())
}
