import { joinBytes } from "@/lib/bytes"
import type { Clock } from "@/lib/clock"
import type { Piece } from "@/lib/emulator/buffer-reader"
import type { Model } from "@/lib/emulator/model"
import {
  createModelPrinter,
  type ModelPrinter,
  type ModelReply,
  type PrinterEvents,
} from "@/lib/emulator/model-printer"
import { createPrintedBytes } from "@/lib/emulator/printed-bytes"

/** What bytes take over the radio, each way. */
export const TRAVEL_MS = 20

const XON = 0x11
const XON_MS = 1000

const lettersOf = (text: string): number[] =>
  Array.from(text, (letter) => letter.charCodeAt(0))

const typed = (text: string): Piece => ({
  kind: "other",
  bytes: Uint8Array.from(lettersOf(text)),
  rows: 0,
  dots: 0,
})

/** What a printer that lacks `GS r` keeps of it in its line. */
const STRAY_LETTER = typed("r")
const RESET = typed("\x1b@")

export type Observers = {
  onPiece?: PrinterEvents["onPiece"]
  /** Stands between the printer and its radio, which `send` reaches. */
  onReply?(reply: ModelReply): void
}

/** A model printer at the far end of a radio link. */
export type VirtualPrinter = Pick<
  ModelPrinter,
  "faults" | "setFaults" | "endPaperAfterRows"
> & {
  setAtRollChange(what: ModelPrinter["atRollChange"]): void
  /** Starts a connection, in place of any other. */
  open(onData: (bytes: Uint8Array) => void): void
  /** What is still on its way, in either direction, is lost. */
  close(): void
  /** Resolves once the link has taken the bytes, or has closed. */
  write(bytes: Uint8Array): Promise<void>
  /** To the phone. Later bytes wait behind ones that are delayed. */
  send(bytes: ArrayLike<number>, delayMs?: number): void
  /** Whether bytes are on their way to it, or it is printing. */
  isBusy(): boolean
  /** The bytes that found room in its buffer. */
  received(): Uint8Array
  receivedCount(): number
  /** How many did not. Tearing off does not reset it. */
  lostBytes(): number
  /** What has come out, as bytes for `layPaper`. */
  printed(): Uint8Array
  printedCount(): number
  tearOff(): void
}

/** One direction of a link. Bytes come out in the order that they went in. */
function createLane(clock: Clock, deliver: (bytes: Uint8Array) => void) {
  let waiting: { bytes: Uint8Array; at: number }[] = []
  let cancelTimer = (): void => {}

  function setTimer(): void {
    cancelTimer()
    if (waiting.length === 0) return
    cancelTimer = clock.after(Math.max(0, waiting[0].at - clock.now()), () => {
      const time = Math.max(waiting[0].at, clock.now())
      while (waiting[0]?.at <= time) deliver(waiting.shift()!.bytes)
      setTimer()
    })
  }

  return {
    byteCount: (): number =>
      waiting.reduce((sum, { bytes }) => sum + bytes.length, 0),
    add(bytes: ArrayLike<number>, ms: number): void {
      const sent = { bytes: Uint8Array.from(bytes), at: clock.now() + ms }
      if (waiting.push(sent) === 1) setTimer()
    },
    clear(): void {
      waiting = []
      cancelTimer()
    },
  }
}

export function createVirtualPrinter(
  model: Model,
  clock: Clock,
  observers: Observers = {},
): VirtualPrinter {
  const paper = createPrintedBytes()
  let received: Uint8Array[] = []
  let receivedCount = 0
  let lostBytes = 0
  let onData: ((bytes: Uint8Array) => void) | null = null
  let waitingWrites: { bytes: Uint8Array; resolve(): void }[] = []
  let cancelXon = (): void => {}

  const toPhone = createLane(clock, (bytes) => onData?.(bytes))
  const toPrinter = createLane(clock, (bytes) => {
    const kept = printer.receive(bytes)
    received.push(kept)
    receivedCount += kept.length
    lostBytes += bytes.length - kept.length
    takeWrites()
  })

  function send(bytes: ArrayLike<number>, delayMs = 0): void {
    if (onData) toPhone.add(bytes, TRAVEL_MS + delayMs)
  }

  const onReply = observers.onReply ?? (({ bytes }: ModelReply) => send(bytes))
  const printer = createModelPrinter(model, clock, {
    onReply,
    onRoom: takeWrites,
    onPiece(piece, startAt, endAt) {
      if (piece.kind === "mark" && model.answersMarks === "never")
        paper.add(STRAY_LETTER)
      else if (piece.kind !== "unknown") paper.add(piece)
      observers.onPiece?.(piece, startAt, endAt)
    },
  })

  function takeWrites(): void {
    while (waitingWrites.length > 0) {
      const [{ bytes, resolve }] = waitingWrites
      const wanted = toPrinter.byteCount() + bytes.length
      const isHeldBack =
        !printer.hasRoomFor(wanted) ||
        (wanted > model.bufferBytes && wanted > bytes.length)
      if (model.hasFlowControl && isHeldBack) return
      waitingWrites.shift()
      toPrinter.add(bytes, TRAVEL_MS)
      resolve()
    }
  }

  function sendUnasked(count: number): void {
    cancelXon = clock.after(XON_MS, () => {
      onReply({ kind: "unasked", bytes: [XON] })
      if (count % 3 === 0) printer.sendAutomaticStatus()
      if (count % 3 === 1)
        onReply({ kind: "unasked", bytes: lettersOf("OK\r\n") })
      sendUnasked(count + 1)
    })
  }

  function close(): void {
    onData = null
    cancelXon()
    toPhone.clear()
    toPrinter.clear()
    for (const { resolve } of waitingWrites) resolve()
    waitingWrites = []
  }

  return {
    send,
    close,
    faults: printer.faults,
    endPaperAfterRows: printer.endPaperAfterRows,
    setAtRollChange: (what) => void (printer.atRollChange = what),
    setFaults(change) {
      if (change.isOff) {
        close()
        paper.add(RESET)
      }
      printer.setFaults(change)
      takeWrites()
    },
    open(listener) {
      close()
      onData = listener
      if (!model.sendsUnasked) return
      onReply({ kind: "unasked", bytes: lettersOf("READY") })
      sendUnasked(1)
    },
    write: (bytes) =>
      new Promise((resolve) => {
        if (!onData) return resolve()
        waitingWrites.push({ bytes, resolve })
        takeWrites()
      }),
    isBusy: () => toPrinter.byteCount() > 0 || printer.isPrinting(),
    received: () => joinBytes(received),
    receivedCount: () => receivedCount,
    lostBytes: () => lostBytes,
    printed: paper.all,
    printedCount: paper.count,
    tearOff() {
      paper.clear()
      received = []
      receivedCount = 0
    },
  }
}
