// Hermes has no Intl.PluralRules, without which Russian plurals are wrong.
import "intl-pluralrules"

import { createInstance, type i18n } from "i18next"

import type { Language } from "@/lib/locales/languages"
import bn from "@/lib/locales/bn.json"
import en from "@/lib/locales/en.json"
import es from "@/lib/locales/es.json"
import fr from "@/lib/locales/fr.json"
import id from "@/lib/locales/id.json"
import it from "@/lib/locales/it.json"
import ja from "@/lib/locales/ja.json"
import ms from "@/lib/locales/ms.json"
import pt from "@/lib/locales/pt.json"
import ru from "@/lib/locales/ru.json"
import ta from "@/lib/locales/ta.json"

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface can be merged
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const LOCALES: Record<Language, object> = {
  bn,
  en,
  es,
  fr,
  id,
  it,
  ja,
  ms,
  pt,
  ru,
  ta,
}

export function createTranslator(): i18n {
  const translator = createInstance()
  void translator.init({
    lng: "en",
    fallbackLng: "en",
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([code, translation]) => [
        code,
        { translation },
      ]),
    ),
  })
  return translator
}
