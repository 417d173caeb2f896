import { type Clock, sleep, within } from "@/lib/clock"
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

/** Why a job is waiting for its printer. */
export type PauseReason = "tooHot" | "printerError" | "stalled"

/** Whoever waits for the job under way. */
export type Observer = {
  cancel?: AbortSignal
  onPause?(reason: PauseReason | null): void
  /** Is called at each reply, and twice a second. */
  onTick?(): void
}

/** A port whose replies are read, and whose waits reject once it is lost. */
export type Socket = Pick<ReplyReader, "divert"> &
  Pick<Port, "lost" | "close"> & {
    /** Writes in chunks, and resolves with when each left. */
    write(bytes: Uint8Array): Promise<number[]>
    lastWriteAt(): number
    onReply(listener: (reply: Reply) => void): void
    /** Whether `isDone` came to hold in time. It is tested as replies come. */
    until(isDone: () => boolean, ms: number): Promise<boolean>
    pause(ms: number): Promise<unknown>
  }

export function createSocket(
  port: Port,
  clock: Clock,
  observer: () => Observer,
): Socket {
  const { lost } = port
  const listeners: ((reply: Reply) => void)[] = []
  let news = new AbortController()
  let isHeldByXoff = false
  let lastWriteAt = -Infinity
  let pauseEndsAt = -Infinity

  const reader = createReplyReader(clock, (reply) => {
    if (reply.kind === "xon" || reply.kind === "xoff")
      isHeldByXoff = reply.kind === "xoff"
    listeners.forEach((listener) => listener(reply))
    news.abort()
  })
  lost.addEventListener("abort", port.onData(reader.read))
  lost.addEventListener("abort", () => news.abort())

  async function until(isDone: () => boolean, ms: number): Promise<boolean> {
    const endAt = clock.now() + ms
    while (!isDone()) {
      if (lost.aborted) throw new Failure("disconnected")
      if (clock.now() >= endAt) return false
      if (news.signal.aborted) news = new AbortController()
      await sleep(clock, Math.ceil(endAt - clock.now()), news.signal)
    }
    return true
  }

  const pause = (ms: number): Promise<unknown> => until(() => false, ms)

  /** A printer with flow control holds the write up for as long as it pauses. */
  async function awaitWrite(write: Promise<void>): Promise<void> {
    const { cancel, onPause } = observer()
    try {
      await within(clock, STALL_MS, "stalled", write, lost).catch((error) => {
        if (lost.aborted || codeOf(error) !== "stalled") throw error
        onPause?.("stalled")
        return within(clock, PATIENCE_MS - STALL_MS, "stalled", write, cancel)
      })
    } catch (error) {
      const isStalled = !lost.aborted && codeOf(error) === "stalled"
      if (!lost.aborted) port.close()
      if (!isStalled) throw new Failure("disconnected", error)
      throw cancel?.aborted ? new Failure("cancelled") : error
    }
  }

  return {
    lost,
    until,
    pause,
    close: port.close,
    divert: (onAnswer, wantsAutomatic) =>
      reader.divert((bytes) => {
        onAnswer(bytes)
        news.abort()
      }, wantsAutomatic),
    lastWriteAt: () => lastWriteAt,
    onReply: (listener) => void listeners.push(listener),
    async write(bytes) {
      // A question is no chunk of a job, and needs no pause.
      const pauseMs = bytes === STATUS_QUERIES ? 0 : CHUNK_PAUSE_MS
      const times: number[] = []
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
        await pause(pauseMs && pauseEndsAt - clock.now())
        await until(() => !isHeldByXoff, XOFF_MS)
        isHeldByXoff = false
        times.push((lastWriteAt = clock.now()))
        if (lastWriteAt - pauseEndsAt > CATCH_UP_MS) pauseEndsAt = lastWriteAt
        pauseEndsAt += pauseMs
        await awaitWrite(port.write(bytes.subarray(at, at + CHUNK_BYTES)))
      }
      return times
    },
  }
}
