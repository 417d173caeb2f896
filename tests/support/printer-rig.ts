import { type Clock, sleep } from "@/lib/clock"
import { composeSetup, customSegments } from "@/lib/commands/attached"
import type { CustomCommand } from "@/lib/commands/custom-command"
import { bytesOf } from "@/lib/escpos/segment"
import { codeOf, type FailureCode } from "@/lib/failure"
import type { SendOptions } from "@/lib/sending/printer-queue"
import { runCommand } from "@/lib/sending/run-command"
import {
  type JobWatcher,
  type PauseReason,
  sendSlips,
} from "@/lib/sending/send-slips"
import type { Settings } from "@/lib/settings"
import { composeOrder } from "@/lib/slip/compose"
import { allSlips } from "@/lib/slip/job"
import type { Content } from "@/lib/slip/slip"
import { slipSource } from "@/lib/slip/slip-source"
import { createSimulatedClock } from "@/scripts/simulated-clock"
import { installFakeBluetooth } from "@/tests/support/fake-bluetooth"
import type { PrinterTraits } from "@/tests/support/fake-bluetooth-printer"
import { builder } from "@/tests/support/printer-rig-slips"
import { deviceOf, launchQueue, newDisk } from "@/tests/support/rig-queue"

export { deviceOf }

const MOMENT = { date: new Date("2025-03-03T14:05:00Z"), offset: "+00:00" }

/** All that the sender has reported of a job. */
export type Attempt = {
  status: "sending" | "sent" | "failed"
  error: FailureCode | null
  printed: number
  /** The slip behind those, if it has started. */
  next: "unsure" | "spoiled" | null
  isConfirmed: boolean | null
  pauses: (PauseReason | null)[]
  /** Of the whole job. */
  share: number
}

export type RigOptions = {
  apiLevel?: number
  settings?: Partial<Settings>
  printer?: Partial<PrinterTraits>
  /** The clock that the app runs on, if not the simulated one itself. */
  appClock?: Clock
}

type PrintOptions = SendOptions & {
  watcher?: JobWatcher
  send?: typeof sendSlips
}

/** The real sender and adapter on a fake phone with one printer, in simulated time. */
export function createRig(options: RigOptions = {}) {
  const clock = createSimulatedClock()
  const bluetooth = installFakeBluetooth({ apiLevel: options.apiLevel, clock })
  bluetooth.setPermitted(true)
  const printer = bluetooth.addPrinter({ model: "cheap", ...options.printer })
  const disk = { ...newDisk(options.settings), commands: [] as CustomCommand[] }
  const launch = () => launchQueue(options.appClock ?? bluetooth.appClock, disk)
  let cancelling = new AbortController()

  function jobOf(content: Content, changes?: Partial<Settings>) {
    const settings = { ...disk.settings, ...changes }
    const order = composeOrder(content, settings, MOMENT, "en")
    return builder.build(
      slipSource(order),
      composeSetup(settings, disk.commands),
    )
  }

  function start(
    content: Content,
    settings?: Partial<Settings>,
    { watcher, send = sendSlips, ...sendOptions }: PrintOptions = {},
  ): Promise<Attempt> {
    const attempt: Attempt = {
      status: "sending",
      error: null,
      printed: 0,
      next: null,
      isConfirmed: null,
      pauses: [],
      share: 0,
    }
    const note = (change: Partial<Attempt>) => Object.assign(attempt, change)
    return rig.app.queue
      .enqueue(async (connected) => {
        rig.attempt = attempt
        cancelling = new AbortController()
        const job = await jobOf(content, settings)
        await send(job, connected(), {
          cancel: cancelling.signal,
          beforeSlip: async () => note({ next: "unsure" }),
          onSpoiled: () => note({ next: "spoiled" }),
          onPrinted: (printed, isConfirmed) =>
            note({ printed, isConfirmed, next: null }),
          onPause: (reason) => attempt.pauses.push(reason),
          onProgress: (index, share) =>
            note({ share: (index + share) / job.slipCount }),
          ...watcher,
        })
      }, sendOptions)
      .then(
        () => note({ status: "sent" }),
        (error) => note({ status: "failed", error: codeOf(error) }),
      )
  }

  const rig = {
    clock,
    bluetooth,
    printer,
    disk,
    app: launch(),
    /** The job that is under way, or else the last one. */
    attempt: null as Attempt | null,
    run: clock.run,
    wait: (ms: number) => clock.run(sleep(clock, ms)),
    /** Resolves once all that was queued is done. */
    idle: () => clock.run(rig.app.queue.enqueue(async () => {})),
    learned: () => disk.learned.get(printer.address),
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
    start,
    print: (...args: Parameters<typeof start>) => clock.run(start(...args)),
    cancel: () => cancelling.abort(),
    /** Attaches a command that opens the drawer after each job. */
    attachDrawer: () =>
      disk.commands.push({
        value: "1B 70 00 19 FA",
        attachment: "afterJob",
      } as CustomCommand),
    command(bytes: ArrayLike<number>, options?: SendOptions) {
      const [command] = customSegments(Uint8Array.from(bytes), 384)
      return rig.app.queue.enqueueBrief(
        (printer) => runCommand(command, printer()),
        options,
      )
    },
    /** A job's bytes, as the builder makes them. */
    bytesOf: async (content: Content, settings?: Partial<Settings>) =>
      bytesOf(allSlips(await jobOf(content, settings))),
    /** Calls `act` as the printer takes its `count`th write from now. */
    atWrite(count: number, act: () => void) {
      printer.onWrite = () => void (--count === 0 && act())
    },
    /** Calls `act` once the printer has printed this many rows from now. */
    atRow(rows: number, act: () => void) {
      printer.onPiece = (piece) =>
        void (rows > 0 && (rows -= piece.rows) <= 0 && act())
    },
    /** Kills the app and launches it again, not yet connected. */
    restart() {
      rig.app.kill()
      bluetooth.restartApp()
      rig.app = launch()
    },
  }
  return rig
}

export type Rig = ReturnType<typeof createRig>

/** Connected, with the first queries torn off. */
export async function connectedRig(options?: RigOptions): Promise<Rig> {
  const rig = createRig(options)
  await rig.connect()
  await rig.run(rig.printer.idle())
  rig.printer.tearOff()
  return rig
}
