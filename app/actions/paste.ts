import { getStringAsync } from "expo-clipboard"

import { replaceDraft, rewriteText } from "@/app/actions/draft"
import { currentSelection, editAt, isEditing } from "@/app/print/typing"
import { createDoubleTapCheck } from "@/lib/double-tap"
import { caretAt, insertAt, isBlank, isFlood } from "@/lib/text"
import { notify } from "@/providers/toast-host"
import { clock } from "@/services/clock"
import { type TypedKind, useDraft } from "@/store/draft"
import { translator } from "@/store/language"

const { t } = translator

const isDoubleTap = createDoubleTapCheck()

/**
 * Paste starts the next slip. In the middle of editing a text, it goes in at the
 * caret instead.
 */
export async function pasteIntoDraft(kind: TypedKind): Promise<void> {
  const tappedAt = clock.now()
  const piece = await getStringAsync()
  if (piece === "") return notify("info", t("print.clipboardEmpty"))
  if (isDoubleTap(piece, tappedAt)) return

  const { text } = useDraft.getState()
  const selection = currentSelection()
  const [before, after] = [
    text.slice(0, selection.start),
    text.slice(selection.end),
  ]
  const inserts = kind === "text" && isEditing() && !isBlank(before + after)
  if (isFlood(inserts ? before + piece + after : piece))
    return notify("error", t("common.flood"))
  if (!inserts) return replaceDraft({ kind, content: piece, imagePath: null })

  // Whole lines that follow a price must not run into it.
  const needsBreak =
    /\S/.test(before.slice(-1)) && /^\S.*[\r\n]+\s*\S/.test(piece)
  const pasted = insertAt(text, selection, needsBreak ? `\n${piece}` : piece)
  editAt(caretAt(pasted.caret))
  await rewriteText(pasted.text)
}
