import { load, phone } from "@/tests/support/phone"
import { expectText, happen, launch, tap } from "@/tests/support/phone-app"

const { PluralRules } = Intl

// Hermes has none.
beforeEach(() => void delete Intl.PluralRules)
afterEach(() => void (Intl.PluralRules = PluralRules))

test("a Russian phone gets each of Russian's plural forms", async () => {
  phone.system.locales = ["ru-RU"]
  await launch()
  const { print, common } = load("@/lib/locales/ru.json")
  const forms = ["one", "few", "few", "few", "many"]
  for (const [index, form] of forms.entries()) {
    expectText(print[`button_${form}`].replace("{{count}}", index + 1))
    await tap(common.more.replace("{{name}}", print.copies))
  }
})

test("the app follows the phone's language while it runs", async () => {
  await launch()
  phone.system.locales = ["es-MX"]
  await happen(() =>
    globalThis.expo.modules.ExpoLocalization.emit("onLocaleSettingsChanged"),
  )
  expectText(load("@/lib/locales/es.json").status.disconnected)
})
