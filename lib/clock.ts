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

/** A timer that is this late shows that Android had frozen the app. */
const FROZEN_MS = 1000

/**
 * Rejects with `code` if `work` has not settled in time, or on `stop`. What was
 * frozen with the app had no chance to settle, so its time then starts again.
 */
export function within<T>(
  clock: Clock,
  ms: number,
  code: FailureCode,
  work: Promise<T>,
  stop?: AbortSignal,
): Promise<T> {
  return new Promise((resolve, reject) => {
    let cancel: () => void
    // In steps, or a freeze that ends just after the deadline would not show.
    const waitUntil = (dueAt: number): void => {
      const stepMs = Math.min(FROZEN_MS, dueAt - clock.now())
      const stepEnd = clock.now() + stepMs
      cancel = watch(clock, stepMs, stop, () => {
        const now = clock.now()
        const nextDueAt = now - stepEnd > FROZEN_MS ? now + ms : dueAt
        if (stop?.aborted || now >= nextDueAt) reject(new Failure(code))
        else waitUntil(nextDueAt)
      })
    }
    waitUntil(clock.now() + ms)
    work.finally(() => cancel()).then(resolve, reject)
  })
}

/** Awaited between steps of long work. It may throw to abandon the work. */
export type YieldToScreen = () => Promise<void>

/** Lets the screen draw after each `sliceMs` of work, and ends it on `stop`. */
export function yieldingEvery(
  clock: Clock,
  sliceMs: number,
  stop?: AbortSignal,
): YieldToScreen {
  let since = clock.now()
  return async () => {
    if (clock.now() - since >= sliceMs) {
      await sleep(clock, 0)
      since = clock.now()
    }
    if (stop?.aborted) throw new Failure("cancelled")
  }
}
