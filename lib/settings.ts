import * as v from "valibot"

import { DATE_FORMATS } from "@/lib/calendar/dates"
import {
  type Alignment,
  ALIGNMENTS,
  BLADE_LINES,
  FONT_SIZES,
  type FontSize,
  PAPER_WIDTHS,
} from "@/lib/geometry"
import {
  exceeds,
  LIMITS,
  MAX_COPIES,
  MAX_FEED_LINES,
  MAX_NUMBER_DIGITS,
} from "@/lib/limits"
import { LANGUAGES } from "@/lib/locales/languages"
import { firstLine, isBlank } from "@/lib/text"

export const PACES = ["normal", "fast", "careful"] as const
export type Pace = (typeof PACES)[number]

export const CODE_PAGES = [
  437, 850, 852, 858, 860, 862, 863, 865, 866, 1251, 1252, 1255,
] as const
export type CodePage = (typeof CODE_PAGES)[number]

export const PICTURE_SIZES = ["small", "medium", "full"] as const
export type PictureSize = (typeof PICTURE_SIZES)[number]

/** How a default text is set. */
export type Look = {
  size: FontSize
  /** Null follows the print's alignment. */
  align: Alignment | null
  bold: boolean
  largeFirstLine: boolean
  divider: boolean
  pictureSize: PictureSize
}

const integer = v.pipe(v.number(), v.integer())
const between = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(integer, v.minValue(least), v.maxValue(most))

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

/** The settings that each printer remembers for itself. */
export const profileSchema = v.object({
  paperWidthDots: v.picklist(PAPER_WIDTHS),
  cutAtEnd: v.boolean(),
  codePage: v.picklist(CODE_PAGES),
  codeTable: v.nullable(between(0, 255)),
  pace: v.picklist(PACES),
})

export const settingsSchema = v.object({
  ...profileSchema.entries,
  /** The address of the printer whose profile the fields above are. */
  profileOf: v.nullable(v.string()),
  /** The profiles of the other printers, by address. */
  otherProfiles: v.record(v.string(), profileSchema),
  feedLines: between(0, MAX_FEED_LINES),
  waitBetweenCopies: v.boolean(),
  defaultText: textWithin(LIMITS.defaultText),
  defaultTextPicture: v.nullable(v.string()),
  defaultTextQr: textWithin(LIMITS.qr),
  defaultTextLook: look,
  secondText: textWithin(LIMITS.defaultText),
  secondTextPicture: v.nullable(v.string()),
  secondTextQr: textWithin(LIMITS.qr),
  secondTextLook: look,
  defaultTextEnabled: v.boolean(),
  defaultTextPosition: v.picklist(["top", "bottom"]),
  nextSlipNumber: between(0, Number.MAX_SAFE_INTEGER),
  /** A shorter number gets zeros in front. */
  slipNumberDigits: between(1, MAX_NUMBER_DIGITS),
  numberEachCopy: v.boolean(),
  dateEnabled: v.boolean(),
  dateFormat: v.picklist(DATE_FORMATS),
  fontSize: v.picklist(FONT_SIZES),
  align: v.picklist(ALIGNMENTS),
  copies: v.pipe(
    integer,
    v.toMinValue(1 as number),
    v.toMaxValue(MAX_COPIES as number),
  ),
  strictMode: v.boolean(),
  strictQuality: v.picklist(["medium", "high"]),
  tidyLayout: v.boolean(),
  strictHintDismissed: v.boolean(),
  autoConnect: v.boolean(),
  language: v.nullable(v.picklist(LANGUAGES)),
  /** Stored settings were found damaged, and the user has yet to be told. */
  wereDamaged: v.boolean(),
})

export type Profile = v.InferOutput<typeof profileSchema>
export type Settings = v.InferOutput<typeof settingsSchema>

export const DEFAULT_PROFILE: Profile = {
  paperWidthDots: 384,
  cutAtEnd: false,
  codePage: 437,
  codeTable: null,
  pace: "normal",
}

export function defaultSettings(isRightToLeft: boolean): Settings {
  return {
    ...DEFAULT_PROFILE,
    profileOf: null,
    otherProfiles: {},
    feedLines: 4,
    waitBetweenCopies: false,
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
    dateEnabled: false,
    dateFormat: "dd/MM/yyyy HH:mm",
    fontSize: "S",
    align: isRightToLeft ? "right" : "left",
    copies: 1,
    strictMode: false,
    strictQuality: "medium",
    tidyLayout: true,
    strictHintDismissed: false,
    autoConnect: true,
    language: null,
    wereDamaged: false,
  }
}

export function cutsIntoSlip({ cutAtEnd, feedLines }: Settings): boolean {
  return cutAtEnd && feedLines < BLADE_LINES
}

/** The keys of the two default texts. Their other settings start with these. */
export const DEFAULT_TEXTS = ["defaultText", "secondText"] as const
export type DefaultTextKey = (typeof DEFAULT_TEXTS)[number]

/** What the default text holds, in a line. Empty if it holds nothing. */
export function defaultTextSummary(
  settings: Settings,
  t: (key: "kind.image" | "kind.qr") => string,
): string {
  const holds = (part: "Picture" | "Qr"): boolean =>
    DEFAULT_TEXTS.some((key) => !isBlank(settings[`${key}${part}`] ?? ""))
  return [
    firstLine(settings.defaultText) || firstLine(settings.secondText),
    holds("Picture") && t("kind.image"),
    holds("Qr") && t("kind.qr"),
  ]
    .filter(Boolean)
    .join(" · ")
}
