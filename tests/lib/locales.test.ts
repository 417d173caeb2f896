import fs from "node:fs"
import path from "node:path"

import { languageFor, LANGUAGES } from "@/lib/locales/languages"
import { createTranslator } from "@/lib/locales/translator"

const PLURAL = /_(zero|one|two|few|many|other)$/

function flatten(tree, prefix = "") {
  return Object.entries(tree).flatMap(([key, value]) =>
    typeof value === "string"
      ? [[prefix + key, value]]
      : flatten(value, `${prefix}${key}.`),
  )
}

function stringsOf(language) {
  const file = path.join(__dirname, `../../lib/locales/${language}.json`)
  return Object.fromEntries(flatten(JSON.parse(fs.readFileSync(file, "utf8"))))
}

const placeholdersOf = (text) => (text.match(/{{.*?}}/g) ?? []).sort()

const english = stringsOf("en")

describe.each(LANGUAGES)("%s", (language) => {
  const strings = stringsOf(language)
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions()

  test("has every key, with each of its plural forms, and no other", () => {
    const keys = Object.keys(english).flatMap((key) =>
      PLURAL.test(key)
        ? pluralCategories.map((form) => key.replace(PLURAL, `_${form}`))
        : [key],
    )
    expect(Object.keys(strings).sort()).toEqual([...new Set(keys)].sort())
  })

  test("keeps every placeholder, and leaves nothing blank", () => {
    for (const [key, text] of Object.entries(strings)) {
      const original = english[key.replace(PLURAL, "_other")]
      expect([key, placeholdersOf(text)]).toEqual([
        key,
        placeholdersOf(original),
      ])
      expect(text.trim()).not.toBe("")
    }
  })

  test("is what the app shows", () => {
    const t = createTranslator().getFixedT(language)
    for (const key of ["job.reprint", "failure.paperOut"])
      expect(t(key)).toBe(strings[key])
  })
})

test("Russian has three plurals", () => {
  const t = createTranslator().getFixedT("ru")
  const copies = [1, 3, 5, 21].map((count) => t("common.copies", { count }))
  expect(copies).toEqual(["1 копия", "3 копии", "5 копий", "21 копия"])
})

test("a user's text inside a message stays text", () => {
  const { t } = createTranslator()
  const name = "<b>{{name}} $t(common.save) $&"
  expect(t("common.deleted", { name })).toBe(`Deleted “${name}”`)
})

test.each([
  [["pt-BR"], "pt"],
  [["in-ID"], "id"],
  [["ar-SA", "fr-FR"], "fr"],
  [["he-IL"], "en"],
])("a device set to %j speaks %s", (tags, language) => {
  expect(languageFor(tags)).toBe(language)
})
