import { forgetCaret } from "@/app/print/caret"
import { showDraft } from "@/app/print/show-draft"
import type { Content, SlipKind } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"
import { notify, reporting } from "@/providers/toast-host"
import {
  changeDraft,
  type Draft,
  draftOf,
  flagAsPrinted,
  partOf,
  type TypedKind,
  useDraft,
} from "@/store/draft"
import { holdImage } from "@/store/image-sweep"
import { translator } from "@/store/language"

const { t } = translator

/** The text, or the picture's path, that one mode holds. */
function heldIn(draft: Draft, kind: SlipKind): string {
  return kind === "image" ? (draft.imagePath ?? "") : draft[kind]
}

/** Puts back what one mode held, and the mode too if the change had left it. */
function undo(kind: SlipKind, before: Draft, after: Draft): Promise<void> {
  const now = useDraft.getState()
  const mode = now.kind === after.kind ? before.kind : now.kind
  const change = { ...partOf(before, kind), kind: mode }
  forgetCaret()
  // What was entered since is not lost either.
  const isUntouched = heldIn(now, kind) === heldIn(after, kind)
  return isUntouched ? changeDraft(change) : changeWithUndo(kind, change)
}

/**
 * Changes what one mode holds, and offers Undo if anything is lost by it. With
 * `otherwise`, it offers Undo in those words if nothing is.
 */
function changeWithUndo(
  kind: SlipKind,
  change: Partial<Draft>,
  otherwise?: string,
): Promise<void> {
  const before = useDraft.getState()
  const after = { ...before, ...change }
  const [old, fresh] = [heldIn(before, kind), heldIn(after, kind)]
  const loss = t(fresh === "" ? "print.cleared" : "print.replaced")
  const message = old !== fresh && !isBlank(old) ? loss : otherwise
  if (message) {
    // The release deletes whichever picture is no longer wanted.
    const release = kind === "image" ? holdImage(old) : undefined
    notify("info", message, () => undo(kind, before, after), release)
  }
  forgetCaret()
  return changeDraft(change)
}

/** Puts this content in its mode, in place of what that held. */
export function replaceDraft(
  content: Content,
  otherwise?: string,
): Promise<void> {
  return changeWithUndo(content.kind, draftOf(content), otherwise)
}

export function replaceImage(
  change: Partial<Draft>,
  otherwise?: string,
): Promise<void> {
  return changeWithUndo("image", change, otherwise)
}

export function clearDraft(kind: TypedKind): void {
  void reporting(replaceDraft({ kind, content: "", imagePath: null }))
}

/** Opens Print with this content. */
export function loadIntoPrint(content: Content): void {
  void reporting(replaceDraft(content))
  showDraft()
}

/** After a print that succeeded. The next Paste is then the next bill. */
export function notePrinted({ kind, content }: Content): void {
  // The flag holds in memory, and a storage error must not hide "Printed".
  if (kind !== "image") flagAsPrinted(kind, content).catch(() => {})
}
