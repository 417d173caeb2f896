import * as v from "valibot"

import { DATE_FORMATS } from "@/lib/dates"
import {
  type Alignment,
  ALIGNMENTS,
  BLADE_LINES,
  FONT_SIZES,
  type FontSize,
  PAPER_WIDTHS,
} from "@/lib/geometry"
import { exceeds, LIMITS, MAX_COPIES, MAX_FEED_LINES } from "@/lib/limits"
import { LANGUAGES } from "@/lib/locales/languages"
import { firstLine } from "@/lib/text"

export const PACES = ["normal", "fast", "careful"] as const
export type Pace = (typeof PACES)[number]

export const CODE_PAGES = [
  437, 850, 852, 858, 860, 862, 863, 865, 866, 1251, 1252, 1255,
] as const
export type CodePage = (typeof CODE_PAGES)[number]

/** How a default text is set. */
export type Look = {
  size: FontSize
  /** Null follows the print's alignment. */
  align: Alignment | null
  bold: boolean
  largeFirstLine: boolean
  divider: boolean
}

const integer = v.pipe(v.number(), v.integer())
const between = (least: number, most: number): v.GenericSchema<number> =>
  v.pipe(integer, v.minValue(least), v.maxValue(most))

const defaultText = v.pipe(
  v.string(),
  v.check((text) => !exceeds(text, LIMITS.defaultText)),
)

const PLAIN_LOOK: Look = {
  size: "S",
  align: null,
  bold: false,
  largeFirstLine: false,
  divider: false,
}

const look = v.object({
  size: v.fallback(v.picklist(FONT_SIZES), PLAIN_LOOK.size),
  align: v.fallback(v.nullable(v.picklist(ALIGNMENTS)), PLAIN_LOOK.align),
  bold: v.fallback(v.boolean(), PLAIN_LOOK.bold),
  largeFirstLine: v.fallback(v.boolean(), PLAIN_LOOK.largeFirstLine),
  divider: v.fallback(v.boolean(), PLAIN_LOOK.divider),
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
  feedLines: between(0, MAX_FEED_LINES),
  waitBetweenCopies: v.boolean(),
  defaultText: defaultText,
  defaultTextLook: look,
  secondText: defaultText,
  secondTextLook: look,
  defaultTextEnabled: v.boolean(),
  defaultTextPosition: v.picklist(["top", "bottom"]),
  nextSlipNumber: between(0, Number.MAX_SAFE_INTEGER),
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
    feedLines: 4,
    waitBetweenCopies: false,
    defaultText: "",
    defaultTextLook: PLAIN_LOOK,
    secondText: "",
    secondTextLook: PLAIN_LOOK,
    defaultTextEnabled: true,
    defaultTextPosition: "top",
    nextSlipNumber: 1,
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
  }
}

export function cutsIntoSlip({ cutAtEnd, feedLines }: Settings): boolean {
  return cutAtEnd && feedLines < BLADE_LINES
}

/** The first line of the default text. Empty if none is written. */
export function defaultTextSummary({
  defaultText,
  secondText,
}: Settings): string {
  return firstLine(defaultText) || firstLine(secondText)
}
