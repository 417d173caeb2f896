import { phone } from "@/tests/support/phone"
import { happen, launch, wait } from "@/tests/support/phone-app"

test("switching the phone to Arabic while the app runs reloads it once", async () => {
  await launch()
  phone.system.locales = ["ar-EG"]
  await happen(() =>
    globalThis.expo.modules.ExpoLocalization.emit("onLocaleSettingsChanged"),
  )
  await wait()
  expect(phone.system).toMatchObject({ isRtlForced: true, reloads: 1 })
})
