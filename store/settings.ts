import { create } from "zustand"

import { createQueue } from "@/lib/queue"
import { defaultSettings, type Settings, settingsSchema } from "@/lib/settings"
import { lostAValue, withValidFields } from "@/lib/valid-fields"
import { deviceIsRightToLeft } from "@/services/device-locale"
import { counterPastHistory } from "@/services/storage/slip-numbers"
import { readValue, writeValue } from "@/services/storage/values"

export const useSettings = create<Settings>(() => defaultSettings(false))

const inTurn = createQueue()

/** Keeps each sound field. After damage, the counter is also put past History's. */
export async function restoreSettings(): Promise<void> {
  const stored = await readValue("settings")
  const settings = withValidFields(
    settingsSchema,
    stored,
    defaultSettings(deviceIsRightToLeft()),
  )
  const isDamaged = lostAValue(stored, settings)
  const hasCounter =
    (stored as Partial<Settings> | null)?.nextSlipNumber !== undefined
  // A first launch has no settings either, and must not hang on the database.
  const counter = isDamaged
    ? await counterPastHistory()
    : hasCounter
      ? undefined
      : await counterPastHistory().catch(() => undefined)
  const wouldRepeat =
    !!counter && counter.nextSlipNumber > settings.nextSlipNumber
  useSettings.setState({
    ...settings,
    ...(wouldRepeat && counter),
    wereDamaged: settings.wereDamaged || isDamaged || wouldRepeat,
  })
}

/** A function sees every earlier change, so two quick taps both count. */
export function changeSettings(
  change: Partial<Settings> | ((current: Settings) => Partial<Settings>),
): Promise<void> {
  return inTurn(async () => {
    const current = useSettings.getState()
    const changed = typeof change === "function" ? change(current) : change
    // An `ESC t` number belongs to the code page that it was chosen for.
    const keepsPage =
      (changed.codePage ?? current.codePage) === current.codePage
    const next = withValidFields(
      settingsSchema,
      changed,
      keepsPage ? current : { ...current, codeTable: null },
    )
    await writeValue("settings", next)
    useSettings.setState(next)
  })
}

export function resetSettings(): Promise<void> {
  return changeSettings(defaultSettings(deviceIsRightToLeft()))
}
