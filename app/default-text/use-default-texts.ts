import { useState } from "react"

import { exceeds, LIMITS } from "@/lib/limits"
import { savingLatest } from "@/lib/queue"
import type { Settings } from "@/lib/settings"
import { changeSettings, useSettings } from "@/store/settings"

type Texts = Pick<Settings, "defaultText" | "secondText">

type DefaultTexts = {
  /** As typed, which is ahead of what is stored. */
  texts: Texts
  problem: "tooLong" | "writeFailed" | null
  change(change: Partial<Texts>): void
}

function textsOf({ defaultText, secondText }: Texts): Texts {
  return { defaultText, secondText }
}

/** Stores each keystroke at once, so there is nothing for a kill to lose. */
export function useDefaultTexts(): DefaultTexts {
  const [texts, setTexts] = useState(() => textsOf(useSettings.getState()))
  const [hasFailed, setHasFailed] = useState(false)
  const [store] = useState(() => savingLatest<Texts>(changeSettings))
  const isTooLong = Object.values(texts).some((text) =>
    exceeds(text, LIMITS.defaultText),
  )
  return {
    texts,
    problem: hasFailed ? "writeFailed" : isTooLong ? "tooLong" : null,
    change(change) {
      const next = { ...texts, ...change }
      setTexts(next)
      // The settings take no text that is too long, and keep their last good one.
      store(next).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      )
    },
  }
}
