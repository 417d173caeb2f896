// An EMV code (PIX, QRIS and others) is a run of fields: a tag of two digits,
// a length of two digits, and the value. The last field is a checksum.

import crc16ccitt from "crc/crc16ccitt"

import { fixedAmountOf, type PaymentCode } from "@/lib/payment/payment-code"

type Field = { tag: string; value: string }

export const EMV_START = "000201"
const CRC_HEAD = "6304"
const CRC_DIGITS = 4

const TAG = { currency: "53", amount: "54", name: "59" }
const ACCOUNT_TAG = { scheme: "00", pixKey: "01", pixUrl: "25" }
const PIX = "br.gov.bcb.pix"
const BRAZILIAN_REAL = "986"

function crcOf(text: string): string {
  return crc16ccitt(text).toString(16).toUpperCase().padStart(CRC_DIGITS, "0")
}

export function hasRightCrc(code: string): boolean {
  const checked = code.slice(0, -CRC_DIGITS)
  return (
    checked.endsWith(CRC_HEAD) &&
    code.slice(-CRC_DIGITS).toUpperCase() === crcOf(checked)
  )
}

/** Empty unless the whole text is fields. */
function readFields(text: string): Field[] {
  const fields: Field[] = []
  for (let at = 0; at < text.length;) {
    const [, tag, length] = /^(\d\d)(\d\d)/.exec(text.slice(at, at + 4)) ?? []
    const end = at + 4 + Number(length)
    if (!tag || end > text.length) return []
    fields.push({ tag, value: text.slice(at + 4, end) })
    at = end
  }
  return fields
}

function writeCode(fields: Field[]): string {
  const written = fields.map(
    ({ tag, value }) => tag + String(value.length).padStart(2, "0") + value,
  )
  const checked = written.join("") + CRC_HEAD
  return checked + crcOf(checked)
}

const valueOf = (fields: Field[], tag: string): string | undefined =>
  fields.find((field) => field.tag === tag)?.value

/** Null for a wrong checksum too: writing a new one would hide the damage. */
export function readEmv(code: string): PaymentCode | null {
  if (!code.startsWith(EMV_START) || !hasRightCrc(code)) return null
  const fields = readFields(code.slice(0, -CRC_HEAD.length - CRC_DIGITS))
  const pixAccounts = fields
    .map(({ value }) => readFields(value))
    .filter(
      (inner) => valueOf(inner, ACCOUNT_TAG.scheme)?.toLowerCase() === PIX,
    )
  const key = valueOf(pixAccounts.flat(), ACCOUNT_TAG.pixKey) ?? ""
  const isDynamic = !!valueOf(pixAccounts.flat(), ACCOUNT_TAG.pixUrl)
  const isAlterable =
    !!key && !isDynamic && valueOf(fields, TAG.currency) === BRAZILIAN_REAL

  const withAmount = (amount: string | null): string =>
    writeCode(
      fields.flatMap((field) => {
        if (field.tag === TAG.amount) return []
        return field.tag === TAG.currency && amount !== null
          ? [field, { tag: TAG.amount, value: amount }]
          : [field]
      }),
    )
  const isQris = /ID\.CO\.QRIS/i.test(code)
  return {
    scheme: pixAccounts.length > 0 ? "PIX" : isQris ? "QRIS" : null,
    name: valueOf(fields, TAG.name)?.trim() ?? "",
    account: key,
    fixedAmount: fixedAmountOf(valueOf(fields, TAG.amount)),
    alterable: isAlterable ? { currency: "BRL", withAmount } : null,
  }
}
