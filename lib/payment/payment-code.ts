/** What a QR code says about the payment that it asks for. */
export type PaymentCode = {
  /** Like "UPI". Null for an EMV code of a scheme that is not known here. */
  scheme: string | null
  /** The name of whom it pays. Empty if the code has none. */
  name: string
  /** The UPI ID or PIX key. Empty if the code has none. */
  account: string
  /** The amount that the code itself asks for. */
  fixedAmount: string | null
  /** Null for a code that must never be altered. */
  alterable: {
    currency: string
    /** The code with this amount, like `12.50`, in place of any it has. */
    withAmount(amount: string | null): string
  } | null
}

/** Makers of codes write "any amount" as an empty value or as zero. */
export function fixedAmountOf(value: string | undefined): string | null {
  return value === undefined || /^[0.]*$/.test(value) ? null : value
}
