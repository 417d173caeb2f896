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
/** Spaces are a shop's own doing where a field follows, as in `note=Bill {no}`. */
const WHOLE_LINK = /^[a-z][a-z\d+.-]*:\/\/(?:\S+|.*\{.*)$/i
const BARE_LINK = /^(?:[a-z\d-]+\.)+[a-z]{2,}\/\S+$/i
/** An e-mail address has a dot after its `@`, and a bank's handle has none. */
const UPI_ID = /^[a-z\d][\w.-]*@[a-z][a-z\d]*(?:\.ifsc\.npci)?$/i
/** An e-mail address, a phone or tax number, or a random key. */
const PIX_KEY = /^(?:[^\s@]+@\S+\.\w+|[\d\s()+./-]{8,}|[\da-f-]{32,36})$/i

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
  return UPI_ID.test(text)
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
  if (WHOLE_LINK.test(text)) return accept(text)
  if (BARE_LINK.test(text)) return accept(`https://${text}`)

  // Keyboards put spaces around the `@`, and type digits in their own script.
  const tight = withLatinDigits(text).replace(/ ?@ ?/g, "@")
  // Only a whole line counts: the end of `corner store@bank` is someone else.
  const ids = tight
    .split(/[:\r\n]/)
    .map((line) => line.trim().replace(/\.$/, "").toLowerCase())
    .filter(isUpiId)
  if (ids.length === 1) {
    const name = SHORT_NAME.test(shopName) ? shopName : ids[0].split("@")[0]
    return accept(upiLink(ids[0], name))
  }
  if (links.length === 1) return accept(links[0]!.replace(/[.,!)]$/, ""))
  return refuse(PIX_KEY.test(tight) ? "pixKey" : "unknown")
}
