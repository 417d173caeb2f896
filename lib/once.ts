/** Loads on first use and keeps the result. A failed load is tried again. */
export function loadOnce<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | null = null
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = null
      throw error
    }))
}

/** Can be gone through many times, and makes each item once, when first needed. */
export function makeEachOnce<T>(items: Iterable<T>): Iterable<T> {
  const source = items[Symbol.iterator]()
  const made: IteratorResult<T>[] = []
  // A generator that has thrown goes on to say that it is done.
  let failed: { error: unknown } | null = null
  function make(): IteratorResult<T> {
    if (failed) throw failed.error
    try {
      return source.next()
    } catch (error) {
      failed = { error }
      throw error
    }
  }
  return {
    [Symbol.iterator]() {
      let index = 0
      return { next: () => (made[index++] ??= make()) }
    },
  }
}

/**
 * Calls `make` once for each object, with the other arguments of the first call,
 * and keeps the result as long as the object lives.
 */
export function onceFor<Key extends object, Others extends unknown[], T>(
  make: (key: Key, ...others: Others) => T,
): (key: Key, ...others: Others) => T {
  const made = new WeakMap<Key, T>()
  return (key, ...others) => {
    if (!made.has(key)) made.set(key, make(key, ...others))
    return made.get(key)!
  }
}
