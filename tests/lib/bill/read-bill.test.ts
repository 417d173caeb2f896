import { readBill } from "@/lib/bill/read-bill"
import { VOCABULARY } from "@/lib/bill/vocabulary"

const read = (text) => readBill(text.replaceAll(" / ", "\n"))
const figures = (text) => {
  const { total, due, dispute } = read(text)
  expect(dispute).toBeNull()
  return [total?.plain ?? null, due?.plain ?? null]
}

test.each([
  ["Rice 120.00 / Dal 145.00 / Total 265.00", "265.00", "265.00"],
  ["Cake 1200 / Total 1200 / Advance 500", "1200", "700"],
  ["Tea 35 / Total 35 / Cash 50 / Change 15", "35", "0"],
  ["Blouse 450 / Lining 120 / Advance -200 / Balance 370", "570", "370"],
  ["Cake 1200 / Advance 500 / Total 700", "1200", "700"],
  ["Total ₹1,599.50", "1599.50", "1599.50"],
  ["Bolo 1 499,50 / Café 100,00 / Total 1 599,50", "1599.50", "1599.50"],
  ["Karak KD 0.250 / Wrap KD 1.250 / Total KD 1.500", "1.500", "1.500"],
  ["Kopi 15rb / Roti 8rb / Total 23rb", "23000", "23000"],
  ["Tea 60.31 / Total 60.31 / Rounding -0.01 / 60.30", "60.30", "60.30"],
  ["Tea 99.40 / Round off 0.40 / Net amount 99.00", "99.00", "99.00"],
  ["Menu 12,00 / Total 12,00 / TVA 20% 2,00", "12.00", "12.00"],
  ["Refund / Shirt 500 / Total 500", "500", null],
  ["*CREDIT NOTE 12* / Shirt 500 / Total 500", "500", null],
  ["Возврат товара / Хлеб 45 / Итого 45", "45", null],
  ["Shirt 500 / Total 500 / No refund", "500", "500"],
  ["Shirt 500 / Total 500 / Refund within 7 days only", "500", "500"],
  ["Tea 15 / Total 15 / Card ....1234", "15", "15"],
  ["Tea 15 / Total 15 / Thanks / Free delivery above 500", "15", "15"],
  ["Tea 15 / Bun 20 / Total items 2 / Total 35 / You saved 5", "35", "35"],
])("%j has the total %s, with %s due", (text, total, due) => {
  expect(figures(text)).toEqual([total, due])
})

test("a till's receipt has the total after tax and rounding, and before payments", () => {
  const receipt = `ITEM  QTY  PRICE  AMOUNT  TAX
40412  2  8.48  16.96  SR
WALL HOOK 2X5 (B)
TOTAL QTY:  2  16.96
TOTAL SALES (EXCLUDING GST) :  16.00
TOTAL GST :  0.96
ROUNDING :  -0.01
TOTAL SALES (INCLUSIVE OF GST) :  RM  16.95
CASH :  -20.00
CHANGE :  3.05
GST SUMMARY  AMOUNT  TAX
TOTAL :  16.00  0.96`
  expect(figures(receipt)).toEqual(["16.95", "0.00"])
})

test.each([
  "Rice 120 / Dal 80",
  "Rice 120 / Subtotal 120",
  "Tea 100 / Total 100 / Discount 10",
  "Tea $2.00 / Bun €1.50 / Total 3.50",
  "Tea 10 / Total 10 / Bun 50 / Total 50",
  "7.00 / TOTAL: / 10.00 / CASH: / 3.00 / CHANGE:",
  "Flat 3 / Sector 12 / Delhi 110001",
])("%j has no sure total", (text) => {
  expect(figures(text)).toEqual([null, null])
})

test.each([
  "Tea 500 / Total 500 / Paid by UPI",
  "Tea 500 / Total 500 / Ravi gave 200",
  "Tea 500 / Total 500 / Advance 100 / Due 300",
  "Tea 500 / Total 500 / Due 200",
])("what is due on %j is in doubt", (text) => {
  expect(figures(text)).toEqual(["500", null])
})

test.each([
  ["Rice 442.50 / Oil 160.00 / *Total 442.50*", "442.50", "602.50"],
  ["Oil 160 / Rice 120.00 / Total ₹120.00", "₹120.00", "₹280.00"],
  ["Rice 2 x 60 / Dal 80 / Total 140", "140", "200"],
  ["Shirt 800 / Discount 10% / Total 800", "800", "720"],
  ["Tea 15 / Bun 20 / Total 53", "53", "35"],
  ["Tea 15 / Bun 20 / Total 15 / Cash 20 / Change 5", "15", "35"],
  ["Nasi 15.000 / Teh 4.000 / Total Rp 15.000", "Rp 15.000", "Rp 19.000"],
])("%j is disputed, and nothing is due", (text, total, sum) => {
  expect(read(text)).toMatchObject({
    dispute: { total: { written: total }, sum: { written: sum } },
    due: null,
  })
})

test.each([
  ["602.50", "600", false],
  ["1237", "1200", false],
  ["99.60", "100", false],
  ["14.64", "14.65", false],
  ["34.750", "35.000", false],
  ["12.40", "12.00", false],
  ["650", "600", true],
  ["602.50", "601", true],
  ["190", "200", true],
])("items of %s under a total of %s are disputed: %s", (sum, total, is) => {
  expect(read(`Goods ${sum} / Total ${total}`).dispute !== null).toBe(is)
})

test.each([
  "Rice 120 / Curd 500 ml / Total 150",
  "Shirt 800 / Tax 40 / Total 800",
  "Ravi 12 / --- / Tea 15 / Bun 20 / Total 35",
  "Tea 15 / 9.20 / Total 50",
])("%j is not understood well enough to dispute", (text) => {
  expect(read(text).dispute).toBeNull()
})

test("the running sum is what Add up would write", () => {
  expect(read("Kopi 2 x 15rb / Roti 8rb").sum).toMatchObject({
    written: "38rb",
    plain: "38000",
  })
  expect(read("Hello Ravi").sum).toBeNull()
})

test.each([
  ["Tea Rs. 15 / Total 15", "INR"],
  ["Café R$ 5,00 / Total R$ 5,00", "BRL"],
  ["Tea 15 / Total (AED) 15", "AED"],
  ["Prices in USD / Tea 15 / Total 15", "USD"],
  ["Kopi 15rb / Total 15rb", "IDR"],
  ["Tea RM 2.00 / Bun  3.00 SR / Total RM 5.00", "MYR"],
  ["Tea 15 / Total 15", null],
])("the currency of %j is %s", (text, currency) => {
  expect(read(text).currency).toBe(currency)
})

describe.each(Object.entries(VOCABULARY))("in %s", (_, words) => {
  const each = (kind) => words[kind].split(", ")
  test("every word for total, discount, tax and paid is read", () => {
    for (const word of each("total"))
      expect([word, ...figures(`A 70 / B 30 / ${word} 100`)]).toEqual([
        word,
        "100",
        "100",
      ])
    for (const word of each("discount"))
      expect([word, read(`A 100 / ${word} 10`).sum?.plain]).toEqual([
        word,
        "90",
      ])
    for (const word of each("paid"))
      expect([word, ...figures(`A 100 / Total 100 / ${word} 30`)]).toEqual([
        word,
        "100",
        "70",
      ])
    for (const word of words.tax ? each("tax") : [])
      expect([word, read(`A 100 / ${word} 10%`).sum?.plain]).toEqual([
        word,
        "110",
      ])
  })
})
