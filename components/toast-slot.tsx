import { useIsFocused } from "@react-navigation/native"
import { createContext, type ReactNode, use, useLayoutEffect } from "react"

type Toasts = {
  cards: ReactNode
  /** Says that a screen shows the cards. Returns what takes that back. */
  claim(): () => void
}

export const ToastContext = createContext<Toasts | null>(null)

/**
 * Where a screen shows toasts. Put it between the content, which gives up the
 * room, and any controls below, which then stay where they are.
 */
export function ToastSlot(): ReactNode {
  const { cards, claim } = use(ToastContext) ?? {}
  const isFocused = useIsFocused()
  useLayoutEffect(() => (isFocused ? claim?.() : undefined), [isFocused, claim])
  return isFocused && cards
}
