import jsQR from "jsqr"

import { LANGUAGES } from "@/lib/locales/languages"
import { createTranslator } from "@/lib/locales/translator"
import { slipSource } from "@/lib/slip/slip-source"
import {
  DYNAMIC_PIX,
  PIX,
  pixFor,
  QRIS,
  SIGNED_UPI,
  UPI,
} from "@/tests/support/payment-codes"
import {
  compose,
  image,
  png,
  print,
  qr,
  rgbaOf,
  run,
} from "@/tests/support/slips"

const paying = (code) => ({ secondTextQr: code, amountInPaymentCode: true })
const upiFor = (amount) => `${UPI}&am=${amount}&cu=INR`
const scan = (dots) => jsQR(rgbaOf(dots), dots.bytesPerRow * 8, dots.rows)?.data

/** Each slip's codes, and the text under each. */
function codesOn(content, changes) {
  const source = slipSource(compose(content, changes).order)
  return Array.from({ length: source.slipCount }, (_, index) =>
    source
      .document(index)
      .flatMap((section) =>
        section.flatMap((part, at) =>
          part.kind === "qr"
            ? [part.content, ...(section[at + 1]?.lines ?? [])]
            : [],
        ),
      ),
  )
}
const foot = (content, code) => codesOn(content, paying(code))[0]

test.each([
  ["Rice 1,499.50\nDal 100.00\nTotal 1,599.50", UPI, upiFor("1599.50")],
  ["Gold ₹1,20,000\nBox ₹500\nTotal ₹1,20,500", UPI, upiFor("120500.00")],
  ["Tea 15\nBun 20\nTotal Rs. 35/-", UPI, upiFor("35.00")],
  ["चाय १५\nसमोसा २०\nTotal ३५", UPI, upiFor("35.00")],
  [
    "Bolo R$ 1.499,50\nCafé R$ 100,00\nTotal R$ 1.599,50",
    PIX,
    pixFor("1599.50"),
  ],
  ["Bolo 1 499,50\nCafé 100,00\nTotal 1 599,50", PIX, pixFor("1599.50")],
  ["Bala 0,25\nBala 0,25\nTotal 0,50", PIX, pixFor("0.50")],
  ["Nasi 30.000\nTeh 4.000\nTotal 34.000", "p://{amount}", "p://34000"],
  ["Kopi 15rb\nRoti 8rb\nTotal 23rb", "p://{amount}", "p://23000"],
  [
    "Karak KD 0.250\nWrap KD 1.250\nTotal KD 1.500",
    "p://{amount}",
    "p://1.500",
  ],
])(
  "the code on the paper of %j asks for its total",
  async (bill, code, read) => {
    expect(scan((await print(bill, paying(code))).dots())).toBe(read)
  },
)

test("the amount prints centred under the code, as the bill writes it", async () => {
  const { paper } = await print("Tea 1,000.00\nTotal 1,000.00", paying(UPI))
  const [code, amount] = paper.elements.slice(-2)
  expect(code.kind).toBe("raster")
  expect(amount).toMatchObject({ text: "1,000.00", x: 96, scaleX: 2 })
})

test("a part payment leaves the rest to pay", () => {
  expect(foot("Cake 1200\nTotal 1200\nAdvance 500", UPI)).toEqual([
    upiFor("700.00"),
    "700",
  ])
})

test.each([
  ["no total", "Rice 120.00\nDal 80.00"],
  ["no bill", "Back at 5"],
  ["a disputed total", "Rice 120.00\nOil 160.00\nTotal 120.00"],
  ["a paid bill", "Tea 35\nTotal 35\nCash 50\nChange 15"],
  ["a refund", "Shirt 500\nReturn -800\nTotal -300"],
  ["two currencies", "Tea $2.00\nBun €1.50\nTotal 3.50"],
  ["a QR code", qr("Tea 35\nTotal 35")],
  ["an image", { ...image(png(8, 8, () => 0)), content: "Tea 35\nTotal 35" }],
])("with %s the code is unaltered, and no amount shows", (_, content) => {
  const changes = { ...paying(UPI), defaultTextQr: "p://pay?a={amount}" }
  const [codes] = codesOn(content, changes)
  expect([codes[0], codes.at(-1)]).toEqual(["p://pay?a=", UPI])
  expect(codes).not.toContain("35")
})

test.each([
  SIGNED_UPI,
  `${UPI}&am=250`,
  pixFor("9.00"),
  DYNAMIC_PIX,
  QRIS,
  "p://shop",
])("%s stays as it is, with the amount under it", (code) => {
  expect(foot("Tea 35.00\nTotal 35.00", code)).toEqual([code, "35.00"])
})

test.each([
  ["$35.00", UPI],
  ["R$ 35,00", UPI],
  ["Rp 35.000", UPI],
  ["KD 1.500", UPI],
  ["₹35.00", PIX],
])("a bill of %s never goes into %s", (amount, code) => {
  expect(foot(`Tea ${amount}\nTotal ${amount}`, code)).toEqual([code, amount])
})

test("nor into a UPI link by way of {amount}", () => {
  const link = `${UPI}&am={amount}`
  expect(foot("Tea $5.00\nTotal $5.00", link)).toEqual([`${UPI}&am=`, "$5.00"])
  expect(foot("Tea 5.00\nTotal 5.00", link)).toEqual([`${UPI}&am=5.00`, "5.00"])
})

test("the switch is off unless it is asked for", () => {
  expect(codesOn("Tea 35\nTotal 35", { secondTextQr: UPI })).toEqual([[UPI]])
})

test("a review link beside the payment code gets no amount", () => {
  const changes = { ...paying("https://reviews.example"), defaultTextQr: UPI }
  expect(codesOn("Tea 35\nTotal 35", changes)).toEqual([
    [upiFor("35.00"), "35", "https://reviews.example"],
  ])
})

test("each slip of a batch has its own amount", () => {
  const batch = "Tea 35\nTotal 35\n--cut--\nThanks\n--cut--\nBun 20\nTotal 20"
  expect(codesOn(batch, paying(UPI))).toEqual([
    [upiFor("35.00"), "35"],
    [UPI],
    [upiFor("20.00"), "20"],
  ])
})

test("a reprint repeats the amount, whatever was printed since", async () => {
  const first = compose("Tea 35\nTotal 35", paying(UPI))
  const order = JSON.parse(JSON.stringify(first.order))
  await print("Bun 20\nTotal 20", paying(UPI))
  const { dots } = await run({ order, setup: first.setup })
  expect(scan(dots())).toBe(upiFor("35.00"))
})

test.each(LANGUAGES)(
  "the editor's sample bill has an amount in %s",
  (language) => {
    const bill = createTranslator().getFixedT(language)(
      "defaultText.sampleBill",
    )
    expect(foot(bill, "p://shop")).toEqual([
      "p://shop",
      bill.split("\t").at(-1),
    ])
  },
)
