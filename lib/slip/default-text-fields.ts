import { readBill } from "@/lib/bill/read-bill"
import { escapeMarkers } from "@/lib/markup/markers"
import {
  type Amount,
  isPayableIn,
  readPaymentCode,
} from "@/lib/payment/amount-in-code"
import type { Slip, OrderOptions } from "@/lib/slip/slip"

export const FIELDS = [
  "no",
  "date",
  "time",
  "amount",
  "copyname",
  "copy",
  "copies",
] as const
export type FieldName = (typeof FIELDS)[number]

type Due = Amount & { written: string }

const FIELD = new RegExp(`\\{(${FIELDS.join("|")})\\}`, "g")
const LINE = /[^\n\r\v\f\x85\u2028\u2029]*(?:\r\n|[^])?/g
const EMPHASISED_COPY_NAME = /(^|\s)[*_~^]+\{copyname\}[*_~^]+(?!\S)/g
const LINK = /^\s*[a-z][a-z\d+.-]*:\/\//i

export function usesField(
  { top, bottom }: OrderOptions,
  field: FieldName,
): boolean {
  return [top, bottom].some((end) =>
    [end?.text, end?.qr].some((text) => text?.includes(`{${field}}`)),
  )
}

/** Null with no total, a disputed one, or nothing left to pay. */
export function dueOn({ kind, content }: Slip): Due | null {
  if (kind !== "text") return null
  const { due, currency } = readBill(content)
  return due?.value.gt(0)
    ? { written: due.written, plain: due.plain, currency }
    : null
}

/** An older slip prints `{amount}` and `{copyname}` as typed. */
const knowsNewFields = ({ options }: Slip): boolean =>
  options.copyNames !== null

const copyNameOf = ({ options, copy }: Slip): string =>
  options.copyNames?.[copy - 1]?.replace(/\s+/g, " ").trim() ?? ""

/**
 * Replaces the fields in one pass, so a value is never read as a field.
 * `{date}` leaves the time out if `whole` has `{time}`.
 */
function fill(
  part: string,
  whole: string,
  slip: Slip,
  amount: () => string,
  escape: (value: string) => string,
): string {
  const { date, dateAlone, time } = slip.options
  const values: Record<FieldName, () => string | number | false> = {
    no: () => slip.number,
    date: () => (whole.includes("{time}") ? dateAlone : date),
    time: () => time,
    amount: () => knowsNewFields(slip) && amount(),
    copyname: () => knowsNewFields(slip) && escape(copyNameOf(slip)),
    copy: () => slip.copy,
    copies: () => slip.copies,
  }
  return part.replace(FIELD, (typed, field: FieldName) => {
    const value = values[field]()
    return value === false ? typed : String(value)
  })
}

/** Fills `part` of the text `whole`. With nothing due, `{amount}` takes its line away. */
export function fillText(part: string, whole: string, slip: Slip): string {
  let kept = part
  if (knowsNewFields(slip)) {
    if (part.includes("{amount}") && !dueOn(slip))
      kept = kept.replace(LINE, (line) =>
        line.includes("{amount}") ? "" : line,
      )
    // Markers with nothing between them would print.
    if (!copyNameOf(slip)) kept = kept.replace(EMPHASISED_COPY_NAME, "$1")
  }
  const amount = (): string => escapeMarkers(dueOn(slip)!.written)
  return fill(kept, whole, slip, amount, escapeMarkers)
}

export function fillCode(code: string, slip: Slip): string {
  const amount = (): string => {
    const due = dueOn(slip)
    // A UPI link is paid in rupees, whatever the bill is in.
    const isUpi = readPaymentCode(code)?.scheme === "UPI"
    return due && (!isUpi || isPayableIn("INR", due)) ? due.plain : ""
  }
  // A name must not start another parameter of a link.
  const escape = (value: string): string =>
    LINK.test(code) ? value.replace(/[%&#?=+]/g, encodeURIComponent) : value
  return fill(code, code, slip, amount, escape)
}

/** The texts at both ends, as they print. */
export function filledTexts(slip: Slip): string[] {
  const { top, bottom } = slip.options
  return [top, bottom].flatMap((end) =>
    end ? [fillText(end.text, end.text, slip)] : [],
  )
}
