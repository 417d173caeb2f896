import { getStringAsync } from "expo-clipboard"

import { replaceDraft } from "@/app/actions/draft"
import { placeCaret, useCaret } from "@/app/print/caret"
import { createDoubleTapCheck } from "@/lib/double-tap"
import { appendLines, insertAt, isFlood } from "@/lib/text"
import { notify } from "@/providers/toast-host"
import { clock } from "@/services/clock"
import { useActivity } from "@/store/activity"
import { changeDraft, type TypedKind, useDraft } from "@/store/draft"
import { translator } from "@/store/language"

const { t } = translator

const isDoubleTap = createDoubleTapCheck()

/** Whether the draft has been printed as it stands, or is printing now. */
function isOnPaper(kind: TypedKind): boolean {
  const draft = useDraft.getState()
  const printing = useActivity.getState().progress?.entry
  return (
    draft[`${kind}IsPrinted`] ||
    (printing?.kind === kind && printing.content === draft[kind])
  )
}

/**
 * Inserts at the caret. With no caret, it replaces a draft that was printed,
 * as the next bill, and goes below one that was not.
 */
export async function pasteIntoDraft(kind: TypedKind): Promise<void> {
  const tappedAt = clock.now()
  const piece = await getStringAsync()
  if (piece === "") return notify("info", t("print.clipboardEmpty"))
  if (isDoubleTap(piece, tappedAt)) return

  const current = useDraft.getState()[kind]
  const { selection } = useCaret.getState()
  const replaces = !selection && isOnPaper(kind)
  if (isFlood(replaces ? piece : current + piece))
    return notify("error", t("common.flood"))
  if (replaces) return replaceDraft({ kind, content: piece, imagePath: null })
  if (!selection) return changeDraft({ [kind]: appendLines(current, piece) })
  const { text, caret } = insertAt(current, selection, piece)
  placeCaret({ start: caret, end: caret })
  await changeDraft({ [kind]: text })
}
