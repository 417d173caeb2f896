import { addUp } from "@/lib/bill/add-up"
import { readBill } from "@/lib/bill/read-bill"

// ` / ` stands for a line break, and «…» for what Add up writes. In «old→new»
// it writes over an amount.
const lines = (text) => text.replaceAll(" / ", "\n")
const typed = (text) => lines(text.replace(/«(?:([^»→]*)→)?[^»]*»/g, "$1"))
const written = (text) => lines(text.replace(/«(?:[^»→]*→)?([^»]*)»/g, "$1"))

function expectAddedUp(text, language = "en") {
  const result = { ok: true, text: written(text) }
  expect(addUp(typed(text), language)).toEqual(result)
  expect(addUp(result.text, language)).toEqual(result)
  expect(readBill(result.text)).toMatchObject({ dispute: null, total: {} })
}

describe.each(
  Object.entries({
    "writes missing amounts and the total": [
      "Rice 2 x 60« 120» / Dal 80« / Total 200»",
      "Sugar 2kg @ 44« 88» / Naan 4x35« 140» / Lassi 2*60 =« 120»« / Total 348»",
      "Rice 2 kg x 60/kg« 120»« / Total 120»",
      "Bakso 15.000 x 2« 30.000»« / Total 30.000»",
      "Item Qty Rate Amt / Tea 2 15« 30» / Bun 1 20 20« / Total 50»",
      "Aqua 600ml / 2 x 3.500« 7.000» / Roti 8.000« / Total 15.000»",
      "1. Rice 120 / 2. Dal 80 / Total:« 200» / Thank you",
      "120 / 80 / 45.50« / Total 245.50»",
      "Haircut 150« / Total 150»",
      "Tea 10 / Bun 10 / Roll 20« / Total 40»",
    ],
    "corrects what is wrong, inside its markers": [
      "Rice 120.00 / Oil 160.00 / *Total «120.00→280.00»*",
      "Tea 15 / Bun 20 / ^*Total« 35»*^",
      "Tea 15 / Bun 20 / Total *Rs «15→35»*",
      "Shirt 800 / Tax 40 / Total «800→840»",
      "Tea 10 / Bun 20 / Total «10→30» / Cash 50 / Change «40→20» / VAT 5% included",
      "Rice 3 x 60 «120→180» / Total «120→180»",
      "Food 100 / Drink 50 / Subtotal «100→150» / Tax 10% «10→15» / Total «110→165» / Cash 200 / Change «90→35»",
      "Rice 120 / Dal 80 / Tea 10 / Total «200→210»",
    ],
    "rounds each line half away from zero": [
      "Cheese 0.575 x 3.80« 2.19»« / Total 2.19»",
      "Ham 0.5 x 15.05« 7.53» / Ham 0.5 x 15.05« 7.53»« / Total 15.06»",
      "Pen 10.05 / Discount 10%« -1.01»« / Total 9.04»",
    ],
    "takes discounts off, and gives taxes in a row one base": [
      "Shirt 800.00 / Cap 200.00 / Discount 10%« -100.00» / CGST 2.5%« 22.50» / SGST 2.5%« 22.50»« / Total 945.00»",
      "Meal 480.00 / Service charge 10%« 48.00» / GST 5%« 26.40» / Grand Total« 554.40»",
      "Shirt 800 / Diwali discount 50« / Total 750»",
      "Shirt 800 / 10% off« -80»« / Total 720»",
      "Tea 100 / Total 100 / Discount 10« / Total 90»",
      "Tea 105.00« / Total 105.00» / VAT 5% included 5.00",
    ],
    "leaves out a struck line": [
      "Tea 15 / ~Bun 20~ / Vada 12« / Total 27»",
      "Tea 15 / Bun ~25~ 20« / Total 35»",
    ],
    "writes numbers as the bill does": [
      "Nasi 2 x 15.000« 30.000» / Teh 4.000« / Total 34.000»",
      "Karak KD 0.250 / Wrap KD 1.250« / Total KD 1.500»",
      "Wrap 1.250 KD / Grill 3.500 KD« / Total 4.750 KD»",
      "Kopi 15rb / Roti 8rb« / Total 23rb»",
      "Mie 15k / Es 7,5k« / Total 22,5k»",
      "Servis 1,5jt / Oli 85rb« / Total 1.585.000»",
      "Beras Rp65.000,- / Minyak Rp34.000,-« / Total Rp99.000,-»",
      "Saree 1,250 / Lehenga 1,25,000« / Total 1,26,250»",
      "Picanha 1,250 x 79,90« 99,88» / Geladeira 2.499,00« / Total 2.598,88»",
      "Riz 2 500 / Huile 1 000 / Sucre 1 800« / Total 5 300»",
      "Хлеб 2 x 60« = 120» / Икра 1 250« / Итого 1 370»",
      "شاورما ٢ × ١٢« ٢٤» / عصير ١٥« / المجموع ٣٩»",
      "চাল ২ x ৬০« ১২০» / ডাল ৮০« / মোট ২০০»",
      "コーヒー 480円 / サンド 1,300円« / 合計 1,780円»",
    ],
    "writes the change, or what is due": [
      "Tea 35« / Total 35» / Cash 50« / Change 15»",
      "Cake 1200 / Total 1200 / Advance 500« / Due 700»",
      "Cake 1200« / Total 1200» / Paid 500 / Balance« 700»",
      "Nasi 45.000« / Total 45.000» / Tunai 50.000« / Kembali 5.000»",
      "Фильтр 650« / Итого 650» / Предоплата 500« / Остаток 150»",
      "Tea 35 / Total 35 / UPI 35",
    ],
    "lays a new line out like the others": [
      "Rice-120 / Dal-80« / Total-200»",
      "Rice: 120 / Dal: 80« / Total: 200»",
      "Rice      120 / Dal        80« / Total     200»",
      "Blouse....450/- / Lining....120/-« / Total....570/-»",
      '"Tea"\t"30" / "Bun"\t"20"« / Total\t50»',
      "Item\tQty\tRate\tAmt / Tea\t2\t15\t«30» / Total\t\t\t«30»",
      "Tea\t2\t30 / Bun\t1\t20« / Total\t\t50»",
      '"Rice / Basmati"\t120 / Dal\t80« / Total\t200»',
      "| Item | Amt | / |---|--:| / | Tea | 30 | / | Bun | 5 |« / | Total | 35 |»",
      "Tea 15 \r\nBun 20 «\r\nTotal 35»\r\n",
    ],
    "tells prices from other numbers": [
      "Mob 98765 43210 / Date 12/03/2025 / Bill No 1042 / Table 4 / Tea 15 / Bun 20« / Total 35»",
      "Tea 15 / Bun 20« / Total 35» / Cash 50« / Change 15» / ^^27^^",
      "عصير 12« / المجموع 12» / نقدا 50« / الباقي 38» / طلب ٤٢",
      "Table 4500 / Chair 1200« / Total 5700»",
      "Colgate Total 95 / Oil change 500 / SIM card 50 / Cash book 40« / Total 685»",
      "Disc brake 900 / Less sugar tea 20« / Total 920»",
      "Plywood 8x4 1200 / Nails 50« / Total 1250»",
      "Idli 2 - 20 / Dosa 1 - 45« / Total - 65»",
      "Rice -120 / Dal -80« / Total 200»",
    ],
    "leaves a right bill alone": [
      "Rice 442.50 / Oil 160 / Total 600",
      "2 Tea 15 / 1 Bun 20 / Total 50",
      "Tea 105 / CGST 2.5% 2.50 / SGST 2.5% 2.50 / Total 105",
      "Rice 200 / Soap 500 / GST 18% 90 / Total 790",
      "Pen 10 / Card 50 / Total 60",
      "Tape 15.90 / Total excl. GST 15.00 / Total incl. GST 15.90",
      "Tape 15.90 / Total excl. GST 15.00 / GST 6% 0.90 / Total 15.90",
      "Rice 120 / Dal 80 / Total (2 items) 200",
      "Tea 15 / Total 15 / Card 4421",
      "Item\tQty\tRate\tAmount / Rice\t2\t\t121 / Total\t\t\t121",
      "Item\tQty\tPrice / Tea\t2\t15 / Bun\t1\t20 / Total\t\t50",
      "Tape 15.90 / Total 15.90 / Discount 0.00",
      "File  50  1.60  80.00 / Total  72.00 / Cash  72.00 / GST SUMMARY  AMOUNT  TAX / SR 6%  67.92  4.08",
      "Shirt 800 / Voucher 50 / Total 750",
      "120 / 80 / --- / 200",
      "Rice 120 / Dal 80 / --- / 200",
      "Idli 40 / Dosa 60 / Total 100 / Tea 10 / Lassi 30 / Total 40 / Grand total 140",
    ],
  }),
)("%s", (_, texts) => {
  test.each(texts)("%j", (text) => expectAddedUp(text))
})

