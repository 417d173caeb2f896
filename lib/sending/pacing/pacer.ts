import { joinBytes, NO_BYTES } from "@/lib/bytes"
import { MARK_QUERY } from "@/lib/escpos/status"
import { bytesMs, type PaceLimits } from "@/lib/sending/pacing/paces"
import type { Piece } from "@/lib/sending/pacing/pieces"
import { MOST_LEAD_ROWS } from "@/lib/sending/pacing/proof"
import { CHUNK_BYTES } from "@/lib/sending/pacing/socket"
import { LATEST_ANSWER_MS } from "@/lib/sending/pacing/status-check"
import { waitOn, type WaitingParts } from "@/lib/sending/pacing/waiting"

/** Over the radio, each way. */
const TRAVEL_MS = 25

/** For the reply to a query of the user's. */
const REPLY_MS = 200

/** Marks also serve a printer this much slower than the estimate: a flat battery. */
const TIRED = 1.25

/** More than can be within a parser's lead. */
const KEPT_PIECES = 64

export const EMPTY_PIECE: Piece = { bytes: NO_BYTES, rows: 0, ms: 0 }

/** `dueAt` and `markedAt` are on a clock that stands while a fault is reported. */
export type Sent = Piece & {
  /** Its bytes, and those of the query for its mark. */
  size: number
  hasMark: boolean
  writtenAt: number
  /** When it is printed, by the estimate. */
  dueAt: number
  markedAt?: number
}

type OnSent = (piece: Sent) => void

export type PacerParts = WaitingParts & { limits(): PaceLimits }

/** Keeps the bytes that the printer may still hold under the window. */
export type Pacer = {
  /** Resolves with true once all is written, or false if `stops` refuses a piece. */
  send(
    pieces: Iterable<Piece>,
    onSent?: OnSent,
    stops?: (next: Piece) => boolean,
  ): Promise<boolean>
  /** Writes at once, whatever the printer holds. */
  write(pieces: Piece[]): Promise<void>
  /** Waits until the piece is on paper and the printer reports no fault. */
  waitForPaper(piece: Sent): Promise<void>
  /** Waits until the printer has taken everything out of its buffer. */
  drain(): Promise<void>
  /** What it may not have got through yet. */
  unfinished(): Sent[]
  isDrained(): boolean
  /** After a failure: gives up on what was sent. */
  forget(): void
}

const withMarkQuery = ({ bytes, hasMark }: Sent): Uint8Array[] =>
  hasMark ? [bytes, MARK_QUERY] : [bytes]

const sum = <T>(all: T[], valueOf: (one: T) => number): number =>
  all.reduce((total, one) => total + valueOf(one), 0)

