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

/** A pattern for any currency's sign, word or code, in any letter case. */
export const CURRENCY = `(?:${[...CODES.keys()]
  .sort((one, other) => other.length - one.length)
  .map((sign) => sign.replace(/[$.]/g, "\\$&"))
  .join("|")}|[¢₠-⃀៛])\\.?`

/** The ISO code of what `CURRENCY` matched, or else the sign itself. */
export function currencyCode(sign: string): string {
  const bare = sign.replace(/\.$/, "")
  return CODES.get(bare.toLowerCase()) ?? bare
}

export function hasThreeDecimals(code: string): boolean {
  return ["KWD", "BHD", "OMR", "JOD", "TND"].includes(code)
}
