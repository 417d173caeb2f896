import { joinBytes, NO_BYTES } from "@/lib/bytes"
import type { Clock } from "@/lib/clock"
import type { Segment } from "@/lib/escpos/segment"
import { MARK } from "@/lib/escpos/status"
import { createBacklog, type Sent } from "@/lib/sending/pacing/backlog"
import {
  type Batch,
  BATCH_ROWS,
  batchesOf,
  type Evidence,
} from "@/lib/sending/pacing/batches"
import type { MarkCheck } from "@/lib/sending/pacing/mark-check"
import type { NoteStore } from "@/lib/sending/pacing/notes"
import { bytesMs, type PaceLimits } from "@/lib/sending/pacing/paces"
import type { Socket } from "@/lib/sending/pacing/socket"
import type { StatusCheck } from "@/lib/sending/pacing/status-check"
import { createWriter } from "@/lib/sending/pacing/writer"

/** The longest that a printer goes unasked while it is waited for. */
const POLL_MS = 500

/** Polls with no mark, from a printer that reports no fault, before giving up. */
const MARKLESS_POLLS = 20

/** For bytes to arrive, and for word of a drop to come back. */
const TRAVEL_MS = 40

/** For a mark with no paper ahead of it. */
const SPARE_MARK_MS = 300

const MARK_ALONE: Batch = { bytes: NO_BYTES, rows: 0, ms: 0 }

export type PacerParts = {
  socket: Socket
  status: StatusCheck
  marks: MarkCheck
  notes: NoteStore
  clock: Clock
  limits(): PaceLimits
}

/**
 * Keeps what is unconfirmed within the printer's buffer. A batch is confirmed by
 * its mark, else by a status query after its modelled time, else by the link
 * still standing then. Every wait rejects on a fault, a drop or silence.
 */
export type Pacer = {
  /** The best that the printer may give. */
  evidence(): Evidence
  /** Waits until `batch` fits, behind at most `leadRows` of paper. */
  makeRoom(batch: Batch, leadRows?: number): Promise<void>
  /** May hold a small batch back until the next one, or the next wait. */
  send(batch: Batch, onConfirmed?: () => void): Promise<Sent>
  /** `next` is sent as soon as it can no longer hide a fault within `sent`. */
  waitFor(sent: Sent, next?: () => Promise<unknown>): Promise<void>
  /** Waits for all that has been sent. */
  finish(): Promise<void>
  /** These two send, and then finish. */
  sendAll(batches: Iterable<Batch>): Promise<void>
  sendSegments(segments: Segment[]): Promise<void>
  isIdle(): boolean
  isBetweenCommands(): boolean
  /** After a fault: gives the printer time to print whatever it has kept. */
  abandon(): Promise<void>
}

