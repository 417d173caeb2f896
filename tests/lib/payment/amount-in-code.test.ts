import { readPaymentCode, withAmount } from "@/lib/payment/amount-in-code"
import {
  crcOf,
  DYNAMIC_PIX,
  edited,
  PIX,
  pixFor,
  QRIS,
  SIGNED_UPI,
  UPI,
} from "@/tests/support/payment-codes"

const paying = (code, plain, currency = null) =>
  withAmount(code, { plain, currency })

test.each([
  [PIX, "PIX", "Fulano de Tal", "123e4567-e12b-12d1-a456-426655440000"],
  [DYNAMIC_PIX, "PIX", "Fulano de Tal", ""],
  [QRIS, "QRIS", "Warung Sari", ""],
  [SIGNED_UPI, "UPI", "Corner Store", "corner@okbank"],
  ["UPI://PAY?PN=A+1%25&PA=a%40ybl", "UPI", "A 1%", "a@ybl"],
  ["upi://pay?pa=a@ybl&pn=100% Veg", "UPI", "100% Veg", "a@ybl"],
])("%s says whom it pays", (code, scheme, name, account) => {
  expect(readPaymentCode(code)).toMatchObject({ scheme, name, account })
})

describe("a UPI link", () => {
  test.each([
    [UPI, "1599.5", `${UPI}&am=1599.50&cu=INR`],
    [`${UPI}&cu=INR`, "200", `${UPI}&am=200.00&cu=INR`],
    [`${UPI}&am=&cu=inr&mc=5411&`, "0.50", `${UPI}&mc=5411&am=0.50&cu=INR`],
    [`${UPI}&am=0.00`, "7", `${UPI}&am=7.00&cu=INR`],
    [` ${UPI}\n`, "7", `${UPI}&am=7.00&cu=INR`],
    [`${UPI}&tn=sign&mam=`, "7", `${UPI}&tn=sign&mam=&am=7.00&cu=INR`],
  ])("%j takes %s", (code, plain, expected) => {
    expect(paying(code, plain)).toBe(expected)
    expect(paying(code, plain, "INR")).toBe(expected)
  })

  test("can lose the amount that was left in it", () => {
    const { fixedAmount, alterable } = readPaymentCode(`${UPI}&am=250&tn=x`)
    expect(fixedAmount).toBe("250")
    expect(alterable.withAmount(null)).toBe(`${UPI}&tn=x&cu=INR`)
  })
})

describe("a PIX code", () => {
  test("is written back with the CRC that the central bank publishes", () => {
    expect(crcOf("123456789")).toBe("29B1")
    expect(readPaymentCode(pixFor("9.99")).alterable.withAmount(null)).toBe(PIX)
  })

  test("has the amount between fields 53 and 58", () => {
    expect(paying(PIX, "1599.5", "BRL")).toMatch(
      /530398654071599\.505802BR.*6304[\dA-F]{4}$/,
    )
  })

  test("has the right CRC for each amount, with any zeros in front", () => {
    const crcs = []
    for (let cents = 1; cents <= 2000; cents++) {
      const amount = (cents / 100).toFixed(2)
      const code = paying(PIX, amount)
      expect(code).toBe(pixFor(amount))
      crcs.push(code.slice(-4))
    }
    expect(crcs.some((crc) => /^0[^0]/.test(crc))).toBe(true)
    expect(crcs.some((crc) => crc.startsWith("00"))).toBe(true)
  })

  test.each([
    ["in capitals", "br.gov.bcb.pix", "BR.GOV.BCB.PIX"],
    ["with an accent", "Fulano", "Joãoão"],
    ["with 6304 in its name", "Fulano", "F 6304"],
  ])("%s keeps all else", (_, from, to) => {
    expect(paying(edited(PIX, from, to), "5")).toBe(
      edited(pixFor("5.00"), from, to),
    )
  })

  test("with an amount of zero takes the bill's", () => {
    expect(paying(pixFor("0.00"), "5")).toBe(pixFor("5.00"))
  })
})

test.each([
  ["a signed UPI link", SIGNED_UPI],
  ["one signed in capitals", `${UPI}&SIGN=abc`],
  ["a UPI link with an amount", `${UPI}&am=250`],
  ["one with an amount after an empty one", `${UPI}&am=&AM=250`],
  ["one in dollars", `${UPI}&cu=USD`],
  ["one with a # in it", "upi://pay?pa=a@ybl&pn=Shop #1"],
  ["one that pays nobody", "upi://pay?pn=Shop"],
  ["a UPI mandate", "upi://mandate?pa=a@ybl"],
  ["a PIX code with an amount", pixFor("10.00")],
  ["a dynamic PIX code", DYNAMIC_PIX],
  ["a PIX code with a wrong CRC", PIX.replace("123e", "124e")],
  ["one whose lengths are wrong", edited(PIX, "5913", "5914")],
  ["one in dollars", edited(PIX, "5303986", "5303840")],
  ["QRIS", QRIS],
  ["a link", "https://pay.example/corner"],
])("%s is never altered", (_, code) => {
  expect(paying(code, "35.00")).toBe(code)
})

test.each([
  [UPI, "35.00", "BRL"],
  [UPI, "35.00", "$"],
  [PIX, "35.00", "INR"],
  [UPI, "1.500", null],
  [PIX, "1.255", "BRL"],
  [PIX, "12345678901", null],
])("%s cannot ask for %s %s", (code, plain, currency) => {
  expect(paying(code, plain, currency)).toBe(code)
})
