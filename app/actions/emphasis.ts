import { rewriteText } from "@/app/actions/draft"
import { currentSelection, editAt } from "@/app/print/typing"
import type { toggleBold } from "@/lib/markup/toggle-marker"
import { caretAt } from "@/lib/text"
import { useDraft } from "@/store/draft"

/**
 * Changes the emphasis of the selection or the caret's line. From an empty line
 * it takes the last line of text before that, which is often the total.
 */
export function emphasise(change: typeof toggleBold): Promise<void> {
  const { text } = useDraft.getState()
  const selection = currentSelection()
  const atCaret = change(text, selection)
  if (atCaret.text !== text) {
    editAt(atCaret.selection)
    return rewriteText(atCaret.text)
  }

  const end = text.slice(0, selection.end).trimEnd().length
  const changed = change(text, caretAt(end)).text
  editAt(caretAt(selection.end + changed.length - text.length))
  return rewriteText(changed)
}
