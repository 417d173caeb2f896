import { joinBytes } from "@/lib/bytes"
import { decode, isCommand, type Token } from "@/lib/escpos/decoder"
import { selectCodePage } from "@/lib/escpos/encoder"
import type { Profile } from "@/lib/settings"

/** The first text with a byte above 0x7F for which the bytes select no code page. */
export function findTextWithoutPage(bytes: Uint8Array): Token | undefined {
  let isSelected = false
  return decode(bytes).find((token) => {
    if (isCommand(token)) {
      // In Chinese mode, such bytes are not of any code page.
      if (token.id === "codeTable" || token.id === "chineseOn")
        isSelected = true
      if (token.id === "initialize") isSelected = false
    }
    return (
      token.kind === "text" &&
      !isSelected &&
      bytes.subarray(token.start, token.end).some((byte) => byte > 0x7f)
    )
  })
}

/** Selects the printer's code page wherever text needs one and has none. */
export function withCodePage(bytes: Uint8Array, profile: Profile): Uint8Array {
  const text = findTextWithoutPage(bytes)
  if (!text) return bytes
  const parts = [
    bytes.subarray(0, text.start),
    selectCodePage(profile, true),
    bytes.subarray(text.start),
  ]
  return withCodePage(joinBytes(parts), profile)
}
