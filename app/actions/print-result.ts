import { offerCheckOnce } from "@/app/actions/check-printer"
import { notePrinted } from "@/app/actions/draft"
import { nameOf, unitOf } from "@/store/sale-words"
import { hasSameContent } from "@/lib/sending/history/earlier-sale"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { notify } from "@/providers/toast-host"
import { shouldMentionLowPaper } from "@/store/activity"
import { contentOf, useDraft } from "@/store/draft"
import { translator } from "@/store/language"
import { saleLog } from "@/store/sales"

const { t } = translator

/** A result that stands under another bill says which one it is about. */
export function withName(result: string, entry: HistoryEntry): string {
  return hasSameContent(entry, contentOf(useDraft.getState()))
    ? result
    : t("job.named", { result, name: nameOf(entry) })
}

export function announceSuccess(message: string): void {
  const isLow = shouldMentionLowPaper()
  notify("success", isLow ? `${message}\n${t("job.paperLow")}` : message)
}

export function announcePrinted(entry: HistoryEntry): void {
  const count = entry.places.length
  if (saleLog.saleOf(entry).left.length === 0) notePrinted(entry)
  announceSuccess(withName(t(`${unitOf(entry)}.printed`, { count }), entry))
  offerCheckOnce()
}
