import type { FontSize } from "@/lib/geometry"
import { readText } from "@/lib/layout/read-text"
import type { Look } from "@/lib/default-text-settings"
import type { Part } from "@/lib/slip/document"
import type { Slip, SlipOptions } from "@/lib/slip/slip"
import { copyNumberText } from "@/lib/slip/slip-number"
import { isBlank } from "@/lib/text"

export const FIELDS = ["date", "time", "no", "copy", "copies"] as const
export type FieldName = (typeof FIELDS)[number]

const FIELD = new RegExp(`\\{(${FIELDS.join("|")})\\}`, "g")

const RULE: Part = { kind: "rule", character: "-" }

/** The first line that has text, with any blank lines above it. */
const FIRST_LINE = /^[\s\p{Cf}]*[^\n\r\v\f\x85\u2028\u2029]*(?:\r\n|[^])?/u

// Nothing is larger than L, so there the first line stands out in bold alone.
const LARGER: Record<FontSize, FontSize> = { S: "M", M: "L", L: "L" }

export function usesField(
  { top, bottom }: SlipOptions,
  field: FieldName,
): boolean {
  return [top, bottom].some((end) =>
    [end?.text, end?.qr].some((text) => text?.includes(`{${field}}`)),
  )
}

/** `index` counts this job's copies from 0. */
export function fillFields(text: string, slip: Slip, index: number): string {
  const { date, time, firstCopy } = slip.options
  const values: Record<FieldName, string | number> = {
    date,
    time,
    no: copyNumberText(slip, index),
    copy: firstCopy + index,
    copies: firstCopy + slip.copies - 1,
  }
  return text.replace(FIELD, (_, field: FieldName) => String(values[field]))
}

function textParts(text: string, look: Look, options: SlipOptions): Part[] {
  const { size, bold } = look
  const style = { size, bold, align: look.align ?? options.align }
  const reading = { tidy: options.tidyLayout, findsPriceLists: false }
  if (!look.largeFirstLine) return readText(text, style, reading)

  const [first] = text.match(FIRST_LINE)!
  const rest = text.slice(first.length)
  const large = { ...style, size: LARGER[size], bold: bold || size === "L" }
  return [
    ...readText(first, large, reading),
    ...(rest ? readText(rest, style, reading) : []),
  ]
}

/** The default text at one end of a copy, with its divider on the side of the body. */
export function defaultTextParts(
  end: "top" | "bottom",
  slip: Slip,
  index: number,
): Part[] {
  const defaultText = slip.options[end]
  if (!defaultText) return []
  const { picture: path, pictureSize: size, text, qr } = defaultText
  const align = defaultText.align ?? slip.options.align
  const filled = (some: string): string => fillFields(some, slip, index)
  const parts: Part[] = []
  if (path)
    parts.push({
      kind: "picture",
      path,
      treatment: "auto",
      logo: { size, align },
    })
  if (!isBlank(text))
    parts.push(...textParts(filled(text), defaultText, slip.options))
  if (!isBlank(qr)) parts.push({ kind: "qr", content: filled(qr) })
  if (!defaultText.divider) return parts
  return end === "top" ? [...parts, RULE] : [RULE, ...parts]
}