export function createPacer(parts: PacerParts): Pacer {
  const { socket, status, marks, notes, clock, limits } = parts
  const backlog = createBacklog()
  const writer = createWriter(socket, status, clock)
  let last: Sent | undefined
  let beforeTrial: Sent | undefined

  const trustsMarks = (): boolean => notes.current().trustsMarks
  const oldest = (): Sent | undefined => backlog.all()[0]

  socket.onReply(({ kind }) => {
    if (kind === "mark" && !status.isLastMarkFaulty()) backlog.confirmNextMark()
  })

  async function flush(): Promise<void> {
    // Without marks, even an empty buffer fills at only twice the byte rate.
    await writer.flush(evidence() === "marks" ? 0 : bytesMs(0.5, limits()))
    backlog.noteWritten(clock.now())
  }

  async function add(batch: Batch, onConfirmed?: () => void): Promise<Sent> {
    const { rows, ms, isEnding, isOpen = false } = batch
    const hasMark = trustsMarks() && !isOpen
    const bytes = hasMark ? joinBytes([batch.bytes, MARK]) : batch.bytes
    if (!writer.hasRoomFor(bytes.length)) await flush()
    const sent: Sent = {
      ...{ bytes: bytes.length, rows, ms, hasMark, isEnding, onConfirmed },
      ...{ dueAt: Infinity, isConfirmed: false },
    }
    backlog.add(sent)
    writer.add(bytes, isOpen)
    return sent
  }

  async function startTrial(): Promise<void> {
    if (!marks.areUntried() || !writer.isBetweenCommands()) return
    if (backlog.total("rows") < BATCH_ROWS) return
    await flush()
    await marks.startTrial()
    beforeTrial = backlog.all().at(-1)
  }

  async function endTrial(): Promise<void> {
    if (!beforeTrial) return
    const { dueAt } = beforeTrial
    beforeTrial = undefined
    await flush()
    if (!(await marks.judgeTrial(backlog.total("ms")))) return
    backlog.confirmDueBy(dueAt)
    if (oldest()) await add(MARK_ALONE)
  }

  async function waitByMarks(sent: Sent): Promise<void> {
    for (let polls = 0; !sent.isConfirmed;) {
      const before = oldest()
      await socket.until(
        () => oldest() !== before || status.hasFault(),
        POLL_MS,
      )
      if (oldest() === before) {
        status.requireNoFault()
        await status.requireReady()
      }
      polls = oldest() === before ? polls + 1 : 0
      if (polls === MARKLESS_POLLS) throw status.giveUp()
      // Answers are counted, so a spare one makes up for one that was missed.
      if (polls > 1) await add(MARK_ALONE).then(flush)
    }
  }

  async function waitByTime(
    sent: Sent,
    next: () => Promise<void>,
  ): Promise<void> {
    // The check of an ending travels while its last blank paper moves.
    const checkAt = sent.dueAt - (sent.isEnding ? TRAVEL_MS : 0)
    while (!sent.isConfirmed) {
      const wakeAt = Math.min(checkAt, clock.now() + POLL_MS)
      await socket.until(status.hasFault, wakeAt - clock.now())
      status.requireNoFault()
      const checkedAt = Math.max(wakeAt, clock.now())
      const isLastCheck = checkedAt >= checkAt
      if (status.isAnswered() && writer.isBetweenCommands()) {
        await status.startAsking()
        if (isLastCheck) await next()
        await status.requireAnswer()
      } else {
        await socket.pause(TRAVEL_MS)
      }
      if (isLastCheck) await socket.pause(sent.dueAt - clock.now())
      backlog.confirmDueBy(Math.max(checkedAt, isLastCheck ? sent.dueAt : 0))
    }
  }

  async function waitFor(
    sent: Sent,
    next?: () => Promise<unknown>,
  ): Promise<void> {
    let isNextSent = false
    async function sendNext(): Promise<void> {
      if (isNextSent || !next) return
      isNextSent = true
      await next()
      await flush()
    }
    if (!beforeTrial) await startTrial()
    await endTrial()
    const isMarked = backlog.all().at(-1)?.hasMark
    if (isMarked) await sendNext()
    await flush()
    await (isMarked ? waitByMarks(sent) : waitByTime(sent, sendNext))
    await sendNext()
  }

  async function finish(): Promise<void> {
    if (last) await waitFor(last)
    await socket.until(() => !oldest(), SPARE_MARK_MS)
    backlog.forget()
  }

  function evidence(): Evidence {
    if (trustsMarks() || marks.areUntried()) return "marks"
    return status.isAnswered() ? "status" : "time"
  }

  async function makeRoom(
    batch: Batch,
    leadRows = limits().leadRows,
  ): Promise<void> {
    if (batch.waitsForAll) return finish()
    if (!beforeTrial) await startTrial()
    // As much goes behind a trial as before it, so that the paper does not stop.
    else if (backlog.total("rows") >= 2 * BATCH_ROWS) await endTrial()
    const room = limits().windowBytes - batch.bytes.length - MARK.length
    const inTheWay = backlog.lastInTheWay(room, leadRows)
    if (inTheWay) await waitFor(inTheWay)
  }

  async function send(batch: Batch, onConfirmed?: () => void): Promise<Sent> {
    return (last = await add(batch, onConfirmed))
  }

  async function sendAll(batches: Iterable<Batch>): Promise<void> {
    for (const batch of batches) {
      await makeRoom(batch)
      await send(batch)
    }
    await finish()
  }

  return {
    ...{ evidence, makeRoom, send, waitFor, finish, sendAll },
    sendSegments: (segments) =>
      sendAll(batchesOf(segments, evidence, limits())),
    isIdle: () => !oldest(),
    isBetweenCommands: writer.isBetweenCommands,
    async abandon() {
      writer.forget()
      for (let next = oldest(); next; next = oldest()) {
        const ms = next.hasMark
          ? 2 * next.ms + SPARE_MARK_MS
          : backlog.total("ms")
        if (!(await socket.until(() => oldest() !== next, ms))) break
      }
      backlog.forget()
      last = beforeTrial = undefined
    },
  }
}
