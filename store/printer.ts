import { sleep } from "@/lib/clock"
import { assumeCutOff } from "@/lib/sending/clearing"
import { type Learned, NOTHING_LEARNED } from "@/lib/sending/learned"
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
import { changeSettings, switchProfile, useSettings } from "@/store/settings"

const TRYING_MS = 60_000
const BETWEEN_TRIES_MS = 1000

/**
 * A shop's first printer takes the settings as the user left them. A later one
 * starts from the defaults.
 */
function firstProfile({ paperWidthDots }: Device): Profile {
  const settings = useSettings.getState()
  const profile = settings.printerAddress ? DEFAULT_PROFILE : settings
  return profileIn({ ...profile, ...(paperWidthDots && { paperWidthDots }) })
}

async function adopt(device: Device): Promise<Learned> {
  if (useSettings.getState().staysDisconnected)
    void record(changeSettings({ staysDisconnected: false }))
  const known = await readPrinter(device.address)
  const profile = known?.profile ?? firstProfile(device)
  await switchProfile(device.address, profile)
  const isSaved = await record(
    putLastPrinter(device, profile).then(restoreLastPrinter),
  )
  const learned = known?.learned ?? NOTHING_LEARNED
  return isSaved ? learned : assumeCutOff(learned)
}

function saveLearned(address: string, learned: Learned): Promise<void> {
  const { lastPrinter } = useActivity.getState()
  if (lastPrinter?.address === address)
    useActivity.setState({ lastPrinter: { ...lastPrinter, learned } })
  return putLearned(address, learned)
}

export const printerQueue: PrinterQueue = createPrinterQueue({
  link: printerLink,
  clock,
  adopt,
  record,
  saveLearned,
  pace: () => useSettings.getState().pace,
  onConnection: (connection) => useActivity.setState({ connection }),
  onPaperLevel: notePaperLevel,
  onStorageFault: noteStorageFault,
})

export async function restoreLastPrinter(): Promise<void> {
  useActivity.setState({ lastPrinter: await readLastPrinter() })
}

export function autoConnect(): Promise<void> {
  const { autoConnect, staysDisconnected } = useSettings.getState()
  const isWanted = autoConnect && !staysDisconnected
  return printerQueue.wake(isWanted ? useActivity.getState().lastPrinter : null)
}

/** For a job that waits: time enough to switch the printer on. */
export async function tryLastPrinter(stop: AbortSignal): Promise<boolean> {
  const end = clock.now() + TRYING_MS
  while (!stop.aborted && clock.now() < end) {
    await printerQueue.wake(useActivity.getState().lastPrinter)
    if (await printerQueue.isReady()) return true
    await sleep(clock, BETWEEN_TRIES_MS, stop)
  }
  return false
}

/** Lasts until the user connects or prints, through restarts too. */
export async function disconnect(): Promise<void> {
  await printerQueue.release()
  await changeSettings({ staysDisconnected: true })
}
