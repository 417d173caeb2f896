import { joinBytes } from "@/lib/bytes"
import { spell } from "@/lib/escpos/control-codes"
import { MARK } from "@/lib/escpos/status"
import type { NoteStore } from "@/lib/sending/pacing/notes"
import type { Reply } from "@/lib/sending/pacing/replies"
import type { Socket } from "@/lib/sending/pacing/socket"
import type { StatusCheck } from "@/lib/sending/pacing/status-check"

/**
 * Two equal answers show that the command is known: one may be missed, and a
 * stray byte is none. `ESC @` erases the `r` that other printers keep of it.
 */
const PROBE = joinBytes([MARK, MARK, MARK, spell("ESC @")])

const PROBE_WAIT_MS = 50

/** On each connection, so that one missed reply decides nothing. */
const TRIALS = 2

const POLL_MS = 500
const PATIENCE_MS = 2000

/** Learns whether a printer's marks tell how far it has printed. */
export type MarkCheck = {
  /** Asks whether it answers at all, unless that is known. It moves no paper. */
  probe(): Promise<void>
  /** Its answers came through the buffer, so no unfinished command is in there. */
  hasProbeWaited(): boolean
  /** It answers marks, which have not yet been seen to wait, or not to. */
  areUntried(): boolean
  /** Sends a mark and then a status query, behind something that is printing. */
  startTrial(): Promise<void>
  /**
   * Marks wait for the paper if the query was answered first. `paperMs` is how
   * long the printing may take.
   */
  judgeTrial(paperMs: number): Promise<boolean>
}

export function createMarkCheck(
  socket: Socket,
  status: StatusCheck,
  notes: NoteStore,
): MarkCheck {
  let isProbed = false
  let isEchoed = false
  let lastMark: number | null = null
  let failedTrials = 0
  /** What has been heard since the probe or trial, in order of first arrival. */
  const heard = new Set<Reply["kind"]>()

  const areTrusted = (): boolean => notes.current().trustsMarks

  function wasOvertaken(): boolean {
    const order = [...heard]
    return (
      heard.has("status") && order.indexOf("mark") > order.indexOf("status")
    )
  }

  socket.onReply(({ kind, bytes: [byte] }) => {
    heard.add(kind)
    if (kind !== "mark" || !isProbed) return
    isEchoed ||= byte === lastMark && byte < 0x10
    lastMark = byte
  })

  return {
    hasProbeWaited: () => isEchoed && wasOvertaken(),
    areUntried: () =>
      isEchoed && status.isAnswered() && !areTrusted() && failedTrials < TRIALS,
    async probe() {
      if (isEchoed || areTrusted()) return
      isProbed = true
      heard.clear()
      await status.ask(PROBE)
      if (status.isAnswered()) await socket.until(() => isEchoed, PROBE_WAIT_MS)
    },
    startTrial() {
      heard.clear()
      return status.startAsking(MARK)
    },
    async judgeTrial(paperMs) {
      await status.requireAnswer()
      for (let ms = 0; ms < 2 * paperMs + PATIENCE_MS; ms += POLL_MS) {
        if (await socket.until(() => heard.has("mark"), POLL_MS)) break
        await status.requireReady()
      }
      const hasWaited = wasOvertaken()
      if (hasWaited) void notes.change({ trustsMarks: true })
      else failedTrials++
      return hasWaited
    },
  }
}
