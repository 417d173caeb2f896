/**
 * The ways to write each currency, parted by spaces. A sign that several
 * countries share goes under the likeliest.
 */
const SIGNS: Record<string, string> = {
  INR: "₹ Rs ரூ ரூபாய் ௹ रु रू रुपये rupees",
  BRL: "R$ reais",
  IDR: "Rp",
  MYR: "RM",
  BDT: "৳ ৲ Tk টাকা",
  RUB: "₽ руб р рубль рубля рублей",
  UAH: "₴ грн",
  KZT: "₸ тг",
  JPY: "¥ ￥ 円",
  CNY: "元",
  KRW: "₩ 원",
  THB: "฿ บาท",
  VND: "₫ đ",
  PHP: "₱",
  USD: "$ ＄ US$ S$ A$ C$ HK$ NT$ MX$",
  EUR: "€ euro euros",
  GBP: "£",
  ILS: '₪ ש"ח ש״ח',
  NGN: "₦",
  KES: "Ksh",
  XOF: "FCFA CFA",
  PLN: "zł",
  SEK: "kr",
  AED: "Dh Dhs د.إ درهم",
  SAR: "SR ﷼ ر.س ريال",
  QAR: "QR ر.ق",
  EGP: "ج.م جنيه",
  KWD: "KD د.ك دينار",
  BHD: "BD د.ب",
  OMR: "RO ر.ع",
  JOD: "JD د.أ",
}
const OTHER_CODES = "PKR LKR NPR SGD MXN ARS COP CLP CHF TND"

const CODES = new Map<string, string>()
for (const code of [...Object.keys(SIGNS), ...OTHER_CODES.split(" ")]) {
  for (const sign of [code, ...(SIGNS[code]?.split(" ") ?? [])])
    CODES.set(sign.toLowerCase(), code)
}

const OTHER_SYMBOL = /^[¢₠-⃀៛]$/

/** The ISO code of a sign, word or code, or an unknown symbol itself. Else null. */
export function currencyCode(sign: string): string | null {
  const bare = sign.endsWith(".") ? sign.slice(0, -1) : sign
  return (
    CODES.get(bare.toLowerCase()) ?? (OTHER_SYMBOL.test(bare) ? bare : null)
  )
}

/** With these, `1.250` is never a thousand and more. */
export function takesDecimalDot(code: string): boolean {
  return /KWD|BHD|OMR|JOD|TND|AED|SAR|QAR|INR|BDT|MYR|GBP/.test(code)
}
