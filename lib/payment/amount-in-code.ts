import { readEmv } from "@/lib/payment/emv"
import type { PaymentCode } from "@/lib/payment/payment-code"
import { readUpi } from "@/lib/payment/upi"

export type Amount = {
  /** Digits and a dot, with as many decimals as the bill has. */
  plain: string
  /** Null where the bill names none. */
  currency: string | null
}

/** PIX allows 13 characters. Neither currency has a third decimal. */
const PAYABLE = /^\d{1,10}(?:\.\d{1,2})?$/

/** Null for anything but a UPI link or an EMV code. */
export function readPaymentCode(code: string): PaymentCode | null {
  const trimmed = code.trim()
  return readUpi(trimmed) ?? readEmv(trimmed)
}

/** Whether a code that is paid in `currency` would ask for the same money. */
export function isPayableIn(currency: string, amount: Amount): boolean {
  return (
    (amount.currency ?? currency) === currency && PAYABLE.test(amount.plain)
  )
}

/** The code with the amount in it, or unaltered wherever that is not safe. */
export function withAmount(code: string, amount: Amount): string {
  const payment = readPaymentCode(code)
  if (!payment?.alterable || payment.fixedAmount) return code
  if (!isPayableIn(payment.alterable.currency, amount)) return code
  const [whole, decimals = ""] = amount.plain.split(".")
  return payment.alterable.withAmount(`${whole}.${decimals.padEnd(2, "0")}`)
}
