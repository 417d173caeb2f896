import { createContext, runInContext } from "node:vm"

import type { Clock } from "@/lib/clock"

// react-native-worklets 0.10 on Android. A worklet runs as the code that the
// Babel plugin extracted, in a realm of its own, and sees only its closure.

type Worklet = { __initData?: { code: string }; __closure: object }
type Callback = (...args: unknown[]) => void

let threadClock: Clock
const remotes = new WeakMap<object, Callback>()

/** The timers of every runtime, which run whatever the activity does. */
export function runWorkletsOn(clock: Clock): void {
  threadClock = clock
}

/** Data is copied. A plain function becomes a handle that cannot be called. */
function carry(value: unknown): unknown {
  if (value === scheduleOnRN) return value
  if (typeof value !== "function") return JSON.parse(JSON.stringify(value))
  const handle = (): never => {
    throw new Error("[Worklets] Tried to synchronously call a Remote Function.")
  }
  remotes.set(handle, value as Callback)
  return handle
}

export function createWorkletRuntime(): object {
  return createContext({
    // The event loop keeps whole milliseconds.
    setTimeout: (call: () => void, ms = 0) =>
      void threadClock.after(Math.trunc(ms), call),
  })
}

export function scheduleOnRuntime(
  runtime: object,
  { __initData, __closure }: Worklet,
  ...args: unknown[]
): void {
  if (!__initData) throw new Error("[Worklets] The function is not a worklet.")
  const closure = Object.fromEntries(
    Object.entries(__closure).map(([name, value]) => [name, carry(value)]),
  )
  const run: Callback = runInContext(`(${__initData.code})`, runtime)
  const carried = args.map(carry)
  threadClock.after(0, () => run.apply({ __closure: closure }, carried))
}

export function scheduleOnRN(handle: object, ...args: unknown[]): void {
  const call = remotes.get(handle)
  if (!call)
    throw new Error(
      "[Worklets] Locally defined function passed to scheduleOnRN.",
    )
  threadClock.after(0, () => call(...args))
}
