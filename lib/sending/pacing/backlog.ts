/** A batch that has been sent. */
export type Sent = {
  bytes: number
  rows: number
  ms: number
  hasMark: boolean
  isEnding?: boolean
  /** When the slowest printer has finished it. Infinity until it is written. */
  dueAt: number
  isConfirmed: boolean
  onConfirmed?(): void
}

/** What the printer has been sent and is not yet known to have finished. */
export type Backlog = {
  /** Oldest first. */
  all(): readonly Sent[]
  total(field: "rows" | "ms"): number
  add(sent: Sent): void
  /** Gives a time to each batch that has none yet. */
  noteWritten(now: number): void
  /** The newest batch that must go for at most this much to be left. */
  lastInTheWay(mostBytes: number, mostRows: number): Sent | undefined
  confirmNextMark(): void
  confirmDueBy(time: number): void
  /** Gives up on all of it. */
  forget(): void
}

export function createBacklog(): Backlog {
  let batches: Sent[] = []

  function confirmFirst(count: number): void {
    for (const sent of batches.splice(0, count)) {
      sent.isConfirmed = true
      sent.onConfirmed?.()
    }
  }

  return {
    all: () => batches,
    total: (field) => batches.reduce((sum, sent) => sum + sent[field], 0),
    add: (sent) => void batches.push(sent),
    forget: () => void (batches = []),
    noteWritten(now) {
      let idleAt = now
      for (const sent of batches) {
        if (sent.dueAt === Infinity) sent.dueAt = idleAt + sent.ms
        idleAt = Math.max(idleAt, sent.dueAt)
      }
    },
    lastInTheWay(mostBytes, mostRows) {
      let bytes = 0
      let rows = 0
      for (let at = batches.length - 1; at >= 0; at--) {
        bytes += batches[at].bytes
        rows += batches[at].rows
        if (bytes > mostBytes || rows > mostRows) return batches[at]
      }
      return undefined
    },
    confirmNextMark: () =>
      confirmFirst(batches.findIndex(({ hasMark }) => hasMark) + 1),
    confirmDueBy: (time) =>
      confirmFirst(batches.filter(({ dueAt }) => dueAt <= time).length),
  }
}
