import { joinBytes } from "@/lib/bytes"
import type { Clock } from "@/lib/clock"
import { CHUNK_BYTES } from "@/lib/sending/pacing/paces"
import type { Socket } from "@/lib/sending/pacing/socket"
import type { StatusCheck } from "@/lib/sending/pacing/status-check"

/** Lateness up to this is made up for. More counts as a fresh start. */
const CATCH_UP_MS = 50

const XON_POLL_MS = 500
const XON_POLLS = 20

/** Gathers small batches into one write, and cuts large ones into chunks. */
export type Writer = {
  hasRoomFor(bytes: number): boolean
  add(bytes: Uint8Array, isOpen: boolean): void
  /** Pauses `msPerByte` after each chunk, and for as long as XOFF asks. */
  flush(msPerByte: number): Promise<void>
  /** Whether a mark or a query may follow what has been added. */
  isBetweenCommands(): boolean
  /** Drops what has not been written. */
  forget(): void
}

export function createWriter(
  socket: Socket,
  status: StatusCheck,
  clock: Clock,
): Writer {
  let unwritten: Uint8Array[] = []
  let length = 0
  let isAddedOpen = false
  let isWrittenOpen = false
  let isHeld = false
  // A deadline, so that a late timer shortens the next pause.
  let pauseEndsAt = -Infinity

  socket.onReply(({ kind }) => {
    if (kind === "xon" || kind === "xoff") isHeld = kind === "xoff"
  })

  async function waitForXon(): Promise<void> {
    for (let polls = 0; !(await socket.until(() => !isHeld, XON_POLL_MS));) {
      if (++polls === XON_POLLS) throw status.giveUp()
      if (status.isAnswered() && !isWrittenOpen) await status.requireReady()
    }
  }

  function takeUnwritten(): Uint8Array {
    length = 0
    return joinBytes(unwritten.splice(0))
  }

  return {
    hasRoomFor: (bytes) => length + bytes <= CHUNK_BYTES,
    isBetweenCommands: () => !isAddedOpen,
    add(bytes, isOpen) {
      unwritten.push(bytes)
      length += bytes.length
      isAddedOpen = isOpen
    },
    forget() {
      unwritten = []
      length = 0
      isAddedOpen = isWrittenOpen = false
    },
    async flush(msPerByte) {
      const bytes = takeUnwritten()
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        const chunk = bytes.subarray(at, at + CHUNK_BYTES)
        await socket.pause(pauseEndsAt - clock.now())
        await waitForXon()
        await socket.write(chunk)
        isWrittenOpen = isAddedOpen || at + chunk.length < bytes.length
        if (clock.now() - pauseEndsAt > CATCH_UP_MS) pauseEndsAt = clock.now()
        pauseEndsAt += msPerByte * chunk.length
      }
    },
  }
}
