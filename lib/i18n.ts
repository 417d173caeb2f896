// Hermes has no Intl.PluralRules, without which Russian plurals are wrong.
import "intl-pluralrules"

import { createInstance, type i18n } from "i18next"

import en from "@/lib/locales/en.json"

declare module "i18next" {
  // eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface can be merged
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

const LOCALES = { en }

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
