import type { Piece } from "@/lib/emulator/buffer-reader"

/** For tests, benchmarks and the browser. No figure is measured on hardware. */
export type Model = {
  bufferBytes: number
  bytesPerSecond: number
  mmPerSecond: number
  /** A full buffer makes the write wait. Without it, bytes are lost. */
  hasFlowControl: boolean
  answersStatus: boolean
  answersMarks: "inTurn" | "onArrival" | "never"
  /** Sends an XON each second, and automatic status. */
  sendsUnasked: boolean
}

export const CHEAP: Model = {
  bufferBytes: 4096,
  bytesPerSecond: 11500,
  mmPerSecond: 50,
  hasFlowControl: false,
  answersStatus: true,
  answersMarks: "inTurn",
  sendsUnasked: false,
}

export const GOOD: Model = {
  ...CHEAP,
  bytesPerSecond: 60000,
  mmPerSecond: 90,
  hasFlowControl: true,
}

const ROWS_PER_MM = 8
const CUT_MS = 300

export function pieceMs({ kind, bytes, rows }: Piece, model: Model): number {
  return Math.max(
    (1000 * bytes.length) / model.bytesPerSecond,
    (1000 * rows) / (ROWS_PER_MM * model.mmPerSecond),
    kind === "cut" ? CUT_MS : 0,
  )
}
