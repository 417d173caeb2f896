import { showTab } from "@/app/routes"
import { isBlank } from "@/lib/print/clean-text"
import type { Content } from "@/lib/print/slip"
import { notify, reporting } from "@/providers/toast-provider"
import { changeDraft, draftOf, useDraft } from "@/store/draft"
import { translator } from "@/store/language"

export function clearDraft(kind: "text" | "qr"): void {
  const before = useDraft.getState()[kind]
  notify("info", translator.t("print.cleared"), () =>
    changeDraft({ kind, [kind]: before }),
  )
  void reporting(changeDraft({ [kind]: "" }))
}

/** Opens Print with this content. Whatever it replaces can be brought back. */
export function loadIntoPrint(content: Content): void {
  const before = useDraft.getState()
  const lost =
    content.kind === "image" ? before.imagePath : before[content.kind]
  if (
    lost &&
    !isBlank(lost) &&
    lost !== (content.imagePath ?? content.content)
  ) {
    notify("info", translator.t("print.replaced"), () => changeDraft(before))
  }
  void reporting(changeDraft(draftOf(content)))
  showTab("Print")
}
