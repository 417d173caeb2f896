import { type RefObject, useEffect, useRef } from "react"
import type { ScrollView } from "react-native"
import { create } from "zustand"

import { showTab } from "@/app/routes"

const useTimesShown = create(() => 0)

/** Opens Print at its top, for a draft that has come from elsewhere. */
export function showDraft(): void {
  showTab("Print")
  useTimesShown.setState((times) => times + 1)
}

/** For the Print screen's scroll view. */
export function useScrollToDraft(): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null)
  const timesShown = useTimesShown()
  useEffect(
    () => scroll.current?.scrollTo({ y: 0, animated: false }),
    [timesShown],
  )
  return scroll
}
