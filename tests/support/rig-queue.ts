import { type Clock, sleep } from "@/lib/clock"
import { Failure } from "@/lib/failure"
import { createQueue } from "@/lib/queue"
import type { ConnectionState } from "@/lib/sending/connection"
import { type Learned, NOTHING_LEARNED } from "@/lib/sending/learned"
import type { Device } from "@/lib/sending/printer-link"
import { createPrinterQueue } from "@/lib/sending/printer-queue"
import { createRecorder } from "@/lib/sending/storage-wait"
import { defaultSettings, type Settings } from "@/lib/settings"
import { createBluetoothLink } from "@/services/bluetooth-link"
import type { FakePrinter } from "@/tests/support/fake-bluetooth-printer"

const STORAGE_MS = 2

/** What survives a restart. */
export type QueueDisk = {
  settings: Settings
  learned: Map<string, Learned>
  socketKinds: Map<string, "secure" | "insecure">
  lastPrinter: Device | null
  /** By the name of a table. */
  faults: Record<string, "fails" | "hangs" | undefined>
}

export const newDisk = (settings?: Partial<Settings>): QueueDisk => ({
  settings: { ...defaultSettings(false), ...settings },
  learned: new Map(),
  socketKinds: new Map(),
  lastPrinter: null,
  faults: {},
})

export const deviceOf = ({ name, address }: FakePrinter): Device => ({
  name: name ?? address,
  address,
})

/** The adapter and the queue for one run of the app, wired as its stores wire them. */
export function launchQueue(base: Clock, disk: QueueDisk) {
  const timers = new Set<() => void>()
  let isDead = false
  const clock: Clock = {
    now: base.now,
    after(ms, call) {
      const cancel = (): void => void (timers.delete(cancel) && stop())
      const stop = base.after(ms, () => {
        timers.delete(cancel)
        if (!isDead) call()
      })
      timers.add(cancel)
      return cancel
    },
  }

  const inTurn = createQueue()
  function store<T>(table: string, write: () => T): Promise<T> {
    if (disk.faults[table] === "hangs") return new Promise(() => {})
    return inTurn(async () => {
      await sleep(clock, STORAGE_MS)
      if (disk.faults[table]) throw new Failure("storage")
      return write()
    })
  }

  const screen = {
    chip: { status: "disconnected" } as ConnectionState,
    isPaperLow: false,
    storageFaults: 0,
  }
  const onStorageFault = () => screen.storageFaults++
  const record = createRecorder(clock, onStorageFault)
  const link = createBluetoothLink(clock, {
    read: async (address) => disk.socketKinds.get(address) ?? "secure",
    write: async (address, kind) => void disk.socketKinds.set(address, kind),
  })
  const queue = createPrinterQueue({
    link,
    clock,
    record,
    onStorageFault,
    pace: () => disk.settings.pace,
    adopt: (device) =>
      store("printers", () => {
        disk.lastPrinter = device
        return disk.learned.get(device.address) ?? NOTHING_LEARNED
      }),
    saveLearned: (address, learned) =>
      store("printers", () => void disk.learned.set(address, learned)),
    onConnection: (state) => (screen.chip = state),
    onPaperLevel: (isLow) => (screen.isPaperLow = isLow),
  })

  return {
    clock,
    store,
    record,
    link,
    queue,
    screen,
    timerCount: () => timers.size,
    kill() {
      isDead = true
      timers.forEach((cancel) => cancel())
    },
  }
}
