import type { Clock } from "@/lib/clock"
import {
  AUTOMATIC_STATUS_BYTES,
  isSensorByte,
  isStatusByte,
  startsAutomaticStatus,
  XOFF,
  XON,
} from "@/lib/escpos/status"

const LETTER = /[a-z]/i

/** Two letters or more, of which one is never a reply. */
const WORD = /^(?=..).*[^RVcorv]/

/** The letters of a word come within this time of each other. */
const WORD_GAP_MS = 10

export type Reply = {
  kind: "mark" | "status" | "automatic" | "xon" | "xoff" | "other"
  bytes: number[]
}

/** Every byte from the printer passes through here, however it is split up. */
export type ReplyReader = {
  read(bytes: Uint8Array): void
  /**
   * Until the returned function is called, replies go to `onAnswer` alone. What
   * a printer sends unasked does not, unless it is wanted too.
   */
  divert(
    onAnswer: (bytes: number[]) => void,
    wantsAutomatic: boolean,
  ): () => void
}

export function createReplyReader(
  clock: Clock,
  onReply: (reply: Reply) => void,
): ReplyReader {
  let automatic: number[] = []
  let letters: number[] = []
  let cancelGap = (): void => {}
  let diversion: { to(bytes: number[]): void; wantsAutomatic: boolean } | null =
    null

  function emit(kind: Reply["kind"], bytes: number[]): void {
    if (diversion && (kind !== "automatic" || diversion.wantsAutomatic))
      diversion.to(bytes)
    else onReply({ kind, bytes })
  }

  function dropAutomatic(): void {
    if (automatic.length > 0) emit("other", automatic.splice(0))
  }

  function readByte(byte: number): void {
    if (byte === XON) return onReply({ kind: "xon", bytes: [byte] })
    if (byte === XOFF) return onReply({ kind: "xoff", bytes: [byte] })
    if (automatic.length > 0 && isSensorByte(byte)) {
      if (automatic.push(byte) === AUTOMATIC_STATUS_BYTES)
        emit("automatic", automatic.splice(0))
      return
    }
    if (isStatusByte(byte)) return emit("status", [byte])
    dropAutomatic()
    if (startsAutomaticStatus(byte)) return void (automatic = [byte])
    emit(isSensorByte(byte) ? "mark" : "other", [byte])
  }

  // Bluetooth modules send words, and the R of READY is also a status byte.
  function endLetters(): void {
    const run = letters
    letters = []
    cancelGap()
    if (WORD.test(String.fromCharCode(...run))) emit("other", run)
    else run.forEach(readByte)
  }

  return {
    read(bytes) {
      for (const byte of bytes) {
        if (LETTER.test(String.fromCharCode(byte))) {
          letters.push(byte)
        } else {
          endLetters()
          readByte(byte)
        }
      }
      cancelGap()
      if (letters.length > 0) cancelGap = clock.after(WORD_GAP_MS, endLetters)
    },
    divert(to, wantsAutomatic) {
      diversion = { to, wantsAutomatic }
      return () => {
        endLetters()
        dropAutomatic()
        diversion = null
      }
    },
  }
}
