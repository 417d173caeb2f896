import type { FailureCode } from "@/lib/failure"
import type { Alignment, FontSize } from "@/lib/geometry"
import { exceeds, LIMITS, MAX_SLIPS } from "@/lib/limits"
import type { Language } from "@/lib/locales/languages"
import type { Treatment } from "@/lib/raster/picture"
import { slipTexts } from "@/lib/slip/cut-lines"
import type { DefaultTextOptions } from "@/lib/slip/default-text-options"
import { isBlank } from "@/lib/text"

export const SLIP_KINDS = ["text", "image", "qr"] as const
export type SlipKind = (typeof SLIP_KINDS)[number]

export type Content = {
  kind: SlipKind
  content: string
  imagePath: string | null
  /** For a picture. Left out, the app picks. */
  treatment?: Treatment
}

export type OrderOptions = DefaultTextOptions & {
  fontSize: FontSize
  align: Alignment
  strictMode: boolean
  strictQuality: "medium" | "high"
  tidyLayout: boolean
  /** `--cut--` ends a slip. Older entries print that line as text. */
  obeysCutLines: boolean
  treatment: Treatment
  /** The app's language when the slip was made. */
  language: Language
  dateEnabled: boolean
  /** The date line and `{date}`, as printed. */
  date: string
  time: string
  /** `{no}` on the first slip. Null until a number is given out. */
  number: number | null
  numberDigits: number
  /** Otherwise the copies of a slip share its number. */
  numberEachCopy: boolean
}

/** All that is needed to print the same slips again, on any paper. */
export type Order = Omit<Content, "treatment"> & {
  /** Of each slip. */
  copies: number
  options: OrderOptions
}

/** One piece of paper. Its `content` is its own part of a batch's text. */
export type Slip = Order & {
  /** As printed. Empty if it has none. */
  number: string
  /** Counts from 1. */
  copy: number
}

/** Why the content cannot be printed, if it cannot. */
export function refusalOf(
  { kind, content, imagePath }: Content,
  obeysCutLines: boolean,
): FailureCode | null {
  if (kind === "image") return imagePath ? null : "empty"
  if (exceeds(content, LIMITS[kind])) return `${kind}TooLong`
  if (kind === "qr" || !obeysCutLines) return isBlank(content) ? "empty" : null
  const { length } = slipTexts(content)
  if (length === 0) return "empty"
  return length > MAX_SLIPS ? "tooManySlips" : null
}

/** The image files that the slip prints. */
export function imagesOf({ imagePath, options }: Order): string[] {
  return [imagePath, options.top?.picture, options.bottom?.picture].filter(
    (path) => typeof path === "string",
  )
}
