import type { Clock } from "@/lib/clock"

/** How Android freezes a cached app: no timer fires and nothing is heard. */
export type Freezer = {
  /** The clock as the app has it. */
  appClock: Clock
  /** On the return, overdue timers fire before anything that arrived meanwhile. */
  freeze(ms: number): void
  /** Runs `call` now, or in its turn once the app runs again. */
  whenRunning(call: () => void): void
}

export function createFreezer(clock: Clock): Freezer {
  let frozenUntil = -Infinity
  let waiting: (() => void)[] | null = null

  return {
    appClock: {
      now: clock.now,
      after(ms, call) {
        const fire = (): void => {
          const leftMs = frozenUntil - clock.now()
          if (leftMs > 0) cancel = clock.after(leftMs, call)
          else call()
        }
        let cancel = clock.after(ms, fire)
        return () => cancel()
      },
    },
    freeze(ms) {
      frozenUntil = clock.now() + ms
      waiting = []
      clock.after(ms + 1, () => {
        const calls = waiting ?? []
        waiting = null
        calls.forEach((call) => call())
      })
    },
    whenRunning: (call) => void (waiting ? waiting.push(call) : call()),
  }
}
