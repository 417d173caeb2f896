import { NO_BYTES } from "@/lib/bytes"
import { withCodePage } from "@/lib/commands/code-page"
import type { Attachment } from "@/lib/commands/custom-command"
import { explainBytes, type Meaning } from "@/lib/commands/explain"
import { parseCommand, type Parsed, toHex } from "@/lib/commands/parse"
import { findRewrites, type Rewrite } from "@/lib/commands/rewrite"
import {
  findAttachmentWarnings,
  findSettingWarnings,
  losesSlip,
} from "@/lib/commands/slip-warnings"
import {
  anyHasFlag,
  findWarnings,
  headAfter,
  type Warning,
} from "@/lib/commands/warnings"
import { codeTableOf } from "@/lib/escpos/code-pages"
import { decode, type Token } from "@/lib/escpos/decoder"
import { type Message, say } from "@/lib/message"
import { DEFAULT_PROFILE, type Profile } from "@/lib/settings"

/** A value to put in place of the typed one, if the user agrees. */
export type Offer = { hex: string; notation: Message; meanings: Meaning[] }

export type Review = {
  parsed: Parsed
  meanings: Meaning[]
  warnings: Warning[]
  attachmentWarnings: Warning[]
  /** The most likely first. Several mean that the value is ambiguous. */
  offers: Offer[]
  /** Such as the m of `ESC p m`, which the user must replace with a number. */
  placeholders: string[]
  /** Why it cannot be attached, if it would spoil the print. */
  cannotAttach: Message | null
  permanent: boolean
  expectsReply: boolean
}

/** Typed letters are encoded in the printer's code page, so the offer selects it. */
function offerOf({ bytes, notation }: Rewrite, profile: Profile): Offer {
  const offered =
    codeTableOf(profile) === 0 ? bytes : withCodePage(bytes, profile)
  const meanings = explainBytes(offered, profile.codePage)
  return { hex: toHex(offered), notation, meanings }
}

function whyNotAttach(
  tokens: Token[],
  warnings: Warning[],
  attachment: Attachment,
): Message | null {
  const isUnfinished = warnings.some(
    ({ code }) => code === "missingBytes" || code === "noLineFeed",
  )
  if (isUnfinished) return say("error.attachUnfinished")
  return losesSlip(tokens, attachment) ? say("error.attachLosesSlip") : null
}

/** All that the editor says about a value as it is typed. */
export function reviewCommand(
  value: string,
  profile: Profile = DEFAULT_PROFILE,
  attachment: Attachment = "none",
): Review {
  const { codePage, paperWidthDots } = profile
  const parsed = parseCommand(value)
  const bytes = parsed.ok ? parsed.bytes : NO_BYTES
  const tokens = decode(bytes)
  const head = headAfter(bytes, tokens, paperWidthDots)
  const warnings = findWarnings(bytes, tokens, head)
  const { readings, placeholders } = findRewrites(value, codePage)

  return {
    parsed,
    meanings: explainBytes(bytes, codePage),
    warnings: [...warnings, ...findSettingWarnings(tokens, head, attachment)],
    attachmentWarnings: findAttachmentWarnings(tokens, head, attachment),
    offers: readings.map((reading) => offerOf(reading, profile)),
    placeholders,
    cannotAttach: whyNotAttach(tokens, warnings, attachment),
    permanent: anyHasFlag(tokens, "permanent"),
    expectsReply: anyHasFlag(tokens, "reply"),
  }
}
