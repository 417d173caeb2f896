import { replaceDraft, replaceImage } from "@/app/actions/draft"
import { showDraft } from "@/app/print/show-draft"
import { isBlank, isFlood } from "@/lib/text"
import { notify, reporting } from "@/providers/toast-host"
import type { Share } from "@/services/incoming-share"
import { translator } from "@/store/language"
import { takeImage } from "@/store/picked-image"

const { t } = translator

function showWhile(work: Promise<void>): void {
  showDraft()
  void reporting(work)
}

/** Makes what another app shared the draft. It never prints. */
export function openShare(share: Share): void {
  const received = t("print.received")
  if (share.kind === "image")
    return showWhile(
      takeImage(share.uri, (change) => replaceImage(change, received)),
    )
  if (share.kind === "other" || isBlank(share.text))
    return notify("error", t("print.notShareable"))
  if (isFlood(share.text)) return notify("error", t("common.flood"))
  showWhile(
    replaceDraft(
      { kind: "text", content: share.text, imagePath: null },
      received,
    ),
  )
}
