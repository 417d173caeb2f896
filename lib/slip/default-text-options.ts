import * as v from "valibot"

import { type Moment, writeMoment } from "@/lib/calendar/dates"
import {
  type DefaultTextKey,
  defaultTextSchema,
  isEmpty,
  keyAt,
} from "@/lib/default-text-settings"
import type { Language } from "@/lib/locales/languages"
import { createTranslator } from "@/lib/locales/translator"
import type { Settings } from "@/lib/settings"

const setting = defaultTextSchema.entries

const defaultText = v.object({
  ...setting.defaultTextLook.entries,
  /** The path of the picture above the text. */
  picture: setting.defaultTextPicture,
  text: v.string(),
  /** The content of the QR code below the text. */
  qr: v.string(),
})

/** What a slip stores in order to print its default text again. */
export const defaultTextOptionsSchema = v.object({
  top: v.nullable(defaultText),
  bottom: v.nullable(defaultText),
  /** `{date}` in a text that also has `{time}`. */
  dateAlone: v.string(),
  /** Null on a slip older than `{copyname}` and `{amount}`, which it prints as typed. */
  copyNames: v.nullable(v.array(v.string())),
  amountInPaymentCode: v.boolean(),
})

/** A default text at one end of a slip, its fields not yet filled in. */
export type DefaultText = v.InferOutput<typeof defaultText>
export type DefaultTextOptions = v.InferOutput<typeof defaultTextOptionsSchema>

const translator = createTranslator()

export function copyNamesOf(
  settings: Pick<Settings, "copyNames">,
  language: Language,
): string[] {
  const t = translator.getFixedT(language)
  return (
    settings.copyNames ?? [
      t("defaultText.customerCopy"),
      t("defaultText.shopCopy"),
    ]
  )
}

function defaultTextOf(
  settings: Settings,
  key: DefaultTextKey,
): DefaultText | null {
  if (!settings.defaultTextEnabled || isEmpty(key, settings)) return null
  return {
    ...settings[`${key}Look`],
    picture: settings[`${key}Picture`],
    text: settings[key],
    qr: settings[`${key}Qr`],
  }
}

export function defaultTextOptions(
  settings: Settings,
  now: Moment,
  language: Language,
): DefaultTextOptions {
  const dayPattern = settings.dateFormat.replace(/ hh:mm.*/i, "")
  return {
    top: defaultTextOf(settings, keyAt("top", settings)),
    bottom: defaultTextOf(settings, keyAt("bottom", settings)),
    dateAlone: writeMoment(now, dayPattern, language),
    copyNames: copyNamesOf(settings, language),
    amountInPaymentCode: settings.amountInPaymentCode,
  }
}
