import { useLocales } from "expo-localization"
import { type ReactElement, type ReactNode, useLayoutEffect } from "react"
import { I18nextProvider } from "react-i18next"

import { languageFor } from "@/lib/locales/languages"
import { translator } from "@/store/language"
import { useSettings } from "@/store/settings"

type LanguageProviderProps = { children: ReactNode }

export function LanguageProvider({
  children,
}: LanguageProviderProps): ReactElement {
  const deviceLanguage = languageFor(
    useLocales().map((locale) => locale.languageTag),
  )
  const language =
    useSettings((settings) => settings.language) ?? deviceLanguage
  useLayoutEffect(() => void translator.changeLanguage(language), [language])
  return <I18nextProvider i18n={translator}>{children}</I18nextProvider>
}
