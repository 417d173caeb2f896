import { useState } from "react"

import { exceeds, LIMITS } from "@/lib/limits"
import { savingLatest } from "@/lib/queue"
import { DEFAULT_TEXTS, type DefaultTextKey } from "@/lib/default-text-settings"
import { type Settings } from "@/lib/settings"
import { changeSettings, useSettings } from "@/store/settings"

export type Texts = Pick<Settings, DefaultTextKey | `${DefaultTextKey}Qr`>

type DefaultTexts = {
  /** As typed, which is ahead of what is stored. */
  texts: Texts
  problem: "tooLong" | "writeFailed" | null
  change(change: Partial<Texts>): void
}

function textsOf(settings: Settings): Texts {
  const { defaultText, defaultTextQr, secondText, secondTextQr } = settings
  return { defaultText, defaultTextQr, secondText, secondTextQr }
}

/** Stores each keystroke at once, so nothing is lost if Android kills the app. */
export function useDefaultTexts(): DefaultTexts {
  const [texts, setTexts] = useState(() => textsOf(useSettings.getState()))
  const [hasFailed, setHasFailed] = useState(false)
  const [store] = useState(() => savingLatest<Texts>(changeSettings))
  const isTooLong = DEFAULT_TEXTS.some(
    (key) =>
      exceeds(texts[key], LIMITS.defaultText) ||
      exceeds(texts[`${key}Qr`], LIMITS.qr),
  )
  return {
    texts,
    problem: hasFailed ? "writeFailed" : isTooLong ? "tooLong" : null,
    change(change) {
      const next = { ...texts, ...change }
      setTexts(next)
      // The settings refuse a text that is too long and keep the one before.
      store(next).then(
        () => setHasFailed(false),
        () => setHasFailed(true),
      )
    },
  }
}
