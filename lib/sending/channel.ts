import { joinBytes, NO_BYTES } from "@/lib/bytes"
import { type Clock, sleep, within } from "@/lib/clock"
import { decode } from "@/lib/escpos/decoder"
import { codeOf, Failure } from "@/lib/failure"
import { CHUNK_BYTES, createPacer } from "@/lib/sending/pacer"
import type { PrinterLink } from "@/lib/sending/printer-link"
import type { Pace } from "@/lib/settings"

const STALL_MS = 10000

/**
 * Some printers chatter while they print, and the Bluetooth library closes a
 * socket that has over 1,024 bytes unread.
 */
const WRITES_PER_READ = 32

export type SendOptions = {
  /** Stops the sending after the line or band that is under way. */
  cancel?: AbortSignal
  onProgress?: (sentBytes: number) => void
}

/** Paced bytes over one open connection. */
export type Channel = {
  /** Resolves with the number of bytes sent: fewer than all only on Cancel. */
  send(bytes: Uint8Array, pace: Pace, options?: SendOptions): Promise<number>
  read(): Promise<Uint8Array>
  pause(ms: number): Promise<void>
  /** Waits for the printer to finish, since closing early loses a job's end. */
  drain(): Promise<void>
}

export type Socket = {
  link: Pick<PrinterLink, "write" | "read">
  address: string
  lost: AbortSignal
  /** Called when a read or write fails, which leaves the socket useless. */
  onBroken(): void
}

function safeStopFrom(bytes: Uint8Array, offset: number): number {
  if (offset === 0) return 0
  const stop = decode(bytes).find(
    (token) => token.end >= offset && token.kind !== "text",
  )
  return stop?.end ?? bytes.length
}

export function createChannel(
  { link, address, lost, onBroken }: Socket,
  clock: Clock,
): Channel {
  const pacer = createPacer()
  let writes = 0
  let unread: Uint8Array = NO_BYTES

  async function call<T>(start: () => Promise<T>): Promise<T> {
    if (lost.aborted) throw new Failure("disconnected")
    try {
      return await within(clock, STALL_MS, "stalled", start(), lost)
    } catch (error) {
      if (lost.aborted) throw new Failure("disconnected", error)
      onBroken()
      throw new Failure(
        codeOf(error) === "stalled" ? "stalled" : "disconnected",
        error,
      )
    }
  }

  async function pause(ms: number): Promise<void> {
    if (ms > 0) await sleep(clock, Math.ceil(ms), lost)
  }

  async function fetchReplies(): Promise<void> {
    unread = joinBytes([unread, await call(() => link.read(address))])
    writes = 0
  }

  return {
    pause,
    async read() {
      await fetchReplies()
      const replies = unread
      unread = NO_BYTES
      return replies
    },
    drain: () => pause(pacer.idleAt() - clock.now()),
    async send(bytes, pace, { cancel, onProgress } = {}) {
      let sent = 0
      let end = bytes.length
      while (sent < end) {
        const size = Math.min(CHUNK_BYTES, end - sent)
        if (++writes > WRITES_PER_READ) await fetchReplies()
        await pause(pacer.readyAt(size, pace) - clock.now())
        if (cancel?.aborted) end = safeStopFrom(bytes, sent)
        if (sent === end) break

        const chunk = bytes.subarray(sent, Math.min(end, sent + size))
        await call(() => link.write(address, chunk))
        pacer.wrote(chunk, clock.now(), pace)
        sent += chunk.length
        onProgress?.(sent)
      }
      return sent
    },
  }
}