export function createPacer(parts: PacerParts): Pacer {
  const { socket, status, marks, learned, clock, limits } = parts
  let sent: Sent[] = []
  /** How many of `sent` have left the printer's buffer. */
  let released = 0

  const runningNow = (): number => clock.now() - status.stoppedMs()
  const mayAsk = (): boolean => !sent.at(-1)?.isOpen
  const isProvenBy = ({ hasMark }: Sent): boolean =>
    hasMark && marks.areProven()
  const getsMark = ({ isOpen, hasQuery }: Piece): boolean =>
    marks.areAnswered() && !isOpen && !hasQuery
  const sizeOf = (piece: Piece): number =>
    piece.bytes.length + (getsMark(piece) ? MARK_QUERY.length : 0)

  function unfinished(): Sent[] {
    return sent
      .slice(released)
      .filter(
        (piece) =>
          (piece.hasMark && piece.markedAt === undefined) ||
          (!isProvenBy(piece) && piece.dueAt > runningNow()),
      )
  }

  /** The first of `pieces` that fit in `bytes`, and at least one. */
  function firstOf(pieces: Piece[], bytes: number): Piece[] {
    const count = pieces.findIndex(
      (piece) => (bytes -= sizeOf(piece)) < 0 || piece.hasQuery,
    )
    return pieces.slice(0, count < 0 ? undefined : Math.max(1, count))
  }

  function record(piece: Piece): Sent {
    const [size, hasMark] = [sizeOf(piece), getsMark(piece)]
    const ms = piece.ms + bytesMs(size - piece.bytes.length) / limits().speed
    const writtenAt = clock.now()
    const one: Sent = {
      ...piece,
      ms,
      size,
      hasMark,
      writtenAt,
      dueAt: Infinity,
    }
    if (hasMark) marks.expect(one, () => (one.markedAt = runningNow()))
    sent.push(one)
    return one
  }

  /** Small pieces share a write, and a large one takes several. */
  async function write(pieces: Piece[], onSent?: OnSent): Promise<void> {
    while (pieces.length > 0) {
      let dueAt = sent.at(-1)?.dueAt ?? -Infinity
      const group = firstOf(pieces, CHUNK_BYTES).map(record)
      pieces = pieces.slice(group.length)
      group.forEach((piece) => onSent?.(piece))
      const times = await socket.write(joinBytes(group.flatMap(withMarkQuery)))
      dueAt = Math.max(dueAt, (times[0] ?? clock.now()) - status.stoppedMs())
      for (const piece of group) {
        piece.dueAt = dueAt += piece.ms
        piece.writtenAt = socket.lastWriteAt()
      }
    }
  }

  function waitForMark(piece: Sent): Promise<void> {
    return waitOn(parts, {
      isDone: () => !piece.hasMark || piece.markedAt !== undefined,
      mayAsk: mayAsk(),
      // Marks are counted, so a spare one makes up for one that was lost.
      onStall: () => write([EMPTY_PIECE]),
    })
  }

  /** Until `time` has come, and a printer that answers is then without a fault. */
  function waitForTime(time: number, isForCount: boolean): Promise<void> {
    const askAt = (): number => time + status.stoppedMs()
    // A count waits even for a first answer that may never come.
    const needsReport = (): boolean =>
      mayAsk() &&
      (status.answers() ?? (isForCount || status.last().heardAt > 0))
    return waitOn(parts, {
      isDone: () =>
        needsReport() ? status.isClearAt(askAt()) : clock.now() >= askAt(),
      mayAsk: mayAsk(),
      askAt,
      busyUntil: () =>
        Math.max(time, unfinished().at(-1)?.dueAt ?? 0) + status.stoppedMs(),
    })
  }

  /** Marks that are not proven only add to the wait. */
  async function release(count: number): Promise<void> {
    if (count <= released) return
    const piece = sent[count - 1]
    await waitForMark(piece)
    if (!isProvenBy(piece)) {
      // For room, it is enough that the report has arrived by then.
      await waitForTime(piece.dueAt - 2 * TRAVEL_MS, false)
      await socket.pause(piece.dueAt - runningNow())
    }
    released = count
  }

  function makeRoom(bytes: number): Promise<void> {
    const { windowBytes, hasFlowControl } = limits()
    // A write that waits would hide paper out, so proven marks keep their window.
    let room = hasFlowControl && !marks.areProven() ? Infinity : windowBytes
    let count = sent.length
    while (count > released && (room -= sent[count - 1].size) >= bytes) count--
    return release(count)
  }

  async function drain(): Promise<void> {
    await release(sent.findLastIndex(({ bytes }) => bytes.length > 0) + 1)
    await socket.until(() => unfinished().length === 0, LATEST_ANSWER_MS)
    marks.forget()
    // A printer that parses ahead is still printing these.
    sent = marks.areProven() ? sent.slice(-KEPT_PIECES) : []
    sent = sent.map((piece) => ({ ...piece, isOpen: false, dueAt: -Infinity }))
    released = sent.length
  }

  const send: Pacer["send"] = async (pieces, onSent, stops) => {
    const source = pieces[Symbol.iterator]()
    const waiting: Piece[] = []
    const { windowBytes } = limits()
    for (;;) {
      for (let size = sum(waiting, sizeOf); size <= windowBytes;) {
        const next = source.next()
        if (next.done) break
        size += sizeOf(next.value)
        waiting.push(next.value)
      }
      if (waiting.length === 0) return true

      // Proven marks keep the printer busy. By time, each refill may find it stopped.
      const isTopUp = marks.areProven() && released < sent.length
      const burst = firstOf(waiting, windowBytes / (isTopUp ? 3 : 1))
      const [{ hasQuery }] = burst
      await (hasQuery ? release(sent.length) : makeRoom(sum(burst, sizeOf)))
      if (mayAsk() && stops?.(burst[0])) return false
      await write(waiting.splice(0, burst.length), onSent)
      if (hasQuery)
        await release(sent.length).then(() => socket.pause(REPLY_MS))
      else if (mayAsk() && status.answers() && !marks.areProven())
        await status.ask()
      await waitOn(parts, { isDone: () => true, mayAsk: false })
    }
  }

  async function waitForPaper(piece: Sent): Promise<void> {
    const lead = (): number => learned.current().leadRows ?? MOST_LEAD_ROWS
    const index = sent.indexOf(piece)
    // The parser is within its lead of the head. So each row that it has passed
    // behind the piece, as in the feed, is one less that can be left of the piece.
    let rows = 0
    let last = index
    await waitForMark(piece)
    while (rows < lead() && sent[last + 1]?.bytes.length > 0) {
      await waitForMark(sent[++last])
      rows += sent[last].rows
    }
    let time = sent[last].markedAt ?? -Infinity
    for (let at = index; at >= 0 && rows < lead(); rows += sent[at--].rows)
      time += TIRED * sent[at].ms
    if (!isProvenBy(piece)) time = Math.max(time, piece.dueAt + TRAVEL_MS)
    await waitForTime(time, true)
  }

  return {
    send,
    write,
    waitForPaper,
    drain,
    unfinished,
    isDrained: () => released === sent.length,
    forget() {
      marks.forget()
      sent = []
      released = 0
    },
  }
}
