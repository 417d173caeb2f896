import {
  createWorkletRuntime,
  scheduleOnRN,
  scheduleOnRuntime,
  type WorkletRuntime,
} from "react-native-worklets"

import { type Clock, timerClock } from "@/lib/clock"

// React Native's timers stop while the app is in the background. A worklet
// runtime's run on a thread of their own and do not, so each call is set on
// both, and the first to fire makes it.

const pending = new Map<number, { dueAt: number; fire(): void }>()
let runtime: WorkletRuntime | undefined
let lastId = 0

// The runtime's timers go by the date, so setting it forward rings them early.
function ring(id: number): void {
  const timer = pending.get(id)
  if (!timer) return
  const leftMs = timer.dueAt - timerClock.now()
  if (leftMs > 0) setAlarm(leftMs, id)
  else timer.fire()
}

function ringAfter(ms: number, id: number): void {
  "worklet"
  setTimeout(() => scheduleOnRN(ring, id), ms)
}

function setAlarm(ms: number, id: number): void {
  runtime ??= createWorkletRuntime({ name: "clock" })
  // It would round a fraction down.
  scheduleOnRuntime(runtime, ringAfter, Math.ceil(ms), id)
}

export const clock: Clock = {
  now: timerClock.now,
  after(ms, call) {
    const id = ++lastId
    const cancel = (): void => {
      pending.delete(id)
      cancelTimer()
    }
    const fire = (): void => {
      cancel()
      call()
    }
    const cancelTimer = timerClock.after(ms, fire)
    pending.set(id, { dueAt: timerClock.now() + ms, fire })
    setAlarm(ms, id)
    return cancel
  },
}
