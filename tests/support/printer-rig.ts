import { type Clock, sleep } from "@/lib/clock"
import { composeSetup, customSegments } from "@/lib/commands/attached"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { bytesOf } from "@/lib/escpos/segment"
import { createEntryLog } from "@/lib/sending/history/entry-log"
import type { HistoryEntry } from "@/lib/sending/history/history-entry"
import { createSaleNumbers } from "@/lib/sending/history/sale-numbers"
import type { SendOptions } from "@/lib/sending/printer-queue"
import { createProgressTracker, type Progress } from "@/lib/sending/progress"
import { runCommand } from "@/lib/sending/run-command"
import { createSpooler } from "@/lib/sending/spooler"
import type { Settings } from "@/lib/settings"
import { composeSlip, withNumber } from "@/lib/slip/compose"
import { usesField } from "@/lib/slip/default-text"
import type { Content, Slip } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { createSimulatedClock } from "@/scripts/simulated-clock"
import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"
import type { PrinterTraits } from "@/tests/support/fake-bluetooth-printer"
import { builder } from "@/tests/support/printer-rig-slips"
import {
  deviceOf,
  launchQueue,
  newDisk,
  type QueueDisk,
} from "@/tests/support/rig-queue"

const MOMENT = { date: new Date("2025-03-03T14:05:00Z"), offset: "+00:00" }

/** What survives a restart. */
export type Disk = QueueDisk & {
  commands: CustomCommand[]
  entries: Map<string, HistoryEntry>
}

export { deviceOf }

let lastId = 0

/** One run of the app, wired as its stores wire it. */
function launch(base: Clock, disk: Disk) {
  const app = launchQueue(base, disk)
  const { clock, store, record, queue } = app
  const screen = Object.assign(app.screen, {
    progress: null as Progress | null,
    progresses: [] as Progress[],
    waiting: [] as string[],
  })
  const tracker = createProgressTracker({
    queue,
    waitsBetweenCopies: () => disk.settings.waitBetweenCopies,
    onProgress(progress) {
      screen.progress = progress
      if (progress) screen.progresses.push(progress)
    },
  })
  const change = (isIt: (entry: HistoryEntry) => boolean, fields: object) => {
    for (const entry of [...disk.entries.values()].filter(isIt))
      disk.entries.set(entry.id, { ...entry, ...fields })
  }
  const log = createEntryLog({
    record,
    saveEntry: (entry) =>
      store("history", () => {
        disk.entries.set(entry.id, entry)
        change(({ id }) => id === entry.restOfId, { restTaken: true })
      }),
    saveOutcome: (entryId, outcome) =>
      store("history", () => change(({ id }) => id === entryId, outcome)),
    saveAfterJobDone: (sale) =>
      store("history", () =>
        change(({ saleId }) => saleId === sale, { afterJob: "done" }),
      ),
    saveUnsaved: async () => {},
    onChange() {},
  })
  const numbers = createSaleNumbers({
    numberSlip: async (slip) =>
      slip.options.number === null && usesField(slip.options, "no")
        ? withNumber(
            slip,
            await store("numbers", () => disk.settings.nextSlipNumber++),
          )
        : slip,
    saveSaleNumber: (saleId, number) =>
      store("history", () => {
        for (const entry of disk.entries.values())
          if (entry.saleId === saleId)
            disk.entries.set(entry.id, withNumber(entry, number))
      }),
  })
  const spooler = createSpooler({
    queue,
    tracker,
    log,
    clock,
    builder: async () => builder,
    setup: () => composeSetup(disk.settings, disk.commands),
    numbers,
    newId: () => String(++lastId),
    onWaiting: (ids) => (screen.waiting = ids),
  })

  return { ...app, tracker, log, spooler, screen }
}

export type RigOptions = {
  apiLevel?: number
  settings?: Partial<Settings>
  printer?: Partial<PrinterTraits>
  /** The clock that the app runs on, if not the simulated one itself. */
  appClock?: Clock
}

/** The real sender and adapter on a fake phone with one printer, in simulated time. */
export function createRig(options: RigOptions = {}) {
  const clock = createSimulatedClock()
  const bluetooth = installFakeBluetooth({ apiLevel: options.apiLevel, clock })
  bluetooth.setPermitted(true)
  const printer = bluetooth.addPrinter({ model: "cheap", ...options.printer })
  const disk: Disk = {
    ...newDisk(options.settings),
    commands: [],
    entries: new Map(),
  }
  const start = () => launch(options.appClock ?? bluetooth.appClock, disk)

  const rig = {
    clock,
    bluetooth,
    printer,
    disk,
    app: start(),
    run: clock.run,
    wait: (ms: number) => clock.run(sleep(clock, ms)),
    /** Resolves once all that was queued is done. */
    idle: () => clock.run(rig.app.queue.enqueue(async () => {})),
    entries: () => [...disk.entries.values()],
    /** What the status chip shows: the printer's name, or else the status. */
    chip() {
      const { chip } = rig.app.screen
      return chip.status === "connected" ? chip.device.name : chip.status
    },
    pick: (to = printer) => rig.app.queue.pick(deviceOf(to)),
    /** Picks the printer, and waits until it has been asked what it answers. */
    async connect(to = printer) {
      const outcome = await clock.run(rig.pick(to))
      await rig.idle()
      return outcome
    },
    /** A launch or a return to the foreground. */
    wake: () => rig.app.queue.wake(disk.lastPrinter),
    slip: (content: Content, settings?: Partial<Settings>): Slip =>
      composeSlip(content, { ...disk.settings, ...settings }, MOMENT, "en"),
    start: (content: Content, settings?: Partial<Settings>) =>
      rig.app.spooler.print(() => rig.slip(content, settings)),
    print: (content: Content, settings?: Partial<Settings>) =>
      clock.run(rig.start(content, settings)),
    reprint: (entry: HistoryEntry, options?: SendOptions) =>
      clock.run(rig.app.spooler.reprint(entry, options)),
    printRest: (entry: HistoryEntry) =>
      clock.run(rig.app.spooler.printRest(entry)),
    /** Attaches a command that opens the drawer after each job. */
    attachDrawer: () =>
      disk.commands.push({
        id: "1",
        name: "Drawer",
        value: "1B 70 00 19 FA",
        createdAt: "",
        pinned: false,
        attachment: "afterJob",
      }),
    command(bytes: ArrayLike<number>, options?: SendOptions) {
      const [command] = customSegments(Uint8Array.from(bytes), 384)
      return rig.app.queue.enqueueBrief(
        (printer) => runCommand(command, printer()),
        options,
      )
    },
    /** The bytes of one copy, as the builder makes them. */
    async copyOf(slip: Slip, index = 0) {
      const setup = composeSetup(disk.settings, disk.commands)
      return bytesOf((await builder.build(slipSource(slip), setup)).slip(index))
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

/** Connected, with the first queries torn off. */
export async function connectedRig(options?: RigOptions): Promise<Rig> {
  const rig = createRig(options)
  await rig.connect()
  rig.printer.tearOff()
  return rig
}
