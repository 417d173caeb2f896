import { type Moment, timePatternOf, writeMoment } from "@/lib/calendar/dates"
import { charsetOf } from "@/lib/escpos/code-pages"
import type { Setup } from "@/lib/escpos/encoder"
import { cleanText } from "@/lib/markup/clean-text"
import type { Language } from "@/lib/locales/languages"
import type { Settings } from "@/lib/settings"
import { filledTexts } from "@/lib/slip/default-text-fields"
import { defaultTextOptions } from "@/lib/slip/default-text-options"
import type { Content, Order } from "@/lib/slip/slip"
import { slipsOf } from "@/lib/slip/slips"

/** A new slip, with no number yet. */
export function composeOrder(
  { kind, content, imagePath, treatment = "auto" }: Content,
  settings: Settings,
  now: Moment,
  language: Language,
): Order {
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
      obeysCutLines: settings.tidyLayout,
      treatment,
      language,
      dateEnabled: settings.dateEnabled,
      ...defaultTextOptions(settings, now, language),
      date: writeMoment(now, dateFormat, language),
      time: writeMoment(now, timePatternOf(dateFormat), language),
      number: null,
      numberDigits: settings.slipNumberDigits,
      numberEachCopy: settings.numberEachCopy,
    },
  }
}

export function withNumber<Some extends Order>(
  order: Some,
  number: number | null,
): Some {
  return { ...order, options: { ...order.options, number } }
}

/** Whether the Strict hint applies: the slip has text that the code page lacks. */
export function outgrowsCodePage(order: Order, setup: Setup): boolean {
  const { kind, content, options } = order
  const { dateEnabled, date, strictMode } = options
  const texts = [
    kind === "text" && content,
    ...slipsOf(order).slice(0, order.copies).flatMap(filledTexts),
    dateEnabled && date,
  ]
  const { lacks } = charsetOf(setup.codePage)
  return (
    !strictMode &&
    !setup.drawsAllText &&
    texts.some((text) => text && lacks.test(cleanText(text)))
  )
}
