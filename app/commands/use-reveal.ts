import { type RefObject, useCallback, useEffect, useRef, useState } from "react"
import { Keyboard, type ScrollView, type View } from "react-native"

type Reveal = {
  scrollRef: RefObject<ScrollView | null>
  /** For a view that holds all that scrolls. */
  contentRef: RefObject<View | null>
  reveal(part: RefObject<View | null>): void
}

/** Scrolls a part of a screen to `margin` below the top, once it is laid out anew. */
export function useReveal(margin = 0): Reveal {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const [wanted, setWanted] = useState<{ part: RefObject<View | null> }>()

  useEffect(() => {
    if (!wanted || !contentRef.current) return
    Keyboard.dismiss()
    wanted.part.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, y - margin) }),
    )
  }, [wanted, margin])

  const reveal = useCallback<Reveal["reveal"]>(
    (part) => setWanted({ part }),
    [],
  )
  return { scrollRef, contentRef, reveal }
}
