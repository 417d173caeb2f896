import { joinBytes } from "@/lib/bytes"
import { type Clock, sleep } from "@/lib/clock"
import type { Piece } from "@/lib/emulator/buffer-reader"
import type { Model } from "@/lib/emulator/model"
import type { ModelReply } from "@/lib/emulator/model-printer"
import {
  createVirtualPrinter,
  TRAVEL_MS,
  type VirtualPrinter,
} from "@/lib/emulator/virtual-printer"
import type { Port } from "@/lib/sending/pacing/socket"

type ReplyKind = ModelReply["kind"]

/** A virtual printer that notes all that happens, and can be made to misbehave. */
export type RecordingPrinter = VirtualPrinter & {
  /** Every write that the link took, with its time. */
  writes: { ms: number; bytes: Uint8Array }[]
  /** Every piece that it has finished. */
  pieces: Piece[]
  /** Is called as the link takes a write, before its bytes arrive. */
  onWrite?: (bytes: Uint8Array) => void
  /** Is called as a piece is finished. */
  onPiece?: (piece: Piece) => void
  /** Set to false, it sends nothing, whatever its model. */
  answers: boolean
  /** Set in every answer to a status query, whatever its state. */
  statusBits: number
  missReplies(count: number, kind?: ReplyKind): void
  delayReplies(count: number, ms: number, kind?: ReplyKind): void
  /** The bytes of `writes`, those that were then lost included. */
  received(): Uint8Array
  /** When the paper last moved or was cut. */
  lastDotMs(): number
  /** Resolves once it can print no more of what it was sent. */
  idle(): Promise<void>
}

export function createRecordingPrinter(
  model: Model,
  clock: Clock,
): RecordingPrinter {
  let late: { count: number; ms: number; kind?: ReplyKind } | null = null
  let lastDotMs = -Infinity

  function delayOf(kind: ReplyKind): number {
    if (!late || kind === "unasked" || kind !== (late.kind ?? kind)) return 0
    return late.count-- > 0 ? late.ms : 0
  }

  const virtual = createVirtualPrinter(model, clock, {
    onReply({ kind, bytes }) {
      const ms = delayOf(kind)
      if (!printer.answers || ms === Infinity) return
      const always = kind === "status" ? printer.statusBits : 0
      virtual.send(
        bytes.map((byte) => byte | always),
        ms,
      )
    },
    onPiece(piece) {
      if (piece.rows > 0 || piece.kind === "cut") lastDotMs = clock.now()
      printer.pieces.push(piece)
      printer.onPiece?.(piece)
    },
  })

  const printer: RecordingPrinter = {
    ...virtual,
    writes: [],
    pieces: [],
    answers: true,
    statusBits: 0,
    missReplies: (count, kind) => printer.delayReplies(count, Infinity, kind),
    delayReplies: (count, ms, kind) => void (late = { count, ms, kind }),
    async write(bytes) {
      await virtual.write(bytes)
      printer.writes.push({ ms: clock.now(), bytes })
      printer.onWrite?.(bytes)
    },
    received: () => joinBytes(printer.writes.map(({ bytes }) => bytes)),
    lastDotMs: () => lastDotMs,
    async idle() {
      while (virtual.isBusy()) await sleep(clock, TRAVEL_MS)
    },
    tearOff() {
      printer.writes = []
      printer.pieces = []
      virtual.tearOff()
    },
  }
  return printer
}

/** Opens a connection to the printer that never drops. */
export function portTo(printer: RecordingPrinter): Port {
  const listeners = new Set<(bytes: Uint8Array) => void>()
  printer.open((bytes) => listeners.forEach((listener) => listener(bytes)))
  return {
    write: printer.write,
    close: printer.close,
    lost: new AbortController().signal,
    onData(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
