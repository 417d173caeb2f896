import type { i18n } from "i18next"

import type { Language } from "@/lib/locales/languages"
import { createTranslator } from "@/lib/locales/translator"

export const translator: i18n = createTranslator()

export function currentLanguage(): Language {
  return translator.language as Language
}
