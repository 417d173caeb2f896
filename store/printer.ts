import { assumeCutOff } from "@/lib/sending/clearing"
import { NEW_PRINTER, type PrinterNotes } from "@/lib/sending/pacing/notes"
import type { Device } from "@/lib/sending/printer-link"
import {
  createPrinterQueue,
  type PrinterQueue,
} from "@/lib/sending/printer-queue"
import { DEFAULT_PROFILE, type Profile, profileIn } from "@/lib/settings"
import { clock } from "@/services/clock"
import { printerLink } from "@/services/printer-link"
import {
  putLastPrinter,
  putLearned,
  readLastPrinter,
  readPrinter,
} from "@/services/storage/printers"
import {
  notePaperLevel,
  noteStorageFault,
  record,
  useActivity,
} from "@/store/activity"
import { switchProfile, useSettings } from "@/store/settings"

/**
 * A shop's first printer takes the settings as the user left them. A later one
 * starts from the defaults.
 */
function firstProfile({ paperWidthDots }: Device): Profile {
  const settings = useSettings.getState()
  const profile = settings.printerAddress ? DEFAULT_PROFILE : settings
  return profileIn({ ...profile, ...(paperWidthDots && { paperWidthDots }) })
}

async function adopt(device: Device): Promise<PrinterNotes> {
  const known = await readPrinter(device.address)
  const profile = known?.profile ?? firstProfile(device)
  await switchProfile(device.address, profile)
  const isSaved = await record(
    putLastPrinter(device, profile).then(restoreLastPrinter),
  )
  const learned = known?.learned ?? NEW_PRINTER
  return isSaved ? learned : assumeCutOff(learned)
}

export const printerQueue: PrinterQueue = createPrinterQueue({
  link: printerLink,
  clock,
  adopt,
  record,
  saveNotes: putLearned,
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
