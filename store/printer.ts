import type { Printer } from "@/lib/sending/printer"
import type { Device } from "@/lib/sending/printer-link"
import type { PrinterNotes } from "@/lib/sending/session"
import { createStation, type Station } from "@/lib/sending/station"
import { DEFAULT_PROFILE, profileSchema } from "@/lib/settings"
import { withValidFields } from "@/lib/valid-fields"
import { clock } from "@/services/clock"
import { printerLink } from "@/services/printer-link"
import {
  putLastPrinter,
  putNotes,
  putProfile,
  readLastPrinter,
} from "@/services/storage/printers"
import { noteStorageFault, useActivity } from "@/store/activity"
import { changeSettings, useSettings } from "@/store/settings"

/**
 * The settings hold the current printer's profile, and the others wait in their
 * rows. The first printer takes the settings as the user left them; a later new
 * one starts from the safe defaults.
 */
async function switchProfile(
  printer: Printer,
  { paperWidthDots }: Device,
): Promise<void> {
  const settings = useSettings.getState()
  if (settings.profileOf === printer.address) return
  if (settings.profileOf) {
    await putProfile(
      settings.profileOf,
      withValidFields(profileSchema, settings, DEFAULT_PROFILE),
    )
  }
  const fresh = {
    ...(settings.profileOf && DEFAULT_PROFILE),
    ...(paperWidthDots && { paperWidthDots }),
  }
  await changeSettings({
    ...(printer.profile ?? fresh),
    profileOf: printer.address,
  })
}

async function adopt(device: Device): Promise<PrinterNotes> {
  const printer = await putLastPrinter(device)
  useActivity.setState({ lastPrinter: printer })
  await switchProfile(printer, device)
  return {
    needsClearing: printer.needsClearing,
    statusReplies: printer.statusReplies,
  }
}

export const station: Station = createStation({
  link: printerLink,
  clock,
  adopt,
  saveNotes: putNotes,
  pace: () => useSettings.getState().pace,
  onConnection: (connection) => useActivity.setState({ connection }),
  onStorageFault: noteStorageFault,
})

export async function restoreLastPrinter(): Promise<void> {
  useActivity.setState({ lastPrinter: await readLastPrinter() })
}

export function autoConnect(): Promise<void> {
  const { lastPrinter } = useActivity.getState()
  return station.wake(useSettings.getState().autoConnect ? lastPrinter : null)
}
