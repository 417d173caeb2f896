import {
  DEFAULT_TEXTS,
  type DefaultTextSettings,
} from "@/lib/default-text-settings"
import { firstWords } from "@/lib/markup/first-words"
import { isBlank } from "@/lib/text"

/** A one-line summary for a settings row. Empty if there is no default text. */
export function defaultTextSummary(
  settings: DefaultTextSettings,
  t: (key: "kind.image" | "kind.qr") => string,
): string {
  const holds = (part: "Picture" | "Qr"): boolean =>
    DEFAULT_TEXTS.some((key) => !isBlank(settings[`${key}${part}`] ?? ""))
  return [
    firstWords(settings.defaultText) || firstWords(settings.secondText),
    holds("Picture") && t("kind.image"),
    holds("Qr") && t("kind.qr"),
  ]
    .filter(Boolean)
    .join(" · ")
}
