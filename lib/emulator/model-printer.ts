import { joinBytes, NO_BYTES } from "@/lib/bytes"
import type { Clock } from "@/lib/clock"
import { createBufferReader, type Piece } from "@/lib/emulator/buffer-reader"
import {
  type Model,
  parsingMs,
  pieceMs,
  printingMs,
} from "@/lib/emulator/model"

// These printers judge the sender, so they share neither its timing nor its
// names for the bits of a reply.

export type Faults = {
  isOff: boolean
  isOutOfPaper: boolean
  isPaperLow: boolean
  isCoverOpen: boolean
  isTooHot: boolean
}

export type ModelReply = {
  kind: "status" | "mark" | "unasked"
  bytes: number[]
  /** The `n` of the `DLE EOT n` that it answers. */
  query?: number
}

export type PrinterEvents = {
  onReply(reply: ModelReply): void
  /** Is called as the printer finishes it, with when it began and ended. */
  onPiece(piece: Piece, startAt: number, endAt: number): void
  /** Bytes have left the buffer. */
  onRoom(): void
}

/** A buffer, a print head and paper. It knows nothing of a job but its bytes. */
export type ModelPrinter = {
  /** What a new roll does to the bytes that it still holds. */
  atRollChange: "keeps" | "drops"
  faults(): Faults
  setFaults(change: Partial<Faults>): void
  /** It stops at the first piece that needs more paper than is left of this. */
  endPaperAfterRows(rows: number): void
  /** Returns the bytes that found room. The rest are lost. */
  receive(bytes: Uint8Array): Uint8Array
  hasRoomFor(byteCount: number): boolean
  isPrinting(): boolean
  sendAutomaticStatus(): void
}

const bits = (isSet: boolean, mask: number): number => (isSet ? mask : 0)

const isStopped = (faults: Faults): boolean =>
  faults.isOff || faults.isOutOfPaper || faults.isCoverOpen || faults.isTooHot

/** A piece that the parser or the head is working on. */
type Work = { piece: Piece; startAt: number; endAt: number }

/** The answers to `DLE EOT 1` to `DLE EOT 4`. */
function statusByte(query: number, faults: Faults): number {
  const { isOutOfPaper, isPaperLow, isCoverOpen, isTooHot } = faults
  const answers = [
    bits(isStopped(faults), 0x08),
    bits(isCoverOpen, 0x04) | bits(isOutOfPaper, 0x20) | bits(isTooHot, 0x40),
    bits(isTooHot, 0x40),
    bits(isPaperLow, 0x0c) | bits(isOutOfPaper, 0x6c),
  ]
  return 0x12 | answers[query - 1]
}

const paperSensors = ({ isPaperLow, isOutOfPaper }: Faults): number =>
  bits(isPaperLow, 0x03) | bits(isOutOfPaper, 0x0f)

