import type { Faults } from "@/tests/support/faults"

/** AsyncStorage's native module, which reports errors through its callbacks. */
export function createFakeAsyncStorage(faults: Faults) {
  const values = new Map<string, string>()

  const call = (fault, work) => (items, callback) =>
    queueMicrotask(() =>
      faults.has(fault)
        ? callback({ message: "database or disk is full" })
        : callback(null, items.map(work)),
    )

  return {
    values,
    module: {
      multiGet: call("values.read", (key) => [key, values.get(key) ?? null]),
      multiSet: call("values.write", ([key, value]) => values.set(key, value)),
      multiRemove: call("values.write", (key) => values.delete(key)),
    },
  }
}
