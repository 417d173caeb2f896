import { withLatinDigits } from "@/lib/digits"
import { EMV_START, hasRightCrc } from "@/lib/payment/emv"
import { readUpi, upiLink } from "@/lib/payment/upi"

export type TypedCodeRefusal = "damaged" | "pixKey" | "unknown"

export type TypedCode =
  { ok: true; code: string } | { ok: false; reason: TypedCodeRefusal }

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu
const LINE_BREAK = /\s*[\r\n]\s*/g

/** A UPI link may have spaces in its name, so it runs to the end of its line. */
const UPI_LINK = /upi:\/\/.*/i
const LINK = /\b[a-z][a-z\d+.-]*:\/\/\S+/gi
const BARE_LINK = /^(?:[a-z\d-]+\.)+[a-z]{2,}\/\S+$/i
const ADDRESS = /[a-z\d][\w.-]*@[a-z][a-z\d]*(?:[.-][a-z\d]+)*/gi
/** An e-mail address has a dot after its `@`, and a bank's handle has none. */
const UPI_ID = /@[a-z\d]+(?:\.ifsc\.npci)?$/i
/** A phone number, tax number or random key. */
const OTHER_PIX_KEY = /^(?:[\d\s()+./-]{8,}|[\da-f-]{32,36})$/i

/** Other scripts take nine characters a letter, which makes the code dense. */
const SHORT_NAME = /^[ -z]{1,40}$/

const accept = (code: string): TypedCode => ({ ok: true, code })
const refuse = (reason: TypedCodeRefusal): TypedCode => ({ ok: false, reason })

/** The checksum tells where the code ends, and what a line break stood for. */
function findEmv(text: string): TypedCode {
  const rest = text.slice(text.indexOf(EMV_START))
  for (const joint of ["", " "]) {
    const joined = rest.replace(LINE_BREAK, joint)
    for (const { index } of joined.matchAll(/(?=6304[\da-f]{4})/gi)) {
      const code = joined.slice(0, index + 8)
      if (hasRightCrc(code)) return accept(code)
    }
  }
  return refuse("damaged")
}

export function isUpiId(text: string): boolean {
  return text.match(ADDRESS)?.[0] === text && UPI_ID.test(text)
}

/**
 * The payment code in what a shop typed or pasted: a UPI ID, an EMV code or a
 * link, perhaps inside the message that a bank's app shares it with.
 */
export function readTypedCode(typed: string, shopName: string): TypedCode {
  const text = typed.replace(INVISIBLE, "").replaceAll("\u00a0", " ").trim()
  if (new RegExp(`(?:^|[\\s:"])${EMV_START}\\d{4}`).test(text))
    return findEmv(text)

  const upi = UPI_LINK.exec(text)?.[0].trim()
  if (upi) return readUpi(upi) ? accept(upi) : refuse("damaged")

  const links = text.match(LINK) ?? []
  if (links[0] === text) return accept(text)
  if (BARE_LINK.test(text)) return accept(`https://${text}`)

  // Keyboards put spaces around the `@`, and type digits in their own script.
  const tight = withLatinDigits(text).replace(/ ?@ ?/g, "@")
  const addresses = tight.match(ADDRESS) ?? []
  const [address] = addresses
  // In `corner store@bank`, taking `store@bank` would pay someone else.
  const isWhole = /(?:^|[:\n]\s*)$/.test(tight.split(address ?? "")[0])
  if (addresses.length === 1 && isUpiId(address!) && isWhole) {
    const id = address!.toLowerCase()
    const name = SHORT_NAME.test(shopName) ? shopName : id.split("@")[0]
    return accept(upiLink(id, name))
  }
  if (links.length === 1 && addresses.length === 0) return accept(links[0]!)
  const isPixKey = address === tight || OTHER_PIX_KEY.test(tight)
  return refuse(isPixKey ? "pixKey" : "unknown")
}
