import { readTypedCode } from "@/lib/payment/typed-code"
import { PIX, QRIS, SIGNED_UPI } from "@/tests/support/payment-codes"

const read = (typed, name = "Corner Store") => {
  const result = readTypedCode(typed, name)
  return result.ok ? result.code : result.reason
}

test.each([
  "corner.12@okbank",
  " Corner.12@OKBANK\n",
  "corner.12 @ okbank",
  "\u200ecorner.१२@okbank\u00a0",
  "UPI ID: corner.12@okbank",
  "UPI ID:\ncorner.12@okbank.",
])("the UPI ID %j becomes a link that payment apps read", (typed) => {
  expect(read(typed)).toBe(
    "upi://pay?pa=corner.12@okbank&pn=Corner%20Store&cu=INR",
  )
})

test.each([
  ["A&B = 1", "A%26B%20%3D%201"],
  ["", "9876543210"],
  ["முருகன் ஸ்டோர்", "9876543210"],
  ["No. {no}", "9876543210"],
])("the shop name %j is given as %s", (name, pn) => {
  expect(read("9876543210@ybl", name)).toBe(
    `upi://pay?pa=9876543210@ybl&pn=${pn}&cu=INR`,
  )
})

test.each([
  [PIX, PIX],
  [`Pix copia e cola:\n${PIX}\nObrigado!`, PIX],
  [PIX.replace(/.{40}/g, "$&\r\n"), PIX],
  [PIX.replace("Fulano de", "Fulano\nde"), PIX],
  [PIX.replace("Fulano de", "Fulano\u00a0de"), PIX],
  [`"${QRIS}"`, QRIS],
  [`Pay me here ${SIGNED_UPI}\nThanks`, SIGNED_UPI],
  ["upi://pay?pa=a@ybl&pn=My Shop", "upi://pay?pa=a@ybl&pn=My Shop"],
  ["https://pay.example/a@b", "https://pay.example/a@b"],
  ["https://pay.example/?n=Bill {no}", "https://pay.example/?n=Bill {no}"],
  ["Pay at https://pay.example/corner.", "https://pay.example/corner"],
  ["pay.example/corner/{amount}", "https://pay.example/corner/{amount}"],
])("%j holds its code", (typed, code) => {
  expect(read(typed)).toBe(code)
})

test.each([
  [PIX.slice(0, -1), "damaged"],
  [PIX.slice(0, 60), "damaged"],
  [PIX.replace("123e", "124e"), "damaged"],
  ["upi://pay?pn=Shop", "damaged"],
  ["corner@gmail.com", "pixKey"],
  ["+55 (11) 91234-5678", "pixKey"],
  ["123.456.789-09", "pixKey"],
  ["123e4567-e12b-12d1-a456-426655440000", "pixKey"],
  ["corner store@okbank", "unknown"],
  ["corner@ok bank", "unknown"],
  ["josé@okbank", "unknown"],
  ["corner@okbänk", "unknown"],
  ["a@ybl or b@ybl", "unknown"],
  ["corner@", "unknown"],
  ["Corner Store", "unknown"],
])(
  "%j is refused as %s, since a guess could pay someone else",
  (typed, why) => {
    expect(read(typed)).toBe(why)
  },
)
