import { type Clock, sleep } from "@/lib/clock"
import { composeSetup } from "@/lib/commands/attached"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { bytesOf } from "@/lib/escpos/segment"
import { Failure } from "@/lib/failure"
import { createQueue } from "@/lib/queue"
import type { ConnectionState } from "@/lib/sending/connection"
import type { HistoryEntry } from "@/lib/sending/history-entry"
import type { Device } from "@/lib/sending/printer-link"
import { runCommand } from "@/lib/sending/run-command"
import type { PrinterNotes } from "@/lib/sending/session"
import { createSpooler, type Progress } from "@/lib/sending/spooler"
import { createStation } from "@/lib/sending/station"
import { defaultSettings, type Settings } from "@/lib/settings"
import { composeSlip } from "@/lib/slip/compose"
import type { Content, Slip } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { createSimulatedClock } from "@/scripts/simulated-clock"
import { createBluetoothLink } from "@/services/bluetooth-link"
import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"
import type {
  FakePrinter,
  PrinterTraits,
} from "@/tests/support/fake-bluetooth-printer"
import { builder } from "@/tests/support/printer-rig-slips"

const STORAGE_MS = 2
const MOMENT = { date: new Date("2025-03-03T14:05:00Z"), offset: "+00:00" }

type Table = "history" | "printers" | "numbers"

/** What survives a restart. */
export type Disk = {
  settings: Settings
  commands: CustomCommand[]
  entries: Map<string, HistoryEntry>
  notes: Map<string, PrinterNotes>
  lastPrinter: Device | null
  faults: Partial<Record<Table, "fails" | "hangs">>
}

export const deviceOf = ({ name, address }: FakePrinter): Device => ({
  name: name ?? address,
  address,
})

let lastId = 0

/** One run of the app, wired as its stores wire it. */
function launch(base: Clock, disk: Disk) {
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
  function store<T>(table: Table, write: () => T): Promise<T> {
    if (disk.faults[table] === "hangs") return new Promise(() => {})
    return inTurn(async () => {
      await sleep(clock, STORAGE_MS)
      if (disk.faults[table]) throw new Failure("storage")
      return write()
    })
  }

  const screen = {
    chip: { status: "disconnected" } as ConnectionState,
    progress: null as Progress | null,
    progresses: [] as Progress[],
    storageFaults: 0,
  }
  const link = createBluetoothLink(clock)
  const station = createStation({
    link,
    clock,
    pace: () => disk.settings.pace,
    adopt: (device) =>
      store("printers", () => {
        disk.lastPrinter = device
        const notes = disk.notes.get(device.address)
        return { needsClearing: false, statusReplies: null, ...notes }
      }),
    saveNotes(address, { ...notes }) {
      return store("printers", () => void disk.notes.set(address, notes))
    },
    onConnection: (state) => (screen.chip = state),
    onStorageFault: () => screen.storageFaults++,
  })
  const spooler = createSpooler({
    station,
    clock,
    builder: async () => builder,
    setup: () => composeSetup(disk.settings, disk.commands),
    waitsBetweenCopies: () => disk.settings.waitBetweenCopies,
    takeNumber: () => store("numbers", () => disk.settings.nextSlipNumber++),
    saveEntry({ ...entry }) {
      return store("history", () => void disk.entries.set(entry.id, entry))
    },
    newId: () => String(++lastId),
    onProgress(progress) {
      screen.progress = progress
      if (progress) screen.progresses.push(progress)
    },
  })

  return {
    ...{ link, station, spooler, screen },
    timerCount: () => timers.size,
    kill() {
      isDead = true
      timers.forEach((cancel) => cancel())
    },
  }
}

export type RigOptions = {
  apiLevel?: number
  /** Timers fire only on frames this far apart. */
  frameMs?: number
  settings?: Partial<Settings>
  printer?: Partial<PrinterTraits>
  /** The clock that the app runs on, if not the simulated one itself. */
  appClock?: Clock
}

/** The real sender and adapter on a fake phone with one printer, in simulated time. */
export function createRig(options: RigOptions = {}) {
  const clock = createSimulatedClock(options.frameMs)
  const bluetooth = installFakeBluetooth({ apiLevel: options.apiLevel, clock })
  bluetooth.setPermitted(true)
  const printer = bluetooth.addPrinter(options.printer)
  const disk: Disk = {
    settings: { ...defaultSettings(false), ...options.settings },
    commands: [],
    entries: new Map(),
    notes: new Map(),
    lastPrinter: null,
    faults: {},
  }
  const start = () => launch(options.appClock ?? clock, disk)

  const rig = {
    ...{ clock, bluetooth, printer, disk },
    app: start(),
    run: clock.run,
    wait: (ms: number) => clock.run(sleep(clock, ms)),
    /** Resolves once all that was queued is done. */
    idle: () => clock.run(rig.app.station.enqueue(async () => {})),
    entries: () => [...disk.entries.values()],
    /** What the status chip shows: the printer's name, or else the status. */
    chip() {
      const { chip } = rig.app.screen
      return chip.status === "connected" ? chip.device.name : chip.status
    },
    pick: (to = printer) => rig.app.station.pick(deviceOf(to)),
    /** Picks the printer, and waits until it has been greeted. */
    async connect(to = printer) {
      const outcome = await clock.run(rig.pick(to))
      await rig.idle()
      return outcome
    },
    /** A launch or a return to the foreground. */
    wake: () => rig.app.station.wake(disk.lastPrinter),
    slip: (content: Content, settings?: Partial<Settings>): Slip =>
      composeSlip(content, { ...disk.settings, ...settings }, MOMENT, "en"),
    start: (content: Content, settings?: Partial<Settings>) =>
      rig.app.spooler.print(() => rig.slip(content, settings)),
    print: (content: Content, settings?: Partial<Settings>) =>
      clock.run(rig.start(content, settings)),
    printSlip: (slip: Slip) => clock.run(rig.app.spooler.print(() => slip)),
    command: (bytes: ArrayLike<number>, expectsReply = false) =>
      runCommand(
        rig.app.station,
        Uint8Array.from(bytes),
        () => disk.settings.pace,
        expectsReply,
      ),
    /** The bytes of one copy, as the builder makes them. */
    async copyOf(slip: Slip, index = 0) {
      const setup = composeSetup(disk.settings, disk.commands)
      return bytesOf((await builder.build(slipSource(slip), setup)).copy(index))
    },
    /** Calls `act` as the printer takes its `count`th write from now. */
    atWrite(count: number, act: () => void) {
      printer.onWrite = () => void (--count === 0 && act())
    },
    /** Kills the app and launches it again, not yet connected. */
    restart() {
      rig.app.kill()
      bluetooth.restartApp()
      rig.app = start()
    },
  }
  return rig
}

export type Rig = ReturnType<typeof createRig>

/** Connected, with the greeting torn off. */
export async function connectedRig(options?: RigOptions): Promise<Rig> {
  const rig = createRig(options)
  await rig.connect()
  rig.printer.tearOff()
  return rig
}
