import type { Piece } from "@/lib/emulator/buffer-reader"

/** For tests, benchmarks and the browser. No figure is measured on hardware. */
export type Model = {
  bufferBytes: number
  bytesPerSecond: number
  mmPerSecond: number
  /** What a row of 384 black dots takes, if the head heats only so many at once. */
  blackRowMs: number
  cutMs: number
  /** How many rows its parser runs ahead of its head. */
  leadRows: number
  /** A full buffer makes the write wait. Without it, bytes are lost. */
  hasFlowControl: boolean
  answersStatus: Answering
  answersMarks: Answering
  /** Without `GS v 0`, it prints that command's pixels as text. */
  knowsRaster: boolean
  /** Sends XON, automatic status and the words of a Bluetooth module. */
  sendsUnasked: boolean
}

export type Answering = "inTurn" | "onArrival" | "never"

export const CHEAP: Model = {
  bufferBytes: 4096,
  bytesPerSecond: 11500,
  mmPerSecond: 50,
  blackRowMs: 0,
  cutMs: 300,
  leadRows: 0,
  hasFlowControl: false,
  answersStatus: "onArrival",
  answersMarks: "inTurn",
  knowsRaster: true,
  sendsUnasked: false,
}

export const GOOD: Model = {
  ...CHEAP,
  bytesPerSecond: 60000,
  mmPerSecond: 90,
  hasFlowControl: true,
}

const ROWS_PER_MM = 8

export function parsingMs({ bytes }: Piece, model: Model): number {
  return (1000 * bytes.length) / model.bytesPerSecond
}

export function printingMs({ kind, rows, dots }: Piece, model: Model): number {
  return Math.max(
    (1000 * rows) / (ROWS_PER_MM * model.mmPerSecond),
    (model.blackRowMs * dots) / 384,
    kind === "cut" ? model.cutMs : 0,
  )
}

export function pieceMs(piece: Piece, model: Model): number {
  return Math.max(parsingMs(piece, model), printingMs(piece, model))
}
