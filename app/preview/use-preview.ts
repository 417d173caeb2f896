import { useIsFocused } from "@react-navigation/native"
import { useCallback, useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { useMinute } from "@/app/hooks/use-minute"
import { yieldingEvery } from "@/lib/clock"
import { makePreview, type Preview } from "@/lib/emulator/preview"
import { codeOf, type FailureCode } from "@/lib/failure"
import { unfinishedAttemptAt } from "@/lib/sending/history/earlier-sale"
import type { Settings } from "@/lib/settings"
import { outgrowsCodePage } from "@/lib/slip/compose"
import type { Content, Order, SlipKind } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { allPlaces } from "@/lib/slip/slips"
import { clock } from "@/services/clock"
import { loadJobBuilder } from "@/services/job-builder"
import { useCommands } from "@/store/commands"
import { currentSetup, sampleOrder } from "@/store/order"
import { nextPrintOf } from "@/store/print-plan"
import { useSales } from "@/store/sales"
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
  order: Order,
  place: number,
  stop: AbortSignal,
  show: (result: Omit<PreviewState, "kind" | "imagePath">) => void,
): Promise<void> {
  try {
    const { build, lineDrawer } = await loadJobBuilder()
    const setup = currentSetup()
    const yieldToScreen = yieldingEvery(clock, SLICE_MS, stop)
    const source = slipSource(order, [
      Math.min(place, allPlaces(order).length - 1),
    ])
    const job = await build(source, setup, yieldToScreen)
    const suggestsStrict = outgrowsCodePage(order, setup)
    await makePreview(job, setup, lineDrawer, yieldToScreen, (preview) =>
      show({ preview, suggestsStrict }),
    )
  } catch (error) {
    show({ failure: codeOf(error) })
  }
}

/** Works in short slices after `delayMs`, and gives way to the next change. */
function useDrawing(
  compose: () => Order,
  place: number,
  delayMs: number,
): PreviewState | null {
  const [state, setState] = useState<PreviewState | null>(null)
  const settings = useSettings()
  const commands = useCommands()
  const isFocused = useIsFocused()

  useEffect(() => {
    if (!isFocused) return
    const stale = new AbortController()
    const timer = setTimeout(() => {
      const order = compose()
      const { kind, imagePath } = order
      void drawPreview(order, place, stale.signal, (result) => {
        if (!stale.signal.aborted) setState({ kind, imagePath, ...result })
      })
    }, delayMs)
    return () => {
      clearTimeout(timer)
      stale.abort()
    }
  }, [compose, place, delayMs, settings, commands, isFocused])

  return state
}

/**
 * The slip at `place` as this content would print now, drawn once typing pauses.
 * Null until there is a result for this mode and picture. `changes` are to the
 * settings, and must keep their identity between renders.
 */
export function usePreview(
  { kind, content, imagePath, treatment }: Content,
  changes?: Partial<Settings>,
  place = 0,
): PreviewState | null {
  const { language } = useTranslation().i18n
  const minute = useMinute()
  const earlier = useSales((sales) =>
    unfinishedAttemptAt({ kind, content, imagePath }, sales),
  )
  const compose = useCallback(
    () => {
      const draft = { kind, content, imagePath, treatment }
      return changes ? sampleOrder(draft, changes) : nextPrintOf(draft).order
    },
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the date and the numbers follow the last three
    [kind, content, imagePath, treatment, changes, language, minute, earlier],
  )
  const state = useDrawing(compose, place, TYPING_PAUSE_MS)
  return state?.kind === kind && state.imagePath === imagePath ? state : null
}

/** The slip at `place` of a stored order, on the current paper. */
export function useStoredPreview(
  order: Order,
  place: number,
): PreviewState | null {
  return useDrawing(
    useCallback(() => order, [order]),
    place,
    0,
  )
}
