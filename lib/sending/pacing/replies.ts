import { FIRST_TEXT_BYTE } from "@/lib/escpos/control-codes"
import {
  AUTOMATIC_STATUS_BYTES,
  isSensorByte,
  isStatusByte,
  startsAutomaticStatus,
  XOFF,
  XON,
} from "@/lib/escpos/status"

/** Starts the text with which a printer answers `GS I`. */
const TEXT_HEADER = 0x5f

/** Letters, less those that are also common replies. */
const STARTS_WORD = /(?![RVclorv])[a-zA-Z]/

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
  onReply: (reply: Reply) => void,
): ReplyReader {
  let automatic: number[] = []
  let isInText = false
  let isInWord = false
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
    if (isInText) {
      isInText = byte >= FIRST_TEXT_BYTE
      if (isInText || byte === 0) return emit("other", [byte])
    }
    if (automatic.length > 0 && isSensorByte(byte)) {
      if (automatic.push(byte) === AUTOMATIC_STATUS_BYTES)
        emit("automatic", automatic.splice(0))
      return
    }
    // Bluetooth modules send words, such as READY. A word ends with its read.
    isInWord &&= byte >= FIRST_TEXT_BYTE
    if (isInWord) return emit("other", [byte])
    isInWord = STARTS_WORD.test(String.fromCharCode(byte))
    if (isStatusByte(byte)) return emit("status", [byte])
    dropAutomatic()
    if (startsAutomaticStatus(byte)) return void (automatic = [byte])
    isInText = byte === TEXT_HEADER
    emit(isSensorByte(byte) ? "mark" : "other", [byte])
  }

  return {
    read(bytes) {
      isInWord = false
      bytes.forEach(readByte)
    },
    divert(to, wantsAutomatic) {
      diversion = { to, wantsAutomatic }
      return () => {
        dropAutomatic()
        diversion = null
      }
    },
  }
}
