import { MOST_ZEROS } from "@/lib/commands/unfinished"
import { BAND_HEADER_BYTES, MAX_BAND_ROWS } from "@/lib/escpos/bands"
import { spell } from "@/lib/escpos/control-codes"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import { WIDEST_PAPER } from "@/lib/geometry"
import { CLOSING_BATCH, openBatches } from "@/lib/sending/pacing/batches"
import type { PrinterNotes } from "@/lib/sending/pacing/notes"
import { rowsMs, SHORT_SLIP_ROWS } from "@/lib/sending/pacing/paces"
import type { Pacer, PacerParts } from "@/lib/sending/pacing/pacer"

/** Fills whatever band was cut off. A printer ignores the zeros left over. */
const CLEARING_BYTES = BAND_HEADER_BYTES + (MAX_BAND_ROWS * WIDEST_PAPER) / 8

type Sending = "slip" | "command"

/** Alone decides that a printer was left halfway, and brings it back. */
export type Clearing = {
  /**
   * All sending goes through here. The printer needs clearing if `work` leaves
   * anything unconfirmed, or if the app is killed meanwhile.
   */
  guard<T>(what: Sending, work: () => Promise<T>): Promise<T>
  /** It may be waiting for bytes: `missing`, or else the rest of a band. */
  noteUnfinished(missing?: number): void
  /** Fills what the printer is waiting for with zeros, if need be. */
  clear(): Promise<void>
  /** Parts what is left of a stopped slip from the next one, if need be. */
  feedOut(ending: Segment[]): Promise<void>
}

/** For when storage fails, which may have missed a job that was cut off. */
export function assumeCutOff(notes: PrinterNotes): PrinterNotes {
  return { ...notes, needsClearing: true }
}

/** `lastOpenAt` is when an earlier connection could last have sent anything. */
export function createClearing(
  pacer: Pacer,
  { socket, status, notes, clock, limits }: PacerParts,
  lastOpenAt: number,
): Clearing {
  let { needsClearing, missingBytes, needsFeed } = notes.current()
  let hasSent = false
  const underWay: Sending[] = []
  /** Since when it has been printing what an earlier connection left in it. */
  let printingSince = needsFeed ? lastOpenAt : -Infinity

  function store(): Promise<void> {
    return notes.change({
      needsClearing: needsClearing || underWay.length > 0,
      missingBytes,
      needsFeed: needsFeed || underWay.includes("slip"),
    })
  }

  function noteUnfinished(missing = 0): void {
    needsClearing = true
    missingBytes += missing
    void store()
  }

  // With no replies, what was sent last may have gone nowhere.
  socket.lost.addEventListener("abort", () => {
    if (hasSent && !status.isAnswered()) noteUnfinished()
  })

  /** Zeros would overflow a buffer that is still full. */
  async function waitForKeptBytes(): Promise<void> {
    await status.ask()
    if (status.hasFault() && printingSince > -Infinity) printingSince = Infinity
    status.requireNoFault()
    const printedMs = Math.max(0, clock.now() - printingSince)
    await socket.pause(rowsMs(SHORT_SLIP_ROWS, limits()) - printedMs)
    printingSince = -Infinity
    await pacer.abandon()
  }

  return {
    noteUnfinished,
    async guard(what, work) {
      underWay.push(what)
      await store()
      hasSent = true
      try {
        return await work()
      } finally {
        underWay.pop()
        needsClearing ||= !pacer.isIdle()
        needsFeed ||= !pacer.isIdle() && what === "slip"
        void store()
      }
    },
    async clear() {
      if (!needsClearing) return
      // An unfinished command would take a query for its parameters.
      if (printingSince > -Infinity || !pacer.isIdle() || status.hasFault())
        await waitForKeptBytes()
      const length = CLEARING_BYTES + Math.min(missingBytes, MOST_ZEROS)
      const zeros = { ...setupSegment([]), bytes: new Uint8Array(length) }
      hasSent = true
      await pacer.sendAll([...openBatches(zeros, limits()), CLOSING_BATCH])
      needsClearing = false
      missingBytes = 0
      void store()
    },
    async feedOut(ending) {
      if (!needsFeed) return
      await pacer.sendSegments([setupSegment(spell("ESC @")), ...ending])
      needsFeed = false
    },
  }
}
