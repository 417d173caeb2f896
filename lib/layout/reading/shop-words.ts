// Words that tell what the number after them is. They only settle doubts: a
// list in a language that is missing here is still read by its numbers.

const anyOf = (words: string): string => words.trim().split(/\s+/).join("|")

const TOTALS = anyOf(`
  total jumlah totale totaal gesamt summe soma итого всего сумма
  合計 小計 合计 总计 மொத்தம் মোট कुल रकम مجموع جمالي סה״כ סה"כ รวม`)

const NUMBERED = anyOf(`
  no nr nos? num number n[º°] № # x × @ qty id pin pincode zip cep ph phone tel
  mob mobile otp code ref card ending [*x•]{2,}
  table token bill invoice order receipt counter seat gate page line step item
  flat room floor block plot sector phase ward door shop stall house apt unit
  meja nota antrian blok rt rw lantai kav
  mesa pedido senha comanda apto bloco casa sala loja lote quadra
  стол заказ чек касса кв квартира д дом корпус подъезд этаж офис
  رقم طاولة فاتورة طلب شقة`)

const HOURS = anyOf(`
  at from to till until time opens? closes? closed daily
  jam pukul pkl buka tutup às das até с до в ore heure`)

const MONTHS = anyOf(`
  jan(?:uar[iy]|eiro|vier)? feb(?:ruar[iy]|rero)? fev(?:ereiro)? mar(?:ch|et|ço|zo|s)?
  a[pb]r(?:il)? ma[iy]o? mei jun[eih]?o? jul[yih]?o? aug(?:ust)? agustus agosto
  sep(?:t|tember)? setembro o[ck]t(?:ober)? outubro nov(?:ember|embro)?
  de[cs](?:ember)? dezembro
  января февраля марта апреля мая июня июля августа сентября октября ноября декабря`)

const endingIn = (words: string): RegExp =>
  new RegExp(`(?:^|[\\s,(])(?:${words})[\\s.:,-]*$`, "i")

export const TOTAL = new RegExp(TOTALS, "i")
export const BEFORE_NUMBER = endingIn(NUMBERED)
export const BEFORE_TIME = endingIn(`${HOURS}|\\d\\d?[.:]\\d\\d\\s?[-–—]`)
export const BEFORE_DAY_OR_YEAR = endingIn(
  `(?:${MONTHS})(?: de|\\.? \\d\\d?(?:st|nd|rd|th)?)?`,
)
