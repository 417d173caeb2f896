import type { FailureCode } from "@/lib/failure"
import type { Alignment, FontSize } from "@/lib/geometry"
import { exceeds, LIMITS } from "@/lib/limits"
import type { Language } from "@/lib/locales/languages"
import type { Treatment } from "@/lib/raster/picture"
import type { Look } from "@/lib/default-text-settings"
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

/** A default text at one end of a slip, its fields not yet filled in. */
export type DefaultText = Look & {
  /** The path of the picture above the text. */
  picture: string | null
  text: string
  /** The content of the QR code below the text. */
  qr: string
}

export type SlipOptions = {
  fontSize: FontSize
  align: Alignment
  strictMode: boolean
  strictQuality: "medium" | "high"
  tidyLayout: boolean
  treatment: Treatment
  /** The app's language when the slip was made. */
  language: Language
  dateEnabled: boolean
  /** The date line and `{date}`, as printed. */
  date: string
  time: string
  top: DefaultText | null
  bottom: DefaultText | null
  /** `{no}`. Null until a number is given out. */
  number: number | null
  numberDigits: number
  /** `number` is then that of copy 1, and each later copy has the next. */
  numberEachCopy: boolean
  /** `{copy}` of the first copy: above 1 on the rest of an interrupted job. */
  firstCopy: number
}

/** All that is needed to print the same slip again, on any paper. */
export type Slip = Omit<Content, "treatment"> & {
  copies: number
  options: SlipOptions
}

/** Why the content cannot be printed, if it cannot. */
export function refusalOf({
  kind,
  content,
  imagePath,
}: Content): FailureCode | null {
  if (kind === "image") return imagePath ? null : "empty"
  if (exceeds(content, LIMITS[kind])) return `${kind}TooLong`
  return isBlank(content) ? "empty" : null
}

/** The image files that the slip prints. */
export function imagesOf({ imagePath, options }: Slip): string[] {
  return [imagePath, options.top?.picture, options.bottom?.picture].filter(
    (path) => typeof path === "string",
  )
}
