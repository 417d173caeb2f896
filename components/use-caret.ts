import { useState } from "react"

import { caretAt, endOfChange, insertAt, type Selection } from "@/lib/text"

type Caret = {
  /** The text that the selection lies in. */
  text: string
  selection: Selection
  /** Set by the app, so the field has to follow it. */
  isPlaced: boolean
}

type Field = {
  value: string
  onChange(text: string): void
  selection?: Selection
  onSelect(selection: Selection): void
}

/** A function is given the text on each side of the selection. */
type Piece = string | ((before: string, after: string) => string)

function placed(text: string, at = text.length): Caret {
  return { text, selection: caretAt(at), isPlaced: true }
}

/**
 * A `TextField`'s props, and a way to put text in at its caret. Android reports
 * a caret only while the field has focus and only if it moved, so the app places
 * it whenever the text comes from anywhere but the keyboard.
 */
export function useCaret(
  value: string,
  onChange: (text: string) => void,
): { field: Field; insert(piece: Piece): void } {
  const [caret, setCaret] = useState(() => placed(value))
  const [shown, setShown] = useState(value)
  if (value !== shown) {
    setShown(value)
    if (value !== caret.text) setCaret(placed(value))
  }
  return {
    field: {
      value,
      onChange(text) {
        // A browser reports no caret after a paste from its menu.
        const selection = caretAt(endOfChange(value, text))
        setCaret({ text, selection, isPlaced: false })
        onChange(text)
      },
      selection: caret.isPlaced ? caret.selection : undefined,
      onSelect: (selection) =>
        setCaret((last) => ({ ...last, selection, isPlaced: false })),
    },
    insert(piece) {
      const { start, end } = caret.selection
      const inserted = insertAt(
        value,
        caret.selection,
        typeof piece === "string"
          ? piece
          : piece(value.slice(0, start), value.slice(end)),
      )
      setCaret(placed(inserted.text, inserted.caret))
      onChange(inserted.text)
    },
  }
}
