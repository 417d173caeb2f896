import { spell } from "@/lib/escpos/control-codes"

/** `DLE EOT 2`, why it has stopped, and `DLE EOT 4`, the paper sensors. */
export const STATUS_QUERIES = Uint8Array.from(
  [2, 4].flatMap((n) => [...spell("DLE EOT"), n]),
)

/** `GS r 1`. Most printers answer it only on reaching it in their buffer. */
export const MARK = Uint8Array.of(...spell("GS r"), 1)

export const XON = 0x11
export const XOFF = 0x13

/** `DLE EOT 1`. */
export const PRINTER_BITS = { drawerHigh: 0x04, offline: 0x08 }

/** `DLE EOT 2`. */
export const STOP_BITS = {
  coverOpen: 0x04,
  feedButton: 0x08,
  paperOut: 0x20,
  error: 0x40,
}

/** `DLE EOT 3`, and the second byte of automatic status. */
export const ERROR_BITS = { cutterJam: 0x08, error: 0x24, tooHot: 0x40 }

/** `DLE EOT 4`. */
export const PAPER_BITS = { low: 0x0c, out: 0x60 }

/** `GS r 1` and the third byte of automatic status; `GS r 2` for the drawer. */
export const SENSOR_BITS = { paperLow: 0x03, paperOut: 0x0c, drawerHigh: 0x01 }

/** The first byte of automatic status. */
export const AUTOMATIC_BITS = { offline: 0x08, coverOpen: 0x20 }

export const AUTOMATIC_STATUS_BYTES = 4

/** Whether a byte has the fixed bits of an answer to `DLE EOT`. */
export function isStatusByte(byte: number): boolean {
  return (byte & 0x93) === 0x12
}

/** An answer to `GS r`, or one of the last three bytes of automatic status. */
export function isSensorByte(byte: number): boolean {
  return (byte & 0x90) === 0
}

export function startsAutomaticStatus(byte: number): boolean {
  return (byte & 0x93) === 0x10
}

/** What stops a printer, the most telling first. */
export const FAULTS = ["coverOpen", "paperOut", "printerError"] as const
export type Fault = (typeof FAULTS)[number]

export function isFault(code: unknown): code is Fault {
  return FAULTS.includes(code as Fault)
}

/** Holds for the answer to either of `STATUS_QUERIES`. */
export function saysPaperOut(status: number): boolean {
  return (status & STOP_BITS.paperOut) !== 0
}

export function saysPaperLow(status: number): boolean {
  return (status & PAPER_BITS.low) === PAPER_BITS.low
}

/** Reads the answers to `STATUS_QUERIES`. They look alike, so order is not used. */
export function faultsInStatus(statuses: number[]): Fault[] {
  const covers = statuses.filter(
    (byte) => (byte & PAPER_BITS.low) === STOP_BITS.coverOpen,
  )
  // Some printers set the cover's bit in every answer.
  const found = {
    coverOpen: covers.length === 1 && !saysPaperOut(covers[0]),
    paperOut: statuses.some(saysPaperOut),
    printerError: statuses.some(
      (byte) => (byte & PAPER_BITS.out) === STOP_BITS.error,
    ),
  }
  return FAULTS.filter((fault) => found[fault])
}

export function faultsInAutomaticStatus([
  state,
  errors,
  sensors,
]: number[]): Fault[] {
  const { cutterJam, error, tooHot } = ERROR_BITS
  const found = {
    coverOpen: state & AUTOMATIC_BITS.coverOpen,
    paperOut: sensors & SENSOR_BITS.paperOut,
    printerError: errors & (cutterJam | error | tooHot),
  }
  return FAULTS.filter((fault) => found[fault])
}
