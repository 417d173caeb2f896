import { type Clock, within } from "@/lib/clock"
import { STATUS_QUERIES } from "@/lib/escpos/status"
import { codeOf, Failure } from "@/lib/failure"
import {
  createReplyReader,
  type Reply,
  type ReplyReader,
} from "@/lib/sending/pacing/replies"

/** How long a printer may go without progress before the job fails. */
export const PATIENCE_MS = 30000

/** After this long without progress, the user is told. */
export const STALL_MS = 3000

/** The spec's chunks, and its short pause between them. */
export const CHUNK_BYTES = 512
const CHUNK_PAUSE_MS = 4

/** Timers fire only on frames. Lateness up to this shortens the next pauses. */
const CATCH_UP_MS = 50

/** An XOFF may be a stray byte, so it is obeyed for only this long. */
const XOFF_MS = 10000

/** One open connection: a Bluetooth socket or a serial port. */
export type Port = {
  write(bytes: Uint8Array): Promise<void>
  /** Returns the function that stops listening. */
  onData(listener: (bytes: Uint8Array) => void): () => void
  /** Aborts when the connection ends, for whatever reason. */
  lost: AbortSignal
  close(): void
}

/** A port whose replies are read, and whose waits reject once it is lost. */
export type Socket = Pick<ReplyReader, "divert"> &
  Pick<Port, "lost" | "close"> & {
    /** Writes in chunks. `onChunk` is told where each ends, as it leaves. */
    write(bytes: Uint8Array, onChunk?: (end: number) => void): Promise<void>
    lastWriteAt(): number
    /** Returns the function that stops listening. */
    onReply(listener: (reply: Reply) => void): () => void
    /** Whether `isDone` came to hold in time. It is tested as replies come. */
    until(isDone: () => boolean, ms: number): Promise<boolean>
    pause(ms: number): Promise<unknown>
  }

/** `onBlocked` hears when the printer holds up a write, and when that ends. */
export function createSocket(
  port: Port,
  clock: Clock,
  onBlocked: (isBlocked: boolean) => void,
): Socket {
  const { lost } = port
  const listeners = new Set<(reply: Reply) => void>()
  const waits = new Set<() => void>()
  let isHeldByXoff = false
  let lastWriteAt = -Infinity
  let pauseEndsAt = -Infinity

  const reader = createReplyReader(clock, (reply) => {
    if (reply.kind === "xon" || reply.kind === "xoff")
      isHeldByXoff = reply.kind === "xoff"
    listeners.forEach((listener) => listener(reply))
    wake()
  })
  const wake = (): void => waits.forEach((test) => test())
  const stopReading = port.onData((bytes) => {
    reader.read(bytes)
    wake()
  })
  lost.addEventListener("abort", () => {
    stopReading()
    wake()
  })

  function until(isDone: () => boolean, ms: number): Promise<boolean> {
    return new Promise((resolve, reject) => {
      let cancelTimer = (): void => {}
      const test = (isTimeUp = false): void => {
        const isMet = isDone()
        if (!isMet && !lost.aborted && !isTimeUp) return
        waits.delete(test)
        cancelTimer()
        if (isMet || !lost.aborted) resolve(isMet)
        else reject(new Failure("disconnected"))
      }
      waits.add(test)
      test(ms <= 0)
      if (waits.has(test))
        cancelTimer = clock.after(Math.ceil(ms), () => test(true))
    })
  }

  const pause = (ms: number): Promise<unknown> => until(() => false, ms)

  async function writeChunk(chunk: Uint8Array): Promise<void> {
    if (lost.aborted) throw new Failure("disconnected")
    const cancelTimer = clock.after(STALL_MS, () => onBlocked(true))
    try {
      await until(() => !isHeldByXoff, XOFF_MS)
      isHeldByXoff = false
      await within(clock, PATIENCE_MS, "stalled", port.write(chunk), lost)
    } catch (error) {
      const isStalled = !lost.aborted && codeOf(error) === "stalled"
      if (!lost.aborted) port.close()
      throw new Failure(isStalled ? "stalled" : "disconnected", error)
    } finally {
      cancelTimer()
      onBlocked(false)
    }
    lastWriteAt = clock.now()
  }

  return {
    lost,
    until,
    pause,
    close: port.close,
    divert: reader.divert,
    lastWriteAt: () => lastWriteAt,
    onReply(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    async write(bytes, onChunk) {
      // A question is no chunk of a job, and needs no pause.
      if (bytes === STATUS_QUERIES) return writeChunk(bytes)
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        await pause(pauseEndsAt - clock.now())
        const chunk = bytes.subarray(at, at + CHUNK_BYTES)
        onChunk?.(at + chunk.length)
        await writeChunk(chunk)
        if (lastWriteAt - pauseEndsAt > CATCH_UP_MS) pauseEndsAt = lastWriteAt
        pauseEndsAt += CHUNK_PAUSE_MS
      }
    },
  }
}
