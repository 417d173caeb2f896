import type { Clock } from "@/lib/clock"

export type SimulatedClock = Clock & {
  /** Jumps from timer to timer until `work` settles. */
  run<T>(work: Promise<T>): Promise<T>
}

export function createSimulatedClock(): SimulatedClock {
  const timers = new Set<{ at: number; call: () => void }>()
  let now = 0
  return {
    now: () => now,
    after(ms, call) {
      const timer = { at: now + ms, call }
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

const FRAME_MS = 17

/** The same time, with timers that fire only on frames, as React Native's do. */
export function onFrames({ now, after }: Clock): Clock {
  return {
    now,
    after: (ms, call) => after(ms + FRAME_MS - ((now() + ms) % FRAME_MS), call),
  }
}
