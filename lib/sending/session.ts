import { joinBytes } from "@/lib/bytes"
import { isStatusByte } from "@/lib/commands/reply"
import { BAND_HEADER_BYTES, MAX_BAND_ROWS } from "@/lib/escpos/bands"
import { Failure } from "@/lib/failure"
import { WIDEST_PAPER } from "@/lib/geometry"
import type { Channel } from "@/lib/sending/channel"
import type { Pace } from "@/lib/settings"

/** What is remembered about a printer from one connection to the next. */
export type PrinterNotes = {
  /** It may be waiting for the rest of a band or a command. */
  needsClearing: boolean
  /** How many of the two status queries it answers. Null if never asked. */
  statusReplies: number | null
}

/** Fills whatever band was cut off. A printer ignores the zeros left over. */
const CLEARING_BYTES = BAND_HEADER_BYTES + (MAX_BAND_ROWS * WIDEST_PAPER) / 8

/** A command can announce gigabytes. Only switching off cures that. */
const MOST_CLEARING_BYTES = 65536

/** `DLE EOT 2`, why it is offline, and `DLE EOT 4`, the paper sensors. */
const STATUS_QUERIES = Uint8Array.of(0x10, 0x04, 2, 0x10, 0x04, 4)
const QUERY_COUNT = 2

const POLL_MS = 20
const FIRST_ANSWER_MS = 300
const ANSWER_MS = 1000

// Both tests hold for either reply, so it does not matter which one came.
const saysCoverOpen = (byte: number): boolean => (byte & 0x0c) === 0x04
const saysPaperOut = (byte: number): boolean => (byte & 0x20) !== 0

/** A channel, and the care of the printer at its other end. */
export type Session = {
  channel: Channel
  /** Clears the printer if need be, and learns whether it answers queries. */
  greet(pace: Pace): Promise<void>
  clear(pace: Pace): Promise<void>
  /** Rejects if the printer reports a fault. One that never answers costs no wait. */
  requireNoFault(pace: Pace): Promise<void>
  needsClearing(): boolean
  /** Is kept across a restart, so set it before sending what could be cut off. */
  setNeedsClearing(needsClearing: boolean): Promise<void>
  /** An unfinished command lacks this many bytes, perhaps more than a band has. */
  owe(missingBytes: number): void
  /**
   * For a lost link or a fault of the printer. A write ends before its bytes
   * arrive, so even a job that was sent whole may have been cut off.
   */
  doubt(): Promise<void>
  /** Sends bytes as they are, and collects a reply for up to `waitMs`. */
  exchange(bytes: Uint8Array, pace: Pace, waitMs: number): Promise<Uint8Array>
}

/** Changes `notes` in place, and calls `save` after each change. */
export function createSession(
  channel: Channel,
  notes: PrinterNotes,
  save: () => Promise<void>,
): Session {
  let hasSent = false
  let owedBytes = 0

  async function note(change: Partial<PrinterNotes>): Promise<void> {
    const before = JSON.stringify(notes)
    if (JSON.stringify(Object.assign(notes, change)) !== before) await save()
  }

  async function doubt(): Promise<void> {
    if (hasSent) await note({ needsClearing: true })
  }

  async function collect(
    waitMs: number,
    isWhole: (reply: Uint8Array, latest: Uint8Array) => boolean,
  ): Promise<Uint8Array> {
    let reply: Uint8Array = new Uint8Array()
    for (let waited = 0; waited < waitMs; waited += POLL_MS) {
      await channel.pause(POLL_MS)
      const latest = await channel.read()
      reply = joinBytes([reply, latest])
      if (isWhole(reply, latest)) break
    }
    return reply
  }

  async function askStatus(
    pace: Pace,
    expected: number,
    waitMs: number,
  ): Promise<Uint8Array> {
    await channel.send(STATUS_QUERIES, pace)
    const reply = await collect(
      waitMs,
      (bytes) => bytes.filter(isStatusByte).length >= expected,
    )
    const statuses = reply.filter(isStatusByte)
    await note({ statusReplies: Math.min(QUERY_COUNT, statuses.length) })
    return statuses
  }

  /** Empties the inbox. A late answer in it shows that the printer does answer. */
  async function readLateReplies(): Promise<void> {
    const late = Math.min(
      QUERY_COUNT,
      (await channel.read()).filter(isStatusByte).length,
    )
    if (late > (notes.statusReplies ?? 0)) await note({ statusReplies: late })
  }

  async function clear(pace: Pace): Promise<void> {
    if (!notes.needsClearing) return
    hasSent = true
    const length = Math.min(MOST_CLEARING_BYTES, CLEARING_BYTES + owedBytes)
    await channel.send(new Uint8Array(length), pace)
    // Until the zeros have arrived, another drop would leave it as it was.
    await channel.drain()
    await channel.read()
    owedBytes = 0
    await note({ needsClearing: false })
  }

  return {
    channel,
    clear,
    doubt,
    needsClearing: () => notes.needsClearing,
    setNeedsClearing(needsClearing) {
      hasSent ||= needsClearing
      return note({ needsClearing })
    },
    owe: (missingBytes) => void (owedBytes += missingBytes),
    async greet(pace) {
      await clear(pace)
      if (notes.statusReplies === null)
        await askStatus(pace, QUERY_COUNT, FIRST_ANSWER_MS)
      else if (notes.statusReplies === 0)
        await channel.send(STATUS_QUERIES, pace)
    },
    async requireNoFault(pace) {
      await readLateReplies()
      if (!notes.statusReplies) return
      const statuses = await askStatus(pace, notes.statusReplies, ANSWER_MS)
      const isCoverOpen = statuses.some(saysCoverOpen)
      if (!isCoverOpen && !statuses.some(saysPaperOut)) return
      await doubt()
      throw new Failure(isCoverOpen ? "coverOpen" : "paperOut")
    },
    async exchange(bytes, pace, waitMs) {
      await readLateReplies()
      await channel.send(bytes, pace)
      return collect(
        waitMs,
        (reply, latest) => reply.length > 0 && latest.length === 0,
      )
    },
  }
}
