import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { useMinute } from "@/app/hooks/use-minute"
import { breather } from "@/lib/clock"
import { outgrowsCodePage } from "@/lib/compose"
import { type Preview, previewOf } from "@/lib/preview"
import { codeOf, type FailureCode } from "@/lib/print/failure"
import type { Content, SlipKind } from "@/lib/print/slip"
import { clock } from "@/services/clock"
import { loadPress } from "@/services/press"
import { useActivity } from "@/store/activity"
import { useCommands } from "@/store/commands"
import { currentSetup, sampleSlip } from "@/store/printing"
import { useSettings } from "@/store/settings"

const TYPING_PAUSE_MS = 150
const SLICE_MS = 10

type PreviewState = {
  kind: SlipKind
  preview?: Preview
  failure?: FailureCode
  suggestsStrict?: boolean
}

async function makePreview(
  content: Content,
  stop: AbortSignal,
): Promise<Omit<PreviewState, "kind">> {
  try {
    const press = await loadPress()
    const [slip, setup] = [sampleSlip(content), currentSetup()]
    const preview = await previewOf(
      slip,
      setup,
      press,
      breather(clock, SLICE_MS, stop),
    )
    return { preview, suggestsStrict: outgrowsCodePage(slip, setup) }
  } catch (error) {
    return { failure: codeOf(error) }
  }
}

/**
 * Works in short slices once typing pauses, and gives way to the next key and
 * to a print. Null until there is a result for this kind of content.
 */
export function usePreview({
  kind,
  content,
  imagePath,
}: Content): PreviewState | null {
  const [state, setState] = useState<PreviewState | null>(null)
  const settings = useSettings()
  const commands = useCommands()
  const { language } = useTranslation().i18n
  const minute = useMinute()
  const isPrinting = useActivity((activity) => activity.progress !== null)
  const isWanted = useIsFocused() && !isPrinting

  useEffect(() => {
    if (!isWanted) return
    const stale = new AbortController()
    const timer = setTimeout(async () => {
      const result = await makePreview(
        { kind, content, imagePath },
        stale.signal,
      )
      if (!stale.signal.aborted) setState({ kind, ...result })
    }, TYPING_PAUSE_MS)
    return () => {
      clearTimeout(timer)
      stale.abort()
    }
  }, [kind, content, imagePath, settings, commands, language, minute, isWanted])

  return state?.kind === kind ? state : null
}
