/** Each under its own name, so that its speakers can find it. */
export const LANGUAGE_NAMES = {
  en: "English",
  ta: "தமிழ்",
  es: "Español",
  id: "Bahasa Indonesia",
  ja: "日本語",
  ms: "Bahasa Melayu",
  pt: "Português",
  bn: "বাংলা",
  ru: "Русский",
  it: "Italiano",
  fr: "Français",
} as const

export type Language = keyof typeof LANGUAGE_NAMES

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[]

/** The first of the device's locale tags that the app speaks, or English. */
export function languageFor(tags: string[]): Language {
  // Android before 15 calls Indonesian "in".
  const codes = tags.map((tag) =>
    tag.toLowerCase().split(/[-_]/)[0].replace(/^in$/, "id"),
  )
  return (codes.find((code) => code in LANGUAGE_NAMES) as Language) ?? "en"
}
