import type { Alignment } from "@/lib/geometry"
import type { TextualPart } from "@/lib/layout/parts"
import type { Language } from "@/lib/locales/languages"
import type { Treatment } from "@/lib/raster/picture"
import type { Finish } from "@/lib/raster/text-rasterizer"
import type { PictureSize } from "@/lib/default-text-settings"

export type PicturePart = {
  kind: "picture"
  path: string
  treatment: Treatment
  /** For a default text's picture. Any other fills the width. */
  logo?: { size: PictureSize; align: Alignment }
}

export type Part = TextualPart | PicturePart | { kind: "qr"; content: string }

/** Parts that are encoded together. Copies that share one share its bytes. */
export type Section = Part[]

/** The parts of one slip, from top to bottom. */
export type Document = Section[]

/** What a job prints, on whatever paper. */
export type JobSource = {
  slipCount: number
  /** `index` counts from 0. Every slip has the same pictures. */
  document(index: number): Document
  /** Strict mode: all text is drawn, with this finish. */
  strict: Finish | null
  language: Language
}
