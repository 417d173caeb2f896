import type { Segment } from "@/lib/escpos/segment"
import { codeOf, Failure } from "@/lib/failure"
import type { ConnectedPrinter } from "@/lib/sending/connected-printer"
import type { UnfinishedCopy } from "@/lib/sending/history/history-entry"
import type { Sent } from "@/lib/sending/pacing/backlog"
import { batchesOf } from "@/lib/sending/pacing/batches"
import { SHORT_SLIP_ROWS } from "@/lib/sending/pacing/paces"
import type { Job } from "@/lib/slip/job"

/**
 * If the link breaks after a copy's last batch has left and before it is
 * confirmed, only the paper shows whether the copy is whole. So that batch waits
 * until just this much is ahead of it, which keeps the paper moving.
 */
const LAST_LEAD_ROWS = 48

export type CopyWatcher = {
  /** Stops after what has been sent, which is then fed out. */
  cancel: AbortSignal
  onRowsPrinted(rows: number): void
  /** What the copy is if the job goes no further. A stopped one can end whole. */
  onState(state: UnfinishedCopy | "whole"): void
}

function* bodyOf(copy: Iterable<Segment>): Generator<Segment> {
  for (const segment of copy) if (segment.kind !== "ending") yield segment
}

/** Resolves once the copy, its feed and its cut are out. */
export async function sendCopy(
  job: Job,
  index: number,
  { pacer, limits }: ConnectedPrinter,
  watcher: CopyWatcher,
): Promise<void> {
  // Without marks, each check stops the paper. A single copy is spared them.
  const isChecked = (): boolean =>
    pacer.evidence() === "marks" ||
    (pacer.evidence() === "status" && job.slipCount > 1)
  let first: Sent | undefined
  let last: Sent | undefined
  let sentRows = 0
  let isSpoiled = false

  async function sendBody(): Promise<void> {
    const body = bodyOf(job.slip(index))
    for (const batch of batchesOf(body, pacer.evidence, limits())) {
      const { rows, isLast } = batch
      if (!isChecked()) {
        const isShort = sentRows + rows <= SHORT_SLIP_ROWS
        await pacer.makeRoom(batch, isShort ? Infinity : undefined)
      } else {
        // A stopped printer that kept a whole copy would print it unasked.
        if (isLast && first) await pacer.waitFor(first)
        await pacer.makeRoom(batch, isLast ? LAST_LEAD_ROWS : undefined)
      }
      if (watcher.cancel.aborted && pacer.isBetweenCommands()) return
      const sent = await pacer.send(batch, () => {
        watcher.onRowsPrinted(rows)
        if (isLast && !isSpoiled) watcher.onState("whole")
      })
      if (!first) watcher.onState("unsure")
      first ??= sent
      sentRows += rows
      if (isLast) last = sent
    }
  }

  async function sendEnding(): Promise<void> {
    for (const batch of batchesOf(job.ending, pacer.evidence, limits())) {
      await pacer.send({ ...batch, isEnding: true }, () =>
        watcher.onRowsPrinted(batch.rows),
      )
    }
  }

  function noteStop(error: unknown): void {
    if (!first || last?.isConfirmed) return
    const isTorn =
      codeOf(error) === "paperOut" && isChecked() && first.isConfirmed
    isSpoiled = !last || isTorn
    if (isSpoiled) watcher.onState("spoiled")
  }

  try {
    await sendBody()
    if (last && isChecked()) {
      await pacer.waitFor(last, sendEnding)
    } else if (first) {
      await sendEnding()
      if (last) await pacer.waitFor(last)
    }
    await pacer.finish()
    if (!last) throw new Failure("cancelled")
  } catch (error) {
    noteStop(error)
    throw error
  }
}
