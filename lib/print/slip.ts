import { isBlank } from "@/lib/print/clean-text"
import type { CodePage } from "@/lib/print/code-pages"
import type { FailureCode } from "@/lib/print/failure"
import type { Alignment, FontSize, PaperWidth } from "@/lib/print/geometry"
import { exceeds, LIMITS } from "@/lib/print/limits"
import type { Pace } from "@/lib/print/pacer"

export const SLIP_KINDS = ["text", "image", "qr"] as const
export type SlipKind = (typeof SLIP_KINDS)[number]

export type Content = {
  kind: SlipKind
  content: string
  imagePath: string | null
}

export type Look = {
  size: FontSize
  /** Null follows the print's alignment. */
  align: Alignment | null
  bold: boolean
  largeFirstLine: boolean
  divider: boolean
}

/** A default text at one end of a slip, its fields not yet filled in. */
export type Banner = Look & { text: string }

export type SlipOptions = {
  fontSize: FontSize
  align: Alignment
  strictMode: boolean
  strictQuality: "medium" | "high"
  dateEnabled: boolean
  /** The date line and `{date}`, as printed. */
  date: string
  time: string
  top: Banner | null
  bottom: Banner | null
  /** `{no}`. Null until a number is given out. */
  number: number | null
  /** `{copy}` of the first copy: above 1 on the rest of an interrupted job. */
  firstCopy: number
  /** Set on a reprint, which skips the after-job commands. */
  isReprint: boolean
}

/** All that is needed to print the same slip again, on any paper. */
export type Slip = Content & { copies: number; options: SlipOptions }

/** The printer and paper that a slip is printed on. */
export type Setup = {
  paperWidthDots: PaperWidth
  codePage: CodePage
  /** The page's `ESC t` number. Null takes Epson's. */
  codeTable: number | null
  feedLines: number
  cutAtEnd: boolean
  pace: Pace
  beforeCopy: Uint8Array
  afterJob: Uint8Array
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
