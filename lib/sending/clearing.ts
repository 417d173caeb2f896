import { joinBytes } from "@/lib/bytes"
import { MOST_ZEROS } from "@/lib/commands/unfinished"
import { MAX_BAND_ROWS } from "@/lib/escpos/bands"
import { spell } from "@/lib/escpos/control-codes"
import { RASTER_HEADER_BYTES } from "@/lib/escpos/raster"
import { type Segment, setupSegment } from "@/lib/escpos/segment"
import { WIDEST_PAPER } from "@/lib/geometry"
import type { Learned } from "@/lib/sending/learned"
import type { Pacer, PacerParts } from "@/lib/sending/pacing/pacer"
import { openPieces, type Piece, piecesOf } from "@/lib/sending/pacing/pieces"
import { requireNoFault } from "@/lib/sending/pacing/waiting"

/**
 * Fills whatever band was cut off, of rows or of columns. A printer ignores the
 * zeros left over.
 */
const CLEARING_BYTES = RASTER_HEADER_BYTES + (MAX_BAND_ROWS * WIDEST_PAPER) / 8

/** While a printer works through what it has kept, marks come this often at least. */
const MARK_GAP_MS = 1200

/** Undoes whatever style a stopped slip had set, and erases its unprinted line. */
export const RESET = setupSegment(spell("ESC @"))

type Sending = "slip" | "command"

/** Alone decides that a printer was left halfway, and brings it back. */
export type Clearing = {
  /**
   * All sending goes through here. The printer needs clearing if `work` leaves
   * anything in it, or if the app is killed meanwhile.
   */
  guard<T>(what: Sending, work: () => Promise<T>): Promise<T>
  /** Stores how much the printer holds, in case the app is killed. */
  noteHeld(): void
  /** It may be waiting for bytes: `missing`, or else the rest of a band. */
  noteUnfinished(missing?: number): void
  /** Fills what the printer is waiting for with zeros. False if there is no need. */
  clear(): Promise<boolean>
  /** Parts what is left of a stopped slip from the next one, if need be. */
  feedOut(ending: Segment[]): Promise<void>
}

/** For when storage fails, which may have missed a job that was cut off. */
export function assumeCutOff(learned: Learned): Learned {
  return { ...learned, needsClearing: true }
}

/** `lastOpenAt` is when an earlier connection could last have sent anything. */
export function createClearing(
  pacer: Pacer,
  parts: PacerParts,
  lastOpenAt: number,
): Clearing {
  const { socket, status, marks, learned, clock, limits } = parts
  let { needsClearing, missingBytes, needsFeed, heldMs } = learned.current()
  let hasSent = false
  const underWay: Sending[] = []
  /** Since when it can have been printing what it holds. Infinity while stopped. */
  let printingSince = lastOpenAt

  function store(): Promise<void> {
    return learned.change({
      needsClearing: needsClearing || underWay.length > 0,
      missingBytes,
      needsFeed: needsFeed || underWay.includes("slip"),
      heldMs,
    })
  }

  /** In whole seconds, so that few changes need storing. */
  function unfinishedMs(): number {
    const ms = pacer.unfinished().reduce((sum, piece) => sum + piece.ms, 0)
    return 1000 * Math.ceil(ms / 1000)
  }

  function noteUnfinished(missing = 0): void {
    needsClearing = true
    missingBytes += missing
    void store()
  }

  // With no replies, what was sent last may have gone nowhere.
  socket.lost.addEventListener("abort", () => {
    if (hasSent && !status.answers()) noteUnfinished()
  })

  /** Some printers go on with what they hold once they have paper again. */
  async function waitForHeldBytes(): Promise<void> {
    const since = printingSince
    printingSince = Infinity
    // A header that was cut off would take the query for the band's size.
    await socket.write(new Uint8Array(RASTER_HEADER_BYTES))
    await requireNoFault(parts)
    const leftMs = heldMs - Math.max(0, clock.now() - since)
    if (!marks.areProven()) await socket.pause(leftMs)
    for (
      let heardAt = NaN;
      marks.areAnswered() && heardAt !== marks.heardAt();
    ) {
      heardAt = marks.heardAt()
      await socket.until(() => marks.heardAt() !== heardAt, MARK_GAP_MS)
    }
    heldMs = 0
  }

  async function sendAll(pieces: Iterable<Piece>): Promise<void> {
    hasSent = true
    await pacer.send(pieces)
    await pacer.drain()
  }

  return {
    noteUnfinished,
    noteHeld() {
      heldMs = Math.max(heldMs, unfinishedMs())
      void store()
    },
    async guard(what, work) {
      underWay.push(what)
      await store()
      hasSent = true
      try {
        return await work()
      } finally {
        const isCutOff = !pacer.isDrained()
        underWay.pop()
        needsClearing ||= isCutOff
        needsFeed ||= isCutOff && what === "slip"
        heldMs = isCutOff ? Math.max(1000, unfinishedMs()) : 0
        printingSince = Infinity
        if (isCutOff) pacer.forget()
        void store()
      }
    },
    async clear() {
      if (!needsClearing) return false
      if (heldMs > 0) await waitForHeldBytes()
      const zeros = new Uint8Array(
        CLEARING_BYTES + Math.min(missingBytes, MOST_ZEROS),
      )
      // The zeros finish a command of the user's, whose effect must stay.
      const keepsModes = missingBytes > 0 && !needsFeed
      const bytes = joinBytes(keepsModes ? [zeros] : [zeros, RESET.bytes])
      await sendAll(openPieces({ ...RESET, bytes }, limits()))
      needsClearing = false
      missingBytes = 0
      void store()
      return true
    },
    async feedOut(ending) {
      if (!needsFeed) return
      await sendAll(piecesOf(ending, limits()))
      needsFeed = false
    },
  }
}
