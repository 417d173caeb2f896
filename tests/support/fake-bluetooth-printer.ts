import { joinBytes } from "@/lib/bytes"
import type { Clock } from "@/lib/clock"
import { REFERENCE_PRINTERS } from "@/lib/emulator/model-printer"
import { createVirtualPrinter } from "@/lib/emulator/virtual-printer"

/** All but `address` and `model` can be changed on the printer at any time. */
export type PrinterTraits = {
  address: string
  /** Null for a device that reports no name and no device class. */
  name: string | null
  /** An unpaired printer is found only by a scan, and pairs on connecting. */
  isPaired: boolean
  /** The reference printer whose buffer and speed it has. */
  model: keyof typeof REFERENCE_PRINTERS
  /** Whether it answers status queries. */
  answers: boolean
  /** How long an attempt to connect takes, to succeed or to fail. */
  connectMs: number
  /** Refuses a secure socket, as some clones do. */
  insecureOnly: boolean
}

export type FakePrinter = PrinterTraits & {
  /** Every write that reached it, with its time. */
  writes: { ms: number; bytes: Uint8Array }[]
  /** Is called after each write that reached it. */
  onWrite?: (bytes: Uint8Array) => void
  /** Every byte that reached it, status queries and clearing zeros included. */
  received(): Uint8Array
  /** The received bytes less those lost to a full buffer or a fault. */
  printed(): Uint8Array
  /** Forgets what it has received and printed so far. */
  tearOff(): void
  /** Breaks the link now. */
  drop(): void
  /** Breaks the link once this many more bytes have arrived. That write fails. */
  dropAfter(bytes: number): void
  /** Goes out of range unnoticed: writes succeed and go nowhere, until `drop`. */
  vanish(): void
  /** Writes block the native thread, until the link drops or `stall(false)`. */
  stall(isStalled?: boolean): void
  /** Switching it off breaks the link. */
  setPower(isOn: boolean): void
  setPaperOut(isOut: boolean): void
  setCoverOpen(isOpen: boolean): void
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
  wire: Wire | null
  write(wire: Wire, bytes: Uint8Array): Promise<void>
}

export function createRemote(traits: PrinterTraits, clock: Clock): Remote {
  const engine = createVirtualPrinter(
    { ...REFERENCE_PRINTERS[traits.model], widthDots: 384, hasCutter: true },
    clock,
  )
  let bytesBeforeDrop = Infinity
  let hasVanished = false
  let stalled: Promise<void> | null = null
  let release = (): void => {}

  const printer: FakePrinter = {
    ...traits,
    writes: [],
    received: () => joinBytes(printer.writes.map(({ bytes }) => bytes)),
    printed: engine.received,
    tearOff() {
      printer.writes = []
      engine.tearOff()
    },
    drop() {
      const { wire } = remote
      remote.wire = null
      bytesBeforeDrop = Infinity
      hasVanished = false
      printer.stall(false)
      wire?.onBreak()
    },
    dropAfter: (bytes) => void (bytesBeforeDrop = bytes),
    vanish: () => void (hasVanished = true),
    stall(isStalled = true) {
      if (!isStalled) release()
      stalled = isStalled
        ? (stalled ?? new Promise((resolve) => (release = resolve)))
        : null
    },
    setPower(isOn) {
      engine.setFaults({ isOff: !isOn })
      if (!isOn) printer.drop()
    },
    setPaperOut: (isOutOfPaper) => engine.setFaults({ isOutOfPaper }),
    setCoverOpen: (isCoverOpen) => engine.setFaults({ isCoverOpen }),
    reply: (bytes) => remote.wire?.onData(Uint8Array.from(bytes)),
  }

  const remote: Remote = {
    printer,
    wire: null,
    isOn: () => !engine.faults().isOff && !hasVanished,
    accepts: (isSecure) =>
      remote.isOn() && !remote.wire && !(isSecure && printer.insecureOnly),
    async write(wire, chunk) {
      await stalled
      if (remote.wire !== wire) throw new Error("Broken pipe")
      if (hasVanished) return

      const bytes = chunk.slice(0, bytesBeforeDrop)
      bytesBeforeDrop -= bytes.length
      if (bytes.length > 0) {
        await engine.write(bytes)
        printer.writes.push({ ms: clock.now(), bytes })
        const answer = engine.read()
        if (printer.answers) printer.reply(answer)
        printer.onWrite?.(bytes)
      }
      if (bytes.length === chunk.length) return
      printer.drop()
      throw new Error("Broken pipe")
    },
  }
  return remote
}
