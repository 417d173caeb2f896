import { useState } from "react"
import { shallow } from "zustand/shallow"

import type { DefaultTextKey } from "@/lib/default-text-settings"
import { exceeds, LIMITS } from "@/lib/limits"
import { savingLatest } from "@/lib/queue"
import type { Settings } from "@/lib/settings"
import { notify } from "@/providers/toast-host"
import { translator } from "@/store/language"
import { changeSettings, useSettings } from "@/store/settings"

type Texts = Pick<Settings, DefaultTextKey | "copyNames">

type DefaultTexts = {
  /** As typed, which is ahead of what is stored. */
  texts: Texts
  problem: "tooLong" | "writeFailed" | null
  change(change: Partial<Texts>): void
  /** Goes back to the texts that the editor opened with. Null if they are unchanged. */
  revert: (() => void) | null
}

function textsOf({ defaultText, secondText, copyNames }: Settings): Texts {
  return { defaultText, secondText, copyNames }
}

/** Stores each keystroke at once, so nothing is lost if Android kills the app. */
export function useDefaultTexts(): DefaultTexts {
  const [opened] = useState(() => textsOf(useSettings.getState()))
  const [texts, setTexts] = useState(opened)
  const [hasFailed, setHasFailed] = useState(false)
  const [store] = useState(() => savingLatest<Texts>(changeSettings))
  const isTooLong = [
    texts.defaultText,
    texts.secondText,
    texts.copyNames?.join("\n") ?? "",
  ].some((text) => exceeds(text, LIMITS.defaultText))

  const change = (changed: Partial<Texts>): void => {
    const next = { ...texts, ...changed }
    setTexts(next)
    // The settings refuse a text that is too long and keep the one before.
    store(next).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    )
  }
  const revert = (): void => {
    change(opened)
    notify("info", translator.t("defaultText.reverted"), async () =>
      change(texts),
    )
  }
  return {
    texts,
    problem: hasFailed ? "writeFailed" : isTooLong ? "tooLong" : null,
    change,
    revert: shallow(texts, opened) ? null : revert,
  }
}
