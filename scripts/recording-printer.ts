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

/** A gap between two rows that is longer than this stops the motor. */
const STILL_MS = 6

const WAKING_MS = 200

type Delay = number | (() => number)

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
  /** Set in every answer to a status query, and in every mark. */
  statusBits: number
  markBits: number
  /** Low paper also shows as "stopped for paper", as on one published firmware. */
  stopsForLowPaper: boolean
  /** It takes nothing until 200 ms after a NUL. */
  fallAsleep(): void
  missReplies(count: number, kind?: ReplyKind): void
  delayReplies(count: number, ms: Delay, kind?: ReplyKind): void
  /** The bytes of `writes`, those that were then lost included. */
  received(): Uint8Array
  /** How often a row has found the paper still. */
  motorStarts(): number
  firstDotMs(): number
  /** When the paper last moved or was cut. */
  lastDotMs(): number
  /** Resolves once it can print no more of what it was sent. */
  idle(): Promise<void>
}

export function createRecordingPrinter(
  model: Model,
  clock: Clock,
): RecordingPrinter {
  let late: { count: number; ms: Delay; kind?: ReplyKind } | null = null
  let firstDotMs = Infinity
  let lastDotMs = -Infinity
  let lastRowMs = -Infinity
  let motorStarts = 0
  let awakeAt = -Infinity

  function delayOf(kind: ReplyKind): number {
    if (!late || kind === "unasked" || kind !== (late.kind ?? kind)) return 0
    if (late.count-- <= 0) return 0
    return typeof late.ms === "number" ? late.ms : late.ms()
  }

  const virtual = createVirtualPrinter(model, clock, {
    onReply({ kind, bytes, query }) {
      const ms = delayOf(kind)
      if (!printer.answers || ms === Infinity) return
      const { statusBits, markBits, stopsForLowPaper } = printer
      const isLow = stopsForLowPaper && virtual.faults().isPaperLow
      const status = statusBits | (isLow && query === 2 ? 0x20 : 0)
      const always = { status, mark: markBits, unasked: 0 }[kind]
      virtual.send(
        bytes.map((byte) => byte | always),
        ms,
      )
    },
    onPiece(piece, startAt, endAt) {
      if (piece.rows > 0) {
        if (startAt - lastRowMs > STILL_MS) motorStarts++
        firstDotMs = Math.min(firstDotMs, startAt)
        lastRowMs = endAt
      }
      if (piece.rows > 0 || piece.kind === "cut") lastDotMs = endAt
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
    markBits: 0,
    stopsForLowPaper: false,
    fallAsleep: () => void (awakeAt = Infinity),
    missReplies: (count, kind) => printer.delayReplies(count, Infinity, kind),
    delayReplies: (count, ms, kind) => void (late = { count, ms, kind }),
    async write(bytes) {
      if (awakeAt === Infinity && bytes.includes(0))
        awakeAt = clock.now() + WAKING_MS
      if (clock.now() >= awakeAt) await virtual.write(bytes)
      printer.writes.push({ ms: clock.now(), bytes })
      printer.onWrite?.(bytes)
    },
    received: () => joinBytes(printer.writes.map(({ bytes }) => bytes)),
    motorStarts: () => motorStarts,
    firstDotMs: () => firstDotMs,
    lastDotMs: () => lastDotMs,
    async idle() {
      while (virtual.isBusy()) await sleep(clock, TRAVEL_MS)
    },
    tearOff() {
      printer.writes = []
      printer.pieces = []
      motorStarts = 0
      firstDotMs = Infinity
      lastRowMs = -Infinity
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
