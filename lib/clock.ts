import { Failure, type FailureCode } from "@/lib/failure"

export type Clock = {
  /** Milliseconds that only go forward, whatever is done to the date. */
  now(): number
  /** Returns the function that cancels the call. */
  after(ms: number, call: () => void): () => void
}

export const timerClock: Clock = {
  now: () => performance.now(),
  after(ms, call) {
    const timer = setTimeout(call, ms)
    return () => clearTimeout(timer)
  },
}

/** Calls `end` once, when the time is up or on `stop`, unless cancelled first. */
function watch(
  clock: Clock,
  ms: number,
  stop: AbortSignal | undefined,
  end: () => void,
): () => void {
  const cancel = (): void => {
    cancelTimer()
    stop?.removeEventListener("abort", finish)
  }
  const finish = (): void => {
    cancel()
    end()
  }
  const cancelTimer = clock.after(ms, finish)
  stop?.addEventListener("abort", finish)
  if (stop?.aborted) finish()
  return cancel
}

/** Wakes early on `stop`. */
export function sleep(
  clock: Clock,
  ms: number,
  stop?: AbortSignal,
): Promise<void> {
  return new Promise((resolve) => void watch(clock, ms, stop, resolve))
}

/** Rejects with `code` if `work` has not settled in time, or on `stop`. */
export function within<T>(
  clock: Clock,
  ms: number,
  code: FailureCode,
  work: Promise<T>,
  stop?: AbortSignal,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancel = watch(clock, ms, stop, () => reject(new Failure(code)))
    work.finally(cancel).then(resolve, reject)
  })
}

/** Awaited between steps of long work. It may throw to abandon the work. */
export type YieldToScreen = () => Promise<void>

/** Lets the screen draw after each `sliceMs` of work, and ends it on `stop`. */
export function yieldingEvery(
  clock: Clock,
  sliceMs: number,
  stop: AbortSignal,
): YieldToScreen {
  let since = clock.now()
  return async () => {
    if (clock.now() - since >= sliceMs) {
      await sleep(clock, 0)
      since = clock.now()
    }
    if (stop.aborted) throw new Failure("cancelled")
  }
}
