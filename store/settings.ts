import { create } from "zustand"

import { createQueue } from "@/lib/queue"
import { salvage } from "@/lib/salvage"
import { defaultSettings, type Settings, settingsSchema } from "@/lib/settings"
import { deviceIsRightToLeft } from "@/services/device-locale"
import { readValue, writeValue } from "@/services/storage/values"

export const useSettings = create<Settings>(() => defaultSettings(false))

const inTurn = createQueue()

export async function restoreSettings(): Promise<void> {
  const defaults = defaultSettings(deviceIsRightToLeft())
  useSettings.setState(
    salvage(settingsSchema, await readValue("settings"), defaults),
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
    const next = salvage(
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

/** Resolves once the next number is stored, so none is given out twice. */
export async function takeSlipNumber(): Promise<number> {
  let taken = 0
  await changeSettings(({ nextSlipNumber }) => ({
    nextSlipNumber: (taken = nextSlipNumber) + 1,
  }))
  return taken
}
