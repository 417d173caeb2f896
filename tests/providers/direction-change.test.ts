import { phone } from "@/tests/support/phone"
import {
  bluetooth,
  happen,
  launch,
  launchConnected,
  wait,
} from "@/tests/support/phone-app"

async function switchToArabic() {
  phone.system.locales = ["ar-EG"]
  await happen(() =>
    globalThis.expo.modules.ExpoLocalization.emit("onLocaleSettingsChanged"),
  )
  await wait()
}

test("switching the phone to Arabic while the app runs reloads it once", async () => {
  await launch()
  await switchToArabic()
  expect(phone.system).toMatchObject({ isRtlForced: true, reloads: 1 })
})

test("the printer's socket is closed before the reload", async () => {
  await launchConnected()
  const reload = jest
    .spyOn(globalThis.expo, "reloadAppAsync")
    .mockImplementation(async () => bluetooth.sockets())
  expect(bluetooth.sockets()).toHaveLength(1)
  await switchToArabic()
  expect(await reload.mock.results[0].value).toEqual([])
})
