import { getStringAsync } from "expo-clipboard"

import { showTab } from "@/app/routes"
import type { Content } from "@/lib/slip/slip"
import { insertAt, isBlank, isFlood, type Selection } from "@/lib/text"
import { notify, reporting } from "@/providers/toast-host"
import { changeDraft, type Draft, draftOf, useDraft } from "@/store/draft"
import { translator } from "@/store/language"

type TypedKind = "text" | "qr"

const { t } = translator

/** Where Paste puts its text. Null is at the end. */
let selection: Selection | null = null

/** What was last printed, until the user moves the caret in it. */
let printed: string | null = null

export function noteSelection(range: Selection | null): void {
  selection = range
  printed = null
}

export function notePrinted({ content }: Content): void {
  printed = content
}

/** Whatever this replaces can be brought back. */
function replaceDraft(change: Partial<Draft>, message: string | null): void {
  const before = useDraft.getState()
  if (message) notify("info", message, () => changeDraft(before))
  noteSelection(null)
  void reporting(changeDraft(change))
}

export function clearDraft(kind: TypedKind): void {
  replaceDraft({ [kind]: "" }, t("print.cleared"))
}

/** Over a bill that was just printed, a paste is the next bill and not more of it. */
export async function pasteIntoDraft(kind: TypedKind): Promise<void> {
  const piece = await getStringAsync()
  if (piece === "") return notify("info", t("print.clipboardEmpty"))
  const current = useDraft.getState()[kind]
  const { text, caret } = insertAt(current, selection, piece)
  if (isFlood(text)) return notify("error", t("common.flood"))
  if (current !== "" && current === printed)
    return replaceDraft({ [kind]: piece }, t("print.replaced"))
  noteSelection({ start: caret, end: caret })
  await changeDraft({ [kind]: text })
}

/** Opens Print with this content. */
export function loadIntoPrint(content: Content): void {
  const draft = useDraft.getState()
  const old = content.kind === "image" ? draft.imagePath : draft[content.kind]
  const isLost =
    old && !isBlank(old) && old !== (content.imagePath ?? content.content)
  replaceDraft(draftOf(content), isLost ? t("print.replaced") : null)
  showTab("Print")
}
