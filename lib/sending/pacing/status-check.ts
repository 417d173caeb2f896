import { joinBytes, NO_BYTES } from "@/lib/bytes"
import {
  type Fault,
  faultsInAutomaticStatus,
  faultsInStatus,
  saysPaperLow,
  saysPaperOut,
  SENSOR_BITS,
  STATUS_QUERIES,
} from "@/lib/escpos/status"
import { Failure } from "@/lib/failure"
import type { NoteStore } from "@/lib/sending/pacing/notes"
import type { Socket } from "@/lib/sending/pacing/socket"

const QUERY_COUNT = 2
const FIRST_ANSWER_MS = 300
const ANSWER_MS = 1000

/** Tries are counted, not timed, so that a frozen app loses only one. */
const TRIES = 4

/** For the answers to a repeated query, which follow a late one closely. */
const SETTLE_MS = 100

/** What the printer says of itself. Ask only between commands. */
export type StatusCheck = {
  isAnswered(): boolean
  /** Asks once, and takes silence. A printer that never answers costs no wait. */
  ask(ahead?: Uint8Array): Promise<void>
  /** Asks until a printer that answers does. Rejects on a fault or on silence. */
  requireReady(): Promise<void>
  /**
   * Its two halves, for a printer that answers, so that sending can go on while
   * the answer travels. `ahead` goes before the queries, in the same write.
   */
  startAsking(ahead?: Uint8Array): Promise<void>
  requireAnswer(): Promise<void>
  /** By the latest report, asked for or not. */
  hasFault(): boolean
  requireNoFault(): void
  /** Some printers go on answering marks with no paper, and say so in them. */
  isLastMarkFaulty(): boolean
  /** The user says that the printer does not have this fault. */
  overlook(fault: Fault | null): void
  /** A slip is out. If marks showed that, a fault that is still reported is false. */
  notePaperMoved(): void
  /** The failure for a printer that has stopped doing what it was known to do. */
  giveUp(): Failure
}

export function createStatusCheck(
  socket: Socket,
  notes: NoteStore,
  onPaperLevel?: (isLow: boolean) => void,
): StatusCheck {
  let answers: number[] = []
  let faults: Fault[] = []
  let overlooked: Fault | null = null
  let isMarkFaulty = false
  let hasAsked = false
  let marksHeard = 0

  const expected = (): number => notes.current().statusReplies ?? QUERY_COUNT
  const isAnswered = (): boolean => !!notes.current().statusReplies
  const hasAnswer = (): boolean => answers.length >= expected()
  const fault = (): Fault | undefined =>
    faults.find(
      (one) => one !== overlooked && one !== notes.current().falseFault,
    )

  function noteAnswerCount(): void {
    const count = Math.min(QUERY_COUNT, answers.length)
    if (count > (notes.current().statusReplies ?? -1))
      void notes.change({ statusReplies: count })
  }

  socket.onReply(({ kind, bytes }) => {
    if (kind === "automatic") faults = faultsInAutomaticStatus(bytes)
    if (kind === "mark" && notes.current().trustsMarks) {
      marksHeard++
      isMarkFaulty = (bytes[0] & SENSOR_BITS.paperOut) !== 0
      if (isMarkFaulty) faults = ["paperOut"]
    }
    if (kind === "status" && hasAsked) {
      answers.push(bytes[0])
      if (answers.length > QUERY_COUNT) answers.shift()
      if (saysPaperOut(bytes[0]) && !fault()) faults = ["paperOut"]
      // An answer counts however late it is.
      if (notes.current().statusReplies !== null) noteAnswerCount()
    }
  })

  async function startAsking(ahead: Uint8Array = NO_BYTES): Promise<void> {
    answers = []
    hasAsked = true
    if (isAnswered()) faults = []
    await socket.write(joinBytes([ahead, STATUS_QUERIES]))
  }

  function readAnswers(): void {
    faults = faultsInStatus(answers)
    const { falseFault } = notes.current()
    if (falseFault && !faults.includes(falseFault))
      void notes.change({ falseFault: null })
    if (faults.length === 0) onPaperLevel?.(answers.some(saysPaperLow))
  }

  async function ask(ahead?: Uint8Array): Promise<void> {
    await startAsking(ahead)
    await socket.until(hasAnswer, isAnswered() ? ANSWER_MS : FIRST_ANSWER_MS)
    noteAnswerCount()
    if (isAnswered() && hasAnswer()) readAnswers()
  }

  function requireNoFault(): void {
    const found = fault()
    if (found) throw new Failure(found)
  }

  function giveUp(): Failure {
    if (faults.length > 0) {
      void notes.change({ falseFault: null })
      return new Failure(faults[0])
    }
    // If it has changed for good, the next connection finds that out.
    void notes.change({ statusReplies: null, trustsMarks: false })
    socket.close()
    return new Failure("stalled")
  }

  async function awaitAnswer(): Promise<void> {
    let isRepeated = false
    for (let tries = 1; ; tries++) {
      const heard = marksHeard
      if (await socket.until(hasAnswer, ANSWER_MS)) break
      if (marksHeard > heard) return
      if (tries === TRIES) throw giveUp()
      isRepeated = true
      await socket.write(STATUS_QUERIES)
    }
    if (isRepeated) await socket.pause(SETTLE_MS)
    readAnswers()
  }

  function requireAnswer(): Promise<void> {
    return awaitAnswer().then(requireNoFault)
  }

  return {
    ask,
    startAsking,
    requireAnswer,
    giveUp,
    isAnswered,
    requireNoFault,
    hasFault: () => fault() !== undefined,
    isLastMarkFaulty: () => isMarkFaulty && fault() !== undefined,
    overlook: (one) => void (overlooked = one),
    notePaperMoved() {
      const isProven = notes.current().trustsMarks && !isMarkFaulty
      if (isProven && overlooked && faults.includes(overlooked))
        void notes.change({ falseFault: overlooked })
    },
    async requireReady() {
      if (isAnswered()) return startAsking().then(requireAnswer)
      await ask()
      requireNoFault()
    },
  }
}
