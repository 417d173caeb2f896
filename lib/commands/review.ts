import { explainBytes, type Meaning } from "@/lib/commands/explain"
import { parseCommand, type Parsed, toHex } from "@/lib/commands/parse"
import { queriesIn } from "@/lib/commands/reply"
import { findRewrites } from "@/lib/commands/rewrite"
import { findWarnings, type Warning } from "@/lib/commands/warnings"
import type { Message } from "@/lib/message"
import type { CodePage } from "@/lib/settings"

/** A value to put in place of the typed one, if the user agrees. */
export type Offer = { hex: string; notation: Message; meanings: Meaning[] }

export type Review = {
  parsed: Parsed
  meanings: Meaning[]
  warnings: Warning[]
  /** The most likely first. */
  offers: Offer[]
  /** Such as the m of `ESC p m`, which the user must replace with a number. */
  placeholders: string[]
  /** False for a command that would spoil the print it is attached to. */
  attachable: boolean
  /** Whether it has an effect on prints only when attached to them. */
  suggestAttach: boolean
  permanent: boolean
  expectsReply: boolean
}

/** All that the editor says about a value as it is typed. */
export function reviewCommand(value: string, codePage: CodePage): Review {
  const parsed = parseCommand(value)
  const bytes = parsed.ok ? parsed.bytes : new Uint8Array(0)
  const { readings, placeholders } = findRewrites(value, codePage)
  const warnings = findWarnings(bytes)
  const warns = (code: Warning["code"]): boolean =>
    warnings.some((warning) => warning.code === code)
  const attachable = parsed.ok && !warns("missingBytes") && !warns("noLineFeed")

  return {
    parsed,
    meanings: explainBytes(bytes, codePage),
    warnings,
    offers: readings.map((reading) => ({
      hex: toHex(reading.bytes),
      notation: reading.notation,
      meanings: explainBytes(reading.bytes, codePage),
    })),
    placeholders,
    attachable,
    suggestAttach: attachable && warns("undoneByNextPrint"),
    permanent: warns("permanent"),
    expectsReply: queriesIn(bytes).length > 0,
  }
}
