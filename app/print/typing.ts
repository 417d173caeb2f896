import { createRef, type RefObject } from "react"
import { Keyboard, type TextInput } from "react-native"
import { create } from "zustand"

import { shieldTaps } from "@/components/tap-shield"
import { caretAt, type Selection } from "@/lib/text"
import { heldIn, useDraft } from "@/store/draft"

type Typing = {
  /** The user has opened the field, and not yet gone back to the slip. */
  isOpen: boolean
  /** They have also typed in it since. A tap alone is not editing. */
  hasTyped: boolean
  /** Null is the end of the text. */
  selection: Selection | null
  /**
   * Set by the app, so the field has to follow it. Android reports a caret only
   * while the field has focus and only if it moved, so the app never forgets the
   * caret without placing it.
   */
  isPlaced: boolean
}

const AT_END = { hasTyped: false, selection: null, isPlaced: true }

export const useTyping = create<Typing>(() => ({ ...AT_END, isOpen: false }))

export const fieldRef: RefObject<TextInput | null> = createRef()

export function currentSelection(): Selection {
  const draft = useDraft.getState()
  return (
    useTyping.getState().selection ?? caretAt(heldIn(draft, draft.kind).length)
  )
}

/** Whether the user is in the middle of changing this slip. */
export function isEditing(): boolean {
  const { start, end } = currentSelection()
  return useTyping.getState().hasTyped || start !== end
}

export function noteCaret(selection: Selection): void {
  useTyping.setState({ selection, isPlaced: false })
}

/** The caret is a guess, for a browser that reports none after a paste from its menu. */
export function noteTyping(caret: number): void {
  const selection = caretAt(caret)
  useTyping.setState({
    isOpen: true,
    hasTyped: true,
    selection,
    isPlaced: false,
  })
}

export function noteFocus(): void {
  useTyping.setState({ isOpen: true })
}

export function openField(): void {
  noteFocus()
  fieldRef.current?.focus()
}

/** For a button that edits the text. A browser gives such a button the focus. */
export function editAt(selection: Selection): void {
  useTyping.setState({ hasTyped: true, selection, isPlaced: true })
  openField()
}

/** For a new text in the field, which stays open if it is. */
export function resetCaret(): void {
  useTyping.setState(AT_END)
}

export function closeField(): void {
  // The screen rearranges itself as the keyboard goes.
  if (Keyboard.isVisible()) shieldTaps()
  Keyboard.dismiss()
  useTyping.setState({ ...AT_END, isOpen: false })
}
