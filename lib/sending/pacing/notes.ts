import type { Fault } from "@/lib/escpos/status"

/** What is remembered about a printer from one connection to the next. */
export type PrinterNotes = {
  /** How many of the two status queries it answers. Null if never asked. */
  statusReplies: number | null
  /** Its marks have been seen to wait for the paper. */
  trustsMarks: boolean
  /** It reports this fault, and has been seen to print all the same. */
  falseFault: Fault | null
  /** It may be waiting for the rest of a band or a command. */
  needsClearing: boolean
  /** What an unfinished command of the user's still lacks. */
  missingBytes: number
  /** Its paper may hold part of a slip, which has not been fed out. */
  needsFeed: boolean
}

export const NEW_PRINTER: PrinterNotes = {
  statusReplies: null,
  trustsMarks: false,
  falseFault: null,
  needsClearing: false,
  missingBytes: 0,
  needsFeed: false,
}

export type NoteStore = {
  current(): PrinterNotes
  /** Takes effect at once, and resolves when it is saved. */
  change(change: Partial<PrinterNotes>): Promise<void>
}

export function createNoteStore(
  notes: PrinterNotes,
  save: (notes: PrinterNotes) => Promise<void> = async () => {},
): NoteStore {
  return {
    current: () => notes,
    async change(change) {
      const before = JSON.stringify(notes)
      notes = { ...notes, ...change }
      if (JSON.stringify(notes) !== before) await save(notes)
    },
  }
}
