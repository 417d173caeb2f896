import { type RefObject, useEffect, useRef, useState } from "react"
import { Keyboard, type ScrollView, type View } from "react-native"

type Reveal = {
  scrollRef: RefObject<ScrollView | null>
  /** For a view that holds all that scrolls. */
  contentRef: RefObject<View | null>
  reveal(part: RefObject<View | null>): void
}

/** Scrolls a part of a form to the top, once the error that it shows is laid out. */
export function useReveal(): Reveal {
  const scrollRef = useRef<ScrollView>(null)
  const contentRef = useRef<View>(null)
  const [wanted, setWanted] = useState<{ part: RefObject<View | null> }>()

  useEffect(() => {
    if (!wanted || !contentRef.current) return
    Keyboard.dismiss()
    wanted.part.current?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y }),
    )
  }, [wanted])

  return { scrollRef, contentRef, reveal: (part) => setWanted({ part }) }
}
