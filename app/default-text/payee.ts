import type { RowTextProps } from "@/components/row-text"
import { readPaymentCode } from "@/lib/payment/amount-in-code"
import type { CodeKind } from "@/lib/payment/shop-codes"
import { dropLoneSurrogates } from "@/lib/text"
import { translator } from "@/store/language"

const { t } = translator

const SHOWN_LENGTH = 80

/** A row that says whom a code pays, or else what it holds. */
export function payeeRow(code: string, kind: CodeKind): RowTextProps {
  const payment = readPaymentCode(code)
  const name = payment?.name || payment?.account
  if (!payment || !name)
    return {
      icon: "qr-code-outline",
      title: t(
        kind === "payment" ? "defaultText.payment.title" : "defaultText.addQr",
      ),
      hint:
        code.length > SHOWN_LENGTH
          ? `${dropLoneSurrogates(code.slice(0, SHOWN_LENGTH))}…`
          : code,
    }
  return {
    icon: "wallet-outline",
    hue: "green",
    title: t("defaultText.payment.pays", { name }),
    hint: payment.account || (payment.scheme ?? undefined),
  }
}

/** An amount that the code asks for on every bill. */
export function stuckAmount(code: string): string | null {
  const amount = readPaymentCode(code)?.fixedAmount
  return amount && !amount.includes("{amount}") ? amount : null
}

/** Null for a code that must not be altered. */
export function withoutAmount(code: string): string | null {
  return readPaymentCode(code)?.alterable?.withAmount(null) ?? null
}

/** What becomes of a bill's amount with this code. */
export function amountHint(code: string): string {
  const isCarried =
    code.includes("{amount}") ||
    (!!readPaymentCode(code)?.alterable && !stuckAmount(code))
  return t(`defaultText.payment.${isCarried ? "amountInside" : "amountUnder"}`)
}
