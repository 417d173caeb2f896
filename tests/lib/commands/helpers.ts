import { createInstance } from "i18next"
import { render } from "@/lib/message"
import en from "@/lib/locales/en.json"

const i18n = createInstance()
i18n.init({
  lng: "en",
  resources: { en: { translation: en } },
  interpolation: { escapeValue: false },
  showSupportNotice: false,
})

export const english = (message) => render(message, i18n.t)

export const hex = (text) =>
  Uint8Array.from(Buffer.from(text.replace(/ /g, ""), "hex"))
