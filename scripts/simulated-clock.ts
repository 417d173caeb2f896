import type { Clock } from "@/lib/clock"

export type SimulatedClock = Clock & {
  /** Jumps from timer to timer until `work` settles. */
  run<T>(work: Promise<T>): Promise<T>
}

/** With `frameMs`, timers fire only on frames, as React Native's do. */
export function createSimulatedClock(frameMs = 0): SimulatedClock {
  const timers = new Set<{ at: number; call: () => void }>()
  let now = 0
  return {
    now: () => now,
    after(ms, call) {
      const at =
        frameMs > 0
          ? (Math.floor((now + ms) / frameMs) + 1) * frameMs
          : now + ms
      const timer = { at, call }
      timers.add(timer)
      return () => void timers.delete(timer)
    },
    async run(work) {
      let isSettled = false
      const end = (): boolean => (isSettled = true)
      work.then(end, end)
      for (;;) {
        await new Promise(setImmediate)
        if (isSettled) return work
        if (timers.size === 0) throw new Error("The work waits for nothing")
        const next = [...timers].reduce((a, b) => (b.at < a.at ? b : a))
        timers.delete(next)
        now = Math.max(now, next.at)
        next.call()
      }
    },
  }
}
