import { joinBytes, NO_BYTES } from "@/lib/bytes"
import { type Clock, sleep } from "@/lib/clock"
import {
  createReferencePrinter,
  type Reference,
} from "@/lib/emulator/model-printer"

/** Older paper is torn off once this much has come out. */
const ROLL_BYTES = 2_000_000

// What each fault sets in the answers to `DLE EOT 1` to `DLE EOT 4`.
const PAPER_OUT_BITS = [0x08, 0x20, 0, 0x6c]
const COVER_OPEN_BITS = [0x08, 0x04, 0, 0]

export type VirtualModel = Reference & {
  widthDots: 384 | 576
  hasCutter: boolean
}

export type Faults = {
  isOff: boolean
  isOutOfPaper: boolean
  isCoverOpen: boolean
}

/** A printer that knows nothing of a job but its bytes. */
export type VirtualPrinter = {
  model: VirtualModel
  faults(): Faults
  setFaults(faults: Partial<Faults>): void
  write(bytes: Uint8Array): Promise<void>
  /** Takes the replies that are waiting. */
  read(): Uint8Array
  received(): Uint8Array
  /** How many of the received bytes have come out as paper. */
  printedCount(): number
  tearOff(): void
}

export function createVirtualPrinter(
  model: VirtualModel,
  clock: Clock,
): VirtualPrinter {
  let engine = createReferencePrinter(model)
  let faults: Faults = { isOff: false, isOutOfPaper: false, isCoverOpen: false }
  let chunks: Uint8Array[] = []
  let count = 0
  let replies: number[] = []
  let lastTwo = 0

  // `DLE EOT n` is obeyed wherever it stands, also among pixels.
  function answerQueries(bytes: Uint8Array): void {
    for (const byte of bytes) {
      if (lastTwo === 0x1004 && byte >= 1 && byte <= 4) {
        const paper = faults.isOutOfPaper ? PAPER_OUT_BITS[byte - 1] : 0
        const cover = faults.isCoverOpen ? COVER_OPEN_BITS[byte - 1] : 0
        replies.push(0x12 | paper | cover)
      }
      lastTwo = ((lastTwo << 8) | byte) & 0xffff
    }
  }

  function tearOff(): void {
    chunks = []
    count = 0
  }

  return {
    model,
    tearOff,
    faults: () => faults,
    setFaults(change) {
      faults = { ...faults, ...change }
      if (faults.isOff) engine = createReferencePrinter(model)
    },
    async write(bytes) {
      answerQueries(bytes)
      if (faults.isOutOfPaper || faults.isCoverOpen) return
      const wait = engine.acceptsAt(bytes.length) - clock.now()
      if (wait > 0) await sleep(clock, wait)
      const startsSlip = bytes[0] === 0x1b && bytes[1] === 0x40
      if (count > ROLL_BYTES && startsSlip && engine.heldAt(clock.now()) === 0)
        tearOff()
      const kept = engine.receive(bytes, clock.now()).slice()
      chunks.push(kept)
      count += kept.length
    },
    read() {
      const waiting = replies.length > 0 ? Uint8Array.from(replies) : NO_BYTES
      replies = []
      return waiting
    },
    received: () => joinBytes(chunks),
    printedCount: () => Math.max(0, count - engine.heldAt(clock.now())),
  }
}
