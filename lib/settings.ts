import * as v from "valibot"

import { DATE_FORMATS } from "@/lib/calendar/dates"
import { defaultTextSchema, NO_DEFAULT_TEXT } from "@/lib/default-text-settings"
import {
  ALIGNMENTS,
  BLADE_LINES,
  FONT_SIZES,
  PAPER_WIDTHS,
  type PaperWidth,
} from "@/lib/geometry"
import { MAX_COPIES, MAX_FEED_LINES } from "@/lib/limits"
import { LANGUAGES } from "@/lib/locales/languages"
import { between, integer, withValidFields } from "@/lib/valid-fields"

export const PACES = ["normal", "fast", "careful"] as const
export type Pace = (typeof PACES)[number]

export const ROLL_MM: Record<PaperWidth, number> = { 384: 58, 512: 80, 576: 80 }

/** `GS v 0`, or `ESC * 33` for printers that lack it. */
export const PICTURE_COMMAND_NAMES = ["raster", "columns"] as const
export type PictureCommand = (typeof PICTURE_COMMAND_NAMES)[number]

export const CODE_PAGES = [
  437, 850, 852, 858, 860, 862, 863, 865, 866, 1251, 1252, 1255,
] as const
export type CodePage = (typeof CODE_PAGES)[number]

/** The settings that each printer remembers for itself. */
export const profileSchema = v.object({
  paperWidthDots: v.picklist(PAPER_WIDTHS),
  cutAtEnd: v.boolean(),
  codePage: v.picklist(CODE_PAGES),
  codeTable: v.nullable(between(0, 255)),
  pace: v.picklist(PACES),
  pictureCommand: v.picklist(PICTURE_COMMAND_NAMES),
  /** Its own text or sizes cannot be used, so every line is drawn. */
  drawsAllText: v.boolean(),
  wasCheckOffered: v.boolean(),
})

export const settingsSchema = v.object({
  ...profileSchema.entries,
  feedLines: between(0, MAX_FEED_LINES),
  waitBetweenCopies: v.boolean(),
  ...defaultTextSchema.entries,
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
  /** The user chose Disconnect, and has not connected or printed since. */
  staysDisconnected: v.boolean(),
  language: v.nullable(v.picklist(LANGUAGES)),
  /** Stored settings were found damaged, and the user has yet to be told. */
  wereDamaged: v.boolean(),
})

export type Profile = v.InferOutput<typeof profileSchema>
export type Settings = v.InferOutput<typeof settingsSchema> & {
  /** The printer whose profile is in force. Null until one has been connected. */
  printerAddress: string | null
}

export const DEFAULT_PROFILE: Profile = {
  paperWidthDots: 384,
  cutAtEnd: false,
  codePage: 437,
  codeTable: null,
  pace: "normal",
  pictureCommand: "raster",
  drawsAllText: false,
  wasCheckOffered: false,
}

/** The profile among settings or stored JSON. A bad field takes its default. */
export function profileIn(value: unknown): Profile {
  return withValidFields(profileSchema, value, DEFAULT_PROFILE)
}

export function defaultSettings(isRightToLeft: boolean): Settings {
  return {
    ...DEFAULT_PROFILE,
    printerAddress: null,
    feedLines: 4,
    waitBetweenCopies: false,
    ...NO_DEFAULT_TEXT,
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
    staysDisconnected: false,
    language: null,
    wereDamaged: false,
  }
}

export function cutsIntoSlip({ cutAtEnd, feedLines }: Settings): boolean {
  return cutAtEnd && feedLines < BLADE_LINES
}
