import { type Moment, timePatternOf, writeMoment } from "@/lib/calendar/dates"
import { charsetOf } from "@/lib/escpos/code-pages"
import type { Setup } from "@/lib/escpos/encoder"
import { cleanText } from "@/lib/layout/clean-text"
import type { Language } from "@/lib/locales/languages"
import type { DefaultTextKey } from "@/lib/default-text-settings"
import type { Settings } from "@/lib/settings"
import { fillFields } from "@/lib/slip/default-text"
import type { Content, DefaultText, Slip } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"

type DefaultTexts = { top: DefaultText | null; bottom: DefaultText | null }

function defaultTextOf(
  settings: Settings,
  key: DefaultTextKey,
): DefaultText | null {
  const text = settings[key]
  const picture = settings[`${key}Picture`]
  const qr = settings[`${key}Qr`]
  const isEmpty = !picture && isBlank(text) && isBlank(qr)
  if (isEmpty || !settings.defaultTextEnabled) return null
  return { ...settings[`${key}Look`], picture, text, qr }
}

function defaultTextsOf(settings: Settings): DefaultTexts {
  const first = defaultTextOf(settings, "defaultText")
  const second = defaultTextOf(settings, "secondText")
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
  const { dateFormat } = settings
  return {
    kind,
    content,
    imagePath,
    copies: settings.copies,
    options: {
      fontSize: settings.fontSize,
      align: settings.align,
      strictMode: settings.strictMode,
      strictQuality: settings.strictQuality,
      tidyLayout: settings.tidyLayout,
      treatment,
      language,
      dateEnabled: settings.dateEnabled,
      ...defaultTextsOf(settings),
      date: writeMoment(now, dateFormat, language),
      time: writeMoment(now, timePatternOf(dateFormat), language),
      number: null,
      numberDigits: settings.slipNumberDigits,
      numberEachCopy: settings.numberEachCopy,
      firstCopy: 1,
    },
  }
}

export function withNumber<Some extends Slip>(
  slip: Some,
  number: number,
): Some {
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
