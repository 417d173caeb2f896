import { placeCaret, useCaret } from "@/app/print/caret"
import { type MarkName, toggleMark } from "@/lib/layout/toggle-mark"
import { changeDraft, useDraft } from "@/store/draft"

/**
 * Marks or unmarks the selection or the caret's line. With no caret, or one on
 * an empty line, it takes the last line of text before that: often the total.
 */
export function toggleDraftMark(mark: MarkName): Promise<void> {
  const { text } = useDraft.getState()
  const { selection } = useCaret.getState()
  const atCaret = selection && toggleMark(text, selection, mark)
  if (atCaret && atCaret.text !== text) {
    placeCaret(atCaret.selection)
    return changeDraft({ text: atCaret.text })
  }

  const caret = selection?.end ?? text.length
  const end = text.slice(0, caret).trimEnd().length
  const marked = toggleMark(text, { start: end, end }, mark).text
  const moved = caret + marked.length - text.length
  if (selection) placeCaret({ start: moved, end: moved })
  return changeDraft({ text: marked })
}
