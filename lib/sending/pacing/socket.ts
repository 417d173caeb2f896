import { type Clock, within } from "@/lib/clock"
import { codeOf, Failure } from "@/lib/failure"
import {
  createReplyReader,
  type Reply,
  type ReplyReader,
} from "@/lib/sending/pacing/replies"

const STALL_MS = 10000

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
    write(bytes: Uint8Array): Promise<void>
    /** Returns the function that stops listening. */
    onReply(listener: (reply: Reply) => void): () => void
    /** Whether `isDone` came to hold in time. It is tested as replies come. */
    until(isDone: () => boolean, ms: number): Promise<boolean>
    pause(ms: number): Promise<unknown>
  }

export function createSocket(port: Port, clock: Clock): Socket {
  const { lost } = port
  const listeners = new Set<(reply: Reply) => void>()
  const waits = new Set<() => void>()
  const reader = createReplyReader((reply) =>
    listeners.forEach((listener) => listener(reply)),
  )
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

  return {
    lost,
    until,
    close: port.close,
    divert: reader.divert,
    pause: (ms) => until(() => false, ms),
    onReply(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    async write(bytes) {
      if (lost.aborted) throw new Failure("disconnected")
      try {
        await within(clock, STALL_MS, "stalled", port.write(bytes), lost)
      } catch (error) {
        const isStalled = !lost.aborted && codeOf(error) === "stalled"
        if (!lost.aborted) port.close()
        throw new Failure(isStalled ? "stalled" : "disconnected", error)
      }
    },
  }
}
