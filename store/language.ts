import type { i18n } from "i18next"

import { createTranslator } from "@/lib/i18n"
import type { Language } from "@/lib/languages"

export const translator: i18n = createTranslator()

export function currentLanguage(): Language {
  return translator.language as Language
}
