import * as v from "valibot"

import { deviceMoment } from "@/lib/calendar/dates"
import { LANGUAGES } from "@/lib/locales/languages"
import { TREATMENTS } from "@/lib/raster/picture"
import { defaultSettings, settingsSchema } from "@/lib/settings"
import { composeOrder } from "@/lib/slip/compose"
import { defaultTextOptionsSchema } from "@/lib/slip/default-text-options"
import type { OrderOptions } from "@/lib/slip/slip"
import { withValidFields } from "@/lib/valid-fields"

const setting = settingsSchema.entries

const optionsSchema = v.object({
  fontSize: setting.fontSize,
  align: setting.align,
  strictMode: setting.strictMode,
  strictQuality: setting.strictQuality,
  tidyLayout: setting.tidyLayout,
  obeysCutLines: v.boolean(),
  treatment: v.picklist(TREATMENTS),
  language: v.picklist(LANGUAGES),
  dateEnabled: setting.dateEnabled,
  date: v.string(),
  time: v.string(),
  ...defaultTextOptionsSchema.entries,
  number: v.nullable(setting.nextSlipNumber),
  numberDigits: setting.slipNumberDigits,
  numberEachCopy: setting.numberEachCopy,
})

export type StoredOptions = {
  options: OrderOptions
  /** Defaults stand in for some, so the slip would not print as it did. */
  isDamaged?: true
}

export function readOptions(json: string): StoredOptions {
  const stored = v.safeParse(v.pipe(v.string(), v.parseJson()), json).output
  const whole = v.safeParse(optionsSchema, stored)
  if (whole.success) return { options: whole.output }
  const plain = composeOrder(
    { kind: "text", content: "", imagePath: null },
    defaultSettings(false),
    deviceMoment(),
    "en",
  )
  const options = withValidFields(optionsSchema, stored, plain.options)
  return { options, isDamaged: true }
}
