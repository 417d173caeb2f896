import type { Clock } from "@/lib/clock"
import { type Clearing, createClearing } from "@/lib/sending/clearing"
import type { LearnedStore } from "@/lib/sending/learned"
import { createMarkCheck } from "@/lib/sending/pacing/mark-check"
import { PACE_LIMITS } from "@/lib/sending/pacing/paces"
import {
  createPacer,
  type Pacer,
  type PacerParts,
} from "@/lib/sending/pacing/pacer"
import { createSocket, type Port } from "@/lib/sending/pacing/socket"
import { createStatusCheck } from "@/lib/sending/pacing/status-check"
import type { Pace } from "@/lib/settings"

export type PrinterContext = {
  clock: Clock
  learned?: LearnedStore
  notes?: LearnedStore
  pace(): Pace
  /** When an earlier connection could last have sent anything. */
  lastOpenAt?: number
  onPaperLevel?(isLow: boolean): void
}

/** The parts that serve one connection. */
export type ConnectedPrinter = PacerParts & {
  pacer: Pacer
  clearing: Clearing
  /** Clears the printer if need be and, once, asks what it answers. */
  prepare(): Promise<void>
  /** Prepares it, and rejects if it reports a fault or has fallen silent. */
  requireReady(): Promise<void>
}

export function connectPrinter(
  port: Port,
  context: PrinterContext,
): ConnectedPrinter {
  const { clock, pace, lastOpenAt, onPaperLevel } = context
  const notes = (context.learned ?? context.notes)!
  const socket = createSocket(port, clock)
  const status = createStatusCheck(socket, notes, onPaperLevel)
  const marks = createMarkCheck(socket, status, notes)
  const parts: PacerParts = {
    socket,
    status,
    marks,
    notes,
    clock,
    limits: () => PACE_LIMITS[pace()],
  }
  const pacer = createPacer(parts)
  const clearing = createClearing(pacer, parts, lastOpenAt ?? -Infinity)
  let isProbed = false

  async function prepare(): Promise<void> {
    await clearing.clear()
    if (!isProbed) await marks.probe()
    isProbed = true
  }

  return {
    ...parts,
    pacer,
    clearing,
    prepare,
    async requireReady() {
      await prepare()
      await status.requireReady()
    },
  }
}
