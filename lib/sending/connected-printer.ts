import type { Clock } from "@/lib/clock"
import { type Clearing, createClearing } from "@/lib/sending/clearing"
import type { LearnedStore } from "@/lib/sending/learned"
import { createMarks } from "@/lib/sending/pacing/marks"
import {
  createPacer,
  type Pacer,
  type PacerParts,
} from "@/lib/sending/pacing/pacer"
import { PACE_LIMITS } from "@/lib/sending/pacing/paces"
import {
  createSocket,
  type Observer,
  type PauseReason,
  type Port,
} from "@/lib/sending/pacing/socket"
import { createStatusCheck } from "@/lib/sending/pacing/status-check"
import { requireNoFault } from "@/lib/sending/pacing/waiting"
import type { Pace } from "@/lib/settings"

/** A printer that has been left alone this long may be asleep. */
const SLEEPY_MS = 5000

/** Some wake on a NUL, and take nothing for this long after it. */
const WAKING_MS = 200

const FIRST_ANSWER_MS = 300

export type PrinterContext = {
  clock: Clock
  learned: LearnedStore
  pace(): Pace
  /** When an earlier connection could last have sent anything. */
  lastOpenAt?: number
  onPaperLevel?(isLow: boolean): void
}

/** The parts that serve one connection. */
export type ConnectedPrinter = PacerParts & {
  pacer: Pacer
  clearing: Clearing
  /** Wakes and clears the printer if need be and, once, asks what it answers. */
  prepare(): Promise<void>
  /** Prepares it, waits out a pause, and rejects on a fault. */
  requireReady(): Promise<void>
  /** Tells `observer` of pauses in `work`, and lets it cancel them. */
  observe<T>(observer: Observer, work: () => Promise<T>): Promise<T>
}

export function connectPrinter(
  port: Port,
  { clock, learned, pace, lastOpenAt, onPaperLevel }: PrinterContext,
): ConnectedPrinter {
  let observer: Observer = {}
  let isProbed = false

  const socket = createSocket(port, clock, () => observer)
  const status = createStatusCheck(socket, learned, clock, onPaperLevel)
  const marks = createMarks(socket, status, learned, clock)
  const parts: PacerParts = {
    socket,
    status,
    marks,
    learned,
    clock,
    limits: () => ({
      ...PACE_LIMITS[pace()],
      keepsBands: status.answers() === false && !marks.areAnswered(),
    }),
    observer: () => observer,
  }
  const pacer = createPacer(parts)
  const clearing = createClearing(pacer, parts, lastOpenAt ?? -Infinity)

  async function wake(): Promise<void> {
    if (clock.now() - socket.lastWriteAt() < SLEEPY_MS) return
    await socket.write(Uint8Array.of(0))
    await socket.pause(WAKING_MS)
  }

  /** Answers that come later than it waits still count. */
  async function probe(): Promise<void> {
    if (isProbed || (marks.areAnswered() && status.answers())) return
    if (!marks.areAnswered()) await marks.probe()
    for (let round = 0; round < 2; round++) {
      const { askedAt } = status.last()
      const waitMs = status.answers() === false ? 0 : FIRST_ANSWER_MS
      await status.ask()
      const isAnswered = (): boolean => status.last().askedAt > askedAt
      if (!(await socket.until(isAnswered, waitMs))) break
    }
    // A printer that has stopped holds its marks back.
    isProbed = !status.fault()
  }

  async function prepare(): Promise<void> {
    await wake()
    if (await clearing.clear()) isProbed = false
    if (!status.fault()) await probe()
  }

  return {
    ...parts,
    pacer,
    clearing,
    prepare,
    async requireReady() {
      await prepare()
      await requireNoFault(parts)
      await probe()
    },
    async observe(next, work) {
      const outer = observer
      let shown: PauseReason | null = null
      const onPause = (reason: PauseReason | null): void => {
        if (reason !== shown) next.onPause?.((shown = reason))
      }
      observer = { ...next, onPause }
      try {
        return await work()
      } finally {
        onPause(null)
        observer = outer
      }
    },
  }
}
