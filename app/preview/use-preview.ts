import { useIsFocused } from "@react-navigation/native"
import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { useMinute } from "@/app/hooks/use-minute"
import { yieldingEvery } from "@/lib/clock"
import { makePreview, type Preview } from "@/lib/emulator/preview"
import { codeOf, type FailureCode } from "@/lib/failure"
import type { Settings } from "@/lib/settings"
import { outgrowsCodePage } from "@/lib/slip/compose"
import type { Content, SlipKind } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { clock } from "@/services/clock"
import { loadJobBuilder } from "@/services/job-builder"
import { useActivity } from "@/store/activity"
import { useCommands } from "@/store/commands"
import { currentSetup, sampleSlip } from "@/store/new-slip"
import { useSettings } from "@/store/settings"

const TYPING_PAUSE_MS = 150
const SLICE_MS = 10

type PreviewState = {
  kind: SlipKind
  imagePath: string | null
  preview?: Preview
  failure?: FailureCode
  suggestsStrict?: boolean
}

async function drawPreview(
  content: Content,
  changes: Partial<Settings> | undefined,
  stop: AbortSignal,
  show: (result: Omit<PreviewState, "kind" | "imagePath">) => void,
): Promise<void> {
  try {
    const { build, lineDrawer } = await loadJobBuilder()
    const [slip, setup] = [sampleSlip(content, changes), currentSetup()]
    const yieldToScreen = yieldingEvery(clock, SLICE_MS, stop)
    const job = await build(slipSource(slip), setup, yieldToScreen)
    const suggestsStrict = outgrowsCodePage(slip, setup)
    await makePreview(job, setup, lineDrawer, yieldToScreen, (preview) =>
      show({ preview, suggestsStrict }),
    )
  } catch (error) {
    show({ failure: codeOf(error) })
  }
}

/**
 * Works in short slices once typing pauses, and gives way to the next key and
 * to a print. Null until there is a result for this mode and picture. `changes`
 * are to the settings, and must keep their identity between renders.
 */
export function usePreview(
  { kind, content, imagePath, treatment }: Content,
  changes?: Partial<Settings>,
): PreviewState | null {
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
    const timer = setTimeout(
      () =>
        drawPreview(
          { kind, content, imagePath, treatment },
          changes,
          stale.signal,
          (result) => {
            if (!stale.signal.aborted) setState({ kind, imagePath, ...result })
          },
        ),
      TYPING_PAUSE_MS,
    )
    return () => {
      clearTimeout(timer)
      stale.abort()
    }
  }, [
    kind,
    content,
    imagePath,
    treatment,
    changes,
    settings,
    commands,
    language,
    minute,
    isWanted,
  ])

  return state?.kind === kind && state.imagePath === imagePath ? state : null
}
