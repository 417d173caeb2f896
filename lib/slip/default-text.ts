import type { End } from "@/lib/default-text-settings"
import type { FontSize } from "@/lib/geometry"
import { AS_TYPED, readText } from "@/lib/layout/read-text"
import { withAmount } from "@/lib/payment/amount-in-code"
import { paymentEnds } from "@/lib/payment/shop-codes"
import { dueOn, fillCode, fillText } from "@/lib/slip/default-text-fields"
import type { DefaultText } from "@/lib/slip/default-text-options"
import type { Part } from "@/lib/slip/document"
import type { Slip } from "@/lib/slip/slip"
import { isBlank } from "@/lib/text"

const DIVIDER: Part = { kind: "rule", character: "-" }

/** The first line that has text, with any blank lines above it. */
const FIRST_LINE = /^[\s\p{Cf}]*[^\n\r\v\f\x85\u2028\u2029]*(?:\r\n|[^])?/u

// Nothing is larger than L, so there the first line stands out in bold alone.
const LARGER: Record<FontSize, FontSize> = { S: "M", M: "L", L: "L" }

const AMOUNT_STYLE = { size: "L", align: "center", bold: false } as const

function textParts(defaultText: DefaultText, slip: Slip): Part[] {
  const { text, size, bold, largeFirstLine } = defaultText
  const style = { size, bold, align: defaultText.align ?? slip.options.align }
  const large = { ...style, size: LARGER[size], bold: bold || size === "L" }
  const reading = { tidy: slip.options.tidyLayout, findsPriceLists: false }

  const first = largeFirstLine ? text.match(FIRST_LINE)![0] : ""
  const firstFilled = fillText(first, text, slip)
  const restFilled = fillText(text.slice(first.length), text, slip)
  if (isBlank(firstFilled + restFilled)) return []
  return [
    ...(firstFilled ? readText(firstFilled, large, reading) : []),
    ...(restFilled ? readText(restFilled, style, reading) : []),
  ]
}

function codeParts(end: End, qr: string, slip: Slip): Part[] {
  const content = fillCode(qr, slip)
  if (isBlank(content)) return []
  const { options } = slip
  const showsAmount =
    options.amountInPaymentCode &&
    paymentEnds((one) => options[one]?.qr ?? "").includes(end)
  const due = showsAmount && dueOn(slip)
  if (!due) return [{ kind: "qr", content }]
  return [
    { kind: "qr", content: withAmount(content, due) },
    ...readText(due.written, AMOUNT_STYLE, AS_TYPED),
  ]
}

/** The default text at one end of a slip, with its divider on the side of the body. */
export function defaultTextAt(end: End, slip: Slip): Part[] {
  const defaultText = slip.options[end]
  if (!defaultText) return []
  const { picture: path, pictureSize: size, qr, divider } = defaultText
  const align = defaultText.align ?? slip.options.align
  const logo: Part[] = path
    ? [{ kind: "picture", path, treatment: "auto", logo: { size, align } }]
    : []
  const parts = [
    ...logo,
    ...textParts(defaultText, slip),
    ...codeParts(end, qr, slip),
  ]
  if (!divider || parts.length === 0) return parts
  return end === "top" ? [...parts, DIVIDER] : [DIVIDER, ...parts]
}
