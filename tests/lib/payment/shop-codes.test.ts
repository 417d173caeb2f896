import { NO_DEFAULT_TEXT } from "@/lib/default-text-settings"
import { withCode } from "@/lib/payment/shop-codes"
import { UPI } from "@/tests/support/payment-codes"

const LINK = "https://pay.example/corner"
const REVIEWS = "https://reviews.example/corner"

function after(...steps) {
  let settings = NO_DEFAULT_TEXT
  for (const [key, code, kind = "plain"] of steps)
    settings = { ...settings, ...withCode(settings, key, code, kind) }
  return settings.amountInPaymentCode
}

describe.each([UPI, LINK])("the amount for %s", (code) => {
  const added = ["secondText", code, "payment"]

  test("is on once it is added, also beside another link", () => {
    expect(after(added)).toBe(true)
    expect(after(added, ["defaultText", REVIEWS])).toBe(true)
    expect(after(added, ["defaultText", REVIEWS], ["defaultText", ""])).toBe(
      true,
    )
  })

  test("does not pass to another link", () => {
    expect(after(added, ["secondText", REVIEWS])).toBe(false)
    expect(after(added, ["secondText", ""], ["secondText", REVIEWS])).toBe(
      false,
    )
    expect(after(added, ["defaultText", REVIEWS], ["secondText", ""])).toBe(
      false,
    )
  })
})
