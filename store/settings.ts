import { create } from "zustand"

import { createQueue } from "@/lib/queue"
import {
  DEFAULT_PROFILE,
  defaultSettings,
  type Profile,
  profileIn,
  type Settings,
  settingsSchema,
} from "@/lib/settings"
import { lostAValue, withValidFields } from "@/lib/valid-fields"
import { deviceIsRightToLeft } from "@/services/device-locale"
import { putProfile, readLastPrinter } from "@/services/storage/printers"
import { counterPastHistory } from "@/services/storage/slip-numbers"
import { readValue, writeValue } from "@/services/storage/values"

/** The shop's settings, with the current printer's profile laid over them. */
export const useSettings = create<Settings>(() => defaultSettings(false))

/** The `settings` value as stored. Its profile serves until there is a printer. */
let shop: object = {}

const inTurn = createQueue()

/** Keeps each sound field. After damage, the counter is also put past History's. */
async function mended(stored: unknown): Promise<Settings> {
  const settings = withValidFields(
    settingsSchema,
    stored,
    defaultSettings(deviceIsRightToLeft()),
  )
  const isDamaged = lostAValue(stored, settings)
  const hasCounter =
    (stored as Partial<Settings> | null)?.nextSlipNumber !== undefined
  // A first launch has no settings either, and must not fail with the database.
  const counter = isDamaged
    ? await counterPastHistory()
    : hasCounter
      ? undefined
      : await counterPastHistory().catch(() => undefined)
  const wouldRepeat =
    !!counter && counter.nextSlipNumber > settings.nextSlipNumber
  return {
    ...settings,
    ...(wouldRepeat && counter),
    wereDamaged: settings.wereDamaged || isDamaged || wouldRepeat,
  }
}

export async function restoreSettings(): Promise<void> {
  const stored = await readValue("settings")
  const { printerAddress: _none, ...settings } = await mended(stored)
  const printer = await readLastPrinter().catch(() => undefined)
  // While the database will not open, a migration may still need older fields.
  shop = { ...(printer === undefined && (stored as object)), ...settings }
  useSettings.setState({
    ...settings,
    ...printer?.profile,
    printerAddress: printer?.address ?? null,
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
    const { printerAddress, ...next } = withValidFields(
      settingsSchema,
      changed,
      keepsPage ? current : { ...current, codeTable: null },
    )
    const keys = Object.keys(changed)
    const isInProfile = (key: string): boolean => key in DEFAULT_PROFILE
    if (printerAddress && keys.some(isInProfile))
      await putProfile(printerAddress, profileIn(next))
    if (!printerAddress || !keys.every(isInProfile))
      await storeShop({
        ...shop,
        ...next,
        ...(printerAddress && profileIn(shop)),
      })
    useSettings.setState(next)
  })
}

async function storeShop(value: object): Promise<void> {
  await writeValue("settings", value)
  shop = value
}

/** Brings a printer's profile into force, unless it already is. */
export function switchProfile(
  printerAddress: string,
  profile: Profile,
): Promise<void> {
  return inTurn(async () => {
    if (useSettings.getState().printerAddress !== printerAddress)
      useSettings.setState({ ...profile, printerAddress })
  })
}

/** For once the printers have been deleted. */
export function resetSettings(): Promise<void> {
  return inTurn(async () => {
    const { printerAddress, ...fresh } = defaultSettings(deviceIsRightToLeft())
    await storeShop(fresh)
    useSettings.setState({ ...fresh, printerAddress })
  })
}
