import { create } from "zustand"

import { createQueue } from "@/lib/queue"
import { defaultSettings, type Settings, settingsSchema } from "@/lib/settings"
import { withValidFields } from "@/lib/valid-fields"
import { deviceIsRightToLeft } from "@/services/device-locale"
import { readValue, writeValue } from "@/services/storage/values"

export const useSettings = create<Settings>(() => defaultSettings(false))

const inTurn = createQueue()

export async function restoreSettings(): Promise<void> {
  const defaults = defaultSettings(deviceIsRightToLeft())
  useSettings.setState(
    withValidFields(settingsSchema, await readValue("settings"), defaults),
  )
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
