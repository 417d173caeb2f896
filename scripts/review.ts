import { toHex } from "@/lib/commands/parse"
import { reviewCommand } from "@/lib/commands/review"

/** What the editor says about a value under the default settings, as JSON. */
export function reviewJson(value: string): string {
  const { parsed, offers, warnings } = reviewCommand(value)
  const report = {
    bytes: parsed.ok ? toHex(parsed.bytes) : null,
    offers: offers.map(({ hex }) => hex),
    warnings: warnings.map(({ code }) => code),
  }
  return `${JSON.stringify(report)}\n`
}
