import { spell } from "@/lib/escpos/control-codes"

/** Why it has stopped, the paper sensors and, which fewer printers know, errors. */
export const STATUS_QUERY_NUMBERS = [2, 4, 3]
export const STATUS_QUERIES = Uint8Array.from(
  STATUS_QUERY_NUMBERS.flatMap((n) => [...spell("DLE EOT"), n]),
)

/** `GS r 1`. Its reply, a mark, usually comes only when the parser reaches it. */
export const MARK_QUERY = Uint8Array.of(...spell("GS r"), 1)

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
export const FAULTS = [
  "coverOpen",
  "paperOut",
  "tooHot",
  "printerError",
] as const
export type Fault = (typeof FAULTS)[number]

export function isFault(code: unknown): code is Fault {
  return FAULTS.includes(code as Fault)
}

export function saysPaperLow(status: number): boolean {
  return (status & PAPER_BITS.low) === PAPER_BITS.low
}

/**
 * Reads the answers to `STATUS_QUERIES`, of which the last may be missing. A lost
 * byte can shift them, so their order decides only what an error is called.
 */
export function faultsInStatus(answers: number[]): Fault[] {
  const any = (mask: number, bits = mask): boolean =>
    answers.some((byte) => (byte & mask) === bits)
  // Some printers set the cover's bit in every answer.
  const isCoverBitStuck = !any(STOP_BITS.coverOpen, 0)
  const found = {
    coverOpen: any(PAPER_BITS.low, STOP_BITS.coverOpen) && !isCoverBitStuck,
    // Some say "stopped for paper" when it is only low.
    paperOut:
      any(PAPER_BITS.out) || (any(STOP_BITS.paperOut) && !any(PAPER_BITS.low)),
    tooHot: answers[2] & ERROR_BITS.tooHot,
    printerError: any(PAPER_BITS.out, STOP_BITS.error),
  }
  return FAULTS.filter((fault) => found[fault])
}
