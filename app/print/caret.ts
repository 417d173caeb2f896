import { create } from "zustand"

import type { Selection } from "@/lib/text"

type Caret = {
  /** Null until the user puts the caret in the draft, and again after a print. */
  selection: Selection | null
  /** Set by the app, so the field has to follow it. */
  isPlaced: boolean
}

export const useCaret = create<Caret>(() => ({
  selection: null,
  isPlaced: false,
}))

export function noteCaret(selection: Selection | null): void {
  useCaret.setState({ selection, isPlaced: false })
}

export function forgetCaret(): void {
  noteCaret(null)
}

export function placeCaret(selection: Selection): void {
  useCaret.setState({ selection, isPlaced: true })
}