test.each([
  ["it", "Pane 2,50 / Latte 1,20« / Totale 3,70»"],
  ["ta", "Tea 15 / Bun 20« / Total 35»"],
  ["it", "அரிசி 120 / பருப்பு 80« / மொத்தம் 200»"],
  ["en", "Pão 8,00« / Total 8,00» / Dinheiro 10,00« / Troco 2,00»"],
])("an app in %s names new lines by the bill first: %j", (language, text) =>
  expectAddedUp(text, language),
)

test.each([
  ["Tea $2.00 / Bun €1.50", "mixedCurrencies", "Bun €1.50"],
  ["Flat 3 / Sector 12 / Delhi 110001", "noPrices", null],
  ["Jl. Merdeka 17 / Gang Mawar 3 / Griya 2 / Jakarta 10110", "noPrices", null],
  ["iPhone 12 / iPhone 13 / iPhone 14", "noPrices", null],
  ["Mon 9.00 17.00 / Tue 9.00 17.00", "noPrices", null],
  ["See you at 5 / Bring about 20", "noPrices", null],
  ["", "noPrices", null],
  ["Milk 28 / Curd 500 ml / Bread 40", "unclearLine", "Curd 500 ml"],
  ["Rice 120 / Dal 8o", "unclearLine", "Dal 8o"],
  ["Tea x 2 / Bun 20 / Vada 12", "unclearLine", "Tea x 2"],
  ["Tea 35 / Cash 50 / Bun 20", "unclearLine", "Cash 50"],
  ["Tea 15 / Bun 20 / 27", "unclearLine", "27"],
  [
    "Item\tQty\tPrice / Tea\t2\t15 / Bun\t1\t20 / Vada\t1\t9",
    "unclearLine",
    "Tea 2 15",
  ],
  ["Box 2 x 3 x 60 / Dal 80", "unclearLine", "Box 2 x 3 x 60"],
  ["Obst 3,20 / Brot 2,10 / Summe 5,30", "unclearLine", "Summe 5,30"],
  ["Kopi 15rb / Roti 8", "unclearLine", "Roti 8"],
  ["Karak 200 fils / Wrap 1.250 KD", "unclearLine", "Karak 200 fils"],
  ["Photo 4 x 6 50 / Frame 90", "unclearLine", "Photo 4 x 6 50"],
  ["Tea 15 / Bun 20 / Vada 12 / Totl 47", "unclearLine", "Totl 47"],
  ["Rice 120 / Total 120 / *Oil   160*", "belowTotal", "Oil 160"],
])("%j is refused: %s", (text, reason, line) => {
  expect(addUp(lines(text), "en")).toEqual({ ok: false, reason, line })
})
