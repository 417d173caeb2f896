import type { Block } from "@/lib/print/blocks"
import type { FontSize } from "@/lib/print/geometry"
import type { Banner, Slip, SlipOptions } from "@/lib/print/slip"
import {
  columnsOf,
  type Page,
  textBlocks,
  toLines,
} from "@/lib/print/text-blocks"

export const FIELDS = ["date", "time", "no", "copy", "copies"] as const
export type Field = (typeof FIELDS)[number]

const FIELD = new RegExp(`\\{(${FIELDS.join("|")})\\}`, "g")

// Nothing is larger than L, so there the first line stands out in bold alone.
const LARGER: Record<FontSize, FontSize> = { S: "M", M: "L", L: "L" }

export function usesField({ top, bottom }: SlipOptions, field: Field): boolean {
  return [top, bottom].some((banner) => banner?.text.includes(`{${field}}`))
}

/** `index` counts this job's copies from 0. */
export function fillFields(text: string, slip: Slip, index: number): string {
  const { date, time, number, firstCopy } = slip.options
  const values: Record<Field, string | number> = {
    date,
    time,
    no: number ?? "",
    copy: firstCopy + index,
    copies: firstCopy + slip.copies - 1,
  }
  return text.replace(FIELD, (_, field: Field) => String(values[field]))
}

function bannerText(
  banner: Banner,
  slip: Slip,
  index: number,
  page: Page,
): Block[] {
  const { size, bold } = banner
  const style = { size, bold, align: banner.align ?? slip.options.align }
  const lines = toLines(fillFields(banner.text, slip, index))
  if (!banner.largeFirstLine) return textBlocks(lines, style, page)

  const rest = lines.findIndex((line) => line.trim() !== "") + 1
  const large = { ...style, size: LARGER[size], bold: bold || size === "L" }
  return [
    ...textBlocks(lines.slice(0, rest), large, page),
    ...textBlocks(lines.slice(rest), style, page),
  ]
}

/** The default text at one end of a copy, with its rule towards the body. */
export function bannerBlocks(
  end: "top" | "bottom",
  slip: Slip,
  index: number,
  page: Page,
): Block[] {
  const banner = slip.options[end]
  if (!banner) return []
  const text = bannerText(banner, slip, index, page)
  if (!banner.divider) return text

  const dashes = "-".repeat(columnsOf(page.widthDots, "S"))
  const rule = textBlocks(
    [dashes],
    { size: "S", align: "left", bold: false },
    page,
  )
  return end === "top" ? [...text, ...rule] : [...rule, ...text]
}
