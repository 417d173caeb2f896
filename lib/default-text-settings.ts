import * as v from "valibot"

import {
  type Alignment,
  ALIGNMENTS,
  FONT_SIZES,
  type FontSize,
} from "@/lib/geometry"
import { exceeds, LIMITS, MAX_NUMBER_DIGITS } from "@/lib/limits"
import { isBlank } from "@/lib/text"
import { between } from "@/lib/valid-fields"

export const ENDS = ["top", "bottom"] as const
export type End = (typeof ENDS)[number]

export const PICTURE_SIZES = ["small", "medium", "full"] as const
export type PictureSize = (typeof PICTURE_SIZES)[number]

export type Look = {
  size: FontSize
  /** Null follows the print's alignment. */
  align: Alignment | null
  bold: boolean
  largeFirstLine: boolean
  divider: boolean
  pictureSize: PictureSize
}

const textWithin = (limit: number): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.check((text) => !exceeds(text, limit)),
  )

const PLAIN_LOOK: Look = {
  size: "S",
  align: null,
  bold: false,
  largeFirstLine: false,
  divider: false,
  pictureSize: "medium",
}

const look = v.object({
  size: v.fallback(v.picklist(FONT_SIZES), PLAIN_LOOK.size),
  align: v.fallback(v.nullable(v.picklist(ALIGNMENTS)), PLAIN_LOOK.align),
  bold: v.fallback(v.boolean(), PLAIN_LOOK.bold),
  largeFirstLine: v.fallback(v.boolean(), PLAIN_LOOK.largeFirstLine),
  divider: v.fallback(v.boolean(), PLAIN_LOOK.divider),
  pictureSize: v.fallback(v.picklist(PICTURE_SIZES), PLAIN_LOOK.pictureSize),
})

/** The part of the settings that the default text editor changes. */
export const defaultTextSchema = v.object({
  defaultText: textWithin(LIMITS.defaultText),
  defaultTextPicture: v.nullable(v.string()),
  defaultTextQr: textWithin(LIMITS.qr),
  defaultTextLook: look,
  secondText: textWithin(LIMITS.defaultText),
  secondTextPicture: v.nullable(v.string()),
  secondTextQr: textWithin(LIMITS.qr),
  secondTextLook: look,
  defaultTextEnabled: v.boolean(),
  defaultTextPosition: v.picklist(ENDS),
  nextSlipNumber: between(0, Number.MAX_SAFE_INTEGER),
  /** A shorter number gets zeros in front. */
  slipNumberDigits: between(1, MAX_NUMBER_DIGITS),
  numberEachCopy: v.boolean(),
  amountInPaymentCode: v.boolean(),
  /** `{copyname}` on each copy. Null gives two names in the app's language. */
  copyNames: v.nullable(
    v.pipe(
      v.array(v.string()),
      v.check(
        (names) => !exceeds(names.join("\n"), LIMITS.defaultText),
        `Expected at most ${LIMITS.defaultText} characters in all`,
      ),
    ),
  ),
})

export type DefaultTextSettings = v.InferOutput<typeof defaultTextSchema>

export const NO_DEFAULT_TEXT: DefaultTextSettings = {
  defaultText: "",
  defaultTextPicture: null,
  defaultTextQr: "",
  defaultTextLook: PLAIN_LOOK,
  secondText: "",
  secondTextPicture: null,
  secondTextQr: "",
  secondTextLook: PLAIN_LOOK,
  defaultTextEnabled: true,
  defaultTextPosition: "top",
  nextSlipNumber: 1,
  slipNumberDigits: 1,
  numberEachCopy: false,
  amountInPaymentCode: false,
  copyNames: null,
}

/** The keys of the two default texts. Their other settings start with these. */
export const DEFAULT_TEXTS = ["defaultText", "secondText"] as const
export type DefaultTextKey = (typeof DEFAULT_TEXTS)[number]

/** Which of the two default texts prints at this end of the slip. */
export function keyAt(end: End, settings: DefaultTextSettings): DefaultTextKey {
  return end === settings.defaultTextPosition ? "defaultText" : "secondText"
}

export const otherEnd = (end: End): End => (end === "top" ? "bottom" : "top")

export function endOf(key: DefaultTextKey, settings: DefaultTextSettings): End {
  const position = settings.defaultTextPosition
  return key === "defaultText" ? position : otherEnd(position)
}

export function isEmpty(
  key: DefaultTextKey,
  settings: DefaultTextSettings,
): boolean {
  return (
    !settings[`${key}Picture`] && isBlank(settings[key] + settings[`${key}Qr`])
  )
}

/**
 * The looks that a shop starts with, or null if it has a default text or has
 * chosen a look. They are not the defaults, which job files print with.
 */
export function firstLooks(
  settings: DefaultTextSettings,
): Partial<DefaultTextSettings> | null {
  const isPlain = (chosen: Look): boolean =>
    Object.entries(PLAIN_LOOK).every(
      ([name, value]) => chosen[name as keyof Look] === value,
    )
  const isNew = DEFAULT_TEXTS.every(
    (key) => isEmpty(key, settings) && isPlain(settings[`${key}Look`]),
  )
  const centred: Look = { ...PLAIN_LOOK, align: "center", divider: true }
  return isNew ? { defaultTextLook: centred, secondTextLook: centred } : null
}
