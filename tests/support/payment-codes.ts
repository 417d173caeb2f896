/** The static code in the Banco Central do Brasil's manual, with its CRC. */
export const PIX =
  "00020126580014br.gov.bcb.pix0136123e4567-e12b-12d1-a456-426655440000" +
  "5204000053039865802BR5913Fulano de Tal6008BRASILIA62070503***63041D3D"

export const UPI = "upi://pay?pa=corner@okbank&pn=Corner%20Store"

/** CRC-16/CCITT-FALSE, bit by bit. */
export function crcOf(text: string) {
  let crc = 0xffff
  for (const byte of Buffer.from(text)) {
    crc ^= byte << 8
    for (let bit = 0; bit < 8; bit++)
      crc = ((crc << 1) ^ (crc & 0x8000 ? 0x1021 : 0)) & 0xffff
  }
  return (0x10000 + crc).toString(16).slice(1).toUpperCase()
}

/** The code after an edit, with its CRC put right. */
export function edited(code: string, from: string | RegExp, to: string) {
  const body = code.slice(0, -4).replace(from, to)
  return body + crcOf(body)
}

export const pixFor = (amount: string) =>
  edited(
    PIX,
    "5802BR",
    `54${String(amount.length).padStart(2, "0")}${amount}5802BR`,
  )

export const DYNAMIC_PIX = edited(
  PIX,
  /2658.{58}/,
  "26420014br.gov.bcb.pix2520pix.example.com/8b3d",
)

export const QRIS = edited(
  "00020101021151370014ID.CO.QRIS.WWW0215ID1020000000001" +
    "5204581253033605802ID5911Warung Sari6007Jakarta63040000",
  "",
  "",
)

export const SIGNED_UPI = `${UPI}&mode=02&orgid=000000&sign=MEYCIQ+a/b==`
