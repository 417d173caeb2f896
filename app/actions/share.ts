import { replaceDraft, replaceImage } from "@/app/actions/draft"
import { showDraft } from "@/app/print/show-draft"
import { isBlank, isFlood } from "@/lib/text"
import { notify, offer, reporting } from "@/providers/toast-host"
import type { Share } from "@/services/incoming-share"
import { readSharedText } from "@/services/shared-text"
import { translator } from "@/store/language"
import { takeImage } from "@/store/picked-image"

const { t } = translator

async function openText(text: string): Promise<void> {
  if (isBlank(text)) return notify("error", t("print.notShareable"))
  if (isFlood(text)) return notify("error", t("common.flood"))
  showDraft()
  notify("info", t("print.received"))
  await replaceDraft({ kind: "text", content: text, imagePath: null })
}

async function openImage(uri: string, caption: string): Promise<void> {
  showDraft()
  await takeImage(uri, replaceImage)
  if (isBlank(caption)) return notify("info", t("print.received"))
  offer(t("print.hasCaption"), {
    label: t("print.useCaption"),
    run: () => openText(caption),
  })
}

async function openFile(uri: string, mimeType: string): Promise<void> {
  const file = await readSharedText(uri, mimeType)
  if (file.ok) return openText(file.text)
  notify("error", t(`print.sharedFile.${file.reason}`))
}

async function open(share: Share): Promise<void> {
  if (share.kind === "text") return openText(share.text)
  if (share.kind === "image") return openImage(share.uri, share.caption)
  if (share.kind === "textFile") return openFile(share.uri, share.mimeType)
  notify("error", t("print.notShareable"))
}

/** Makes what another app shared the draft. It never prints. */
export function openShare(share: Share): void {
  void reporting(open(share))
}
