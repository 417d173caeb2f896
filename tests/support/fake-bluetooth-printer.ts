import { type Clock, sleep } from "@/lib/clock"
import { TRAVEL_MS } from "@/lib/emulator/virtual-printer"
import { type Model, modelAt, type ModelName } from "@/scripts/model-printers"
import {
  createRecordingPrinter,
  type RecordingPrinter,
} from "@/scripts/recording-printer"

/** All but `address`, `model`, `speed` and `differences` can be changed at any time. */
export type PrinterTraits = {
  address: string
  /** Null for a device that reports no name and no device class. */
  name: string | null
  /** An unpaired printer is found only by a scan, and pairs on connecting. */
  isPaired: boolean
  type: "CLASSIC" | "DUAL" | "LOW_ENERGY" | "UNKNOWN"
  model: ModelName
  /** Its share of the model's speed. */
  speed: number
  /** Where it differs from the model. */
  differences: Partial<Model>
  /** Set to false, it sends nothing, whatever its model. */
  answers: boolean
  /** What a new roll does to the bytes that it still holds. */
  atRollChange: "keeps" | "drops"
  /** How fast the link passes bytes on, as a module behind a serial line does. */
  linkBytesPerSecond: number
  /** How long an attempt to connect takes, to succeed or to fail. */
  connectMs: number
  /** Refuses a secure socket, as some clones do. */
  insecureOnly: boolean
}

export type FakePrinter = PrinterTraits &
  RecordingPrinter & {
    /** Breaks the link now. Bytes that are on their way are lost. */
    drop(): void
    /** Breaks the link once this many more bytes have arrived. That write fails. */
    dropAfter(bytes: number): void
    /** Goes out of range unnoticed: writes succeed and go nowhere, until `drop`. */
    vanish(): void
    /** Writes block the native thread, until the link drops or `stall(false)`. */
    stall(isStalled?: boolean): void
    /** Switching it off empties it, and breaks the link unless it has vanished. */
    setPower(isOn: boolean): void
    /** `false` puts in a new roll. */
    setPaperOut(isOut: boolean): void
    setPaperLow(isLow: boolean): void
    setCoverOpen(isOpen: boolean): void
    /** Stops for this long with a hot head. */
    overheat(ms: number): void
    /** Sends bytes to the phone, unasked. */
    reply(bytes: ArrayLike<number>): void
  }

/** The phone's end of an RFCOMM socket. */
export type Wire = { onData(bytes: Uint8Array): void; onBreak(): void }

export type Remote = {
  printer: FakePrinter
  /** Whether a socket of this kind would open. A printer takes one at a time. */
  accepts(isSecure: boolean): boolean
  isOn(): boolean
  wire(): Wire | null
  open(wire: Wire): void
  /** The phone closes this socket. */
  close(wire: Wire | null): void
  write(wire: Wire, bytes: Uint8Array): Promise<void>
}

export function createRemote(traits: PrinterTraits, clock: Clock): Remote {
  const recording = createRecordingPrinter(
    { ...modelAt(traits.model, traits.speed), ...traits.differences },
    clock,
  )
  let wire: Wire | null = null
  let bytesBeforeDrop = Infinity
  let hasVanished = false
  let passedOnAt = 0
  let stalled: Promise<void> | null = null
  let release = (): void => {}

  const printer: FakePrinter = Object.assign(recording, traits, {
    drop() {
      const broken = wire
      remote.close(wire)
      bytesBeforeDrop = Infinity
      hasVanished = false
      broken?.onBreak()
    },
    dropAfter: (bytes: number) => void (bytesBeforeDrop = bytes),
    vanish() {
      hasVanished = true
      recording.close()
    },
    stall(isStalled = true) {
      if (!isStalled) release()
      stalled = isStalled
        ? (stalled ?? new Promise((resolve) => (release = resolve)))
        : null
    },
    setPower(isOn: boolean) {
      recording.setFaults({ isOff: !isOn })
      if (!isOn && !hasVanished) printer.drop()
    },
    setPaperOut(isOutOfPaper: boolean) {
      recording.setAtRollChange(printer.atRollChange)
      recording.setFaults({ isOutOfPaper })
    },
    setPaperLow: (isPaperLow: boolean) => recording.setFaults({ isPaperLow }),
    setCoverOpen: (isCoverOpen: boolean) =>
      recording.setFaults({ isCoverOpen }),
    overheat(ms: number) {
      recording.setFaults({ isTooHot: true })
      clock.after(ms, () => recording.setFaults({ isTooHot: false }))
    },
    reply: (bytes: ArrayLike<number>) => recording.send(bytes),
  })

  const remote: Remote = {
    printer,
    wire: () => wire,
    isOn: () => !recording.faults().isOff && !hasVanished,
    accepts: (isSecure) =>
      remote.isOn() &&
      !wire &&
      printer.type !== "LOW_ENERGY" &&
      !(isSecure && printer.insecureOnly),
    open(opened) {
      wire = opened
      recording.open(opened.onData)
    },
    close(closed) {
      if (wire !== closed) return
      wire = null
      recording.close()
      printer.stall(false)
    },
    async write(to, chunk) {
      await stalled
      if (wire !== to) throw new Error("Broken pipe")
      if (hasVanished) return

      const bytes = chunk.slice(0, bytesBeforeDrop)
      bytesBeforeDrop -= bytes.length
      if (printer.linkBytesPerSecond < Infinity) {
        const ms = (1000 * bytes.length) / printer.linkBytesPerSecond
        passedOnAt = Math.max(passedOnAt, clock.now()) + ms
        clock.after(passedOnAt - clock.now(), () => void recording.write(bytes))
      } else if (bytes.length > 0) {
        await recording.write(bytes)
      }
      if (bytes.length === chunk.length) return
      await sleep(clock, TRAVEL_MS + 1)
      if (wire === to) printer.drop()
      throw new Error("Broken pipe")
    },
  }
  return remote
}
