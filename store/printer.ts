import { assumeCutOff } from "@/lib/sending/clearing"
import { NEW_PRINTER, type PrinterNotes } from "@/lib/sending/pacing/notes"
import type { Printer } from "@/lib/sending/printer"
import type { Device } from "@/lib/sending/printer-link"
import {
  createPrinterQueue,
  type PrinterQueue,
} from "@/lib/sending/printer-queue"
import { DEFAULT_PROFILE, profileSchema, type Settings } from "@/lib/settings"
import { withValidFields } from "@/lib/valid-fields"
import { clock } from "@/services/clock"
import { printerLink } from "@/services/printer-link"
import {
  putLastPrinter,
  putNotes,
  readLastPrinter,
  readPrinter,
} from "@/services/storage/printers"
import {
  notePaperLevel,
  noteStorageFault,
  record,
  useActivity,
} from "@/store/activity"
import { changeSettings, useSettings } from "@/store/settings"

/**
 * The first printer takes the settings as the user left them; a later new one
 * starts from the safe defaults.
 */
function handOverProfile(
  settings: Settings,
  { address, paperWidthDots }: Device,
  known: Printer | null,
): Partial<Settings> {
  const { profileOf } = settings
  const { [address]: own = known?.profile, ...otherProfiles } =
    settings.otherProfiles
  if (profileOf) {
    otherProfiles[profileOf] = withValidFields(
      profileSchema,
      settings,
      DEFAULT_PROFILE,
    )
  }
  const fresh = {
    ...(profileOf && DEFAULT_PROFILE),
    ...(paperWidthDots && { paperWidthDots }),
  }
  return { ...(own ?? fresh), otherProfiles, profileOf: address }
}

async function adopt(device: Device): Promise<PrinterNotes> {
  const isSaved = await record(putLastPrinter(device).then(restoreLastPrinter))
  const known = await readPrinter(device.address)
  if (useSettings.getState().profileOf !== device.address)
    await changeSettings((settings) => handOverProfile(settings, device, known))
  const notes = known?.notes ?? NEW_PRINTER
  return isSaved ? notes : assumeCutOff(notes)
}

export const printerQueue: PrinterQueue = createPrinterQueue({
  link: printerLink,
  clock,
  adopt,
  record,
  saveNotes: putNotes,
  pace: () => useSettings.getState().pace,
  onConnection: (connection) => useActivity.setState({ connection }),
  onPaperLevel: notePaperLevel,
  onStorageFault: noteStorageFault,
})

export async function restoreLastPrinter(): Promise<void> {
  useActivity.setState({ lastPrinter: await readLastPrinter() })
}

export function autoConnect(): Promise<void> {
  const { lastPrinter } = useActivity.getState()
  return printerQueue.wake(
    useSettings.getState().autoConnect ? lastPrinter : null,
  )
}
