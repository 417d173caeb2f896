import * as v from "valibot"

import { FAULTS } from "@/lib/escpos/status"
import { between } from "@/lib/valid-fields"

export const learnedSchema = v.object({
  /** How many of the status queries it answers. Null if it was never asked. */
  statusReplies: v.nullable(between(0, 3)),
  /** The byte that it last answered `GS r` with. Null if it never has. */
  markByte: v.nullable(between(0, 0xff)),
  /** How many rows early its marks can be. Null until they are proven. */
  leadRows: v.nullable(between(0, 10000)),
  /** It reports this fault, and has been seen to print all the same. */
  falseFault: v.nullable(v.picklist(FAULTS)),
  /** It may be waiting for the rest of a band or a command. */
  needsClearing: v.boolean(),
  /** What an unfinished command of the user's still lacks. */
  missingBytes: between(0, Number.MAX_SAFE_INTEGER),
  /** Its paper may hold part of a slip, which has not been fed out. */
  needsFeed: v.boolean(),
  /** How long it may need for the bytes that a stopped job left in it. */
  heldMs: between(0, 600000),
})

/** What the sender remembers about a printer from one connection to the next. */
export type Learned = v.InferOutput<typeof learnedSchema>

export const NOTHING_LEARNED: Learned = {
  statusReplies: null,
  markByte: null,
  leadRows: null,
  falseFault: null,
  needsClearing: false,
  missingBytes: 0,
  needsFeed: false,
  heldMs: 0,
}

export type Reports = {
  /** Paper out, an open cover and the like. Null if it was never asked. */
  faults: boolean | null
  /** How far it has printed. */
  progress: boolean
}

/** What a printer can tell the app. */
export function reportsOf({ statusReplies, leadRows }: Learned): Reports {
  return {
    faults: statusReplies === null ? null : statusReplies > 0,
    progress: leadRows !== null,
  }
}

export type LearnedStore = {
  current(): Learned
  /** Takes effect at once, and resolves when it is saved. */
  change(change: Partial<Learned>): Promise<void>
}

export function createLearnedStore(
  learned: Learned,
  save: (learned: Learned) => Promise<void> = async () => {},
): LearnedStore {
  return {
    current: () => learned,
    async change(change) {
      const before = JSON.stringify(learned)
      learned = { ...learned, ...change }
      if (JSON.stringify(learned) !== before) await save(learned)
    },
  }
}