export function createModelPrinter(
  model: Model,
  clock: Clock,
  { onReply, onPiece, onRoom }: PrinterEvents,
): ModelPrinter {
  let faults: Faults = {
    isOff: false,
    isOutOfPaper: false,
    isPaperLow: false,
    isCoverOpen: false,
    isTooHot: false,
  }
  let reader = createBufferReader(model.knowsRaster)
  let buffer: Uint8Array = NO_BYTES
  let rowsLeft = Infinity
  let lastThree = 0
  /** Read from the front of the buffer, where its bytes stay until it is done. */
  let piece: Piece | null = null
  /** Parsed and not yet printed, on a model whose parser runs ahead. */
  let parsed: Piece[] = []
  let parsing: Work | null = null
  let printing: Work | null = null
  let cancelTimer = (): void => {}

  function sendAutomaticStatus(): void {
    const state = bits(isStopped(faults), 0x08) | bits(faults.isCoverOpen, 0x20)
    const bytes = [0x10 | state, 0, paperSensors(faults), 0]
    onReply({ kind: "unasked", bytes })
  }

  function answerMark(sensor: number): void {
    const isPaper = sensor === 1 || sensor === 0x31
    onReply({ kind: "mark", bytes: [isPaper ? paperSensors(faults) : 0] })
  }

  function answerStatus(query: number): void {
    if (query >= 1 && query <= 4)
      onReply({ kind: "status", bytes: [statusByte(query, faults)], query })
  }

  // These are obeyed wherever they stand: among pixels, and with no room left.
  function answerOnArrival(byte: number): void {
    lastThree = ((lastThree << 8) | byte) & 0xffffff
    if (model.answersStatus === "onArrival" && lastThree >> 8 === 0x1004)
      answerStatus(byte)
    if (model.answersMarks === "onArrival" && lastThree === 0x1d7201)
      answerMark(byte)
  }

  function answerInTurn({ kind, bytes }: Piece): void {
    if (kind === "mark" && model.answersMarks === "inTurn") answerMark(bytes[2])
    if (kind === "status" && model.answersStatus === "inTurn")
      answerStatus(bytes[2])
  }

  function startWork(at: number): void {
    if (isStopped(faults)) return
    piece ??= reader.read(buffer)
    const toPrint = model.leadRows > 0 ? parsed[0] : piece
    if (toPrint && !printing) {
      if (toPrint.rows > rowsLeft) return changeFaults({ isOutOfPaper: true })
      const ms = (model.leadRows > 0 ? printingMs : pieceMs)(toPrint, model)
      printing = { piece: toPrint, startAt: at, endAt: at + ms }
    }
    if (!piece || parsing || model.leadRows === 0) return
    const rowsAhead = parsed.reduce((sum, { rows }) => sum + rows, 0)
    if (
      rowsAhead <= model.leadRows &&
      (piece.rows === 0 || rowsAhead < model.leadRows)
    )
      parsing = { piece, startAt: at, endAt: at + parsingMs(piece, model) }
  }

  function leaveBuffer(done: Piece): void {
    piece = null
    buffer = buffer.subarray(done.bytes.length)
    reader.finish(done)
    answerInTurn(done)
  }

  const nextEnd = (): number =>
    Math.min(parsing?.endAt ?? Infinity, printing?.endAt ?? Infinity)

  /** A late timer costs no paper: all that was due by then is done. */
  function printUntil(time: number): void {
    for (let at = nextEnd(); at <= time; at = nextEnd()) {
      if (parsing?.endAt === at) {
        parsed.push(parsing.piece)
        leaveBuffer(parsing.piece)
        parsing = null
      } else if (printing) {
        const { piece: done, startAt } = printing
        printing = null
        rowsLeft -= done.rows
        if (model.leadRows > 0) parsed.shift()
        else leaveBuffer(done)
        onPiece(done, startAt, at)
      }
      startWork(at)
      onRoom()
    }
  }

  function keepPrinting(): void {
    startWork(clock.now())
    cancelTimer()
    const at = nextEnd()
    if (at === Infinity) return
    cancelTimer = clock.after(Math.max(0, at - clock.now()), () => {
      printUntil(Math.max(at, clock.now()))
      keepPrinting()
    })
  }

  function changeFaults(change: Partial<Faults>): void {
    const before = faults
    faults = { ...faults, ...change }
    const hasNewRoll = before.isOutOfPaper && !faults.isOutOfPaper
    if (change.isOutOfPaper === false) rowsLeft = Infinity
    if (isStopped(faults)) parsing = printing = null
    if (faults.isOff) reader = createBufferReader(model.knowsRaster)
    // Only switching off ends a band. A new roll leaves it waiting for pixels.
    if (faults.isOff || (hasNewRoll && printer.atRollChange === "drops")) {
      buffer = NO_BYTES
      piece = null
      parsed = parsed.filter(({ kind }) => kind === "bandHeader")
    }
    const isChanged = JSON.stringify(before) !== JSON.stringify(faults)
    if (isChanged && model.sendsUnasked && !faults.isOff) sendAutomaticStatus()
  }

  const printer: ModelPrinter = {
    atRollChange: "keeps",
    sendAutomaticStatus,
    faults: () => faults,
    setFaults(change) {
      changeFaults(change)
      keepPrinting()
    },
    endPaperAfterRows: (rows) => void (rowsLeft = rows),
    receive(bytes) {
      if (faults.isOff) return NO_BYTES
      printUntil(clock.now())
      bytes.forEach(answerOnArrival)
      const room = model.bufferBytes - buffer.length
      const kept = model.hasFlowControl ? bytes : bytes.subarray(0, room)
      buffer = joinBytes([buffer, kept])
      keepPrinting()
      return kept
    },
    // A command that is longer than the buffer must still get in.
    hasRoomFor: (byteCount) =>
      buffer.length + byteCount <= model.bufferBytes ||
      (!piece && !isStopped(faults)),
    isPrinting: () => nextEnd() < Infinity,
  }
  return printer
}
