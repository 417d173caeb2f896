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

const pending = new Map<number, () => void>()
let runtime: WorkletRuntime | undefined
let lastId = 0

function fire(id: number): void {
  pending.get(id)?.()
}

function fireAfter(ms: number, id: number): void {
  "worklet"
  setTimeout(() => scheduleOnRN(fire, id), ms)
}

export const clock: Clock = {
  now: timerClock.now,
  after(ms, call) {
    const id = ++lastId
    const cancelTimer = timerClock.after(ms, () => fire(id))
    const cancel = (): void => {
      pending.delete(id)
      cancelTimer()
    }
    pending.set(id, () => {
      cancel()
      call()
    })
    runtime ??= createWorkletRuntime({ name: "clock" })
    scheduleOnRuntime(runtime, fireAfter, ms, id)
    return cancel
  },
}
