// The words of bills, parted by commas. Letter case, accents and the Arabic
// article do not matter. A bill may mix languages, whatever the app's is.

export type WordKind =
  // What a line's amount is. Add up writes the first total, change and due.
  | "total"
  | "subtotal"
  | "discount"
  /** A discount, except at the start of a name: "Disc brake". */
  | "deduction"
  | "tax"
  | "charge"
  | "rounding"
  | "paid"
  | "method"
  | "change"
  | "due"
  /** Change or due, whichever is left. */
  | "balance"
  /** Counted or stated, but not asked for: items, points, savings. */
  | "aside"
  /** As a heading, it says that the shop pays the customer. */
  | "refund"
  // What stands between two of those, as in "total before tax".
  | "included"
  | "after"
  | "before"
  /** Says nothing about the amount. */
  | "filler"
  // The headings of columns.
  | "quantity"
  | "price"
  | "amount"
  // Words after which a number is no price.
  | "numberSign"
  | "numbered"
  /** Has a number, but is also sold, like a table. */
  | "thing"
  | "street"
  | "time"
  | "month"
  /** Goes on into a sentence. */
  | "connective"

type Words = Partial<Record<WordKind, string>> &
  Record<"total" | "change" | "due", string>

export const VOCABULARY = {
  en: {
    total:
      "Total, tot, ttl, sum, grand total, net amount, net amt, nett, bill amount, payable, to pay, to be paid",
    subtotal: "subtotal, sub total, sub tot, gross amount, taxable",
    discount: "discount, discounts, rebate",
    deduction: "disc, less, coupon",
    tax: "tax, taxes, vat, gst, cgst, sgst, igst, utgst, sst, hst, cess",
    charge: "service, serv, svc, charge, charges, fee, tip, gratuity, delivery",
    rounding: "rounding, round off, roundoff, rounded off, round, rnd",
    paid: "paid, received, recd, rcvd, advance, adv, deposit, tendered, given, prepaid",
    method:
      "cash, card, credit card, debit, visa, master, mastercard, amex, upi, gpay, google pay, phonepe, paytm, cheque, online, payment, tender",
    refund: "refund, refunded, credit note",
    change: "Change",
    due: "Due, pending, remaining, outstanding",
    balance: "balance, bal",
    aside:
      "items, item, count, points, point, saving, savings, saved, weight, hours",
    included: "incl, inc, include, included, includes, including, inclusive",
    after: "after, with, rounded",
    before: "before, excl, excluding, excluded, exclusive, without",
    filler:
      "net, grand, final, gross, sales, sale, value, adj, adjustment, off, add, returned, your, you, s",
    quantity: "qty, quantity, qnty, pcs",
    price: "rate, price, mrp, unit, each",
    amount: "amount, amt",
    numberSign:
      "no, nos, nr, num, number, id, code, ref, pincode, zip, otp, password, ending",
    numbered:
      "bill, invoice, inv, order, receipt, token, counter, till, pax, guests, page, step, flat, floor, block, plot, sector, phase, ward, shop, stall, house, apt, ph, tel, mob, call, size, age, date, year",
    thing: "table, room, seat, door, gate, phone, mobile, pin",
    street: "road, rd, street, st, lane, avenue, nagar, colony",
    time: "time, open, opens, close, closes, closed, daily, mon, tue, wed, thu, fri, sat, sun, monday, tuesday, wednesday, thursday, friday, saturday, sunday",
    month:
      "jan, feb, mar, apr, may, jun, jul, aug, sep, sept, oct, nov, dec, january, february, march, april, june, july, august, september, october, november, december",
    connective:
      "at, to, by, of, in, on, for, from, until, via, the, is, are, was, and, or, than, about, over, above, under, since",
  },
  id: {
    total: "Total, jumlah, total bayar, total belanja, total harga, tagihan",
    discount: "diskon, potongan",
    tax: "pajak, ppn, pb",
    charge: "layanan, servis, biaya, ongkir",
    rounding: "pembulatan",
    paid: "bayar, dibayar, lunas, dp, uang muka, panjar",
    method: "tunai, kartu, transfer, tf, qris, gopay, ovo, pembayaran",
    refund: "retur, pengembalian",
    change: "Kembali, kembalian",
    due: "Sisa, sisa bayar, kurang, kurang bayar, kekurangan",
    aside: "hemat, poin, barang, berat",
    included: "termasuk",
    after: "setelah",
    before: "sebelum, belum termasuk",
    filler: "uang, semua, sudah, akhir",
    quantity: "jml, banyak",
    price: "harga",
    numberSign: "nomor, kode, rt, rw",
    numbered: "nota, antrian, blok, lantai, kav, km, tgl, tanggal, kasir",
    thing: "meja, kamar, hp",
    street: "jl, jln, jalan, gang, gg",
    time: "jam, pukul, pkl, buka, tutup, senin, selasa, rabu, kamis, jumat, sabtu, minggu",
    month:
      "januari, februari, maret, mei, juni, juli, agustus, oktober, desember",
    connective: "di, ke, dan, dari, sampai",
  },
  ms: {
    total: "Jumlah, jumlah besar, jumlah keseluruhan",
    subtotal: "jumlah kecil",
    discount: "diskaun",
    tax: "cukai",
    charge: "caj, perkhidmatan",
    rounding: "pembundaran, pelarasan",
    paid: "bayaran, pendahuluan",
    method: "kad",
    refund: "pemulangan, bayaran balik",
    change: "Baki",
    due: "Baki",
    balance: "baki",
    quantity: "kuantiti",
    numbered: "resit, tingkat",
    time: "isnin, khamis, jumaat, ahad",
  },
  pt: {
    total: "Total, soma, a pagar",
    discount: "desconto, descontos, desc",
    tax: "imposto, impostos, icms, iss",
    charge: "taxa, serviço, gorjeta, entrega, frete, acréscimo",
    rounding: "arredondamento",
    paid: "pago, recebido, sinal, adiantamento",
    method: "dinheiro, cartão, crédito, débito, pix, pagamento, entrada",
    refund: "devolução, reembolso, estorno",
    change: "Troco",
    due: "Falta, falta pagar, restante, resta",
    balance: "saldo",
    aside: "itens, pontos, tributos, troco para",
    included: "incluso, inclusos, incluído",
    after: "com",
    before: "sem",
    filler: "geral, do, da",
    quantity: "qtd, qtde, quantidade",
    price: "preço, unitário",
    amount: "valor",
    numberSign: "nº, n°, cep, cpf, cnpj",
    numbered:
      "pedido, senha, comanda, apto, ap, bloco, casa, sala, loja, lote, quadra",
    thing: "mesa",
    street: "rua, av, avenida, travessa",
    time: "às, das, seg, ter, qua, qui, sex, sáb, dom, segunda, terça, quarta, quinta, sexta, sábado, domingo",
    month:
      "janeiro, fevereiro, março, abril, maio, junho, julho, agosto, setembro, outubro, novembro, dezembro",
    connective: "de, em, até",
  },
  es: {
    total: "Total, suma",
    discount: "descuento, dto, rebaja",
    tax: "iva, impuesto, impuestos, igv",
    charge: "servicio, propina, envío",
    rounding: "redondeo",
    paid: "pagado, recibido, entregado, anticipo, abono, seña, a cuenta",
    method: "efectivo, tarjeta, transferencia",
    refund: "devolución, reembolso",
    change: "Cambio, vuelto",
    due: "Pendiente",
    aside: "artículos, puntos, ahorro",
    included: "incluidos",
    after: "con",
    before: "sin",
    quantity: "cant, cantidad",
    price: "precio",
    amount: "importe",
    numbered: "factura, piso",
    street: "calle",
    time: "lunes, martes, miércoles, jueves, viernes",
  },
  fr: {
    total: "Total, à payer, net à payer, somme",
    subtotal: "sous total",
    discount: "remise, réduction, rabais",
    tax: "tva, taxe",
    charge: "pourboire, livraison, frais",
    rounding: "arrondi",
    paid: "payé, reçu, réglé, acompte, avance, versé",
    method: "espèces, espèce, carte, cb, paiement",
    refund: "remboursement",
    change: "Rendu, monnaie",
    due: "Reste, reste à payer",
    balance: "solde",
    aside: "articles",
    included: "ttc, dont, incluse, inclus, comprise, compris",
    before: "ht",
    filler: "général, par, en",
    quantity: "qté, quantité",
    price: "prix, pu",
    amount: "montant",
    numbered: "facture, commande, étage",
    street: "rue",
    time: "heure, lundi, mardi, mercredi, jeudi, vendredi, samedi, dimanche",
  },
  it: {
    total: "Totale, da pagare",
    subtotal: "subtotale, imponibile",
    discount: "sconto",
    charge: "servizio, mancia",
    rounding: "arrotondamento",
    paid: "pagato, acconto",
    method: "contanti, contante, carta, bancomat",
    refund: "rimborso, reso",
    change: "Resto",
    due: "Residuo",
    aside: "articoli",
    included: "di cui, inclusa, compresa",
    filler: "complessivo",
    quantity: "qtà",
    price: "prezzo",
    amount: "importo",
    thing: "tavolo",
    street: "piazza, viale",
    time: "ore, lunedì, martedì, mercoledì, giovedì, venerdì, sabato, domenica",
  },
  ru: {
    total: "Итого, итог, всего, сумма, к оплате",
    subtotal: "подытог, промежуточный итог",
    discount: "скидка, скидки",
    tax: "ндс, налог, сумма ндс",
    charge: "обслуживание, чаевые, доставка, сбор",
    rounding: "округление",
    paid: "оплачено, получено, внесено, аванс, предоплата, задаток",
    method:
      "наличные, наличными, нал, карта, картой, безналичными, перевод, оплата, сбп",
    refund: "возврат",
    change: "Сдача",
    due: "Остаток, долг, доплата, к доплате, осталось",
    aside: "позиций, товаров, наименований, бонусы, баллы, вес",
    included: "в т ч, в том числе, включая, вкл, включён",
    after: "с ндс, со скидкой",
    before: "без",
    filler: "общая, общий",
    quantity: "кол, кол во, количество",
    price: "цена",
    amount: "стоимость",
    numberSign: "№, номер, код, кв, д",
    numbered:
      "заказ, чек, касса, квартира, дом, корпус, подъезд, этаж, офис, тел",
    thing: "стол",
    street: "ул, улица, пр, проспект, пер",
    time: "время, пн, вт, ср, чт, пт, сб, вс",
    month:
      "января, февраля, марта, апреля, мая, июня, июля, августа, сентября, октября, ноября, декабря",
    connective: "с, до, в, на, и, от",
  },
  ja: {
    total: "合計, 総計, 総額, 会計, 請求, 合计, 总计",
    subtotal: "小計, 対象",
    discount: "値引き, 値引, 割引",
    tax: "消費税, 外税, 税",
    charge: "サービス料, 送料",
    rounding: "端数",
    paid: "預かり, 預り, 内金, 前金",
    method: "現金, カード, クレジット",
    refund: "返金, 返品",
    change: "お釣り, おつり, お釣, 釣銭",
    due: "残金, 残額",
    aside: "点数, ポイント",
    included: "税込み, 税込, 内, うち",
    before: "税抜き, 税抜",
    filler: "お, ご, 等, 額",
    quantity: "数量",
    price: "単価",
    amount: "金額",
    numberSign: "番号, 〒, 電話",
    thing: "テーブル",
  },
  ta: {
    total: "மொத்தம், மொத்த, கூடுதல்",
    discount: "தள்ளுபடி",
    tax: "வரி, ஜிஎஸ்டி",
    charge: "கட்டணம்",
    paid: "முன்பணம், செலுத்தியது, பெற்றது, வரவு, அட்வான்ஸ்",
    method: "ரொக்கம், பணம்",
    refund: "திருப்பியளிப்பு, ரீஃபண்ட்",
    change: "மீதி, சில்லறை",
    due: "பாக்கி, நிலுவை",
    balance: "மீதி, மீதம்",
    included: "உட்பட",
    quantity: "அளவு",
    price: "விலை",
    amount: "தொகை",
    numberSign: "எண்",
    thing: "மேசை",
  },
  bn: {
    total: "মোট, সর্বমোট",
    subtotal: "উপমোট",
    discount: "ছাড়, ডিসকাউন্ট",
    tax: "ভ্যাট, কর",
    charge: "চার্জ",
    paid: "জমা, অগ্রিম, পরিশোধ, পরিশোধিত",
    method: "নগদ, বিকাশ",
    refund: "রিফান্ড",
    change: "ফেরত",
    due: "বাকি, বকেয়া",
    included: "সহ",
    quantity: "পরিমাণ",
    price: "দর, দাম",
    amount: "মূল্য",
    numberSign: "নং, নম্বর",
    thing: "টেবিল",
  },
  hi: {
    total: "कुल, योग, टोटल",
    discount: "छूट",
    tax: "कर, जीएसटी",
    paid: "जमा, अग्रिम, भुगतान",
    method: "नकद",
    refund: "रिफंड",
    change: "वापसी",
    due: "बाकी, बकाया",
    included: "सहित",
    quantity: "मात्रा",
    price: "दर",
    amount: "रकम, राशि",
    numberSign: "नं, नंबर",
  },
  ar: {
    total: "المجموع, الإجمالي, الصافي, المطلوب",
    subtotal: "المجموع الفرعي, الإجمالي الفرعي",
    discount: "خصم, تخفيض",
    tax: "ضريبة",
    charge: "خدمة, رسوم, توصيل",
    rounding: "تقريب",
    paid: "مدفوع, عربون, مقدم, مستلم, واصل",
    method: "نقدا, نقد, نقدي, كاش, بطاقة, شبكة, مدى, دفع",
    refund: "استرجاع, استرداد, مرتجع",
    change: "الباقي",
    due: "المتبقي, المستحق",
    balance: "الباقي",
    aside: "عدد, أصناف, نقاط",
    included: "شامل, شاملة, متضمنة",
    after: "بعد, مع",
    before: "قبل, بدون, غير شامل",
    filler: "القيمة, المضافة, الكلي, النهائي",
    quantity: "الكمية",
    price: "السعر",
    amount: "المبلغ",
    numberSign: "رقم",
    numbered: "فاتورة, طلب, شقة, فيلا, هاتف, جوال",
    thing: "طاولة",
    street: "شارع",
    time: "الساعة, السبت, الأحد, الاثنين, الثلاثاء, الأربعاء, الخميس, الجمعة",
    connective: "من, إلى, في",
  },
} satisfies Record<string, Words>

export type BillLanguage = keyof typeof VOCABULARY
