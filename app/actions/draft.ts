import { showDraft } from "@/app/print/show-draft"
import {
  closeField,
  currentSelection,
  noteTyping,
  resetCaret,
} from "@/app/print/typing"
import { createDoubleTapCheck } from "@/lib/double-tap"
import { firstWords } from "@/lib/markup/first-words"
import type { Content, SlipKind } from "@/lib/slip/slip"
import { appendLines, endOfChange, isBlank, isFlood } from "@/lib/text"
import { ask } from "@/providers/sheet-host"
import { notify, offer, reporting } from "@/providers/toast-host"
import { clock } from "@/services/clock"
import {
  changeDraft,
  type Draft,
  draftOf,
  flagAsPrinted,
  type TypedKind,
  useDraft,
} from "@/store/draft"
import {
  canStepBack,
  changeWithStep,
  earlierTexts,
  settleSteps,
  stepBack,
} from "@/store/draft-steps"
import { translator } from "@/store/language"

const { t } = translator

/** The contents that were handed to the printer, and have no result yet. */
const underWay = new Set<Content>()

export async function whileUnderWay(
  content: Content,
  print: () => Promise<void>,
): Promise<void> {
  underWay.add(content)
  await print().finally(() => underWay.delete(content))
}

function hasUnprintedText(): boolean {
  const { text, textIsPrinted } = useDraft.getState()
  const isUnderWay = [...underWay].some(({ content }) => content === text)
  return !isBlank(text) && !textIsPrinted && !isUnderWay
}

/** Changes the text as Add up or Split does: the same sale, with Undo. */
export function rewriteText(text: string): Promise<void> {
  return changeWithStep("text", { text }, "rewrite")
}

/** The offer holds only until the text changes again. */
function offerToAddBelow(above: string, below: string): void {
  const withdraw = offer(t("print.replaced"), {
    label: t("print.addBelow"),
    async run() {
      const text = appendLines(above, below)
      if (isFlood(text)) return notify("error", t("common.flood"))
      resetCaret()
      await rewriteText(text)
    },
  })
  const unsubscribe = useDraft.subscribe(({ kind, text }) => {
    if (kind === "text" && text === below) return
    unsubscribe()
    withdraw()
  })
}

/** Starts the next slip with this content, in its own mode. */
export function replaceDraft(content: Content): Promise<void> {
  const { text } = useDraft.getState()
  const couldAdd =
    content.kind === "text" && content.content !== text && hasUnprintedText()
  closeField()
  const changed = changeWithStep(content.kind, draftOf(content))
  if (couldAdd) offerToAddBelow(text, content.content)
  return changed
}

export function replaceImage(change: Partial<Draft>): Promise<void> {
  closeField()
  return changeWithStep("image", change)
}

/** Opens Print with this content. */
export function loadIntoPrint(content: Content): void {
  void reporting(replaceDraft(content))
  showDraft()
}

export function switchMode(kind: SlipKind): void {
  closeField()
  void reporting(changeDraft({ kind }))
}

export function typeIntoDraft(kind: TypedKind, text: string): void {
  const { start, end } = currentSelection()
  const change = { [kind]: text }
  noteTyping(endOfChange(useDraft.getState()[kind], text))
  void reporting(
    start === end
      ? changeDraft(change)
      : changeWithStep(kind, change, "typing"),
  )
}

export function clearDraft(kind: TypedKind): void {
  resetCaret()
  void reporting(changeWithStep(kind, { [kind]: "" }))
}

function chooseEarlierText(kind: TypedKind): void {
  const options = earlierTexts(useDraft.getState(), kind).map((text) => ({
    title: firstWords(text) || text,
    hint: t("print.lines", { count: text.trim().split("\n").length }),
    onPress() {
      closeField()
      return reporting(changeWithStep(kind, { [kind]: text }))
    },
  }))
  ask({ title: t("print.earlier"), message: t("print.earlierHint"), options })
}

const isDoubleTap = createDoubleTapCheck()

/** Takes back the last step. Over newer typing it asks what to bring back. */
export function undoInDraft(kind: SlipKind): void {
  if (isDoubleTap(kind, clock.now())) return
  if (canStepBack(useDraft.getState(), kind)) {
    resetCaret()
    void reporting(stepBack(kind))
  } else if (kind !== "image") chooseEarlierText(kind)
}

/** After a print that succeeded. */
export function notePrinted({ kind, content }: Content): void {
  if (kind === "image") return
  // Both hold in memory, and a storage error must not hide "Printed".
  void Promise.allSettled([
    flagAsPrinted(kind, content),
    settleSteps(kind, content),
  ])
}
