import { joinBytes, NO_BYTES } from "@/lib/bytes"
import type { Clock } from "@/lib/clock"
import { createBufferReader, type Piece } from "@/lib/emulator/buffer-reader"
import { type Model, pieceMs } from "@/lib/emulator/model"

// These printers judge the sender, so they share neither its timing nor its
// names for the bits of a reply.

export type Faults = {
  isOff: boolean
  isOutOfPaper: boolean
  isPaperLow: boolean
  isCoverOpen: boolean
}

export type ModelReply = {
  kind: "status" | "mark" | "unasked"
  bytes: number[]
}

export type PrinterEvents = {
  onReply(reply: ModelReply): void
  /** Is called as the printer finishes it. */
  onPiece(piece: Piece): void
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
  faults.isOff || faults.isOutOfPaper || faults.isCoverOpen

/** The answers to `DLE EOT 1` to `DLE EOT 4`. */
function statusByte(query: number, faults: Faults): number {
  const { isOutOfPaper, isPaperLow, isCoverOpen } = faults
  const answers = [
    bits(isStopped(faults), 0x08),
    bits(isCoverOpen, 0x04) | bits(isOutOfPaper, 0x20),
    0,
    bits(isPaperLow, 0x0c) | bits(isOutOfPaper, 0x6c),
  ]
  return 0x12 | answers[query - 1]
}

const paperSensors = ({ isPaperLow, isOutOfPaper }: Faults): number =>
  bits(isPaperLow, 0x03) | bits(isOutOfPaper, 0x0f)

export function createModelPrinter(
  model: Model,
  clock: Clock,
  { onReply, onPiece }: PrinterEvents,
): ModelPrinter {
  let faults: Faults = {
    isOff: false,
    isOutOfPaper: false,
    isPaperLow: false,
    isCoverOpen: false,
  }
  let reader = createBufferReader()
  let buffer: Uint8Array = NO_BYTES
  let rowsLeft = Infinity
  let lastThree = 0
  /** Read from the front of the buffer, where its bytes stay until it is done. */
  let piece: Piece | null = null
  let doneAt = Infinity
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

  // These are obeyed wherever they stand: among pixels, and with no room left.
  function answerOnArrival(byte: number): void {
    lastThree = ((lastThree << 8) | byte) & 0xffffff
    if (model.answersStatus && lastThree > 0x100400 && lastThree <= 0x100404)
      onReply({ kind: "status", bytes: [statusByte(byte, faults)] })
    if (model.answersMarks === "onArrival" && lastThree === 0x1d7201)
      answerMark(byte)
  }

  function startPiece(at: number): void {
    if (doneAt < Infinity || isStopped(faults)) return
    piece ??= reader.read(buffer)
    if (!piece) return
    if (piece.rows > rowsLeft) return changeFaults({ isOutOfPaper: true })
    doneAt = at + pieceMs(piece, model)
  }

  /** A late timer costs no paper: all that was due by then is done. */
  function printUntil(time: number): void {
    while (piece && doneAt <= time) {
      const [done, at] = [piece, doneAt]
      piece = null
      doneAt = Infinity
      buffer = buffer.subarray(done.bytes.length)
      rowsLeft -= done.rows
      reader.finish(done)
      if (done.kind === "mark" && model.answersMarks === "inTurn")
        answerMark(done.bytes[2])
      onPiece(done)
      startPiece(at)
    }
  }

  function keepPrinting(): void {
    startPiece(clock.now())
    cancelTimer()
    if (doneAt === Infinity) return
    cancelTimer = clock.after(Math.max(0, doneAt - clock.now()), () => {
      printUntil(Math.max(doneAt, clock.now()))
      keepPrinting()
    })
  }

  function changeFaults(change: Partial<Faults>): void {
    const before = faults
    faults = { ...faults, ...change }
    const hasNewRoll = before.isOutOfPaper && !faults.isOutOfPaper
    if (change.isOutOfPaper === false) rowsLeft = Infinity
    if (isStopped(faults)) doneAt = Infinity
    if (faults.isOff) reader = createBufferReader()
    // Only switching off ends a band. A new roll leaves it waiting for pixels.
    if (faults.isOff || (hasNewRoll && printer.atRollChange === "drops")) {
      buffer = NO_BYTES
      piece = null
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
    isPrinting: () => doneAt < Infinity,
  }
  return printer
}
