import { joinBytes } from "@/lib/bytes"
import type { Clock } from "@/lib/clock"
import { spell } from "@/lib/escpos/control-codes"
import { MARK_QUERY, SENSOR_BITS } from "@/lib/escpos/status"
import type { LearnedStore } from "@/lib/sending/learned"
import { createProof, type Timed } from "@/lib/sending/pacing/proof"
import type { Socket } from "@/lib/sending/pacing/socket"
import type { StatusCheck } from "@/lib/sending/pacing/status-check"

/** One answer may be lost. `ESC @` erases the `r` that other printers keep. */
const PROBE_MARKS = 3
const PROBE = joinBytes([
  ...Array(PROBE_MARKS).fill(MARK_QUERY),
  spell("ESC @"),
])
const PROBE_MS = 3000

type Expected = { piece: Timed; onMark(): void }

/** Matches each mark to the piece that it was asked behind. */
export type Marks = {
  /** Asks whether the printer answers at all. It moves no paper. */
  probe(): Promise<unknown>
  areAnswered(): boolean
  areProven(): boolean
  /** Call it before the query is written. */
  expect(piece: Timed, onMark: () => void): void
  /** When a mark last came, expected or not. */
  heardAt(): number
  /** Gives up on those that have not come. */
  forget(): void
}

export function createMarks(
  socket: Socket,
  status: StatusCheck,
  learned: LearnedStore,
  clock: Clock,
): Marks {
  const isCredible = createProof(status, learned, clock)
  let expected: Expected[] = []
  /** Their marks have come suspiciously fast. The next mark decides. */
  let doubted: Expected[] = []
  let probe = { marksLeft: 0, endsAt: -Infinity }
  let heardAt = -Infinity
  let lastByte: number | null = null

  const isProbing = (): boolean =>
    probe.marksLeft > 0 && clock.now() < probe.endsAt

  function takeMark(): void {
    heardAt = clock.now()
    if (isProbing()) return void probe.marksLeft--
    const next = expected.shift()
    if (!next) return
    doubted.push(next)
    if (isCredible(next.piece) || expected.length === 0)
      for (const { onMark } of doubted.splice(0)) onMark()
  }

  // Stray bytes look like marks, so a new value counts only if it comes twice.
  socket.onReply(({ kind, bytes: [byte] }) => {
    if (kind !== "mark" || byte & SENSOR_BITS.paperOut) return
    const isAsked = expected.length > 0 || isProbing()
    const isRepeated = isAsked && byte === lastByte
    lastByte = isAsked ? byte : null
    if (isRepeated && byte !== learned.current().markByte) {
      void learned.change({ markByte: byte })
      takeMark()
    }
    if (byte === learned.current().markByte) takeMark()
  })

  return {
    probe() {
      probe = { marksLeft: PROBE_MARKS, endsAt: clock.now() + PROBE_MS }
      return socket.write(PROBE)
    },
    areAnswered: () => learned.current().markByte !== null,
    areProven: () => learned.current().leadRows !== null,
    expect: (piece, onMark) => void expected.push({ piece, onMark }),
    heardAt: () => heardAt,
    forget() {
      expected = []
      doubted = []
    },
  }
}
