/** Runs tasks one at a time, in the order they came. */
export type Queue = <T>(task: () => Promise<T>) => Promise<T>

export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve()
  return (task) => {
    const result = last.then(task)
    last = result.catch(() => {})
    return result
  }
}

/**
 * Saves each value as soon as the save before it is done, and skips a value
 * that a newer one replaced while it waited.
 */
export function savingLatest<T>(
  save: (value: T) => Promise<void>,
): (value: T) => Promise<void> {
  const enqueue = createQueue()
  let latest: T
  let waiting: Promise<void> | null = null
  return (value) => {
    latest = value
    return (waiting ??= enqueue(() => {
      waiting = null
      return save(latest)
    }))
  }
}
