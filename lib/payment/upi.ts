import { fixedAmountOf, type PaymentCode } from "@/lib/payment/payment-code"

const LINK = /^(upi:\/\/pay\/?\?)(.*)$/i

const keyOf = (pair: string): string => pair.split("=")[0].trim().toLowerCase()

function decoded(value: string): string {
  const spaced = value.replaceAll("+", " ")
  try {
    return decodeURIComponent(spaced).trim()
  } catch {
    // Links typed by hand have a bare `%`.
    return spaced.trim()
  }
}

/**
 * Reads a `upi://pay` link. It is edited as text, since a URL parser would
 * encode the other parameters anew.
 */
export function readUpi(code: string): PaymentCode | null {
  const [, start, query] = LINK.exec(code) ?? []
  if (!start) return null
  const pairs = query.split("&").filter(Boolean)
  const valuesOf = (key: string): string[] =>
    pairs
      .filter((pair) => keyOf(pair) === key)
      .map((pair) => decoded(pair.replace(/^[^=]*=?/, "")))

  const [account] = valuesOf("pa")
  if (!account) return null
  const currencies = valuesOf("cu").filter(Boolean)
  const isAlterable =
    valuesOf("sign").length === 0 &&
    currencies.every((currency) => currency.toUpperCase() === "INR") &&
    // Payment apps disagree on whether what follows a `#` counts.
    !query.includes("#")

  const withAmount = (amount: string | null): string => {
    const kept = pairs.filter((pair) => !["am", "cu"].includes(keyOf(pair)))
    const added = amount === null ? [] : [`am=${amount}`]
    return start + [...kept, ...added, "cu=INR"].join("&")
  }
  return {
    scheme: "UPI",
    name: valuesOf("pn")[0] ?? "",
    account,
    fixedAmount: valuesOf("am").map(fixedAmountOf).find(Boolean) ?? null,
    alterable: isAlterable ? { currency: "INR", withAmount } : null,
  }
}

/** The link that payment apps read, for a UPI ID like `name@bank`. */
export function upiLink(id: string, name: string): string {
  return `upi://pay?pa=${id}&pn=${encodeURIComponent(name)}&cu=INR`
}
