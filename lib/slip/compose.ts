import { type Moment, timePatternOf, writeMoment } from "@/lib/dates"
import { charsetOf } from "@/lib/escpos/code-pages"
import type { Setup } from "@/lib/escpos/encoder"
import { cleanText } from "@/lib/layout/clean-text"
import type { Language } from "@/lib/locales/languages"
import type { Look, Settings } from "@/lib/settings"
import { fillFields } from "@/lib/slip/default-text"
import type { Content, DefaultText, Slip } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"

type DefaultTexts = { top: DefaultText | null; bottom: DefaultText | null }

function defaultTextsOf(settings: Settings): DefaultTexts {
  const withLook = (text: string, look: Look): DefaultText | null =>
    settings.defaultTextEnabled && !isBlank(text) ? { ...look, text } : null
  const first = withLook(settings.defaultText, settings.defaultTextLook)
  const second = withLook(settings.secondText, settings.secondTextLook)
  return settings.defaultTextPosition === "top"
    ? { top: first, bottom: second }
    : { top: second, bottom: first }
}

/** A new slip, with no number yet. */
export function composeSlip(
  { kind, content, imagePath, treatment = "auto" }: Content,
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
    ...{ kind, content, imagePath },
    copies: settings.copies,
    options: {
      ...{ fontSize, align, strictMode, strictQuality, dateEnabled },
      ...{ tidyLayout: settings.tidyLayout, treatment, language },
      ...defaultTextsOf(settings),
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
