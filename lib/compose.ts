import { parseCommand } from "@/lib/commands/parse"
import { type Moment, timePatternOf, writeMoment } from "@/lib/dates"
import type { Language } from "@/lib/languages"
import { fillFields } from "@/lib/print/banner"
import { joinBytes } from "@/lib/print/bytes"
import { cleanText, isBlank } from "@/lib/print/clean-text"
import { charsetOf } from "@/lib/print/code-pages"
import type { Banner, Content, Look, Setup, Slip } from "@/lib/print/slip"
import type { Settings } from "@/lib/settings"
import type { Attachment, CustomCommand, HistoryEntry } from "@/lib/types"

type Banners = { top: Banner | null; bottom: Banner | null }

function bannersOf(settings: Settings): Banners {
  const banner = (text: string, look: Look): Banner | null =>
    settings.defaultTextEnabled && !isBlank(text) ? { ...look, text } : null
  const first = banner(settings.defaultText, settings.defaultTextLook)
  const second = banner(settings.secondText, settings.secondTextLook)
  return settings.defaultTextPosition === "top"
    ? { top: first, bottom: second }
    : { top: second, bottom: first }
}

/** A new slip, with no number yet. */
export function composeSlip(
  content: Content,
  settings: Settings,
  now: Moment,
  language: Language,
): Slip {
  const {
    fontSize,
    align,
    strictMode,
    strictQuality,
    dateEnabled,
    dateFormat,
  } = settings
  return {
    ...content,
    copies: settings.copies,
    options: {
      ...{ fontSize, align, strictMode, strictQuality, dateEnabled },
      ...bannersOf(settings),
      date: writeMoment(now, dateFormat, language),
      time: writeMoment(now, timePatternOf(dateFormat), language),
      number: null,
      firstCopy: 1,
      isReprint: false,
    },
  }
}

export function withNumber(slip: Slip, number: number): Slip {
  return { ...slip, options: { ...slip.options, number } }
}

export function reprintOf({
  kind,
  content,
  imagePath,
  copies,
  options,
}: Slip): Slip {
  return {
    kind,
    content,
    imagePath,
    copies,
    options: { ...options, isReprint: true },
  }
}

/** How many copies "print the rest" would print. Zero where it is not offered. */
export function copiesLeft({
  copies,
  copiesSent,
  restTaken,
}: HistoryEntry): number {
  return copiesSent > 0 && !restTaken ? copies - copiesSent : 0
}

export function restOf(entry: HistoryEntry): Slip {
  const { options, copies, copiesSent } = entry
  return {
    ...reprintOf(entry),
    copies: copies - copiesSent,
    options: { ...options, firstCopy: options.firstCopy + copiesSent },
  }
}

export function composeSetup(
  settings: Settings,
  commands: CustomCommand[],
): Setup {
  const attached = (attachment: Attachment): Uint8Array =>
    joinBytes(
      commands
        .filter((command) => command.attachment === attachment)
        .map((command) => parseCommand(command.value))
        .flatMap((parsed) => (parsed.ok ? [parsed.bytes] : [])),
    )
  const { paperWidthDots, codePage, codeTable, feedLines, cutAtEnd, pace } =
    settings
  return {
    ...{ paperWidthDots, codePage, codeTable, feedLines, cutAtEnd, pace },
    beforeCopy: attached("beforeCopy"),
    afterJob: attached("afterJob"),
  }
}

/** Whether the Strict hint applies: the slip has text that the code page lacks. */
export function outgrowsCodePage(slip: Slip, setup: Setup): boolean {
  const { kind, content, options } = slip
  const { top, bottom, dateEnabled, date, strictMode } = options
  const texts = [
    kind === "text" && content,
    top && fillFields(top.text, slip, 0),
    bottom && fillFields(bottom.text, slip, 0),
    dateEnabled && date,
  ]
  const { lacks } = charsetOf(setup.codePage)
  return (
    !strictMode && texts.some((text) => text && lacks.test(cleanText(text)))
  )
}
