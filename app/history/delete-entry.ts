import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { notify, reporting } from "@/providers/toast-host"
import { translator } from "@/store/language"
import { nameOf } from "@/store/sale-words"
import { deleteEntry } from "@/store/sales"

export function deleteWithUndo(entry: HistoryEntry): Promise<boolean> {
  const message = translator.t("common.deleted", { name: nameOf(entry) })
  return reporting(
    deleteEntry(entry).then(({ undo, release }) =>
      notify("info", message, undo, release),
    ),
  )
}
