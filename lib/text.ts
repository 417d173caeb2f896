import { exceeds } from "@/lib/limits"

const SURROGATES = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g

export function dropLoneSurrogates(text: string): string {
  return text.replace(SURROGATES, (found) => (found.length === 2 ? found : ""))
}

const VISIBLE =
  /[^\s\p{Cc}\p{Cs}\p{Default_Ignorable_Code_Point}\ufff9-\ufffc]/u

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text)
}

/** Whether a required field may be saved. */
export function isFilledWithin(text: string, limit: number): boolean {
  return !exceeds(text, limit) && !isBlank(text)
}

export type Selection = { start: number; end: number }

export function caretAt(at: number): Selection {
  return { start: at, end: at }
}

/** Where an edit that turned `before` into `after` ends, in `after`. */
export function endOfChange(before: string, after: string): number {
  const most = Math.min(before.length, after.length)
  let same = 0
  while (same < most && before.at(-1 - same) === after.at(-1 - same)) same++
  return after.length - same
}

/** Puts `piece` in place of the selection, or at the end if there is none. */
export function insertAt(
  text: string,
  selection: Selection | null,
  piece: string,
): { text: string; caret: number } {
  const { start, end } = selection ?? { start: text.length, end: text.length }
  const before = text.slice(0, Math.min(start, end)) + piece
  return {
    text: before + text.slice(Math.max(start, end)),
    caret: before.length,
  }
}

/** Puts `piece` at the end of `text`, starting on a line of its own. */
export function appendLines(text: string, piece: string): string {
  const isParted = text === "" || /[\r\n]$/.test(text) || /^[\r\n]/.test(piece)
  return isParted ? text + piece : `${text}\n${piece}`
}

/**
 * Far more than any field holds: a paste made by mistake. Taking it in would
 * freeze the screen, and Android cannot read back a stored value of 2 MB.
 */
export const FLOOD_LENGTH = 100_000

export function isFlood(text: string): boolean {
  // A platform that cuts text at the limit stops short of half an emoji.
  return text.length >= FLOOD_LENGTH - 1
}
