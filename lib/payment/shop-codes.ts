// A shop has up to two QR codes, and one switch for the amount in them.

import {
  DEFAULT_TEXTS,
  type DefaultTextKey,
  type DefaultTextSettings,
  type End,
  endOf,
  ENDS,
  keyAt,
} from "@/lib/default-text-settings"
import { readPaymentCode } from "@/lib/payment/amount-in-code"
import { isBlank } from "@/lib/text"

export type CodeKind = "payment" | "plain"

const isForPayment = (code: string): boolean =>
  readPaymentCode(code) !== null || code.includes("{amount}")

/**
 * The ends whose code gets the amount. Beside a code that is plainly for
 * payment, a link is for something else. Of two links, the lower one is paid with.
 */
export function paymentEnds(codeAt: (end: End) => string): End[] {
  const withCode = ENDS.filter((end) => !isBlank(codeAt(end)))
  const forPayment = withCode.filter((end) => isForPayment(codeAt(end)))
  return forPayment.length > 0 ? forPayment : withCode.slice(-1)
}

export function getsAmount(
  key: DefaultTextKey,
  settings: DefaultTextSettings,
): boolean {
  return paymentEnds((end) => settings[`${keyAt(end, settings)}Qr`]).includes(
    endOf(key, settings),
  )
}

/** The change that sets or removes a code, and keeps the amount off other links. */
export function withCode(
  settings: DefaultTextSettings,
  key: DefaultTextKey,
  code: string,
  kind: CodeKind,
): Partial<DefaultTextSettings> {
  const next = { ...settings, [`${key}Qr`]: code }
  const stillPays = DEFAULT_TEXTS.some(
    (one) =>
      getsAmount(one, next) &&
      (isForPayment(next[`${one}Qr`]) ||
        (one !== key && getsAmount(one, settings))),
  )
  return {
    [`${key}Qr`]: code,
    amountInPaymentCode:
      kind === "payment" || (settings.amountInPaymentCode && stillPays),
  }
}
