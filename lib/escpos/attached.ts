import type { Segment } from "@/lib/escpos/segment"

/** How the printer sets text once the commands before a copy have run. */
export type TextModes = {
  /** The width between the margins. */
  areaDots: number
  /** A character at size S, with its spacing. */
  cell: { width: number; height: number }
  /** The rows that a character takes: its width, if it is turned sideways. */
  glyphRows: number
  lineRows: number
  sideways: boolean
  bold: boolean
  underline: boolean
}

/** The user's commands that go with each print. */
export type Attached = {
  beforeCopy: Segment[]
  /** Before the feed. */
  afterCopy: Segment[]
  /** They start from a printer as the editor assumes it, and leave it so. */
  afterJob: Segment[]
  /** Whether `beforeCopy` may leave the printer on another code page. */
  changesCodeTable: boolean
  /** Whether a copy's commands may leave another line spacing for its feed. */
  changesLineSpacing: boolean
  /** Whether a copy's commands may leave any setting behind. */
  leavesSettings: boolean
  modes: TextModes
}
